import { createBag, getBagKey } from "../shelf/bags.js";
import { getSentLines } from "../shelf/getSentLines.js";
import { compareBatches } from "../shelf/shelves.js";
import { groupBy, sumNumbers } from "../values/collections.js";
import { Big } from "../values/decimal.js";

/** Oldest batch first, and untraced weight last. */
function sortAllocations(records, allocations) {
  const findBatch = ({ batchId }) => records.get("roastedStock", batchId);
  return [
    ...allocations
      .filter(findBatch)
      .sort((left, right) => compareBatches(findBatch(left), findBatch(right))),
    ...allocations
      .filter((allocation) => !findBatch(allocation))
      .map((allocation) => ({ ...allocation, batchId: null })),
  ];
}

/** A bag that is filled from two batches counts for the older one. */
function listLineBags(bag, allocations) {
  let looseKg = Big(0);
  const countStartedBags = () =>
    looseKg.div(bag.unitKg).round(0, Big.roundUp).toNumber();
  return allocations.map(({ batchId, kg, bags }) => {
    const readyQty = bags?.qty ?? 0;
    const earlierQty = countStartedBags();
    looseKg = looseKg.plus(kg).minus(Big(bag.unitKg).times(readyQty));
    const qty = readyQty + countStartedBags() - earlierQty;
    return { ...bag, batchId, qty, readyQty };
  });
}

/**
 * The `{productId, grind, unitKg, batchId, qty, readyQty}` of a packed order's bags.
 * `readyQty` of them were on the shelf. `batchId` is null if `records` have no batch.
 */
export function listOrderBags(records, order) {
  const items = getSentLines(order).flatMap(({ id, productId, grind }) => {
    const bag = createBag(records.get("products", productId), grind);
    const allocations = order.allocations.filter(({ lineId }) => lineId === id);
    return bag ? listLineBags(bag, sortAllocations(records, allocations)) : [];
  });
  const groups = groupBy(items, (item) => `${item.batchId} ${getBagKey(item)}`);
  return [...groups.values()]
    .map((group) => ({
      ...group[0],
      qty: sumNumbers(group, "qty"),
      readyQty: sumNumbers(group, "readyQty"),
    }))
    .filter(({ qty }) => qty > 0);
}
