import CustomerAccountScreen from "../../screens/invoices/Account/CustomerAccountScreen.js";
import AccountingExportScreen from "../../screens/invoices/Accounting/AccountingExportScreen.js";
import CreditNoteDetailScreen from "../../screens/invoices/Detail/CreditNoteDetailScreen.js";
import CreditNoteEditorScreen from "../../screens/invoices/Detail/CreditNoteEditorScreen.js";
import InvoiceDetailScreen from "../../screens/invoices/Detail/InvoiceDetailScreen.js";
import InvoiceListScreen from "../../screens/invoices/InvoiceListScreen.js";
import InvoicesScreen from "../../screens/invoices/Overview/InvoicesScreen.js";
import InvoiceOrderScreen from "../../screens/invoices/Run/InvoiceOrderScreen.js";
import InvoiceRunScreen from "../../screens/invoices/Run/InvoiceRunScreen.js";
import CustomerBillingScreen from "../../screens/invoices/Settings/CustomerBillingScreen.js";
import InvoiceSettingsScreen from "../../screens/invoices/Settings/InvoiceSettingsScreen.js";

export const INVOICE_ROUTES = {
  Invoices: { component: InvoicesScreen, path: "invoices" },
  InvoiceList: { component: InvoiceListScreen, path: "invoices/all" },
  InvoiceRun: { component: InvoiceRunScreen, path: "invoices/ready" },
  InvoiceSettings: {
    component: InvoiceSettingsScreen,
    path: "invoices/settings",
  },
  AccountingExport: {
    component: AccountingExportScreen,
    path: "invoices/export",
  },
  InvoiceDetail: {
    component: InvoiceDetailScreen,
    path: "invoices/:invoiceId",
  },
  CreditNoteEditor: {
    component: CreditNoteEditorScreen,
    path: "invoices/:invoiceId/credit",
  },
  CreditNoteDetail: {
    component: CreditNoteDetailScreen,
    path: "credit-notes/:creditNoteId",
  },
  InvoiceOrder: {
    component: InvoiceOrderScreen,
    path: "orders/:orderId/invoice",
  },
  CustomerAccount: {
    component: CustomerAccountScreen,
    path: "customers/:customerId/account",
  },
  CustomerBilling: {
    component: CustomerBillingScreen,
    path: "customers/:customerId/billing",
  },
};
