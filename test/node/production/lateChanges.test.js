import assert from "node:assert/strict";
import { test } from "node:test";
import {
  correctOpeningBatch,
  createOpeningBatch,
} from "@drumside/domain/production/openingBatch.js";
import {
  countBatch,
  writeOffBatch,
} from "@drumside/domain/production/shelfCommands.js";
import {
  createRoastingScenario,
  getMarchDate,
  getMarchTime,
} from "../../support/roastingScenario.js";

test("packing that syncs late skips a batch that was weighed as full", async () => {
  const { runCommand, ...scenario } = await createRoastingScenario();
  const full = await scenario.addOpeningBatch("10", 19);
  const used = await scenario.addOpeningBatch("10", 20);
  await runCommand(countBatch, { id: full.id, kg: "10", at: getMarchTime(22) });
  const order = await scenario.addPackedOrder(4, 21);
  assert.deepEqual(scenario.listAllocations(order), [[used.id, "4.000"]]);
});

test("packing that syncs late draws a stale batch before a later roast of that day", async () => {
  const scenario = await createRoastingScenario();
  const stale = await scenario.addOpeningBatch("3", 1);
  const later = await scenario.recordRoast("12", "10", {
    at: getMarchTime(30, "17:00"),
  });
  const order = await scenario.addPackedOrder(4, 30);
  assert.deepEqual(scenario.listAllocations(order), [
    [stale.id, "3.000"],
    [later.id, "1.000"],
  ]);
});

for (const [command, kg] of [
  [writeOffBatch, "9"],
  [countBatch, "1"],
]) {
  test(`a late ${command.name} moves what a later order overdrew to the next batch`, async () => {
    const scenario = await createRoastingScenario();
    const { id } = await scenario.addOpeningBatch("10", 19);
    const next = await scenario.addOpeningBatch("10", 20);
    const order = await scenario.addPackedOrder(4, 22);
    await scenario.runCommand(command, { id, kg, at: getMarchTime(21) });
    assert.deepEqual(scenario.listAllocations(order), [
      [id, "1.000"],
      [next.id, "3.000"],
    ]);
  });
}

test("a write-off cannot take what an earlier order drew", async () => {
  const scenario = await createRoastingScenario();
  const { id } = await scenario.addOpeningBatch("10", 20);
  await scenario.addPackedOrder(4, 21);
  await assert.rejects(scenario.runCommand(writeOffBatch, { id, kg: "9" }), {
    code: "negative_stock",
  });
});

test("a write-off that syncs late leaves a later batch count as it is", async () => {
  const { runCommand, ...scenario } = await createRoastingScenario();
  const { id } = await scenario.addOpeningBatch("10", 20);
  await runCommand(countBatch, { id, kg: "7.2", at: getMarchTime(22) });
  await runCommand(writeOffBatch, { id, kg: "3", at: getMarchTime(21) });
  assert.equal(scenario.getShelfKg({ id }), "7.200");
});

test("a late write-off moves no order that was packed after a later batch count", async () => {
  const { runCommand, ...scenario } = await createRoastingScenario();
  const { id } = await scenario.addOpeningBatch("10", 19);
  await runCommand(countBatch, { id, kg: "9", at: getMarchTime(21) });
  const order = await scenario.addPackedOrder(9, 22);
  await runCommand(writeOffBatch, { id, kg: "2", at: getMarchTime(20) });
  assert.deepEqual(scenario.listAllocations(order), [[id, "9.000"]]);
});

test("an opening batch that syncs late settles only orders packed after its entry", async () => {
  const scenario = await createRoastingScenario();
  await scenario.addPackedOrder(1, 20, { at: getMarchTime(20, "07:00") });
  await scenario.addPackedOrder(5, 21);
  assert.equal((await scenario.addOpeningBatch("12", 20)).onHandKg, "7.000");
});

test("packing that syncs late draws no opening batch that was entered after it", async () => {
  const scenario = await createRoastingScenario();
  const batch = await scenario.saveRecord(createOpeningBatch, {
    productId: scenario.coffee.id,
    roastedKg: "7",
    roastDate: getMarchDate(20),
    at: getMarchTime(22),
  });
  await scenario.addPackedOrder(5, 21);
  assert.equal(scenario.getShelfKg(batch), "7.000");
});

test("correcting an opening batch upwards settles the order that it left short", async () => {
  const scenario = await createRoastingScenario();
  const { id, roastDate } = await scenario.addOpeningBatch("1.2", 20);
  const order = await scenario.addPackedOrder(5, 21);
  await scenario.runCommand(correctOpeningBatch, {
    id,
    roastedKg: "12",
    roastDate,
  });
  assert.deepEqual(scenario.listAllocations(order), [[id, "5.000"]]);
});
