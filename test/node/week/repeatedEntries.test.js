import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { correctCost } from "@drumside/domain/inventory/correctCost.js";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import { confirmSeparateOrder } from "@drumside/domain/today/confirmSeparateEntry.js";
import {
  listRepeatedOrders,
  listRepeatedReceipts,
} from "@drumside/domain/today/repeatedEntries.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { unwrapResponse } from "../../support/unwrapResponse.js";

async function runAsTeammate({ admin, runChanges }, command, fields) {
  const change = { command, fields: { clientId: randomUUID(), ...fields } };
  const [response] = await runChanges([change], { ...admin, id: randomUUID() });
  return unwrapResponse(response);
}

const countRepeats = ({ id, records }, listRepeats) =>
  listRepeats(records, { roastery: records.get("roasteries", id) }).length;

async function addRepeatedOrder(qty, originalFields) {
  const roastery = createMemoryRoastery();
  const { customerId, lines } =
    await roastery.addConfirmedOrder(originalFields);
  const { orders } = await runAsTeammate(roastery, createOrder, {
    customerId,
    lines: [{ productId: lines[0].productId, qty, unitPrice: "12.50" }],
    isConfirmed: true,
  });
  return { roastery, order: orders[0] };
}

for (const [description, qty, expectedCount] of [
  ["the same lines", 2, 1],
  ["another quantity", 3, 0],
]) {
  test(`a teammate's order with ${description} gives ${expectedCount} repeated orders`, async () => {
    const { roastery } = await addRepeatedOrder(qty);
    assert.equal(countRepeats(roastery, listRepeatedOrders), expectedCount);
  });
}

test("one person's two equal orders are not listed", async () => {
  const roastery = createMemoryRoastery();
  const { customerId, lines } = await roastery.addConfirmedOrder();
  await roastery.addConfirmedOrder({ customerId, lines });
  assert.equal(countRepeats(roastery, listRepeatedOrders), 0);
});

test("a repeat of an order that is already delivered is listed", async () => {
  const { roastery } = await addRepeatedOrder(2, { fulfillment: "delivered" });
  assert.equal(countRepeats(roastery, listRepeatedOrders), 1);
});

test("an order that is confirmed as separate is not listed", async () => {
  const { roastery, order } = await addRepeatedOrder(2);
  await roastery.runCommand(confirmSeparateOrder, { id: order.id });
  assert.equal(countRepeats(roastery, listRepeatedOrders), 0);
});

async function receiveTwice() {
  const roastery = createMemoryRoastery();
  const { id: lotId } = await roastery.addLot();
  const fields = { lotId, deltaKg: "60", reason: "receipt" };
  await roastery.runCommand(adjustStock, fields);
  const [receipt] = (await runAsTeammate(roastery, adjustStock, fields))
    .adjustments;
  return { roastery, receipt };
}

test("a receipt that two people logged is listed", async () => {
  const { roastery } = await receiveTwice();
  assert.equal(countRepeats(roastery, listRepeatedReceipts), 1);
});

test("a repeated receipt that is corrected to 0 is not listed", async () => {
  const { roastery, receipt } = await receiveTwice();
  await roastery.runCommand(correctCost, {
    lotId: receipt.lotId,
    eventId: receipt.id,
    kg: "0",
  });
  assert.equal(countRepeats(roastery, listRepeatedReceipts), 0);
});
