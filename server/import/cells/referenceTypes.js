import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { getPlainProductLabel } from "@drumside/domain/products/product.js";
import { normalizeSearchText } from "@drumside/domain/values/search.js";
import { readRecords } from "../../records/readRecordPages.js";
import { createCellRefusal, getCellText, normalizeText } from "./cellText.js";

export const AMBIGUOUS = Symbol("ambiguous");

export const normalizeName = (name) =>
  normalizeSearchText(normalizeText(name)).replace(/[\s,]/g, "");

/** A cell that names a stored record by its code, its id or a unique name. */
function defineReferenceType(kind, codeField, listNames) {
  return async function createReferenceParser(column, { database, roastery }) {
    const idsByCode = new Map();
    const idsByName = new Map();
    const texts = new Set(column.listCells().map(getCellText));
    const usedCodes = new Set([...texts].map(normalizeCode));
    const usedNames = new Set([...texts].map(normalizeName));
    for await (const record of readRecords(database, roastery.id, kind)) {
      const code = normalizeCode(record[codeField]);
      if (usedCodes.has(code)) idsByCode.set(code, record.id);
      const names = [record.id, ...listNames(record).map(normalizeName)];
      for (const name of new Set(names)) {
        if (!usedNames.has(name)) continue;
        idsByName.set(name, idsByName.has(name) ? AMBIGUOUS : record.id);
      }
    }

    return function resolveReference(cell) {
      const text = getCellText(cell);
      const id =
        idsByCode.get(normalizeCode(text)) ??
        idsByName.get(normalizeName(text));
      if (id === AMBIGUOUS) {
        const problem = `is the name of several ${kind}. Use the ${codeField}`;
        throw createCellRefusal(column, cell, problem);
      }
      if (id) return id;
      const problem = `is not among your ${kind}. Add or import it first`;
      throw createCellRefusal(column, cell, problem);
    };
  };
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
);

export const createLotParser = defineReferenceType("lots", "code", () => []);
