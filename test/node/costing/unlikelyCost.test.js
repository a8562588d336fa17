import assert from "node:assert/strict";
import { test } from "node:test";
import {
  findConflictingCost,
  isUnlikelyFreight,
} from "@drumside/domain/costing/unlikelyCost.js";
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

test("a lot's first price is compared with the other lots", async () => {
  const roastery = createMemoryRoastery();
  await roastery.addLot({ costPerKg: "10" });
  const { id: lotId } = await roastery.addLot();
  const findSource = (costPerKg) =>
    findConflictingCost(roastery.records, { lotId, costPerKg })?.source;
  assert.deepEqual(["30", "100"].map(findSource), [undefined, "otherLots"]);
});

test("a roastery's first price is compared with what it sells", async () => {
  const roastery = createMemoryRoastery();
  await roastery.addProduct({ unit: "bag250g", unitPrice: "10" });
  const findSource = (costPerKg) =>
    findConflictingCost(roastery.records, { costPerKg })?.source;
  assert.deepEqual(["0.98", "9.80", "98"].map(findSource), [
    "products",
    undefined,
    "products",
  ]);
});

test("a correction is not compared with the cost that it corrects", async () => {
  const roastery = createMemoryRoastery();
  const { id } = await roastery.addLot({ costPerKg: "98" });
  const purchase = { correctedLotId: id, costPerKg: "9.80" };
  assert.equal(findConflictingCost(roastery.records, purchase), null);
});

test("freight that is tiny or huge beside the coffee's cost is unlikely", () => {
  const results = ["0.35", "120", "1200"].map((freight) =>
    isUnlikelyFreight({ freight, kg: "240", costPerKg: "10" }),
  );
  assert.deepEqual(results, [true, false, true]);
});

test("no price is unlikely while no cost is known", async () => {
  const roastery = createMemoryRoastery();
  const { id: lotId } = await roastery.addLot();
  const purchase = { lotId, costPerKg: "1000" };
  assert.equal(findConflictingCost(roastery.records, purchase), null);
});
