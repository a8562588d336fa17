import {
  getUnitKg,
  isLooseUnit,
  unitSchema,
} from "@drumside/domain/products/units.js";
import { buildAmountParser, splitAmount } from "./amounts.js";
import { createCellRefusal, getCellText, isPlaceholder } from "./cellText.js";
import { normalizeKeyword } from "./textTypes.js";
import { findHeaderUnit, findWeightUnit } from "./weightUnits.js";

const PACKAGING_WORDS =
  /bags?|pack(et)?s?|pouch(es)?|tins?|box(es)?|bulk|per|[()]|[-/.](?!\d)/g;

const STANDARD_PACKS = { bag1000g: "bag1kg", "bag0.25kg": "bag250g" };

const SINGLE_PACK_PREFIX = /^1 ?[x×*] ?(?=\d)/;
const PACK_COUNT = /\bof \d+$|^\d+[- ]?(pack|pk)s?$/;

// Between the halves of "250g / 8.8oz" or "12 oz (340 g)".
const CONVERSION_SEPARATOR = /(?<=\d ?[a-z]{1,9}\.?) ?[/(] ?(?=\d)/;
const CONVERSION_TOLERANCE = 0.03;

const createSizeRefusal = (column, cell) =>
  createCellRefusal(
    column,
    cell,
    "is not a size of one pack, such as 250 g, 12 oz or kg",
  );

const isConversion = (unit, otherUnit) =>
  Boolean(unit && otherUnit) &&
  getUnitKg(otherUnit)
    .div(getUnitKg(unit))
    .minus(1)
    .abs()
    .lt(CONVERSION_TOLERANCE);

/**
 * Returns `(cell, row) => unit | undefined`, which reads "250 g", "12oz bag" or
 * "per kg". It refuses several packs or sizes, and gives undefined for "each".
 */
export function createOptionalPackSizeParser(column, context) {
  const parseAmount = buildAmountParser(column, context);
  const headerUnit = findHeaderUnit(column.words);

  function findUnit(text, cell, { sizeUnit = "" }) {
    if (unitSchema.safeParse(text).success) return text;
    const size = text.replace(PACKAGING_WORDS, "").trim();
    if (!/\d/.test(size)) {
      const weightUnit = findWeightUnit(size);
      return isLooseUnit(weightUnit) ? weightUnit : undefined;
    }
    const isAmount = Object.keys(splitAmount(size).readings).length > 0;
    if (!isAmount || PACK_COUNT.test(text)) {
      throw createSizeRefusal(column, cell);
    }
    const { amount, unit } = parseAmount(size);
    const measure = findWeightUnit(
      unit || headerUnit || normalizeKeyword(sizeUnit),
    );
    const pack = measure && `bag${amount}${measure}`;
    return unitSchema.safeParse(STANDARD_PACKS[pack] ?? pack).data;
  }

  return (cell, row) => {
    const [unit, ...otherUnits] = getCellText(cell)
      .normalize("NFKC")
      .toLowerCase()
      .replace(SINGLE_PACK_PREFIX, "")
      .split(CONVERSION_SEPARATOR)
      .map((text) => findUnit(text, cell, row));
    if (otherUnits.every((other) => isConversion(unit, other))) return unit;
    throw createSizeRefusal(column, cell);
  };
}

/** "250 g" or "per kg" needs no size beside it, and "Bulk" adds nothing to "kg". */
const isWholeSize = (sizeUnit, cell) =>
  /\p{N}|^per/iu.test(sizeUnit) ||
  isPlaceholder(cell) ||
  /^(bulk|loose)$/i.test(getCellText(cell));

/** "1000 g" beside "kg" is loose coffee. With "5 kg", the price could be per pack or per kg. */
function resolveLooseUnit(column, cell, unit, sizeUnit) {
  const looseUnit = findWeightUnit(normalizeKeyword(sizeUnit));
  if (!isLooseUnit(looseUnit)) return unit;
  if (!splitAmount(cell).unit && !findHeaderUnit(column.words)) return unit;
  if (isConversion(unit, looseUnit)) return looseUnit;
  const problem = `differs from the row's unit, “${sizeUnit}”. Leave one of the two columns out`;
  throw createCellRefusal(column, cell, problem);
}

/** Reads a product's size together with its row's `sizeUnit`, if it has one. */
export function createPackSizeParser(column, context) {
  const parseSize = createOptionalPackSizeParser(column, context);
  return (cell, row) => {
    const { sizeUnit = "" } = row;
    const unit =
      (isWholeSize(sizeUnit, cell) && parseSize(sizeUnit, row)) ||
      parseSize(cell, row);
    if (!unit) throw createSizeRefusal(column, cell);
    return resolveLooseUnit(column, cell, unit, sizeUnit);
  };
}
