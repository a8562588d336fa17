import { compareIds } from "../records/comparators.js";
import { compareStrings } from "../values/collections.js";
import { END_OF_TIME } from "../values/dates.js";
import { compareOldestFirst, isInvoiceOpen } from "./balances.js";

const compareNewestFirst = (left, right) => compareOldestFirst(right, left);

export const getDocumentTitle = ({ number }) => number ?? "Number pending";

export const describeInvoice = (records, id) =>
  records.get("invoices", id)?.number ?? "an invoice";

/** The kinds whose records follow their customer into a merge. */
export const CUSTOMER_ACCOUNT_KINDS = ["invoices", "creditNotes", "payments"];

export const INVOICING_KINDS = {
  invoices: {
    noun: "invoice",
    audience: "user",
    loadsAfterStart: true,
    compare: compareNewestFirst,
    computedKeys: {
      retentionKey: (invoice) =>
        isInvoiceOpen(invoice) ? END_OF_TIME : invoice.updatedAt,
    },
    childTables: { lines: ["invoice_lines", "invoice_id"] },
  },
  creditNotes: {
    noun: "credit note",
    audience: "user",
    loadsAfterStart: true,
    compare: compareNewestFirst,
    computedKeys: { retentionKey: ({ updatedAt }) => updatedAt },
    childTables: { lines: ["credit_note_lines", "credit_note_id"] },
  },
  payments: {
    noun: "payment",
    audience: "user",
    loadsAfterStart: true,
    compare: (left, right) =>
      compareStrings(right.date, left.date) ||
      compareStrings(right.createdAt, left.createdAt),
    computedKeys: { retentionKey: ({ updatedAt }) => updatedAt },
    childTables: { allocations: ["payment_allocations", "payment_id"] },
  },
  numberings: { noun: "numbering", audience: "server", compare: compareIds },
  accountingExports: {
    noun: "accounting export",
    audience: "server",
    compare: compareIds,
  },
  exportMarks: { noun: "export mark", audience: "server", compare: compareIds },
};
