import assert from "node:assert/strict";
import { test } from "node:test";
import { formatBagCode } from "@drumside/domain/codes/bagCode.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import {
  addScan,
  listScanStatements,
} from "@drumside/domain/packing/bagScans.js";
import { listOrderBags } from "@drumside/domain/packing/orderBags.js";
import {
  buildPickList,
  previewPacking,
} from "@drumside/domain/packing/pickList.js";
import { holdBatch } from "@drumside/domain/shelf/shelfCommands.js";
import { getMarchTime } from "../../support/roastingScenario.js";
import { createBaggingScenario, EAN } from "./support/baggingScenario.js";

const createLabel = (batch, product, serial, grind = null) =>
  formatBagCode({
    batchNumber: batch.number,
    productId: product.id,
    serial,
    grind,
  });

/** Scans `texts` `intervalMs` apart, and returns the last result with the `scans` so far. */
function scanTexts({ records }, { lines }, texts, intervalMs = 5000) {
  return texts.reduce(
    ({ scans }, text, index) => ({
      scans,
      ...addScan(records, { lines, scans, text, atMs: index * intervalMs }),
    }),
    { scans: [] },
  );
}

async function createPickingScenario() {
  const scenario = await createBaggingScenario({ ean: EAN });
  const order = await scenario.addBagOrder([[scenario.smallPack, 2]], {
    fulfillment: "picking",
  });
  return {
    ...scenario,
    getLabel: (...rest) =>
      createLabel(scenario.batch, scenario.smallPack, ...rest),
    scan: (texts, intervalMs) => scanTexts(scenario, order, texts, intervalMs),
  };
}

test("the pick list takes the ready bags of each grind, and fills the rest", async () => {
  const scenario = await createBaggingScenario();
  const { records, smallPack, settings } = scenario;
  await scenario.fillBags(8);
  await scenario.fillBags(1, { grind: "filter" });
  const orders = [
    await scenario.addBagOrder([[smallPack, 7]]),
    await scenario.addBagOrder([
      [smallPack, 5],
      [smallPack, 3, "Filter"],
    ]),
  ];
  const options = { at: getMarchTime(31), roastery: settings };
  const { allocations } = previewPacking(records, orders, options);
  assert.deepEqual(buildPickList(records, orders, allocations)[0].grinds, [
    { grind: "Whole bean", qty: 12, readyQty: 8, orderCount: 2 },
    { grind: "Filter", qty: 3, readyQty: 1, orderCount: 1 },
  ]);
});

test("a bag that is filled from several batches names each with its weight", async () => {
  const scenario = await createBaggingScenario();
  const oldest = await scenario.addOpeningBatch("0.6", 26);
  const older = await scenario.addOpeningBatch("0.05", 27);
  const order = await scenario.addBagOrder([[scenario.smallPack, 5]], {
    fulfillment: "packed",
  });
  const topUps = [
    { batchId: older.id, kg: "0.050" },
    { batchId: scenario.batch.id, kg: "0.100" },
  ];
  assert.deepEqual(
    listOrderBags(scenario.records, order).map((item) => [
      item.batchId,
      item.qty,
      item.topUps,
    ]),
    [
      [oldest.id, 2, []],
      [oldest.id, 1, topUps],
      [scenario.batch.id, 2, []],
    ],
  );
});

async function createTopUpScenario() {
  const scenario = await createBaggingScenario();
  const older = await scenario.addOpeningBatch("0.1", 27);
  const order = await scenario.addBagOrder([[scenario.smallPack, 1]], {
    fulfillment: "picking",
  });
  const label = formatBagCode({
    batchNumber: older.number,
    topUps: [{ batchNumber: scenario.batch.number, kg: "0.150" }],
    productId: scenario.smallPack.id,
    serial: "a",
  });
  return { ...scenario, older, order, label };
}

test("scanning a topped-up bag states both of its batches", async () => {
  const scenario = await createTopUpScenario();
  const { older, batch, order, label } = scenario;
  const { scans } = scanTexts(scenario, order, [label]);
  assert.deepEqual(
    listScanStatements(order.lines, scans).map(({ batchId, kg }) => [
      batchId,
      kg,
    ]),
    [
      [older.id, "0.100"],
      [batch.id, "0.150"],
    ],
  );
});

test("scanning stops at a bag whose second batch the device lacks", async () => {
  const scenario = await createTopUpScenario();
  const { batch, order, label } = scenario;
  scenario.records.remove("roastedStock", batch.id);
  assert.equal(
    scanTexts(scenario, order, [label]).problem,
    `No record for code ${batch.number}`,
  );
});

test("scanning stops at a bag that was topped up from a held batch", async () => {
  const scenario = await createTopUpScenario();
  const { batch, order, label } = scenario;
  await scenario.runCommand(holdBatch, { id: batch.id });
  assert.equal(
    scanTexts(scenario, order, [label]).problem,
    `${batch.number} is on hold`,
  );
});

test("each scanned bag is taken from its own batch, for its own line", async () => {
  const scenario = await createBaggingScenario();
  const { batch, smallPack, largePack } = scenario;
  const other = await scenario.addOpeningBatch("4", 28);
  for (const { id } of [batch, other]) {
    await scenario.fillBags(4, { id });
    await scenario.fillBags(1, { id, productId: largePack.id });
  }
  const order = await scenario.addBagOrder(
    [
      [smallPack, 4],
      [largePack, 1],
    ],
    { fulfillment: "picking" },
  );
  const { scans } = scanTexts(scenario, order, [
    createLabel(other, smallPack, "a"),
    createLabel(batch, largePack, "b"),
  ]);
  const { allocations } = await scenario.saveRecord(advanceOrder, {
    id: order.id,
    batches: listScanStatements(order.lines, scans),
    at: getMarchTime(31),
  });
  assert.deepEqual(
    allocations
      .filter(({ isStated }) => isStated)
      .map(({ batchId, bags }) => [batchId, bags.productId, bags.qty]),
    [
      [other.id, smallPack.id, 1],
      [batch.id, largePack.id, 1],
    ],
  );
});

test("a label counts once", async () => {
  const { scan, getLabel } = await createPickingScenario();
  const { scans, isRepeat } = scan([getLabel("a"), getLabel("a")]);
  assert.deepEqual([scans.length, isRepeat], [1, true]);
});

test("a product's barcode ticks off a bag without stating a batch", async () => {
  const { scan } = await createPickingScenario();
  assert.deepEqual(
    scan([EAN]).scans.map(({ contents }) => contents),
    [[]],
  );
});

test("the barcode and then the QR code of one label are one bag", async () => {
  const { scan, getLabel, batch } = await createPickingScenario();
  assert.deepEqual(
    scan([EAN, getLabel("a")], 500).scans.map(({ contents }) => contents),
    [[{ batchId: batch.id, kg: "0.250" }]],
  );
});

test("scanning stops at another coffee", async () => {
  const scenario = await createPickingScenario();
  const product = await scenario.addProduct({ name: "Huila" });
  const batch = await scenario.addOpeningBatch("1", 28, product);
  assert.equal(
    scenario.scan([createLabel(batch, product, "a")]).problem,
    "Wrong coffee: Huila is not on this order",
  );
});

test("scanning stops at another size", async () => {
  const { scan, batch, largePack } = await createPickingScenario();
  assert.match(
    scan([createLabel(batch, largePack, "a")]).problem,
    /^Wrong size/,
  );
});

test("scanning stops at another grind", async () => {
  const { scan, getLabel } = await createPickingScenario();
  assert.match(scan([getLabel("a", "Filter")]).problem, /^Wrong grind/);
});

test("scanning stops at a batch on hold", async () => {
  const { scan, getLabel, batch, runCommand } = await createPickingScenario();
  await runCommand(holdBatch, { id: batch.id });
  assert.equal(scan([getLabel("a")]).problem, "B-0001 is on hold");
});

test("scanning stops at a bag too many", async () => {
  const { scan, getLabel } = await createPickingScenario();
  const labels = ["a", "b", "c"].map((serial) => getLabel(serial));
  assert.match(scan(labels).problem, /^The order has all its/);
});
