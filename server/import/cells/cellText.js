// A cell is a string, or the `{amount, unit}` of a number in a workbook.

const MAX_QUOTED_LENGTH = 60;
const MAX_CACHED_CELLS = 5000;

const PLACEHOLDER = /^([-–—?]+|n\/?a|n\.a\.|none|null)$/i;

export const getCellText = (cell = "") => cell.amount ?? cell;

/** Whether a cell says that it has no value, as "n/a" does. */
export const isPlaceholder = (cell) =>
  typeof cell === "string" && PLACEHOLDER.test(cell);

/** Unifies what differs between systems without a visible difference. */
export const normalizeText = (text) =>
  text
    .normalize("NFC")
    .replace(/\r\n?/g, "\n")
    .replace(/[\u00a0\u202f]/g, " ")
    .trim();

export const normalizeKeyword = (text) =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s._-]/g, "");

export function truncateText(text) {
  const shown = text.slice(0, MAX_QUOTED_LENGTH).replace(/\p{Cc}+/gu, " ");
  return text.length > MAX_QUOTED_LENGTH ? `${shown}…` : shown;
}

export const quoteCell = (cell) => `“${truncateText(getCellText(cell))}”`;

/** Replaces each `{name}` in `template` with `getValue(name)`. */
export const fillTemplate = (template, getValue) =>
  template.replace(/\{(.+?)\}/g, (placeholder, name) => getValue(name));

/** Caches `parseCell` by cell, because a long column repeats few values. */
export function memoizeByCell(parseCell) {
  const results = new Map();
  return (cell) => {
    const key = cell.amount ? `\0${cell.amount} ${cell.unit}` : cell;
    if (results.has(key)) return results.get(key);
    const result = parseCell(cell);
    if (results.size < MAX_CACHED_CELLS) results.set(key, result);
    return result;
  };
}
