import { normalizeSearchText } from "../values/search.js";

const SEPARATORS = /[\s.,_-]/g;

const foldName = (name) => normalizeSearchText(name).replace(SEPARATORS, "");

/**
 * Another record whose `field` reads like `text`, whatever its case, accents and
 * spacing. It prefers an active one, and skips merged customers.
 */
export function findLookalike(records, { id, field, text }) {
  const key = foldName(text);
  if (key === "") return undefined;
  const matches = records.filter(
    (record) =>
      record.id !== id &&
      !record.mergedIntoId &&
      foldName(record[field]) === key,
  );
  return matches.find(({ isArchived }) => !isArchived) ?? matches[0];
}
