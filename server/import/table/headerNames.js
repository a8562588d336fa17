import { normalizeSearchText } from "@drumside/domain/values/search.js";
import _ from "lodash";
import { findWeightUnit, isCurrency, isUnitWord } from "../cells/units.js";

/** Splits "onHandKg" and "On hand (kg)" into the same lower-case words. */
export function splitWords(header) {
  const spaced = header.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2");
  const text = normalizeSearchText(spaced.normalize("NFKC"));
  const spelled = text.replace(/#|\b(no|nr|num)\b/g, " number ");
  return spelled.match(/[\p{L}\p{N}]+|[%\p{Sc}]/gu) ?? [];
}

// "INVOICENO" has no word boundary, and is the same as "Invoice number".
const joinWords = (words) => words.join("").replaceAll("number", "no");

export const normalizeHeader = (header) =>
  joinWords(splitWords(header)) || header;

const removeUnit = (header) =>
  joinWords(_.reject(splitWords(header), isUnitWord));

/** The column called `name`. "Price (CAD)" is "Price" only if no header is exactly that. */
export const findColumn = (columns, name) =>
  _.find(columns, { key: normalizeHeader(name) }) ??
  columns.find(({ header }) => removeUnit(header) === normalizeHeader(name));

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
    const ownNames = [field, definition.label].map(normalizeHeader);
    [..._.difference(ownNames, names), ...names].forEach((name, rank) => {
      const match = { rank, isVague: vagueNames.includes(name) };
      matchesByName.set(name, { [field]: match, ...matchesByName.get(name) });
    });
  }
  return function matchHeader(header) {
    // "€/kg" is a price.
    const words = splitWords(header);
    const isPrice = words.some(isCurrency) && words.some(findWeightUnit);
    const name = removeUnit(header) || (isPrice && "price");
    return (
      matchesByName.get(normalizeHeader(header)) ?? matchesByName.get(name)
    );
  };
}
