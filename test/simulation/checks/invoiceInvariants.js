import { isDeepStrictEqual } from "node:util";
import { DOCUMENT_KINDS } from "@drumside/domain/invoicing/numbering.js";
import { continueAt } from "@drumside/domain/invoicing/numberSeries.js";
import { sumDecimals } from "@drumside/domain/values/decimal.js";
import { sql } from "kysely";
import { lockNumberings } from "../../../server/invoicing/lockNumberings.js";
import { selectRecords } from "../../../server/records/selectRecords.js";
import { pickDocumentContent } from "../../support/invoicing.js";

const getCount = ({ number }) => Number(number.match(/\d+$/)[0]);

/** The invoices and credit notes of the database's one roastery, by kind. */
export async function selectDocuments({ db, tables }) {
  const { id } = await db
    .selectFrom("roasteries")
    .select("id")
    .executeTakeFirst();
  return {
    invoices: await selectRecords(db, tables.invoices, id),
    creditNotes: await selectRecords(db, tables.creditNotes, id),
  };
}

/** Leaves a restored numbering as an admin who has all `documents` on paper does. */
export async function confirmNumbering({ db }, documents) {
  await lockNumberings(db);
  const { rows } =
    await sql`select invoices, credit_notes from numberings`.execute(db);
  const fields = { isLocked: false };
  for (const kind of DOCUMENT_KINDS.filter(
    (name) => documents[name].length > 0,
  )) {
    const series = rows[0][kind];
    const next = Math.max(...documents[kind].map(getCount)) + 1;
    fields[kind] = JSON.stringify(continueAt(series, series.prefix + next));
  }
  await db.updateTable("numberings").set(fields).execute();
}

/** Only a number that the restore lost can be missing, and none names another document. */
function listNumberProblems(kind, documents, earlierDocuments) {
  const earlierByCount = new Map(
    earlierDocuments.map((item) => [getCount(item), item]),
  );
  const counts = new Set([
    ...documents.map(getCount),
    ...earlierByCount.keys(),
  ]);
  const hasGap =
    counts.size > 0 && Math.max(...counts) - Math.min(...counts) >= counts.size;
  function describeChange(document) {
    const earlier = earlierByCount.get(getCount(document)) ?? document;
    const changes = Object.entries(pickDocumentContent(earlier))
      .filter(([field, value]) => !isDeepStrictEqual(value, document[field]))
      .map(([field, value]) => [field, value, document[field]]);
    return (
      changes.length > 0 &&
      `${document.number} names two documents: ${JSON.stringify(changes)}`
    );
  }
  return [
    hasGap && `${kind} numbers have a gap`,
    ...documents.map(describeChange),
  ];
}

function findBalanceProblem({ id, number, grossTotal, balance }, records) {
  const credits = records.findBy("creditNotes", "invoiceId", id);
  const allocations = records
    .list("payments")
    .filter(({ reversedAt }) => !reversedAt)
    .flatMap((payment) => payment.allocations)
    .filter(({ invoiceId }) => invoiceId === id);
  const total = sumDecimals([
    balance,
    ...credits.map((creditNote) => creditNote.grossTotal),
    ...allocations.map(({ amount }) => amount),
  ]);
  return !total.eq(grossTotal) && `${number} does not add up`;
}

export const listInvoiceInconsistencies = (records, earlierDocuments) =>
  [
    ...DOCUMENT_KINDS.flatMap((kind) =>
      listNumberProblems(kind, records.list(kind), earlierDocuments[kind]),
    ),
    ...records
      .list("invoices")
      .map((invoice) => findBalanceProblem(invoice, records)),
  ].filter(Boolean);
