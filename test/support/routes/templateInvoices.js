import { updateCustomer } from "@drumside/domain/customers/customer.js";
import { createAccountingExport } from "@drumside/domain/invoicing/accountingExport.js";
import { SELLER_BILLING, setUpInvoicing } from "../invoicing.js";

const DATE = "2026-01-15";

/** An order to invoice, and an exported invoice that is partly credited and overpaid. */
export async function addTemplateInvoices(template, { customerId }, text) {
  const roastery = await setUpInvoicing(template, {
    billing: { ...SELLER_BILLING, legalName: text },
    invoicingFrom: DATE,
  });
  const { saveRecord } = roastery;
  await saveRecord(updateCustomer, {
    id: customerId,
    invoiceEmail: "accounts@customer.test",
  });
  const { id: productId } = await roastery.addProduct({
    sku: `${text}-CUP`,
    name: text,
    isCoffee: false,
  });
  const order = { customerId, lines: [{ productId, qty: 200 }] };
  await roastery.addShippedOrder(order);
  const invoice = await roastery.addInvoice({ ...order, date: DATE });
  await roastery.addCreditNote(invoice, {
    lines: [{ lineId: invoice.lines[0].id, qty: 1 }],
  });
  await roastery.addPayment(invoice, "20000");
  await roastery.runCommand(createAccountingExport, {
    format: "xero",
    from: DATE,
    to: DATE,
    invoiceIds: [invoice.id],
  });
}
