import { buildPlan } from "@drumside/domain/planning/plan.js";
import { useCalendar } from "../../../hooks/useCalendar.js";
import { useDerivedValue } from "../../../hooks/useDerivedValue.js";

/** What to roast today for the orders that are due by `dueBy`. */
export function usePlan(dueBy) {
  const { today, roastery } = useCalendar();
  return useDerivedValue(buildPlan, { dueBy, roastDate: today, roastery });
}
