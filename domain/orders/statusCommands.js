import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { readForUnpacking, unpackOrder } from "../production/packing.js";
import { requireRecord } from "../records/guards.js";
import { idSchema, versionSchema } from "../values/schemas.js";
import { describeOrder } from "./orderIdentity.js";
import {
  assertBaseVersion,
  assertNotCancelled,
  reviseOrder,
} from "./orderRevision.js";
import { canCancelOrders } from "./orderState.js";

function changeStatus(order, status, context) {
  return reviseOrder(order, status, { status }, context);
}

export const confirmOrder = {
  name: "confirmOrder",
  method: "POST",
  path: "/orders/:id/confirm",
  entity: "orders",
  op: "action",
  input: z.object({ id: idSchema, baseVersion: versionSchema.optional() }),
  read: (source, { id }) => source.load("orders", [id]),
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
    return { records: { orders: [changeStatus(order, "confirmed", context)] } };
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
  input: z.object({ id: idSchema }),
  read: readForUnpacking,
  apply(context) {
    const { records, input, actor } = context;
    const order = requireRecord(records, "orders", input.id);
    if (!canCancelOrders(actor)) {
      throw new Refusal("forbidden", "Only admin or sales can cancel orders", {
        status: 403,
      });
    }
    assertNotCancelled(order);
    const cancelled = changeStatus(order, "cancelled", context);
    if (order.fulfillment === "packed") return unpackOrder(cancelled, context);
    return { records: { orders: [cancelled] } };
  },
  describe: ({ input, records }) =>
    `Cancel ${describeOrder(records, input.id)}`,
};
