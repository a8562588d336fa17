import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { formatSuggestedCode } from "@drumside/domain/customers/suggestCode.js";
import { getUnitKg } from "@drumside/domain/products/units.js";
import { normalizeSearchText } from "@drumside/domain/values/search.js";
import { readRecords } from "../../records/readRecordPages.js";
import { EACH, splitSize } from "../cells/packSizeType.js";

export const normalizeName = (name) =>
  normalizeSearchText(name).replace(/[\s\p{P}]/gu, "") || name;

function addToIndex(index, key, entry) {
  if (index.has(key)) index.get(key).push(entry);
  else index.set(key, [entry]);
}

/** One entry for each customer: the one that was kept, in place of those merged into it. */
function omitMerged(entries = []) {
  const merged = entries.filter(({ isMerged }) => isMerged);
  if (merged.length === 0) return entries;
  const kept = entries.filter(({ isMerged }) => !isMerged);
  return [
    ...new Map([...merged, ...kept].map((entry) => [entry.id, entry])).values(),
  ];
}

/** The stored customers, products or lots, by code, id, name and e-mail address. */
export class Catalog {
  #takenCodes = new Set();
  #numbersByStem = new Map();
  #byCode = new Map();
  #byName = new Map();
  #byEmail = new Map();

  /** With `texts`, only the records that one of them could name are kept, to save memory. */
  static async load({ database, roastery }, kind, texts) {
    const catalog = new Catalog(kind);
    const keys =
      texts && new Set(texts.flatMap((text) => catalog.#listKeys(text)));
    for await (const record of readRecords(database, roastery.id, kind)) {
      const {
        id,
        name,
        email,
        unit,
        unitPrice,
        isCoffee,
        code = record.sku ?? name,
      } = record;
      // The code and the name of a merged customer stand for the one that was kept.
      const entry = {
        id: record.mergedIntoId ?? id,
        isMerged: Boolean(record.mergedIntoId),
        code,
        name,
        email,
        unit,
        unitPrice,
        isCoffee,
      };
      const entryKeys = [
        normalizeCode(id),
        normalizeCode(code),
        catalog.#getNameKey(name),
      ];
      catalog.reserveCode(code);
      if (!keys || entryKeys.some((key) => keys.has(key))) {
        catalog.#add(entry, entryKeys);
      }
    }
    return catalog;
  }

  constructor(kind) {
    this.kind = kind;
  }

  #listKeys(text) {
    return [normalizeCode(text), this.#getNameKey(text)];
  }

  #getNameKey(name = "") {
    return normalizeName(
      this.kind === "products" ? splitSize(name).name : name,
    );
  }

  #add(entry, [idKey, codeKey, nameKey]) {
    this.#byCode.set(idKey, entry).set(codeKey, entry);
    if (entry.name) addToIndex(this.#byName, nameKey, entry);
    if (entry.email) {
      addToIndex(this.#byEmail, entry.email.toLowerCase(), entry);
    }
  }

  /** `text` is a code or an id. */
  findByCode(text) {
    return this.#byCode.get(normalizeCode(text));
  }

  findByEmail(email = "") {
    return omitMerged(this.#byEmail.get(email.toLowerCase()));
  }

  /** A `size`, or one in the name, narrows products. "1 kg" also fits loose coffee, and prefers the pack. */
  findByName(name, size) {
    if (this.#byName.size === 0) return [];
    const entries = omitMerged(this.#byName.get(this.#getNameKey(name)));
    const unit =
      size ?? (this.kind === "products" ? splitSize(name).unit : undefined);
    if (!unit || unit === EACH) return entries;
    const matches = entries.filter(
      (entry) => !entry.isCoffee || getUnitKg(entry.unit).eq(getUnitKg(unit)),
    );
    const exactMatches = matches.filter((entry) => entry.unit === unit);
    return exactMatches.length > 0 ? exactMatches : matches;
  }

  isCodeTaken(code) {
    return this.#takenCodes.has(normalizeCode(code));
  }

  reserveCode(code) {
    this.#takenCodes.add(normalizeCode(code));
  }

  /** Resumes each stem's numbering, so that many similar names take linear time. */
  generateCode(name) {
    const stem = formatSuggestedCode(name, 1);
    let code = stem;
    while (this.#takenCodes.has(code)) {
      this.#numbersByStem.set(stem, (this.#numbersByStem.get(stem) ?? 1) + 1);
      code = formatSuggestedCode(name, this.#numbersByStem.get(stem));
    }
    this.reserveCode(code);
    return code;
  }
}

/** What identifies a record without a code. A generated code depends on the other records. */
export const getNaturalKey = ({ name, unit, email = "" }) =>
  `name:${normalizeName(name)}:${unit ? getUnitKg(unit) : ""}:${email.toLowerCase()}`;
