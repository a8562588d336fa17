import { normalizeSearchText } from "@drumside/domain/values/search.js";
import { isCurrency } from "../cells/currencies.js";
import { PERCENT_WORDS } from "../cells/numberTypes.js";
import { findWeightUnit } from "../cells/weightUnits.js";

const UNIT_QUALIFIERS = new Set(["in", "per", ...PERCENT_WORDS, "l", "ml"]);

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

export const isUnitWord = (word) =>
  UNIT_QUALIFIERS.has(word) || isCurrency(word) || !!findWeightUnit(word);

// "INVOICENO" has no word boundary, and is the same as "Invoice number".
const joinWords = (words) => words.join("").replaceAll("number", "no");

export const normalizeHeader = (header) =>
  joinWords(splitWords(header)) || header;

/** A header's normalized name, with and without its unit. */
export const listHeaderNames = (header) => [
  normalizeHeader(header),
  joinWords(splitWords(header).filter((word) => !isUnitWord(word))),
];

const splitNames = (names) => names?.split(", ").map(normalizeHeader) ?? [];

/**
 * Returns `header => {[field]: {rank, isVague}} | undefined`: the fields that a header
 * suggests. Of two headers for one field, the lower `rank` is the better match.
 */
export function createHeaderMatcher(fields) {
  const matchesByName = new Map();
  for (const [field, definition] of Object.entries(fields)) {
    const vagueNames = splitNames(definition.vagueHeaders);
    const names = [...splitNames(definition.headers), ...vagueNames];
    const ownNames = [field, definition.label]
      .map(normalizeHeader)
      .filter((name) => !names.includes(name));
    [...ownNames, ...names].forEach((name, rank) => {
      const match = { rank: rank + 1, isVague: vagueNames.includes(name) };
      matchesByName.set(name, { [field]: match, ...matchesByName.get(name) });
    });
  }
  return function matchHeader(header) {
    const words = splitWords(header);
    const field = Object.keys(fields).find((name) =>
      fields[name].isOwnHeader?.(words),
    );
    if (field) return { [field]: { rank: Number.MAX_SAFE_INTEGER } };
    return listHeaderNames(header)
      .map((name) => matchesByName.get(name))
      .find(Boolean);
  };
}
