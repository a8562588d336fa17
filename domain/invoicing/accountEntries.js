import { compareStrings } from "../values/collections.js";
import { Big } from "../values/decimal.js";
import { isZero, negateAmount } from "./amounts.js";
import { getDocumentTitle } from "./kinds.js";

export function getPaymentTitle({ amount }) {
  if (isZero(amount)) return "Credit used";
  return Big(amount).lt(0) ? "Refund" : "Payment";
}

const ENTRY_BUILDERS = {
  invoices: (invoice) => ({
    title: `Invoice ${getDocumentTitle(invoice)}`,
    amount: invoice.grossTotal,
    createdAt: invoice.issuedAt,
  }),
  creditNotes: (creditNote) => ({
    title: `Credit note ${getDocumentTitle(creditNote)}`,
    amount: negateAmount(creditNote.grossTotal),
    createdAt: creditNote.issuedAt,
  }),
  payments: (payment) => ({
    title: getPaymentTitle(payment),
    amount: negateAmount(payment.amount),
    createdAt: payment.createdAt,
  }),
};

/**
 * Invoices, credit notes and payments as `{id, kind, record, date, title, amount}`
 * entries, from the oldest. `amount` is what an entry adds to the debt.
 */
export function listAccountEntries(recordsByKind) {
  return Object.entries(ENTRY_BUILDERS)
    .flatMap(([kind, buildEntry]) =>
      (recordsByKind[kind] ?? []).map((record) => ({
        id: record.id,
        kind,
        record,
        date: record.date,
        ...buildEntry(record),
      })),
    )
    .sort(
      (left, right) =>
        compareStrings(left.date, right.date) ||
        compareStrings(left.createdAt, right.createdAt) ||
        compareStrings(left.title, right.title),
    );
}
