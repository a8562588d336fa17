import { pickEditableFields } from "./orderEdits.js";
import { describeOrder } from "./orderIdentity.js";
import { isAwaitingShipment } from "./orderState.js";

export const canReplaceOrder = (order) =>
  order.status === "confirmed" && isAwaitingShipment(order);

/** The `createOrder` fields of a draft that copies `order` at its agreed prices. */
export function buildReplacementFields(order) {
  const { lines, ...fields } = pickEditableFields(order);
  return {
    ...fields,
    replacesOrderId: order.id,
    isPaid: order.isPaid,
    lines: lines.map((line) => ({ ...line, id: undefined })),
  };
}

/**
 * The message that refuses to confirm a replacement of `original`, or null. In
 * either case the customer would get the coffee twice.
 */
export function findReplacementConflict(records, original) {
  const orderName = describeOrder(records, original.id);
  if (original.replacedByOrderId) {
    return `Another order has already replaced ${orderName}. Cancel this draft, and replace that one if needed.`;
  }
  if (original.status === "confirmed" && !isAwaitingShipment(original)) {
    return `It is too late to replace ${orderName}: it has shipped. Cancel this draft, or cancel that order first.`;
  }
  return null;
}
