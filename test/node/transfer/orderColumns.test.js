import assert from "node:assert/strict";
import { test } from "node:test";
import { mergeCustomer } from "@drumside/domain/customers/mergeCustomer.js";
import { setCustomerPrice } from "@drumside/domain/customers/priceCommands.js";
import { listQuestionIds, listRefusals } from "../../support/imports.js";
import { APRIL, createReportRoastery } from "../../support/reportRoastery.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();
const today = new Date().toISOString().slice(0, 10);

const buildFile = (headers, ...rows) => [
  `Order,Date,Customer,SKU,${headers}`,
  ...rows.map((cells) => `1,2025-03-30,DELI,GUJI,${cells}`),
];

const previewRoastery = await createReportRoastery(server);

/** The open questions about a file, or else the amount and state or refusal of each order. */
async function previewOrders(file, answers) {
  const report = await previewRoastery.importFile("orders", file, {
    answers,
    isDryRun: true,
  });
  if (report.status === "incomplete") return listQuestionIds(report).join();
  const details = report.rows.added.map(({ detail }) =>
    detail.split(". ").at(-1),
  );
  return [...details, ...listRefusals(report)].join(" | ");
}

async function importOrders(file, answers) {
  const roastery = await createReportRoastery(server);
  const report = await roastery.importFile("orders", file, { answers });
  return { roastery, report, orders: await roastery.listRecords("orders") };
}

const FULL = "€50.00, delivered";
const TEN_OFF = "€40.00 after €10.00 off, delivered";

for (const [headers, cells, expected, answers] of [
  ["Discount", "20%", TEN_OFF],
  ["Discount", "€10", TEN_OFF],
  ["Discount", "20", "discount.basis"],
  ["Discount %", "0.2", "discount.scale"],
  ["Discount %", "0.2", TEN_OFF, { "discount.scale": "fraction" }],
  ["Discount (EUR)", "-10", TEN_OFF],
  ["Discount Amount", "10", TEN_OFF],
  ["Discount %,Discount amount", "20,10", TEN_OFF],
  ["Discount %,Amount", "12.5,43.80", "€43.80 after €6.20 off, delivered"],
  ["Line discount (€),Order discount", "3,7", "orderDiscount.scope"],
  [
    "Line discount (€),Order discount",
    "3,7",
    TEN_OFF,
    { "orderDiscount.scope": "adds" },
  ],
  ["Amount", "40", "lineTotal:differs"],
  ["Amount", "40", TEN_OFF, { "lineTotal:differs": "amount" }],
  ["Total", "40", "total:differs"],
  ["Total", "40", TEN_OFF, { "total:differs": "total" }],
  ["Total", "58", FULL],
  ["Total (kg)", "10", FULL],
  ["VAT,Amount", "3.50,53.50", FULL],
  ["VAT,Amount", "7%,53.50", FULL],
  ["VAT,Total", "25%,50", "tax.basis"],
  ["VAT,Total", "25%,50", "€40.00, delivered", { "tax.basis": "included" }],
  ["Shipping", "6", "€56.00, delivered"],
  ["Shipping", "Standard", FULL],
  ["Cancelled at", "2025-03-31", "€50.00, cancelled"],
  ["Cancelled,Total", "Yes,0", "€50.00, cancelled"],
  ["Financial Status", "voided", "€50.00, cancelled"],
  ["Shipped?", "No", "€50.00, open"],
  ["Shipped", "10", FULL],
  ["Status", "To roast", "status:To roast"],
  ["Status", "To roast", "€50.00, open", { "status:To roast": "unfulfilled" }],
  ["Due date", "2999-01-01", "fulfillment.default"],
  [
    "Due date",
    "2025-04-01",
    "€50.00, open",
    { "fulfillment.default": "unfulfilled" },
  ],
  ["Status,Due date", "delivered,2999-01-01", FULL],
  ["Size", "250 g", "productId:GUJI 250 g"],
  [
    "Status,Shipped?",
    "Open,Yes",
    "2: Shipped contradicts the status, unfulfilled. Leave one of the two columns out",
  ],
]) {
  test(`10 × 5.00 with ${cells} under ${headers} and ${JSON.stringify(answers ?? {})} gives ${expected}`, async () => {
    const file = buildFile(`Qty,Price,${headers}`, `10,5,${cells}`);
    assert.equal(await previewOrders(file, answers), expected);
  });
}

for (const [headers, rows, expected, answers] of [
  ["Qty (kg),Price per kg", ["10,5"], FULL],
  [
    "Qty (lb),Price",
    ["10,5"],
    "2: The row is by the lb, but this product is not sold by the lb",
  ],
  ["Qty,Amount", ["3,50"], FULL],
  ["Qty,Price,Status", ["6,5,Done", "4,5,Open"], "€50.00, open"],
  ["Qty,Total", ["3,20", "1,30"], FULL],
  ["Qty,Price", ["10,5", "1,-10"], TEN_OFF],
  ["Qty,Price", ["10,5", "1,"], "unitPrice:empty"],
  ["Qty,Price,Order discount", ["6,5,10", "4,5,10"], "orderDiscount.repeated"],
  [
    "Qty,Price,Order discount",
    ["6,5,10", "4,5,10"],
    TEN_OFF,
    { "orderDiscount.repeated": "once" },
  ],
  ["Qty,Price incl. VAT", ["10,5"], "tax.column", { "unitPrice.column": "6" }],
  [
    "Qty,Price incl. VAT",
    ["10,5"],
    "€40.00, delivered",
    { "unitPrice.column": "6", "tax.value": "25%", "tax.basis": "included" },
  ],
]) {
  test(`${rows.join(" and ")} under ${headers} with ${JSON.stringify(answers ?? {})} gives ${expected}`, async () => {
    assert.equal(
      await previewOrders(buildFile(headers, ...rows), answers),
      expected,
    );
  });
}

const buildDatedFile = (header, ...rows) => [
  `Order,Customer,SKU,Qty,Price,Date,${header}`,
  ...rows.map((cells, index) => `${index + 1},DELI,GUJI,10,5,${cells}`),
];

test("in a column of ticks, an empty cell is an open order", async () => {
  const file = buildDatedFile("Delivered", "2025-03-30,x", "2025-03-30,");
  assert.equal(await previewOrders(file), `${FULL} | €50.00, open`);
});

test("a recent order that is late is asked about", async () => {
  const file = buildDatedFile("Delivery date", `${today},2025-03-30`);
  assert.equal(await previewOrders(file), "fulfillment.default");
});

test("an old history beside open orders gets a question of its own", async () => {
  const file = buildDatedFile("Note", `${today},`, "2025-03-30,");
  const answers = { "fulfillment.default": "unfulfilled" };
  assert.equal(await previewOrders(file, answers), "fulfillment.older");
});

test("each unknown customer and product is asked about once", async () => {
  const file = [
    "Order,Date,Customer,Product,Qty,Price",
    ..."123"
      .split("")
      .map((number) => `${number},2025-03-30,Nord,Decaf 1kg,1,5`),
  ];
  assert.equal(
    await previewOrders(file),
    "customerId:Nord,productId:Decaf 1kg",
  );
});

for (const [answer, expected] of [
  ["GUJI", ["Guji Natural", "Guji Natural"]],
  ["create", ["Guji Natural", "Decaf"]],
  ["skip", ["Guji Natural"]],
]) {
  test(`an unknown product, answered "${answer}", gives the lines [${expected}]`, async () => {
    const file = [...buildFile("Qty,Price", "1,5"), ",,,Decaf 1kg,1,5"];
    const { roastery, orders } = await importOrders(file, {
      "productId:Decaf 1kg": answer,
    });
    const products = await Promise.all(
      orders[0].lines.map(({ productId }) =>
        roastery.getRecord("products", productId),
      ),
    );
    assert.deepEqual(
      products.map(({ name }) => name),
      expected,
    );
  });
}

test("rows without numbers and prices are one order a day, at the customer's price", async () => {
  const roastery = await createReportRoastery(server);
  const pair = {
    customerId: roastery.customer.id,
    productId: roastery.coffee.id,
  };
  await roastery.runCommand(setCustomerPrice, { ...pair, unitPrice: "21" });
  await roastery.importFile("orders", [
    "Date,Customer,Product,Qty",
    "2025-03-30,DELI,GUJI,5 kg",
    "2025-03-30,DELI,GUJI,1",
  ]);
  const orders = await roastery.listRecords("orders");
  assert.deepEqual(
    orders.map(({ number, netTotal }) => [number, netTotal]),
    [["DELI-250330", "126.00"]],
  );
});

test("two spellings of a customer on one day do not give two orders one number", async () => {
  const file = [
    "Date,Customer,Product,Qty",
    "2025-03-30,DELI,GUJI,1",
    "2025-03-30,Harbour Deli,GUJI,1",
  ];
  assert.match(
    await previewOrders(file),
    /3: DELI-250330 is in the file twice/,
  );
});

test("the code and the name of a merged customer find the one that was kept", async () => {
  const roastery = await createReportRoastery(server);
  const { id } = await roastery.addCustomer({
    code: "OLD",
    name: "Harbour Deli",
  });
  await roastery.runCommand(mergeCustomer, {
    id,
    keptCustomerId: roastery.customer.id,
  });
  await roastery.importFile("orders", [
    "Order,Date,Customer,SKU,Qty",
    "1,2025-03-30,OLD,GUJI,1",
    "2,2025-03-30,Harbour Deli,GUJI,1",
  ]);
  const orders = await roastery.listRecords("orders");
  assert.deepEqual(
    orders.map(({ customerId }) => customerId),
    [roastery.customer.id, roastery.customer.id],
  );
});

test("a discount leaves the unit price as it is", async () => {
  const { orders } = await importOrders(
    buildFile("Qty,Price,Discount", "700,8.99,33.33%"),
  );
  const [{ unitPrice, discountAmount }] = orders[0].lines;
  assert.deepEqual(
    [unitPrice, discountAmount, orders[0].netTotal],
    ["8.99", "2097.46", "4195.54"],
  );
});

test("a last row of sums without a label is a totals row", async () => {
  assert.equal(
    await previewOrders([
      ...buildFile("Qty,Price,Amount", "10,5,50"),
      ",,,,10,,50",
    ]),
    FULL,
  );
});

test("a sale stays in its month of shipping through import and export", async () => {
  const { roastery } = await importOrders(
    buildFile("Qty,Price,Shipped on", "10,5,2025-04-02"),
  );
  const copy = await createReportRoastery(server);
  await copy.importFile("orders", await roastery.exportFile("orders"));
  const { totals } = await copy.fetchReport("sales-by-customer", APRIL);
  assert.equal(totals.total, "50.00");
});

test("the ship date of an open order is its due date", async () => {
  const { orders } = await importOrders(
    buildFile("Qty,Price,Status,Ship date", "10,5,open,2999-01-01"),
  );
  assert.deepEqual(
    [orders[0].dueDate, orders[0].shippedAt],
    ["2999-01-01", null],
  );
});

test("importing an order again with another status says that it is kept", async () => {
  const { roastery } = await importOrders(
    buildFile("Qty,Price,Status", "10,5,open"),
  );
  const { notices } = await roastery.importFile(
    "orders",
    buildFile("Qty,Price,Status", "10,5,cancelled"),
  );
  assert.match(notices[0].message, /keeps its status/);
});
