import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { MAX_CODE_LENGTH } from "@drumside/domain/limits.js";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import { hasReachedStep } from "@drumside/domain/orders/orderState.js";
import {
  createDateSchema,
  createTextSchema,
} from "@drumside/domain/values/schemas.js";
import { assertRequiredValues } from "../plan/rowValues.js";
import { assertNoOrderDiscount } from "./assertNoOrderDiscount.js";
import { parseLine } from "./parseLine.js";
import { resolveState } from "./resolveState.js";

const LINE_FIELDS = [
  "packSize",
  "productId",
  "qty",
  "unitPrice",
  "discount",
  "lineTotal",
  "grind",
];

// These belong to a line in some files, and to the order in others.
const SUM_FIELDS = ["orderDiscount", "total", "tax"];

const orderSchema = createOrder.input.extend({
  number: createTextSchema("Order number", MAX_CODE_LENGTH),
  code: createTextSchema("Label code", MAX_CODE_LENGTH).optional(),
  date: createDateSchema("Date"),
  shipDate: createDateSchema("Ship date").optional(),
});

const createRefusal = (message) => new Refusal("invalid_input", message);

function splitFields(object) {
  const parts = { line: {}, order: {} };
  for (const [field, value] of Object.entries(object)) {
    if (SUM_FIELDS.includes(field)) continue;
    parts[LINE_FIELDS.includes(field) ? "line" : "order"][field] = value;
  }
  return parts;
}

const contradictsStep = ({ shipped }, order) =>
  shipped
    ? !hasReachedStep(order, "shipped")
    : shipped === false && order.fulfillment === "delivered";

function finishOrder(fields, values, lines, today) {
  assertRequiredValues(fields, values);
  const order = {
    ...parseInput(orderSchema, { ...values, lines }),
    ...resolveState(values),
  };
  if (order.date > today) throw createRefusal("Date is in the future");
  if (!hasReachedStep(order, "shipped")) {
    // The ship date of an order that has not shipped is a planned one.
    order.dueDate ??= order.shipDate ?? null;
  } else if (order.shipDate > today) {
    throw createRefusal(
      "Ship date is in the future. Give an order that has not shipped the status “open”",
    );
  }
  if (order.status === "draft" && order.fulfillment !== "unfulfilled") {
    throw createRefusal(`A draft cannot be ${order.fulfillment}`);
  }
  if (order.status === "confirmed" && contradictsStep(values, order)) {
    throw createRefusal(
      `Shipped contradicts the status, ${order.fulfillment}. Leave one of the two columns out`,
    );
  }
  if (order.status === "confirmed" && lines.length === 0) {
    throw createRefusal("An order needs at least one line");
  }
  return order;
}

/**
 * Joins the rows of one order into its input. A Refusal that one row causes has
 * that row's number in `details.rowNumber`.
 */
export function parseOrder(rows, context) {
  const fields = splitFields(context.fields);
  const values = {};
  const lines = [];

  function addRow(row) {
    if (row.error) throw createRefusal(row.error);
    const { order, line } = splitFields(row.values);
    for (const [field, value] of Object.entries(order)) {
      values[field] ??= value;
      if (field !== "number" && values[field] !== value) {
        const { label } = fields.order[field];
        throw createRefusal(
          `${label} differs from an earlier row of this order`,
        );
      }
    }
    if (Object.keys(line).length > 0) {
      lines.push(parseLine(fields.line, row.values));
    }
  }

  for (const row of rows) {
    try {
      addRow(row);
    } catch (error) {
      if (error instanceof Refusal) error.details.rowNumber = row.rowNumber;
      throw error;
    }
  }
  if (typeof values.shipped === "string") values.shipDate ??= values.shipped;
  const order = finishOrder(fields.order, values, lines, context.format.today);
  if (order.status !== "cancelled") assertNoOrderDiscount(rows, lines);
  return order;
}
