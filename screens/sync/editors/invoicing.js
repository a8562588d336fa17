export const INVOICING_EDITORS = {
  setNextNumbers: null,
  issueInvoice: null,
  creditInvoice: null,
  payInvoice: null,
  payInvoices: null,
  refundInvoice: null,
  reversePayment: null,
  createAccountingExport: null,
};
