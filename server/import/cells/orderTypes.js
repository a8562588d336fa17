import { buildAmountParser, defineAmountType } from "./amounts.js";
import { createCellRefusal, getCellText } from "./cellText.js";
import { getDateReadings } from "./dateReadings.js";
import { createZonedDateParser } from "./dateTypes.js";
import { COUNT_UNIT, createCountParser, isWholeNumber } from "./numberTypes.js";
import {
  createBooleanParser,
  defineChoiceType,
  normalizeKeyword,
} from "./textTypes.js";
import { findHeaderUnit, findWeightUnit } from "./weightUnits.js";

const STEP_CHOICES = [
  ["unfulfilled", "Still open", "open", "new", "pending"],
  ["picking", "Picking", "processing", "partially fulfilled"],
  ["packed", "Packed"],
  ["shipped", "Shipped", "dispatched"],
  [
    "delivered",
    "Delivered",
    "fulfilled",
    "complete",
    "completed",
    "done",
    "closed",
  ],
];

// Most spreadsheets keep the status and the step in one column.
const STATUS_CHOICES = [
  ...STEP_CHOICES,
  [
    "confirmed",
    "Confirmed",
    "paid",
    "invoiced",
    "awaiting payment",
    "unpaid",
    "overdue",
  ],
  ["draft", "Draft", "quote"],
  ["cancelled", "Cancelled", "canceled", "void", "voided"],
];

// Under "Status", "partial" could also be a payment's state.
const FULFILLMENT_CHOICES = [
  ...STEP_CHOICES.map((choice) =>
    choice[0] === "picking" ? [...choice, "partial"] : choice,
  ),
  ["cancelled", "Cancelled", "canceled", "restocked"],
];

const PAYMENT_CHOICES = [
  ["paid", "Paid", "partially refunded", "authorized"],
  [
    "unpaid",
    "Not paid yet",
    "pending",
    "partially paid",
    "due",
    "overdue",
    "expired",
    "awaiting payment",
  ],
  ["refunded", "Refunded in full", "void", "voided"],
];

export const createStatusParser = defineChoiceType(STATUS_CHOICES);

export const createFulfillmentParser = defineChoiceType(FULFILLMENT_CHOICES);

export const createPaymentParser = defineChoiceType(PAYMENT_CHOICES);

export const createLineMarkParser = defineChoiceType([
  ["sample", "Sample"],
  ["once", "This time only"],
  ["deliveryCharge", "Delivery charge"],
]);

const isDate = (text) => Object.keys(getDateReadings(text)).length > 0;

// 0 and 1 also mean no and yes.
const isQuantity = (text) =>
  /^\d+([.,]0+)?$/.test(text) && parseInt(text, 10) > 1 && !isDate(text);

/** Also sets `values.qtyMeasure`, if the cell or its header makes it a weight. */
export const createQuantityParser = defineAmountType((column, context) => {
  const parseAmount = buildAmountParser(column, context, isWholeNumber);
  const headerUnit = findHeaderUnit(column.words);
  return (cell, values) => {
    const { amount, unit } = parseAmount(cell);
    const measure = unit ? findWeightUnit(unit) : headerUnit;
    if (measure) values.qtyMeasure = measure;
    if (measure || !unit || COUNT_UNIT.test(unit)) return amount;
    throw createCellRefusal(column, cell, "has a unit that does not fit");
  };
});

/** A column such as "Cancelled" holds a yes or no, its own header for yes, or the date. */
export function createEventParser(column, context) {
  const parseBoolean = createBooleanParser(column, context);
  const parseDate = createZonedDateParser(column, context);
  return (cell) => {
    const text = getCellText(cell);
    if (isDate(text)) return parseDate(cell);
    return column.words.includes(normalizeKeyword(text)) || parseBoolean(cell);
  };
}

/** Like `createEventParser`, but the column may hold each line's shipped quantity. */
export function createShippedParser(column, context) {
  if (!column.listCells().map(getCellText).some(isQuantity)) {
    return createEventParser(column, context);
  }
  const parseCount = createCountParser(column, context);
  return (cell, { qty }) => {
    const shippedQty = parseCount(cell) ?? "0";
    if (shippedQty === "0") return false;
    if (shippedQty === qty) return true;
    const problem = `is not the whole quantity. Give the order a Status, and leave “${column.header}” out`;
    throw createCellRefusal(column, cell, problem);
  };
}
