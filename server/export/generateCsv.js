import { formatCsvFile, formatCsvRows } from "../csv/formatCsv.js";
import { createRecordSource } from "../records/createRecordSource.js";
import { readRecordPages } from "../records/readRecordPages.js";
import {
  getExportLayout,
  listReadableFields,
  REFERENCES,
} from "./exportLayouts.js";

// An import reads a column named "coffee" as the product's name.
const getHeader = (field) =>
  field === "coffeeId" ? "packOf" : field.replace(/Id$/, "");

function loadReferences(source, table, records) {
  const items = records.flatMap((record) => [
    record,
    ...table.children.flatMap(({ field }) => record[field]),
  ]);
  return Promise.all(
    Object.entries(REFERENCES).map(([field, { kind }]) =>
      source.load(
        kind,
        items.map((item) => item[field]),
      ),
    ),
  );
}

function formatCell(source, table, row, field) {
  const value = row[field] ?? "";
  if (field in REFERENCES && value) {
    const reference = REFERENCES[field];
    return source.get(reference.kind, value)?.[reference.field] ?? "";
  }
  const child = table.children.find((candidate) => candidate.field === field);
  if (!child) return value;
  // A list, such as a recipe, becomes "ETH-0142 60; BRA-0310 40".
  const formatItem = (item) =>
    listReadableFields(child)
      .map((childField) => formatCell(source, table, item, childField))
      .filter((text) => text !== "")
      .join(" ");
  return value.map(formatItem).join("; ");
}

/** Yields a roastery's records of one kind as CSV text, a page at a time. */
export async function* generateCsv(database, roasteryId, kind) {
  const table = database.tables[kind];
  const { fields, sortFields, listRows } = getExportLayout(table);
  const createSource = () => createRecordSource(database, roasteryId);
  const [roastery] = await createSource().load("roasteries", [roasteryId]);
  yield formatCsvFile([fields.map(getHeader)]);

  const pages = readRecordPages(database, { roasteryId, kind, sortFields });
  for await (const records of pages) {
    const source = createSource();
    await loadReferences(source, table, records);
    const rows = records.flatMap((record) =>
      listRows(record, { source, roastery }),
    );
    yield formatCsvRows(
      rows.map((row) =>
        fields.map((field) => formatCell(source, table, row, field)),
      ),
    );
  }
}
