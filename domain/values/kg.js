import { groupBy } from "./collections.js";
import { Big, sumDecimals, toKg } from "./decimal.js";

export const addKg = (left, right) => toKg(Big(left).plus(right));

export const subtractKg = (left, right) => toKg(Big(left).minus(right));

export const getMinKg = (left, right) =>
  toKg(Big(left).lt(right) ? left : right);

export const getMaxKg = (left, right) =>
  toKg(Big(left).gt(right) ? left : right);

/** The amount by which `kg` exceeds `limitKg`, or 0. */
export const getExcessKg = (kg, limitKg) =>
  subtractKg(kg, getMinKg(kg, limitKg));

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

/** The signed `{[keyField], kg}` by which `items` exceed `removedItems`. */
export function subtractKgBy(items, removedItems, keyField) {
  const reversals = removedItems.map((item) => ({
    ...item,
    kg: subtractKg(0, item.kg),
  }));
  return sumKgBy([...items, ...reversals], keyField);
}

/**
 * Splits `totalKg` in proportion to `ratios`, in whole steps of `stepKg`, by the
 * largest remainder method. The parts add up exactly.
 */
export function splitKg(totalKg, ratios, stepKg = "0.001") {
  const ratioSum = sumDecimals(ratios);
  const shares = ratios.map((ratio, index) => {
    const numerator = Big(totalKg).times(ratio);
    const remainder = numerator.mod(ratioSum.times(stepKg));
    return { index, remainder, kg: numerator.minus(remainder).div(ratioSum) };
  });
  let spareKg = subtractKg(totalKg, sumKg(shares));
  const ranked = [...shares].sort(
    (left, right) =>
      right.remainder.cmp(left.remainder) || left.index - right.index,
  );
  for (const share of ranked) {
    const kg = getMinKg(spareKg, stepKg);
    share.kg = addKg(share.kg, kg);
    spareKg = subtractKg(spareKg, kg);
  }
  return shares.map(({ kg }) => kg);
}
