import { getCellText } from "../cells/cellText.js";
import { locateTable } from "./locateTable.js";
import {
  assertMappedHeadersExist,
  createColumnMatcher,
  mapColumns,
} from "./mapColumns.js";
import { readCsv } from "./readCsv.js";
import { readWorkbook } from "./readWorkbook.js";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

const TOTAL_LABEL = /^((grand |sub-?)?totals?|sum):?$/i;

const isWorkbook = (bytes) =>
  ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);

/** A customer named "Total" has every required cell, and more than that label. */
function hasTotalLabel({ cells }, columns, fields) {
  if (!TOTAL_LABEL.test(getCellText(cells.find(Boolean)))) return false;
  const isFilled = ({ index }) => Boolean(cells[index]);
  const mappedColumns = columns.filter(({ field }) => field);
  return (
    mappedColumns.filter(isFilled).length <= 1 ||
    !mappedColumns
      .filter(({ field }) => fields[field].isRequired)
      .every(isFilled)
  );
}

/** Whether a row holds only sums. A required cell alone is an incomplete record. */
function hasOnlySums({ cells }, columns, fields) {
  const filledColumns = columns.filter(({ index }) => cells[index]);
  const isSum = ({ field, index }) =>
    field
      ? fields[field].isSummable
      : !/\p{L}/u.test(getCellText(cells[index]));
  return (
    filledColumns.every(isSum) &&
    filledColumns.some(({ field }) => field && !fields[field].isRequired)
  );
}

/**
 * Reads a CSV or .xlsx file into `{columns, rows, totalsRows, delimiter,
 * headerCellCount}`, or null while the choice of sheet is open.
 * `context` is `{kind, fields, refineField, mapping, questions}`.
 */
export function readTable(bytes, context) {
  const { fields, mapping, questions } = context;
  const matchColumn = createColumnMatcher(fields, mapping);
  const file = isWorkbook(bytes)
    ? readWorkbook(bytes, { ...context, matchColumn })
    : readCsv(bytes);
  if (questions.hasUnanswered()) return null;

  const { headers, rows, headerCellCount } = locateTable(
    file.rows,
    matchColumn,
  );
  assertMappedHeadersExist(headers, mapping);
  const columns = mapColumns({ headers, rows }, matchColumn, context);
  const isTotalsRow = (row) =>
    hasTotalLabel(row, columns, fields) ||
    (row === rows.at(-1) && hasOnlySums(row, columns, fields));
  return {
    columns,
    rows: rows.filter((row) => !isTotalsRow(row)),
    totalsRows: rows.filter(isTotalsRow),
    delimiter: file.delimiter,
    headerCellCount,
  };
}
