import { ORDER_DEFAULTS } from "@drumside/domain/orders/draftCommands.js";
import { deriveOrderCode } from "@drumside/domain/orders/orderIdentity.js";
import { buildLines } from "@drumside/domain/orders/orderLines.js";
import { getStepIndex } from "@drumside/domain/orders/orderState.js";
import { getZonedNoon } from "@drumside/domain/values/dates.js";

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

/** A file knows only the order's day, so every event gets that day. */
function buildTimeline(input, { roastery, now }) {
  const noon = getZonedNoon(input.date, roastery.timeZone);
  const at = noon < now ? noon : now;
  const getStepTime = (step) =>
    getStepIndex(input.fulfillment) >= getStepIndex(step) ? at : null;
  return {
    createdAt: at,
    updatedAt: at,
    packedAt: getStepTime("packed"),
    shippedAt: getStepTime("shipped"),
    history: listEvents(input).map(([event, fulfillment]) => ({
      event,
      fulfillment,
      userId: null,
      at,
      clientId: null,
    })),
  };
}

/** Returns `(records, input) => order`. The order has no allocations, so it moves no stock. */
export function createOrderBuilder(context) {
  // Orders of one day and state share a timeline, which halves their memory.
  const timelines = new Map();
  return function buildOrder(records, input) {
    const { date, ...fields } = input;
    const timelineKey = [date, input.status, input.fulfillment].join();
    if (!timelines.has(timelineKey)) {
      timelines.set(timelineKey, buildTimeline(input, context));
    }
    return {
      ...ORDER_DEFAULTS,
      ...fields,
      ...buildLines(records, input.id, input.lines),
      ...timelines.get(timelineKey),
      code: input.code ?? deriveOrderCode(input.id),
      createdBy: context.actor.id,
      version: 1,
    };
  };
}
