import { MAX_NAME_LENGTH } from "@drumside/domain/limits.js";
import {
  getUnitKg,
  isLooseUnit,
  unitSchema,
} from "@drumside/domain/products/units.js";
import {
  isAmbiguousNumber,
  parseTypedNumber,
} from "@drumside/domain/values/typedNumber.js";
import { listOptions } from "../Questions.js";
import { buildAmountParser, splitAmount } from "./amounts.js";
import {
  createCellRefusal,
  getCellText,
  isPlaceholder,
  memoizeByCell,
  quoteCell,
} from "./cellText.js";
import { findHeaderUnit, findWeightUnit } from "./weightUnits.js";

/** The size of what is counted and not weighed, which is no coffee. */
export const EACH = "each";

const EACH_WORD = /^(each|ea|pcs?|pieces?|items?|units?)\.?$/i;
const PACKAGING_WORDS =
  /\b(bags?|pack(et)?s?|pouch(es)?|tins?|box(es)?|bulk|loose|per)\b|[()/]/gi;
const STANDARD_PACKS = { bag1000g: "bag1kg", "bag0.25kg": "bag250g" };
const CONVERSION_TOLERANCE = 0.03;

const SIZE_IN_TEXT =
  /(?<![\p{L}\d.,]|\d\/)(?:1 ?[x×*] ?)?(\d{0,6}[.,]?\d{1,6}) ?-?(kgs?|kilos?|kilograms?|g|gr|grams?|oz|ounces?|lbs?|pounds?)(?![\p{L}\d])/giu;

// Beside these words, a weight is not that of the coffee in one unit.
const SEVERAL_PACKS =
  /([2-9]|\d\d) ?([x×*]|-?(pack|pk|bag)s?\b)|[x×*] ?([2-9]|\d\d)$|\bof \d+/i;
const NOT_A_PACK =
  /\b(mugs?|cups?|tumblers?|bottles?|cans?|lattes?|candles?)\b/i;

function buildPack(amount, measure) {
  const pack = `bag${amount}${measure}`;
  return unitSchema.safeParse(STANDARD_PACKS[pack] ?? pack).data;
}

/** Whether two units differ by no more than the rounding in "250g / 8.8oz". */
export const isSameSize = (unit, otherUnit) =>
  getUnitKg(otherUnit)
    .div(getUnitKg(unit))
    .minus(1)
    .abs()
    .lt(CONVERSION_TOLERANCE);

/** Splits "Kenya AA (250g)" into `{name, unit}`. Without exactly one size, `unit` is undefined. */
export function splitSize(text) {
  if (text.length > MAX_NAME_LENGTH) return { name: text };
  const [unit, ...otherUnits] = [...text.matchAll(SIZE_IN_TEXT)].map(
    ([, number, measure]) =>
      !isAmbiguousNumber(number) &&
      buildPack(
        parseTypedNumber(number, "."),
        findWeightUnit(measure.toLowerCase()),
      ),
  );
  if (!unit || !otherUnits.every((other) => other && isSameSize(unit, other))) {
    return { name: text };
  }
  if (
    SEVERAL_PACKS.test(text.replace(/\b1 ?[x×*]/i, "")) ||
    NOT_A_PACK.test(text)
  ) {
    return { name: text };
  }
  const name = text
    .replace(SIZE_IN_TEXT, "")
    .replace(/[([][\s/]*(bag)?\s*[)\]]/gi, "")
    .replace(/( [-–/|]|,)(\s*[-–/|,])+/g, "$1")
    .replace(/^[\s,/|–-]+|[\s,/|–-]+$/g, "")
    .replace(/\s+/g, " ");
  return { name, unit };
}

/** The unit that "250 g", "12oz bag", "per kg", "bag250g" or "each" spells, if any. */
export const parseSizeText = memoizeByCell((text) => {
  const size = text.normalize("NFKC").toLowerCase();
  if (unitSchema.safeParse(size).success) return size;
  if (EACH_WORD.test(size)) return EACH;
  const { name, unit } = splitSize(size);
  const rest = name.replace(PACKAGING_WORDS, "").replace(/[\s.]/g, "");
  if (unit) return rest === "" ? unit : undefined;
  return isLooseUnit(findWeightUnit(rest)) ? findWeightUnit(rest) : undefined;
});

const createSizeRefusal = (column, cell) =>
  createCellRefusal(
    column,
    cell,
    "is not a size of one pack, such as 250 g, 12 oz, kg or each",
  );

/** Reads a size, with the help of its header or its row's `sizeUnit`. "Bag" is no size. */
export function createPackSizeParser(column, context) {
  const parseAmount = buildAmountParser(column, context);
  const askMeasure = (cell) =>
    context.questions.ask(`${column.field}.unit`, () => ({
      message: `Which unit goes with ${quoteCell(cell)} under “${column.header}”?`,
      options: listOptions({
        g: "Grams",
        kg: "Kilograms",
        oz: "Ounces",
        lb: "Pounds",
      }),
    })) ?? "g";

  function parseSize(cell, sizeUnit) {
    const text = getCellText(cell).normalize("NFKC");
    const rowUnit = parseSizeText(sizeUnit);
    if (!/\d/.test(text) || rowUnit?.startsWith("bag")) {
      return rowUnit ?? (isPlaceholder(cell) ? undefined : parseSizeText(text));
    }
    const { readings, unit: cellUnit } = splitAmount(cell);
    const measure = findWeightUnit(cellUnit);
    if (Object.keys(readings).length > 0 && !cellUnit) {
      if (rowUnit === EACH) return EACH;
      const statedMeasure =
        findHeaderUnit(column.words) ?? findWeightUnit(sizeUnit.toLowerCase());
      const pack = buildPack(
        parseAmount(cell).amount,
        statedMeasure ?? askMeasure(cell),
      );
      if (pack) return pack;
    }
    const unit = measure
      ? buildPack(parseAmount(cell).amount, measure)
      : parseSizeText(text);
    if (!unit) throw createSizeRefusal(column, cell);
    if (!isLooseUnit(rowUnit)) return unit;
    // With "5 kg" beside "kg", the price could be per pack or per kg.
    if (isSameSize(unit, rowUnit)) return rowUnit;
    const problem = `differs from the row's unit, “${sizeUnit}”. Leave one of the two columns out`;
    throw createCellRefusal(column, cell, problem);
  }

  const parseLoneSize = memoizeByCell((cell) => parseSize(cell, ""));
  return (cell, { sizeUnit }) =>
    sizeUnit ? parseSize(cell, sizeUnit) : parseLoneSize(cell);
}
