import { groupBy } from "../values/collections.js";
import { isPositive } from "../values/decimal.js";
import { getMinKg, subtractKg, sumKg } from "../values/kg.js";
import { countWholeBags, mergeBags } from "./bags.js";
import { getSentLines } from "./getSentLines.js";

// An allocation is `{lineId, productId, batchId, isStated, kg, bags}`. A null `batchId`
// is untraced, and `bags` are the part of `kg` that was taken ready bagged.

/** `order` with one of `allocations` for each line, batch and certainty. */
export function setAllocations(order, allocations) {
  const lineIds = getSentLines(order).map(({ id }) => id);
  const getKey = (item) => `${item.lineId} ${item.batchId} ${item.isStated}`;
  const merged = [...groupBy(allocations, getKey).values()].map((items) => ({
    ...items[0],
    kg: sumKg(items),
    bags: mergeBags(items.flatMap(({ bags }) => bags ?? []))[0] ?? null,
  }));
  const getIndex = ({ lineId }) => lineIds.indexOf(lineId);
  merged.sort((left, right) => getIndex(left) - getIndex(right));
  return { ...order, allocations: merged };
}

/** The first of `allocations`, bags first, up to the weight of each of `lines`. */
export function keepAllocations(allocations, lines) {
  const missingKgById = new Map(lines.map(({ lineId, kg }) => [lineId, kg]));
  return allocations.flatMap((allocation) => {
    const { lineId, bags } = allocation;
    const kg = getMinKg(missingKgById.get(lineId) ?? 0, allocation.kg);
    if (!isPositive(kg)) return [];
    missingKgById.set(lineId, subtractKg(missingKgById.get(lineId), kg));
    const qty = bags ? Math.min(bags.qty, countWholeBags(bags, kg)) : 0;
    return { ...allocation, kg, bags: qty > 0 ? { ...bags, qty } : null };
  });
}
