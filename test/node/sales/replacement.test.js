import assert from "node:assert/strict";
import { test } from "node:test";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { buildReplacementFields } from "@drumside/domain/orders/replacement.js";
import {
  cancelOrder,
  confirmOrder,
} from "@drumside/domain/orders/statusCommands.js";
import { createRoastingScenario } from "../../support/roastingScenario.js";

/** An order packed from 4 kg of a 10 kg batch, and a draft that replaces it. */
async function createScenario() {
  const scenario = await createRoastingScenario();
  const batch = await scenario.addOpeningBatch("10", 29);
  const original = await scenario.addPackedOrder(4, 30);
  const addReplacement = (order) =>
    scenario.addDraft(buildReplacementFields(order));
  return {
    ...scenario,
    batch,
    original,
    draft: await addReplacement(original),
    addReplacement,
    confirmDraft: ({ id }, role = "sales") =>
      scenario.runCommand(confirmOrder, { id }, { ...scenario.admin, role }),
    getOrder: ({ id }) => scenario.records.get("orders", id),
  };
}

test("drafting a replacement leaves the original as it is", async () => {
  const { original, getOrder } = await createScenario();
  assert.deepEqual(getOrder(original), original);
});

test("confirming a replacement cancels the original in the same change", async () => {
  const { original, draft, confirmDraft, getOrder } = await createScenario();
  await confirmDraft(draft);
  const { status, replacedByOrderId, seq } = getOrder(original);
  assert.deepEqual(
    [status, replacedByOrderId, seq],
    ["cancelled", draft.id, getOrder(draft).seq],
  );
});

test("replacing a packed order returns its stock", async () => {
  const { batch, draft, confirmDraft, getShelfKg } = await createScenario();
  await confirmDraft(draft);
  assert.equal(getShelfKg(batch), "10.000");
});

test("a role that cannot cancel cannot confirm a replacement", async () => {
  const { original, draft, confirmDraft, getOrder } = await createScenario();
  await assert.rejects(confirmDraft(draft, "warehouse"), /Only admin or sales/);
  assert.deepEqual([getOrder(original), getOrder(draft)], [original, draft]);
});

test("only one of two replacements can be confirmed", async () => {
  const { original, draft, addReplacement, confirmDraft } =
    await createScenario();
  await confirmDraft(await addReplacement(original));
  await assert.rejects(confirmDraft(draft), /already replaced SO-1001/);
});

test("an original that shipped meanwhile is not replaced", async () => {
  const { original, draft, confirmDraft, runCommand } = await createScenario();
  await runCommand(advanceOrder, { id: original.id });
  await assert.rejects(confirmDraft(draft), /SO-1001: it has shipped/);
});

test("an original that was cancelled meanwhile is linked, and its stock returns once", async () => {
  const scenario = await createScenario();
  await scenario.runCommand(cancelOrder, { id: scenario.original.id });
  await scenario.confirmDraft(scenario.draft);
  assert.equal(
    scenario.getOrder(scenario.original).replacedByOrderId,
    scenario.draft.id,
  );
  assert.equal(scenario.getShelfKg(scenario.batch), "10.000");
});

test("a draft cannot be replaced", async () => {
  const { draft, addReplacement } = await createScenario();
  await assert.rejects(addReplacement(draft), /Edit it instead/);
});
