import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { readRecords } from "../../records/readRecordPages.js";
import { createCellRefusal } from "./cellText.js";
import { findHeaderUnit } from "./weightUnits.js";

/** Returns `row => unit` for a row that names a stored product by id or SKU. */
async function createUnitFinder({ database, roastery }) {
  const unitsByKey = new Map();
  for await (const product of readRecords(database, roastery.id, "products")) {
    unitsByKey.set(product.id, product.unit);
    unitsByKey.set(normalizeCode(product.sku), product.unit);
  }
  return ({ productId, sku = "" }) =>
    unitsByKey.get(productId ?? normalizeCode(sku));
}

/**
 * Wraps the parser of a quantity or a price, which are per pack. Under a header such
 * as "Qty (lb)" or "Price per kg", it refuses a product of any other pack size.
 */
export function checkHeaderUnit(createParser) {
  async function createCheckedParser(column, context) {
    const parseCell = createParser(column, context);
    const headerUnit = findHeaderUnit(column.words);
    if (!headerUnit) return parseCell;

    const findUnit = await createUnitFinder(context);
    return (cell, row) => {
      const value = parseCell(cell, row);
      const unit = row.unit ?? findUnit(row);
      if (value && unit && ![headerUnit, `bag1${headerUnit}`].includes(unit)) {
        const problem = `is under “${column.header}”, but this product is not sold by the ${headerUnit}`;
        throw createCellRefusal(column, cell, problem);
      }
      return value;
    };
  }
  return Object.assign(createCheckedParser, { isAmount: true });
}
