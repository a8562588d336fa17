import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { readForUnpacking, unpackOrder } from "../production/unpacking.js";
import { requireRecord } from "../records/guards.js";
import { idSchema, versionSchema } from "../values/schemas.js";
import { describeOrder } from "./orderIdentity.js";
import {
  assertBaseVersion,
  assertNotCancelled,
  reviseOrder,
} from "./orderRevision.js";
import {
  canCancelOrders,
  FULFILLMENT_STEPS,
  hasReachedStep,
} from "./orderState.js";
import { findReplacementConflict } from "./replacement.js";

function changeStatus(order, status, context) {
  return reviseOrder(order, status, { status }, context);
}

function assertCanCancel(actor) {
  if (!canCancelOrders(actor)) {
    throw new Refusal("forbidden", "Only admin or sales can cancel orders", {
      status: 403,
    });
  }
}

/** `from` is the fulfillment that the user saw. Cancelling would erase the sale. */
function assertNotShippedSince(order, from = order.fulfillment) {
  const wasShipped = hasReachedStep({ fulfillment: from }, "shipped");
  if (hasReachedStep(order, "shipped") && !wasShipped) {
    throw new Refusal(
      "order_shipped",
      "This order has shipped in the meantime, so it was not cancelled",
    );
  }
}

/** The delta of a newly cancelled order, with the stock that it had packed. */
function releaseStock(cancelled, context) {
  return cancelled.fulfillment === "packed"
    ? unpackOrder(cancelled, context)
    : { records: { orders: [cancelled] } };
}

/** The delta that links `original` to its replacement, and cancels it if needed. */
function supersedeOrder(original, replacedByOrderId, context) {
  const conflict = findReplacementConflict(context.records, original);
  if (conflict) throw new Refusal("order_not_replaceable", conflict);
  const changes = { status: "cancelled", replacedByOrderId };
  const replaced = reviseOrder(original, "replaced", changes, context);
  if (original.status === "cancelled") {
    return { records: { orders: [replaced] } };
  }
  assertCanCancel(context.actor);
  return releaseStock(replaced, context);
}

export const confirmOrder = {
  name: "confirmOrder",
  method: "POST",
  path: "/orders/:id/confirm",
  entity: "orders",
  op: "action",
  input: z.object({ id: idSchema, baseVersion: versionSchema.optional() }),
  async read(source, { id }) {
    const [order] = await source.load("orders", [id]);
    await readForUnpacking(source, { id: order?.replacesOrderId });
  },
  apply(context) {
    const { records, input } = context;
    const order = requireRecord(records, "orders", input.id);
    assertBaseVersion(order, input.baseVersion);
    assertNotCancelled(order);
    if (order.status !== "draft") {
      throw new Refusal("order_confirmed", "This order is already confirmed");
    }
    if (order.lines.length === 0) {
      throw new Refusal("order_empty", "An order needs at least one line");
    }
    const confirmed = changeStatus(order, "confirmed", context);
    // A device may have dropped an old original. The server always finds it.
    const original = records.get("orders", order.replacesOrderId);
    if (!original) return { records: { orders: [confirmed] } };
    const changed = supersedeOrder(original, order.id, context).records;
    return { records: { ...changed, orders: [confirmed, ...changed.orders] } };
  },
  describe: ({ input, records }) =>
    `Confirm ${describeOrder(records, input.id)}`,
};

export const cancelOrder = {
  name: "cancelOrder",
  method: "POST",
  path: "/orders/:id/cancel",
  entity: "orders",
  op: "action",
  input: z.object({ id: idSchema, from: z.enum(FULFILLMENT_STEPS).optional() }),
  read: readForUnpacking,
  apply(context) {
    const { records, input, actor } = context;
    const order = requireRecord(records, "orders", input.id);
    assertCanCancel(actor);
    assertNotCancelled(order);
    assertNotShippedSince(order, input.from);
    return releaseStock(changeStatus(order, "cancelled", context), context);
  },
  describe: ({ input, records }) =>
    `Cancel ${describeOrder(records, input.id)}`,
};
