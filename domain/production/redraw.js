import { compareStrings } from "../values/collections.js";
import { allocateBatch, deallocateBatch } from "./allocations.js";
import { isOverdrawn } from "./batch.js";
import { readEmptiedBatches } from "./emptiedBatches.js";
import { drawStock } from "./packing.js";
import { readSharedStock } from "./sharedStock.js";

/** Loads what this module reads, and resolves to the batch if it exists. */
export async function readForRedraw(source, batchId) {
  const [batch] = await source.load("roastedStock", [batchId]);
  if (!batch) return undefined;
  const orders = await source.load(
    "orders",
    batch.draws.map(({ orderId }) => orderId),
  );
  const allocations = orders.flatMap((order) => order.allocations);
  await Promise.all([
    readSharedStock(
      source,
      [batch, ...allocations].map(({ productId }) => productId),
    ),
    ...batch.draws.map(({ packedAt }) => readEmptiedBatches(source, packedAt)),
  ]);
  return batch;
}

/** In packing order, without the orders that a device has pruned. */
function listOrderIds(records, draws) {
  return draws
    .filter(({ orderId }) => records.get("orders", orderId))
    .sort((left, right) => compareStrings(left.packedAt, right.packedAt))
    .map(({ orderId }) => orderId);
}

/** Deallocates `draws`, and returns the ids of their orders. */
export function releaseDraws(overlay, batchId, draws) {
  const orderIds = listOrderIds(overlay, draws);
  for (const orderId of orderIds) deallocateBatch(overlay, orderId, batchId);
  return orderIds;
}

/** Moves the weight by which a batch is overdrawn to other batches, from the newest of `draws`. */
export function redrawExcess(overlay, batchId, draws, roastery) {
  const releasedOrderIds = [];
  for (const orderId of listOrderIds(overlay, draws).reverse()) {
    if (!isOverdrawn(overlay.get("roastedStock", batchId))) break;
    deallocateBatch(overlay, orderId, batchId);
    releasedOrderIds.unshift(orderId);
  }
  for (const orderId of releasedOrderIds) {
    allocateBatch(overlay, orderId, batchId, roastery);
    drawStock(overlay, orderId, roastery);
  }
}
