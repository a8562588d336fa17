import { buildPlan, listPlanMixes } from "@drumside/domain/planning/plan.js";
import { listBlendProducts } from "@drumside/domain/products/blendRecipe.js";
import { useMemo } from "react";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useRoastery, useWorkspace } from "../../../hooks/useWorkspace.js";

/** The blends to mix for the orders that are due by `dueBy`. Without a blend, no plan is built. */
export function usePlanMixes(dueBy) {
  const records = useRecordSet();
  const derive = useWorkspace((state) => state.derive);
  const roastery = useRoastery();
  const { today } = useFormat();
  return useMemo(() => {
    if (listBlendProducts(records).length === 0) return [];
    const plan = derive(buildPlan, { dueBy, roastDate: today, roastery });
    return listPlanMixes(records, plan);
  }, [records, derive, dueBy, today, roastery]);
}
