import { compareTexts } from "../records/comparators.js";
import { compareStrings } from "../values/collections.js";
import { countDaysBetween, findLatestTime } from "../values/dates.js";
import { Big, isPositive } from "../values/decimal.js";
import { isZero, subtractAmounts, sumAmounts } from "./amounts.js";

/** `invoice` with `changes` to its `paidTotal` or `creditedTotal`, and the new balance. */
export function updateBalance(invoice, changes, at) {
  const { grossTotal, paidTotal, creditedTotal } = { ...invoice, ...changes };
  return {
    ...invoice,
    ...changes,
    balance: subtractAmounts(grossTotal, Big(paidTotal).plus(creditedTotal)),
    updatedAt: findLatestTime([invoice.updatedAt, at]),
  };
}

/** An open invoice is owed, or has a negative balance, which is the customer's credit. */
export const isInvoiceOpen = ({ balance }) => !isZero(balance);

export const isOverdue = ({ balance, dueDate }, today) =>
  dueDate < today && isPositive(balance);

export const getCreditableQty = (invoice, line) =>
  line.qty - (invoice.creditedLines[line.id]?.qty ?? 0);

export const isFullyCredited = (invoice) =>
  invoice.lines.every((line) => getCreditableQty(invoice, line) === 0);

export function getInvoiceState(invoice, today) {
  if (isOverdue(invoice, today)) return "overdue";
  if (isPositive(invoice.balance)) {
    return isPositive(invoice.paidTotal) ? "partPaid" : "unpaid";
  }
  if (isInvoiceOpen(invoice)) return "inCredit";
  return isFullyCredited(invoice) ? "credited" : "paid";
}

export function summarizeBalances(invoices, today) {
  const overdueInvoices = invoices.filter((item) => isOverdue(item, today));
  return {
    owed: sumAmounts(invoices, "balance"),
    overdue: sumAmounts(overdueInvoices, "balance"),
  };
}

/** The server will number pending documents after the others, in the order of issue. */
export const compareOldestFirst = (left, right) =>
  compareStrings(left.date, right.date) ||
  Number(!left.number) - Number(!right.number) ||
  (left.number
    ? compareTexts(left.number, right.number)
    : compareStrings(left.issuedAt, right.issuedAt));

/** By days past the due date. */
export const AGE_BANDS = [
  { field: "notDue", label: "Not yet due", maxDays: 0 },
  { field: "days1To30", label: "1–30 days late", maxDays: 30 },
  { field: "days31To60", label: "31–60 days late", maxDays: 60 },
  { field: "days61To90", label: "61–90 days late", maxDays: 90 },
  { field: "daysOver90", label: "Over 90 days late", maxDays: Infinity },
];

/** The sum of `{balance, dueDate}` items in each age band on `date`. Credit is never late. */
export function sumByAge(items, date) {
  function findBand(item) {
    const dayCount = isOverdue(item, date)
      ? countDaysBetween(item.dueDate, date)
      : 0;
    return AGE_BANDS.find(({ maxDays }) => dayCount <= maxDays);
  }
  return Object.fromEntries(
    AGE_BANDS.map((band) => [
      band.field,
      sumAmounts(
        items.filter((item) => findBand(item) === band),
        "balance",
      ),
    ]),
  );
}
