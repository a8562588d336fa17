import assert from "node:assert/strict";
import { test } from "node:test";
import { buildPickList } from "@drumside/domain/packing/pickList.js";
import { acceptPlan } from "@drumside/domain/planning/acceptPlan.js";
import { calculateGreenKg } from "@drumside/domain/planning/loadWeights.js";
import { listGreenNeeds } from "@drumside/domain/planning/plan.js";
import {
  createProductionOrder,
  updateProductionOrder,
} from "@drumside/domain/planning/productionOrder.js";
import { dropProductionOrder } from "@drumside/domain/planning/stateCommands.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import { listUnlinkedPacks } from "@drumside/domain/products/unlinkedPacks.js";
import { calculateLossPct } from "@drumside/domain/shelf/batch.js";
import { splitKg, sumKgBy } from "@drumside/domain/values/kg.js";
import {
  createRoastingScenario,
  getMarchDate,
  ROAST_DATE,
} from "../../support/roastingScenario.js";

const PLAN_DATES = { dueBy: ROAST_DATE, roastDate: ROAST_DATE };

test("a 120 : 50 : 40 blend of 21 kg is 12, 5 and 4 kg", () => {
  assert.deepEqual(splitKg("21", [120, 50, 40]), ["12.000", "5.000", "4.000"]);
});

test("equal parts of 10 kg sum to 10 kg", () => {
  assert.deepEqual(splitKg("10", [1, 1, 1]), ["3.334", "3.333", "3.333"]);
});

test("roast loss is a share of the green weight", () => {
  assert.equal(calculateLossPct({ greenKg: "12", roastedKg: "10.44" }), "13");
  assert.equal(
    calculateLossPct({ greenKg: "1.646", roastedKg: "1.395" }),
    "15.2",
  );
});

test("17 kg at 15% loss needs 20 kg of green", () => {
  assert.equal(
    calculateGreenKg("17", { lossPct: "15", weightUnit: "kg" }),
    "20.000",
  );
});

test("30.6 kg on a 15 kg drum is three loads of 10.2 kg", async () => {
  const scenario = await createRoastingScenario();
  await scenario.addOrder(27);
  await scenario.addOpeningBatch("0.99", 29);
  const { productionOrders } = await scenario.runCommand(
    acceptPlan,
    PLAN_DATES,
  );
  assert.deepEqual(
    productionOrders.map(({ inputs, targetKg }) => [inputs[0].kg, targetKg]),
    Array(3).fill(["10.200", "8.670"]),
  );
});

test("the loads of a blend sum to the plan's green weight for each lot", async () => {
  const scenario = await createRoastingScenario();
  const product = await scenario.addCoffee([
    scenario.lot,
    await scenario.addLot(),
    await scenario.addLot(),
  ]);
  await scenario.addOrder(61, { product });
  const [row] = scenario.getPlan();
  const { productionOrders } = await scenario.runCommand(
    acceptPlan,
    PLAN_DATES,
  );
  const inputs = productionOrders.flatMap((load) => load.inputs);
  assert.deepEqual(sumKgBy(inputs, "lotId"), row.inputs);
});

test("the plan counts confirmed, unpacked orders that are due, late or undated", async () => {
  const scenario = await createRoastingScenario();
  await scenario.addOrder(1, { dueDate: ROAST_DATE });
  await scenario.addOrder(2, {
    dueDate: getMarchDate(1),
    fulfillment: "picking",
  });
  await scenario.addOrder(4);
  await scenario.addOrder(8, { dueDate: getMarchDate(31) });
  await scenario.addPackedOrder(16, 29);
  await scenario.addDraft({
    lines: [{ productId: scenario.coffee.id, qty: 32, unitPrice: "1" }],
  });
  assert.equal(scenario.getPlan()[0].orderedKg, "7.000");
});

test("stock counts up to its last fresh day", async () => {
  const scenario = await createRoastingScenario({ freshnessDays: 21 });
  await scenario.addOrder(10);
  await scenario.addOpeningBatch("1", 9);
  await scenario.addOpeningBatch("2", 8);
  const [{ freshKg, staleKg, shortKg }] = scenario.getPlan();
  assert.deepEqual([freshKg, staleKg, shortKg], ["1.000", "2.000", "9.000"]);
});

test("packs count towards their coffee exactly", async () => {
  const scenario = await createRoastingScenario();
  const product = await scenario.addProduct({
    unit: "bag12oz",
    coffeeId: scenario.coffee.id,
  });
  await scenario.addOrder(100, { product });
  const [row] = scenario.getPlan();
  assert.deepEqual(
    [row.product.id, row.orderedKg],
    [scenario.coffee.id, "34.01942775"],
  );
});

test("a product that is not coffee stays out of the plan", async () => {
  const scenario = await createRoastingScenario();
  await scenario.addOrder(1, {
    product: await scenario.addProduct({ isCoffee: false }),
  });
  assert.deepEqual(scenario.getPlan(), []);
});

test("accepting a plan again creates only what is still short", async () => {
  const scenario = await createRoastingScenario();
  await scenario.addOrder(10);
  await scenario.runCommand(acceptPlan, PLAN_DATES);
  await scenario.runCommand(acceptPlan, PLAN_DATES);
  await scenario.addOrder(3);
  await scenario.runCommand(acceptPlan, PLAN_DATES);
  assert.deepEqual(
    scenario.records.list("productionOrders").map(({ targetKg }) => targetKg),
    // The yields of 11.8 and 3.5 kg of green.
    ["10.030", "2.970"],
  );
});

test("a plan of more than 1,000 loads is refused", async () => {
  const scenario = await createRoastingScenario();
  await scenario.runCommand(updateProduct, {
    id: scenario.coffee.id,
    drumLoadKg: "0.05",
  });
  await scenario.addOrder(9999);
  await assert.rejects(
    scenario.runCommand(acceptPlan, PLAN_DATES),
    /up to 1,000 loads/,
  );
});

test("the plan reports by how much green runs short", async () => {
  const scenario = await createRoastingScenario();
  await scenario.addOrder(102);
  const [{ kg, shortKg }] = listGreenNeeds(
    scenario.records,
    scenario.getPlan(),
    scenario.lot.arrivedAt,
  );
  assert.deepEqual([kg, shortKg], ["120.000", "20.000"]);
});

test("a dropped load is short again", async () => {
  const scenario = await createRoastingScenario();
  await scenario.addOrder(10);
  const { id } = await scenario.saveRecord(acceptPlan, PLAN_DATES);
  await scenario.runCommand(dropProductionOrder, { id });
  assert.equal(scenario.getPlan()[0].shortKg, "10.000");
});

test("a new target changes a production order's green weight", async () => {
  const { saveRecord, coffee, lot } = await createRoastingScenario();
  const { id } = await saveRecord(createProductionOrder, {
    productId: coffee.id,
    targetKg: 1,
    roastDate: ROAST_DATE,
  });
  const { inputs } = await saveRecord(updateProductionOrder, {
    id,
    targetKg: 17,
  });
  assert.deepEqual(inputs, [{ lotId: lot.id, kg: "20.000" }]);
});

test("a coffee with packs cannot stop being a coffee", async () => {
  const { addProduct, runCommand, coffee } = await createRoastingScenario();
  await addProduct({ coffeeId: coffee.id });
  await assert.rejects(
    runCommand(updateProduct, { id: coffee.id, isCoffee: false, recipe: [] }),
    /must stay a coffee/,
  );
});

test("a pack cannot point to another pack", async () => {
  const { addProduct, coffee } = await createRoastingScenario();
  const pack = await addProduct({ coffeeId: coffee.id });
  await assert.rejects(
    addProduct({ coffeeId: pack.id }),
    /not one of its pack sizes/,
  );
});

test("a coffee that is sold only in bags plans its green for every size", async () => {
  const { addCoffee, addProduct, addOrder, getPlan, lot } =
    await createRoastingScenario();
  const coffee = await addCoffee([lot], { unit: "bag250g" });
  const pack = await addProduct({ unit: "bag1kg", coffeeId: coffee.id });
  await addOrder(2, { product: coffee });
  await addOrder(8, { product: pack });
  const row = getPlan().find(({ product }) => product.id === coffee.id);
  assert.deepEqual(row.inputs, [{ lotId: lot.id, kg: "10.000" }]);
});

test("bags of one name are offered as pack sizes of the one with a recipe", async () => {
  const { addCoffee, addProduct, records, lot } =
    await createRoastingScenario();
  const bag = await addProduct({ name: "House" });
  const coffee = await addCoffee([lot], { name: "House", unit: "bag1kg" });
  assert.deepEqual(listUnlinkedPacks(records), [{ coffee, bags: [bag] }]);
});

test("bags of one name with different recipes are not offered as pack sizes", async () => {
  const { addCoffee, addLot, records, lot } = await createRoastingScenario();
  await addCoffee([lot], { name: "House", unit: "bag250g" });
  await addCoffee([await addLot()], {
    name: "House",
    unit: "bag1kg",
  });
  assert.deepEqual(listUnlinkedPacks(records), []);
});

test("the pick list sums by product and grind", async () => {
  const { addDraft, records, coffee } = await createRoastingScenario();
  const createLine = (qty, grind) => ({
    productId: coffee.id,
    qty,
    grind,
    unitPrice: "1",
  });
  await addDraft({ lines: [createLine(2, "Filter"), createLine(1, null)] });
  await addDraft({ lines: [createLine(3, "Filter")] });
  assert.deepEqual(buildPickList(records, records.list("orders"))[0].grinds, [
    { grind: "Filter", qty: 5, readyQty: 0, orderCount: 2 },
    { grind: "Whole bean", qty: 1, readyQty: 0, orderCount: 1 },
  ]);
});
