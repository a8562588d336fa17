import { compareStrings, memoize } from "../values/collections.js";
import { normalizeSearchText } from "../values/search.js";

const NUMBER_WIDTH = 12;

const getSortKey = memoize((text) =>
  normalizeSearchText(text).replace(/\d+/g, (digits) =>
    digits.padStart(NUMBER_WIDTH, "0"),
  ),
);

/**
 * Ignores case and accents, and reads digits as numbers. On Android, each
 * comparison by Intl.Collator would be a call into Java.
 */
export const compareTexts = (left, right) =>
  compareStrings(getSortKey(left), getSortKey(right)) ||
  compareStrings(left, right);

export const createTextComparator = (field) => (left, right) =>
  compareTexts(left[field], right[field]);

export const createNewestFirstComparator = (field) => (left, right) =>
  compareStrings(right[field], left[field]);

export const compareIds = (left, right) => compareStrings(left.id, right.id);
