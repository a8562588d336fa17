import { compareStrings } from "../values/collections.js";
import { DAY_MS, listUtcDates } from "../values/dates.js";
import { isPositive } from "../values/decimal.js";
import {
  allocateBatch,
  getPackingDate,
  listUntracedAllocations,
} from "./allocations.js";
import { isCountedAfter, isOpenedAfter, setCountedKg } from "./batch.js";
import { listSharingProductIds } from "./sharedStock.js";
import { getExcessKg } from "./weights.js";

// Bounds the lookup. It equals the longest freshness that a roastery can set.
const SETTLEMENT_WINDOW_DAYS = 365;

/** Keys are UTC dates, so the range has one more day at each end. */
function listUntracedKeys(startDate, dayCount = SETTLEMENT_WINDOW_DAYS) {
  return listUtcDates(Date.parse(startDate) - DAY_MS, dayCount + 3);
}

export function readUntracedOrders(source, startDate, dayCount) {
  const keys = listUntracedKeys(startDate, dayCount);
  return source.loadBy("orders", "untracedKey", keys);
}

/** The orders with untraced weight of a coffee, packed from `startDate` on, earliest first. */
export function listUntracedOrders(
  records,
  productId,
  { startDate, dayCount, roastery },
) {
  const productIds = listSharingProductIds(records, productId);
  return listUntracedKeys(startDate, dayCount)
    .flatMap((key) => records.findBy("orders", "untracedKey", key))
    .filter((order) => listUntracedAllocations(order, productIds).length > 0)
    .filter((order) => getPackingDate(order, roastery) >= startDate)
    .sort((left, right) =>
      compareStrings(left.packedAt + left.id, right.packedAt + right.id),
    );
}

/** The orders that `batch` can have filled. */
export function listSettleableOrders(records, batch, roastery) {
  const orders = listUntracedOrders(records, batch.productId, {
    startDate: batch.roastDate,
    roastery,
  });
  return orders.filter(({ packedAt }) => !isOpenedAfter(batch, packedAt));
}

export function settleOrders(overlay, batchId, orders, roastery) {
  for (const { id } of orders) {
    if (!isPositive(overlay.get("roastedStock", batchId).onHandKg)) return;
    allocateBatch(overlay, id, batchId, roastery);
  }
}

/**
 * Settles `orders` after a change to the batch `previous` that its latest count
 * already reflects. Only the weight gained is given out, and the count stands.
 */
export function settleOrdersBeforeCount(overlay, previous, orders, roastery) {
  const getBatch = () => overlay.get("roastedStock", previous.id);
  const setOnHandKg = (kg) =>
    overlay.put("roastedStock", setCountedKg(getBatch(), kg));
  const earlierOrders = orders.filter(({ packedAt }) =>
    isCountedAfter(previous, packedAt),
  );
  setOnHandKg(getExcessKg(getBatch().onHandKg, previous.onHandKg));
  settleOrders(overlay, previous.id, earlierOrders, roastery);
  setOnHandKg(previous.onHandKg);
}
