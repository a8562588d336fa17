import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { getPlainProductLabel } from "@drumside/domain/products/product.js";
import { getUnitKg, getUnitLabel } from "@drumside/domain/products/units.js";
import { normalizeSearchText } from "@drumside/domain/values/search.js";
import { readRecords } from "../../records/readRecordPages.js";
import { createCellRefusal, getCellText, normalizeText } from "./cellText.js";

export const normalizeName = (name) =>
  normalizeSearchText(normalizeText(name)).replace(/[\s,]/g, "");

/**
 * A cell that names a stored record by its code, its id or a unique name.
 * `narrowMatches(matches, row, createRefusal)` keeps those that fit the row.
 */
function defineReferenceType(
  kind,
  codeField,
  listNames,
  narrowMatches = (matches) => matches,
) {
  return async function createReferenceParser(column, { database, roastery }) {
    const matchesByCode = new Map();
    const texts = new Set(column.listCells().map(getCellText));
    const usedCodes = new Set([...texts].map(normalizeCode));
    const matchesByName = new Map(
      [...texts].map((text) => [normalizeName(text), []]),
    );
    for await (const record of readRecords(database, roastery.id, kind)) {
      const match = { id: record.id, unit: record.unit };
      const code = normalizeCode(record[codeField]);
      if (usedCodes.has(code)) matchesByCode.set(code, [match]);
      const names = [record.id, ...listNames(record).map(normalizeName)];
      for (const name of new Set(names)) matchesByName.get(name)?.push(match);
    }

    return function resolveReference(cell, row) {
      const createRefusal = (problem) =>
        createCellRefusal(column, cell, problem);
      const text = getCellText(cell);
      const matches =
        matchesByCode.get(normalizeCode(text)) ??
        matchesByName.get(normalizeName(text));
      if (matches.length === 0) {
        throw createRefusal(
          `is not among your ${kind}. Add or import it first`,
        );
      }
      const [match, otherMatch] = narrowMatches(matches, row, createRefusal);
      if (otherMatch) {
        throw createRefusal(
          `is the name of several ${kind}. Use the ${codeField}`,
        );
      }
      return match.id;
    };
  };
}

/** "1 kg" fits a pack and loose coffee, and prefers the pack. */
function filterByPackSize(products, { packSize }, createRefusal) {
  if (!packSize) return products;
  const matches = products.filter(({ unit }) =>
    getUnitKg(unit).eq(getUnitKg(packSize)),
  );
  if (matches.length === 0) {
    const sizes = products.map(({ unit }) => getUnitLabel(unit)).join(" or ");
    throw createRefusal(`has the size ${sizes}, not ${getUnitLabel(packSize)}`);
  }
  const exactMatches = matches.filter(({ unit }) => unit === packSize);
  return exactMatches.length > 0 ? exactMatches : matches;
}

export const createCustomerParser = defineReferenceType(
  "customers",
  "code",
  ({ name }) => [name],
);

export const createProductParser = defineReferenceType(
  "products",
  "sku",
  (product) => [product.name, getPlainProductLabel(product)],
  filterByPackSize,
);

export const createLotParser = defineReferenceType("lots", "code", () => []);
