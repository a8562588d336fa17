import { findCurrentVersion } from "../orders/orderVersions.js";

/** The current version of a day's order, if it has one that `records` hold. */
export function findDayOrder(records, orderId) {
  const order = records.get("orders", orderId);
  return order && findCurrentVersion(records, order);
}
