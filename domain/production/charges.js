import { Big, isPositive, roundKg } from "../values/decimal.js";
import { WEIGHT_UNITS } from "../values/weight.js";
import { calculateGreenKg, getYieldPct } from "./weights.js";

// In the roastery's unit. A coarse step would be too large a share of a small charge.
const COARSE_STEP = "0.1";
const FINE_STEP = "0.01";
const FINE_STEP_LIMIT = 2;

function roundUpToStep(amount) {
  if (amount.lte(0)) return Big(FINE_STEP);
  const step = amount.lt(FINE_STEP_LIMIT) ? FINE_STEP : COARSE_STEP;
  return amount.div(step).round(0, Big.roundUp).times(step);
}

/** The fewest loads of `product` that yield `roastedKg`. */
export function countLoads(roastedKg, product) {
  if (!isPositive(roastedKg)) return 0;
  const greenKg = Big(calculateGreenKg(roastedKg, product));
  return greenKg
    .div(product.drumLoadKg ?? greenKg)
    .round(0, Big.roundUp)
    .toNumber();
}

/**
 * The total green weight of `loadCount` equal charges that yield `roastedKg`.
 * Each is rounded up to a step of the scale, but not past a full drum.
 */
export function calculateChargedKg(
  roastedKg,
  product,
  { weightUnit },
  loadCount = 1,
) {
  if (!isPositive(roastedKg)) return roundKg(0);
  const { kgPerUnit, decimalPlaces } = WEIGHT_UNITS[weightUnit];
  // Weights are stored in whole grams. Without this tolerance of half the last
  // digit shown, that rounding would turn a charge of 20 lb into 20.1 lb.
  const tolerance = Big(10).pow(-decimalPlaces).div(2);
  const roastedAmount = Big(roastedKg).div(kgPerUnit).minus(tolerance);
  const chargeKg = roundUpToStep(
    roastedAmount.times(100).div(getYieldPct(product).times(loadCount)),
  ).times(kgPerUnit);
  const isPastFullDrum =
    product.drumLoadKg &&
    chargeKg.gt(product.drumLoadKg) &&
    countLoads(roastedKg, product) <= loadCount;
  return roundKg(
    Big(isPastFullDrum ? product.drumLoadKg : chargeKg).times(loadCount),
  );
}
