import { isInvoiceOpen } from "@drumside/domain/invoicing/balances.js";
import { listCreditableItems } from "@drumside/domain/invoicing/draftCreditNote.js";
import { findBillingObstacle } from "@drumside/domain/invoicing/readyOrders.js";
import { setUpInvoicing } from "../../support/invoicing.js";

const SHIPPED_ORDER_COUNT = 8;

/** Random steps ship too few orders to keep the generators below busy. */
export async function prepareInvoicing(roastery) {
  const { addShippedOrder } = await setUpInvoicing(roastery);
  const { id: customerId } = await roastery.addCustomer();
  const { id: productId } = await roastery.addProduct({ taxRatePct: "7" });
  const lines = [{ productId, qty: 9, unitPrice: "3.885" }];
  for (let index = 0; index < SHIPPED_ORDER_COUNT; index++) {
    await addShippedOrder({ customerId, lines });
  }
}

const isCreditable = (invoice) => listCreditableItems(invoice).length > 0;

const drawAmount = ({ drawInteger }) => (drawInteger(1, 9000) / 100).toFixed(2);

export const INVOICING_GENERATORS = {
  setNextNumbers: ({ pickItem }) => ({
    invoiceNumber: pickItem([undefined, "INV-0001", "INV-0003"]),
  }),

  issueInvoice: ({ pickRecord }) => ({
    orderIds: [pickRecord("orders", (order) => !findBillingObstacle(order)).id],
  }),

  creditInvoice({ pickRecord, pickItem, drawBoolean, drawInteger }) {
    const invoice = pickRecord("invoices", isCreditable);
    if (drawBoolean(0.3)) return { invoiceId: invoice.id, billsAgain: true };
    const { lineId, qty } = pickItem(listCreditableItems(invoice));
    return {
      invoiceId: invoice.id,
      lines: [{ lineId, qty: drawInteger(1, qty) }],
      returnsToShelf: drawBoolean(0.5),
    };
  },

  payInvoice: (context) => ({
    invoiceId: context.pickRecord("invoices").id,
    amount: drawAmount(context),
  }),

  payInvoices(context) {
    const { id, customerId } = context.pickRecord("invoices", isInvoiceOpen);
    const other = context.pickRecord(
      "invoices",
      (invoice) => invoice.customerId === customerId,
    );
    return {
      customerId,
      invoiceIds: [id, other.id],
      amount: drawAmount(context),
    };
  },

  refundInvoice({ pickRecord }) {
    const invoice = pickRecord("invoices", ({ balance }) =>
      balance.startsWith("-"),
    );
    return { invoiceId: invoice.id, amount: invoice.balance.slice(1) };
  },

  reversePayment: ({ pickRecord }) => ({ id: pickRecord("payments").id }),

  createAccountingExport({ pickRecord, drawBoolean }) {
    const { id, date } = pickRecord("invoices");
    return {
      format: "xero",
      from: date,
      to: date,
      invoiceIds: [id],
      includesExported: drawBoolean(0.5),
    };
  },
};
