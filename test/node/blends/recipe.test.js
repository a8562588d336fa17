import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { sumStandingGreenKg } from "@drumside/domain/buying/standingDemand.js";
import { estimateUnitCost } from "@drumside/domain/costing/unitCost.js";
import { keepsRoastedStock } from "@drumside/domain/packing/draws.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import { createStandingOrder } from "@drumside/domain/standing/standingOrder.js";
import { setUpBlend } from "../../support/blendScenario.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

async function createScenario() {
  const roastery = createMemoryRoastery();
  const editProduct = ({ id }, fields) =>
    roastery.runCommand(updateProduct, { id, ...fields });
  return { ...roastery, ...(await setUpBlend(roastery)), editProduct };
}

const toBlendOf = (...coffees) =>
  coffees.map(({ id }) => ({ coffeeId: id, parts: 1 }));

test("a blend cannot be its own component", async () => {
  const { house, editProduct } = await createScenario();
  await assert.rejects(
    editProduct(house, { blendOf: toBlendOf(house) }),
    /cannot contain itself/,
  );
});

test("a blend cannot contain itself through other blends", async () => {
  const { house, guji, addBlendProduct, editProduct } = await createScenario();
  const winter = await addBlendProduct("Winter", [[house, 1]]);
  await assert.rejects(
    editProduct(guji, { recipe: [], blendOf: toBlendOf(winter) }),
    /Winter contains Guji/,
  );
});

test("a recipe cannot have both lots and coffees", async () => {
  const { brazil, guji, editProduct } = await createScenario();
  await assert.rejects(
    editProduct(guji, { blendOf: toBlendOf(brazil) }),
    /not both/,
  );
});

test("a coffee is in a recipe only once", async () => {
  const { house, guji, editProduct } = await createScenario();
  await assert.rejects(
    editProduct(house, { blendOf: toBlendOf(guji, guji) }),
    /only once/,
  );
});

test("a pack cannot be a component", async () => {
  const { house, guji, addProduct, editProduct } = await createScenario();
  const pack = await addProduct({ coffeeId: guji.id });
  await assert.rejects(
    editProduct(house, { blendOf: toBlendOf(pack) }),
    /no roasted stock of its own/,
  );
});

test("a component must stay a coffee", async () => {
  const { guji, editProduct } = await createScenario();
  await assert.rejects(
    editProduct(guji, { isCoffee: false }),
    /House is mixed from this coffee/,
  );
});

test("a blend that was never mixed keeps roasted stock", async () => {
  const { records, house } = await createScenario();
  assert.equal(keepsRoastedStock(records, house.id), true);
});

test("a blend costs the weighted mean of its roasted components", async () => {
  const { records, house, brazil, guji } = await createScenario();
  records.put("lots", { ...brazil.lot, costPerKg: "8.50" });
  records.put("lots", { ...guji.lot, costPerKg: "17.00" });
  const { cost } = estimateUnitCost(records, house, { weightUnit: "kg" });
  // At 15% loss they cost 10 and 20 a kg.
  assert.equal(cost.toFixed(2), "14.00");
});

test("a standing order of a blend uses up its components' lots", async () => {
  const { records, house, guji, ...roastery } = await createScenario();
  const today = "2026-01-12";
  await roastery.runCommand(createStandingOrder, {
    customerId: (await roastery.addCustomer()).id,
    lines: [{ productId: house.id, qty: 17 }],
    weekdays: [2],
    intervalWeeks: 1,
    startDate: today,
    at: `${today}T08:00:00Z`,
  });
  const kgByLotId = sumStandingGreenKg(records, {
    today,
    roastery: records.get("roasteries", roastery.id),
  });
  // 40% of 17 kg, at 15% loss.
  assert.equal(kgByLotId.get(guji.lot.id).toFixed(3), "8.000");
});

test("a product that is not coffee cannot keep an unknown component", async () => {
  const blendOf = [{ coffeeId: randomUUID(), parts: 1 }];
  await assert.rejects(
    createMemoryRoastery().addProduct({ isCoffee: false, blendOf }),
    { code: "not_found" },
  );
});
