import { createCellRefusal, getCellText } from "./cellText.js";
import { getDateReadings } from "./dateReadings.js";
import { createZonedDateParser } from "./dateTypes.js";
import { createCountParser } from "./numberTypes.js";
import { createBooleanParser, normalizeKeyword } from "./textTypes.js";

const REFUND_KEYWORDS = ["refunded", "void", "voided"];

const isDate = (text) => Object.keys(getDateReadings(text)).length > 0;

// 0 and 1 also mean no and yes.
const isQuantity = (text) =>
  /^\d+([.,]0+)?$/.test(text) && parseInt(text, 10) > 1 && !isDate(text);

/** A column such as "Cancelled" holds a yes or no, its own header for yes, or the date. */
export function createEventParser(column, context) {
  const parseBoolean = createBooleanParser(column);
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

/** Gives "refunded" for a payment that was reversed in full, and "other" for any other. */
export const createPaymentStatusParser = () => (cell) =>
  REFUND_KEYWORDS.includes(normalizeKeyword(getCellText(cell)))
    ? "refunded"
    : "other";
