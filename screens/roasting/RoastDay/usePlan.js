import { buildPlan } from "@drumside/domain/planning/plan.js";
import { useMemo } from "react";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";

/** What to roast today for the orders that are due by `dueBy`. */
export function usePlan(dueBy) {
  const records = useRecordSet();
  const roastery = useRoastery();
  const { today } = useFormat();
  return useMemo(
    () => buildPlan(records, { dueBy, roastDate: today, roastery }),
    [records, dueBy, today, roastery],
  );
}
