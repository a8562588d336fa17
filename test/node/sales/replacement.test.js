import assert from "node:assert/strict";
import { test } from "node:test";
import { updateOrder } from "@drumside/domain/orders/draftCommands.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { listWaitingChanges } from "@drumside/domain/orders/orderVersions.js";
import { buildReplacementFields } from "@drumside/domain/orders/replacement.js";
import {
  cancelOrder,
  confirmOrder,
} from "@drumside/domain/orders/statusCommands.js";
import {
  createOrderScenario,
  listQuantities,
} from "../../support/orderScenario.js";
import { getMarchTime } from "../../support/roastingScenario.js";

/** A packed order, and the warehouse's change to it of 22 March. */
async function createScenario(draftFields) {
  const scenario = await createOrderScenario("packed");
  const { order, revise, runAs, runCommand } = scenario;
  const draft = await revise(order, [10, 2], {
    role: "warehouse",
    at: getMarchTime(22),
    ...draftFields,
  });
  return {
    ...scenario,
    draft,
    async confirmDraft({ role = "sales", id = draft.id, ...fields } = {}) {
      return (await runAs(role, confirmOrder, { id, ...fields })).orders[0];
    },
    editOrder: ({ id, version }, day, fields) =>
      runCommand(updateOrder, {
        id,
        baseVersion: version,
        at: getMarchTime(day),
        ...fields,
      }),
  };
}

test("a change by a role that cannot cancel waits as a draft", async () => {
  const { order, draft, getOrder, records } = await createScenario();
  assert.deepEqual([draft.status, draft.number], ["draft", "SO-1001-2"]);
  assert.deepEqual(getOrder(order), order);
  assert.deepEqual(listWaitingChanges(records, order), [draft]);
});

test("confirming it replaces the order in the same commit", async () => {
  const { order, confirmDraft, getOrder } = await createScenario();
  const { id, seq } = await confirmDraft();
  const replaced = getOrder(order);
  assert.deepEqual(
    [replaced.status, replaced.replacedByOrderId, replaced.seq],
    ["cancelled", id, seq],
  );
});

test("confirming it sends a packed order back to picking, with its stock", async () => {
  const { batch, confirmDraft, getShelfKg } = await createScenario();
  const { fulfillment } = await confirmDraft();
  assert.deepEqual([fulfillment, getShelfKg(batch)], ["picking", "10.000"]);
});

test("a role that cannot cancel cannot confirm it", async () => {
  const { confirmDraft } = await createScenario();
  await assert.rejects(confirmDraft({ role: "warehouse" }), /admin or sales/);
});

for (const day of [21, 23]) {
  test(`a teammate's due date and note of ${day} March survive it`, async () => {
    const { order, editOrder, confirmDraft } = await createScenario();
    const fields = { dueDate: "2025-03-28", note: "Ring twice" };
    await editOrder(order, day, fields);
    const { dueDate, note } = await confirmDraft();
    assert.deepEqual({ dueDate, note }, fields);
  });
}

test("its own note wins over an earlier one", async () => {
  const { order, editOrder, confirmDraft } = await createScenario({
    note: "Later",
  });
  await editOrder(order, 21, { note: "Earlier" });
  assert.equal((await confirmDraft()).note, "Later");
});

test("a note that is added to the draft holds", async () => {
  const { draft, editOrder, confirmDraft } = await createScenario();
  await editOrder(draft, 23, { note: "Added" });
  assert.equal((await confirmDraft()).note, "Added");
});

test("a replacement in the input of release 1.0.0 keeps a teammate's later note", async () => {
  const { order, addDraft, editOrder, confirmDraft } = await createScenario();
  const fields = { ...buildReplacementFields(order), at: getMarchTime(22) };
  const { id } = await addDraft(fields);
  await editOrder(order, 23, { note: "Ring twice" });
  assert.equal((await confirmDraft({ id })).note, "Ring twice");
});

test("it is cancelled with a later version of its order", async () => {
  const { order, draft, revise, getOrder, runCommand } = await createScenario();
  const { id } = await revise(order, [8, 3]);
  await runCommand(cancelOrder, { id });
  assert.equal(getOrder(draft).status, "cancelled");
});

test("it cannot be confirmed after the order has shipped", async () => {
  const { order, confirmDraft, runCommand } = await createScenario();
  await runCommand(advanceOrder, { id: order.id });
  await assert.rejects(confirmDraft(), /SO-1001: it has shipped/);
});

test("it still marks the order after another change", async () => {
  const { order, draft, revise, records } = await createScenario();
  const next = await revise(order, [8, 3]);
  assert.deepEqual(listWaitingChanges(records, next), [draft]);
});

test("confirming it asks about a change that the user has not seen", async () => {
  const { order, revise, confirmDraft } = await createScenario();
  await revise(order, [8, 3]);
  await assert.rejects(confirmDraft(), /already replaced SO-1001/);
});

test("confirming it keeps a change that the user has seen, and takes the next suffix", async () => {
  const { order, revise, confirmDraft } = await createScenario();
  const { id: replacesOrderId } = await revise(order, [8, 3]);
  const confirmed = await confirmDraft({ replacesOrderId });
  assert.deepEqual(
    [confirmed.number, listQuantities(confirmed)],
    ["SO-1001-4", [10, 3]],
  );
});
