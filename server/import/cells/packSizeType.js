import { isLooseUnit, unitSchema } from "@drumside/domain/products/units.js";
import { buildAmountParser } from "./amounts.js";
import { createCellRefusal, getCellText } from "./cellText.js";
import { findHeaderUnit, findWeightUnit } from "./weightUnits.js";

const PACKAGING_WORDS =
  /bags?|pack(et)?s?|pouch(es)?|tins?|box(es)?|bulk|per|[()]|[-/.](?!\d)/g;

const STANDARD_PACKS = { bag1000g: "bag1kg", "bag0.25kg": "bag250g" };

/** Returns `cell => unit | undefined`, which reads "250 g", "12oz bag" or "per kg". */
export function buildPackSizeFinder(column, context) {
  const parseAmount = buildAmountParser(column, context);
  const headerUnit = findHeaderUnit(column.words);

  function findUnit(text) {
    if (unitSchema.safeParse(text).success) return text;
    const size = text.replace(PACKAGING_WORDS, "").trim();
    if (!/\d/.test(size)) {
      const weightUnit = findWeightUnit(size);
      return isLooseUnit(weightUnit) ? weightUnit : undefined;
    }
    const { amount, unit } = parseAmount(size);
    const measure = unit ? findWeightUnit(unit) : headerUnit;
    const pack = measure && `bag${amount}${measure}`;
    return STANDARD_PACKS[pack] ?? pack;
  }

  return (cell) =>
    unitSchema.safeParse(
      findUnit(getCellText(cell).normalize("NFKC").toLowerCase()),
    ).data;
}

export function createPackSizeParser(column, context) {
  const findPackSize = buildPackSizeFinder(column, context);
  return (cell) => {
    const unit = findPackSize(cell);
    if (unit) return unit;
    const problem = "is not a size such as 250 g, 12 oz or kg";
    throw createCellRefusal(column, cell, problem);
  };
}
