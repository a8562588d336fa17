import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { acceptPlan } from "@drumside/domain/planning/acceptPlan.js";
import { completeRoast } from "@drumside/domain/roasting/completeRoast.js";
import {
  createRoastingScenario,
  getMarchTime,
  ROAST_DATE,
} from "../../support/roastingScenario.js";

// After a restore, a teammate's roast can arrive before the change that planned its load.

const listStates = ({ records }) =>
  records
    .list("productionOrders")
    .map(({ state }) => state)
    .sort();

const buildRoast = ({ coffee, lot }, id) => ({
  id,
  productId: coffee.id,
  targetKg: "10.2",
  inputs: [{ lotId: lot.id, kg: "12" }],
  roastedKg: "10.2",
  at: getMarchTime(30),
});

for (const index of [0, 1, 2]) {
  test(`a plan that arrives after the roast of its load ${index} adds only the other two`, async () => {
    const scenario = await createRoastingScenario();
    await scenario.addOrder(30);
    const restored = scenario.createCopy();
    const plan = { id: randomUUID(), dueBy: ROAST_DATE, roastDate: ROAST_DATE };
    await scenario.runCommand(acceptPlan, plan);
    const load = scenario.records.list("productionOrders")[index];

    await restored.runCommand(completeRoast, buildRoast(scenario, load.id));
    await restored.runCommand(acceptPlan, plan);

    assert.deepEqual(listStates(restored), ["done", "planned", "planned"]);
  });
}

test("a rejected roast that arrives after its replacement's roast does not plan that again", async () => {
  const scenario = await createRoastingScenario();
  const restored = scenario.createCopy();
  const reject = { ...buildRoast(scenario, randomUUID()), outcome: "reject" };
  await scenario.runCommand(completeRoast, reject);
  const [replacement] = scenario.records.findBy(
    "productionOrders",
    "state",
    "planned",
  );

  await restored.runCommand(
    completeRoast,
    buildRoast(scenario, replacement.id),
  );
  await restored.runCommand(completeRoast, reject);

  assert.deepEqual(listStates(restored), ["done", "done"]);
});
