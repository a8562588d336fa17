import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { MAX_CODE_LENGTH } from "@drumside/domain/limits.js";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import {
  calculateLineTotal,
  lineSchema,
} from "@drumside/domain/orders/orderLines.js";
import {
  hasReachedStep,
  ORDER_STATUSES,
} from "@drumside/domain/orders/orderState.js";
import { Big, toUnitPrice } from "@drumside/domain/values/decimal.js";
import {
  createDateSchema,
  createTextSchema,
} from "@drumside/domain/values/schemas.js";
import { assertRequiredValues } from "../plan/rowValues.js";

const LINE_FIELDS = [
  "productId",
  "qty",
  "unitPrice",
  "discount",
  "lineTotal",
  "grind",
];

// Another program may round a half cent the other way.
const LINE_TOTAL_TOLERANCE = "0.01";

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
    parts[LINE_FIELDS.includes(field) ? "line" : "order"][field] = value;
  }
  return parts;
}

function parseLine(fields, values) {
  assertRequiredValues(fields, values);
  const unitPrice = values.discount
    ? toUnitPrice(Big(values.unitPrice).minus(values.discount))
    : values.unitPrice;
  const line = parseInput(lineSchema, { ...values, unitPrice });
  const expectedTotal = calculateLineTotal(line);
  const difference = Big(values.lineTotal ?? expectedTotal).minus(
    expectedTotal,
  );
  if (difference.abs().gt(LINE_TOTAL_TOLERANCE)) {
    throw createRefusal(
      `Line total ${values.lineTotal} is not quantity × unit price, ${expectedTotal}`,
    );
  }
  return line;
}

function resolveState({ status = "confirmed", fulfillment, cancelDate }) {
  if (cancelDate) return resolveState({ status: "cancelled", fulfillment });
  if (!ORDER_STATUSES.includes(status)) {
    return { status: "confirmed", fulfillment: fulfillment ?? status };
  }
  const defaultStep = status === "confirmed" ? "delivered" : "unfulfilled";
  return { status, fulfillment: fulfillment ?? defaultStep };
}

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
    if (Object.keys(line).length > 0) lines.push(parseLine(fields.line, line));
  }

  for (const row of rows) {
    try {
      addRow(row);
    } catch (error) {
      if (error instanceof Refusal) error.details.rowNumber = row.rowNumber;
      throw error;
    }
  }
  return finishOrder(fields.order, values, lines, context.format.today);
}
