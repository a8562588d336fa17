import { defineAmountType, splitAmount } from "./amounts.js";
import { getCellText, quoteCell } from "./cellText.js";
import { BAG_WORD, createBagCountParser } from "./numberTypes.js";
import {
  BAGS_TIMES_WEIGHT,
  createWeightParser,
  createWeightUnitParser,
} from "./weightTypes.js";
import { isWeightHeader } from "./weightUnits.js";

/** The unit of a row's stock: "bags", or the unit of its weights. */
export function createStockUnitParser(column) {
  const parseWeightUnit = createWeightUnitParser(column);
  return (cell) =>
    BAG_WORD.test(getCellText(cell)) ? "bags" : parseWeightUnit(cell);
}

function findLargestAmount(column) {
  return column
    .listCells()
    .flatMap((cell) => Object.values(splitAmount(cell).readings))
    .reduce((largest, amount) => Math.max(largest, amount), 0);
}

/** A stock that exceeds every bag count of the file is a weight. */
function mayCountBags(column, { columns }) {
  const bagsColumn = columns.find(({ field }) => field === "bags");
  return bagsColumn
    ? findLargestAmount(column) <= findLargestAmount(bagsColumn)
    : columns.some(({ field }) => field === "bagWeightKg");
}

/** Gives kilograms, or `{bags}` if the cell is a number of bags. */
export const createStockParser = defineAmountType((column, context) => {
  const parseWeight = createWeightParser(column, context);
  const parseBagCount = createBagCountParser(column, context);
  const isAmbiguous = !isWeightHeader(column) && mayCountBags(column, context);

  function isBagCount(cell, row) {
    const unit = splitAmount(cell).unit || row.weightUnit;
    if (unit || !isAmbiguous) return BAG_WORD.test(unit);
    const answer = context.questions.getAnswer({
      id: `${column.field}.basis`,
      message: `What is ${quoteCell(cell)} under “${column.header}”?`,
      options: [
        { value: "bags", label: "A number of bags" },
        { value: "weight", label: "A weight" },
      ],
    });
    return answer !== "weight";
  }

  return (cell, row) =>
    !BAGS_TIMES_WEIGHT.test(getCellText(cell)) && isBagCount(cell, row)
      ? { bags: parseBagCount(cell) }
      : parseWeight(cell, row);
});
