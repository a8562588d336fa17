import { normalizeSearchText } from "@drumside/domain/values/search.js";
import { isCurrency } from "../cells/currencies.js";
import { findWeightUnit } from "../cells/weightUnits.js";

const UNIT_QUALIFIERS = new Set([
  "in",
  "per",
  "%",
  "pct",
  "percent",
  "l",
  "ml",
]);

/** Splits "onHandKg" and "On hand (kg)" into the same lower-case words. */
export function splitWords(header) {
  const spaced = header.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2");
  return (
    normalizeSearchText(spaced.normalize("NFKC"))
      .replaceAll("#", " number ")
      .replace(/\b(no|nr|num)\b/g, "number")
      .match(/[\p{L}\p{N}]+|[%\p{Sc}]/gu) ?? []
  );
}

export function isUnitWord(word) {
  return (
    UNIT_QUALIFIERS.has(word) ||
    isCurrency(word) ||
    Boolean(findWeightUnit(word))
  );
}

export const normalizeHeader = (header) =>
  splitWords(header).join("") || header;

/** The field's name and label rank first, unless `headers` gives them a position. */
function listNames(field, { label, headers }) {
  const names = (headers?.split(", ") ?? []).map(normalizeHeader);
  const ownNames = [field, label]
    .map(normalizeHeader)
    .filter((name) => !names.includes(name));
  return [...ownNames, ...names];
}

/**
 * Returns `header => {field, rank} | undefined`. Of two headers that name the
 * same field, the one with the lower `rank` is the better match.
 */
export function createHeaderMatcher(fields) {
  const matchesByName = new Map();
  for (const [field, definition] of Object.entries(fields)) {
    listNames(field, definition).forEach((name, rank) => {
      if (!matchesByName.has(name)) matchesByName.set(name, { field, rank });
    });
  }
  return function matchHeader(header) {
    const words = splitWords(header);
    return (
      matchesByName.get(words.join("")) ??
      matchesByName.get(words.filter((word) => !isUnitWord(word)).join(""))
    );
  };
}
