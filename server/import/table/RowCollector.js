import {
  createLimitRefusal,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
} from "@drumside/domain/transfer/importLimits.js";

export const HEADER_SEARCH_ROWS = 30;

// Above any spreadsheet's height. It bounds the time spent on empty rows.
const MAX_ROW_NUMBER = 1_100_000;

/**
 * Collects a file's non-empty rows as `{rowNumber, cellCount, cells}`, and throws as
 * soon as a limit is exceeded. `cellCount` includes trailing empty cells.
 */
export class RowCollector {
  rows = [];

  addRow(rowNumber, cells) {
    if (rowNumber > MAX_ROW_NUMBER) throw createLimitRefusal("rows");
    const width = cells.findLastIndex(Boolean) + 1;
    if (width === 0) return;
    if (width > MAX_IMPORT_COLUMNS) throw createLimitRefusal("columns");
    const cellCount = cells.length;
    this.rows.push({ rowNumber, cellCount, cells: cells.slice(0, width) });
    // The exact limit is checked once the header row is known.
    if (this.rows.length > MAX_IMPORT_ROWS + HEADER_SEARCH_ROWS) {
      throw createLimitRefusal("rows");
    }
  }
}
