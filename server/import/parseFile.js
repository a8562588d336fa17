import { parseRows } from "./parseRows.js";
import { readTable } from "./table/readTable.js";

const describeColumns = ({ columns }) =>
  columns.map(({ header, field, sample }) => ({ header, field, sample }));

export const needsColumn = ({ isRequired = false, isGenerated }) =>
  isRequired && !isGenerated;

/** Reads `context.bytes` into typed rows. The result holds none of the raw cells. */
export async function parseFile(context) {
  const { bytes, fields } = context;
  const table = readTable(bytes, context);
  if (!table) return { columns: [], missingFields: [] };
  const columns = describeColumns(table);
  const mappedFields = columns.flatMap(({ field }) => field ?? []);
  const rows = await parseRows(table, context);
  context.completeRows?.(rows, { ...context, columns });
  return {
    columns,
    mappedFields,
    missingFields: Object.keys(fields).filter(
      (field) => needsColumn(fields[field]) && !mappedFields.includes(field),
    ),
    totalsRows: table.totalsRows,
    rows,
  };
}
