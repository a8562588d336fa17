import { Refusal } from "../changes/Refusal.js";
import { MAX_LINE_QUANTITY, MAX_STANDING_LINES } from "../limits.js";
import { describeOrder } from "../orders/orderIdentity.js";
import { readCurrentVersion } from "../orders/orderVersions.js";
import { requireRecord } from "../records/guards.js";
import {
  createIntegerSchema,
  createListSchema,
  timestampSchema,
} from "../values/schemas.js";
import {
  daySchema,
  defineDayCommand,
  deriveOrderId,
  readDay,
} from "./dayChange.js";
import { findDayOrder } from "./findDayOrder.js";
import { isScheduledOn } from "./schedule.js";
import {
  addRequests,
  getDay,
  listDayLines,
  pickUnmetRequests,
  updateDay,
} from "./standingDay.js";
import { usualLineSchema } from "./standingOrder.js";

const quantitySchema = createIntegerSchema("Quantity", {
  min: 0,
  max: MAX_LINE_QUANTITY,
});

const changedLinesSchema = createListSchema(
  usualLineSchema.extend({
    qty: quantitySchema.describe("0 leaves the line out"),
    fromQty: quantitySchema.optional().describe("The quantity that was shown"),
  }),
  MAX_STANDING_LINES,
);

const requireStandingOrder = ({ records, input }) =>
  requireRecord(records, "standingOrders", input.standingOrderId);

const toDelta = (standingOrder) => ({
  records: { standingOrders: [standingOrder] },
});

function changeDay(standingOrder, changes, context) {
  return toDelta(
    updateDay(standingOrder, context.input.date, changes, context),
  );
}

/**
 * Changes quantities for one date. After that date is confirmed, the order keeps
 * its lines and the request waits to be seen.
 */
export const adjustStandingOrder = defineDayCommand({
  name: "adjustStandingOrder",
  pathSegment: "adjust",
  verb: "Change",
  input: daySchema.extend({ lines: changedLinesSchema }),
  read: (source, input) =>
    Promise.all([
      readDay(source, input),
      source.load(
        "products",
        input.lines.map(({ productId }) => productId),
      ),
    ]),
  apply(context) {
    const { records, input } = context;
    const standingOrder = requireStandingOrder(context);
    for (const { productId } of input.lines) {
      requireRecord(records, "products", productId);
    }
    const day = getDay(standingOrder, input.date);
    const order = records.get("orders", day.orderId);
    const typedRequests = addRequests(day.requests, input.lines, context);
    const requests = order
      ? pickUnmetRequests(typedRequests, order.lines)
      : typedRequests;
    const adjusted = updateDay(
      standingOrder,
      input.date,
      { requests },
      context,
    );
    if (listDayLines(adjusted, input.date).length > MAX_STANDING_LINES) {
      const message = `A standing order can have up to ${MAX_STANDING_LINES} lines`;
      throw new Refusal("invalid_input", message);
    }
    return toDelta(adjusted);
  },
});

/** Removes requests that did not apply, named by their times. */
export const dismissStandingRequests = defineDayCommand({
  name: "dismissStandingRequests",
  pathSegment: "dismiss-requests",
  verb: "Keep the quantities of",
  input: daySchema.extend({
    requestTimes: createListSchema(timestampSchema, 10 * MAX_STANDING_LINES),
  }),
  apply(context) {
    const { records, input } = context;
    const standingOrder = requireStandingOrder(context);
    const { orderId, requests } = getDay(standingOrder, input.date);
    const lines =
      records.get("orders", orderId)?.lines ??
      listDayLines(standingOrder, input.date);
    const dismissed = pickUnmetRequests(requests, lines).filter(({ at }) =>
      input.requestTimes.includes(at),
    );
    const keptRequests = requests.filter((item) => !dismissed.includes(item));
    return changeDay(standingOrder, { requests: keptRequests }, context);
  },
});

export const skipStandingOrder = defineDayCommand({
  name: "skipStandingOrder",
  pathSegment: "skip",
  verb: "Skip",
  async read(source, input) {
    await readDay(source, input);
    await readCurrentVersion(source, deriveOrderId(input));
  },
  apply(context) {
    const { records, input, actor } = context;
    const standingOrder = requireStandingOrder(context);
    const order = findDayOrder(records, deriveOrderId(input));
    if (order && order.status !== "cancelled") {
      throw new Refusal(
        "already_confirmed",
        `It was not skipped, because it is already confirmed. Cancel ${describeOrder(records, order.id)} if it should not go.`,
      );
    }
    const { skippedBy } = getDay(standingOrder, input.date);
    if (order || skippedBy) return toDelta(standingOrder);
    if (!isScheduledOn(standingOrder, input.date)) {
      throw new Refusal(
        "nothing_to_skip",
        "This standing order is not due that day",
      );
    }
    return changeDay(standingOrder, { skippedBy: actor.id }, context);
  },
});

export const unskipStandingOrder = defineDayCommand({
  name: "unskipStandingOrder",
  pathSegment: "unskip",
  verb: "Put back",
  apply(context) {
    const standingOrder = requireStandingOrder(context);
    return getDay(standingOrder, context.input.date).skippedBy
      ? changeDay(standingOrder, { skippedBy: null }, context)
      : toDelta(standingOrder);
  },
});
