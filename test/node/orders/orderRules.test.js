import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { updateOrder } from "@drumside/domain/orders/draftCommands.js";
import {
  advanceOrder,
  undoAdvance,
} from "@drumside/domain/orders/fulfillmentCommands.js";
import {
  calculateLineTotal,
  calculateOrderTotal,
} from "@drumside/domain/orders/orderLines.js";
import {
  cancelOrder,
  confirmOrder,
} from "@drumside/domain/orders/statusCommands.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const {
  admin,
  addDraft,
  addConfirmedOrder,
  addProduct,
  saveRecord,
  runChanges,
} = createMemoryRoastery();

test("5 × 3.885 rounds half up to 19.43", () => {
  assert.equal(calculateLineTotal({ qty: 5, unitPrice: "3.885" }), "19.43");
});

test("the total is the sum of the rounded line totals", () => {
  assert.equal(
    calculateOrderTotal(Array(2).fill({ qty: 5, unitPrice: "3.885" })),
    "38.86",
  );
});

for (const qty of [0, 1.5, 10_000]) {
  test(`a quantity of ${qty} is refused`, async () => {
    const lines = [{ productId: (await addProduct()).id, qty, unitPrice: "1" }];
    await assert.rejects(addDraft({ lines }), /Quantity must be/);
  });
}

test("a draft without lines cannot be confirmed", async () => {
  const { id } = await addDraft({ lines: [] });
  await assert.rejects(
    saveRecord(confirmOrder, { id }),
    /needs at least one line/,
  );
});

test("a draft cannot advance", async () => {
  const { id } = await addDraft();
  await assert.rejects(
    saveRecord(advanceOrder, { id }),
    /Confirm the order first/,
  );
});

test("a delivered order cannot advance", async () => {
  const { id } = await addConfirmedOrder({ fulfillment: "delivered" });
  await assert.rejects(saveRecord(advanceOrder, { id }), /Already delivered/);
});

test("the lines of a confirmed order cannot change", async () => {
  const { id, version } = await addConfirmedOrder();
  await assert.rejects(
    saveRecord(updateOrder, { id, baseVersion: version, lines: [] }),
    /cannot be changed/,
  );
});

test("the due date can move after confirming", async () => {
  const { id, version } = await addConfirmedOrder();
  const moved = await saveRecord(updateOrder, {
    id,
    baseVersion: version,
    dueDate: "2027-02-01",
  });
  assert.equal(moved.dueDate, "2027-02-01");
});

test("an edit of an outdated version is a conflict", async () => {
  const { id, version } = await addDraft();
  const change = {
    command: updateOrder,
    fields: { id, baseVersion: version, note: "Back door" },
  };
  const responses = await runChanges([change, change]);
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 409],
  );
});

test("a cancelled order is final", async () => {
  const { id, version } = await saveRecord(cancelOrder, {
    id: (await addDraft()).id,
  });
  for (const command of [confirmOrder, cancelOrder, updateOrder]) {
    await assert.rejects(
      saveRecord(command, { id, baseVersion: version }),
      /cancelled order/,
    );
  }
});

for (const [role, expectedStatus] of Object.entries({
  admin: 200,
  sales: 200,
  warehouse: 403,
  production: 403,
})) {
  test(`cancelling as ${role} answers ${expectedStatus}`, async () => {
    const { id } = await addConfirmedOrder();
    const [{ status }] = await runChanges(
      [{ command: cancelOrder, fields: { id } }],
      { ...admin, role },
    );
    assert.equal(status, expectedStatus);
  });
}

test("two swipes from the same step advance once", async () => {
  const fields = { id: (await addConfirmedOrder()).id, from: "unfulfilled" };
  await saveRecord(advanceOrder, fields);
  assert.equal((await saveRecord(advanceOrder, fields)).fulfillment, "picking");
});

test("a swipe from a step that the order has not reached is refused", async () => {
  const { id } = await addConfirmedOrder();
  await assert.rejects(
    saveRecord(advanceOrder, { id, from: "packed" }),
    /unfulfilled, not packed/,
  );
});

test("undoing a shipment clears the ship time", async () => {
  const { id, history, shippedAt } = await addConfirmedOrder({
    fulfillment: "shipped",
  });
  assert.equal(shippedAt, history.at(-1).at);
  const reverted = await saveRecord(undoAdvance, {
    id,
    undoOf: history.at(-1).clientId,
  });
  assert.deepEqual(
    [reverted.fulfillment, reverted.shippedAt],
    ["packed", null],
  );
});

test("undo is refused after a teammate's later step", async () => {
  const { id } = await addConfirmedOrder();
  const clientId = randomUUID();
  await saveRecord(advanceOrder, { id, clientId });
  await saveRecord(advanceOrder, { id });
  await assert.rejects(
    saveRecord(undoAdvance, { id, undoOf: clientId }),
    /Cannot undo/,
  );
});

test("a line without an id can take the position of a line that moved up", async () => {
  const [line] = (await addDraft()).lines;
  const newLine = { ...line, id: undefined };
  const { id, version, lines } = await addDraft({ lines: [newLine, newLine] });
  const edited = await saveRecord(updateOrder, {
    id,
    baseVersion: version,
    lines: [lines[1], newLine],
  });
  assert.equal(edited.total, "50.00");
});

for (const [from, fulfillment, expectedStatus] of [
  ["unfulfilled", "picking", 200],
  ["unfulfilled", "packed", 422],
  ["packed", "shipped", 422],
  ["shipped", "delivered", 200],
]) {
  test(`cancelling an order that was seen ${from} and is now ${fulfillment} answers ${expectedStatus}`, async () => {
    const { id } = await addConfirmedOrder({ fulfillment });
    const [{ status }] = await runChanges([
      { command: cancelOrder, fields: { id, from } },
    ]);
    assert.equal(status, expectedStatus);
  });
}

async function addDiscountedDraft(discountAmount) {
  const productId = (await addProduct()).id;
  return addDraft({
    lines: [{ productId, qty: 2, unitPrice: "12.50", discountAmount }],
  });
}

test("a discount lowers the net total and leaves the total", async () => {
  const { total, netTotal } = await addDiscountedDraft("2.50");
  assert.deepEqual({ total, netTotal }, { total: "25.00", netTotal: "22.50" });
});

test("a discount of more than its line is refused", async () => {
  await assert.rejects(addDiscountedDraft("25.01"), /more than its line/);
});
