import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { buildAmountParser, defineAmountType, splitAmount } from "./amounts.js";
import { createCellRefusal, getCellText } from "./cellText.js";
import { isCurrency, listCurrencySpellings } from "./currencies.js";
import { normalizeKeyword } from "./textTypes.js";
import { findWeightUnit } from "./weightUnits.js";

/** Splits the unit of "$4.50/lb" into `{sign: "$", weightUnit: "lb"}`. */
export function splitPriceUnit(unit) {
  const [, sign, denominator = ""] = unit.match(/^(.*)(?:\/|per)(.+)$/) ?? [];
  const weightUnit = findWeightUnit(denominator);
  return weightUnit ? { sign, weightUnit } : { sign: unit };
}

/** Returns `cell => {amount, weightUnit}`, which refuses another currency. */
export function buildPriceParser(column, context) {
  const { currency } = context.roastery;
  const spellings = listCurrencySpellings(currency);
  const parseAmount = buildAmountParser(column, context);
  const hasForeignHeader = column.words.some(
    (word) =>
      isCurrency(word) && !spellings.some((sign) => sign.endsWith(word)),
  );
  return function parsePrice(cell) {
    if (hasForeignHeader) {
      const message = `The column “${column.header}” is not in ${currency}`;
      throw new Refusal("invalid_cell", message);
    }
    const { amount, unit } = parseAmount(cell);
    const { sign, weightUnit } = splitPriceUnit(unit);
    if (sign && !spellings.includes(sign)) {
      throw createCellRefusal(column, cell, `is not an amount in ${currency}`);
    }
    return { amount, weightUnit };
  };
}

/** A column that only confirms the currency of its row's prices. */
export function createCurrencyParser(column, { roastery: { currency } }) {
  const spellings = listCurrencySpellings(currency);
  return (cell) => {
    if (!spellings.includes(normalizeKeyword(getCellText(cell)))) {
      throw createCellRefusal(column, cell, `is not ${currency}`);
    }
  };
}

export const createPriceParser = defineAmountType((column, context) => {
  const parsePrice = buildPriceParser(column, context);
  return (cell, row) => {
    const { amount, weightUnit } = parsePrice(cell);
    const matchingUnits = [weightUnit, `bag1${weightUnit}`];
    if (weightUnit && !matchingUnits.includes(row.unit)) {
      throw createCellRefusal(column, cell, "is not the price of one pack");
    }
    return amount;
  };
});

/** Gives every number that a cell could mean. A tax is not stored, so none is refused. */
export const createTaxParser = () => (cell) =>
  Object.values(splitAmount(cell).readings);
