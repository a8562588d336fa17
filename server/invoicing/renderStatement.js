import { isZero } from "@drumside/domain/invoicing/amounts.js";
import { AGE_BANDS } from "@drumside/domain/invoicing/balances.js";
import { createDocumentDateFormat } from "@drumside/domain/values/createFormat.js";
import { createMoneyFormat } from "./createMoneyFormat.js";
import {
  buildSection,
  buildTable,
  buildTotals,
  listPaymentLines,
  renderLetter,
} from "./letterLayout.js";

/** Resolves to the PDF of what `readStatement` returns. */
export function renderStatement(statement) {
  const { period, seller, buyer, openingBalance, closingBalance } = statement;
  const formatMoney = createMoneyFormat(statement);
  const formatDate = createDocumentDateFormat(statement);
  const columns = [
    {
      title: "Date",
      width: 70,
      isText: true,
      getText: (row) => formatDate(row.date) ?? "",
    },
    { title: "Item", width: "*", isText: true, getText: (row) => row.title },
    {
      title: "Due",
      width: 70,
      getText: (row) => formatDate(row.dueDate) ?? "",
    },
    {
      title: "Amount",
      getText: (row) => (row.amount ? formatMoney(row.amount) : ""),
    },
    { title: "Balance", getText: (row) => formatMoney(row.balance) },
  ];
  const openingRow = {
    date: period.from,
    title: "Brought forward",
    balance: openingBalance,
  };
  const totals = [
    ...AGE_BANDS.filter(({ field }) => !isZero(statement.ages[field])).map(
      ({ field, label }) => [label, formatMoney(statement.ages[field])],
    ),
    ["Balance", formatMoney(closingBalance), { isBold: true, fontSize: 12 }],
  ];
  const letter = {
    heading: "Statement",
    title: `Statement to ${formatDate(period.to)}`,
    createdAt: Date.now(),
    seller,
    buyer,
    facts: [
      ["From", formatDate(period.from)],
      ["To", formatDate(period.to)],
    ],
  };
  return renderLetter(letter, (text) => [
    buildTable(text, columns, [openingRow, ...statement.rows]),
    { ...buildTotals(text, totals), unbreakable: true },
    buildSection(
      text,
      "Open invoices",
      statement.openInvoices.map(
        ({ number, dueDate, balance }) =>
          `${number}, due ${formatDate(dueDate)}: ${formatMoney(balance)}`,
      ),
    ),
    buildSection(text, "Payment", listPaymentLines(seller)),
  ]);
}
