import { useMemo } from "react";
import { useRecordsWhere } from "../../hooks/useRecords.js";

/** Unarchived cuppings or analyses, newest first; one lot's if `lotId` is given. */
export function useQualityRecords(kind, lotId) {
  const [field, value] = lotId ? ["lotId", lotId] : ["isArchived", false];
  const records = useRecordsWhere(kind, field, value);
  return useMemo(
    () => records.filter(({ isArchived }) => !isArchived),
    [records],
  );
}
