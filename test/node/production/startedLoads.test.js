import assert from "node:assert/strict";
import { test } from "node:test";
import { countStock } from "@drumside/domain/inventory/countStock.js";
import { completeRoast } from "@drumside/domain/production/completeRoast.js";
import { createProductionOrder } from "@drumside/domain/production/productionOrder.js";
import { startRoast } from "@drumside/domain/production/stateCommands.js";
import {
  createRoastingScenario,
  getMarchDate,
  getMarchTime,
  ROAST_DATE,
} from "../../support/roastingScenario.js";

/** Starts a load with a target of 10 kg at 09:00 on a day in March. */
async function startLoad(day) {
  const scenario = await createRoastingScenario();
  const { id } = await scenario.saveRecord(createProductionOrder, {
    productId: scenario.coffee.id,
    targetKg: "10",
    roastDate: getMarchDate(day),
  });
  await scenario.runCommand(startRoast, { id, at: getMarchTime(day, "09:00") });
  return { ...scenario, loadId: id };
}

test("a count made during a roast does not lose the roast's green twice", async () => {
  const { lot, loadId, runCommand, getGreenKg } = await startLoad(30);
  await runCommand(countStock, {
    lotId: lot.id,
    countedKg: "88",
    at: getMarchTime(30, "09:05"),
  });

  await runCommand(completeRoast, {
    id: loadId,
    inputs: [{ lotId: lot.id, kg: "12" }],
    roastedKg: "10",
    roastDate: ROAST_DATE,
    at: getMarchTime(30, "09:20"),
  });

  assert.equal(getGreenKg(), "88.000");
});

for (const [startDay, packingDay, expectedShortKg] of [
  [30, 30, "6.000"],
  [29, 29, "6.000"],
  [30, 29, "0.000"],
]) {
  test(`a load of ${startDay} March and 6 kg packed untraced on ${packingDay} March leave the plan ${expectedShortKg} kg short`, async () => {
    const { addOrder, addPackedOrder, getPlan } = await startLoad(startDay);
    await addPackedOrder(6, packingDay);
    await addOrder(10);
    assert.equal(getPlan()[0].shortKg, expectedShortKg);
  });
}

test("the plan adds no more of an earlier day's untraced weight than that day's load yields", async () => {
  const { addOrder, addPackedOrder, getPlan } = await startLoad(29);
  await addPackedOrder(30, 29);
  await addOrder(2);
  assert.equal(getPlan()[0].shortKg, "2.000");
});

test("a start that is later than the recording does not date the roast", async () => {
  const { lot, loadId, runCommand } = await startLoad(30);
  const at = getMarchTime(30, "08:00");
  const { roastedStock } = await runCommand(completeRoast, {
    id: loadId,
    inputs: [{ lotId: lot.id, kg: "12" }],
    roastedKg: "10",
    at,
  });
  assert.equal(roastedStock[0].roastedAt, at);
});
