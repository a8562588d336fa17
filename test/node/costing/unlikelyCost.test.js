import assert from "node:assert/strict";
import { test } from "node:test";
import { findConflictingCost } from "@drumside/domain/costing/unlikelyCost.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

test("a price over twice or under half the lot's cost is unlikely", async () => {
  const roastery = createMemoryRoastery();
  const { id: lotId } = await roastery.addLot({ costPerKg: "10" });
  const findSource = (costPerKg) =>
    findConflictingCost(roastery.records, { lotId, costPerKg })?.source;
  assert.deepEqual(["1", "6", "19", "22"].map(findSource), [
    "lot",
    undefined,
    undefined,
    "lot",
  ]);
});

test("without a lot, a price is compared with the supplier's contracts", async () => {
  const roastery = createMemoryRoastery();
  const { supplierId } = await roastery.addContract({ costPerKg: "10" });
  const findCost = (costPerKg) =>
    findConflictingCost(roastery.records, { supplierId, costPerKg });
  assert.equal(findCost("30"), null);
  assert.deepEqual(findCost("100"), { source: "supplier", costPerKg: "10.00" });
});

test("no price is unlikely while no cost is known", async () => {
  const roastery = createMemoryRoastery();
  const { id: lotId } = await roastery.addLot();
  const purchase = { lotId, costPerKg: "1000" };
  assert.equal(findConflictingCost(roastery.records, purchase), null);
});
