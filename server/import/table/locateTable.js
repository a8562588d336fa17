import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  createLimitRefusal,
  MAX_IMPORT_ROWS,
} from "@drumside/domain/transfer/importLimits.js";
import { getCellText } from "../cells/cellText.js";
import { isUnitWord, splitWords } from "./headerNames.js";
import { HEADER_SEARCH_ROWS } from "./RowCollector.js";

const MAX_HEADER_LENGTH = 100;

function listTexts({ cells }) {
  return Array.from(cells, (cell = "") =>
    getCellText(cell).slice(0, MAX_HEADER_LENGTH).replace(/\s+/g, " "),
  );
}

/** The first row with the most known headers, among those wider than a title. */
function findHeaderIndex(rows, isKnownHeader) {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((row) => listTexts(row).filter(Boolean));
  const maxWidth = Math.max(...candidates.map((texts) => texts.length));
  const scores = candidates.map((texts) => {
    const knownCount = new Set(texts.filter(isKnownHeader)).size;
    // A single match can be a data cell, such as a customer type "Company".
    if (knownCount > 1) return knownCount;
    return texts.length > maxWidth / 2 ? 1 : 0;
  });
  return scores.indexOf(Math.max(...scores));
}

const isUnitsRow = (row) =>
  listTexts(row).every((text) => splitWords(text).every(isUnitWord));

/** Returns `{headers, rows}`, without the title rows above the header. */
export function locateTable(fileRows, isKnownHeader) {
  if (fileRows.length === 0) {
    throw new Refusal("empty_file", "This file is empty.");
  }
  const headerIndex = findHeaderIndex(fileRows, isKnownHeader);
  const rows = fileRows.slice(headerIndex + 1);
  const units = rows[0] && isUnitsRow(rows[0]) ? listTexts(rows.shift()) : [];
  if (rows.length === 0) {
    throw new Refusal("empty_file", "This file has no rows under its header.");
  }
  if (rows.length > MAX_IMPORT_ROWS) throw createLimitRefusal("rows");

  const headers = listTexts(fileRows[headerIndex]).map((text, index) => {
    const header = text || `Column ${index + 1}`;
    const unit = units[index] ?? "";
    return splitWords(unit).length > 0 ? `${header} ${unit}` : header;
  });
  return { headers, rows, headerCellCount: fileRows[headerIndex].cellCount };
}
