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

/** 0 for a single match, which can be data, such as a customer type "Company". */
export function countKnownHeaders(row, isKnownHeader) {
  const count = new Set(listTexts(row).filter(isKnownHeader)).size;
  return count > 1 ? count : 0;
}

/** The first row with the most known headers, or else the first wider than a title. */
function findHeaderIndex(rows, isKnownHeader) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS);
  const widths = candidates.map(({ cells }) => cells.filter(Boolean).length);
  const scores = candidates.map((row, index) => {
    const isWide = widths[index] > Math.max(...widths) / 2;
    return countKnownHeaders(row, isKnownHeader) || Number(isWide);
  });
  return scores.indexOf(Math.max(...scores));
}

/** False for a ruled line, such as "-----". */
const hasContent = ({ cells }) =>
  cells.some((cell) => /[\p{L}\p{N}]/u.test(getCellText(cell)));

/** A name has no unit, although "Bob" and "Ron" are also currency codes. */
function isUnitsRow(row, headerMatches) {
  return listTexts(row).every((text, index) =>
    splitWords(text).every(
      (word) => !headerMatches[index]?.name && isUnitWord(word),
    ),
  );
}

/** Returns `{headers, rows}`, without the title rows above the header. */
export function locateTable(fileRows, matchHeader) {
  if (fileRows.length === 0) {
    throw new Refusal("empty_file", "This file is empty.");
  }
  const headerIndex = findHeaderIndex(fileRows, matchHeader);
  const headerTexts = listTexts(fileRows[headerIndex]);
  const body = fileRows.slice(headerIndex + 1);
  const hasUnitsRow =
    body[0] && isUnitsRow(body[0], headerTexts.map(matchHeader));
  const units = hasUnitsRow ? listTexts(body.shift()) : [];
  const rows = body.filter(hasContent);
  if (rows.length === 0) {
    throw new Refusal("empty_file", "This file has no rows under its header.");
  }
  if (rows.length > MAX_IMPORT_ROWS) throw createLimitRefusal("rows");

  const headers = headerTexts.map((text, index) => {
    const header = text || `Column ${index + 1}`;
    const unit = units[index] ?? "";
    const isNew = splitWords(unit).some(
      (word) => !splitWords(header).includes(word),
    );
    return isNew ? `${header} ${unit}` : header;
  });
  return { headers, rows, headerCellCount: fileRows[headerIndex].cellCount };
}
