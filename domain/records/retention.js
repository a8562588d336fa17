import { isOrderOpen } from "../orders/orderState.js";
import { DAY_MS } from "../values/dates.js";
import { isPositive } from "../values/decimal.js";

export const RETENTION_DAYS = 90;

// Sorts after every cutoff, so the record never expires.
const NO_EXPIRY = "9999-12-31";

/**
 * A device keeps a record while its retention key, an ISO date or timestamp, is
 * at or after the cutoff. Kinds without a key are kept whole.
 */
export const RETENTION_KEYS = {
  orders: (order) => (isOrderOpen(order) ? NO_EXPIRY : order.updatedAt),
  adjustments: (adjustment) => adjustment.createdAt,
  productionOrders: ({ state, roastDate }) =>
    state === "done" ? roastDate : NO_EXPIRY,
  roastedStock: ({ onHandKg, roastDate }) =>
    isPositive(onHandKg) ? NO_EXPIRY : roastDate,
};

export function getRetentionCutoff(nowMs) {
  return new Date(nowMs - RETENTION_DAYS * DAY_MS).toISOString();
}
