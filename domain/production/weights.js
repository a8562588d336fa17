import { groupBy } from "../values/collections.js";
import {
  Big,
  isPositive,
  roundKg,
  sumDecimals,
  toKg,
} from "../values/decimal.js";

// Less than an ounce, and more than rounding 50 order lines to grams adds up to.
const MAX_ROUNDING_ERROR_KG = "0.025";

export const addKg = (left, right) => toKg(Big(left).plus(right));

export const subtractKg = (left, right) => toKg(Big(left).minus(right));

export const getMinKg = (left, right) =>
  toKg(Big(left).lt(right) ? left : right);

/** The amount by which `kg` exceeds `limitKg`, or 0. */
export const getExcessKg = (kg, limitKg) =>
  subtractKg(kg, getMinKg(kg, limitKg));

/** `requiredKg` if only the rounding of pounds to grams separates `availableKg` from it. */
export function removeRoundingError(availableKg, requiredKg, { weightUnit }) {
  const isRoundingError =
    weightUnit === "lb" &&
    isPositive(availableKg) &&
    Big(availableKg).minus(requiredKg).abs().lte(MAX_ROUNDING_ERROR_KG);
  return isRoundingError ? requiredKg : availableKg;
}

export function sumKg(items, field = "kg") {
  return toKg(sumDecimals(items.map((item) => item[field])));
}

/** Merges `{[keyField], kg}` items that have the same key. */
export function sumKgBy(items, keyField) {
  return [...groupBy(items, (item) => item[keyField])].map(([key, group]) => ({
    [keyField]: key,
    kg: sumKg(group),
  }));
}

/** Splits `totalKg` in proportion to `ratios` by the largest remainder method. */
export function splitKg(totalKg, ratios) {
  const totalGrams = Big(totalKg).times(1000);
  const ratioSum = sumDecimals(ratios);
  const shares = ratios.map((ratio, index) => {
    const numerator = totalGrams.times(ratio);
    const remainder = numerator.mod(ratioSum);
    return {
      index,
      remainder,
      grams: numerator.minus(remainder).div(ratioSum),
    };
  });
  const spareGrams = totalGrams.minus(
    sumDecimals(shares.map(({ grams }) => grams)),
  );
  const ranked = [...shares].sort(
    (left, right) =>
      right.remainder.cmp(left.remainder) || left.index - right.index,
  );
  for (const share of ranked.slice(0, spareGrams.toNumber())) {
    share.grams = share.grams.plus(1);
  }
  return shares.map(({ grams }) => toKg(grams.div(1000)));
}

/** The `{lotId, kg}` inputs of `greenKg` of a recipe. They sum to `greenKg`. */
export function splitByRecipe(greenKg, recipe) {
  const weights = splitKg(
    greenKg,
    recipe.map(({ parts }) => parts),
  );
  return recipe
    .map(({ lotId }, index) => ({ lotId, kg: weights[index] }))
    .filter(({ kg }) => isPositive(kg));
}

export const getYieldPct = (product) =>
  Big(100).minus(product.roastLossPct ?? 0);

export function calculateGreenKg(roastedKg, product) {
  return roundKg(Big(roastedKg).times(100).div(getYieldPct(product)));
}

export function calculateRoastedKg(greenKg, product) {
  return roundKg(Big(greenKg).times(getYieldPct(product)).div(100));
}
