import assert from "node:assert/strict";
import { test } from "node:test";
import { voidBatch } from "@drumside/domain/roasting/voidBatch.js";
import {
  holdBatch,
  releaseBatch,
} from "@drumside/domain/shelf/shelfCommands.js";
import { setUpBlend } from "../../support/blendScenario.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { getMarchTime } from "../../support/roastingScenario.js";

async function createScenario() {
  const roastery = createMemoryRoastery();
  const { guji, house, mixBatches, orderCoffee } = await setUpBlend(roastery);
  const part = await guji.addRoast("30", "26", { at: getMarchTime(10) });
  return {
    part,
    mixOn: (day, batch = part) =>
      mixBatches([[batch, 10]], { at: getMarchTime(day) }),
    runOn: (day, command, { id }) =>
      roastery.runCommand(command, { id, at: getMarchTime(day) }),
    packOn: (day) =>
      orderCoffee(house, 1, { fulfillment: "packed", at: getMarchTime(day) }),
    isHeld: ({ id }) => roastery.records.get("roastedStock", id).isHeld,
    getBatchId: ({ id }) =>
      roastery.records.get("orders", id).allocations[0].batchId,
  };
}

test("a hold reaches a blend of a blend", async () => {
  const { part, mixOn, runOn, isHeld } = await createScenario();
  const outer = await mixOn(12, await mixOn(11));
  await runOn(13, holdBatch, part);
  assert.equal(isHeld(outer), true);
});

test("a hold reaches an earlier mix that syncs after it", async () => {
  const { part, mixOn, runOn, isHeld } = await createScenario();
  await runOn(13, holdBatch, part);
  assert.equal(isHeld(await mixOn(11)), true);
});

test("a blend fills no order between its part's hold and release", async () => {
  const { part, mixOn, runOn, packOn, getBatchId } = await createScenario();
  const { id } = await mixOn(11);
  const orders = [await packOn(12), await packOn(14), await packOn(16)];
  await runOn(15, releaseBatch, part);
  await runOn(13, holdBatch, part);
  assert.deepEqual(orders.map(getBatchId), [id, null, id]);
});

test("releasing a part leaves a blend's own hold", async () => {
  const { part, mixOn, runOn, isHeld } = await createScenario();
  const blend = await mixOn(11);
  await runOn(12, holdBatch, blend);
  await runOn(13, holdBatch, part);
  await runOn(14, releaseBatch, part);
  assert.equal(isHeld(blend), true);
});

test("a voided batch is no longer held", async () => {
  const { part, runOn, isHeld } = await createScenario();
  await runOn(12, holdBatch, part);
  await runOn(13, voidBatch, part);
  assert.equal(isHeld(part), false);
});
