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
import { throwRefusal } from "../refusals.js";
import { getCellText, memoizeByCell, quoteCell } from "./cellText.js";
import { splitAmount } from "./notations.js";
import { findWeightUnit } from "./units.js";

/** The size of what is counted and not weighed, which is no coffee. */
export const EACH = "each";

// Every product has a unit, although only a coffee's is shown or weighed.
const NOT_COFFEE = { isCoffee: false, unit: "bag250g" };

const STANDARD_PACKS = { bag1000g: "bag1kg", "bag0.25kg": "bag250g" };
const CONVERSION_TOLERANCE = 0.03;
const EXAMPLES = "such as 250 g, 12 oz, kg or each";

const EACH_WORD = /^(each|ea|pcs?|pieces?|items?|units?)\.?$/i;
const PACKAGING =
  /\b(bags?|pack(et)?s?|pouch(es)?|tins?|box(es)?|bulk|loose|per)\b|[()/\s.]/gi;
const SIZE_IN_TEXT =
  /(?<![\p{L}\d.,]|\d\/)(?:1 ?[x×*] ?)?(\d{0,6}[.,]?\d{1,6}) ?-?(kgs?|kilos?|kilograms?|g|gr|grams?|oz|ounces?|lbs?|pounds?)(?![\p{L}\d])/giu;

// Beside these words, a weight is not that of the coffee in one unit.
const NOT_ONE_PACK =
  /([2-9]|\d\d) ?([x×*]|-?(pack|pk|bag)s?\b)|[x×*] ?([2-9]|\d\d)$|\bof \d+|\b(mug|cup|tumbler|bottle|can|latte|candle)s?\b/i;

const validateUnit = memoizeByCell((unit) => unitSchema.safeParse(unit).data);

function buildPack(amount, measure) {
  const pack = `bag${amount}${findWeightUnit(measure.toLowerCase())}`;
  return validateUnit(STANDARD_PACKS[pack] ?? pack);
}

/** Whether two units differ by no more than the rounding in "250g / 8.8oz". */
export const isSameSize = (unit, otherUnit) =>
  Math.abs(getUnitKg(otherUnit) / getUnitKg(unit) - 1) < CONVERSION_TOLERANCE;

/** Splits "Kenya AA (250g)" into `{name, unit}`. Without exactly one size, `unit` is undefined. */
export function splitSize(text) {
  if (text.length > MAX_NAME_LENGTH) return { name: text };
  const [unit, ...others] = [...text.matchAll(SIZE_IN_TEXT)].map(
    ([, number, measure]) =>
      !isAmbiguousNumber(number) &&
      buildPack(parseTypedNumber(number, "."), measure),
  );
  const isOnePack =
    unit &&
    others.every((other) => other && isSameSize(unit, other)) &&
    !NOT_ONE_PACK.test(text.replace(/\b1 ?[x×*]/i, ""));
  if (!isOnePack) return { name: text };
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
  if (validateUnit(size)) return size;
  if (EACH_WORD.test(size)) return EACH;
  const { name, unit } = splitSize(size);
  const rest = name.replace(PACKAGING, "");
  if (unit) return rest === "" ? unit : undefined;
  return isLooseUnit(findWeightUnit(rest)) ? findWeightUnit(rest) : undefined;
});

/** Reads a size, with the help of its header or its row's `sizeUnit`. "Bag" is no size. */
export function parsePackSize(cell, column, { sizeUnit = "" }) {
  const text = getCellText(cell).normalize("NFKC");
  const rowUnit = parseSizeText(sizeUnit);
  if (!/\d/.test(text) || rowUnit?.startsWith("bag")) {
    return rowUnit ?? parseSizeText(text);
  }
  const { readings, unit: cellUnit } = splitAmount(cell);
  const isBareNumber = !cellUnit && (readings.point ?? readings.comma);
  if (isBareNumber && rowUnit === EACH) return EACH;
  const measure = isBareNumber
    ? (column.headerUnit ??
      findWeightUnit(sizeUnit.toLowerCase()) ??
      column.ask("sizeUnit", cell) ??
      "g")
    : findWeightUnit(cellUnit);
  const unit = measure
    ? buildPack(column.readAmount(cell).amount, measure)
    : parseSizeText(text);
  if (!unit) column.refuseCell(cell, `is not a size of one pack, ${EXAMPLES}`);
  if (isBareNumber || !isLooseUnit(rowUnit)) return unit;
  // With "5 kg" beside "kg", the price could be per pack or per kg.
  if (isSameSize(unit, rowUnit)) return rowUnit;
  const problem = `differs from the row's unit, “${sizeUnit}”. Leave one of the two columns out`;
  return column.refuseCell(cell, problem);
}

export const getSizeFields = (unit) => (unit === EACH ? NOT_COFFEE : { unit });

/** The `{name, unit, isCoffee}` of a new product, from its `size`, its name or the user. */
export function resolveSize(fullName, size, questions) {
  const { name, unit } = splitSize(fullName);
  if (unit && (size ?? unit) === unit) return { name: name || fullName, unit };
  const answer = size ?? questions.ask("size", { name: fullName });
  const problem = `${quoteCell(answer)} is not a size, ${EXAMPLES}`;
  const fields = getSizeFields(parseSizeText(answer) ?? throwRefusal(problem));
  return { name: fullName, ...fields };
}

/** Quantities and prices are per pack, so a stated weight must be the product's unit. */
export function assertMeasure(measure, unit) {
  if (!measure || [measure, `bag1${measure}`].includes(unit)) return;
  const message = `The row is by the ${measure}, but this product is not sold by the ${measure}`;
  throwRefusal(message);
}
