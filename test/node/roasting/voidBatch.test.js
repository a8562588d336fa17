import assert from "node:assert/strict";
import { test } from "node:test";
import { stateBatches } from "@drumside/domain/orders/batchCommands.js";
import { voidBatch } from "@drumside/domain/roasting/voidBatch.js";
import { countBatch } from "@drumside/domain/shelf/shelfCommands.js";
import {
  createRoastingScenario,
  getMarchTime,
} from "../../support/roastingScenario.js";

test("voiding a roast returns its green and empties its batch", async () => {
  const scenario = await createRoastingScenario();
  const { id } = await scenario.recordRoast("12", "10");
  await scenario.runCommand(voidBatch, { id });
  assert.equal(scenario.getGreenKg(), "100.000");
  assert.equal(scenario.getShelfKg({ id }), "0.000");
});

test("voiding a roast withdraws the correction that was saved with it", async () => {
  const { lot, ...scenario } = await createRoastingScenario();
  const { id } = await scenario.recordRoast("120", "100", {
    correctedLotIds: [lot.id],
  });
  await scenario.runCommand(voidBatch, { id });
  assert.equal(scenario.getGreenKg(), "100.000");
});

test("an order of a voided batch draws on another, and the rest is untraced", async () => {
  const scenario = await createRoastingScenario();
  const { id } = await scenario.addOpeningBatch("5", 28);
  const other = await scenario.addOpeningBatch("3", 29);
  const order = await scenario.addPackedOrder(4, 30);
  await scenario.runCommand(voidBatch, { id });
  assert.deepEqual(scenario.listAllocations(order), [
    [other.id, "3.000"],
    [null, "1.000"],
  ]);
});

test("a voided batch cannot be weighed", async () => {
  const scenario = await createRoastingScenario();
  const { id } = await scenario.addOpeningBatch("5", 28);
  await scenario.runCommand(voidBatch, { id });
  await assert.rejects(scenario.runCommand(countBatch, { id, kg: "1" }), {
    code: "batch_voided",
  });
});

test("an order of a voided duplicate moves to the batch that was weighed as empty since", async () => {
  const scenario = await createRoastingScenario();
  const duplicate = await scenario.addOpeningBatch("10", 28);
  const { id } = await scenario.addOpeningBatch("10", 29);
  const order = await scenario.addPackedOrder(9, 30);
  await scenario.runCommand(countBatch, { id, kg: "0", at: getMarchTime(31) });
  await scenario.runCommand(voidBatch, { id: duplicate.id });
  assert.deepEqual(scenario.listAllocations(order), [[id, "9.000"]]);
});

test("orders that named a batch before it was entered take other stock once it is voided", async () => {
  const scenario = await createRoastingScenario();
  const older = await scenario.addOpeningBatch("20", 1);
  const named = await scenario.addOpeningBatch("20", 9);
  // Movements of one instant are ordered by random ids, so several share it.
  const orders = [];
  for (let index = 0; index < 8; index++) {
    const order = await scenario.addPackedOrder(1, 5);
    await scenario.runCommand(stateBatches, {
      id: order.id,
      productId: scenario.coffee.id,
      batches: [{ batchId: named.id }],
    });
    orders.push(order);
  }

  await scenario.runCommand(voidBatch, { id: named.id });

  assert.deepEqual(
    orders.map(scenario.listAllocations),
    orders.map(() => [[older.id, "1.000"]]),
  );
});
