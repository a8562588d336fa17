import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { Big } from "@drumside/domain/values/decimal.js";
import { listOptions } from "../Questions.js";
import { buildAmountParser, defineAmountType } from "./amounts.js";
import { createCellRefusal, getCellText, quoteCell } from "./cellText.js";
import { isCurrency, listCurrencySpellings } from "./currencies.js";
import { PERCENT_WORDS } from "./numberTypes.js";
import { normalizeKeyword } from "./textTypes.js";
import { findHeaderUnit, findWeightUnit } from "./weightUnits.js";

/** Splits the unit of "$4.50/lb" into `{sign: "$", weightUnit: "lb"}`. */
function splitPriceUnit(unit) {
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

/** Also sets `values.priceMeasure`, if the cell or its header says per which weight. */
export const createPriceParser = defineAmountType((column, context) => {
  const parsePrice = buildPriceParser(column, context);
  const headerUnit = findHeaderUnit(column.words);
  return (cell, values) => {
    const { amount, weightUnit = headerUnit } = parsePrice(cell);
    if (weightUnit) values.priceMeasure = weightUnit;
    return amount;
  };
});

export const createMoneyParser = defineAmountType((column, context) => {
  const parsePrice = buildPriceParser(column, context);
  return (cell) => parsePrice(cell).amount;
});

const hasPercentHeader = ({ words }) =>
  words.some((word) => word === "rate" || PERCENT_WORDS.includes(word));

/** Gives `{percent}` or `{amount}`, without a sign. `askBasis` decides a bare number. */
function defineShareType(askBasis) {
  return defineAmountType((column, context) => {
    const parseAmount = buildAmountParser(column, context);
    const parsePrice = buildPriceParser(column, context);
    const isAmountHeader = column.words.some(
      (word) => isCurrency(word) || word === "amount",
    );

    function isPercentage(cell, unit) {
      if (unit) return unit === "%";
      if (hasPercentHeader(column)) return true;
      return !isAmountHeader && askBasis(column, context, cell) === "percent";
    }

    // A spreadsheet stores 10% as 0.1.
    function isFraction(cell, number) {
      const answer = context.questions.ask(`${column.field}.scale`, () => ({
        message: `How much is ${quoteCell(cell)} under “${column.header}”?`,
        options: listOptions({
          fraction: `${number.times(100)}%`,
          percent: `${number}%`,
        }),
      }));
      return answer === "fraction";
    }

    return (cell) => {
      const { amount, unit } = parseAmount(cell);
      const number = Big(amount).abs();
      if (number.eq(0)) return undefined;
      if (!isPercentage(cell, unit)) {
        return { amount: Big(parsePrice(cell).amount).abs().toFixed() };
      }
      const isScaled = !unit && number.lte(1) && isFraction(cell, number);
      return { percent: number.times(isScaled ? 100 : 1).toFixed() };
    };
  });
}

export const createDiscountParser = defineShareType((column, context, cell) =>
  context.questions.ask(`${column.field}.basis`, () => ({
    message: `What is ${quoteCell(cell)} under “${column.header}”?`,
    options: listOptions({
      percent: "A percentage",
      line: "An amount off the whole line",
    }),
  })),
);

export const createTaxParser = defineShareType(() => "amount");

/** The money that a parsed discount or tax stands for, as a Big. */
export const calculateShare = (share, base) =>
  share?.percent
    ? Big(base).times(share.percent).div(100)
    : Big(share?.amount ?? 0);

/** Quantities and prices are per pack, so a stated weight must be the product's unit. */
export function assertMeasure(measure, unit) {
  if (!measure || [measure, `bag1${measure}`].includes(unit)) return;
  const message = `The row is by the ${measure}, but this product is not sold by the ${measure}`;
  throw new Refusal("invalid_cell", message);
}
