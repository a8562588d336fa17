import { compareStrings } from "../values/collections.js";
import { DAY_MS, listUtcDates } from "../values/dates.js";
import { isPositive } from "../values/decimal.js";
import {
  allocateBatch,
  getPackingDate,
  listUntracedAllocations,
} from "./allocations.js";
import { listSharingProductIds } from "./sharedStock.js";

// Bounds the lookup. It equals the longest freshness that a roastery can set.
const SETTLEMENT_WINDOW_DAYS = 365;

/** Keys are UTC dates, so the range has one more day at each end. */
function listUntracedKeys(startDate, dayCount = SETTLEMENT_WINDOW_DAYS) {
  return listUtcDates(Date.parse(startDate) - DAY_MS, dayCount + 3);
}

export function readUntracedOrders(source, startDate) {
  return source.loadBy("orders", "untracedKey", listUntracedKeys(startDate));
}

/** The `{order, kg}` of a coffee's untraced weight packed from `startDate` on. */
export function listUntracedWeights(
  records,
  productId,
  { startDate, dayCount, roastery },
) {
  const productIds = listSharingProductIds(records, productId);
  return listUntracedKeys(startDate, dayCount)
    .flatMap((key) => records.findBy("orders", "untracedKey", key))
    .flatMap((order) =>
      listUntracedAllocations(order, productIds).map(({ kg }) => ({
        order,
        kg,
      })),
    )
    .filter(({ order }) => getPackingDate(order, roastery) >= startDate);
}

/** Gives a batch to untraced `orders`, earliest first. */
export function settleOrders(overlay, batchId, orders, roastery) {
  const sortedOrders = [...orders].sort((left, right) =>
    compareStrings(left.packedAt + left.id, right.packedAt + right.id),
  );
  for (const { id } of sortedOrders) {
    if (!isPositive(overlay.get("roastedStock", batchId).onHandKg)) return;
    allocateBatch(overlay, id, batchId, roastery);
  }
}

/** Gives a batch to the untraced orders that were packed since its roast date. */
export function settleUntracedOrders(overlay, batchId, roastery) {
  const { productId, roastDate } = overlay.get("roastedStock", batchId);
  const orders = listUntracedWeights(overlay, productId, {
    startDate: roastDate,
    roastery,
  }).map(({ order }) => order);
  settleOrders(overlay, batchId, orders, roastery);
}
