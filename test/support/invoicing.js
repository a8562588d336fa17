import { creditInvoice } from "@drumside/domain/invoicing/creditInvoice.js";
import { issueInvoice } from "@drumside/domain/invoicing/issueInvoice.js";
import { payInvoice } from "@drumside/domain/invoicing/payments.js";
import { updateRoastery } from "@drumside/domain/team/roastery.js";

export const SELLER_BILLING = {
  legalName: "Test Roasters GmbH",
  street: "Lindenstraße 12",
  postcode: "10969",
  city: "Berlin",
  region: null,
  countryCode: "DE",
  taxId: "DE123456789",
};

/** Turns invoicing on in a test or memory `roastery`, and adds builders to it. */
export async function setUpInvoicing(roastery, settings) {
  const { saveRecord } = roastery;
  await saveRecord(updateRoastery, {
    id: roastery.id,
    billing: SELLER_BILLING,
    ...settings,
  });

  /** Each of `lines` may have the `taxRatePct` of a new product. */
  async function addShippedOrder({ lines = [{}], ...fields } = {}) {
    const orderLines = [];
    for (const { taxRatePct, productId, ...line } of lines) {
      orderLines.push({
        productId: productId ?? (await roastery.addProduct({ taxRatePct })).id,
        qty: 2,
        unitPrice: "50.00",
        ...line,
      });
    }
    return roastery.addConfirmedOrder({
      ...fields,
      lines: orderLines,
      fulfillment: "shipped",
    });
  }

  const invoiceOrders = (orders, fields) =>
    saveRecord(issueInvoice, {
      orderIds: orders.map(({ id }) => id),
      ...fields,
    });

  return {
    ...roastery,
    addShippedOrder,
    invoiceOrders,
    addInvoice: async ({ date, ...orderFields } = {}) =>
      invoiceOrders([await addShippedOrder(orderFields)], { date }),
    addCreditNote: (invoice, fields) =>
      saveRecord(creditInvoice, { invoiceId: invoice.id, ...fields }),
    addPayment: (invoice, amount, fields) =>
      saveRecord(payInvoice, { invoiceId: invoice.id, amount, ...fields }),
  };
}

const CHANGEABLE_FIELDS = [
  "seq",
  "customerId",
  "creditedLines",
  "creditedTaxes",
  "creditedTotal",
  "paidTotal",
  "balance",
  "mail",
  "updatedAt",
];

/** What may never change about an issued invoice or credit note. */
export const pickDocumentContent = (document) =>
  Object.fromEntries(
    Object.entries(document).filter(
      ([field]) => !CHANGEABLE_FIELDS.includes(field),
    ),
  );
