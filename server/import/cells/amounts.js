import { Big } from "@drumside/domain/values/decimal.js";
import { parseWithSeparator } from "@drumside/domain/values/typedNumber.js";
import {
  createCellRefusal,
  isPlaceholder,
  memoizeByCell,
  quoteCell,
} from "./cellText.js";
import { chooseReading, findProvenConventions } from "./conventions.js";

const MAX_AMOUNT_LENGTH = 60;
const DECIMAL_SEPARATORS = Object.entries({ point: ".", comma: "," });

// The number ends in ",-" or ".-" where a price has no cents.
const AMOUNT_PATTERN =
  /^(?<prefix>[\p{L}\p{Sc}]*(?:(?<=\p{L})\.)?) ?(?<number>[-+−–]?[\d.,'’ ]*\d)(?:e(?<exponent>[-+]?\d{1,2})|[.,][-–]{0,2})?(?<suffix>\D*)$/u;

const normalizeUnit = (text) => text.replace(/[\s.]/g, "");

/** Returns a cell's `readings` by decimal separator, and the `unit` around them. */
export function splitAmount(cell) {
  if (typeof cell !== "string") {
    const { amount, unit } = cell;
    return { readings: { point: amount, comma: amount }, unit };
  }
  const match =
    cell.length <= MAX_AMOUNT_LENGTH &&
    cell.normalize("NFKC").toLowerCase().match(AMOUNT_PATTERN);
  if (!match) return { readings: {}, unit: "" };

  const { prefix, number, exponent = 0, suffix } = match.groups;
  const readings = {};
  for (const [name, separator] of DECIMAL_SEPARATORS) {
    const mantissa = parseWithSeparator(number, separator);
    const isGroupedMantissa = exponent !== 0 && Math.abs(mantissa) >= 1000;
    if (mantissa !== null && !isGroupedMantissa) {
      readings[name] = Big(`${mantissa}e${exponent}`).toFixed();
    }
  }
  return { readings, unit: normalizeUnit(prefix + suffix) };
}

const getReadings = (cell) => splitAmount(cell).readings;

/** Returns `cell => {amount, unit}`, where `amount` is a decimal string. */
export function buildAmountParser(column, context, isPlausible = () => true) {
  // Exports have this form, and write decimals as the API does.
  const hasApiHeader =
    context.delimiter === "," &&
    column.header.toLowerCase() === column.field.toLowerCase();
  let provenSeparators;

  function listProven(cell) {
    provenSeparators ??= findProvenConventions(
      column,
      context.columns.filter((other) => other.createParser.isAmount),
      getReadings,
    );
    const isApiDecimal = hasApiHeader && /^\d+\.\d+$/.test(cell);
    return provenSeparators.length === 0 && isApiDecimal
      ? ["point"]
      : provenSeparators;
  }

  return memoizeByCell((cell) => {
    const { readings, unit } = splitAmount(cell);
    const plausible = Object.values(readings).filter(isPlausible);
    if (plausible.length === 1) return { amount: plausible[0], unit };

    const amount = chooseReading(readings, {
      listProven: () => listProven(cell),
      askConvention: () =>
        context.questions.askForFile(
          "decimal",
          `${column.field}.decimal`,
          () => ({
            message: `How much is ${quoteCell(cell)} under “${column.header}”?`,
            options: Object.entries(readings).map(([value, reading]) => ({
              value,
              label: describeReading(reading),
            })),
          }),
        ),
    });
    if (!amount) throw createCellRefusal(column, cell, "is not a number");
    return { amount, unit };
  });
}

/** "3.885" alone would be as ambiguous as the cell. */
function describeReading(amount) {
  return /\.\d{3}$/.test(amount)
    ? `${amount}, about ${Big(amount).round()}`
    : amount;
}

/**
 * Defines a numeric cell type. `createParser(column, context)` returns its cell
 * parser, which never sees a placeholder such as "n/a".
 */
export function defineAmountType(createParser) {
  function createAmountParser(column, context) {
    const parseCell = createParser(column, context);
    return (cell, row) =>
      isPlaceholder(cell) ? undefined : parseCell(cell, row);
  }
  return Object.assign(createAmountParser, { isAmount: true });
}
