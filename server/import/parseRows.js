import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { getCellText } from "./cells/cellText.js";
import { splitWords } from "./table/headerNames.js";

async function createCellParsers(table, context) {
  // In the order of the definition, so that a parser can read earlier fields.
  const columns = Object.entries(context.fields).flatMap(
    ([field, definition]) =>
      table.columns
        .filter((column) => column.field === field)
        .map((column) => ({
          ...definition,
          ...column,
          words: splitWords(column.header),
          listCells: () =>
            table.rows.flatMap(({ cells }) => cells[column.index] || []),
        })),
  );
  const typeContext = { ...context, columns, delimiter: table.delimiter };
  return Promise.all(
    columns.map(async (column) => ({
      ...column,
      parseCell: await column.createParser(column, typeContext),
    })),
  );
}

function parseRow({ rowNumber, cells }, cellParsers, table) {
  const row = { rowNumber, title: "", values: {}, error: null };
  if (table.delimiter && cells.length > table.headerCellCount) {
    row.error = `The row has more cells than the header. Put quotation marks around a value that contains “${table.delimiter}”`;
  }
  for (const {
    field,
    index,
    isTitle,
    fallbackField,
    parseCell,
  } of cellParsers) {
    const cell = cells[index] || row.values[fallbackField];
    if (!cell) continue;
    if (isTitle) row.title = getCellText(cell);
    try {
      const value = parseCell(cell, row.values);
      if (value !== undefined) row.values[field] = value;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      row.error ??= error.message;
    }
  }
  return row;
}

/**
 * Converts a table's cells into `{rowNumber, title, values, error}` rows. `values`
 * has no property for an empty cell, and `error` is the row's first fault or null.
 */
export async function parseRows(table, context) {
  const cellParsers = await createCellParsers(table, context);
  const rows = [];
  for (const chunk of context.iterateChunks(table.rows, "reading")) {
    rows.push(...chunk.map((row) => parseRow(row, cellParsers, table)));
  }
  return rows;
}
