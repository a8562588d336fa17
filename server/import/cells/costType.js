import { Big } from "@drumside/domain/values/decimal.js";
import { defineAmountType, splitAmount } from "./amounts.js";
import { createCellRefusal, getCellText, quoteCell } from "./cellText.js";
import { isCurrency } from "./currencies.js";
import { BAG_WORD } from "./numberTypes.js";
import {
  buildPriceParser,
  createCurrencyParser,
  splitPriceUnit,
} from "./priceTypes.js";
import { createStockUnitParser } from "./stockTypes.js";
import { createBareUnitResolver } from "./weightTypes.js";
import { findHeaderUnit, findWeightUnit, KG_PER_UNIT } from "./weightUnits.js";

// Each of these signs stands for several currencies.
const SHARED_SIGNS = ["$", "¥"];

export const isCostUnitWord = (word) =>
  Boolean(findWeightUnit(word)) || BAG_WORD.test(word);

/** Whether a header's `words` are only a currency and a unit, as in "€/kg" or "US$ per bag". */
export function isCostUnitHeader(words) {
  const currency = words
    .slice(0, -1)
    .filter((word) => word !== "per")
    .join("");
  return (
    (isCurrency(currency) || /^[a-z]{1,2}\$$/.test(currency)) &&
    isCostUnitWord(words.at(-1))
  );
}

/** Reads "kg", "per bag" or "EUR/kg" as the unit that a row's cost refers to. */
export function createCostUnitParser(column, context) {
  const parseUnit = createStockUnitParser(column);
  const checkCurrency = createCurrencyParser(column, context);
  return (cell) => {
    const [, currency, unit] = getCellText(cell).match(
      /^(?:(.*)(?:\/|\bper ))?(.*)$/is,
    );
    if (currency) checkCurrency(currency.trim());
    return parseUnit(unit.trim());
  };
}

/** If the cost's header names a currency, the Currency column is another price's. */
export function createCostCurrencyParser(column, context) {
  const costColumn = context.columns.find(({ field }) => field === "costPerKg");
  const hasOwnCurrency = costColumn?.words.some(
    (word) => isCurrency(word) && !SHARED_SIGNS.includes(word),
  );
  return hasOwnCurrency
    ? () => undefined
    : createCurrencyParser(column, context);
}

/** Whether a cost that names no unit is that of one bag. */
function isCostPerBag(column, { questions }, cell, row) {
  if (row.costUnit) return row.costUnit === "bags";
  if (findHeaderUnit(column.words)) return false;
  if (column.words.some((word) => BAG_WORD.test(word))) return true;
  if ((row.onHandKg ?? row).bags === undefined) return false;
  const answer = questions.getAnswer({
    id: `${column.field}.basis`,
    message: `What is ${quoteCell(cell)} under “${column.header}”?`,
    options: [
      { value: "bag", label: "The cost of a bag" },
      { value: "weight", label: "A cost by weight" },
    ],
  });
  return answer !== "weight";
}

/** Gives a lot's cost per kilogram. */
export const createCostParser = defineAmountType((column, context) => {
  const parsePrice = buildPriceParser(column, context);
  const resolveBareUnit = createBareUnitResolver(
    column,
    context,
    (cell) => splitPriceUnit(splitAmount(cell).unit).weightUnit,
  );

  function getBareCostKg(cell, row) {
    if (!isCostPerBag(column, context, cell, row)) {
      return KG_PER_UNIT[row.costUnit ?? resolveBareUnit(cell, row)];
    }
    if (Big(row.bagWeightKg ?? 0).lte(0)) {
      throw createCellRefusal(
        column,
        cell,
        "is per bag, so it needs a bag weight",
      );
    }
    return row.bagWeightKg;
  }

  return (cell, row) => {
    const { amount, weightUnit } = parsePrice(cell);
    const kg = KG_PER_UNIT[weightUnit] ?? getBareCostKg(cell, row);
    return Big(amount).div(kg).round(4).toFixed();
  };
});
