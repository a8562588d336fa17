import { getStockProductId } from "../products/coffee.js";
import { getUnitKg } from "../products/units.js";
import { requireRecord } from "../records/guards.js";
import { RecordSet } from "../records/RecordSet.js";
import { roundKg } from "../values/decimal.js";
import { allocateBatch, getPackingDate } from "./allocations.js";
import {
  getMissingKg,
  isCountedAfter,
  isFresh,
  isOpenedAfter,
  setCountedKg,
} from "./batch.js";
import { listEmptiedBatches, readEmptiedBatches } from "./emptiedBatches.js";
import {
  compareBatches,
  listBatchesInStock,
  listSharingProductIds,
  readSharedStock,
} from "./sharedStock.js";

/** The `{lineId, productId, kg}` of each coffee line; `productId` owns the stock. */
export function listRequirements(records, order) {
  return order.lines.flatMap(({ id, productId, qty }) => {
    const product = requireRecord(records, "products", productId);
    const kg = roundKg(getUnitKg(product.unit).times(qty));
    if (!product.isCoffee || kg === "0.000") return [];
    return { lineId: id, productId: getStockProductId(product), kg };
  });
}

/** A batch counted after the packing gives only the weight found missing. */
function drawBatch(overlay, { id: orderId, packedAt }, batchId, roastery) {
  const batch = overlay.get("roastedStock", batchId);
  if (!isCountedAfter(batch, packedAt)) {
    allocateBatch(overlay, orderId, batchId, roastery);
    return;
  }
  overlay.put("roastedStock", setCountedKg(batch, getMissingKg(batch)));
  allocateBatch(overlay, orderId, batchId, roastery);
  const drawn = overlay.get("roastedStock", batchId);
  overlay.put("roastedStock", setCountedKg(drawn, batch.onHandKg));
}

/** Fresh batches first, then stale ones, then those roasted later that day. */
function getDrawRank(batch, { packedAt }, packingDate, roastery) {
  if (batch.roastDate === packingDate && batch.roastedAt > packedAt) return 2;
  return isFresh(batch, packingDate, roastery) ? 0 : 1;
}

/**
 * Covers an order's untraced weight. A batch that was weighed as empty may have
 * had stock when it was packed.
 */
export function drawStock(overlay, orderId, roastery) {
  const order = overlay.get("orders", orderId);
  const emptiedBatches = listEmptiedBatches(overlay, order.packedAt);
  const packingDate = getPackingDate(order, roastery);
  const productIds = new Set(
    order.allocations.map(({ productId }) => productId),
  );
  const sharingIds = [...productIds].flatMap((productId) =>
    listSharingProductIds(overlay, productId),
  );
  const getRank = (batch) => getDrawRank(batch, order, packingDate, roastery);
  const batches = [...productIds]
    .flatMap((productId) => listBatchesInStock(overlay, productId))
    .concat(
      emptiedBatches.filter(({ productId }) => sharingIds.includes(productId)),
    )
    // A packing step that syncs late cannot have used a later roast.
    .filter(({ roastDate }) => roastDate <= packingDate)
    .filter((batch) => !isOpenedAfter(batch, order.packedAt))
    .sort(
      (left, right) =>
        getRank(left) - getRank(right) || compareBatches(left, right),
    );
  for (const { id } of batches) {
    drawBatch(overlay, order, id, roastery);
  }
}

export function readForPacking(source, order, packedAt) {
  const productIds = order.lines.map(({ productId }) => productId);
  return Promise.all([
    readSharedStock(source, productIds),
    readEmptiedBatches(source, packedAt),
  ]);
}

/** The delta that packs `order`. Weight that stock cannot cover stays untraced. */
export function packOrder(order, { records, roastery, at }) {
  const overlay = new RecordSet(records);
  const allocations = listRequirements(records, order).map((requirement) => ({
    ...requirement,
    batchId: null,
  }));
  overlay.put("orders", { ...order, packedAt: at, allocations });
  drawStock(overlay, order.id, roastery);
  return { records: overlay.toDelta().records };
}
