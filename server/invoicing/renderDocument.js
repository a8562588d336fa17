import {
  describeExemption,
  DOCUMENT_TITLES,
  formatLineQuantity,
  listShownTaxes,
} from "@drumside/domain/invoicing/documentText.js";
import { formatPoNumber } from "@drumside/domain/orders/orderIdentity.js";
import { createDocumentDateFormat } from "@drumside/domain/values/createFormat.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import { createMoneyFormat } from "./createMoneyFormat.js";
import {
  buildSection,
  buildTable,
  buildTotals,
  listPaymentLines,
  renderLetter,
} from "./letterLayout.js";

function listFacts(
  { number, date, dueDate, invoiceNumber, invoiceDate, orders },
  formatDate,
) {
  const order = orders.length === 1 ? orders[0] : {};
  return [
    ["Number", number, { isBold: true }],
    ["Date", formatDate(date)],
    ["Due", formatDate(dueDate)],
    ["For invoice", invoiceNumber],
    ["Invoice date", formatDate(invoiceDate)],
    ["Order", order.number],
    ["Your PO", order.poNumber],
    ["Shipped", formatDate(order.shipDate)],
  ];
}

function listColumns(document, formatMoney) {
  const hasDiscount = ({ discountAmount }) => isPositive(discountAmount);
  return [
    {
      title: "Item",
      width: "*",
      isText: true,
      getText: (line) => line.description,
    },
    { title: "Qty", getText: formatLineQuantity },
    { title: "Price", getText: (line) => formatMoney(line.unitPrice) },
    document.lines.some(hasDiscount) && {
      title: "Discount",
      getText: (line) =>
        hasDiscount(line) ? formatMoney(`-${line.discountAmount}`) : "",
    },
    listShownTaxes(document).length > 0 && {
      title: "Tax",
      getText: (line) => `${line.taxRatePct}%`,
    },
    { title: "Amount", getText: (line) => formatMoney(line.netAmount) },
  ].filter(Boolean);
}

/** The lines, under a heading for each order if there are several. */
function listItems({ orders, lines }, formatDate) {
  if (orders.length === 1) return lines;
  return orders.flatMap(({ id, number, poNumber, shipDate }) => {
    const parts = [
      number,
      `shipped ${formatDate(shipDate)}`,
      poNumber && `your ${formatPoNumber(poNumber)}`,
    ];
    return [
      { heading: parts.filter(Boolean).join(", ") },
      ...lines.filter(({ orderId }) => orderId === id),
    ];
  });
}

function listTotals(kind, document, formatMoney) {
  const taxRows = listShownTaxes(document).map(
    ({ ratePct, netAmount, taxAmount }) => [
      `Tax ${ratePct}% on ${formatMoney(netAmount)}`,
      formatMoney(taxAmount),
    ],
  );
  return [
    ["Before tax", taxRows.length > 0 && formatMoney(document.netTotal)],
    ...taxRows,
    [
      kind === "invoices" ? "Total" : "Total credited",
      formatMoney(document.grossTotal),
      { isBold: true, fontSize: 12 },
    ],
  ];
}

const listPaymentTerms = ({ dueDate, number, seller }, formatDate) => [
  `Please pay by ${formatDate(dueDate)}, quoting ${number}.`,
  ...listPaymentLines(seller),
];

/** Resolves to the PDF of an invoice or a credit note. It shows nothing that can change. */
export function renderDocument(kind, document) {
  const { number, issuedAt, seller, buyer, exemption, note } = document;
  const formatMoney = createMoneyFormat(document);
  const formatDate = createDocumentDateFormat(document);
  const heading = DOCUMENT_TITLES[kind];
  const letter = {
    heading,
    title: `${heading} ${number}`,
    createdAt: issuedAt,
    seller,
    buyer,
    facts: listFacts(document, formatDate),
  };
  return renderLetter(letter, (text) => [
    buildTable(
      text,
      listColumns(document, formatMoney),
      listItems(document, formatDate),
    ),
    {
      ...buildTotals(text, listTotals(kind, document, formatMoney)),
      unbreakable: true,
    },
    buildSection(text, "Tax", [exemption && describeExemption(exemption)]),
    kind === "invoices"
      ? buildSection(text, "Payment", listPaymentTerms(document, formatDate))
      : buildSection(text, "Reason", [note]),
  ]);
}
