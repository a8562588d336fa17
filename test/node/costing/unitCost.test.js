import assert from "node:assert/strict";
import { test } from "node:test";
import { listCostPeriods } from "@drumside/domain/costing/productCosts.js";
import {
  calculateUnitMargin,
  estimateUnitCost,
} from "@drumside/domain/costing/unitCost.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const ROASTERY = { weightUnit: "kg" };

/** A 1 kg bag with 0.60 of packaging, of equal parts of `lots` at 16% loss. */
async function estimateBagCost(listLotFields, buildRecipe) {
  const roastery = createMemoryRoastery();
  const lots = await Promise.all(listLotFields.map(roastery.addLot));
  const coffee = await roastery.addCoffee(lots, {
    roastLossPct: "16",
    ...(buildRecipe && { recipe: buildRecipe(lots) }),
  });
  const bag = await roastery.addProduct({
    unit: "bag1kg",
    coffeeId: coffee.id,
    packagingCost: "0.60",
  });
  return estimateUnitCost(roastery.records, bag, ROASTERY);
}

test("7.50 at 16% loss and 0.60 of packaging give 58.6% margin at 23.00", async () => {
  const { cost } = await estimateBagCost([{ costPerKg: "7.50" }]);
  assert.deepEqual(calculateUnitMargin("23", cost), {
    cost: "9.53",
    margin: "13.47",
    marginPct: "58.6",
  });
});

test("a blend with one lot without a cost names it, and has no cost", async () => {
  const { cost, gaps } = await estimateBagCost([{ costPerKg: "7.50" }, {}]);
  assert.deepEqual([cost, gaps.map(({ type }) => type)], [null, ["lot"]]);
});

test("today's cost is that of the following lot once the first is empty", async () => {
  const { cost } = await estimateBagCost(
    [{ costPerKg: "5", onHandKg: "0" }, { costPerKg: "8.40" }],
    ([first, next]) => [{ lotId: first.id, parts: 1, nextLotId: next.id }],
  );
  assert.equal(cost.toFixed(2), "10.60");
});

async function listPackagingCosts(initialCost, edit) {
  const roastery = createMemoryRoastery();
  const { id } = await roastery.addProduct({ packagingCost: initialCost });
  const product = await roastery.saveRecord(updateProduct, { id, ...edit });
  return listCostPeriods(product).map(({ packagingCost }) => packagingCost);
}

test("a new packaging cost leaves the earlier one in force before it", async () => {
  assert.deepEqual(await listPackagingCosts("0.60", { packagingCost: "1" }), [
    "0.60",
    "1.00",
  ]);
});

test("a first packaging cost covers the past", async () => {
  assert.deepEqual(await listPackagingCosts(null, { packagingCost: "1" }), [
    "1.00",
  ]);
});

test("a corrected packaging cost replaces the mistyped one", async () => {
  const edit = { packagingCost: "0.60", correctsCost: true };
  assert.deepEqual(await listPackagingCosts("60", edit), ["0.60"]);
});
