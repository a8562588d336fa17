import assert from "node:assert/strict";
import { test } from "node:test";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { HISTORY_PAGE_SIZE } from "@drumside/domain/records/historyPages.js";
import { getComparator } from "@drumside/domain/records/kinds.js";
import { DAY_MS } from "@drumside/domain/values/dates.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await getSharedServer();
const roastery = await createTestRoastery(server);
const client = await roastery.createClient();

const startMs = Date.now();
const getPastTimestamp = (daysAgo) =>
  new Date(startMs - daysAgo * DAY_MS).toISOString();

async function fetchAllPages(path, kind) {
  const pages = [];
  let before = "";
  while (before !== null) {
    const { body } = await client.get(`${path}?before=${before}`);
    pages.push(body.records[kind]);
    before = body.nextBefore;
  }
  return pages;
}

async function addRecords(count, addRecord) {
  const records = [];
  for (let index = 0; index < count; index += 1) {
    records.push(await addRecord(index));
  }
  return records;
}

function addAdjustment(lot, daysAgo) {
  return roastery.saveRecord(adjustStock, {
    lotId: lot.id,
    deltaKg: "1",
    reason: "receipt",
    at: getPastTimestamp(daysAgo),
  });
}

test("orders with equal timestamps are paged once each", async () => {
  const { id: customerId } = await roastery.addCustomer();
  const orders = await addRecords(2 * HISTORY_PAGE_SIZE + 5, (index) =>
    roastery.addDraft({
      customerId,
      lines: [],
      at: getPastTimestamp(200 + (index % 2)),
    }),
  );
  const pages = await fetchAllPages(
    `/customers/${customerId}/orders`,
    "orders",
  );
  const compareOrders = getComparator("orders");
  assert.deepEqual(
    pages.flat().sort(compareOrders),
    orders.sort(compareOrders),
  );
});

test("a history of exactly one page has no next page", async () => {
  const lot = await roastery.addLot();
  await addRecords(HISTORY_PAGE_SIZE, () => addAdjustment(lot, 200));
  const pages = await fetchAllPages(
    `/lots/${lot.id}/adjustments`,
    "adjustments",
  );
  assert.deepEqual(
    pages.map((page) => page.length),
    [HISTORY_PAGE_SIZE],
  );
});

test("a plain timestamp selects only what is strictly older", async () => {
  const lot = await roastery.addLot();
  const older = await addAdjustment(lot, 201);
  const newer = await addAdjustment(lot, 200);
  const { body } = await client.get(
    `/lots/${lot.id}/adjustments?before=${newer.createdAt}`,
  );
  assert.deepEqual(body.records.adjustments, [older]);
});

test("a customer's history holds no other customer's orders", async () => {
  await roastery.addDraft();
  const order = await roastery.addDraft();
  const { body } = await client.get(`/customers/${order.customerId}/orders`);
  assert.deepEqual(body.records.orders, [order]);
});

test("another roastery's customer is not found", async () => {
  const otherRoastery = await createTestRoastery(server);
  const { customerId } = await otherRoastery.addDraft();
  const { status } = await client.get(`/customers/${customerId}/orders`);
  assert.equal(status, 404);
});

test("a malformed id is not found", async () => {
  assert.equal((await client.get("/lots/abc/adjustments")).status, 404);
});

for (const before of [
  "yesterday",
  "2026-02-30T00:00:00Z",
  "2026-01-01T00:00:00Z_abc",
]) {
  test(`the cursor ${before} is refused`, async () => {
    const lot = await roastery.addLot();
    const { status, body } = await client.get(
      `/lots/${lot.id}/adjustments?before=${before}`,
    );
    assert.equal(status, 422);
    assert.match(body.message, /^before must be a timestamp/);
  });
}
