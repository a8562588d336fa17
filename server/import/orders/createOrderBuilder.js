import { ORDER_DEFAULTS } from "@drumside/domain/orders/buildOrder.js";
import { deriveOrderCode } from "@drumside/domain/orders/orderIdentity.js";
import { buildLines } from "@drumside/domain/orders/orderLines.js";
import { hasReachedStep } from "@drumside/domain/orders/orderState.js";
import { getZonedNoon } from "@drumside/domain/values/dates.js";
import { compactRecord } from "../plan/ImportPlan.js";

function listEvents({ status, fulfillment }) {
  const hasStarted = fulfillment !== "unfulfilled";
  return [
    ["created", "unfulfilled"],
    (status === "confirmed" || hasStarted) && ["confirmed", "unfulfilled"],
    fulfillment === "delivered" && ["shipped", "shipped"],
    hasStarted && [fulfillment, fulfillment],
    status === "cancelled" && ["cancelled", fulfillment],
  ].filter(Boolean);
}

/** A file knows only days. Shipping and delivery get `shipDate`, and other events `date`. */
function buildTimeline(input, { roastery, now }) {
  const [createdAt, shippedAt] = [input.date, input.shipDate ?? input.date]
    .map((date) => getZonedNoon(date, roastery))
    .map((noon) => (noon < now ? noon : now));
  const isShipped = hasReachedStep(input, "shipped");
  return {
    createdAt,
    updatedAt: isShipped && shippedAt > createdAt ? shippedAt : createdAt,
    packedAt: hasReachedStep(input, "packed") ? createdAt : null,
    shippedAt: isShipped ? shippedAt : null,
    history: listEvents(input).map(([event, fulfillment]) => ({
      event,
      fulfillment,
      userId: null,
      at: hasReachedStep({ fulfillment }, "shipped") ? shippedAt : createdAt,
      clientId: null,
    })),
  };
}

/** Returns `(lines, input) => order`, where each of `lines` has its `product`. It moves no stock. */
export function createOrderBuilder(context) {
  const timelines = new Map();
  return function buildOrder(lines, input) {
    const records = {
      get: (kind, id) =>
        lines.find(({ productId }) => productId === id).product,
    };
    const { date, shipDate, ...fields } = input;
    const timelineKey = [
      date,
      shipDate,
      input.status,
      input.fulfillment,
    ].join();
    if (!timelines.has(timelineKey)) {
      timelines.set(timelineKey, buildTimeline(input, context));
    }
    const timeline = timelines.get(timelineKey);
    const order = compactRecord(
      Object.assign(
        {},
        ORDER_DEFAULTS,
        fields,
        buildLines(records, input.id, input.lines),
        {
          code: input.code ?? deriveOrderCode(input.id),
          createdBy: context.actor.id,
          version: 1,
          seq: 0,
        },
      ),
    );
    // Orders of one day and state share their timeline, to save memory.
    return Object.assign(order, timeline);
  };
}
