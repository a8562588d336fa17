import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { correctCost } from "@drumside/domain/inventory/correctCost.js";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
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

for (const [description, qty, expectedCount] of [
  ["the same lines", 2, 1],
  ["another quantity", 3, 0],
]) {
  test(`a teammate's order with ${description} gives ${expectedCount} repeated orders`, async () => {
    const roastery = createMemoryRoastery();
    const { customerId, lines } = await roastery.addConfirmedOrder();
    await runAsTeammate(roastery, createOrder, {
      customerId,
      lines: [{ productId: lines[0].productId, qty, unitPrice: "12.50" }],
      isConfirmed: true,
    });
    assert.equal(listRepeatedOrders(roastery.records).length, expectedCount);
  });
}

test("one person's two equal orders are not listed", async () => {
  const { addConfirmedOrder, records } = createMemoryRoastery();
  const { customerId, lines } = await addConfirmedOrder();
  await addConfirmedOrder({ customerId, lines });
  assert.deepEqual(listRepeatedOrders(records), []);
});

async function receiveTwice() {
  const roastery = createMemoryRoastery();
  const { id: lotId } = await roastery.addLot();
  const fields = { lotId, deltaKg: "60", reason: "receipt" };
  await roastery.runCommand(adjustStock, fields);
  const [receipt] = (await runAsTeammate(roastery, adjustStock, fields))
    .adjustments;
  const calendar = { today: receipt.createdAt.slice(0, 10) };
  const countRepeats = () =>
    listRepeatedReceipts(roastery.records, calendar).length;
  return { roastery, receipt, countRepeats };
}

test("a receipt that two people logged is listed", async () => {
  const { countRepeats } = await receiveTwice();
  assert.equal(countRepeats(), 1);
});

test("a repeated receipt that is corrected to 0 is not listed", async () => {
  const { roastery, receipt, countRepeats } = await receiveTwice();
  await roastery.runCommand(correctCost, {
    lotId: receipt.lotId,
    eventId: receipt.id,
    kg: "0",
  });
  assert.equal(countRepeats(), 0);
});
