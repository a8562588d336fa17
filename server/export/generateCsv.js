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
  REFERENCE_READ_FIELDS,
  REFERENCES,
} from "./exportLayouts.js";

const RECORDS_PER_PAGE = 2000;

// An import reads a column named "coffee" as the product's name.
const getHeader = (field) =>
  field === "coffeeId" ? "packOf" : field.replace(/Id$/, "");

const listReferenceFields = ({ columns }) =>
  columns.map(({ field }) => field).filter((field) => field in REFERENCES);

function loadReferences(source, table, records) {
  const loadFields = (itemTable, items) =>
    listReferenceFields(itemTable).map((field) =>
      source.load(
        REFERENCES[field].kind,
        items.map((item) => item[field]),
      ),
    );
  const sentLines = records.flatMap((record) => record.sentLines ?? []);
  return Promise.all([
    ...loadFields(table, records),
    ...table.children.flatMap((child) =>
      loadFields(
        child,
        records.flatMap((record) => record[child.field]),
      ),
    ),
    source.load(
      "products",
      sentLines.map(({ productId }) => productId),
    ),
  ]);
}

/** Returns `formatValue(value)` for the cells of `field`. */
function createFormatter(source, table, field) {
  if (field in REFERENCES) {
    const { kind, field: nameField } = REFERENCES[field];
    return (id) => (id && source.get(kind, id)?.[nameField]) ?? "";
  }
  const child = table.children.find((candidate) => candidate.field === field);
  if (!child) return (value) => value ?? "";
  // A list, such as a recipe, becomes "ETH-0142 60; BRA-0310 40".
  const formatters = listReadableFields(child).map((name) => [
    name,
    createFormatter(source, table, name),
  ]);
  const formatItem = (item) =>
    formatters
      .map(([name, formatValue]) => formatValue(item[name]))
      .filter((text) => text !== "")
      .join(" ");
  return (items) => items.map(formatItem).join("; ");
}

function findValue(row, field) {
  for (const part of row) {
    if (part[field] !== undefined) return part[field];
  }
  return null;
}

/** Describes `table` with only `childFields`, and with only `readFields` if given, so no other is read. */
function narrowTable(table, childFields, readFields) {
  return {
    ...table,
    columns: table.columns.filter(
      ({ field }) => readFields?.includes(field) ?? true,
    ),
    children: table.children.filter(({ field }) => childFields.includes(field)),
  };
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
  const { fields, childFields, readFields, listRows, loadRelated } =
    getExportLayout(tables[kind]);
  const table = narrowTable(tables[kind], childFields, readFields);
  const referenceTables = Object.fromEntries(
    RECORD_KINDS.map((name) => [
      name,
      narrowTable(tables[name], [], REFERENCE_READ_FIELDS[name]),
    ]),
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
  const formatters = fields.map((field) =>
    createFormatter(source, table, field),
  );
  const rows = records
    .flatMap((record) => listRows(record, context))
    .map((row) =>
      fields.map((field, index) => formatters[index](findValue(row, field))),
    );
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
