import { calculateLossPct } from "../shelf/batch.js";
import { Big } from "../values/decimal.js";

const LOSS_TOLERANCE_PCT = 2;

// Light roasts lose about 11%, and the darkest a little over 20%.
const LIKELY_LOSS_PCT = { min: 8, max: 25 };

/** `roast` is `{greenKg, roastedKg, expectedLossPct}`. */
export function isLossUnusual(roast) {
  if (!roast.expectedLossPct) return false;
  const lossPct = Big(calculateLossPct(roast));
  return lossPct.minus(roast.expectedLossPct).abs().gt(LOSS_TOLERANCE_PCT);
}

/** Whether a weight of `roast` is more likely mistyped than right. */
export function isLossUnlikely(roast) {
  if (roast.expectedLossPct && !isLossUnusual(roast)) return false;
  const lossPct = Big(calculateLossPct(roast));
  return lossPct.lt(LIKELY_LOSS_PCT.min) || lossPct.gt(LIKELY_LOSS_PCT.max);
}
