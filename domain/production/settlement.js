import { compareStrings } from "../values/collections.js";
import { DAY_MS } from "../values/dates.js";
import { isPositive } from "../values/decimal.js";
import { allocateBatch, getPackingDate } from "./allocations.js";

// Bounds the lookup. It equals the longest freshness that a roastery can set.
const SETTLEMENT_WINDOW_DAYS = 365;

/** Keys are UTC dates, so the range has one more day at each end. */
function listUntracedKeys(roastDate) {
  const startMs = Date.parse(roastDate) - DAY_MS;
  return Array.from({ length: SETTLEMENT_WINDOW_DAYS + 3 }, (_, index) =>
    new Date(startMs + index * DAY_MS).toISOString().slice(0, 10),
  );
}

export function readUntracedOrders(source, roastDate) {
  return source.loadBy("orders", "untracedKey", listUntracedKeys(roastDate));
}

/** Gives a batch to untraced orders packed since its roast date, earliest first. */
export function settleUntracedOrders(overlay, batchId, roastery) {
  const { roastDate } = overlay.get("roastedStock", batchId);
  const orders = listUntracedKeys(roastDate)
    .flatMap((key) => overlay.findBy("orders", "untracedKey", key))
    .sort((left, right) =>
      compareStrings(left.packedAt + left.id, right.packedAt + right.id),
    );
  for (const order of orders) {
    if (!isPositive(overlay.get("roastedStock", batchId).onHandKg)) return;
    if (getPackingDate(order, roastery) >= roastDate) {
      allocateBatch(overlay, order.id, batchId);
    }
  }
}
