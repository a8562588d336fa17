import { Refusal } from "@drumside/domain/changes/Refusal.js";

const MAX_QUOTED_LENGTH = 60;
const MAX_CACHED_CELLS = 5000;

const PLACEHOLDER = /^([-–—?]+|n\/?a|n\.a\.|none|null)$/i;

/** Unifies what differs between systems without a visible difference. */
export function normalizeText(text) {
  return text
    .normalize("NFC")
    .replace(/\r\n?/g, "\n")
    .replace(/[\u00a0\u202f]/g, " ")
    .trim();
}

/** A cell is a string, or the `{amount, unit}` of a number in a workbook. */
export const getCellText = (cell) => cell.amount ?? cell;

/** Whether a cell says that it has no number or date, as "n/a" does. */
export const isPlaceholder = (cell) =>
  typeof cell === "string" && PLACEHOLDER.test(cell);

export function truncateText(text) {
  const shown = text.slice(0, MAX_QUOTED_LENGTH).replace(/\p{Cc}+/gu, " ");
  return text.length > MAX_QUOTED_LENGTH ? `${shown}…` : shown;
}

export const quoteCell = (cell) => `“${truncateText(getCellText(cell))}”`;

/** `problem` continues a sentence that starts with the field and the cell. */
export function createCellRefusal({ label }, cell, problem) {
  return new Refusal("invalid_cell", `${label} ${quoteCell(cell)} ${problem}`);
}

/** Caches `parseCell` by cell, because a long column repeats few values. */
export function memoizeByCell(parseCell) {
  const results = new Map();
  return (cell) => {
    const key =
      typeof cell === "string" ? cell : `\0${cell.amount} ${cell.unit}`;
    if (results.has(key)) return results.get(key);
    const result = parseCell(cell);
    if (results.size < MAX_CACHED_CELLS) results.set(key, result);
    return result;
  };
}
