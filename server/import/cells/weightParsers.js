import { Big } from "@drumside/domain/values/decimal.js";
import _ from "lodash";
import { throwRefusal } from "../refusals.js";
import { getCellText } from "./cellText.js";
import { splitAmount } from "./notations.js";
import { checkCurrency, parseNumber, readPrice } from "./numberParsers.js";
import { BAG_WORD, findWeightUnit, isCurrency, KG_PER_UNIT } from "./units.js";

const BAGS_TIMES_WEIGHT =
  /^(\d{1,7}) ?(?:(?:bag|sack)s? ?)?(?:[x×*@]|of) ?(\d.*)$/i;

const PRICE_UNIT = /^(?:(.*)(?:\/|\bper ))? ?(.*)$/is;

/** Splits "12 × 69 kg" into its `bagCount`, its `weight` cell and that cell's `unit`. */
function splitBags(cell) {
  const [, bagCount, weight = cell] =
    getCellText(cell).match(BAGS_TIMES_WEIGHT) ?? [];
  const unit = splitAmount(weight).unit.replace(/(?<=.)(bag|sack)s?$/, "");
  return { bagCount, weight, unit };
}

const findNamedUnit = (cell) => findWeightUnit(splitBags(cell).unit);

function requireWeightUnit(text, cell, column) {
  if (findWeightUnit(text)) return findWeightUnit(text);
  const hasTwoUnits = text.split(/\P{L}+/u).filter(findWeightUnit).length > 1;
  const problem = hasTwoUnits ? "has two units" : "is not in kg or lb";
  return column.refuseCell(cell, problem);
}

function resolveBareUnit(cell, column, values) {
  const statedUnit = column.headerUnit ?? values.weightUnit;
  if (statedUnit in KG_PER_UNIT) return statedUnit;
  const units = column.mapDistinct(findNamedUnit);
  const isAnswered = (id) => column.questions.findAnswer(id);
  if (units.length > 1 && !["unit", `${column.field}.unit`].some(isAnswered)) {
    const problem = `has no unit, and other rows use ${units.join(" and ")}`;
    column.refuseCell(cell, problem);
  }
  return column.ask("unit", cell) ?? "kg";
}

/** Gives exact kilograms. */
export function parseWeight(cell, column, values) {
  const { bagCount = 1, weight, unit: unitText } = splitBags(cell);
  const { amount } = column.readAmount(weight);
  const unit = unitText
    ? requireWeightUnit(unitText, cell, column)
    : resolveBareUnit(cell, column, values);
  return Big(amount).times(bagCount).times(KG_PER_UNIT[unit]).toFixed();
}

/** Gives the kilograms in `bags`. The user is asked for a bag weight that the file lacks. */
export function weighBags(bags, { bagWeightKg }, sources) {
  if (bagWeightKg !== undefined) return Big(bags).times(bagWeightKg).toFixed();
  sources.isDerived("bagWeightKg");
  return throwRefusal("Bags need a bag weight");
}

function isBagCount(cell, column, values) {
  const { bagCount, unit: cellUnit } = splitBags(cell);
  const { sources } = column;
  const unit = cellUnit || values.weightUnit;
  if (bagCount || unit) return !bagCount && BAG_WORD.test(unit);
  if (column.headerUnit || column.hasWord(/^weight$/)) return false;
  return sources.hasValues("bags") || sources.hasValues("bagWeightKg")
    ? column.ask("stockBasis", cell) !== "weight"
    : column.hasWord(BAG_WORD);
}

export const parseStock = (cell, column, values) =>
  isBagCount(cell, column, values)
    ? weighBags(parseNumber(cell, column), values, column.sources)
    : parseWeight(cell, column, values);

/** Reads "kg", "bags", "per bag" or "EUR/kg" as a unit of weight, or as "bag". */
export function parseLotUnit(cell, column) {
  const [, currency, unit] = getCellText(cell).match(PRICE_UNIT);
  if (currency) checkCurrency(currency.trim(), column);
  if (BAG_WORD.test(unit)) return "bag";
  return requireWeightUnit(unit.toLowerCase().replace(".", ""), cell, column);
}

function askCostBasis(cell, column) {
  // 1.0.0 asked in two steps: "bag" or "weight", and then the unit.
  const basis = column.questions.findAnswer("costPerKg.basis");
  const unit = column.questions.findAnswer("costPerKg.unit");
  if ((basis ?? "weight") === "weight" && /^(kg|lb)$/.test(unit)) return unit;
  return basis === "weight" ? "kg" : column.ask("costPerKg.basis", cell);
}

/** Gives `{amount, basis}`: a cost, and the unit, "bag" or "lot" that it pays for. */
export function parseCost(cell, column, { costUnit }) {
  const { amount, measure } = readPrice(cell, column);
  const statedBasis = measure ?? costUnit ?? column.headerUnit;
  if (statedBasis) return { amount, basis: statedBasis };
  const basis = column.hasWord(BAG_WORD) ? "bag" : askCostBasis(cell, column);
  return { amount, basis };
}

/** If the cost's header names one currency, as "$" does not, the column is another price's. */
export function checkCostCurrency(cell, column) {
  const { words = [] } = column.sources.columns.get("costPerKg") ?? {};
  if (!_.without(words, "$", "¥").some(isCurrency)) checkCurrency(cell, column);
}
