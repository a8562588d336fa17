import { useMemo } from "react";
import { useRecords } from "../../hooks/useRecords.js";

/** Unarchived cuppings or analyses, newest first; one lot's if `lotId` is given. */
export function useQualityRecords(kind, lotId) {
  const records = useRecords(kind);
  return useMemo(
    () =>
      records.filter(
        (record) => !record.isArchived && (!lotId || record.lotId === lotId),
      ),
    [records, lotId],
  );
}
