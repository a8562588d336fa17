import { groupBy, sortBy } from "../../values/collections.js";
import { isPositive } from "../../values/decimal.js";
import { getMinKg, subtractKg, sumKg, sumKgBy } from "../../values/kg.js";
import { countWholeBags, mergeBags } from "../bags.js";
import { getSentLines } from "../getSentLines.js";

// An allocation is stock with a `{lineId, productId, isStated}`. A null `batchId` is untraced.

/** `order` with one of `allocations` for each line, batch and certainty. */
export function setAllocations(order, allocations) {
  const lineIds = getSentLines(order).map(({ id }) => id);
  const getKey = (item) => `${item.lineId} ${item.batchId} ${item.isStated}`;
  const sorted = sortBy(allocations, ({ lineId }) => lineIds.indexOf(lineId));
  const merged = [...groupBy(sorted, getKey).values()].map((items) => ({
    ...items[0],
    kg: sumKg(items),
    bags: mergeBags(items.flatMap(({ bags }) => bags ?? []))[0] ?? null,
  }));
  return { ...order, allocations: merged.filter(({ kg }) => isPositive(kg)) };
}

/** What returning `lines`, `{lineId, kg}`, takes from `allocations`: the last first, and bags last. */
export function listReturns(allocations, lines) {
  const dueLines = sumKgBy(lines, "lineId");
  return [...allocations].reverse().flatMap(({ bags, ...item }) => {
    const due = dueLines.find(({ lineId }) => lineId === item.lineId);
    const kg = getMinKg(due?.kg ?? 0, item.kg);
    if (!isPositive(kg)) return [];
    due.kg = subtractKg(due.kg, kg);
    const keptKg = subtractKg(item.kg, kg);
    const qty = bags ? bags.qty - countWholeBags(bags, keptKg) : 0;
    return { ...item, kg, bags: qty > 0 ? { ...bags, qty } : null };
  });
}
