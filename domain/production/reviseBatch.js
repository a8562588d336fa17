import { compareStrings } from "../values/collections.js";
import { Big } from "../values/decimal.js";
import {
  allocateBatch,
  deallocateBatch,
  getPackingDate,
} from "./allocations.js";
import { addBatchEvent, isCounted } from "./batch.js";
import { readEmptiedBatches } from "./emptiedBatches.js";
import { drawStock } from "./packing.js";
import { assertNotInFuture } from "./roastTime.js";
import {
  listSettleableOrders,
  readUntracedOrders,
  settleOrders,
  settleOrdersBeforeCount,
} from "./settlement.js";
import { readSharedStock } from "./sharedStock.js";
import { addKg, getExcessKg, getMinKg, subtractKg } from "./weights.js";

/** Loads what `reviseBatch` reads, and resolves to the batch if it exists. */
export async function readForRevision(source, { id, roastDate }) {
  const [batch] = await source.load("roastedStock", [id]);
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
    readUntracedOrders(source, roastDate ?? batch.roastDate),
    ...batch.draws.map(({ packedAt }) => readEmptiedBatches(source, packedAt)),
  ]);
  return batch;
}

/** The part of `deltaKg` that counts of the batch have already applied. */
function getCountedPart(deltaKg, countDeltaKg) {
  if (Big(deltaKg).times(countDeltaKg).lte(0)) return 0;
  return Big(deltaKg).abs().lt(Big(countDeltaKg).abs())
    ? deltaKg
    : countDeltaKg;
}

/** The balance fields for `roastedKg`. `onHandKg` is negative if orders drew more. */
function rebalanceBatch(batch, roastedKg) {
  const deltaKg = subtractKg(roastedKg, batch.roastedKg);
  const countedKg = getCountedPart(deltaKg, batch.countDeltaKg);
  const onHandKg = addKg(batch.onHandKg, subtractKg(deltaKg, countedKg));
  const reversedWriteOffKg = getMinKg(
    batch.writtenOffKg,
    getExcessKg(0, onHandKg),
  );
  return {
    onHandKg: addKg(onHandKg, reversedWriteOffKg),
    countDeltaKg: subtractKg(batch.countDeltaKg, countedKg),
    writtenOffKg: subtractKg(batch.writtenOffKg, reversedWriteOffKg),
  };
}

/** Deallocates draws before the roast date, then the newest while overdrawn. */
function deallocateInvalidDraws(overlay, { id, draws, roastDate }, roastery) {
  const isTooEarly = (draw) => getPackingDate(draw, roastery) < roastDate;
  const candidates = [...draws].sort(
    (left, right) =>
      isTooEarly(right) - isTooEarly(left) ||
      compareStrings(right.packedAt, left.packedAt),
  );
  const orderIds = [];
  for (const draw of candidates) {
    const isOverdrawn = Big(overlay.get("roastedStock", id).onHandKg).lt(0);
    if (
      (isTooEarly(draw) || isOverdrawn) &&
      overlay.get("orders", draw.orderId)
    ) {
      deallocateBatch(overlay, draw.orderId, id);
      orderIds.push(draw.orderId);
    }
  }
  return orderIds;
}

/**
 * Stores the batch in `overlay` with corrected `weights` and the input's
 * `roastDate`. Orders that it cannot have filled draw on other batches. A batch
 * that was weighed keeps its `onHandKg`.
 */
export function reviseBatch(overlay, previous, weights, context) {
  const { input, roastery } = context;
  const { roastDate = previous.roastDate } = input;
  const { roastedKg, greenKg } = weights;
  if (roastDate !== previous.roastDate) assertNotInFuture(roastDate, context);
  const batch = addBatchEvent(
    {
      ...previous,
      ...weights,
      ...rebalanceBatch(previous, roastedKg),
      roastDate,
    },
    { event: "corrected", kg: roastedKg, greenKg },
    context,
  );
  overlay.put("roastedStock", batch);
  for (const orderId of deallocateInvalidDraws(
    overlay,
    batch,
    roastery,
  ).reverse()) {
    if (getPackingDate(overlay.get("orders", orderId), roastery) >= roastDate) {
      allocateBatch(overlay, orderId, batch.id, roastery);
    }
    drawStock(overlay, orderId, roastery);
  }
  const orders = listSettleableOrders(overlay, batch, roastery);
  if (isCounted(previous)) {
    settleOrdersBeforeCount(overlay, previous, orders, roastery);
  } else {
    settleOrders(overlay, batch.id, orders, roastery);
  }
  return overlay.get("roastedStock", batch.id);
}
