import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { MAX_CODE_LENGTH } from "@drumside/domain/limits.js";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import {
  FULFILLMENT_STEPS,
  getStepIndex,
  hasReachedStep,
} from "@drumside/domain/orders/orderState.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import {
  createDateSchema,
  createTextSchema,
} from "@drumside/domain/values/schemas.js";
import { assertRequiredValues } from "../plan/rowValues.js";
import { readEach } from "./createLineReader.js";

const ORDER_FIELDS = [
  ...[
    "number",
    "date",
    "customerId",
    "code",
    "dueDate",
    "poNumber",
    "shipToName",
    "shipToAddress",
  ],
  ...[
    "status",
    "fulfillment",
    "shipped",
    "shipDate",
    "cancelled",
    "cancelDate",
    "paymentStatus",
    "isPaid",
  ],
];

const orderSchema = createOrder.input.extend({
  number: createTextSchema("Order number", MAX_CODE_LENGTH),
  code: createTextSchema("Label code", MAX_CODE_LENGTH).optional(),
  date: createDateSchema("Date"),
  shipDate: createDateSchema("Ship date").optional(),
});

const createRefusal = (message) => new Refusal("invalid_input", message);

/** Groups rows by order number, or by day and customer if the file has no numbers. */
export function groupOrderRows(rows, { sources }) {
  const hasNumbers = sources.hasValues("number");
  const ownFields = ["date", "customerId"].filter(
    (field) => !sources.columns.get(field)?.isConstant,
  );
  // Merged cells leave the order's own columns empty after its first line.
  const isContinuation = ({ title, values }) =>
    title === "" && ownFields.every((field) => !values[field]);
  function getKey({ rowNumber, values: { number, date, customerId = "" } }) {
    if (!hasNumbers) return `${date} ${normalizeCode(customerId)}`;
    return number ? normalizeCode(number) : rowNumber;
  }
  let key;
  const groups = groupBy(rows, (row) => {
    if (key === undefined || !isContinuation(row)) key = getKey(row);
    return key;
  });
  return [...groups.values()];
}

/** The values of an order's own fields. A Refusal names the row that causes it. */
export function mergeOrderRows(rows, { fields, sources }) {
  const merged = {};
  readEach(rows, ({ values, error }) => {
    if (error) throw new Refusal(error.code, error.message);
    for (const field of ORDER_FIELDS) {
      if (values[field] === undefined) continue;
      merged[field] ??= values[field];
      if (field === "number" || merged[field] === values[field]) continue;
      const stepIndexes = [merged[field], values[field]].map(getStepIndex);
      if (stepIndexes.includes(-1)) {
        throw createRefusal(
          `${fields[field].label} differs from an earlier row of this order`,
        );
      }
      // An order is only as far as its slowest line.
      merged[field] = FULFILLMENT_STEPS[Math.min(...stepIndexes)];
    }
  });
  const requiredFields = [
    "date",
    "customerId",
    ...(sources.hasValues("number") ? ["number"] : []),
  ];
  assertRequiredValues(fields, merged, requiredFields);
  if (typeof merged.shipped === "string") merged.shipDate ??= merged.shipped;
  const notes = new Set(rows.flatMap(({ values }) => values.note ?? []));
  merged.note = [...notes].join("\n") || undefined;
  return merged;
}

/** Checks an order's `values`, with its lines, and its `state`, and returns its input. */
export function parseOrder(values, state, today) {
  const order = Object.assign(parseInput(orderSchema, values), state);
  if (order.date > today) throw createRefusal("Date is in the future");
  if (!hasReachedStep(order, "shipped")) {
    // The ship date of an order that has not shipped is a planned one.
    order.dueDate ??= order.shipDate ?? null;
  } else if (order.shipDate > today) {
    throw createRefusal(
      "Ship date is in the future. Give an order that has not shipped the status “open”",
    );
  }
  if (order.status === "confirmed" && order.lines.length === 0) {
    throw createRefusal("An order needs at least one line");
  }
  return order;
}
