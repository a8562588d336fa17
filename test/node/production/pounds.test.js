import assert from "node:assert/strict";
import { test } from "node:test";
import { convertToKg } from "@drumside/domain/values/weight.js";
import { createRoastingScenario } from "../../support/roastingScenario.js";

/** A roastery in pounds with one batch of `shelfLb`, and a pack of `unit`. */
async function createPoundsScenario(shelfLb, unit) {
  const scenario = await createRoastingScenario({ weightUnit: "lb" });
  return {
    ...scenario,
    batch: await scenario.addOpeningBatch(convertToKg(shelfLb, "lb"), 29),
    product: await scenario.addProduct({ unit, coffeeId: scenario.coffee.id }),
  };
}

test("twenty 12 oz bags leave nothing of a 15 lb batch", async () => {
  const { batch, product, ...scenario } = await createPoundsScenario(
    15,
    "bag12oz",
  );
  for (const qty of Array(10).fill(2)) {
    await scenario.addPackedOrder(qty, 30, { product });
  }
  assert.equal(scenario.getShelfKg(batch), "0.000");
});

test("the last 1 lb bag of a 2 lb batch has no untraced gram", async () => {
  const { batch, product, ...scenario } = await createPoundsScenario(
    2,
    "bag1lb",
  );
  await scenario.addPackedOrder(1, 30, { product });
  const order = await scenario.addPackedOrder(1, 30, { product });
  assert.deepEqual(scenario.listAllocations(order), [[batch.id, "0.454"]]);
});

for (const [shelfLb, expectedLoadCount] of [
  [2, 0],
  [1.9, 1],
]) {
  test(`two orders of 1 lb need ${expectedLoadCount} loads with ${shelfLb} lb on the shelf`, async () => {
    const { product, addOrder, getPlan } = await createPoundsScenario(
      shelfLb,
      "bag1lb",
    );
    await addOrder(1, { product });
    await addOrder(1, { product });
    assert.equal(getPlan()[0].loadCount, expectedLoadCount);
  });
}

test("in kilograms a remainder of 4 g stays on the shelf", async () => {
  const scenario = await createRoastingScenario();
  const batch = await scenario.addOpeningBatch("2.004", 29);
  await scenario.addPackedOrder(2, 30);
  assert.equal(scenario.getShelfKg(batch), "0.004");
});
