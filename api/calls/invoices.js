import { BULK_TIMEOUT_MS } from "../httpClient.js";

const PATHS_BY_KIND = { invoices: "/invoices", creditNotes: "/credit-notes" };

const expectField = (field) => ({
  timeout: BULK_TIMEOUT_MS,
  isExpectedBody: (body) => field in body,
});

/** `kind` is "invoices" or "creditNotes", and `period` is `{from, to}`. */
export function createInvoiceCalls({ get, post, fetchFile }) {
  return {
    fetchInvoiceNumbers: () =>
      get("/invoice-numbers", {}, expectField("invoiceNumber")),

    // Each of these three resolves to `{records}`.
    fetchReadyOrders: (before) =>
      get("/ready-to-invoice", { before }, expectField("records")),
    fetchInvoices: (period) => get("/invoices", period, expectField("records")),
    fetchInvoice: (id) => get(`/invoices/${id}`, {}, expectField("records")),

    fetchDocumentFile: (kind, id, extension) =>
      fetchFile({ url: `${PATHS_BY_KIND[kind]}/${id}.${extension}` }),
    fetchStatementFile: (customerId, period) =>
      fetchFile({
        url: `/customers/${customerId}/statement.pdf`,
        params: period,
      }),

    // Each of these two resolves to `{to, error}`.
    mailDocument: (kind, id) =>
      post(`${PATHS_BY_KIND[kind]}/${id}/mail`, {}, expectField("to")),
    mailStatement: (customerId, period) =>
      post(
        `/customers/${customerId}/statement/mail`,
        period,
        expectField("to"),
      ),

    fetchAccountingPlan: (query) =>
      get("/accounting-exports", query, expectField("files")),
    fetchAccountingFile: (id) =>
      fetchFile({ url: `/accounting-exports/${id}.csv` }),
  };
}
