import { Big, sumDecimals } from "../values/decimal.js";

// A cost is `{costPerKg, gaps}`. Without a `costPerKg`, `gaps` name the reason:
// each `{type, id}`, such as a "lot", that has no cost.

/** The cost of `totalKg` that were made from `items`, each a cost with its `kg`. */
export function combineCosts(items, totalKg) {
  const gaps = items.flatMap((item) => item.gaps);
  if (gaps.length > 0) return { costPerKg: null, gaps };
  const values = items.map(({ kg, costPerKg }) => Big(kg).times(costPerKg));
  return { costPerKg: sumDecimals(values).div(totalKg), gaps };
}

export const toLotCost = (lotId, costPerKg) => ({
  costPerKg,
  gaps: costPerKg === null ? [{ type: "lot", id: lotId }] : [],
});
