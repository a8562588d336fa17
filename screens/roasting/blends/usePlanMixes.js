import { listPlanMixes } from "@drumside/domain/planning/plan.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { usePlan } from "../RoastDay/usePlan.js";

export const usePlanMixes = (dueBy) =>
  listPlanMixes(useRecordSet(), usePlan(dueBy));
