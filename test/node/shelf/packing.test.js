import assert from "node:assert/strict";
import { test } from "node:test";
import { undoAdvance } from "@drumside/domain/orders/fulfillmentCommands.js";
import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import { countBatch } from "@drumside/domain/shelf/shelfCommands.js";
import {
  createRoastingScenario,
  getMarchTime,
} from "../../support/roastingScenario.js";

test("packing draws the oldest fresh batch first and stale ones last", async () => {
  const scenario = await createRoastingScenario();
  const newest = await scenario.addOpeningBatch("2", 29);
  const stale = await scenario.addOpeningBatch("5", 1);
  const oldestFresh = await scenario.addOpeningBatch("3", 15);
  assert.deepEqual(
    scenario.listAllocations(await scenario.addPackedOrder(6, 30)),
    [
      [oldestFresh.id, "3.000"],
      [newest.id, "2.000"],
      [stale.id, "1.000"],
    ],
  );
});

test("a coffee that is sold by the pound draws pounds from the shelf", async () => {
  const scenario = await createRoastingScenario();
  const batch = await scenario.addOpeningBatch("10", 29);
  await scenario.runCommand(updateProduct, { id: batch.productId, unit: "lb" });
  assert.deepEqual(
    scenario.listAllocations(await scenario.addPackedOrder(5, 30)),
    [[batch.id, "2.26796185"]],
  );
});

test("a shortage stands on the order as untraced weight", async () => {
  const scenario = await createRoastingScenario();
  const batch = await scenario.addOpeningBatch("2", 29);
  assert.deepEqual(
    scenario.listAllocations(await scenario.addPackedOrder(5, 30)),
    [
      [batch.id, "2.000"],
      [null, "3.000"],
    ],
  );
});

test("packing that syncs late draws no batch roasted after it", async () => {
  const scenario = await createRoastingScenario();
  const batch = await scenario.recordRoast("12", "10");
  await scenario.addPackedOrder(5, 29);
  assert.equal(scenario.getShelfKg(batch), "10.000");
});

test("a late roast fills only orders packed on or after its roast date", async () => {
  const scenario = await createRoastingScenario();
  const orders = [
    await scenario.addPackedOrder(1, 29),
    await scenario.addPackedOrder(2, 30),
    await scenario.addPackedOrder(4, 31),
  ];
  const batch = await scenario.recordRoast("12", "10");
  assert.deepEqual(orders.flatMap(scenario.listAllocations), [
    [null, "1.000"],
    [batch.id, "2.000"],
    [batch.id, "4.000"],
  ]);
  assert.equal(batch.onHandKg, "4.000");
});

test("a batch is stale by the roastery's date, not UTC's", async () => {
  const scenario = await createRoastingScenario({
    timeZone: "Pacific/Auckland",
  });
  const older = await scenario.addOpeningBatch("5", 8);
  const newer = await scenario.addOpeningBatch("5", 20);
  await scenario.addPackedOrder(1, 29, { at: getMarchTime(29, "10:59") });
  await scenario.addPackedOrder(2, 29, { at: getMarchTime(29, "11:00") });
  assert.deepEqual([older, newer].map(scenario.getShelfKg), ["4.000", "3.000"]);
});

test("a roast does not fill another coffee's orders", async () => {
  const scenario = await createRoastingScenario();
  await scenario.addPackedOrder(4, 30, {
    product: await scenario.addProduct(),
  });
  assert.equal((await scenario.recordRoast("12", "10")).onHandKg, "10.000");
});

test("undo returns what was drawn, although the pack was unlinked from its coffee", async () => {
  const scenario = await createRoastingScenario();
  const batch = await scenario.addOpeningBatch("5", 29);
  const product = await scenario.addProduct({ coffeeId: scenario.coffee.id });
  const { id, history } = await scenario.addPackedOrder(4, 30, { product });
  await scenario.runCommand(updateProduct, { id: product.id, coffeeId: null });
  assert.equal(scenario.getShelfKg(batch), "4.000");
  await scenario.runCommand(undoAdvance, {
    id,
    undoOf: history.at(-1).clientId,
  });
  assert.equal(scenario.getShelfKg(batch), "5.000");
});

for (const [fulfillment, expectedKg] of [
  ["packed", "5.000"],
  ["shipped", "3.000"],
]) {
  test(`cancelling a ${fulfillment} order of 2 kg leaves ${expectedKg} of 5 kg`, async () => {
    const scenario = await createRoastingScenario();
    const batch = await scenario.addOpeningBatch("5", 29);
    const { id } = await scenario.addPackedOrder(2, 30, { fulfillment });
    await scenario.runCommand(cancelOrder, { id });
    assert.equal(scenario.getShelfKg(batch), expectedKg);
  });
}

test("a pack's own batches join its coffee's stock when it is linked", async () => {
  const scenario = await createRoastingScenario();
  const pack = await scenario.addProduct();
  const batch = await scenario.addOpeningBatch("5", 29, pack);
  await scenario.runCommand(updateProduct, {
    id: pack.id,
    coffeeId: scenario.coffee.id,
  });
  await scenario.addPackedOrder(2, 30);
  assert.equal(scenario.getShelfKg(batch), "3.000");
});

for (const [packedKg, countedKg] of [
  ["8.000", "2.000"],
  ["10.000", "0.000"],
]) {
  test(`packing that syncs late draws the weight that a later count of ${countedKg} kg found missing`, async () => {
    const scenario = await createRoastingScenario();
    const { id } = await scenario.addOpeningBatch("10", 19);
    await scenario.addOpeningBatch("10", 20);
    await scenario.runCommand(countBatch, {
      id,
      kg: countedKg,
      at: getMarchTime(22),
    });
    const order = await scenario.addPackedOrder(packedKg, 21);
    assert.deepEqual(scenario.listAllocations(order), [[id, packedKg]]);
    assert.equal(scenario.getShelfKg({ id }), countedKg);
  });
}

test("a batch count that syncs late keeps what a cancellation returned after it", async () => {
  const scenario = await createRoastingScenario();
  const { id } = await scenario.addOpeningBatch("10", 20);
  const order = await scenario.addPackedOrder(2, 21);
  await scenario.runCommand(cancelOrder, {
    id: order.id,
    at: getMarchTime(23),
  });
  await scenario.runCommand(countBatch, { id, kg: "8", at: getMarchTime(22) });
  assert.equal(scenario.getShelfKg({ id }), "10.000");
});

test("a cancellation that syncs late leaves a later batch count as it is", async () => {
  const { runCommand, ...scenario } = await createRoastingScenario();
  const { id } = await scenario.addOpeningBatch("10", 20);
  const order = await scenario.addPackedOrder(4, 21);
  await runCommand(countBatch, { id, kg: "10", at: getMarchTime(23) });
  await runCommand(cancelOrder, { id: order.id, at: getMarchTime(22) });
  assert.equal(scenario.getShelfKg({ id }), "10.000");
});

test("a cancellation that syncs late fills only orders packed after it", async () => {
  const scenario = await createRoastingScenario();
  const batch = await scenario.addOpeningBatch("10", 20);
  const { id } = await scenario.addPackedOrder(10, 21);
  const orders = [
    await scenario.addPackedOrder(1, 22),
    await scenario.addPackedOrder(2, 24),
  ];
  await scenario.runCommand(cancelOrder, { id, at: getMarchTime(23) });
  assert.deepEqual(orders.flatMap(scenario.listAllocations), [
    [null, "1.000"],
    [batch.id, "2.000"],
  ]);
});

test("a late cancellation fills no order that was packed after the batch was weighed", async () => {
  const { runCommand, ...scenario } = await createRoastingScenario();
  const { id } = await scenario.addOpeningBatch("10", 20);
  const cancelled = await scenario.addPackedOrder(10, 21);
  await runCommand(countBatch, { id, kg: "0", at: getMarchTime(23) });
  const order = await scenario.addPackedOrder(6, 24);
  await runCommand(cancelOrder, { id: cancelled.id, at: getMarchTime(22) });
  assert.deepEqual(scenario.listAllocations(order), [[null, "6.000"]]);
});

test("a return is logged on the batch that its order proves to have drawn", async () => {
  const { runCommand, records, ...scenario } = await createRoastingScenario();
  const batches = [await scenario.addOpeningBatch("5", 20)];
  const { id } = await scenario.addPackedOrder(2, 22);
  await runCommand(cancelOrder, { id, at: getMarchTime(23) });

  batches.push(await scenario.addOpeningBatch("5", 19));

  const listReturnedKg = (batch) =>
    records.get("roastedStock", batch.id).returns.map(({ kg }) => kg);
  assert.deepEqual(batches.map(listReturnedKg), [[], ["2.000"]]);
});

for (const [fulfillment, expectedCount] of [
  ["packed", 0],
  ["shipped", 1],
]) {
  test(`two late batches that move a ${fulfillment} order log ${expectedCount} change on it`, async () => {
    const scenario = await createRoastingScenario();
    await scenario.addOpeningBatch("5", 20);
    const { id } = await scenario.addPackedOrder(2, 22, { fulfillment });

    await scenario.addOpeningBatch("5", 19);
    await scenario.addOpeningBatch("5", 18);

    const { history } = scenario.records.get("orders", id);
    const entries = history.filter(({ event }) => event === "reallocated");
    assert.equal(entries.length, expectedCount);
  });
}
