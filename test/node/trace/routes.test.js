import assert from "node:assert/strict";
import { test } from "node:test";
import Papa from "papaparse";
import { readPdfPages } from "../../support/pdf.js";
import { getMarchTime, ROAST_DATE } from "../../support/roastingScenario.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await getSharedServer();

/** 7.5 + 2.5 kg of green give 8 kg, of which 6 kg were delivered long ago. */
async function createDeliveredBlend(orderFields) {
  const roastery = await createTestRoastery(server);
  const lot = await roastery.addLot({ code: "BRA-1" });
  const otherLot = await roastery.addLot({ code: "ETH-1" });
  const { id: productId } = await roastery.addCoffee([lot, otherLot]);
  const batch = await roastery.addRoast({
    productId,
    inputs: [
      { lotId: lot.id, kg: "7.5" },
      { lotId: otherLot.id, kg: "2.5" },
    ],
    roastedKg: "8",
    roastDate: ROAST_DATE,
  });
  const customer = await roastery.addCustomer({
    name: "=Café Łódź",
    email: "cafe@roastery.test",
    address: "12 Quay Street",
  });
  const order = await roastery.addConfirmedOrder({
    customerId: customer.id,
    lines: [{ productId, qty: 6, unitPrice: "20", grind: "Filter" }],
    fulfillment: "delivered",
    at: getMarchTime(31),
    ...orderFields,
  });
  return {
    roastery,
    client: await roastery.createClient(),
    lot,
    batch,
    customer,
    order,
  };
}

async function fetchCsvRows(client, path) {
  const { body } = await client.get(path);
  return Papa.parse(body, { header: true, skipEmptyLines: true }).data;
}

async function fetchSlipPages(client, orders) {
  const response = await fetch(`${server.url}/packing-slips`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${client.tokens.token}`,
      "content-type": "application/json",
    },
    body: JSON.stringify({ orderIds: orders.map(({ id }) => id) }),
  });
  return readPdfPages(await response.arrayBuffer());
}

test("a roast runs over HTTP with only the required fields", async () => {
  const roastery = await createTestRoastery(server);
  const client = await roastery.createClient();
  const { id: lotId } = await roastery.addLot();
  const post = async (path, body) =>
    (await client.post(path, body)).body.records;
  const { products } = await post("/products", {
    name: "Huila",
    sku: "H",
    unitPrice: 30,
    unit: "kg",
  });
  const { productionOrders } = await post("/production-orders", {
    productId: products[0].id,
    lotId,
    targetKg: 10,
    roastDate: ROAST_DATE,
  });
  const path = `/production-orders/${productionOrders[0].id}`;
  assert.equal(
    (await post(`${path}/start`)).productionOrders[0].state,
    "roasting",
  );
  const { lots, roastedStock } = await post(`${path}/complete`, {
    inputs: [{ lotId, kg: 12 }],
    roastedKg: 10.2,
  });
  assert.deepEqual(
    [lots[0].onHandKg, roastedStock[0].onHandKg, roastedStock[0].roastDate],
    ["48.000", "10.200", ROAST_DATE],
  );
});

test("a batch and a packed order are stored as their commands answered", async () => {
  const { roastery, batch, order } = await createDeliveredBlend();
  const { productId, inputs } = batch;
  const nextBatch = await roastery.addRoast({
    productId,
    inputs,
    roastedKg: "8.5",
  });
  assert.deepEqual(
    await roastery.getRecord("roastedStock", nextBatch.id),
    nextBatch,
  );
  assert.deepEqual(await roastery.getRecord("orders", order.id), order);
});

test("a lot's trace reaches orders that devices no longer hold", async () => {
  const { roastery, client, lot, batch, order, customer } =
    await createDeliveredBlend();
  await roastery.addConfirmedOrder({ fulfillment: "packed" });
  const { records } = (await client.get(`/lots/${lot.id}/trace`)).body;
  assert.deepEqual(
    [...records.roastedStock, ...records.orders, ...records.customers].map(
      ({ id }) => id,
    ),
    [batch.id, order.id, customer.id],
  );
});

test("a lot's balance accounts for its share of a blend", async () => {
  const { client, lot } = await createDeliveredBlend();
  const rows = await fetchCsvRows(client, `/lots/${lot.id}/trace.csv`);
  const balance = rows.filter(
    (row) => row.Section.endsWith("balance") && row["Lot kg"] !== "0.000",
  );
  assert.deepEqual(
    Object.fromEntries(balance.map((row) => [row.Item, row["Lot kg"]])),
    {
      "Opening stock": "60.000",
      "Roasted in batches": "-7.500",
      "Packed in orders": "4.500",
      "On the shelf": "1.500",
      "Roast loss": "1.500",
    },
  );
});

test("a lot's CSV holds the customer's contact as text", async () => {
  const { client, lot } = await createDeliveredBlend();
  const [row] = await fetchCsvRows(client, `/lots/${lot.id}/trace.csv`);
  assert.deepEqual(
    [row.Customer, row["E-mail"]],
    ["'=Café Łódź", "cafe@roastery.test"],
  );
});

test("an order traces back to each lot of its blend", async () => {
  const { client, order } = await createDeliveredBlend();
  const rows = await fetchCsvRows(client, `/orders/${order.id}/trace.csv`);
  assert.deepEqual(
    rows.map((row) => [row.Lot, row["Roasted kg"]]),
    [
      ["BRA-1", "4.500"],
      ["ETH-1", "1.500"],
    ],
  );
});

test("another roastery gets no trace and no packing slip", async () => {
  const { lot, order } = await createDeliveredBlend();
  const client = await (await createTestRoastery(server)).createClient();
  const responses = [
    await client.get(`/lots/${lot.id}/trace`),
    await client.get(`/orders/${order.id}/trace.csv`),
    await client.post("/packing-slips", { orderIds: [order.id] }),
  ];
  assert.deepEqual(
    responses.map(({ status }) => status),
    [404, 404, 404],
  );
});

test("each packing slip has its address, grind, roast date and note", async () => {
  const { roastery, client, order } = await createDeliveredBlend({
    note: "Back door",
  });
  const pages = await fetchSlipPages(client, [
    order,
    await roastery.addConfirmedOrder(),
  ]);
  assert.equal(pages.length, 2);
  assert.match(
    pages[0].text,
    /SO-1001.*Café Łódź.*12 Quay Street.*6 kg.*Filter.*30 Mar 2025.*Back door/s,
  );
});

test("a slip gives a coffee that is sold by the pound in pounds", async () => {
  const roastery = await createTestRoastery(server, { weightUnit: "lb" });
  const { id: productId } = await roastery.addCoffee([], { unit: "lb" });
  const order = await roastery.addConfirmedOrder({
    lines: [{ productId, qty: 5, unitPrice: "14" }],
  });
  const [slip] = await fetchSlipPages(await roastery.createClient(), [order]);
  assert.match(slip.text, /5 lb.*Guji Natural/s);
});

test("a long note continues on the next page of the slip", async () => {
  const { client, order } = await createDeliveredBlend({
    note: `${"Line\n".repeat(60)}Last line`,
  });
  const pages = await fetchSlipPages(client, [order]);
  assert.match(pages[1].text, /SO-1001, continued.*Last line/s);
});

test("a batch that devices no longer hold is looked up by its number", async () => {
  const { client, batch } = await createDeliveredBlend();
  const { body } = await client.get("/lookup?code=b-0001");
  assert.deepEqual([body.type, body.id], ["batch", batch.id]);
});

test("a batch is found by its coffee and roast date", async () => {
  const { client, batch } = await createDeliveredBlend();
  async function findIds(roastDate) {
    const query = `productId=${batch.productId}&roastDate=${roastDate}`;
    const { body } = await client.get(`/batches?${query}`);
    return body.records.roastedStock.map(({ id }) => id);
  }
  assert.deepEqual(await findIds(ROAST_DATE), [batch.id]);
  assert.deepEqual(await findIds("2025-03-29"), []);
});

test("a batch's CSV says who probably received it", async () => {
  const { client, batch, order } = await createDeliveredBlend();
  const rows = await fetchCsvRows(client, `/batches/${batch.id}/trace.csv`);
  assert.deepEqual(
    rows.map((row) => [row.Order, row.Certainty]),
    [[order.number, "Probably received"]],
  );
});
