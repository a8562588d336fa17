import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { Big } from "@drumside/domain/values/decimal.js";
import { listOptions } from "../Questions.js";
import { defineAmountType, splitAmount } from "./amounts.js";
import { getCellText, quoteCell } from "./cellText.js";
import { isCurrency } from "./currencies.js";
import { BAG_WORD, createBagCountParser } from "./numberTypes.js";
import { buildPriceParser, createCurrencyParser } from "./priceTypes.js";
import {
  BAGS_TIMES_WEIGHT,
  createWeightParser,
  createWeightUnitParser,
} from "./weightTypes.js";
import { findHeaderUnit, isWeightHeader } from "./weightUnits.js";

// Each of these signs stands for several currencies.
const SHARED_SIGNS = ["$", "¥"];

const hasBagHeader = ({ words }) => words.some((word) => BAG_WORD.test(word));

/** Whether a header's `words` are only a currency and a unit, as in "€/kg" or "US$ per bag". */
export function isCostUnitHeader(words) {
  const currency = words
    .slice(0, -1)
    .filter((word) => word !== "per")
    .join("");
  const unit = words.slice(-1);
  return (
    (isCurrency(currency) || /^[a-z]{1,2}\$$/.test(currency)) &&
    (Boolean(findHeaderUnit(unit)) || hasBagHeader({ words: unit }))
  );
}

/** Reads "kg", "bags", "per bag" or "EUR/kg" as a unit of weight, or as "bag". */
export function createLotUnitParser(column, context) {
  const parseWeightUnit = createWeightUnitParser(column);
  const checkCurrency = createCurrencyParser(column, context);
  return (cell) => {
    const [, currency, unit] = getCellText(cell).match(
      /^(?:(.*)(?:\/|\bper ))? ?(.*)$/is,
    );
    if (currency) checkCurrency(currency.trim());
    return BAG_WORD.test(unit) ? "bag" : parseWeightUnit(unit);
  };
}

/** Gives the kilograms in `bags`. The user is asked for a bag weight that the file lacks. */
export function weighBags(bags, { bagWeightKg }, sources) {
  if (bagWeightKg !== undefined) return Big(bags).times(bagWeightKg).toFixed();
  sources.isDerived("bagWeightKg");
  throw new Refusal("invalid_input", "Bags need a bag weight");
}

/** Gives kilograms, from a weight or from a number of bags. */
export const createStockParser = defineAmountType((column, context) => {
  const { sources, questions } = context;
  const parseWeight = createWeightParser(column, context);
  const parseBagCount = createBagCountParser(column, context);
  const mayCountBags =
    !isWeightHeader(column) &&
    ["bags", "bagWeightKg"].some((field) => sources.hasValues(field));

  function isBagCount(cell, values) {
    if (BAGS_TIMES_WEIGHT.test(getCellText(cell))) return false;
    const unit = splitAmount(cell).unit || values.weightUnit;
    if (unit) return BAG_WORD.test(unit);
    if (!mayCountBags) return hasBagHeader(column) && !isWeightHeader(column);
    const answer = questions.ask(`${column.field}.basis`, () => ({
      message: `What is ${quoteCell(cell)} under “${column.header}”?`,
      options: listOptions({ bags: "A number of bags", weight: "A weight" }),
    }));
    return answer !== "weight";
  }

  return (cell, values) =>
    isBagCount(cell, values)
      ? weighBags(parseBagCount(cell), values, sources)
      : parseWeight(cell, values);
});

/** If the cost's header names a currency, the Currency column is another price's. */
export function createCostCurrencyParser(column, context) {
  const hasOwnCurrency = context.sources.columns
    .get("costPerKg")
    ?.words.some((word) => isCurrency(word) && !SHARED_SIGNS.includes(word));
  return hasOwnCurrency
    ? () => undefined
    : createCurrencyParser(column, context);
}

/** Returns "kg", "lb", "bag" or "lot". */
function askCostBasis(column, cell, questions) {
  // 1.0.0 asked in two steps: "bag" or "weight", and then the unit.
  const basis = questions.findAnswer("costPerKg.basis");
  const unit = questions.findAnswer("costPerKg.unit");
  if ((basis ?? "weight") === "weight" && ["kg", "lb"].includes(unit)) {
    return unit;
  }
  if (basis === "weight") return "kg";
  return questions.ask("costPerKg.basis", () => ({
    message: `What is ${quoteCell(cell)} under “${column.header}” the price of?`,
    options: listOptions({
      kg: "One kilogram",
      lb: "One pound",
      bag: "One bag",
      lot: "The whole lot",
    }),
  }));
}

/** Gives `{amount, basis}`: a cost, and the unit, "bag" or "lot" that it pays for. */
export const createCostParser = defineAmountType((column, context) => {
  const parsePrice = buildPriceParser(column, context);
  const headerBasis =
    findHeaderUnit(column.words) ?? (hasBagHeader(column) ? "bag" : undefined);
  return (cell, values) => {
    const { amount, weightUnit } = parsePrice(cell);
    const basis =
      weightUnit ??
      values.costUnit ??
      headerBasis ??
      askCostBasis(column, cell, context.questions);
    return { amount, basis };
  };
});
