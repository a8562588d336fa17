import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import {
  cancellationCreditSchema,
  creditCancelledOrder,
  pickCancellationRestoreFields,
  readOrderInvoice,
} from "../invoicing/invoicedOrders.js";
import { readEditTimes } from "../records/editTimes.js";
import { requireRecord } from "../records/guards.js";
import { idSchema, versionSchema } from "../values/schemas.js";
import { assertHasLines, readNewOrder } from "./buildOrder.js";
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
import {
  cancelWaitingChanges,
  findCurrentVersion,
  readWaitingChanges,
} from "./orderVersions.js";
import {
  findConfirmationConflict,
  assertReplaceable,
  confirmReplacement,
  readReplacedOrder,
} from "./replacement.js";

function changeStatus(order, status, context) {
  return reviseOrder(order, status, { status }, context);
}

function assertCanCancel(actor, action = "cancel orders") {
  if (!canCancelOrders(actor)) {
    throw new Refusal("forbidden", `Only admin or sales can ${action}`, {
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
      `${orderName} was changed in the meantime, and its new version was not cancelled`,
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

function assertVersionSeen(original, { records, input }) {
  const current = findCurrentVersion(records, original);
  if (current.id === (input.replacesOrderId ?? original.id)) return;
  throw new Refusal(
    "order_replaced",
    `Another change has already replaced ${describeOrder(records, original.id)}. Check this one against ${describeOrder(records, current.id)}, and confirm it again.`,
  );
}

export const confirmOrder = {
  name: "confirmOrder",
  method: "POST",
  path: "/orders/:id/confirm",
  entity: "orders",
  op: "action",
  input: z.object({
    id: idSchema,
    baseVersion: versionSchema.optional(),
    // For a waiting change, the version of the order that the user saw it replace.
    replacesOrderId: idSchema.optional(),
  }),
  async read(source, { id }) {
    const [order] = await source.load("orders", [id]);
    if (!order?.replacesOrderId) return;
    await Promise.all([
      readReplacedOrder(source, order.replacesOrderId),
      readNewOrder(source, order),
      readEditTimes(source, id),
    ]);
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
    assertHasLines(order);
    // A device may have dropped an old original. The server always finds it.
    const original = records.get("orders", order.replacesOrderId);
    if (!original) {
      return {
        records: { orders: [changeStatus(order, "confirmed", context)] },
      };
    }
    const conflict = findConfirmationConflict(records, original, order);
    if (conflict) throw new Refusal("order_not_replaceable", conflict);
    assertReplaceable(records, original);
    assertCanCancel(context.actor, "confirm a change");
    assertVersionSeen(original, context);
    return { records: confirmReplacement(order, original, context) };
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
    issued: cancellationCreditSchema,
  }),
  read: (source, input, options) =>
    Promise.all([
      readOrderWithStock(source, input).then((order) =>
        readWaitingChanges(source, order),
      ),
      readOrderInvoice(source, input, options),
    ]),
  getLatestTime: getStepChangeTime,
  apply(context) {
    const { records, input, actor } = context;
    const order = requireRecord(records, "orders", input.id);
    assertCanCancel(actor);
    assertStateUnchanged(order, context);
    // A teammate has already done what the user asked for.
    if (input.fromStatus && order.status === "cancelled") {
      // After a restore, their cancellation can return before the one that credited it.
      const credit = input.issued && creditCancelledOrder(order, context);
      return { records: { orders: [order], ...credit } };
    }
    assertNotCancelled(order);
    const cancelled = changeStatus(order, "cancelled", context);
    const credit = creditCancelledOrder(order, context);
    const released = releaseStock(cancelled, context);
    const orders = [
      ...released.orders,
      ...cancelWaitingChanges(order, context),
    ];
    return { records: { ...released, orders, ...credit } };
  },
  pickRestoreFields: pickCancellationRestoreFields,
  describe: ({ input, records }) =>
    `Cancel ${describeOrder(records, input.id)}`,
};
