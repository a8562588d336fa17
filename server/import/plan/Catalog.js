import { hash } from "node:crypto";
import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { formatSuggestedCode } from "@drumside/domain/customers/suggestCode.js";
import { getPlainProductLabel } from "@drumside/domain/products/product.js";
import { getUnitKg } from "@drumside/domain/products/units.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import { normalizeSearchText } from "@drumside/domain/values/search.js";
import _ from "lodash";
import { EACH, splitSize } from "../cells/packSizes.js";

export const normalizeName = (name) =>
  normalizeSearchText(name).replace(/[\s\p{P}]/gu, "") || name;

export const describeEntry = (entry) =>
  entry.unit ? getPlainProductLabel(entry) : (entry.name ?? entry.code);

/**
 * The same import gives the same id after a restore, so that resent changes find the
 * record. It is a name-based UUID of version 8, which takes far less time than `deriveId`.
 */
export const deriveRecordId = (roastery, kind, naturalKey, attempt = 1) =>
  hash("sha256", `${roastery.id}:${kind}:${attempt}:${naturalKey}`).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    "$1-$2-8$3-8$4-$5",
  );

/** The code and the name of a merged customer stand for the one that was kept. */
function createEntry(record) {
  const { mergedIntoId, name, email, unit, unitPrice, isCoffee } = record;
  const id = mergedIntoId ?? record.id;
  const code = record.code ?? record.sku ?? name;
  return { id, code, name, email, unit, unitPrice, isCoffee, mergedIntoId };
}

function omitMerged(entries) {
  const [merged, kept] = _.partition(entries, "mergedIntoId");
  return _.uniqBy([...kept, ...merged], "id");
}

/** The stored records of one kind, by code, id, name and e-mail address. */
export class Catalog {
  takenCodes = new Set();
  #numbersByStem = new Map();
  #byCode = new Map();
  #byName;
  #byEmail;

  constructor(kind) {
    this.kind = kind;
  }

  /** With `texts`, only the records that one of them could name are kept, to save memory. */
  async loadEntries(plan, texts) {
    const listKeys = (text) => [normalizeCode(text), this.#getNameKey(text)];
    const keys = texts && new Set(texts.flatMap(listKeys));
    const entries = [];
    for await (const record of plan.readStored(this.kind)) {
      const entry = createEntry(record);
      const [idKey, codeKey] = [record.id, entry.code].map(normalizeCode);
      const ownKeys = [idKey, codeKey, this.#getNameKey(entry.name)];
      this.takenCodes.add(codeKey);
      if (keys && !ownKeys.some((key) => keys.has(key))) continue;
      this.#byCode.set(idKey, entry).set(codeKey, entry);
      if (entry.name) entries.push(entry);
    }
    this.#byName = groupBy(entries, ({ name }) => this.#getNameKey(name));
    this.#byEmail = groupBy(entries, ({ email }) => email?.toLowerCase());
    this.isEmpty = entries.length === 0;
    return this;
  }

  #getNameKey(name = "") {
    const isProduct = this.kind === "products";
    return normalizeName(isProduct ? splitSize(name).name : name);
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
    const entries = omitMerged(this.#byName.get(this.#getNameKey(name)));
    const unit = this.kind === "products" && (size ?? splitSize(name).unit);
    if (!unit || unit === EACH) return entries;
    const matches = entries.filter(
      (entry) => !entry.isCoffee || getUnitKg(entry.unit).eq(getUnitKg(unit)),
    );
    return _.some(matches, { unit }) ? _.filter(matches, { unit }) : matches;
  }

  /** Resumes each stem's numbering, so that many similar names take linear time. */
  generateCode(name, otherCodes) {
    const isTaken = (code) =>
      this.takenCodes.has(code) || otherCodes?.has(code);
    const stem = formatSuggestedCode(name, 1);
    let number = this.#numbersByStem.get(stem) ?? 1;
    while (isTaken(formatSuggestedCode(name, number))) number++;
    const code = formatSuggestedCode(name, number);
    this.#numbersByStem.set(stem, number);
    this.takenCodes.add(code);
    return code;
  }
}
