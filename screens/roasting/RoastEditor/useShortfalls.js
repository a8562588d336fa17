import { listShortfalls } from "@drumside/domain/roasting/greenUsage.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useValidInputs } from "./useValidInputs.js";

/** A `{lot, kg}` for each lot that has less on hand than the form's roast uses. */
export function useShortfalls({ control, timing }, batch) {
  const records = useRecordSet();
  const roast = {
    inputs: useValidInputs(control),
    roastedAt: timing.roastedAt,
  };
  return timing.bounds ? listShortfalls(records, roast, batch) : [];
}
