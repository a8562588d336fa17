import { Big } from "../values/decimal.js";
import { getPackingDate } from "./allocations.js";
import { addBatchEvent, isCounted } from "./batch.js";
import { drawStock } from "./packing.js";
import { readForRedraw, redrawExcess, releaseDraws } from "./redraw.js";
import { assertNotInFuture } from "./roastTime.js";
import {
  listSettleableOrders,
  readUntracedOrders,
  settleOrders,
  settleOrdersBeforeCount,
} from "./settlement.js";
import { addKg, getExcessKg, getMinKg, subtractKg } from "./weights.js";

/** Loads what `reviseBatch` reads, and resolves to the batch if it exists. */
export async function readForRevision(source, { id, roastDate }) {
  const batch = await readForRedraw(source, id);
  if (batch) await readUntracedOrders(source, roastDate ?? batch.roastDate);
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

/** Moves the draws before the roast date to other batches, then any excess. */
function redrawInvalidDraws(overlay, { id, draws, roastDate }, roastery) {
  const earlyDraws = draws.filter(
    (draw) => getPackingDate(draw, roastery) < roastDate,
  );
  for (const orderId of releaseDraws(overlay, id, earlyDraws)) {
    drawStock(overlay, orderId, roastery);
  }
  redrawExcess(overlay, id, overlay.get("roastedStock", id).draws, roastery);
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
  redrawInvalidDraws(overlay, batch, roastery);
  const orders = listSettleableOrders(overlay, batch, roastery);
  if (isCounted(previous)) {
    settleOrdersBeforeCount(overlay, previous, orders, roastery);
  } else {
    settleOrders(overlay, batch.id, orders, roastery);
  }
  return overlay.get("roastedStock", batch.id);
}
