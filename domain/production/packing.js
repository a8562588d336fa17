import { getStockProductId } from "../products/coffee.js";
import { getUnitKg } from "../products/units.js";
import { requireRecord } from "../records/guards.js";
import { RecordSet } from "../records/RecordSet.js";
import { toKg } from "../values/decimal.js";
import { allocateBatch, getPackingDate } from "./allocations.js";
import {
  isCountedAfter,
  isFresh,
  reconcileWithCount,
  setCountedKg,
} from "./batch.js";
import { listEmptiedBatches, readEmptiedBatches } from "./emptiedBatches.js";
import {
  compareBatches,
  listBatchesInStock,
  listSharingProductIds,
  readSharedStock,
} from "./sharedStock.js";
import { getMinKg } from "./weights.js";

/** The `{lineId, productId, kg}` of each coffee line; `productId` owns the stock. */
export function listRequirements(records, order) {
  return order.lines.flatMap(({ id, productId, qty }) => {
    const product = requireRecord(records, "products", productId);
    const kg = toKg(getUnitKg(product.unit).times(qty));
    if (!product.isCoffee || kg === "0.000") return [];
    return { lineId: id, productId: getStockProductId(product), kg };
  });
}

/** Weight that a count after the packing found missing is drawn first. */
function drawBatch(overlay, { id: orderId, packedAt }, batchId, roastery) {
  const batch = overlay.get("roastedStock", batchId);
  if (!isCountedAfter(batch, packedAt)) {
    allocateBatch(overlay, orderId, batchId, roastery);
    return;
  }
  overlay.put(
    "roastedStock",
    reconcileWithCount(batch, batch.roastedKg, packedAt),
  );
  allocateBatch(overlay, orderId, batchId, roastery);
  const drawn = overlay.get("roastedStock", batchId);
  const onHandKg = getMinKg(drawn.onHandKg, batch.onHandKg);
  overlay.put("roastedStock", setCountedKg(drawn, onHandKg));
}

/**
 * Covers an order's untraced weight: fresh batches first, then stale ones.
 * A batch that was weighed as empty may have had stock when it was packed.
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
  const batches = [...productIds]
    .flatMap((productId) => listBatchesInStock(overlay, productId))
    .concat(
      emptiedBatches.filter(({ productId }) => sharingIds.includes(productId)),
    )
    .sort(compareBatches)
    // A packing step that syncs late cannot have used a later roast.
    .filter(({ roastDate }) => roastDate <= packingDate);
  const freshBatches = batches.filter((batch) =>
    isFresh(batch, packingDate, roastery),
  );
  const staleBatches = batches.filter(
    (batch) => !isFresh(batch, packingDate, roastery),
  );
  for (const { id } of [...freshBatches, ...staleBatches]) {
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
