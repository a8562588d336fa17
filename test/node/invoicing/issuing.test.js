import assert from "node:assert/strict";
import { test } from "node:test";
import { updateCustomer } from "@drumside/domain/customers/customer.js";
import { mergeCustomer } from "@drumside/domain/customers/mergeCustomer.js";
import { issueInvoice } from "@drumside/domain/invoicing/issueInvoice.js";
import { setNextNumbers } from "@drumside/domain/invoicing/numbering.js";
import { createInvoicePreviewer } from "@drumside/domain/invoicing/previewInvoice.js";
import {
  groupReadyOrders,
  listReadyOrders,
} from "@drumside/domain/invoicing/readyOrders.js";
import {
  advanceOrder,
  undoAdvance,
} from "@drumside/domain/orders/fulfillmentCommands.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import { updateRoastery } from "@drumside/domain/team/roastery.js";
import {
  pickDocumentContent,
  SELLER_BILLING,
  setUpInvoicing,
} from "../../support/invoicing.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const openRoastery = (settings) =>
  setUpInvoicing(createMemoryRoastery(), settings);

const getTotals = ({ netTotal, taxTotal, grossTotal }) => [
  netTotal,
  taxTotal,
  grossTotal,
];

const getSettings = ({ records, id }) => records.get("roasteries", id);

const listReady = (roastery) =>
  listReadyOrders(roastery.records.list("orders"), getSettings(roastery));

test("tax is rounded once for each rate", async () => {
  const roastery = await openRoastery();
  const line = { taxRatePct: 19, qty: 1, unitPrice: "0.35" };

  const invoice = await roastery.addInvoice({
    lines: [line, line, line, { taxRatePct: "7.0", qty: 1, unitPrice: "895" }],
  });

  assert.deepEqual(invoice.taxes, [
    { ratePct: "7", netAmount: "895.00", taxAmount: "62.65" },
    { ratePct: "19", netAmount: "1.05", taxAmount: "0.20" },
  ]);
});

test("tax is on the amount after a discount", async () => {
  const roastery = await openRoastery();

  const invoice = await roastery.addInvoice({
    lines: [{ taxRatePct: 10, discountAmount: "20" }],
  });

  assert.deepEqual(getTotals(invoice), ["80.00", "8.00", "88.00"]);
});

test("an order that was packed short is billed as it was packed", async () => {
  const roastery = await openRoastery();
  const { id: productId } = await roastery.addProduct();
  const order = await roastery.addConfirmedOrder({
    lines: [{ productId, qty: 4, unitPrice: "10", discountAmount: "4" }],
    fulfillment: "picking",
  });
  const packed = [{ lineId: order.lines[0].id, qty: 3, remainder: "drop" }];
  await roastery.runCommand(advanceOrder, { id: order.id, packed });
  await roastery.runCommand(advanceOrder, { id: order.id });

  const { lines, netTotal } = await roastery.invoiceOrders([order]);

  assert.deepEqual([lines[0].qty, netTotal], [3, "27.00"]);
});

test("with no rates there is no tax to show", async () => {
  const { taxes, taxTotal } = await (await openRoastery()).addInvoice();

  assert.deepEqual([taxes, taxTotal], [[], "0.00"]);
});

test("an exempt customer pays no tax, and the invoice says why", async () => {
  const roastery = await openRoastery();
  const { id: customerId } = await roastery.addCustomer({
    taxExemption: "resale",
    taxExemptionNote: "Permit 12",
  });

  const invoice = await roastery.addInvoice({
    customerId,
    lines: [{ taxRatePct: 7 }],
  });

  assert.equal(invoice.taxTotal, "0.00");
  assert.deepEqual(invoice.exemption, { reason: "resale", note: "Permit 12" });
});

test("reverse charge needs the customer's tax number", async () => {
  const roastery = await openRoastery();
  const customer = await roastery.addCustomer({
    taxExemption: "reverseCharge",
  });

  await assert.rejects(roastery.addInvoice({ customerId: customer.id }), {
    message: /needs the tax number of Harbour Deli/,
  });
});

test("the due date follows the customer's terms", async () => {
  const roastery = await openRoastery({ paymentTermsDays: 7 });
  const { id: customerId } = await roastery.addCustomer({
    paymentTermsDays: 30,
  });

  const invoices = [
    await roastery.addInvoice({ customerId, date: "2026-01-31" }),
    await roastery.addInvoice({ date: "2026-01-31" }),
  ];

  assert.deepEqual(
    invoices.map(({ dueDate }) => dueDate),
    ["2026-03-02", "2026-02-07"],
  );
});

test("an order is not billed twice, and the refusal uses no number", async () => {
  const roastery = await openRoastery();
  const order = await roastery.addShippedOrder();
  await roastery.invoiceOrders([order]);

  await assert.rejects(roastery.invoiceOrders([order]), {
    code: "already_invoiced",
  });

  assert.equal((await roastery.addInvoice()).number, "INV-0002");
});

test("an order that is listed twice is billed once", async () => {
  const roastery = await openRoastery();
  const order = await roastery.addShippedOrder();

  assert.equal(
    (await roastery.invoiceOrders([order, order])).netTotal,
    "100.00",
  );
});

test("orders of two customers make no invoice", async () => {
  const roastery = await openRoastery();
  const orders = [
    await roastery.addShippedOrder(),
    await roastery.addShippedOrder(),
  ];

  await assert.rejects(roastery.invoiceOrders(orders), {
    code: "several_customers",
  });
});

test("an order that has not shipped makes no invoice", async () => {
  const roastery = await openRoastery();
  const order = await roastery.addConfirmedOrder({ fulfillment: "packed" });

  await assert.rejects(roastery.invoiceOrders([order]), {
    code: "not_shipped",
  });
});

test("an invoiced order cannot be stepped back", async () => {
  const roastery = await openRoastery();
  const order = await roastery.addShippedOrder();
  await roastery.invoiceOrders([order]);

  await assert.rejects(
    roastery.runCommand(undoAdvance, {
      id: order.id,
      undoOf: order.history.at(-1).clientId,
    }),
    { code: "order_invoiced" },
  );
});

test("paid, imported and earlier orders are not offered", async () => {
  const roastery = await openRoastery();
  await roastery.addShippedOrder({ at: "2026-01-15T09:00:00Z" });
  await roastery.addShippedOrder({ isPaid: true });
  const imported = await roastery.addShippedOrder();
  roastery.records.put("orders", {
    ...imported,
    history: imported.history.map((entry) => ({ ...entry, userId: null })),
  });
  const { id } = await roastery.addShippedOrder();

  assert.deepEqual(
    listReady(roastery).map((order) => order.id),
    [id],
  );
});

test("a run has one invoice for each order, or for each month of a monthly customer", async () => {
  const roastery = await openRoastery({ invoicingFrom: "2026-01-01" });
  const monthly = await roastery.addCustomer({ billingCycle: "month" });
  const other = await roastery.addCustomer();
  for (const date of ["2026-01-05", "2026-01-20", "2026-02-02"]) {
    for (const { id: customerId } of [monthly, other]) {
      await roastery.addShippedOrder({ customerId, at: `${date}T09:00:00Z` });
    }
  }

  const groups = groupReadyOrders(
    { records: roastery.records, roastery: getSettings(roastery) },
    listReady(roastery),
  );

  assert.deepEqual(
    groups.map(({ month, orders }) => `${month} ${orders.length}`).sort(),
    ["2026-01 2", "2026-02 1", "null 1", "null 1", "null 1"],
  );
});

test("edits and a merge leave an issued invoice as it was", async () => {
  const roastery = await openRoastery();
  const invoice = await roastery.addInvoice({ lines: [{ taxRatePct: 7 }] });
  const { customerId, lines } = invoice;
  const { runCommand } = roastery;

  await runCommand(updateProduct, {
    id: lines[0].productId,
    name: "New",
    taxRatePct: 19,
  });
  await runCommand(updateCustomer, {
    id: customerId,
    name: "New",
    taxExemption: "resale",
  });
  await runCommand(updateRoastery, {
    id: roastery.id,
    billing: { ...SELLER_BILLING, legalName: "New" },
  });
  const kept = await roastery.addCustomer({ name: "Kept" });
  await runCommand(mergeCustomer, { id: customerId, keptCustomerId: kept.id });

  assert.deepEqual(
    pickDocumentContent(roastery.records.get("invoices", invoice.id)),
    pickDocumentContent(invoice),
  );
});

test("a merge moves invoices, credit notes and payments to the kept customer", async () => {
  const roastery = await openRoastery();
  const invoice = await roastery.addInvoice();
  await roastery.addPayment(invoice, "10");
  await roastery.addCreditNote(invoice);
  const kept = await roastery.addCustomer();

  await roastery.runCommand(mergeCustomer, {
    id: invoice.customerId,
    keptCustomerId: kept.id,
  });

  for (const kind of ["invoices", "creditNotes", "payments"]) {
    assert.equal(roastery.records.list(kind)[0].customerId, kept.id, kind);
  }
});

const DUTCH_CUSTOMER = {
  billing: { legalName: "Kade BV", countryCode: "NL", taxId: "NL123456789B01" },
  taxExemption: "reverseCharge",
  paymentTermsDays: 30,
  billingCycle: "month",
};

/** The customer with `keptFields`, after DUTCH_CUSTOMER was merged into it. */
async function mergeDutchCustomer(keptFields) {
  const { addCustomer, saveRecord } = createMemoryRoastery();
  const { id: keptCustomerId } = await addCustomer(keptFields);
  const { id } = await addCustomer(DUTCH_CUSTOMER);
  return saveRecord(mergeCustomer, { id, keptCustomerId });
}

test("a merge carries terms and an exemption along with the billing details", async () => {
  const kept = await mergeDutchCustomer({});

  assert.deepEqual(
    [kept.taxExemption, kept.paymentTermsDays, kept.billingCycle],
    ["reverseCharge", 30, "month"],
  );
});

test("a customer with billing details of its own takes no exemption in a merge", async () => {
  const kept = await mergeDutchCustomer({ billing: { countryCode: "DE" } });

  assert.equal(kept.taxExemption, null);
});

test("numbers continue from the one that an admin gives", async () => {
  const roastery = await openRoastery();
  await roastery.runCommand(setNextNumbers, { invoiceNumber: "2026/099" });

  const invoices = [await roastery.addInvoice(), await roastery.addInvoice()];

  assert.deepEqual(
    invoices.map(({ number }) => number),
    ["2026/099", "2026/100"],
  );
});

for (const invoiceNumber of ["INV-0001", "INV-0003"]) {
  test(`after INV-0001 the next number cannot be ${invoiceNumber}`, async () => {
    const roastery = await openRoastery();
    await roastery.addInvoice();

    await assert.rejects(
      roastery.runCommand(setNextNumbers, { invoiceNumber }),
      {
        message: /The next free one is INV-0002/,
      },
    );
  });
}

test("without a restore, nobody can supply an invoice's content", async () => {
  const roastery = await openRoastery();
  const order = await roastery.addShippedOrder();
  const copy = await setUpInvoicing(roastery.createCopy());
  const issued = await copy.invoiceOrders([order]);

  await assert.rejects(
    roastery.runCommand(issueInvoice, { orderIds: [order.id], issued }),
    {
      code: "not_restored",
    },
  );
});

test("only the first invoice warns that no tax rate is set", async () => {
  const roastery = await setUpInvoicing(createMemoryRoastery());
  const { records } = roastery;
  const order = await roastery.addShippedOrder();
  function listWarnings() {
    const context = {
      records,
      roastery: records.get("roasteries", roastery.id),
    };
    return createInvoicePreviewer(context)(
      [order],
      order.shippedAt.slice(0, 10),
    ).warnings.join();
  }
  assert.match(listWarnings(), /No tax is charged/);

  await roastery.addInvoice();

  assert.doesNotMatch(listWarnings(), /No tax is charged/);
});
