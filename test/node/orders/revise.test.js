import assert from "node:assert/strict";
import { test } from "node:test";
import { findCounts } from "@drumside/domain/changes/numbering.js";
import { resolveCode } from "@drumside/domain/codes/resolveCode.js";
import { setCustomerPrice } from "@drumside/domain/customers/priceCommands.js";
import { findLastConfirmedOrder } from "@drumside/domain/orders/repeatOrder.js";
import { reviseConfirmedOrder } from "@drumside/domain/orders/reviseCommand.js";
import { findShelfDifference } from "../../simulation/checks/findShelfDifference.js";
import { createOrderScenario } from "../../support/orderScenario.js";
import { getMarchTime } from "../../support/roastingScenario.js";

test("a change replaces the order in one commit", async () => {
  const { order, revise, getOrder } = await createOrderScenario();
  const next = await revise(order, [10, 2]);
  const { status, replacedByOrderId, seq, lines } = getOrder(order);
  assert.deepEqual([next.status, next.total], ["confirmed", "160.00"]);
  assert.deepEqual(
    [status, replacedByOrderId, seq, lines],
    ["cancelled", next.id, next.seq, order.lines],
  );
});

test("each version keeps the number, with the next suffix", async () => {
  const { order, revise, addDraft } = await createOrderScenario();
  const second = await revise(order, [10, 2]);
  const third = await revise(second, [8, 2]);
  assert.deepEqual(
    [second, third, await addDraft()].map(({ number }) => number),
    ["SO-1001-2", "SO-1001-3", "SO-1002"],
  );
});

test("a suffixed number claims no count after a restore", async () => {
  const { order, revise, records } = await createOrderScenario();
  const { id } = await revise(order, [10, 2]);
  assert.deepEqual(findCounts(records, [id]), {});
});

test("a line without a price keeps the agreed one, and a new line takes the customer's", async () => {
  const { order, bag, addProduct, runCommand, saveRecord } =
    await createOrderScenario();
  const { id: productId } = await addProduct();
  const { customerId } = order;
  await runCommand(setCustomerPrice, { customerId, productId, unitPrice: 9 });
  const { lines } = await saveRecord(reviseConfirmedOrder, {
    id: order.id,
    lines: [
      { productId, qty: 1 },
      { productId: bag.id, qty: 10 },
    ],
  });
  assert.deepEqual(
    lines.map(({ unitPrice, grind }) => [unitPrice, grind]),
    [
      ["9.00", null],
      ["10.00", "Filter"],
    ],
  );
});

test("fields that a change leaves out carry over", async () => {
  const fields = { poNumber: "PO-7", note: "Back door", isPaid: true };
  const { order, revise } = await createOrderScenario("unfulfilled", fields);
  const { poNumber, note, isPaid } = await revise(order, [1, 2]);
  assert.deepEqual({ poNumber, note, isPaid }, fields);
});

for (const [step, expectedStep] of [
  ["unfulfilled", "unfulfilled"],
  ["picking", "picking"],
  ["packed", "picking"],
]) {
  test(`an order that is ${step} is ${expectedStep} after a change`, async () => {
    const { order, revise } = await createOrderScenario(step);
    assert.equal((await revise(order, [10, 2])).fulfillment, expectedStep);
  });
}

test("changing a packed order returns its stock", async () => {
  const { order, revise, batch, getShelfKg, records } =
    await createOrderScenario("packed");
  const { allocations, packedAt } = await revise(order, [10, 2]);
  assert.deepEqual([allocations, packedAt], [[], null]);
  assert.equal(getShelfKg(batch), "10.000");
  assert.equal(findShelfDifference(records), false);
});

test("a change that leaves the lines alone keeps the number and the packing", async () => {
  const { order, revise } = await createOrderScenario("packed");
  const { id, fulfillment, note } = await revise(order, [8, 2], { note: "A" });
  assert.deepEqual([id, fulfillment, note], [order.id, "packed", "A"]);
});

test("a change cannot remove every line", async () => {
  const { order, revise } = await createOrderScenario();
  await assert.rejects(revise(order, [], { lines: [] }), /at least one line/);
});

test("a draft is edited, not changed", async () => {
  const { addDraft, revise } = await createOrderScenario();
  await assert.rejects(revise(await addDraft(), [3]), /Edit it instead/);
});

test("the code and the number on an old slip find the current version", async () => {
  const { order, revise, records } = await createOrderScenario();
  const { id } = await revise(await revise(order, [9, 2]), [10, 2]);
  for (const text of [`rc:order:${order.code}`, "SO-1001", "SO-1001-2"]) {
    assert.equal(resolveCode(records, text).record.id, id);
  }
});

test("changing an older order does not make it the one to repeat", async () => {
  const { order, revise, addOrder, records } = await createOrderScenario();
  const { customerId } = order;
  const latest = await addOrder(1, { customerId, at: getMarchTime(25) });
  await revise(order, [10, 2]);
  assert.equal(findLastConfirmedOrder(records, customerId).id, latest.id);
});

test("a paid order cannot come to more, because the extra would never be billed", async () => {
  const { order, revise } = await createOrderScenario("unfulfilled", {
    isPaid: true,
  });
  await assert.rejects(revise(order, [99, 2]), { code: "order_paid" });
});
