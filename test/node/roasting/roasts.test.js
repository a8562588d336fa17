import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { countStock } from "@drumside/domain/inventory/countStock.js";
import { undoAdvance } from "@drumside/domain/orders/fulfillmentCommands.js";
import { acceptPlan } from "@drumside/domain/planning/acceptPlan.js";
import { completeRoast } from "@drumside/domain/roasting/completeRoast.js";
import { correctRoast } from "@drumside/domain/roasting/correctRoast.js";
import { correctOpeningBatch } from "@drumside/domain/shelf/openingBatch.js";
import {
  countBatch,
  writeOffBatch,
} from "@drumside/domain/shelf/shelfCommands.js";
import {
  createRoastingScenario,
  getMarchDate,
  getMarchTime,
  ROAST_DATE,
} from "../../support/roastingScenario.js";

const listLog = ({ records }) =>
  records
    .list("adjustments")
    .map(({ reason, deltaKg }) => `${reason} ${deltaKg}`);

function correctWeights({ runCommand, lot }, { id }, greenKg, roastedKg) {
  return runCommand(correctRoast, {
    id,
    inputs: [{ lotId: lot.id, kg: greenKg }],
    roastedKg,
  });
}

test("a roast logs the green and makes a numbered batch", async () => {
  const scenario = await createRoastingScenario();
  const { number, onHandKg } = await scenario.recordRoast("12", "10.44");
  assert.deepEqual([number, onHandKg], ["B-0001", "10.440"]);
  assert.deepEqual(listLog(scenario), ["roast -12.000"]);
});

test("more out than in is refused", async () => {
  const scenario = await createRoastingScenario();
  await assert.rejects(
    scenario.recordRoast("12", "12.001"),
    /more than the green/,
  );
  assert.equal(scenario.getGreenKg(), "100.000");
});

test("a blend with one short lot changes no lot", async () => {
  const scenario = await createRoastingScenario();
  const lots = [scenario.lot, await scenario.addLot({ onHandKg: "4" })];
  const inputs = lots.map(({ id }) => ({ lotId: id, kg: "5" }));
  await assert.rejects(scenario.recordRoast("10", "8", { inputs }), {
    message: `Adjustment would make stock negative: ${lots[1].code} is 1 kg short`,
  });
  assert.deepEqual(listLog(scenario), []);
});

test("an explicit correction covers exactly what the books lack", async () => {
  const scenario = await createRoastingScenario();
  await scenario.recordRoast("102", "87", {
    correctedLotIds: [scenario.lot.id],
  });
  assert.deepEqual(listLog(scenario), ["correction 2.000", "roast -102.000"]);
});

test("a load cannot be recorded twice", async () => {
  const scenario = await createRoastingScenario();
  const { inputs } = await scenario.recordRoast("12", "10");
  const [{ id }] = scenario.records.list("productionOrders");
  await assert.rejects(
    scenario.runCommand(completeRoast, { id, inputs, roastedKg: "10" }),
    /already recorded/,
  );
});

test("a roast of a load that a teammate planned first replaces that load", async () => {
  const scenario = await createRoastingScenario();
  await scenario.addOrder(17);
  const { productId, targetKg, inputs } = await scenario.saveRecord(
    acceptPlan,
    { dueBy: ROAST_DATE, roastDate: ROAST_DATE },
  );
  await scenario.runCommand(completeRoast, {
    id: randomUUID(),
    productId,
    targetKg,
    inputs,
    roastedKg: "8.5",
  });
  assert.deepEqual(
    scenario.records.list("productionOrders").map(({ state }) => state),
    ["planned", "done"],
  );
});

test("a roast logged after a count of its lot is not deducted again", async () => {
  const scenario = await createRoastingScenario();
  await scenario.runCommand(countStock, {
    lotId: scenario.lot.id,
    countedKg: "88",
    at: getMarchTime(31),
  });
  await scenario.recordRoast("12", "10");
  assert.equal(scenario.getGreenKg(), "88.000");
});

test("correcting a roast keeps both entries in the log", async () => {
  const scenario = await createRoastingScenario();
  await correctWeights(
    scenario,
    await scenario.recordRoast("21", "10"),
    "12",
    "10",
  );
  assert.deepEqual(listLog(scenario), ["roast -21.000", "roast 9.000"]);
});

test("correcting a roast below its packed weight moves the rest to another batch", async () => {
  const scenario = await createRoastingScenario();
  const mistyped = await scenario.recordRoast("60", "51", {
    roastDate: getMarchDate(29),
  });
  const next = await scenario.recordRoast("12", "10");
  const order = await scenario.addPackedOrder(8, 30);
  await correctWeights(scenario, mistyped, "6", "5.1");
  assert.deepEqual(scenario.listAllocations(order), [
    [mistyped.id, "5.100"],
    [next.id, "2.900"],
  ]);
});

test("correcting a roast does not repeat what weighing the batch corrected", async () => {
  const scenario = await createRoastingScenario();
  const batch = await scenario.recordRoast("12", "11");
  await scenario.runCommand(countBatch, { id: batch.id, kg: "10" });
  await correctWeights(scenario, batch, "12", "10");
  assert.equal(scenario.getShelfKg(batch), "10.000");
});

test("an opening batch and its correction touch no green", async () => {
  const scenario = await createRoastingScenario();
  const { id } = await scenario.addOpeningBatch("50", 20);
  await scenario.runCommand(correctOpeningBatch, {
    id,
    roastedKg: "5",
    roastDate: ROAST_DATE,
  });
  assert.deepEqual(
    [scenario.getShelfKg({ id }), scenario.getGreenKg()],
    ["5.000", "100.000"],
  );
});

test("a write-off cannot exceed what is left", async () => {
  const scenario = await createRoastingScenario();
  const { id } = await scenario.addOpeningBatch("5", 20);
  await scenario.runCommand(writeOffBatch, { id, kg: "3" });
  await assert.rejects(
    scenario.runCommand(writeOffBatch, { id, kg: "3" }),
    /that much left/,
  );
});

test("a batch count that syncs late keeps what was packed after it", async () => {
  const scenario = await createRoastingScenario();
  const batch = await scenario.addOpeningBatch("10", 20);
  await scenario.addPackedOrder(2, 22);
  await scenario.runCommand(countBatch, {
    id: batch.id,
    kg: "9",
    at: getMarchTime(21),
  });
  assert.equal(scenario.getShelfKg(batch), "7.000");
});

test("packing that syncs after a later batch count is not deducted again", async () => {
  const scenario = await createRoastingScenario();
  const batch = await scenario.addOpeningBatch("10", 20);
  await scenario.runCommand(countBatch, {
    id: batch.id,
    kg: "8",
    at: getMarchTime(22),
  });
  await scenario.addPackedOrder(2, 21);
  assert.equal(scenario.getShelfKg(batch), "8.000");
});

test("moving a roast to before a count leaves the counted stock", async () => {
  const scenario = await createRoastingScenario();
  await scenario.runCommand(countStock, {
    lotId: scenario.lot.id,
    countedKg: "88",
    at: getMarchTime(29, "19:00"),
  });
  const { id, inputs, roastedKg } = await scenario.recordRoast("12", "10");
  await scenario.runCommand(correctRoast, {
    id,
    inputs,
    roastedKg,
    roastDate: getMarchDate(29),
  });
  assert.equal(scenario.getGreenKg(), "88.000");
});

test("an undo that syncs after a later batch count is not added again", async () => {
  const scenario = await createRoastingScenario();
  const { id } = await scenario.addOpeningBatch("10", 20);
  const order = await scenario.addPackedOrder(2, 21);
  const { clientId: undoOf, at } = order.history.at(-1);
  await scenario.runCommand(countBatch, { id, kg: "10", at: getMarchTime(22) });
  await scenario.runCommand(undoAdvance, { id: order.id, undoOf, at });
  assert.equal(scenario.getShelfKg({ id }), "10.000");
});

test("correcting a roast upwards leaves a batch that was weighed as empty", async () => {
  const scenario = await createRoastingScenario();
  const batch = await scenario.recordRoast("15", "12");
  await scenario.runCommand(countBatch, { id: batch.id, kg: "0" });
  await correctWeights(scenario, batch, "15", "12.8");
  assert.equal(scenario.getShelfKg(batch), "0.000");
});

test("a correction fills no order from weighed stock", async () => {
  const scenario = await createRoastingScenario();
  const batch = await scenario.recordRoast("15", "10");
  const order = await scenario.addPackedOrder(20, 30);
  await scenario.runCommand(countBatch, { id: batch.id, kg: "3" });
  await correctWeights(scenario, batch, "14", "10");
  assert.deepEqual(scenario.listAllocations(order)[0], [batch.id, "10.000"]);
});

test("a roast whose roastedAt precedes that day's count is not deducted again", async () => {
  const scenario = await createRoastingScenario();
  await scenario.runCommand(countStock, {
    lotId: scenario.lot.id,
    countedKg: "88",
    at: getMarchTime(30, "11:00"),
  });
  await scenario.recordRoast("12", "10", {
    roastedAt: getMarchTime(30, "09:00"),
  });
  assert.equal(scenario.getGreenKg(), "88.000");
});

test("two corrections of different fields both apply", async () => {
  const { lot, runCommand, ...scenario } = await createRoastingScenario();
  const { id } = await scenario.recordRoast("12", "10");
  await runCommand(correctRoast, { id, inputs: [{ lotId: lot.id, kg: "13" }] });
  await runCommand(correctRoast, { id, roastedKg: "11" });
  assert.deepEqual(
    [scenario.getGreenKg(), scenario.getShelfKg({ id })],
    ["87.000", "11.000"],
  );
});

test("a roastedAt on another day than the roast date is refused", async () => {
  const scenario = await createRoastingScenario();
  await assert.rejects(
    scenario.recordRoast("12", "10", { roastedAt: getMarchTime(29) }),
    /must be on its date/,
  );
});
