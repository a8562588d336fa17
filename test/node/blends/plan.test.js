import assert from "node:assert/strict";
import { test } from "node:test";
import { bagBatch } from "@drumside/domain/bagging/bagCommands.js";
import { acceptPlan } from "@drumside/domain/planning/acceptPlan.js";
import {
  calculateMixableKg,
  compareWithRecipe,
  proposeMix,
} from "@drumside/domain/planning/mixing.js";
import { listPlanMixes } from "@drumside/domain/planning/plan.js";
import { holdBatch } from "@drumside/domain/shelf/shelfCommands.js";
import { sumKgBy } from "@drumside/domain/values/kg.js";
import { setUpBlend } from "../../support/blendScenario.js";
import {
  createRoastingScenario,
  ROAST_DATE,
} from "../../support/roastingScenario.js";

async function createScenario() {
  const scenario = await createRoastingScenario();
  const { records, id, getPlan } = scenario;
  return {
    ...scenario,
    ...(await setUpBlend(scenario)),
    options: { date: ROAST_DATE, roastery: records.get("roasteries", id) },
    getShortages: () =>
      Object.fromEntries(
        getPlan().map(({ product, shortKg }) => [
          product.name,
          Number(shortKg),
        ]),
      ),
  };
}

test("60 kg at 60 : 40 plans 36 and 24 kg", async () => {
  const { house, orderCoffee, getShortages } = await createScenario();
  await orderCoffee(house, 60);
  assert.deepEqual(getShortages(), { House: 60, Brazil: 36, Guji: 24 });
});

test("a component adds its own orders, less its stock", async () => {
  const scenario = await createScenario();
  await scenario.orderCoffee(scenario.house, 60);
  await scenario.orderCoffee(scenario.guji, 10);
  await scenario.addOpeningBatch("4", 29, scenario.guji);
  assert.equal(scenario.getShortages().Guji, 30);
});

test("mixed stock lowers what the components need", async () => {
  const { house, orderCoffee, addOpeningBatch, getShortages } =
    await createScenario();
  await orderCoffee(house, 60);
  await addOpeningBatch("10", 29, house);
  assert.deepEqual(getShortages(), { House: 50, Brazil: 30, Guji: 20 });
});

test("bags of a component do not count towards a blend", async () => {
  const scenario = await createScenario();
  await scenario.orderCoffee(scenario.house, 60);
  const pack = await scenario.addProduct({ coffeeId: scenario.guji.id });
  const { id } = await scenario.addOpeningBatch("24", 29, scenario.guji);
  await scenario.runCommand(bagBatch, { id, productId: pack.id, qty: 40 });
  assert.equal(scenario.getShortages().Guji, 10);
});

async function createNestedScenario() {
  const scenario = await createScenario();
  const winter = await scenario.addBlendProduct("Winter", [
    [scenario.guji, 1],
    [scenario.house, 1],
  ]);
  await scenario.orderCoffee(scenario.house, 10);
  await scenario.orderCoffee(winter, 20);
  return scenario;
}

test("a blend of a blend plans down to the roasted coffees", async () => {
  const { getShortages } = await createNestedScenario();
  assert.deepEqual(getShortages(), {
    Winter: 20,
    House: 20,
    Brazil: 12,
    Guji: 18,
  });
});

test("the inner blend is mixed first", async () => {
  const { records, getPlan } = await createNestedScenario();
  assert.deepEqual(
    listPlanMixes(records, getPlan()).map(({ product }) => product.name),
    ["House", "Winter"],
  );
});

test("accepting the plan adds loads of the components only", async () => {
  const { house, brazil, guji, orderCoffee, runCommand } =
    await createScenario();
  await orderCoffee(house, 60);
  const { productionOrders } = await runCommand(acceptPlan, {
    dueBy: ROAST_DATE,
    roastDate: ROAST_DATE,
  });
  const weights = productionOrders.map((load) => ({
    ...load,
    kg: load.targetKg,
  }));
  assert.deepEqual(
    sumKgBy(weights, "productId").map(({ productId, kg }) => [
      productId,
      Math.floor(kg),
    ]),
    [
      [brazil.id, 36],
      [guji.id, 24],
    ],
  );
});

test("a mix proposes the oldest fresh batches that are not held", async () => {
  const scenario = await createScenario();
  const { records, house, brazil, guji, addOpeningBatch, options } = scenario;
  await addOpeningBatch("50", 1, brazil);
  const held = await addOpeningBatch("50", 26, brazil);
  await scenario.runCommand(holdBatch, { id: held.id });
  const older = await addOpeningBatch("30", 27, brazil);
  const newer = await addOpeningBatch("30", 28, brazil);
  const gujiBatch = await addOpeningBatch("20", 28, guji);
  assert.deepEqual(proposeMix(records, house, "60", options), {
    inputs: [
      { batchId: older.id, kg: "30.000" },
      { batchId: newer.id, kg: "6.000" },
      { batchId: gujiBatch.id, kg: "20.000" },
    ],
    shortages: [{ coffeeId: guji.id, kg: "4.000" }],
  });
});

test("the scarcest component limits a mix", async () => {
  const { records, house, brazil, guji, addOpeningBatch, options } =
    await createScenario();
  await addOpeningBatch("36", 28, brazil);
  await addOpeningBatch("20", 28, guji);
  assert.equal(calculateMixableKg(records, house, options), "50.000");
});

test("a mix that lacks a component is off its recipe", async () => {
  const { house, brazil } = await createScenario();
  const shares = compareWithRecipe(house, [{ coffeeId: brazil.id, kg: "5" }]);
  assert.deepEqual(
    shares.map(({ pct, isOffRecipe }) => [pct, isOffRecipe]),
    [
      ["100", true],
      ["0", true],
    ],
  );
});
