import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { MAX_DELIVERY_ATTEMPTS } from "../limits.js";
import { describeOrder } from "../orders/orderIdentity.js";
import {
  assertNotCancelled,
  getOrderChangeTime,
  reviseOrder,
} from "../orders/orderRevision.js";
import { hasReachedStep } from "../orders/orderState.js";
import { listSentLines } from "../orders/sentLines.js";
import { requireRecord } from "../records/guards.js";
import { createTextSchema, idSchema } from "../values/schemas.js";
import { countUndoneSteps, listProofs } from "./attempts.js";
import { signatureSchema } from "./signature.js";

function requirePackedOrder({ records, input }) {
  const order = requireRecord(records, "orders", input.id);
  assertNotCancelled(order);
  if (!hasReachedStep(order, "packed")) {
    throw new Refusal("order_not_packed", "This order is not packed");
  }
  return order;
}

function addAttempt({ deliveryAttempts }, fields, { actor, at }) {
  if (deliveryAttempts.length >= MAX_DELIVERY_ATTEMPTS) {
    throw new Refusal(
      "too_many_attempts",
      `An order can have up to ${MAX_DELIVERY_ATTEMPTS} signatures and failed deliveries`,
    );
  }
  return [...deliveryAttempts, { ...fields, userId: actor.id, at }];
}

const ORDER_ACTION = {
  method: "POST",
  entity: "orders",
  op: "action",
  read: (source, { id }) => source.load("orders", [id]),
  getLatestTime: getOrderChangeTime,
};

/** A packed order is shipped as well. An order that is delivered only gains the proof. */
export const deliverOrder = {
  ...ORDER_ACTION,
  name: "deliverOrder",
  path: "/orders/:id/deliver",
  input: z.object({
    id: idSchema,
    recipientName: createTextSchema("The name"),
    signature: signatureSchema.nullable().default(null),
  }),
  apply(context) {
    const { recipientName, signature } = context.input;
    const order = requirePackedOrder(context);
    const latest = listProofs(order).at(-1);
    if (
      latest?.recipientName === recipientName &&
      latest.signature === signature
    ) {
      return { records: { orders: [order] } };
    }
    const undoCount = countUndoneSteps(order.history);
    const proof = { recipientName, signature, undoCount };
    const changes = {
      fulfillment: "delivered",
      shippedAt: order.shippedAt ?? context.at,
      deliveryAttempts: addAttempt(order, proof, context),
    };
    const event = order.fulfillment === "delivered" ? "signed" : "delivered";
    return {
      records: { orders: [reviseOrder(order, event, changes, context)] },
    };
  },
  describe: ({ input, records }) =>
    `Deliver ${describeOrder(records, input.id)} to ${input.recipientName}`,
};

/** The order is packed again, so that it can be loaded, changed or cancelled. */
/** An order that came back is loaded again, so it must still hold coffee. */
function assertNotEmptied(order) {
  const hadCoffee = listSentLines(order).some(({ unitKg }) => unitKg);
  if (order.invoiceId && hadCoffee && order.allocations.length === 0) {
    throw new Refusal(
      "order_emptied",
      "This order's coffee is credited and back on the shelf. Cancel the order instead.",
    );
  }
}

export const failDelivery = {
  ...ORDER_ACTION,
  name: "failDelivery",
  path: "/orders/:id/fail-delivery",
  input: z.object({ id: idSchema, reason: createTextSchema("The reason") }),
  apply(context) {
    const order = requirePackedOrder(context);
    const hasMovedSince = order.history.some(
      ({ event, at }) =>
        ["shipped", "delivered"].includes(event) && at > context.at,
    );
    if (order.fulfillment === "delivered" && !hasMovedSince) {
      throw new Refusal(
        "order_delivered",
        "This order is already marked as delivered",
      );
    }
    if (!hasMovedSince) assertNotEmptied(order);
    const { reason } = context.input;
    const changes = {
      ...(!hasMovedSince && { fulfillment: "packed", shippedAt: null }),
      deliveryAttempts: addAttempt(order, { reason }, context),
    };
    const failed = reviseOrder(order, "undelivered", changes, context);
    return { records: { orders: [failed] } };
  },
  describe: ({ input, records }) =>
    `Couldn't deliver ${describeOrder(records, input.id)}: ${input.reason}`,
};

export const DELIVERY_COMMANDS = [deliverOrder, failDelivery];
