import { Refusal } from "../changes/Refusal.js";

/** The next version of `order`, with `changes` and a history entry for `event`. */
export function reviseOrder(order, event, changes, { actor, at, clientId }) {
  const revised = { ...order, ...changes };
  const { fulfillment } = revised;
  return {
    ...revised,
    version: order.version + 1,
    // A change that was made offline can arrive after a later one.
    updatedAt: at > order.updatedAt ? at : order.updatedAt,
    history: [
      ...order.history,
      { event, fulfillment, userId: actor.id, at, clientId },
    ],
  };
}

/** A change names itself only in the history of the order that it is about. */
export const omitClientId = (context) => ({ ...context, clientId: null });

/** Cancels `order` as the consequence of a change to another order. */
export const cancelLinkedOrder = (order, context) =>
  reviseOrder(
    order,
    "cancelled",
    { status: "cancelled" },
    omitClientId(context),
  );

export const getOrderChangeTime = (records, { id }) =>
  records.get("orders", id)?.updatedAt;

/** Refuses a change whose author has not seen `requiredVersion` of the order. */
export function assertBaseVersion(order, baseVersion, requiredVersion) {
  // A version ahead of the order's is one that a restore has removed.
  if (baseVersion < requiredVersion || baseVersion > order.version) {
    throw new Refusal(
      "version_conflict",
      "This order was changed on another device. Reload and reapply your change.",
      { status: 409, records: { orders: [order] } },
    );
  }
}

export function assertNotCancelled(order) {
  if (order.replacedByOrderId) {
    throw new Refusal(
      "order_replaced",
      "This order has been replaced by a changed version. Check its new lines.",
    );
  }
  if (order.status === "cancelled") {
    throw new Refusal("order_cancelled", "A cancelled order cannot be changed");
  }
}
