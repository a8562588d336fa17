import { describeOrder } from "../orders/orderIdentity.js";
import { RecordSet } from "../records/RecordSet.js";
import { shiftDate } from "../values/dates.js";
import { deallocateBatch, listBatchIds } from "./allocations.js";
import { addBatchEvent, isCountedAfter } from "./batch.js";
import {
  listUntracedOrders,
  readUntracedOrders,
  settleOrders,
  settleOrdersBeforeCount,
} from "./settlement.js";
import { readSharedStock } from "./sharedStock.js";
import { sumKg } from "./weights.js";

/** On or before the packing date in every time zone, because `read` knows none. */
const getEarliestPackingDate = ({ packedAt }) =>
  shiftDate(packedAt.slice(0, 10), -1);

export async function readForUnpacking(source, { id }) {
  const [order] = await source.load("orders", [id]);
  const batchIds = listBatchIds(order?.allocations ?? []);
  if (batchIds.length === 0 || order.fulfillment !== "packed") return;
  const [batches] = await Promise.all([
    source.load("roastedStock", batchIds),
    readUntracedOrders(source, getEarliestPackingDate(order)),
  ]);
  await readSharedStock(
    source,
    batches.map(({ productId }) => productId),
  );
}

function logReturn(overlay, order, batchId, context) {
  const { id, packedAt, allocations } = order;
  const kg = sumKg(allocations.filter((item) => item.batchId === batchId));
  const input = { note: `Cancelled ${describeOrder(overlay, id)}` };
  overlay.put(
    "roastedStock",
    addBatchEvent(
      overlay.get("roastedStock", batchId),
      { event: "returned", kg, packedAt },
      { ...context, input },
    ),
  );
}

/** A return that syncs late was on the shelf for what was packed or weighed after it. */
function returnToBatch(overlay, order, batch, { at, roastery }) {
  deallocateBatch(overlay, order.id, batch.id);
  const laterOrders = listUntracedOrders(overlay, batch.productId, {
    startDate: getEarliestPackingDate(order),
    roastery,
  }).filter(({ packedAt }) => packedAt > at && packedAt > order.packedAt);
  if (isCountedAfter(batch, at)) {
    settleOrdersBeforeCount(overlay, batch, laterOrders, roastery);
  } else {
    settleOrders(overlay, batch.id, laterOrders, roastery);
  }
}

/** The delta that returns exactly what `packOrder` recorded on `order`. */
export function unpackOrder(order, context) {
  const overlay = new RecordSet(context.records);
  for (const batchId of listBatchIds(order.allocations)) {
    const batch = overlay.get("roastedStock", batchId);
    // A device may have pruned the batch.
    if (!batch) continue;
    returnToBatch(overlay, order, batch, context);
    if (order.status === "cancelled") {
      logReturn(overlay, order, batchId, context);
    }
  }
  overlay.put("orders", { ...order, packedAt: null, allocations: [] });
  return { records: overlay.toDelta().records };
}
