import { createAccountingExport } from "./accountingExport.js";
import { creditInvoice } from "./creditInvoice.js";
import { issueInvoice } from "./issueInvoice.js";
import { setNextNumbers } from "./numbering.js";
import {
  payInvoice,
  payInvoices,
  refundInvoice,
  reversePayment,
} from "./payments.js";

export const INVOICING_COMMANDS = [
  setNextNumbers,
  issueInvoice,
  creditInvoice,
  payInvoice,
  payInvoices,
  refundInvoice,
  reversePayment,
  createAccountingExport,
];
