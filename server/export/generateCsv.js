import { RECORD_KINDS } from "@drumside/domain/records/kinds.js";
import { getDayStart } from "@drumside/domain/reports/getDayStart.js";
import { EXPORT_DATE_FIELDS } from "@drumside/domain/transfer/exportRange.js";
import {
  createZonedDateGetter,
  shiftDate,
} from "@drumside/domain/values/dates.js";
import { sql } from "kysely";
import { formatCsvFile, formatCsvRows } from "../csv/formatCsv.js";
import { createRecordSource } from "../records/createRecordSource.js";
import { selectIdPages, selectRecordPage } from "../records/readRecordPages.js";
import {
  getExportLayout,
  listReadableFields,
  REFERENCES,
} from "./exportLayouts.js";

const RECORDS_PER_PAGE = 2000;

// An import reads a column named "coffee" as the product's name.
const getHeader = (field) =>
  field === "coffeeId" ? "packOf" : field.replace(/Id$/, "");

function loadReferences(source, table, records) {
  const items = records.flatMap((record) => [
    record,
    ...table.children.flatMap(({ field }) => record[field]),
    ...(record.sentLines ?? []),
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

/** Describes `table` with only the child tables in `fields`, so no other is read. */
function narrowTable(table, fields) {
  const children = table.children.filter(({ field }) => fields.includes(field));
  return { ...table, children };
}

/** An SQL condition for the records whose day, in the roastery's zone, is in the range. */
function buildRangeCondition({ kind, columns }, roastery, { from, to }) {
  const column = columns.find(
    ({ field }) => field === EXPORT_DATE_FIELDS[kind],
  );
  if (!column) return undefined;
  const getStart = (date) =>
    column.dataType === "date" ? date : getDayStart(date, roastery);
  const start = from ? getStart(from) : "-infinity";
  const end = to ? getStart(shiftDate(to, 1)) : "infinity";
  return sql`${sql.ref(column.name)} >= ${start} and ${sql.ref(column.name)} < ${end}`;
}

async function loadRoastery(source, roasteryId) {
  const [roastery] = await source.load("roasteries", [roasteryId]);
  return roastery;
}

/** The header row as `content`, and the `idPages` of one kind. `range` is `{from, to}`. */
export async function planExport(database, roasteryId, { kind, range = {} }) {
  const table = database.tables[kind];
  const { fields, sortFields } = getExportLayout(table);
  const source = createRecordSource(database, roasteryId);
  const roastery = await loadRoastery(source, roasteryId);
  return {
    content: formatCsvFile([fields.map(getHeader)]),
    idPages: await selectIdPages(database.db, table, roasteryId, {
      sortFields,
      condition: buildRangeCondition(table, roastery, range),
      pageSize: RECORDS_PER_PAGE,
    }),
  };
}

/** The rows of one of those pages, as `content`. */
export async function formatExportPage(
  { db, tables },
  roasteryId,
  { kind, idPage },
) {
  const { fields, childFields, listRows, loadRelated } = getExportLayout(
    tables[kind],
  );
  const table = narrowTable(tables[kind], childFields);
  const referenceTables = Object.fromEntries(
    RECORD_KINDS.map((name) => [name, narrowTable(tables[name], [])]),
  );
  const source = createRecordSource(
    { db, tables: referenceTables },
    roasteryId,
  );
  const roastery = await loadRoastery(source, roasteryId);
  const records = await selectRecordPage(db, table, roasteryId, idPage);
  await loadReferences(source, table, records);
  await loadRelated?.(source, records);
  const context = {
    source,
    currency: roastery.currency,
    getDate: createZonedDateGetter(roastery),
  };
  const rows = records
    .flatMap((record) => listRows(record, context))
    .map((row) => fields.map((field) => formatCell(source, table, row, field)));
  return { content: formatCsvRows(rows) };
}

/** Yields a roastery's records of one kind as CSV text, a page at a time. */
export async function* generateCsv(database, roasteryId, kind, range) {
  const plan = await planExport(database, roasteryId, { kind, range });
  yield plan.content;
  for (const idPage of plan.idPages) {
    const page = await formatExportPage(database, roasteryId, { kind, idPage });
    yield page.content;
  }
}
