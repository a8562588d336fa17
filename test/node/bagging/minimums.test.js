import assert from "node:assert/strict";
import { test } from "node:test";
import { listMinimums } from "@drumside/domain/bagging/baggingList.js";
import { acceptPlan } from "@drumside/domain/planning/acceptPlan.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import { holdBatch } from "@drumside/domain/shelf/shelfCommands.js";
import { ROAST_DATE } from "../../support/roastingScenario.js";
import { createBaggingScenario } from "./support/baggingScenario.js";

const KEEP_24 = { minBagCount: 24 };

const listMissingCounts = ({ records, settings }) =>
  listMinimums(records, {
    dueBy: ROAST_DATE,
    date: ROAST_DATE,
    roastery: settings,
  }).map(({ missingQty }) => missingQty);

test("Keep 24 with 10 bags, of which 4 are ordered, asks for 18", async () => {
  const scenario = await createBaggingScenario(KEEP_24);
  await scenario.fillBags(10);
  await scenario.addBagOrder([[scenario.smallPack, 4]]);
  assert.deepEqual(listMissingCounts(scenario), [18]);
});

test("ground, stale and held bags do not count towards a minimum", async () => {
  const scenario = await createBaggingScenario(KEEP_24);
  const stale = await scenario.addOpeningBatch("2", 1);
  const held = await scenario.addOpeningBatch("2", 28);
  await scenario.fillBags(5, { grind: "Filter" });
  await scenario.fillBags(5, { id: stale.id });
  await scenario.fillBags(5, { id: held.id });
  await scenario.runCommand(holdBatch, { id: held.id });
  assert.deepEqual(listMissingCounts(scenario), [24]);
});

test("an archived product keeps no minimum", async () => {
  const scenario = await createBaggingScenario(KEEP_24);
  const { id } = scenario.smallPack;
  await scenario.runCommand(updateProduct, { id, isArchived: true });
  assert.deepEqual(scenario.getPlan(), []);
});

test("Keep 24 of 250 g adds 6 kg to an order of 10 kg", async () => {
  const scenario = await createBaggingScenario(KEEP_24);
  await scenario.addOrder(10);
  const [{ minimumKg, shortKg }] = scenario.getPlan();
  assert.deepEqual([minimumKg, shortKg], ["6.000", "4.000"]);
});

test("accepting the plan roasts for a minimum without any order", async () => {
  const scenario = await createBaggingScenario({ minBagCount: 82 });
  await scenario.runCommand(acceptPlan, {
    dueBy: ROAST_DATE,
    roastDate: ROAST_DATE,
  });
  const loads = scenario.records.list("productionOrders");
  assert.deepEqual(
    loads.map(({ targetKg }) => targetKg),
    ["8.500"],
  );
});

test("40 bags of 250 g do not fill an order for 5 bags of 1 kg", async () => {
  const scenario = await createBaggingScenario();
  await scenario.fillBags(40);
  await scenario.addBagOrder([[scenario.largePack, 5]]);
  const [{ spareBaggedKg, shortKg }] = scenario.getPlan();
  assert.deepEqual([spareBaggedKg, shortKg], ["10.000", "3.000"]);
});

test("bags count towards the order and the minimum of their size", async () => {
  const scenario = await createBaggingScenario(KEEP_24);
  await scenario.fillBags(40);
  await scenario.addBagOrder([[scenario.smallPack, 12]]);
  const [{ spareBaggedKg, shortKg }] = scenario.getPlan();
  assert.deepEqual([spareBaggedKg, shortKg], ["1.000", "0.000"]);
});
