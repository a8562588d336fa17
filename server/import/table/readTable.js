import { listPresetHeaders } from "../presets/index.js";
import { createHeaderMatcher, normalizeHeader } from "./headerNames.js";
import { locateTable } from "./locateTable.js";
import { readCsv } from "./readCsv.js";
import { isWorkbook, readWorkbook } from "./readWorkbook.js";

/**
 * Reads `context.bytes` into `{headers, rows, delimiter, headerCellCount, notices}`,
 * or null while the sheet or the encoding is open.
 */
export function readTable(context) {
  const { bytes, kind, fields, mapping } = context;
  const matchField = createHeaderMatcher(fields);
  const otherHeaders = new Set([
    ...mapping.map(({ header }) => normalizeHeader(header)),
    ...listPresetHeaders(kind),
  ]);
  const matchHeader = (header) =>
    matchField(header) ?? otherHeaders.has(normalizeHeader(header));
  const file = isWorkbook(bytes)
    ? readWorkbook(context, matchHeader)
    : readCsv(context);
  if (!file) return null;
  return {
    ...locateTable(file.rows, matchHeader),
    delimiter: file.delimiter,
    notices: [],
    /** Removes the rows that hold no record, with a `notice` for each. */
    dropRows(notice, isDropped) {
      const rowCount = this.rows.length;
      this.rows = this.rows.filter((...item) => !isDropped(...item));
      const added = Array(rowCount - this.rows.length).fill(notice);
      this.notices = this.notices.concat(added);
    },
  };
}
