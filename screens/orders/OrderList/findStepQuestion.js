import { describeOrder } from "@drumside/domain/orders/orderIdentity.js";
import { hasWaitingChange } from "@drumside/domain/orders/orderVersions.js";

function findReason(records, order) {
  const { status, fulfillment, lines, replacesOrderId } = order;
  if (status === "draft") {
    if (lines.length === 0) return "it needs at least one line";
    return replacesOrderId && "it changes another order";
  }
  return (
    fulfillment === "packed" &&
    hasWaitingChange(records, order) &&
    "a change to it is waiting"
  );
}

/** Why the next step of `order` must be taken by itself, or null. */
export function findStepQuestion(records, order) {
  const reason = findReason(records, order);
  return reason ? `Open ${describeOrder(records, order.id)}: ${reason}.` : null;
}
