import { listReviewItems } from "@drumside/domain/roasting/reviewItems.js";
import { useMemo } from "react";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";

export function useReviewItems() {
  const records = useRecordSet();
  const roastery = useRoastery();
  return useMemo(() => listReviewItems(records, roastery), [records, roastery]);
}
