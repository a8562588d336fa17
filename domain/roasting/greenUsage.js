import { findNextCountTime } from "../inventory/stockHistory.js";
import { requireRecord } from "../records/guards.js";
import { isPositive } from "../values/decimal.js";
import { getExcessKg, subtractKgBy } from "../values/kg.js";

/** The signed `{lotId, kg}` that `inputs` use beyond `previousInputs`. */
export const calculateUsage = (inputs, previousInputs = []) =>
  subtractKgBy(inputs, previousInputs, "lotId");

function listUncountedInputs(records, { inputs, roastedAt }) {
  return inputs.filter(
    ({ lotId }) =>
      !findNextCountTime(requireRecord(records, "lots", lotId), roastedAt),
  );
}

/** What `roast` takes from current stock beyond `previous`. Use before a count takes none. */
export function calculateStockUsage(records, roast, previous) {
  return calculateUsage(
    listUncountedInputs(records, roast),
    previous && listUncountedInputs(records, previous),
  );
}

/** The `{lot, kg}` by which stock falls short of `roast`, an `{inputs, roastedAt}`. */
export function listShortfalls(records, roast, previous) {
  return calculateStockUsage(records, roast, previous).flatMap(
    ({ lotId, kg }) => {
      const lot = records.get("lots", lotId);
      const shortKg = getExcessKg(kg, lot.onHandKg);
      return isPositive(shortKg) ? { lot, kg: shortKg } : [];
    },
  );
}
