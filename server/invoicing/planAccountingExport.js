import {
  ACCOUNTING_FORMATS,
  getTaxLabel,
} from "@drumside/domain/invoicing/accountingExport.js";
import { compareOldestFirst } from "@drumside/domain/invoicing/balances.js";
import { sumNumbers } from "@drumside/domain/values/collections.js";
import { sql } from "kysely";
import { selectRecords } from "../records/selectRecords.js";

const LISTED_EXPORT_COUNT = 50;

async function selectDocuments(
  db,
  { name, children },
  roasteryId,
  { from, to },
) {
  const [{ name: lineTable, parentColumn }] = children;
  const { rows } = await sql`
    select id, number, date::text, taxes, exemption ->> 'reason' as exemption,
      exists (
        select from export_marks mark
        where mark.roastery_id = ${roasteryId} and mark.id = document.id
      ) as "isExported",
      (
        select count(*)::integer from ${sql.table(lineTable)} line
        where line.roastery_id = ${roasteryId} and ${sql.ref(parentColumn)} = document.id
      ) as "rowCount"
    from ${sql.table(name)} document
    where roastery_id = ${roasteryId} and date between ${from} and ${to}
  `.execute(db);
  return rows.sort(compareOldestFirst);
}

function splitIntoFiles(documents, { maxDocumentCount, maxRowCount }) {
  const files = [];
  for (const document of documents) {
    const file = files.at(-1);
    const hasRoom =
      file?.length < maxDocumentCount &&
      sumNumbers(file, "rowCount") + document.rowCount <= maxRowCount;
    if (hasRoom) file.push(document);
    else files.push([document]);
  }
  return files.map((file) => file.map(({ id }) => id));
}

const listTaxLabels = ({ taxes, exemption }) =>
  taxes.length === 0
    ? [getTaxLabel(null)]
    : taxes.map(({ ratePct }) => getTaxLabel(ratePct, exemption));

/**
 * What `request`, `{format, from, to, includesExported}`, would export: the ids
 * for each of its `files`, which are as large as the package imports at once.
 */
export async function planAccountingExport(
  { db, tables },
  roasteryId,
  request,
) {
  const format = ACCOUNTING_FORMATS[request.format];
  const [invoices, creditNotes] = await Promise.all(
    [tables.invoices, tables.creditNotes].map((table) =>
      selectDocuments(db, table, roasteryId, request),
    ),
  );
  const documents = [...invoices, ...creditNotes];
  const isIncluded = ({ isExported }) =>
    !isExported || request.includesExported;
  const listFiles = (items, field) =>
    splitIntoFiles(items.filter(isIncluded), format).map((ids) => ({
      [field]: ids,
    }));
  return {
    files: [
      ...listFiles(invoices, "invoiceIds"),
      ...listFiles(creditNotes, "creditNoteIds"),
    ],
    exportedCount: documents.filter(({ isExported }) => isExported).length,
    taxLabels: [
      ...new Set(documents.filter(isIncluded).flatMap(listTaxLabels)),
    ],
    exports: await selectRecords(
      db,
      tables.accountingExports,
      roasteryId,
      sql`true order by record.seq desc limit ${LISTED_EXPORT_COUNT}`,
    ),
  };
}
