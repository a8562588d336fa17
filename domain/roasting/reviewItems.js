import { hasOpenUntracedWeight, isUntraced } from "../orders/orderState.js";
import { keepsRoastedStock } from "../packing/draws.js";
import { compareStrings } from "../values/collections.js";
import { isPositive } from "../values/decimal.js";
import { sumKg } from "../values/kg.js";
import { listDecisiveEvents } from "./roastQuestion.js";

function listUntracedItems(records) {
  const stockedIds = new Set(
    records
      .list("products")
      .map(({ id }) => id)
      .filter((id) => keepsRoastedStock(records, id)),
  );
  const isOpen = (item) => isUntraced(item) && stockedIds.has(item.productId);
  return records
    .list("orders")
    .filter((order) => order.allocations.some(isOpen))
    .filter(hasOpenUntracedWeight)
    .map((order) => ({
      type: "untraced",
      id: `untraced:${order.id}`,
      at: order.packedAt ?? order.updatedAt,
      order,
      kg: sumKg(order.allocations.filter(isOpen)),
    }));
}

function listBatchItems(records, batch, roastery) {
  const createItem = (type, fields) => ({
    type,
    id: `${type}:${batch.id}`,
    at: batch.stockedAt,
    batch,
    ...fields,
  });
  const events = listDecisiveEvents(records, batch, roastery);
  return [
    events.length > 0 && createItem("roastTime", { events }),
    isPositive(batch.differenceKg) &&
      createItem("difference", { kg: batch.differenceKg }),
  ].filter(Boolean);
}

/**
 * What stands under "Needs a look", newest first. Each item has `id` and `type`:
 *
 * - "roastTime": `{batch, events}`, a roast whose unknown time matters
 * - "difference": `{batch, kg}`, a batch that gave more than it held
 * - "untraced": `{order, kg}`, packed weight that nobody has explained or accepted
 */
export function listReviewItems(records, roastery) {
  return records
    .list("roastedStock")
    .flatMap((batch) => listBatchItems(records, batch, roastery))
    .concat(listUntracedItems(records))
    .sort((left, right) => compareStrings(right.at, left.at));
}
