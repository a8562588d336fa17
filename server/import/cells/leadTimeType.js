import { Big } from "@drumside/domain/values/decimal.js";
import { listOptions } from "../Questions.js";
import { buildAmountParser, defineAmountType } from "./amounts.js";
import { createCellRefusal, quoteCell } from "./cellText.js";

const DAYS_PER_UNIT = { days: 1, weeks: 7 };

const UNIT_PATTERNS = { days: /^(d|days?)$/, weeks: /^(w|wks?|weeks?)$/ };

const findUnit = (words) =>
  Object.keys(UNIT_PATTERNS).find((unit) =>
    words.some((word) => UNIT_PATTERNS[unit].test(word)),
  );

/** Gives whole days. A unit that neither the cell nor its header states is asked for. */
export const createLeadTimeParser = defineAmountType((column, context) => {
  const parseAmount = buildAmountParser(column, context);
  const askUnit = (cell) =>
    context.questions.ask(`${column.field}.unit`, () => ({
      message: `What is ${quoteCell(cell)} under “${column.header}”?`,
      options: listOptions({ days: "Days", weeks: "Weeks" }),
    }));
  return (cell) => {
    const { amount, unit: cellUnit } = parseAmount(cell);
    const unit = cellUnit
      ? findUnit([cellUnit])
      : (findUnit(column.words) ?? askUnit(cell));
    if (!unit) throw createCellRefusal(column, cell, "is not in days or weeks");
    return Big(amount)
      .times(DAYS_PER_UNIT[unit])
      .round(0, Big.roundUp)
      .toFixed();
  };
});
