import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { pickCurrentFields, readEditTimes } from "../records/editTimes.js";
import { requireRecord } from "../records/guards.js";
import { coffeeIdSchema, statementsSchema } from "../shelf/batchSchemas.js";
import {
  readOrderStock,
  restateOrder,
} from "../shelf/ledger/orderMovements.js";
import { createKgSchema, idSchema } from "../values/schemas.js";
import { describeOrder } from "./orderIdentity.js";
import { getOrderChangeTime } from "./orderRevision.js";
import { getUntracedKg } from "./orderState.js";
import { getPackingChangeTime } from "./orderStock.js";

function requirePackedOrder({ records, input, at }) {
  const order = requireRecord(records, "orders", input.id);
  if (!order.packedAt || order.packedAt > at) {
    throw new Refusal(
      "order_not_packed",
      "This order is not packed, or was packed again since",
    );
  }
  if (
    !order.allocations.some(({ productId }) => productId === input.productId)
  ) {
    throw new Refusal(
      "coffee_not_packed",
      "This order took none of that coffee from the shelf",
    );
  }
  return order;
}

/** Says which batches filled a packed order's weight of one coffee. None assumes again. */
export const stateBatches = {
  name: "stateBatches",
  method: "POST",
  path: "/orders/:id/batches",
  entity: "orders",
  op: "action",
  input: z.object({
    id: idSchema,
    productId: coffeeIdSchema,
    batches: statementsSchema,
  }),
  async read(source, { id, batches }) {
    const [[order]] = await Promise.all([
      source.load("orders", [id]),
      readEditTimes(source, id),
    ]);
    if (order) await readOrderStock(source, order, batches);
  },
  getLatestTime: getPackingChangeTime,
  apply(context) {
    const { id, productId, batches } = context.input;
    const order = requirePackedOrder(context);
    const { fields, editTimes } = pickCurrentFields(context, id, {
      [productId]: batches,
    });
    if (!fields[productId]) return { records: { orders: [order] } };
    const restated = restateOrder(order, productId, batches, context);
    return {
      records: { orders: [order], ...restated, editTimes: [editTimes] },
    };
  },
  describe: ({ input, records }) =>
    `Choose the batches of ${describeOrder(records, input.id)}`,
};

/** Takes untraced weight off "Needs a look". It stays untraced. */
export const acceptUntraced = {
  name: "acceptUntraced",
  method: "POST",
  path: "/orders/:id/accept-untraced",
  entity: "orders",
  op: "action",
  // `kg` is the weight that the user saw. Any more needs another look.
  input: z.object({ id: idSchema, kg: createKgSchema("Weight").optional() }),
  read: (source, { id }) => source.load("orders", [id]),
  getLatestTime: getOrderChangeTime,
  apply({ records, input }) {
    const order = requireRecord(records, "orders", input.id);
    const acceptedUntracedKg = input.kg ?? getUntracedKg(order);
    return { records: { orders: [{ ...order, acceptedUntracedKg }] } };
  },
  describe: ({ input, records }) =>
    `Accept the untraced coffee of ${describeOrder(records, input.id)}`,
};
