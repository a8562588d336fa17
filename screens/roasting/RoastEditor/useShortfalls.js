import {
  getCorrectedRoastTime,
  getRoastTime,
} from "@drumside/domain/production/roastTime.js";
import {
  calculateUsage,
  listShortfalls,
} from "@drumside/domain/production/roastWeights.js";
import { useWatch } from "react-hook-form";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";
import { useValidInputs } from "./useValidInputs.js";

/** A `{lot, kg}` for each lot that has less on hand than the form's roast uses. */
export function useShortfalls(control, { productionOrder, batch }) {
  const context = { at: useEngine().getServerTime(), roastery: useRoastery() };
  const roastDate = useWatch({ control, name: "roastDate" });
  const usage = calculateUsage(useValidInputs(control), batch?.inputs);
  return listShortfalls(
    useRecordSet(),
    usage,
    batch
      ? getCorrectedRoastTime(batch, roastDate, context)
      : getRoastTime(roastDate, context, productionOrder),
  );
}
