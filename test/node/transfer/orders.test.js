import assert from "node:assert/strict";
import { test } from "node:test";
import { createTransferRoastery, listRefusals } from "../../support/imports.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();

const HEADER = "Order,Date,Customer,SKU,Qty,Price,Status";
const createRow = (number, status = "") =>
  `${number},2025-03-04,Harbour Deli,P,5,3.885,${status}`;

async function createRoastery() {
  const roastery = await createTransferRoastery(server, {
    timeZone: "Pacific/Auckland",
  });
  await roastery.addCustomer({ code: "C" });
  await roastery.addProduct({ sku: "P" });
  const { id: customerId } = await roastery.addCustomer({ name: "Alba" });
  return {
    ...roastery,
    importOrders: (rows, options) =>
      roastery.importFile("orders", [HEADER, ...rows], {
        answers: { "unitPrice.decimal": "point" },
        ...options,
      }),
    issueNumber: async () => (await roastery.addDraft({ customerId })).number,
    async listNumbers() {
      const orders = await roastery.listRecords("orders");
      return orders.map(({ number }) => number).sort();
    },
  };
}

test("an order keeps its number, day and price, and arrives as delivered", async () => {
  const roastery = await createRoastery();
  await roastery.importOrders([createRow("0042")]);
  const [order] = await roastery.listRecords("orders");
  const noon = "2025-03-03T23:00:00.000Z";
  assert.deepEqual(order, {
    ...order,
    number: "0042",
    total: "19.43",
    status: "confirmed",
    fulfillment: "delivered",
    version: 1,
    createdAt: noon,
    updatedAt: noon,
    shippedAt: noon,
    allocations: [],
  });
});

const HISTORIES = {
  Delivered: ["created", "confirmed", "shipped", "delivered"],
  Shipped: ["created", "confirmed", "shipped"],
  Open: ["created", "confirmed"],
  Draft: ["created"],
  Canceled: ["created", "cancelled"],
};

for (const [status, expected] of Object.entries(HISTORIES)) {
  test(`the status "${status}" gives the history ${expected.join(", ")}`, async () => {
    const roastery = await createRoastery();
    await roastery.importOrders([createRow("1", status)]);
    const [{ history }] = await roastery.listRecords("orders");
    assert.deepEqual(
      history.map(({ event }) => event),
      expected,
    );
  });
}

test("rows that repeat or leave out the order's cells are one order", async () => {
  const roastery = await createRoastery();
  await roastery.importOrders([createRow("1"), ",,,P,1,40", createRow("1")]);
  const orders = await roastery.listRecords("orders");
  assert.deepEqual(
    orders.map(({ total }) => total),
    ["78.86"],
  );
});

test("skipping a bad line skips its whole order", async () => {
  const roastery = await createRoastery();
  const rows = [createRow("1"), "1,,,X,1,40", createRow("2")];
  const report = await roastery.importOrders(rows, { skipsInvalid: true });
  assert.match(listRefusals(report)[0], /^3: Product “X” is not among/);
  assert.deepEqual(await roastery.listNumbers(), ["2"]);
});

test("a name that two customers share is asked about", async () => {
  const roastery = await createRoastery();
  await roastery.addCustomer({ name: "Harbour Deli" });
  const report = await roastery.importOrders([createRow("1")]);
  assert.match(report.questions.at(-1).message, /name of several customers/);
});

test("an import never changes an existing order", async () => {
  const roastery = await createRoastery();
  await roastery.importOrders([createRow("1")]);
  const report = await roastery.importOrders([createRow("1"), ",,,P,1,40"]);
  assert.match(listRefusals(report)[0], /1 already exists/);
});

test("a roastery's first number follows its imported ones", async () => {
  const roastery = await createRoastery();
  await roastery.importOrders([createRow("SO-1050")]);
  await roastery.importOrders([createRow("SO-1060"), createRow("SO-1001")]);
  assert.equal(await roastery.issueNumber(), "SO-1061");
});

test("once numbers are issued, imported ones cause no collision and no gap", async () => {
  const roastery = await createRoastery();
  await roastery.issueNumber();
  await roastery.importOrders([createRow("SO-1001"), createRow("SO-1002")]);
  await roastery.issueNumber();
  assert.deepEqual(await roastery.listNumbers(), [
    "SO-1001",
    "SO-1001-OLD",
    "SO-1002",
    "SO-1002-OLD",
  ]);
});

test("a renamed order is recognised after its old number was issued", async () => {
  const roastery = await createRoastery();
  await roastery.issueNumber();
  await roastery.importOrders([createRow("SO-1002")]);
  await roastery.issueNumber();
  const { counts } = await roastery.importOrders([createRow("SO-1002")]);
  assert.equal(counts.unchanged, 1);
});
