export const INVOICE_ROUTES = {
  Invoices: {
    getComponent: () =>
      require("../../screens/invoices/Overview/InvoicesScreen.js").default,
    path: "invoices",
  },
  InvoiceList: {
    getComponent: () =>
      require("../../screens/invoices/InvoiceListScreen.js").default,
    path: "invoices/all",
  },
  InvoiceRun: {
    getComponent: () =>
      require("../../screens/invoices/Run/InvoiceRunScreen.js").default,
    path: "invoices/ready",
  },
  InvoiceSettings: {
    getComponent: () =>
      require("../../screens/invoices/Settings/InvoiceSettingsScreen.js")
        .default,
    path: "invoices/settings",
  },
  AccountingExport: {
    getComponent: () =>
      require("../../screens/invoices/Accounting/AccountingExportScreen.js")
        .default,
    path: "invoices/export",
  },
  InvoiceDetail: {
    getComponent: () =>
      require("../../screens/invoices/Detail/InvoiceDetailScreen.js").default,
    path: "invoices/:invoiceId",
  },
  CreditNoteEditor: {
    getComponent: () =>
      require("../../screens/invoices/Detail/CreditNoteEditorScreen.js")
        .default,
    path: "invoices/:invoiceId/credit",
  },
  CreditNoteDetail: {
    getComponent: () =>
      require("../../screens/invoices/Detail/CreditNoteDetailScreen.js")
        .default,
    path: "credit-notes/:creditNoteId",
  },
  InvoiceOrder: {
    getComponent: () =>
      require("../../screens/invoices/Run/InvoiceOrderScreen.js").default,
    path: "orders/:orderId/invoice",
  },
  CustomerAccount: {
    getComponent: () =>
      require("../../screens/invoices/Account/CustomerAccountScreen.js")
        .default,
    path: "customers/:customerId/account",
  },
  CustomerBilling: {
    getComponent: () =>
      require("../../screens/invoices/Settings/CustomerBillingScreen.js")
        .default,
    path: "customers/:customerId/billing",
  },
};
