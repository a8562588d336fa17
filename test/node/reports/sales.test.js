import assert from "node:assert/strict";
import { test } from "node:test";
import {
  advanceOrder,
  undoAdvance,
} from "@drumside/domain/orders/fulfillmentCommands.js";
import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { REPORT_NAMES } from "../../../server/reports/reports.js";
import { setUpInvoicing } from "../../support/invoicing.js";
import {
  APRIL,
  createReportRoastery,
  FEBRUARY,
  MARCH,
} from "../../support/reportRoastery.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();
const MID_MARCH = "2025-03-15T10:00:00Z";

async function fetchTotals(roastery, periods) {
  const reports = await Promise.all(
    periods.map((period) => roastery.fetchReport("sales-by-customer", period)),
  );
  return reports.map(({ totals }) => totals.total);
}

for (const timeZone of ["Europe/Berlin", "CET"]) {
  test(`March in ${timeZone} starts at winter midnight and ends at summer midnight`, async () => {
    const roastery = await createReportRoastery(server, timeZone);
    await roastery.addSale("1", "2025-02-28T23:59:59.999+01:00");
    await roastery.addSale("20", "2025-03-01T00:00:00+01:00");
    await roastery.addSale("300", "2025-03-31T23:59:59.999+02:00");
    await roastery.addSale("4000", "2025-04-01T00:00:00+02:00");
    assert.deepEqual(await fetchTotals(roastery, [FEBRUARY, MARCH, APRIL]), [
      "1.00",
      "320.00",
      "4000.00",
    ]);
  });
}

test("the chart counts all 25 hours of the day that clocks go back", async () => {
  const roastery = await createReportRoastery(server);
  await roastery.addSale("1", "2025-10-26T00:00:00+02:00");
  await roastery.addSale("20", "2025-10-26T23:59:00+01:00");
  await roastery.addSale("300", "2025-10-27T00:00:00+01:00");
  const period = { from: "2025-10-25", to: "2025-10-27" };
  const { series } = await roastery.fetchReport("sales-by-customer", period);
  assert.deepEqual(
    series.map(({ total }) => total),
    ["0.00", "21.00", "300.00"],
  );
});

test("drafts, unshipped orders and cancelled shipments are not sales", async () => {
  const roastery = await createReportRoastery(server);
  await roastery.addSale("1", MID_MARCH);
  await roastery.addDraft({ at: MID_MARCH });
  await roastery.addSale("20", MID_MARCH, { fulfillment: "packed" });
  const { id } = await roastery.addSale("300", MID_MARCH);
  await roastery.runCommand(cancelOrder, { id });
  assert.deepEqual(await fetchTotals(roastery, [MARCH]), ["1.00"]);
});

test("an order counts when it ships, not when it is taken or delivered", async () => {
  const roastery = await createReportRoastery(server);
  const { id } = await roastery.addSale("5", "2025-02-20T10:00:00Z", {
    fulfillment: "packed",
  });
  await roastery.runCommand(advanceOrder, { id, at: MID_MARCH });
  await roastery.runCommand(advanceOrder, { id, at: "2025-04-02T10:00:00Z" });
  assert.deepEqual(await fetchTotals(roastery, [FEBRUARY, MARCH, APRIL]), [
    "0.00",
    "5.00",
    "0.00",
  ]);
});

test("a shipment that is undone and repeated counts once, on its second date", async () => {
  const roastery = await createReportRoastery(server);
  const { id, history } = await roastery.addSale("5", MID_MARCH);
  await roastery.runCommand(undoAdvance, {
    id,
    undoOf: history.at(-1).clientId,
  });
  await roastery.runCommand(advanceOrder, { id, at: "2025-04-02T10:00:00Z" });
  assert.deepEqual(await fetchTotals(roastery, [MARCH, APRIL]), [
    "0.00",
    "5.00",
  ]);
});

test("imported orders count on the date in their file", async () => {
  const roastery = await createReportRoastery(server, "Pacific/Auckland");
  await roastery.importFile("orders", [
    "Order,Date,Customer,SKU,Quantity,Unit price,Status",
    "A1,2025-03-31,DELI,GUJI,3,12.50,delivered",
    "A2,2025-04-01,DELI,GUJI,1,40.00,shipped",
    "A3,2025-04-01,DELI,GUJI,1,99.00,cancelled",
  ]);
  assert.deepEqual(await fetchTotals(roastery, [MARCH, APRIL]), [
    "37.50",
    "40.00",
  ]);
});

test("a product's sales are a sum of rounded lines, and its weight is exact", async () => {
  const roastery = await createReportRoastery(server);
  const bag = await roastery.addProduct({ unit: "bag12oz" });
  const mug = await roastery.addProduct({ name: "Mug", isCoffee: false });
  const bagLine = { productId: bag.id, qty: 5, unitPrice: "3.885" };
  const mugLine = { productId: mug.id, qty: 2, unitPrice: "9" };
  await roastery.addSale(null, MID_MARCH, { lines: [bagLine, mugLine] });
  await roastery.addSale(null, MID_MARCH, { lines: [bagLine] });
  assert.deepEqual(
    await roastery.fetchRows("sales-by-product", MARCH, [
      "productName",
      "qty",
      "kg",
      "total",
    ]),
    [
      ["Guji Natural, 12 oz", 10, "3.401942775", "38.86"],
      ["Mug", 2, null, "18.00"],
    ],
  );
});

test("every report counts a sale after its discounts", async () => {
  const roastery = await createReportRoastery(server);
  const line = { productId: roastery.coffee.id, qty: 4, unitPrice: "10" };
  await roastery.addSale(null, MID_MARCH, {
    lines: [{ ...line, discountAmount: "4.01" }, line],
  });
  for (const name of ["sales-by-product", "sales-by-customer"]) {
    const { totals, rows } = await roastery.fetchReport(name, MARCH);
    assert.deepEqual([totals.total, rows[0].total], ["75.99", "75.99"], name);
  }
});

async function createCreditedSale(creditFields) {
  const roastery = await setUpInvoicing(await createReportRoastery(server), {
    invoicingFrom: MARCH.from,
  });
  const line = { productId: roastery.coffee.id, qty: 4, unitPrice: "10" };
  const order = await roastery.addSale(null, MID_MARCH, { lines: [line] });
  const invoice = await roastery.invoiceOrders([order]);
  const lines = [{ lineId: invoice.lines[0].id, qty: 1 }];
  await roastery.addCreditNote(invoice, { lines, ...creditFields });
  return roastery;
}

for (const [title, creditFields, expectedSales] of [
  ["after its credit notes", {}, "30.00"],
  [
    "whole if a corrected invoice will bill it again",
    { billsAgain: true, lines: undefined },
    "40.00",
  ],
]) {
  test(`sales and margin reports all count a sale ${title}`, async () => {
    const roastery = await createCreditedSale(creditFields);
    for (const name of REPORT_NAMES.filter((other) =>
      /^(sales|margin)/.test(other),
    )) {
      const { totals, series, rows } = await roastery.fetchReport(name, MARCH);
      const day = series.find(
        ({ from, to }) => from <= "2025-03-15" && to >= "2025-03-15",
      );
      assert.deepEqual(
        [totals, day, rows[0]].map(({ total, sales }) => total ?? sales),
        Array(3).fill(expectedSales),
        name,
      );
    }
  });
}

test("coffee that came back to the shelf was not sold", async () => {
  const roastery = await createCreditedSale({ returnsToShelf: true });
  assert.deepEqual(
    await roastery.fetchRows("sales-by-product", MARCH, ["qty", "kg"]),
    [[3, "3.000"]],
  );
});

test("a limit keeps the largest rows of customers and products, and all of the totals", async () => {
  const roastery = await createReportRoastery(server);
  const mug = await roastery.addProduct({ isCoffee: false });
  await roastery.addSale("5", MID_MARCH);
  await roastery.addSale(null, MID_MARCH, {
    lines: [{ productId: mug.id, qty: 1, unitPrice: "9" }],
  });
  const { totals, rows, hasMoreRows } = await roastery.fetchReport(
    "sales-by-customer-and-product",
    { ...MARCH, limit: 1 },
  );
  assert.deepEqual(
    [totals.total, rows.map(({ total }) => total), hasMoreRows],
    ["14.00", ["9.00"], true],
  );
});

test("the average order is rounded to a cent", async () => {
  const roastery = await createReportRoastery(server);
  await roastery.addSale("10.00", MID_MARCH);
  await roastery.addSale("10.05", MID_MARCH);
  const { totals } = await roastery.fetchReport("sales-by-product", MARCH);
  assert.deepEqual(totals, {
    orderCount: 2,
    total: "20.05",
    averageTotal: "10.03",
  });
});
