import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { Big } from "@drumside/domain/values/decimal.js";
import { format as formatNumber } from "numfmt";

const MAX_QUOTED_LENGTH = 60;

const PLACEHOLDER = /^([-–—?]+|n\/?a|n\.a\.|none|null)$/i;

// The first digit placeholder is a repeated zero, as in 00000 or "C-"0000.
const ZERO_PADDED_FORMAT = /^[^#.0]*(00|0#)/;

/** Unifies what differs between systems without a visible difference. */
export function normalizeText(text) {
  return text
    .normalize("NFC")
    .replace(/\r\n?/g, "\n")
    .replace(/[\u00a0\u202f]/g, " ")
    .trim();
}

/** The text that a spreadsheet shows for a number cell. */
export const formatCell = ({ value, format }) =>
  formatNumber(format, value, { throws: false }).trim();

export function getCellText(cell) {
  if (typeof cell === "string") return cell;
  // "General" would show a barcode as 4.00638E+12.
  return ZERO_PADDED_FORMAT.test(cell.format)
    ? formatCell(cell)
    : Big(cell.value).toFixed();
}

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
