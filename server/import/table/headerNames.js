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

export function isUnitWord(word) {
  return (
    UNIT_QUALIFIERS.has(word) ||
    isCurrency(word) ||
    Boolean(findWeightUnit(word))
  );
}

export const normalizeHeader = (header) =>
  splitWords(header).join("") || header;

/**
 * One array of names for each rank. The field's name and label rank first, unless
 * `headers` gives them a position.
 */
function listRankedNames(field, { label, headers }) {
  const ranks = (headers?.split(", ") ?? []).map((names) =>
    names.split(" | ").map(normalizeHeader),
  );
  const ownNames = [field, label]
    .map(normalizeHeader)
    .filter((name) => !ranks.flat().includes(name));
  return [...ownNames.map((name) => [name]), ...ranks];
}

/**
 * Returns `header => {field, rank} | undefined`. Of two headers that name the
 * same field, the one with the lower `rank` is the better match.
 */
export function createHeaderMatcher(fields) {
  const matchesByName = new Map();
  for (const [field, definition] of Object.entries(fields)) {
    listRankedNames(field, definition).forEach((names, rank) => {
      for (const name of names) {
        if (!matchesByName.has(name)) matchesByName.set(name, { field, rank });
      }
    });
  }

  function matchByPredicate(words) {
    const field = Object.keys(fields).find((name) =>
      fields[name].isHeader?.(words),
    );
    return field && { field, rank: Number.MAX_SAFE_INTEGER };
  }

  return function matchHeader(header) {
    const words = splitWords(header);
    const match =
      matchesByName.get(words.join("")) ??
      matchesByName.get(words.filter((word) => !isUnitWord(word)).join("")) ??
      matchByPredicate(words);
    const isWrongUnit = match && fields[match.field].isWrongUnit;
    return isWrongUnit && words.some(isWrongUnit) ? undefined : match;
  };
}
