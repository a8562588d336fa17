import { Big } from "@drumside/domain/values/decimal.js";
import { listOptions } from "../Questions.js";
import { buildAmountParser, defineAmountType, splitAmount } from "./amounts.js";
import { createCellRefusal, getCellText, quoteCell } from "./cellText.js";
import { findHeaderUnit, findWeightUnit, KG_PER_UNIT } from "./weightUnits.js";

export const BAGS_TIMES_WEIGHT =
  /^(\d{1,7}) ?(?:(?:bag|sack)s? ?)?(?:[x×*@]|of) ?(\d.*)$/i;

/** Returns `(cell, values) => unit` for cells of `column` that name none. */
function createBareUnitResolver(column, { questions }) {
  const headerUnit = findHeaderUnit(column.words);
  const columnId = `${column.field}.unit`;
  let namedUnits;
  return function resolveBareUnit(cell, values) {
    const statedUnit = headerUnit ?? values.weightUnit;
    if (statedUnit in KG_PER_UNIT) return statedUnit;
    namedUnits ??= [...new Set(column.listCells().map(getNamedUnit))].filter(
      Boolean,
    );
    const isAnswered = ["unit", columnId].some((id) =>
      questions.findAnswer(id),
    );
    if (namedUnits.length > 1 && !isAnswered) {
      const problem = `has no unit, and other rows use ${namedUnits.join(" and ")}`;
      throw createCellRefusal(column, cell, problem);
    }
    const answer = questions.askForFile("unit", columnId, () => ({
      message: `Which unit goes with ${quoteCell(cell)} under “${column.header}”?`,
      options: listOptions({ kg: "Kilograms", lb: "Pounds" }),
    }));
    return answer ?? "kg";
  };
}

function requireWeightUnit(column, cell, text) {
  const unit = findWeightUnit(text);
  if (unit) return unit;
  const unitCount = text.split(/\P{L}+/u).filter(findWeightUnit).length;
  const problem = unitCount > 1 ? "has two units" : "is not in kg or lb";
  throw createCellRefusal(column, cell, problem);
}

/** A column that holds the unit of the row's weights. */
export const createWeightUnitParser = (column) => (cell) =>
  requireWeightUnit(
    column,
    cell,
    getCellText(cell).toLowerCase().replace(".", ""),
  );

function splitBags(cell) {
  const match = typeof cell === "string" && cell.match(BAGS_TIMES_WEIGHT);
  return match
    ? { bagCount: match[1], weightCell: match[2] }
    : { bagCount: 1, weightCell: cell };
}

const removePackaging = (unit) => unit.replace(/(?<=.)(bag|sack)s?$/, "");

const getNamedUnit = (cell) =>
  findWeightUnit(removePackaging(splitAmount(splitBags(cell).weightCell).unit));

/** Gives exact kilograms. */
export const createWeightParser = defineAmountType((column, context) => {
  const parseAmount = buildAmountParser(column, context);
  const resolveBareUnit = createBareUnitResolver(column, context);
  return (cell, row) => {
    const { bagCount, weightCell } = splitBags(cell);
    const { amount, unit: unitText } = parseAmount(weightCell);
    const unit = unitText
      ? requireWeightUnit(column, cell, removePackaging(unitText))
      : resolveBareUnit(cell, row);
    return Big(amount).times(bagCount).times(KG_PER_UNIT[unit]).toFixed();
  };
});
