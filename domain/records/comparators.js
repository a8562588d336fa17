import { compareStrings } from "../values/collections.js";

const collator = new Intl.Collator(undefined, { numeric: true });

export const compareTexts = collator.compare;

export const createTextComparator = (field) => (left, right) =>
  compareTexts(left[field], right[field]);

export const createNewestFirstComparator = (field) => (left, right) =>
  compareStrings(right[field], left[field]);

export const compareIds = (left, right) => compareStrings(left.id, right.id);
