import Papa from "papaparse";

// Excel needs this mark to read a CSV file as UTF-8.
const BYTE_ORDER_MARK = "\ufeff";

// Text that a spreadsheet would run as a formula. A negative number is not one.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)'*[=+\-@\t\r]/;

/** Formats arrays of cells as CSV lines. Formula-like text gets a leading "'". */
export function formatCsvRows(rows) {
  if (rows.length === 0) return "";
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export const formatCsvFile = (rows) => BYTE_ORDER_MARK + formatCsvRows(rows);

/** Reverses the formula escaping of `formatCsvRows` for one cell. */
export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}
