import {
  countWholeBags,
  createBag,
  getBagKey,
  weighBags,
} from "../shelf/bags.js";
import { getSentLines } from "../shelf/getSentLines.js";
import { compareBatches } from "../shelf/shelves.js";
import { groupBy, sumNumbers } from "../values/collections.js";
import { isPositive } from "../values/decimal.js";
import { getMinKg, subtractKg } from "../values/kg.js";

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

/** A bag that one batch cannot fill is topped up from the next ones. */
function listLineBags(bag, allocations) {
  const items = [];
  let openBag = { missingKg: 0 };
  for (const { batchId, kg, bags } of allocations) {
    const readyQty = bags?.qty ?? 0;
    const looseKg = subtractKg(kg, weighBags(bag, readyQty));
    const topUpKg = getMinKg(openBag.missingKg, looseKg);
    openBag.missingKg = subtractKg(openBag.missingKg, topUpKg);
    if (batchId && isPositive(topUpKg)) {
      openBag.topUps.push({ batchId, kg: topUpKg });
    }
    const ownKg = subtractKg(kg, topUpKg);
    const qty = countWholeBags(bag, ownKg);
    items.push({ ...bag, batchId, topUps: [], qty, readyQty });
    const restKg = subtractKg(ownKg, weighBags(bag, qty));
    if (isPositive(restKg)) {
      openBag = { missingKg: subtractKg(bag.unitKg, restKg), topUps: [] };
      items.push({
        ...bag,
        batchId,
        topUps: openBag.topUps,
        qty: 1,
        readyQty: 0,
      });
    }
  }
  return items;
}

/** Equal for bags that have the same label. */
export const getLabelKey = (item) =>
  JSON.stringify([item.batchId, getBagKey(item), item.topUps]);

/**
 * The `{productId, grind, unitKg, batchId, topUps, qty, readyQty}` of a packed order's
 * bags. `readyQty` of them were on the shelf, and `topUps` are the `{batchId, kg}` of
 * other batches in each. `batchId` is null if `records` have no batch.
 */
export function listOrderBags(records, order) {
  const items = getSentLines(order).flatMap(({ id, productId, grind }) => {
    const bag = createBag(records.get("products", productId), grind);
    const allocations = order.allocations.filter(({ lineId }) => lineId === id);
    return bag ? listLineBags(bag, sortAllocations(records, allocations)) : [];
  });
  return [...groupBy(items, getLabelKey).values()]
    .map((group) => ({
      ...group[0],
      qty: sumNumbers(group, "qty"),
      readyQty: sumNumbers(group, "readyQty"),
    }))
    .filter(({ qty }) => qty > 0);
}
