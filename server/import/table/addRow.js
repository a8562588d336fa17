import {
  createLimitRefusal,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
} from "@drumside/domain/transfer/importLimits.js";

export const HEADER_SEARCH_ROWS = 30;

// Above any spreadsheet's height. It bounds the time spent on empty rows.
const MAX_ROW_NUMBER = 1_100_000;

/** Adds a filled row to `rows`, within the limits. Its `cellCount` includes trailing empty cells. */
export function addRow(rows, rowNumber, cells) {
  const width = cells.findLastIndex(Boolean) + 1;
  if (width > MAX_IMPORT_COLUMNS) throw createLimitRefusal("columns");
  if (width > 0) {
    rows.push({
      rowNumber,
      cellCount: cells.length,
      cells: cells.slice(0, width),
    });
  }
  // The exact limit is checked once the header row is known.
  const isTooLong = rows.length > MAX_IMPORT_ROWS + HEADER_SEARCH_ROWS;
  if (isTooLong || rowNumber > MAX_ROW_NUMBER) throw createLimitRefusal("rows");
}
