import { Big } from "@drumside/domain/values/decimal.js";
import { buildAmountParser, defineAmountType } from "./amounts.js";
import { createCellRefusal, quoteCell } from "./cellText.js";
import { isCurrency } from "./currencies.js";
import { createPriceParser } from "./priceTypes.js";

const PERCENT_WORDS = ["%", "pct", "percent", "rate"];

function findHeaderBasis({ words }) {
  if (words.some((word) => PERCENT_WORDS.includes(word))) return "percent";
  return words.some(isCurrency) ? "line" : undefined;
}

/** Reads a percentage, or an amount off the whole line, as the amount off one unit. */
export const createDiscountParser = defineAmountType((column, context) => {
  const parseAmount = buildAmountParser(column, context);
  const parsePrice = createPriceParser(column, context);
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
        ? Big(row.unitPrice).times(amount).div(100)
        : Big(parsePrice(cell, row)).div(row.qty);
    return discount.abs().toFixed();
  };
});

/** An order has no discount of its own, so ignoring one would overstate the sale. */
export const createOrderDiscountParser = defineAmountType((column, context) => {
  const parseAmount = buildAmountParser(column, context);
  return (cell, row) => {
    if (row.discount || Big(parseAmount(cell).amount).eq(0)) return;
    const problem = `cannot be shared out. Read “${column.header}” as the line's Discount, or leave it out`;
    throw createCellRefusal(column, cell, problem);
  };
});
