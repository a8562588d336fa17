import { isUntraced } from "../orders/orderState.js";
import { groupBy } from "../values/collections.js";
import { getZonedDate } from "../values/dates.js";
import { isPositive } from "../values/decimal.js";
import { setCountedKg } from "./batch.js";
import { listSharingProductIds } from "./sharedStock.js";
import {
  addKg,
  getMinKg,
  removeRoundingError,
  subtractKg,
  sumKg,
} from "./weights.js";

// Only this module moves weight between a batch and an order. `overlay` is a
// RecordSet on the command's records. The order's `version` is left alone: a
// late roast must not make a teammate's edit conflict.

export function listBatchIds(allocations) {
  return [...new Set(allocations.map(({ batchId }) => batchId))].filter(
    Boolean,
  );
}

export function getPackingDate({ packedAt }, roastery) {
  return getZonedDate(packedAt, roastery);
}

function mergeAllocations(allocations) {
  const groups = groupBy(
    allocations,
    ({ lineId, batchId }) => `${lineId}:${batchId}`,
  );
  return [...groups.values()]
    .map((group) => ({ ...group[0], kg: sumKg(group) }))
    .filter(({ kg }) => isPositive(kg));
}

/** Stores the order's `allocations`, and makes the batch's draw match them. */
function saveAllocations(overlay, order, batch, allocations) {
  const { id: orderId, packedAt } = order;
  const kg = sumKg(allocations.filter(({ batchId }) => batchId === batch.id));
  const previousKg = sumKg(
    batch.draws.filter((draw) => draw.orderId === orderId),
  );
  const draws = batch.draws.filter((draw) => draw.orderId !== orderId);
  if (isPositive(kg)) draws.push({ orderId, kg, packedAt });
  const onHandKg = subtractKg(addKg(batch.onHandKg, previousKg), kg);
  overlay.put("roastedStock", { ...batch, onHandKg, draws });
  overlay.put("orders", {
    ...order,
    allocations: mergeAllocations(allocations),
  });
}

export function listUntracedAllocations({ allocations }, productIds) {
  return allocations
    .filter(isUntraced)
    .filter(({ productId }) => productIds.includes(productId));
}

/** Covers as much of an order's untraced weight as the batch has on hand. */
export function allocateBatch(overlay, orderId, batchId, roastery) {
  const order = overlay.get("orders", orderId);
  const stored = overlay.get("roastedStock", batchId);
  const untraced = listUntracedAllocations(
    order,
    listSharingProductIds(overlay, stored.productId),
  );
  if (untraced.length === 0 || !isPositive(stored.onHandKg)) return;
  const batch = setCountedKg(
    stored,
    removeRoundingError(stored.onHandKg, sumKg(untraced), roastery),
  );
  let availableKg = batch.onHandKg;
  const allocations = order.allocations.flatMap((allocation) => {
    if (!untraced.includes(allocation)) return allocation;
    const kg = getMinKg(allocation.kg, availableKg);
    availableKg = subtractKg(availableKg, kg);
    return [
      { ...allocation, batchId, kg },
      { ...allocation, kg: subtractKg(allocation.kg, kg) },
    ];
  });
  saveAllocations(overlay, order, batch, allocations);
}

/** Returns an order's weight to the batch, and leaves it untraced on the order. */
export function deallocateBatch(overlay, orderId, batchId) {
  const order = overlay.get("orders", orderId);
  const batch = overlay.get("roastedStock", batchId);
  // A device may have pruned either record. The server has both.
  if (!order || !batch) return;
  const allocations = order.allocations.map((allocation) =>
    allocation.batchId === batchId
      ? { ...allocation, batchId: null }
      : allocation,
  );
  saveAllocations(overlay, order, batch, allocations);
}
