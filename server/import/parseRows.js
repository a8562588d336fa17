import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { getCellText } from "./cells/cellText.js";

const TOTAL_LABEL = /^((grand |sub-?)?totals?|sum):?$/i;

/** A customer named "Total" has every required cell, and more than that label. */
function hasTotalLabel({ cells }, columns) {
  if (!TOTAL_LABEL.test(getCellText(cells.find(Boolean)))) return false;
  const mayBeSum = ({ isRequired, createParser }) =>
    !isRequired && createParser.isAmount;
  const isFilled = ({ getCell }) => Boolean(getCell(cells));
  return (
    columns.filter((column) => isFilled(column) && !mayBeSum(column)).length <=
      1 || !columns.filter(({ isRequired }) => isRequired).every(isFilled)
  );
}

/** Whether a row holds only sums. A required cell alone is an incomplete record. */
function hasOnlySums({ cells }, columns) {
  const filled = columns.filter(({ getCell }) => getCell(cells));
  return (
    filled.every(({ isSummable }) => isSummable) &&
    filled.some(({ isRequired }) => !isRequired)
  );
}

function parseRow({ rowNumber, cells }, parsers, table) {
  const row = { rowNumber, title: "", values: {}, error: null };
  if (table.delimiter && cells.length > table.headerCellCount) {
    const message = `The row has more cells than the header. Put quotation marks around a value that contains “${table.delimiter}”`;
    row.error = { message };
  }
  for (const { field, isTitle, getCell, parseCell } of parsers) {
    const cell = getCell(cells);
    if (!cell) continue;
    if (isTitle) row.title = getCellText(cell);
    try {
      const value = parseCell(cell, row.values);
      if (value !== undefined) row.values[field] = value;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      row.error ??= { code: error.code, message: error.message };
    }
  }
  return row;
}

/**
 * Converts a table's cells into `{rowNumber, title, values, error}` rows. `values`
 * has no property for an empty cell, and `error` is the row's first fault or null.
 */
export function parseRows(table, context) {
  // In the order of the definition, so that a parser can read earlier fields.
  const columns = Object.entries(context.fields)
    .filter(([field]) => context.sources.columns.has(field))
    .map(([field, definition]) => {
      const column = context.sources.columns.get(field);
      const listCells = () =>
        table.rows.flatMap(({ cells }) => column.getCell(cells) || []);
      return { ...definition, ...column, field, listCells };
    });
  const fileColumns = columns.filter(({ isConstant }) => !isConstant);
  table.dropRows(
    "A totals row is left out",
    (row, index, rows) =>
      hasTotalLabel(row, fileColumns) ||
      (index === rows.length - 1 && hasOnlySums(row, fileColumns)),
  );
  const typeContext = { ...context, columns, delimiter: table.delimiter };
  const parsers = columns.map((column) => ({
    ...column,
    parseCell: column.createParser(column, typeContext),
  }));
  const rows = [];
  for (const chunk of context.iterateChunks(table.rows, "reading")) {
    rows.push(...chunk.map((row) => parseRow(row, parsers, table)));
  }
  // The parsers' closures keep the table alive, but need not keep its cells.
  table.rows = [];
  return rows;
}
