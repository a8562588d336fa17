import {
  calculateUsage,
  listShortfalls,
} from "@drumside/domain/production/roastWeights.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useValidInputs } from "./useValidInputs.js";

/** A `{lot, kg}` for each lot that has less on hand than the form's roast uses. */
export function useShortfalls({ control, timing }, batch) {
  const usage = calculateUsage(useValidInputs(control), batch?.inputs);
  return listShortfalls(useRecordSet(), usage, timing.roastedAt);
}
