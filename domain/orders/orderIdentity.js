import { formatNumber } from "../changes/numbering.js";
import { deriveId } from "../values/ids.js";

export const takeOrderNumber = (takeNumber) =>
  formatNumber("orders", takeNumber("orders"));

/** Derived from the id, so an order made offline has a label at once. */
export function deriveOrderCode(orderId) {
  return deriveId(orderId, "code").slice(-12).toUpperCase();
}

export function getOrderTitle(order) {
  return order.number ?? "Number pending";
}

/** Names an order inside a sentence, also before it has a number. */
export function describeOrder(records, orderId) {
  const order = records.get("orders", orderId);
  if (order?.number) return order.number;
  const customer = records.get("customers", order?.customerId);
  return customer ? `the new order for ${customer.name}` : "the order";
}

/** Such as "PO 4471". A number that starts with "PO" gets no second one. */
export const formatPoNumber = (poNumber) =>
  /^PO(?![a-z])/i.test(poNumber) ? poNumber : `PO ${poNumber}`;
