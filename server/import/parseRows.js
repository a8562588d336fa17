import { getCellText, isPlaceholder } from "./cells/cellText.js";
import { Column } from "./cells/Column.js";
import { catchRefusal } from "./refusals.js";

const TOTAL_LABEL = /^((grand |sub-?)?totals?|sum):?$/i;

/** A customer named "Total" has every required cell, and more than that label. */
function isTotalsRow({ cells }, columns, isLastRow) {
  const hasLabel = TOTAL_LABEL.test(getCellText(cells.find(Boolean)));
  if (!hasLabel && !isLastRow) return false;
  const filled = columns.filter((column) => column.getCell(cells));
  const isSum = (column) => !column.isRequired && column.notation === "number";
  const hasOnlySums =
    filled.some(isSum) && filled.every((column) => column.isSummable);
  const isRecord =
    filled.filter((column) => !isSum(column)).length > 1 &&
    columns.every((column) => !column.isRequired || filled.includes(column));
  return hasOnlySums || (hasLabel && !isRecord);
}

function parseRow({ rowNumber, cells }, { columns, delimiter, width }) {
  const row = { rowNumber, title: "", values: {}, error: null };
  const setError = ({ code, message }) => {
    row.error ??= { code, message };
  };
  if (delimiter && cells.length > width) {
    const message = `The row has more cells than the header. Put quotation marks around a value that contains “${delimiter}”`;
    setError({ message });
  }
  for (const column of columns) {
    const cell = column.getCell(cells);
    if (!cell) continue;
    if (column.isTitle) row.title = getCellText(cell);
    if (!column.keepsPlaceholders && isPlaceholder(cell)) continue;
    const parseCell = () => column.parseCell(cell, row.values);
    const value = catchRefusal(parseCell, setError);
    if (value !== undefined) row.values[column.field] = value;
  }
  return row;
}

/**
 * Converts a table's cells into `{rowNumber, title, values, error}` rows. `values`
 * has no property for an empty cell, and `error` is the row's first fault or null.
 */
export function parseRows(table, context) {
  // In the order of the definition, so that a cell type can read earlier fields.
  table.columns = Object.keys(context.fields)
    .filter((field) => context.sources.columns.has(field))
    .map((field) => new Column(field, table, context));
  const ownColumns = table.columns.filter(({ isConstant }) => !isConstant);
  table.dropRows("A totals row is left out", (row) =>
    isTotalsRow(row, ownColumns, row === table.rows.at(-1)),
  );
  const rows = [];
  for (const chunk of context.iterateChunks(table.rows, "reading")) {
    rows.push(...chunk.map((row) => parseRow(row, table)));
  }
  // The sources' closures keep the table alive, but need not keep its cells.
  table.rows = [];
  return rows;
}
