import PaymentSheet from "../../invoices/PaymentSheet.js";
import { createSheetOpener } from "./openers.js";

// A change that needs a connection is corrected on its own form, and one that is
// sent again after a restore must stay as it was.
export const INVOICING_EDITORS = {
  setNextNumbers: null,
  issueInvoice: null,
  creditInvoice: null,
  createAccountingExport: null,
  payInvoice: createSheetOpener(PaymentSheet, "invoiceId"),
  payInvoices: createSheetOpener(PaymentSheet, "customerId"),
  refundInvoice: createSheetOpener(PaymentSheet, "invoiceId"),
  reversePayment: null,
};

/** Opens `billingOpener` for an edit of `billingFields`, which the other form lacks. */
export function createBillingAwareOpener(opener, billingFields, billingOpener) {
  return (context) =>
    Object.keys(context.change.payload).some((field) => field in billingFields)
      ? billingOpener(context)
      : opener(context);
}
