import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { correctBlend } from "@drumside/domain/blending/blendCommands.js";
import { stateBatches } from "@drumside/domain/orders/batchCommands.js";
import { correctRoast } from "@drumside/domain/roasting/correctRoast.js";
import { buildBatchTrace } from "@drumside/domain/trace/batchTrace.js";
import { buildLotTrace } from "@drumside/domain/trace/lotTrace.js";
import Papa from "papaparse";
import { setUpBlend } from "../../support/blendScenario.js";
import { getMarchDate, getMarchTime } from "../../support/roastingScenario.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await getSharedServer();

const getRoastDay = (day) => ({
  roastDate: getMarchDate(day),
  at: getMarchTime(day),
});

/** 50 kg of green give 42 kg of Brazil, and 30 kg give 26 kg of Guji. */
async function createRoasts() {
  const roastery = await createTestRoastery(server);
  const client = await roastery.createClient();
  const blend = await setUpBlend(roastery);
  const fetchBody = async (path) => (await client.get(path)).body;
  return {
    ...roastery,
    ...blend,
    client,
    brazilBatch: await blend.brazil.addRoast("50", "42", getRoastDay(20)),
    gujiBatch: await blend.guji.addRoast("30", "26", getRoastDay(22)),
    packOrder: (coffee, qty, day, fields) =>
      blend.orderCoffee(coffee, qty, {
        fulfillment: "packed",
        at: getMarchTime(day),
        ...fields,
      }),
    traceLot: async ({ id }) =>
      buildLotTrace(await fetchBody(`/lots/${id}/trace`)),
    traceBatch: async ({ id }) =>
      buildBatchTrace(await fetchBody(`/batches/${id}/trace`)),
    fetchRows: async (path) =>
      Papa.parse(await fetchBody(path), { header: true, skipEmptyLines: true })
        .data,
  };
}

/** 36 and 24 kg are mixed, and 10 kg of that is packed. */
async function createPackedBlend() {
  const scenario = await createRoasts();
  const mixed = await scenario.mixBatches(
    [
      [scenario.brazilBatch, 36],
      [scenario.gujiBatch, 24],
    ],
    { at: getMarchTime(23) },
  );
  return {
    ...scenario,
    mixed,
    order: await scenario.packOrder(scenario.house, 10, 24),
  };
}

const listRecipients = ({ customers }) =>
  customers.map(({ id, certainty }) => [id, certainty]);

const listBalanceKg = ({ balance }) =>
  balance.roasted.map(({ kg }) => Number(kg));

const packed = await createPackedBlend();

test("POST /blends makes a batch with the oldest roast date", async () => {
  const { client, house, brazilBatch, gujiBatch } = await createRoasts();
  const id = randomUUID();
  const { body } = await client.post("/blends", {
    id,
    productId: house.id,
    inputs: [
      { batchId: gujiBatch.id, kg: 24 },
      { batchId: brazilBatch.id, kg: 36 },
    ],
  });
  const states = body.records.roastedStock.map((batch) => [
    batch.id,
    [batch.onHandKg, batch.roastDate],
  ]);
  assert.deepEqual(Object.fromEntries(states), {
    [id]: ["60.000", getMarchDate(20)],
    [brazilBatch.id]: ["6.000", getMarchDate(20)],
    [gujiBatch.id]: ["2.000", getMarchDate(22)],
  });
});

test("a lot reaches the customers of its blends", async () => {
  assert.deepEqual(listRecipients(await packed.traceLot(packed.guji.lot)), [
    [packed.order.customerId, "assumed"],
  ]);
});

test("a lot's balance counts its share of a blend", async () => {
  // Packed: 40% of 10. On the shelf: 2, and 40% of 50. Roast loss: 30 less 26.
  assert.deepEqual(
    listBalanceKg(await packed.traceLot(packed.guji.lot)),
    [4, 22, 0, 4],
  );
});

test("a lot's file lists its blends", async () => {
  const rows = await packed.fetchRows(`/lots/${packed.guji.lot.id}/trace.csv`);
  const row = rows.find(({ Section }) => Section === "Blend");
  assert.deepEqual(
    [row.Batch, row["Lot kg"], row["Coffee kg"]],
    [packed.mixed.number, "24.000", "60.000"],
  );
});

test("a part's file lists the orders of its blends", async () => {
  const rows = await packed.fetchRows(
    `/batches/${packed.gujiBatch.id}/trace.csv`,
  );
  assert.deepEqual(
    rows.map((row) => [row.Order, row.Batch]),
    [[packed.order.number, packed.mixed.number]],
  );
});

test("an order's file leads through its blend to the lots", async () => {
  const rows = await packed.fetchRows(`/orders/${packed.order.id}/trace.csv`);
  assert.deepEqual(
    rows.map((row) => [row["Mixed from"], row.Lot, row["Roasted kg"]]),
    [
      [packed.brazilBatch.number, "BRA-LOT", "6.000"],
      [packed.gujiBatch.number, "GUJI-LOT", "4.000"],
    ],
  );
});

async function createNestedBlend() {
  const scenario = await createPackedBlend();
  const winter = await scenario.addBlendProduct("Winter", [
    [scenario.house, 9],
    [scenario.guji, 1],
  ]);
  const outer = await scenario.mixBatches(
    [
      [scenario.mixed, 18],
      [scenario.gujiBatch, 2],
    ],
    { productId: winter.id, at: getMarchTime(25) },
  );
  await scenario.packOrder(winter, 20, 26);
  return { ...scenario, outer };
}

test("a lot that enters a blend by two ways is counted once", async () => {
  const { guji, traceLot } = await createNestedBlend();
  // Packed: 4, then 40% of 18, and 2. On the shelf: 40% of 32.
  assert.deepEqual(listBalanceKg(await traceLot(guji.lot)), [13.2, 12.8, 0, 4]);
});

test("a blend of a blend leads back to its roasts", async () => {
  const { outer, brazilBatch, gujiBatch, traceBatch } =
    await createNestedBlend();
  const { origins } = await traceBatch(outer);
  assert.deepEqual(
    origins.map(({ batch, kg }) => [batch.id, kg]),
    [
      [brazilBatch.id, "10.800"],
      [gujiBatch.id, "9.200"],
    ],
  );
});

test("an order that was assumed from an older blend may hold a newer one's lot", async () => {
  const { guji, house, brazilBatch, gujiBatch, ...scenario } =
    await createRoasts();
  await scenario.mixBatches([[brazilBatch, 20]], { at: getMarchTime(23) });
  await scenario.mixBatches([[gujiBatch, 26]], { at: getMarchTime(24) });
  const { customerId } = await scenario.packOrder(house, 5, 25);
  assert.deepEqual(listRecipients(await scenario.traceLot(guji.lot)), [
    [customerId, "possible"],
  ]);
});

test("a blend that was packed without a recorded mix may hold its components", async () => {
  const { guji, house, packOrder, traceLot } = await createRoasts();
  const { customerId } = await packOrder(house, 5, 25);
  assert.deepEqual(listRecipients(await traceLot(guji.lot)), [
    [customerId, "possible"],
  ]);
});

test("a part's corrected lot takes over the blend's customers", async () => {
  const { guji, gujiBatch, order, addLot, runCommand, traceLot } =
    await createPackedBlend();
  const lot = await addLot({ arrivedAt: "2025-01-01" });
  await runCommand(correctRoast, {
    id: gujiBatch.id,
    inputs: [{ lotId: lot.id, kg: "30" }],
  });
  assert.deepEqual(
    [
      listRecipients(await traceLot(guji.lot)),
      listRecipients(await traceLot(lot)),
    ],
    [[], [[order.customerId, "assumed"]]],
  );
});

test("a corrected weight of one part ends as if it had been right", async () => {
  const { guji, mixed, brazilBatch, gujiBatch, runCommand, traceLot } =
    await createPackedBlend();
  await runCommand(correctBlend, {
    id: mixed.id,
    inputs: [
      { batchId: brazilBatch.id, kg: 36 },
      { batchId: gujiBatch.id, kg: 12 },
    ],
  });
  // Packed: 25% of 10. On the shelf: 14, and 25% of 38.
  assert.deepEqual(listBalanceKg(await traceLot(guji.lot)), [2.5, 23.5, 0, 4]);
});

test("a mix that is recorded late can be chosen for an earlier order", async () => {
  const { guji, house, gujiBatch, ...scenario } = await createRoasts();
  const { id, customerId } = await scenario.packOrder(house, 5, 25);
  const mixed = await scenario.mixBatches([[gujiBatch, 20]]);
  await scenario.runCommand(stateBatches, {
    id,
    productId: house.id,
    batches: [{ batchId: mixed.id }],
  });
  assert.deepEqual(listRecipients(await scenario.traceLot(guji.lot)), [
    [customerId, "stated"],
  ]);
});
