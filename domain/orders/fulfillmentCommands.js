import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { assertNotInvoiced } from "../invoicing/invoicedOrders.js";
import { getCoffeeKg } from "../products/coffee.js";
import { requireRecord } from "../records/guards.js";
import { statementsSchema } from "../shelf/batchSchemas.js";
import { packOrder, readOrderStock } from "../shelf/ledger/orderMovements.js";
import { idSchema } from "../values/schemas.js";
import { assertFollowUpCancellable } from "./followUp.js";
import { describeOrder } from "./orderIdentity.js";
import { assertNotCancelled, reviseOrder } from "./orderRevision.js";
import {
  FULFILLMENT_STEPS,
  getNextStep,
  getPreviousStep,
  getStepIndex,
} from "./orderState.js";
import {
  getStepChangeTime,
  readOrderWithStock,
  revertPacking,
} from "./orderStock.js";
import {
  assertPackedAlike,
  packShort,
  readShortPacking,
  SHORT_PACKING_FIELDS,
} from "./shortPacking.js";

/** What was packed can only be stated by the step from picking. */
function getStartStep(order, { from, packed }) {
  if (packed && from && from !== "picking") {
    throw new Refusal("invalid_input", "Only packing can make a line short");
  }
  return packed ? "picking" : (from ?? order.fulfillment);
}

/** A line keeps the weight that its product has when it is packed. */
function updateUnitKg(records, line) {
  const unitKg = getCoffeeKg(records.get("products", line.productId));
  return unitKg === line.unitKg ? line : { ...line, unitKg };
}

function packAsStated(advanced, context) {
  const { records, input } = context;
  const { order, followUps } = packShort(advanced, context);
  const lines = order.lines.map((line) => updateUnitKg(records, line));
  const packed = packOrder({ ...order, lines }, input.batches ?? [], context);
  return { ...packed, orders: [...packed.orders, ...followUps] };
}

export const createUnconfirmedRefusal = () =>
  new Refusal("order_not_confirmed", "Confirm the order first");

export const advanceOrder = {
  name: "advanceOrder",
  method: "POST",
  path: "/orders/:id/advance",
  entity: "orders",
  op: "action",
  input: z.object({
    id: idSchema,
    from: z.enum(FULFILLMENT_STEPS).optional(),
    // When packing, the batches that the packer chose.
    batches: statementsSchema.optional(),
    ...SHORT_PACKING_FIELDS,
  }),
  async read(source, input, { batchInputs } = {}) {
    const stored = await readOrderWithStock(source, input);
    if (stored && input.packed) await readShortPacking(source, stored, input);
    if (!batchInputs || input.from !== "picking") return;
    // Earlier changes of the batch may be about to create the order, or to pick it.
    const order =
      stored ?? batchInputs.find(({ id, lines }) => id === input.id && lines);
    if (order) await readOrderStock(source, order, input.batches);
  },
  getLatestTime: getStepChangeTime,
  apply(context) {
    const { records, input } = context;
    const order = requireRecord(records, "orders", input.id);
    assertNotCancelled(order);
    if (order.status === "draft") throw createUnconfirmedRefusal();
    const currentIndex = getStepIndex(order.fulfillment);
    const from = getStartStep(order, input);
    const fromIndex = getStepIndex(from);
    // A teammate already made this step; repeating it would skip one.
    if (fromIndex < currentIndex) {
      if (from === "picking") assertPackedAlike(order, context);
      return { records: { orders: [order] } };
    }
    if (fromIndex > currentIndex) {
      throw new Refusal(
        "step_not_reached",
        `This order is ${order.fulfillment}, not ${from}`,
      );
    }
    const fulfillment = getNextStep(order.fulfillment);
    if (!fulfillment) throw new Refusal("order_delivered", "Already delivered");
    const shippedAt = fulfillment === "shipped" ? context.at : order.shippedAt;
    const advanced = reviseOrder(
      order,
      fulfillment,
      { fulfillment, shippedAt },
      context,
    );
    if (fulfillment === "packed") {
      return { records: packAsStated(advanced, context) };
    }
    return { records: { orders: [advanced] } };
  },
  describe: ({ input, records }) =>
    `Mark ${describeOrder(records, input.id)} as ${getNextStep(input.from)}`,
};

export const undoAdvance = {
  name: "undoAdvance",
  method: "POST",
  path: "/orders/:id/undo-advance",
  entity: "orders",
  op: "action",
  input: z.object({ id: idSchema, undoOf: idSchema }),
  read: readOrderWithStock,
  getLatestTime: getStepChangeTime,
  apply(context) {
    const { records, input } = context;
    const order = requireRecord(records, "orders", input.id);
    assertNotCancelled(order);
    const latestStep = order.history.findLast(
      (entry) => entry.event === order.fulfillment,
    );
    if (latestStep?.clientId !== input.undoOf) {
      throw new Refusal(
        "undo_superseded",
        "Cannot undo: this order has moved on since",
      );
    }
    if (order.fulfillment !== "delivered") assertNotInvoiced(order);
    const fulfillment = getPreviousStep(order.fulfillment);
    const shippedAt = order.fulfillment === "shipped" ? null : order.shippedAt;
    const reverted = reviseOrder(
      order,
      "reverted",
      { fulfillment, shippedAt },
      context,
    );
    if (order.fulfillment === "packed") {
      assertFollowUpCancellable(records, order);
      return { records: revertPacking(reverted, context) };
    }
    return { records: { orders: [reverted] } };
  },
  describe: ({ input, records }) =>
    `Undo the last step of ${describeOrder(records, input.id)}`,
};
