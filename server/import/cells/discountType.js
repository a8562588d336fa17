import { Big } from "@drumside/domain/values/decimal.js";
import { buildAmountParser, defineAmountType, splitAmount } from "./amounts.js";
import { getCellText, quoteCell } from "./cellText.js";
import { isCurrency } from "./currencies.js";
import { PERCENT_WORDS } from "./numberTypes.js";
import { createPriceParser } from "./priceTypes.js";

const RATE_WORDS = [...PERCENT_WORDS, "rate"];

// A price under such a header is what the customer pays.
const NET_PRICE_WORDS = ["customer", "special", "agreed", "contract", "net"];

function findHeaderBasis({ words }) {
  if (words.some((word) => RATE_WORDS.includes(word))) return "percent";
  return words.some(isCurrency) ? "line" : undefined;
}

function isBareFraction(cell) {
  const { readings, unit } = splitAmount(cell);
  return (
    !unit && Object.values(readings).some((amount) => /^-?0\./.test(amount))
  );
}

/** Returns `(cell, {amount, unit}) => percentage`. A spreadsheet stores 10% as 0.1. */
function createPercentageResolver(column, { questions }) {
  let hasFractions;
  return (cell, { amount, unit }) => {
    const number = Big(amount).abs();
    if (unit || number.gt(1)) return number;
    hasFractions ??= column.listCells().some(isBareFraction);
    if (!hasFractions) return number;
    const answer = questions.getAnswer({
      id: `${column.field}.scale`,
      message: `How much is ${quoteCell(cell)} under “${column.header}”?`,
      options: [
        { value: "fraction", label: `${number.times(100)}%` },
        { value: "percent", label: `${number}%` },
      ],
    });
    return answer === "fraction" ? number.times(100) : number;
  };
}

/** Reads a percentage, or an amount off the whole line, as the amount off one unit. */
export const createDiscountParser = defineAmountType((column, context) => {
  const parseAmount = buildAmountParser(column, context);
  const parsePrice = createPriceParser(column, context);
  const resolvePercentage = createPercentageResolver(column, context);
  const headerBasis = findHeaderBasis(column);

  function getBasis(cell, unit) {
    if (unit) return unit === "%" ? "percent" : "line";
    return (
      headerBasis ??
      context.questions.getAnswer({
        id: `${column.field}.basis`,
        message: `What is ${quoteCell(cell)} under “${column.header}”?`,
        options: [
          { value: "percent", label: "A percentage" },
          { value: "line", label: "An amount off the whole line" },
        ],
      })
    );
  }

  return (cell, row) => {
    const { amount, unit } = parseAmount(cell);
    if (Big(amount).eq(0) || !Number(row.qty) || !row.unitPrice) {
      return undefined;
    }
    const discount =
      getBasis(cell, unit) === "percent"
        ? resolvePercentage(cell, { amount, unit })
            .times(row.unitPrice)
            .div(100)
        : Big(parsePrice(cell, row)).div(row.qty);
    return discount.abs().toFixed();
  };
});

/** The amount that is yet to come off a customer's price. */
export const createPriceDiscountParser = defineAmountType((column, context) => {
  const parseDiscount = createDiscountParser(column, context);
  const priceColumn = context.columns.find(
    ({ field }) => field === "unitPrice",
  );
  const isNetPrice = priceColumn?.words.some((word) =>
    NET_PRICE_WORDS.includes(word),
  );
  return (cell, row) => {
    if (isNetPrice || !row.unitPrice || !/[1-9]/.test(getCellText(cell))) {
      return undefined;
    }
    const answer = context.questions.getAnswer({
      id: "unitPrice.basis",
      message: `What are the prices under “${priceColumn.header}”?`,
      options: [
        { value: "list", label: "Before the discount" },
        { value: "net", label: "After the discount" },
      ],
    });
    return answer === "list"
      ? parseDiscount(cell, { ...row, qty: 1 })
      : undefined;
  };
});

/** Gives the discount without its sign, or undefined for 0. */
export const createOrderDiscountParser = defineAmountType((column, context) => {
  const parseAmount = buildAmountParser(column, context);
  return (cell) => {
    const discount = Big(parseAmount(cell).amount).abs();
    return discount.eq(0) ? undefined : discount.toFixed();
  };
});
