import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { requireRecord } from "../records/guards.js";
import { idSchema, versionSchema } from "../values/schemas.js";
import { describeOrder } from "./orderIdentity.js";
import {
  assertBaseVersion,
  assertNotCancelled,
  getOrderChangeTime,
  reviseOrder,
} from "./orderRevision.js";
import {
  canCancelOrders,
  FULFILLMENT_STEPS,
  hasReachedStep,
  ORDER_STATUSES,
} from "./orderState.js";
import {
  getStepChangeTime,
  readOrderWithStock,
  releaseStock,
} from "./orderStock.js";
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

/** What has happened to `order` since the user saw it, if that changes the decision. */
function describeNewState(order, { from = order.fulfillment, fromStatus }) {
  const isNewStep = (step) =>
    hasReachedStep(order, step) && !hasReachedStep({ fulfillment: from }, step);
  if (isNewStep("shipped")) return "shipped";
  if (isNewStep("packed")) return "packed";
  return fromStatus === "draft" && order.status === "confirmed"
    ? "confirmed"
    : null;
}

function assertStateUnchanged(order, { records, input }) {
  const orderName = describeOrder(records, order.id);
  if (order.replacedByOrderId) {
    throw new Refusal(
      "order_replaced",
      `Another order has replaced ${orderName}, and that one was not cancelled`,
    );
  }
  const newState =
    order.status !== "cancelled" && describeNewState(order, input);
  if (newState) {
    throw new Refusal(
      "order_state_changed",
      `This order was ${newState} in the meantime, so it was not cancelled`,
    );
  }
}

/** The records that link `original` to its replacement, and cancel it if needed. */
function supersedeOrder(original, replacedByOrderId, context) {
  const conflict = findReplacementConflict(context.records, original);
  if (conflict) throw new Refusal("order_not_replaceable", conflict);
  const changes = { status: "cancelled", replacedByOrderId };
  const replaced = reviseOrder(original, "replaced", changes, context);
  if (original.status === "cancelled") {
    return { orders: [replaced] };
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
    await readOrderWithStock(source, { id: order?.replacesOrderId });
  },
  getLatestTime: getOrderChangeTime,
  apply(context) {
    const { records, input } = context;
    const order = requireRecord(records, "orders", input.id);
    assertNotCancelled(order);
    if (order.status === "confirmed") {
      assertBaseVersion(order, input.baseVersion, order.linesVersion);
      return { records: { orders: [order] } };
    }
    assertBaseVersion(order, input.baseVersion, order.editedVersion);
    if (order.lines.length === 0) {
      throw new Refusal("order_empty", "An order needs at least one line");
    }
    const confirmed = changeStatus(order, "confirmed", context);
    // A device may have dropped an old original. The server always finds it.
    const original = records.get("orders", order.replacesOrderId);
    if (!original) return { records: { orders: [confirmed] } };
    const changed = supersedeOrder(original, order.id, context);
    return { records: { ...changed, orders: [confirmed, ...changed.orders] } };
  },
  describe: ({ input, records }) =>
    `Confirm ${describeOrder(records, input.id)}`,
};

/** The input that cancels `order` only if it is still as the user sees it. */
export const getCancelFields = ({ id, fulfillment, status }) => ({
  id,
  from: fulfillment,
  fromStatus: status,
});

export const cancelOrder = {
  name: "cancelOrder",
  method: "POST",
  path: "/orders/:id/cancel",
  entity: "orders",
  op: "action",
  input: z.object({
    id: idSchema,
    // The fulfillment and the status that the user saw.
    from: z.enum(FULFILLMENT_STEPS).optional(),
    fromStatus: z.enum(ORDER_STATUSES).exclude(["cancelled"]).optional(),
  }),
  read: readOrderWithStock,
  getLatestTime: getStepChangeTime,
  apply(context) {
    const { records, input, actor } = context;
    const order = requireRecord(records, "orders", input.id);
    assertCanCancel(actor);
    assertStateUnchanged(order, context);
    // A teammate has already done what the user asked for.
    if (input.fromStatus && order.status === "cancelled") {
      return { records: { orders: [order] } };
    }
    assertNotCancelled(order);
    const cancelled = changeStatus(order, "cancelled", context);
    return { records: releaseStock(cancelled, context) };
  },
  describe: ({ input, records }) =>
    `Cancel ${describeOrder(records, input.id)}`,
};
