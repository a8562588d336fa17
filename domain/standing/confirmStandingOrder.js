import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import {
  getCurrentPrice,
  readCustomerPrices,
} from "../customers/customerPrices.js";
import { MAX_LINE_QUANTITY, MAX_STANDING_LINES } from "../limits.js";
import { buildConfirmedOrder, readNewOrder } from "../orders/buildOrder.js";
import { requireRecord } from "../records/guards.js";
import { deriveId } from "../values/ids.js";
import { createListSchema, idSchema } from "../values/schemas.js";
import {
  daySchema,
  defineDayCommand,
  deriveOrderId,
  readDay,
} from "./dayChange.js";
import { findPause, isScheduledOn } from "./schedule.js";
import {
  getDay,
  getLineKey,
  listDayLines,
  pickOrderedLines,
  pickUnmetRequests,
  sumLineQuantity,
  updateDay,
} from "./standingDay.js";
import { usualLineSchema } from "./standingOrder.js";

// Nobody types this `qty`, so it skips the slower parsing of typed numbers.
const shownLineSchema = z.object({
  productId: idSchema,
  qty: z.int().min(1).max(MAX_LINE_QUANTITY),
  grind: usualLineSchema.shape.grind,
});

async function readConfirmation(source, input, options) {
  const standingOrder = await readDay(source, input);
  if (!standingOrder) return;
  const { customerId } = standingOrder;
  const lines = listDayLines(standingOrder, input.date);
  await Promise.all([
    readNewOrder(source, { customerId, lines }, options),
    readCustomerPrices(source, customerId, lines),
    source.load("users", [getDay(standingOrder, input.date).skippedBy]),
    source.load(
      "products",
      (input.shownLines ?? []).map(({ productId }) => productId),
    ),
  ]);
}

/** Why the date should not be confirmed, or null. */
function findObstacle(standingOrder, { records, input: { date } }) {
  const { skippedBy } = getDay(standingOrder, date);
  if (skippedBy) {
    return `${records.get("users", skippedBy).name} has skipped this delivery`;
  }
  if (records.get("customers", standingOrder.customerId).isArchived) {
    return "This customer is archived";
  }
  if (isScheduledOn(standingOrder, date)) return null;
  const state = findPause(standingOrder, date) ? "paused" : "not due";
  return `This standing order is ${state} that day`;
}

function assertDue(standingOrder, context) {
  const obstacle = findObstacle(standingOrder, context);
  if (obstacle) throw new Refusal("delivery_not_due", obstacle);
}

function buildOrder(standingOrder, id, context) {
  const { records, input } = context;
  const { customerId, poNumber, note } = standingOrder;
  const dayLines = listDayLines(standingOrder, input.date);
  const lines = pickOrderedLines(records, dayLines).map(
    ({ productId, grind, qty }) => ({
      // Not by index, so that it is the same on a device that had other lines.
      id: deriveId(id, getLineKey({ productId, grind })),
      productId,
      grind,
      qty,
      unitPrice: getCurrentPrice(records, { customerId, productId }),
    }),
  );
  const fields = { id, customerId, lines, poNumber, note, dueDate: input.date };
  return buildConfirmedOrder(fields, context);
}

/**
 * A request for each line of which the user was shown another quantity than the
 * order has. It matters only if they packed the order before `receivedAt`.
 */
function listShownRequests(order, requests, { input, actor, at, now }) {
  if (!input.shownLines) return [];
  const lines = [
    ...input.shownLines,
    ...order.lines.filter(({ mark }) => !mark),
  ];
  const linesByKey = new Map(lines.map((line) => [getLineKey(line), line]));
  const ownKeys = requests
    .filter(({ userId }) => userId === actor.id)
    .map(getLineKey);
  const shownRequests = [...linesByKey]
    .filter(([key]) => !ownKeys.includes(key))
    .map(([, { productId, grind }]) => ({
      productId,
      grind,
      qty: sumLineQuantity(input.shownLines, { productId, grind }),
      userId: actor.id,
      at,
      receivedAt: now,
    }));
  return pickUnmetRequests(shownRequests, order.lines);
}

export const confirmStandingOrder = defineDayCommand({
  name: "confirmStandingOrder",
  pathSegment: "confirm",
  verb: "Confirm",
  input: daySchema.extend({
    shownLines: createListSchema(shownLineSchema, MAX_STANDING_LINES)
      .optional()
      .describe(
        "What the user was shown. It does not decide the order's lines",
      ),
    isForced: z
      .boolean()
      .optional()
      .describe("Confirms a date that is skipped, paused or not due"),
  }),
  read: readConfirmation,
  apply(context) {
    const { records, input } = context;
    const stored = requireRecord(
      records,
      "standingOrders",
      input.standingOrderId,
    );
    for (const { productId } of input.shownLines ?? []) {
      requireRecord(records, "products", productId);
    }
    const orderId = deriveOrderId(input);
    const existing = records.get("orders", orderId);
    if (!existing && !input.isForced) assertDue(stored, context);
    const order = existing ?? buildOrder(stored, orderId, context);

    const day = getDay(stored, input.date);
    const typedRequests = pickUnmetRequests(day.requests, order.lines);
    const shownRequests = listShownRequests(order, typedRequests, context);
    const requests = [...typedRequests, ...shownRequests];
    const changes = { orderId, skippedBy: null, requests };
    const standingOrder =
      existing && shownRequests.length === 0
        ? stored
        : updateDay(stored, input.date, changes, context);
    return { records: { orders: [order], standingOrders: [standingOrder] } };
  },
});

/** The input that confirms a delivery from `listDeliveries`. */
export const buildConfirmationFields = (delivery) => ({
  standingOrderId: delivery.standingOrder.id,
  date: delivery.date,
  shownLines: delivery.orderedLines,
});
