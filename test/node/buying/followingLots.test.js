import assert from "node:assert/strict";
import { test } from "node:test";
import { acceptPlan } from "@drumside/domain/planning/acceptPlan.js";
import { buildPlan } from "@drumside/domain/planning/plan.js";
import { createProductionOrder } from "@drumside/domain/planning/productionOrder.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const DATES = { dueBy: "2999-01-01", roastDate: "2999-01-01" };

/** A coffee without roast loss on a 10 kg drum, whose lot OLD is followed by NEW. */
async function createFollowedCoffee(oldKg) {
  const roastery = createMemoryRoastery();
  const { records } = roastery;
  const oldLot = await roastery.addLot({ code: "OLD", onHandKg: oldKg });
  const newLot = await roastery.addLot({ code: "NEW", onHandKg: "600" });
  const addCoffee = (name, nextLotId = newLot.id) =>
    roastery.addCoffee([], {
      name,
      roastLossPct: "0",
      drumLoadKg: "10",
      recipe: [{ lotId: oldLot.id, parts: 1, nextLotId }],
    });
  return {
    ...roastery,
    oldLot,
    addCoffee,
    coffee: await addCoffee("Alto"),
    order: ({ id }, qty) =>
      roastery.addConfirmedOrder({
        lines: [{ productId: id, qty, unitPrice: "20" }],
      }),
    describeInputs: ({ inputs }) =>
      inputs
        .map(({ lotId, kg }) => `${records.get("lots", lotId).code} ${+kg}`)
        .join(", "),
    buildPlan: () =>
      buildPlan(records, {
        ...DATES,
        roastery: records.get("roasteries", roastery.id),
      }),
  };
}

test("accepted loads use up a lot, and then move on to the one that follows", async () => {
  const roastery = await createFollowedCoffee("14");
  await roastery.order(roastery.coffee, 30);
  const { productionOrders } = await roastery.runCommand(acceptPlan, DATES);
  assert.deepEqual(productionOrders.map(roastery.describeInputs), [
    "OLD 10",
    "OLD 4, NEW 6",
    "NEW 10",
  ]);
});

test("two coffees of one lot do not both count on its last green", async () => {
  const roastery = await createFollowedCoffee("14");
  await roastery.order(roastery.coffee, 10);
  await roastery.order(await roastery.addCoffee("Bajo"), 10);
  assert.deepEqual(roastery.buildPlan().map(roastery.describeInputs), [
    "OLD 10",
    "OLD 4, NEW 6",
  ]);
});

test("green that planned loads need is not planned again", async () => {
  const roastery = await createFollowedCoffee("14");
  await roastery.order(roastery.coffee, 10);
  await roastery.runCommand(acceptPlan, DATES);
  await roastery.order(roastery.coffee, 10);
  assert.deepEqual(roastery.buildPlan().map(roastery.describeInputs), [
    "OLD 4, NEW 6",
  ]);
});

test("a load that is added by hand moves on too", async () => {
  const roastery = await createFollowedCoffee("0");
  const load = await roastery.saveRecord(createProductionOrder, {
    productId: roastery.coffee.id,
    targetKg: "10",
    roastDate: DATES.roastDate,
  });
  assert.equal(roastery.describeInputs(load), "NEW 10");
});

test("a lot cannot follow itself", async () => {
  const { addCoffee, oldLot } = await createFollowedCoffee("14");
  await assert.rejects(addCoffee("Bajo", oldLot.id), /cannot follow itself/);
});
