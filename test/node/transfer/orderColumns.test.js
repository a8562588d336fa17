import assert from "node:assert/strict";
import { test } from "node:test";
import {
  listQuestionIds,
  listRefusals,
  parseTestFile,
} from "../../support/imports.js";
import { APRIL, createReportRoastery } from "../../support/reportRoastery.js";
import { startServerForFile } from "../../support/startServerForFile.js";

const server = await startServerForFile();
const today = new Date().toISOString().slice(0, 10);

/** Imports one order of 30 March, for a coffee that is sold by the kg. */
async function importOrder(headers, cells, options) {
  const roastery = await createReportRoastery(server);
  const report = await roastery.importFile(
    "orders",
    [`Order,Date,Customer,SKU,${headers}`, `1,2025-03-30,DELI,GUJI,${cells}`],
    options,
  );
  const [order] = await roastery.listRecords("orders");
  return { roastery, report, order };
}

test("a sale stays in its month of shipping through import and export", async () => {
  const { roastery } = await importOrder(
    "Qty,Price,Shipped on",
    "10,5,2025-04-02",
  );
  const copy = await createReportRoastery(server);
  await copy.importFile("orders", await roastery.exportFile("orders"));
  const { totals } = await copy.fetchReport("sales-by-customer", APRIL);
  assert.equal(totals.total, "50.00");
});

test("the ship date of an open order is its due date", async () => {
  const { order } = await importOrder(
    "Qty,Price,Status,Ship date",
    "10,5,open,2999-01-01",
  );
  assert.deepEqual([order.dueDate, order.shippedAt], ["2999-01-01", null]);
});

for (const [header, cell, answers = {}] of [
  ["Discount", "20%"],
  ["Discount %", "0.2", { "discount.scale": "fraction" }],
  ["Discount %", "20"],
  ["Discount", "€10"],
  ["Discount (EUR)", "-10"],
]) {
  test(`${cell} under ${header} takes 10.00 off 10 × 5.00`, async () => {
    const { order } = await importOrder(`Qty,Price,${header}`, `10,5,${cell}`, {
      answers,
    });
    assert.equal(order.total, "40.00");
  });
}

test("a discount without a unit is asked about", async () => {
  const { report } = await importOrder("Qty,Price,Discount", "10,5,20");
  assert.deepEqual(
    [report.status, report.questions[0].id],
    ["incomplete", "discount.basis"],
  );
});

test("a quantity in pounds is refused for a coffee that is sold by the kg", async () => {
  const { report } = await importOrder("Qty (lb),Price", "10,5");
  assert.match(listRefusals(report)[0], /not sold by the lb/);
});

test("headers in kg are accepted for a coffee that is sold by the kg", async () => {
  const { order } = await importOrder("Qty (kg),Price per kg", "10,5");
  assert.equal(order.total, "50.00");
});

test("the user decides whether an order that is due in the future is open", async () => {
  const { order } = await importOrder("Qty,Price,Due date", "10,5,2999-01-01", {
    answers: { "fulfillment.default": "unfulfilled" },
  });
  assert.equal(order.fulfillment, "unfulfilled");
});

test("a recent order without the ship date that others have is asked about", async () => {
  const { questions } = await parseTestFile("orders", [
    "Order,Date,Date shipped",
    `1,${today},${today}`,
    `2,${today},`,
  ]);
  assert.match(questions[0].message, /such as 2, are not marked as shipped/);
});

for (const [header, cell, expectedIds] of [
  ["Delivery date", "", ["fulfillment.default"]],
  ["Delivery date", "2025-03-30", []],
  ["Shipped on", "", ["fulfillment.default"]],
  ["Status", "Confirmed", ["fulfillment.default"]],
  ["Shipped?", "No", []],
]) {
  test(`today's order with "${cell}" under ${header} asks [${expectedIds}]`, async () => {
    const file = await parseTestFile("orders", [
      `Order,Date,${header}`,
      `1,${today},${cell}`,
    ]);
    assert.deepEqual(listQuestionIds(file), expectedIds);
  });
}

for (const [header, cell, field, expected] of [
  ["Cancelled at", "2025-03-31", "status", "cancelled"],
  ["Cancelled,Total", "Yes,0", "status", "cancelled"],
  ["Fulfillment Status", "restocked", "status", "cancelled"],
  [
    "Financial Status,Fulfillment",
    "refunded,unfulfilled",
    "status",
    "cancelled",
  ],
  ["Financial Status", "voided", "status", "cancelled"],
  ["Financial Status", "partially_refunded", "status", "confirmed"],
  ["Shipped?", "No", "fulfillment", "unfulfilled"],
  ["Shipped", "10", "fulfillment", "delivered"],
  ["Shipped", "2025-04-02", "shippedAt", "2025-04-02T10:00:00.000Z"],
  ["VAT,Amount", "3.50,53.50", "total", "50.00"],
  ["VAT,Amount", "7%,53.50", "total", "50.00"],
  ["Total", "58", "total", "50.00"],
  ["Total (kg)", "10", "total", "50.00"],
  ["Discount %,Amount", "12.5,43.80", "total", "43.80"],
  ["Discount %,Discount amount", "10,5", "total", "45.00"],
]) {
  test(`${cell} under ${header} gives 10 × 5.00 the ${field} ${expected}`, async () => {
    const { order } = await importOrder(`Qty,Price,${header}`, `10,5,${cell}`);
    assert.equal(order[field], expected);
  });
}

test("a last row of sums without a label is a totals row", async () => {
  const { totalsRows } = await parseTestFile(
    "orders",
    "Order,Qty,Price,Amount\n1,2,10,20\n,2,,20",
  );
  assert.deepEqual(
    totalsRows.map(({ rowNumber }) => rowNumber),
    [3],
  );
});

for (const [header, cell, expectedRefusal] of [
  ["Size", "250 g", /has the size per kg, not 250 g/],
  ["Discount Amount", "8", /cannot be shared out/],
  ["Line discount (€),Order discount", "5,20", /cannot be shared out/],
  ["Amount", "40", /is not quantity × unit price/],
  ["Delivered", "4", /is not the whole quantity/],
  ["Status,Shipped?", "Open,Yes", /contradicts the status/],
  ["Total", "40", /is less than quantity × unit price/],
]) {
  test(`${cell} under ${header} refuses 10 kg at 5.00`, async () => {
    const { report } = await importOrder(`Qty,Price,${header}`, `10,5,${cell}`);
    assert.match(listRefusals(report)[0], expectedRefusal);
  });
}

test("importing an order again with another status says that it is kept", async () => {
  const { roastery } = await importOrder("Qty,Price,Status", "10,5,open");
  const { notices } = await roastery.importFile("orders", [
    "Order,Date,Customer,SKU,Qty,Price,Status",
    "1,2025-03-30,DELI,GUJI,10,5,cancelled",
  ]);
  assert.match(notices[0].message, /keeps its status/);
});

test("an order can be delivered before its due date", async () => {
  const { order } = await importOrder(
    "Qty,Price,Status,Due date",
    "10,5,delivered,2999-01-01",
  );
  assert.equal(order.fulfillment, "delivered");
});
