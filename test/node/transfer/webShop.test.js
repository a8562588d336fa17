import assert from "node:assert/strict";
import { test } from "node:test";
import { updateCustomer } from "@drumside/domain/customers/customer.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { isAwaitingPacking } from "@drumside/domain/orders/orderState.js";
import { reviseConfirmedOrder } from "@drumside/domain/orders/reviseCommand.js";
import {
  cancelOrder,
  confirmOrder,
} from "@drumside/domain/orders/statusCommands.js";
import fc from "fast-check";
import { formatCsvFile } from "../../../server/csv/formatCsv.js";
import { listQuestionIds } from "../../support/imports.js";
import { setUpInvoicing } from "../../support/invoicing.js";
import { createReportRoastery } from "../../support/reportRoastery.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();

const ROW = {
  Name: "#1001",
  "Financial Status": "paid",
  "Fulfillment Status": "unfulfilled",
  Subtotal: "",
  Shipping: "",
  Taxes: "",
  Total: "",
  "Discount Amount": "",
  "Refunded Amount": "",
  "Created at": "2025-03-02 10:00:00 -0500",
  "Lineitem quantity": "4",
  "Lineitem name": "Guji Natural",
  "Lineitem price": "10.00",
  "Lineitem sku": "GUJI",
  "Shipping Name": "Ada Example",
  "Shipping Address1": "2 Quay",
  "Shipping City": "Portland",
  "Shipping Zip": "'04101",
  "Cancelled at": "",
};

/** A Shopify export, each of whose rows differs from ROW in the given cells. */
const buildExport = (...rows) =>
  formatCsvFile([
    Object.keys(ROW),
    ...rows.map((cells) => Object.values({ ...ROW, ...cells })),
  ]);

async function importExport(...rows) {
  const roastery = await createReportRoastery(server);
  const report = await roastery.importFile("orders", buildExport(...rows));
  const [order] = await roastery.listRecords("orders");
  return { roastery, report, order };
}

test("an order belongs to the shop, is paid, and ships to its buyer", async () => {
  const { roastery, order } = await importExport({});
  const { name } = await roastery.getRecord("customers", order.customerId);
  assert.deepEqual(
    [name, order.isPaid, order.shipToName, order.shipToAddress],
    ["Shopify web shop", true, "Ada Example", "2 Quay\nPortland 04101"],
  );
});

test("an open order is demand for the roast plan", async () => {
  const { order } = await importExport({});
  assert.ok(isAwaitingPacking(order));
});

for (const [title, cells, expected] of [
  [
    "shipping is a line",
    { Shipping: "5", Total: "45" },
    ["10.00 - 0.00", "5.00 - 0.00"],
  ],
  [
    "a discount comes off the goods",
    { Subtotal: "36", Shipping: "5", "Discount Amount": "4", Total: "41" },
    ["10.00 - 4.00", "5.00 - 0.00"],
  ],
  [
    "free shipping comes off the shipping",
    { Subtotal: "40", Shipping: "5", "Discount Amount": "5", Total: "40" },
    ["10.00 - 0.00", "5.00 - 5.00"],
  ],
  ["tax on top is left out", { Taxes: "8", Total: "48" }, ["10.00 - 0.00"]],
  ["included tax is taken out", { Taxes: "8", Total: "40" }, ["8.00 - 0.00"]],
  [
    "a refund counts without its tax",
    { Taxes: "8", Total: "48", "Refunded Amount": "24" },
    ["10.00 - 20.00"],
  ],
  ["a tip is another charge", { Total: "42" }, ["10.00 - 0.00", "2.00 - 0.00"]],
]) {
  test(title, async () => {
    const { order } = await importExport(cells);
    assert.deepEqual(
      order.lines.map((line) => `${line.unitPrice} - ${line.discountAmount}`),
      expected,
    );
  });
}

const formatCents = (cents) => (cents / 100).toFixed(2);

const shopOrder = fc.record({
  lines: fc.array(
    fc.tuple(
      fc.integer({ min: 1, max: 900 }),
      fc.integer({ min: 100, max: 5000 }),
    ),
    { minLength: 1, maxLength: 4 },
  ),
  shipping: fc.nat(900),
  discountPct: fc.nat(100),
  taxPct: fc.nat(25),
  refundPct: fc.constantFrom(0, 33, 50),
  isTaxIncluded: fc.boolean(),
});

/** The `rows` that a shop exports for a generated order, and its expected `netTotal`. */
function exportOrder(order, index) {
  const number = `#${index}`;
  const goods = order.lines.reduce((sum, [qty, price]) => sum + qty * price, 0);
  const discount = Math.floor((goods * order.discountPct) / 100);
  const charged = goods - discount + order.shipping;
  const tax = Math.floor((charged * order.taxPct) / 100);
  const total = order.isTaxIncluded ? charged : charged + tax;
  const refund = Math.floor((total * order.refundPct) / 100);
  const netRefund = refund && Math.round((refund * (total - tax)) / total);
  const sums = {
    Shipping: formatCents(order.shipping),
    Taxes: formatCents(tax),
    Total: formatCents(total),
    "Discount Amount": formatCents(discount),
    "Refunded Amount": formatCents(refund),
  };
  const rows = order.lines.map(([qty, price], lineIndex) => ({
    Name: number,
    "Lineitem quantity": qty,
    "Lineitem price": formatCents(price),
    ...(lineIndex === 0 && sums),
  }));
  return { number, rows, netTotal: formatCents(total - tax - netRefund) };
}

const indexNetTotals = (orders) =>
  Object.fromEntries(orders.map(({ number, netTotal }) => [number, netTotal]));

test("any order comes to its total less tax and refund, to the cent", async () => {
  const exported = fc
    .sample(shopOrder, { seed: 19, numRuns: 150 })
    .map(exportOrder);
  const rows = exported.flatMap((order) => order.rows);
  const { roastery } = await importExport(...rows);
  const orders = await roastery.listRecords("orders");
  assert.deepEqual(indexNetTotals(orders), indexNetTotals(exported));
});

for (const [name, sku, expected] of [
  ["Guji Natural - 1kg / French Press", "GUJI", "French Press"],
  ["Guji Natural - Filter", "", "Filter"],
  ["Guji Natural - Whole Bean", "GUJI", null],
]) {
  test(`"${name}" has the grind ${expected}`, async () => {
    const { order } = await importExport({
      "Lineitem name": name,
      "Lineitem sku": sku,
    });
    assert.equal(order.lines[0].grind, expected);
  });
}

test("an option that may be a grind is asked about", async () => {
  const { report } = await importExport({
    "Lineitem name": "Guji Natural - Percolator",
  });
  assert.deepEqual(listQuestionIds(report), ["grind:Percolator"]);
});

test("a SKU whose product has another size than the line is asked about", async () => {
  const { report } = await importExport({
    "Lineitem name": "Guji Natural - 250g",
  });
  assert.deepEqual(listQuestionIds(report), ["productId:GUJI 250 g"]);
});

for (const [title, cells, expected] of [
  [
    "adds a new order",
    { Name: "#1002" },
    ["#1001 confirmed 40.00", "#1002 confirmed 40.00"],
  ],
  [
    "cancels what the shop cancelled",
    { "Cancelled at": "2025-03-03" },
    ["#1001 cancelled 40.00"],
  ],
  [
    "skips a known order",
    { "Lineitem quantity": "9" },
    ["#1001 confirmed 40.00"],
  ],
]) {
  test(`the next file ${title}`, async () => {
    const { roastery } = await importExport({});
    await roastery.importFile("orders", buildExport(cells));
    const orders = await roastery.listRecords("orders");
    const describeOrder = ({ number, status, total }) =>
      `${number} ${status} ${total}`;
    assert.deepEqual(orders.map(describeOrder).sort(), expected);
  });
}

/** The stock and its movements after `cancelOrders(roastery)` of two packed orders. */
async function readStockAfter(cancelOrders) {
  const roastery = await createReportRoastery(server);
  await roastery.recordRoast("12", "10", "2025-03-01T09:00:00Z");
  await roastery.importFile("orders", buildExport({}, { Name: "#1002" }));
  const orders = await roastery.listRecords("orders");
  for (const { id } of [...orders, ...orders]) {
    await roastery.runCommand(advanceOrder, { id });
  }
  await cancelOrders(roastery, orders);
  const [{ onHandKg }] = await roastery.listRecords("roastedStock");
  return [onHandKg, (await roastery.listRecords("movements")).length];
}

test("a packed order that the shop cancels returns its coffee, as one cancelled here does", async () => {
  const refunded = { "Financial Status": "refunded" };
  const file = buildExport(refunded, { ...refunded, Name: "#1002" });
  const [, movementCount] = await readStockAfter(({ runCommand }, orders) =>
    Promise.all(orders.map(({ id }) => runCommand(cancelOrder, { id }))),
  );
  const stock = await readStockAfter(({ importFile }) =>
    importFile("orders", file),
  );
  assert.deepEqual(stock, ["10.000", movementCount]);
});

test("an order that waited for its payment is confirmed by a later file", async () => {
  const { roastery, order } = await importExport({
    "Financial Status": "pending",
  });
  await roastery.importFile("orders", buildExport({}));
  const { status, isPaid } = await roastery.getRecord("orders", order.id);
  assert.deepEqual(
    [order.status, status, isPaid],
    ["draft", "confirmed", true],
  );
});

const REFUNDED_EXPORT = buildExport({ "Financial Status": "refunded" });

const listOrderField = async (roastery, field) =>
  (await roastery.listRecords("orders")).map((order) => order[field]);

/** Packs one unit of `order`, and resolves to the follow-up with the rest. */
async function packOneUnit({ runCommand }, { id, lines }) {
  await runCommand(advanceOrder, { id });
  const packed = [{ lineId: lines[0].id, qty: 1, remainder: "follow" }];
  return (await runCommand(advanceOrder, { id, packed })).orders[1];
}

test("the shop's cancellation reaches an order that was changed here", async () => {
  const { roastery, order } = await importExport({});
  const lines = [{ ...order.lines[0], grind: "Filter" }];
  await roastery.runCommand(reviseConfirmedOrder, { id: order.id, lines });
  await roastery.importFile("orders", REFUNDED_EXPORT);
  assert.deepEqual(
    await listOrderField(roastery, "status"),
    Array(2).fill("cancelled"),
  );
});

test("the shop's cancellation reaches follow-ups, packed or not", async () => {
  const { roastery, order } = await importExport({});
  await packOneUnit(roastery, await packOneUnit(roastery, order));
  await roastery.importFile("orders", REFUNDED_EXPORT);
  assert.deepEqual(
    await listOrderField(roastery, "status"),
    Array(3).fill("cancelled"),
  );
});

test("the shop's payment reaches an order that was confirmed here, and its follow-up", async () => {
  const { roastery, order } = await importExport({
    "Financial Status": "pending",
  });
  await roastery.runCommand(confirmOrder, { id: order.id });
  await packOneUnit(roastery, order);
  await roastery.importFile("orders", buildExport({}));
  assert.deepEqual(await listOrderField(roastery, "isPaid"), [true, true]);
});

const buildRefundExport = (amount) =>
  buildExport({
    "Financial Status": "partially_refunded",
    Taxes: "8",
    Total: "48",
    "Refunded Amount": amount,
  });

const sumNetTotals = async (roastery) =>
  (await roastery.listRecords("orders"))
    .filter(({ status }) => status === "confirmed")
    .reduce((sum, { netTotal }) => sum + Number(netTotal), 0);

test("a later part refund becomes a discount, without its tax", async () => {
  const { roastery, order } = await importExport({ Taxes: "8", Total: "48" });
  const { rows } = await roastery.importFile("orders", buildRefundExport("12"));
  const { lines, netTotal } = await roastery.getRecord("orders", order.id);
  assert.deepEqual(
    [lines[0].discountAmount, netTotal, rows.changed[0].detail],
    ["10.00", "30.00", "Refunded in the shop: €10.00 before tax"],
  );
});

for (const [title, amounts, expected] of [
  ["a refund that comes again counts once", ["12", "12"], 30],
  ["a second refund adds to the first", ["12", "18"], 25],
  ["an older file does not take a refund back", ["18", "12"], 25],
]) {
  test(title, async () => {
    const { roastery } = await importExport({});
    for (const amount of amounts) {
      await roastery.importFile("orders", buildRefundExport(amount));
    }
    assert.equal(await sumNetTotals(roastery), expected);
  });
}

test("a refund is shared between an order and its follow-up", async () => {
  const { roastery, order } = await importExport({});
  await packOneUnit(roastery, order);
  await roastery.importFile("orders", buildRefundExport("12"));
  const netTotals = await listOrderField(roastery, "netTotal");
  assert.deepEqual(netTotals.sort(), ["22.50", "7.50"]);
});

test("the refund for a bag that was not sent changes nothing", async () => {
  const { roastery, order } = await importExport({});
  const { id, lines } = order;
  await roastery.runCommand(advanceOrder, { id });
  const packed = [{ lineId: lines[0].id, qty: 3, remainder: "drop" }];
  await roastery.runCommand(advanceOrder, { id, packed });
  await roastery.importFile("orders", buildRefundExport("12"));
  assert.equal(await sumNetTotals(roastery), 30);
});

/** An order that was shipped and invoiced here before the shop's part refund. */
async function refundInvoicedOrder() {
  const { roastery, order } = await importExport({
    "Financial Status": "pending",
  });
  const { id } = order;
  for (const command of [confirmOrder, ...Array(3).fill(advanceOrder)]) {
    await roastery.runCommand(command, { id });
  }
  await (await setUpInvoicing(roastery)).invoiceOrders([order]);
  const report = await roastery.importFile("orders", buildRefundExport("12"));
  return { roastery, report };
}

test("the refund of an invoiced order asks for a credit note", async () => {
  const { report } = await refundInvoicedOrder();
  assert.deepEqual(
    report.notices.map(({ message }) => message),
    [
      "The shop refunded €10.00 before tax of #1001, which is invoiced. Give it a credit note, if it has none",
    ],
  );
});

test("an invoiced order keeps the amount of its invoice after a refund", async () => {
  const { roastery } = await refundInvoicedOrder();
  assert.equal(await sumNetTotals(roastery), 40);
});

test("an undo takes a refund back", async () => {
  const { roastery } = await importExport({});
  await roastery.undoImport(
    await roastery.importFile("orders", buildRefundExport("12")),
  );
  assert.equal(await sumNetTotals(roastery), 40);
});

test("an undo makes an order that the file confirmed a draft again", async () => {
  const { roastery } = await importExport({ "Financial Status": "pending" });
  await roastery.undoImport(
    await roastery.importFile("orders", buildExport({})),
  );
  assert.deepEqual(await listOrderField(roastery, "status"), ["draft"]);
});

test("an undo names an order that the file cancelled", async () => {
  const { roastery } = await importExport({});
  const { kept } = await roastery.undoImport(
    await roastery.importFile("orders", REFUNDED_EXPORT),
  );
  assert.deepEqual(kept, [
    { title: "Order #1001", reason: "A cancellation is final" },
  ]);
});

test("the shop keeps its customer when that is renamed", async () => {
  const { roastery, order } = await importExport({});
  await roastery.runCommand(updateCustomer, {
    id: order.customerId,
    name: "Online",
    code: "WEB",
  });
  await roastery.importFile("orders", buildExport({ Name: "#1002" }));
  const orders = await roastery.listRecords("orders");
  assert.deepEqual(
    orders.map(({ customerId }) => customerId),
    [order.customerId, order.customerId],
  );
});
