import assert from "node:assert/strict";
import { test } from "node:test";
import {
  bagBatch,
  countBags,
  openBags,
  writeOffBags,
} from "@drumside/domain/bagging/bagCommands.js";
import { stateBatches } from "@drumside/domain/orders/batchCommands.js";
import { correctShelfChange } from "@drumside/domain/shelf/correctShelfChange.js";
import { createOpeningBatch } from "@drumside/domain/shelf/openingBatch.js";
import {
  countBatch,
  writeOffBatch,
} from "@drumside/domain/shelf/shelfCommands.js";
import { readShelf } from "../../support/calculateShelf.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { openMemoryDevice } from "../sync/support/memoryDevice.js";

/** A coffee with a 1 kg pack size, and a builder of batches of 12 kg, of which 4 are bagged. */
async function setUpRoastery() {
  const roastery = createMemoryRoastery();
  const coffee = await roastery.addCoffee([]);
  const pack = await roastery.addProduct({
    coffeeId: coffee.id,
    unit: "bag1kg",
  });

  async function addBatch() {
    const { id } = await roastery.saveRecord(createOpeningBatch, {
      productId: coffee.id,
      roastedKg: "12",
      roastDate: new Date().toISOString().slice(0, 10),
    });
    return roastery.saveRecord(bagBatch, { id, productId: pack.id, qty: 4 });
  }

  return { roastery, coffee, pack, addBatch };
}

const readStoredShelf = (records) =>
  readShelf(records.list("roastedStock"), records.list("orders"));

/** The shelf `before` an offline device submits `changes`, as it `predicted` it, and once `synced`. */
async function submitOffline(context, roastery, changes) {
  const device = await openMemoryDevice(context, roastery);
  await device.setOnline(false);
  const before = readStoredShelf(roastery.records);
  for (const [command, fields] of changes) await device.submit(command, fields);
  const predicted = readStoredShelf(device.engine.getRecords());
  await device.setOnline(true);
  return { before, predicted, synced: readStoredShelf(roastery.records) };
}

// Each has its command, its input, and the weights to which it is corrected in turn.
const CORRECTIONS = {
  "a weighing": [countBatch, { kg: "70" }, ["0.7", "7"]],
  "a write-off": [writeOffBatch, { kg: "5" }, [null, "0.5"]],
  "a bagging": [bagBatch, { qty: 3 }, [null]],
  "opened bags": [openBags, { qty: 3 }, ["1"]],
  "a count of bags": [countBags, { qty: 30 }, ["3"]],
  "a write-off of bags": [writeOffBags, { qty: 3 }, ["1"]],
};

for (const [name, [command, fields, weights]] of Object.entries(CORRECTIONS)) {
  test(`an offline device shows the effect of correcting ${name} that has synced`, async (context) => {
    const { roastery, pack, addBatch } = await setUpRoastery();
    const { id } = await addBatch();
    const input = { id, productId: pack.id, ...fields };
    const { history } = await roastery.saveRecord(command, input);
    const { movementId } = history.at(-1);

    const { before, predicted, synced } = await submitOffline(
      context,
      roastery,
      weights.map((kg) => [correctShelfChange, { id, movementId, kg }]),
    );

    assert.notDeepEqual(synced, before);
    assert.deepEqual(predicted, synced);
  });
}

test("an offline device takes ready bags from the batch that it states for a packed order", async (context) => {
  const { roastery, coffee, pack, addBatch } = await setUpRoastery();
  await addBatch();
  const { id: batchId } = await addBatch();
  const { id } = await roastery.addConfirmedOrder({
    lines: [{ productId: pack.id, qty: 3, unitPrice: "1" }],
    fulfillment: "packed",
  });

  const { before, predicted, synced } = await submitOffline(context, roastery, [
    [stateBatches, { id, productId: coffee.id, batches: [{ batchId }] }],
  ]);

  assert.notDeepEqual(synced, before);
  assert.deepEqual(predicted, synced);
});
