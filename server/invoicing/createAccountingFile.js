import { compareOldestFirst } from "@drumside/domain/invoicing/balances.js";
import { requireRecord } from "@drumside/domain/records/guards.js";
import { createRecordSource } from "../records/createRecordSource.js";
import { formatAccountingCsv } from "./formatAccountingCsv.js";

/** The file of the accounting export `id`. */
export async function createAccountingFile(database, roasteryId, { id }) {
  const source = createRecordSource(database, roasteryId);
  await source.load("accountingExports", [id]);
  const accountingExport = requireRecord(source, "accountingExports", id);
  const { format, fromDate, toDate, invoiceIds, creditNoteIds } =
    accountingExport;
  const [[roastery], invoices, creditNotes] = await Promise.all([
    source.load("roasteries", [roasteryId]),
    source.load("invoices", invoiceIds),
    source.load("creditNotes", creditNoteIds),
  ]);
  const documents = [...invoices, ...creditNotes].sort(compareOldestFirst);
  const lines = documents.flatMap((document) => document.lines);
  await source.load(
    "products",
    lines.map(({ productId }) => productId),
  );
  // The accountant often names the codes only after the first invoices.
  const getAccountCode = ({ accountCode, productId }) =>
    accountCode ??
    source.get("products", productId)?.accountCode ??
    roastery.accountCode;
  const noun = invoices.length > 0 ? "invoices" : "credit-notes";
  return {
    fileName: `${format}-${noun}-${fromDate}-to-${toDate}-${id.slice(0, 4)}.csv`,
    content: formatAccountingCsv(accountingExport, documents, getAccountCode),
  };
}
