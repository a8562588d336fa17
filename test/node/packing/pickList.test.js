import assert from "node:assert/strict";
import { test } from "node:test";
import { isStaleOrShort } from "@drumside/domain/packing/draws.js";
import {
  buildPickList,
  previewDraws,
} from "@drumside/domain/packing/pickList.js";
import {
  createRoastingScenario,
  getMarchTime,
} from "../../support/roastingScenario.js";

const previewOrders = ({ records, id }, orders) =>
  previewDraws(records, orders, {
    at: getMarchTime(30),
    roastery: records.get("roasteries", id),
  });

test("the pick list has what is not coffee, after the coffee", async () => {
  const scenario = await createRoastingScenario();
  const product = await scenario.addProduct({
    name: "Filter papers",
    isCoffee: false,
  });
  const orders = [
    await scenario.addOrder(3, { product }),
    await scenario.addOrder(5),
  ];
  assert.deepEqual(
    buildPickList(scenario.records, orders).map(({ grinds }) => grinds),
    [
      [{ grind: "Whole bean", qty: 5, readyQty: 0, orderCount: 1 }],
      [{ grind: null, qty: 3, readyQty: 0, orderCount: 1 }],
    ],
  );
});

test("the pick list leaves out a delivery charge", async () => {
  const scenario = await createRoastingScenario();
  const { id: productId } = await scenario.addProduct({ isCoffee: false });
  const lines = [{ productId, qty: 1, mark: "deliveryCharge" }];
  assert.deepEqual(buildPickList(scenario.records, [{ lines }]), []);
});

test("the pick list takes fresh batches, then stale ones, and names the shortage", async () => {
  const scenario = await createRoastingScenario();
  await scenario.addOpeningBatch("2", 1);
  await scenario.addOpeningBatch("6", 29);
  const orders = [await scenario.addOrder(5), await scenario.addOrder(4)];
  const [{ assumedDraws, shortKg }] = previewOrders(scenario, orders);
  assert.deepEqual(
    assumedDraws.map(({ batch, kg, isStale }) => [batch.number, kg, isStale]),
    [
      ["B-0002", "6.000", false],
      ["B-0001", "2.000", true],
    ],
  );
  assert.equal(shortKg, "1.000");
});

test("a stale batch that an order does not need raises no question", async () => {
  const scenario = await createRoastingScenario();
  await scenario.addOpeningBatch("2", 1);
  await scenario.addOpeningBatch("6", 29);
  const draws = previewOrders(scenario, [await scenario.addOrder(5)]);
  assert.deepEqual(draws.map(isStaleOrShort), [false]);
});
