import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { MAX_CODE_LENGTH } from "@drumside/domain/limits.js";
import {
  assertHasLines,
  ORDER_DEFAULTS,
} from "@drumside/domain/orders/buildOrder.js";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import { deriveOrderCode } from "@drumside/domain/orders/orderIdentity.js";
import { buildLines } from "@drumside/domain/orders/orderLines.js";
import { hasReachedStep } from "@drumside/domain/orders/orderState.js";
import { getZonedNoon } from "@drumside/domain/values/dates.js";
import {
  createDateSchema,
  createTextSchema,
} from "@drumside/domain/values/schemas.js";
import _ from "lodash";
import { z } from "zod";
import { throwRefusal } from "../refusals.js";

const orderSchema = createOrder.input.extend({
  number: createTextSchema("Order number", MAX_CODE_LENGTH),
  code: createTextSchema("Label code", MAX_CODE_LENGTH).optional(),
  date: createDateSchema("Date"),
  shipDate: createDateSchema("Ship date").optional(),
});

/** A file knows only days. Shipping and delivery get `shipDate`, and other events `date`. */
function buildTimeline(order, { roastery, now }) {
  const { date, shipDate, status, fulfillment: step } = order;
  const [createdAt, shippedAt] = [date, shipDate ?? date].map((day) =>
    _.min([getZonedNoon(day, roastery), now]),
  );
  const isShipped = (fulfillment) => hasReachedStep({ fulfillment }, "shipped");
  const hasStarted = step !== "unfulfilled";
  const history = _.compact([
    ["created", "unfulfilled"],
    (status === "confirmed" || hasStarted) && ["confirmed", "unfulfilled"],
    step === "delivered" && ["shipped", "shipped"],
    hasStarted && [step, step],
    status === "cancelled" && ["cancelled", step],
  ]).map(([event, fulfillment]) => {
    const at = isShipped(fulfillment) ? shippedAt : createdAt;
    return { event, fulfillment, userId: null, at, clientId: null };
  });
  return {
    createdAt,
    updatedAt: _.max(_.map(history, "at")),
    packedAt: hasReachedStep(order, "packed") ? createdAt : null,
    shippedAt: isShipped(step) ? shippedAt : null,
    history,
  };
}

/** Returns `(values, state) => order`. Each of `values.lines` has its `product`. It moves no stock. */
export function createOrderBuilder(plan) {
  const { today } = plan.format;
  const inputSchema = z.compile(orderSchema);
  // Orders of one day and state share their timeline, to save memory.
  const getTimeline = _.memoize(
    (key) => buildTimeline(key, plan),
    JSON.stringify,
  );

  return function buildOrder(values, state) {
    const { date, shipDate, ...input } = parseInput(inputSchema, values);
    if (date > today) throwRefusal("Date is in the future");
    if (!hasReachedStep(state, "shipped")) {
      // The ship date of an order that has not shipped is a planned one.
      input.dueDate ??= shipDate ?? null;
    } else if (shipDate > today) {
      throwRefusal(
        "Ship date is in the future. Give an order that has not shipped the status “open”",
      );
    }
    if (state.status === "confirmed") assertHasLines(input);
    const getProduct = (kind, id) =>
      values.lines.find((line) => line.productId === id).product;
    const priced = buildLines({ get: getProduct }, input.id, input.lines);
    input.code ??= deriveOrderCode(input.id);

    // If a literal starts with a spread, V8 gives each order its own hidden class.
    return {
      createdBy: plan.actor.id,
      version: 1,
      seq: 0,
      ...ORDER_DEFAULTS,
      ...input,
      ...state,
      ...priced,
      ...getTimeline({ date, shipDate, ...state }),
    };
  };
}

/** Plans `order` in place of `stored`, which an undo puts back. */
export function replaceOrder({ writes, journal }, stored, order) {
  if (!writes.includes("orders", stored)) journal.previous.push(stored);
  writes.put("orders", order);
}
