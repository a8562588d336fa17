import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { acceptPlan } from "@drumside/domain/planning/acceptPlan.js";
import { describeLoadPosition } from "@drumside/domain/planning/equalLoads.js";
import {
  getRoastProfile,
  planLoads,
} from "@drumside/domain/planning/loadWeights.js";
import {
  listGreenNeeds,
  sumKgToRoast,
} from "@drumside/domain/planning/plan.js";
import { startRoast } from "@drumside/domain/planning/stateCommands.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import { completeRoast } from "@drumside/domain/roasting/completeRoast.js";
import { Big, toKg } from "@drumside/domain/values/decimal.js";
import fc from "fast-check";
import {
  createRoastingScenario,
  getMarchTime,
  ROAST_DATE,
} from "../../support/roastingScenario.js";

const PLAN_DATES = { dueBy: ROAST_DATE, roastDate: ROAST_DATE };
const KG_PER_LB = "0.45359237";

const listLoads = ({ records }) => records.list("productionOrders");

const getLoads = (scenario) => {
  const [{ loadCount, loadKg }] = scenario.getPlan();
  return [loadCount, loadKg];
};

async function createScenario(coffeeFields, orderedQty, settings) {
  const scenario = await createRoastingScenario(settings);
  const { id } = scenario.coffee;
  await scenario.runCommand(updateProduct, { id, ...coffeeFields });
  await scenario.addOrder(orderedQty);
  return scenario;
}

const recordShortRoast = ({ runCommand, coffee, lot }, id) =>
  runCommand(completeRoast, {
    id,
    productId: coffee.id,
    targetKg: "8.5",
    inputs: [{ lotId: lot.id, kg: "10" }],
    roastedKg: "8.4",
    at: getMarchTime(30),
  });

test("a plan accepted offline by a second phone adds no load after a roast came in 0.1 kg under", async () => {
  const scenario = await createScenario({}, 17);
  await scenario.runCommand(acceptPlan, PLAN_DATES);
  await recordShortRoast(scenario, listLoads(scenario)[0].id);
  await scenario.runCommand(acceptPlan, PLAN_DATES);
  await recordShortRoast(scenario, randomUUID());
  assert.deepEqual(
    listLoads(scenario).map(({ state }) => state),
    ["done", "done"],
  );
});

const getTime = (time) => getMarchTime(30, time);

/** Records a plan's first load at 09:20, and returns a teammate's roast under another id. */
async function prepareRepeatedRoast(orderedQty, startTime) {
  const scenario = await createScenario({}, orderedQty);
  await scenario.runCommand(acceptPlan, PLAN_DATES);
  const [{ id, productId, targetKg, inputs, roastDate }] = listLoads(scenario);
  const roast = { productId, targetKg, inputs, roastDate, roastedKg: targetKg };
  if (startTime) {
    await scenario.runCommand(startRoast, { id, at: getTime(startTime) });
  }
  await scenario.runCommand(completeRoast, {
    ...roast,
    id,
    at: getTime("09:20"),
  });
  const teammate = { ...scenario.admin, id: randomUUID() };
  return async function recordAgain({
    startedAt,
    hasSeenLoad,
    ...extraFields
  } = {}) {
    const fields = {
      ...roast,
      id: randomUUID(),
      otherLoadIds: hasSeenLoad ? [id] : [],
      at: getTime("09:40"),
      ...extraFields,
    };
    if (startedAt) {
      await scenario.runCommand(
        startRoast,
        { ...fields, at: startedAt },
        teammate,
      );
    }
    const [{ body }] = await scenario.runChanges(
      [{ command: completeRoast, fields }],
      teammate,
    );
    return body;
  };
}

test("a plan's only load is not recorded again from a second phone's copy of the plan", async () => {
  const recordAgain = await prepareRepeatedRoast(10);
  assert.equal((await recordAgain()).code, "roast_recorded");
});

test("a roast that looks repeated is recorded once it is said to be separate", async () => {
  const recordAgain = await prepareRepeatedRoast(10);
  const { records } = await recordAgain({ isSeparate: true });
  assert.equal(records.roastedStock[0].number, "B-0002");
});

test("a second phone's roast of another weight takes the plan's next load", async () => {
  const recordAgain = await prepareRepeatedRoast(17);
  const { records } = await recordAgain({ roastedKg: "8.4" });
  assert.equal(records.roastedStock[0].number, "B-0002");
});

test("a second phone's roast of the same weight is questioned although a load is open", async () => {
  const recordAgain = await prepareRepeatedRoast(17);
  assert.match((await recordAgain()).message, /B-0001, which may be this/);
});

test("a second phone's roast of another weight is questioned if it was recorded within minutes", async () => {
  const recordAgain = await prepareRepeatedRoast(17);
  const { code } = await recordAgain({
    roastedKg: "8.45",
    at: getTime("09:22"),
  });
  assert.equal(code, "roast_recorded");
});

test("a second phone's roast is questioned if both phones started it within minutes", async () => {
  const recordAgain = await prepareRepeatedRoast(17, "09:00");
  const { code } = await recordAgain({
    roastedKg: "8.45",
    startedAt: getTime("09:01"),
  });
  assert.equal(code, "roast_recorded");
});

test("a load that was started while the previous one cooled is not questioned", async () => {
  const recordAgain = await prepareRepeatedRoast(17, "09:00");
  const { records } = await recordAgain({ startedAt: getTime("09:15") });
  assert.equal(records.roastedStock[0].number, "B-0002");
});

test("a simultaneous roast of what its author saw as another load is not questioned", async () => {
  const recordAgain = await prepareRepeatedRoast(17, "09:00");
  const { records } = await recordAgain({
    startedAt: getTime("09:01"),
    hasSeenLoad: true,
  });
  assert.equal(records.roastedStock[0].number, "B-0002");
});

test("a roast that comes in 0.1 kg under is a near miss, without a load", async () => {
  const scenario = await createScenario({}, 17);
  await scenario.runCommand(acceptPlan, PLAN_DATES);
  await recordShortRoast(scenario, listLoads(scenario)[0].id);
  const [{ isNearMiss, shortKg, loadCount }] = scenario.getPlan();
  assert.deepEqual([isNearMiss, shortKg, loadCount], [true, "0.100", 0]);
});

test("a coffee without a drum load gets no load for a roast that came in 0.1 kg under", async () => {
  const scenario = await createScenario({ drumLoadKg: null }, 17);
  await scenario.runCommand(acceptPlan, PLAN_DATES);
  const [{ id, inputs }] = listLoads(scenario);
  await scenario.runCommand(completeRoast, {
    id,
    inputs,
    roastedKg: "16.9",
    at: getMarchTime(30),
  });
  await scenario.runCommand(acceptPlan, PLAN_DATES);
  assert.equal(listLoads(scenario).length, 1);
});

for (const [description, coffeeFields, expectedKg] of [
  ["a tenth of the drum", {}, "1.500"],
  ["the coffee's smallest load", { minLoadKg: "4" }, "4.000"],
  ["a full load", { usesFullLoads: true }, "15.000"],
]) {
  test(`a shortage of 20 g plans ${description}`, async () => {
    const scenario = await createScenario(coffeeFields, 5);
    await scenario.addOpeningBatch("4.98", 29);
    assert.deepEqual(getLoads(scenario), [1, expectedKg]);
  });
}

function getLoss(scenario) {
  const [{ profile, greenKg }] = scenario.getPlan();
  return [profile.lossSource, profile.lossPct, greenKg];
}

test("a coffee without a roast loss is assumed to lose the usual 15%", async () => {
  const scenario = await createScenario({ roastLossPct: null }, 17);
  assert.deepEqual(getLoss(scenario), ["usual", "15", "20.000"]);
});

test("a coffee without a roast loss is assumed to lose what its recent roasts did", async () => {
  const scenario = await createScenario({ roastLossPct: null }, 24);
  await scenario.recordRoast("10", "8.2");
  await scenario.recordRoast("10", "7.8");
  assert.deepEqual(getLoss(scenario), ["recent", "20", "10.000"]);
});

test("51 lb on a 25 lb drum is three loads of exactly 20 lb", async () => {
  const drumLoadKg = Big(KG_PER_LB).times(25).toFixed();
  const scenario = await createScenario({ unit: "lb", drumLoadKg }, 51, {
    weightUnit: "lb",
  });
  assert.deepEqual(getLoads(scenario), [3, "9.0718474"]);
});

const loadCases = fc.record({
  weightUnit: fc.constantFrom("kg", "lb"),
  drumHundredths: fc.integer({ min: 20, max: 12_000 }),
  minLoadPct: fc.option(fc.integer({ min: 1, max: 100 })),
  usesFullLoads: fc.boolean(),
  lossTenths: fc.integer({ min: 0, max: 300 }),
  shortGrams: fc.integer({ min: 1, max: 900_000 }),
});

/** Checks `isValid({loads, product, shortKg})` on seeded coffees and shortages. */
function assertLoadProperty(isValid) {
  const property = fc.property(loadCases, (values) => {
    const kgPerUnit = values.weightUnit === "lb" ? KG_PER_LB : 1;
    const drumKg = Big(values.drumHundredths).div(100).times(kgPerUnit);
    const product = {
      drumLoadKg: toKg(drumKg),
      minLoadKg:
        values.minLoadPct && toKg(drumKg.times(values.minLoadPct).div(100)),
      usesFullLoads: values.usesFullLoads,
      roastLossPct: String(values.lossTenths / 10),
    };
    const shortKg = toKg(Big(values.shortGrams).div(1000));
    const loads = planLoads(shortKg, getRoastProfile(null, product, values));
    return isValid({ loads, product, shortKg });
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
}

test("no planned load is over the drum's size", () => {
  assertLoadProperty(({ loads, product }) =>
    Big(loads.loadKg).lte(product.drumLoadKg),
  );
});

test("planned loads yield what is short", () => {
  assertLoadProperty(({ loads, product, shortKg }) => {
    const greenKg = Number(loads.loadKg) * loads.loadCount;
    return greenKg * (1 - product.roastLossPct / 100) > shortKg - 1e-6;
  });
});

test("equal loads are numbered in the sequence in which they start", async () => {
  const scenario = await createScenario({}, 60);
  await scenario.runCommand(acceptPlan, PLAN_DATES);
  const [, , first, second] = listLoads(scenario);
  for (const [{ id }, time] of [
    [first, "08:00"],
    [second, "08:20"],
  ]) {
    await scenario.runCommand(startRoast, { id, at: getMarchTime(30, time) });
  }
  const load = scenario.records.get("productionOrders", second.id);
  assert.equal(describeLoadPosition(load, listLoads(scenario)), "2 of 5");
});

test("accepting the plan does not change the weight to roast", async () => {
  const scenario = await createScenario({}, 17);
  const sumWeights = () =>
    sumKgToRoast(scenario.getPlan(), listLoads(scenario));
  assert.deepEqual(sumWeights(), { totalKg: "17.000", unplannedKg: "17.000" });
  await scenario.runCommand(acceptPlan, PLAN_DATES);
  assert.deepEqual(sumWeights(), { totalKg: "17.000", unplannedKg: "0.000" });
});

test("a lot that has not arrived covers none of the plan's green", async () => {
  const scenario = await createScenario({}, 17);
  const [{ shortKg }] = listGreenNeeds(
    scenario.records,
    scenario.getPlan(),
    "2026-11-01",
  );
  assert.equal(scenario.lot.arrivedAt, "2026-11-02");
  assert.equal(shortKg, "20.000");
});
