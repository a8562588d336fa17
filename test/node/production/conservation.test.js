import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { getCommand } from "@drumside/domain/changes/commands.js";
import fc from "fast-check";
import {
  createRoastingScenario,
  getMarchDate,
  getMarchTime,
} from "../../support/roastingScenario.js";

// The checks use integer grams, and none of the domain's arithmetic.
const toGrams = (kg) => Math.round(Number(kg) * 1000);
const formatKg = (grams) => (grams / 1000).toFixed(3);
const sumGrams = (items, field = "kg") =>
  items.reduce((sum, item) => sum + toGrams(item[field]), 0);

const GRAMS_PER_UNIT = { kg: 1000, bag250g: 250, bag12oz: 340.1942775 };

const createRoastFields = ({ pickRecord, grams, date, flag }) => ({
  inputs: [
    { lotId: pickRecord("lots").id, kg: formatKg(grams) },
    { lotId: pickRecord("lots", 1).id, kg: "1.001" },
  ],
  roastedKg: formatKg(Math.ceil(grams * 0.85)),
  roastDate: date,
  correctedLotIds: flag ? [pickRecord("lots").id] : [],
});

const createBatchFields = ({ pickRecord, grams }) => ({
  id: pickRecord("roastedStock").id,
  kg: formatKg(grams % 3000),
});

/** Builds each command's input from a random step. */
const FIELD_BUILDERS = {
  advanceOrder: ({ pickRecord }) => ({ id: pickRecord("orders").id }),
  cancelOrder: ({ pickRecord }) => ({ id: pickRecord("orders").id }),
  undoAdvance: ({ pickRecord }) => ({
    id: pickRecord("orders").id,
    undoOf: pickRecord("orders").history.at(-1).clientId,
  }),
  acceptPlan: ({ date }) => ({ dueBy: date, roastDate: date }),
  dropProductionOrder: ({ pickRecord }) => ({
    id: pickRecord("productionOrders").id,
  }),
  completeRoast: (step) => ({
    ...createRoastFields(step),
    id: (step.flag && step.pickRecord("productionOrders").id) || randomUUID(),
    productId: step.pickRecord("products").id,
  }),
  correctRoast: (step) => ({
    ...createRoastFields(step),
    id: step.pickRecord("roastedStock").id,
  }),
  createOpeningBatch: ({ pickRecord, grams, date }) => ({
    productId: pickRecord("products").id,
    roastedKg: formatKg(grams),
    roastDate: date,
  }),
  correctOpeningBatch: ({ pickRecord, grams, date }) => ({
    id: pickRecord("roastedStock").id,
    roastedKg: formatKg(grams),
    roastDate: date,
  }),
  countBatch: createBatchFields,
  writeOffBatch: createBatchFields,
  voidBatch: ({ pickRecord }) => ({ id: pickRecord("roastedStock").id }),
  countStock: ({ pickRecord, grams }) => ({
    lotId: pickRecord("lots").id,
    countedKg: formatKg(grams * 5),
  }),
  updateProduct: ({ pickRecord, flag, grams }) => ({
    id: pickRecord("products").id,
    unit: flag ? "bag250g" : "bag12oz",
    coffeeId: grams % 3 === 0 ? null : pickRecord("products", grams).id,
  }),
};

const stepArbitrary = fc.record({
  commandName: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(FIELD_BUILDERS)) },
    { weight: 1, arbitrary: fc.constantFrom("advanceOrder", "completeRoast") },
  ),
  index: fc.nat(100),
  grams: fc.integer({ min: 1, max: 15_000 }),
  // Days are unordered, like changes that sync late.
  day: fc.integer({ min: 5, max: 12 }),
  delayDays: fc.nat(4),
  flag: fc.boolean(),
});

async function createBusyRoastery(weightUnit) {
  const scenario = await createRoastingScenario({
    freshnessDays: 4,
    weightUnit,
  });
  const blend = await scenario.addCoffee([
    scenario.lot,
    await scenario.addLot(),
    await scenario.addLot({ onHandKg: "9" }),
  ]);
  await scenario.addProduct({ coffeeId: blend.id, unit: "bag12oz" });
  await scenario.addProduct();
  const products = scenario.records.list("products");
  for (let index = 0; index < 8; index += 1) {
    const lines = [index, index * 3 + 1].map((number) => ({
      productId: products[number % products.length].id,
      qty: 1 + (number % 7),
      unitPrice: "1",
    }));
    await scenario.addConfirmedOrder({
      lines,
      fulfillment: "picking",
      at: getMarchTime(1),
    });
  }
  return scenario;
}

function assertGreenConserved(records) {
  const inputs = records.list("roastedStock").flatMap((batch) => batch.inputs);
  for (const lot of records.list("lots")) {
    const log = records.findBy("adjustments", "lotId", lot.id);
    const roasts = log.filter(({ reason }) => reason === "roast");
    assert.ok(toGrams(lot.onHandKg) >= 0);
    assert.equal(
      toGrams(lot.openingKg) + sumGrams(log, "deltaKg"),
      toGrams(lot.onHandKg),
    );
    assert.equal(
      sumGrams(roasts, "deltaKg") +
        sumGrams(inputs.filter(({ lotId }) => lotId === lot.id)),
      0,
    );
  }
}

function assertShortfallsFitBatches(records) {
  for (const lot of records.list("lots")) {
    for (const { batchId, kg, roastedAt } of lot.shortfalls) {
      const batch = records.get("roastedStock", batchId);
      const inputs = batch.inputs.filter(({ lotId }) => lotId === lot.id);
      assert.equal(roastedAt, batch.roastedAt);
      assert.ok(toGrams(kg) <= sumGrams(inputs));
    }
  }
}

function assertRoastedConserved(records) {
  const allocations = records
    .list("orders")
    .flatMap((order) => order.allocations);
  for (const batch of records.list("roastedStock")) {
    const packedGrams = sumGrams(
      allocations.filter(({ batchId }) => batchId === batch.id),
    );
    assert.ok(toGrams(batch.onHandKg) >= 0 && toGrams(batch.writtenOffKg) >= 0);
    assert.equal(sumGrams(batch.draws), packedGrams);
    assert.equal(
      toGrams(batch.roastedKg) + toGrams(batch.countDeltaKg),
      toGrams(batch.onHandKg) + toGrams(batch.writtenOffKg) + packedGrams,
    );
  }
}

/** `packedGramsById` remembers each order's weight at the time it was packed. */
function assertOrdersKeepWeight(records, packedGramsById) {
  const getLineGrams = ({ productId, qty }) =>
    Math.round(qty * GRAMS_PER_UNIT[records.get("products", productId).unit]);
  for (const { id, status, fulfillment, lines, allocations } of records.list(
    "orders",
  )) {
    const holdsStock =
      ["shipped", "delivered"].includes(fulfillment) ||
      (fulfillment === "packed" && status === "confirmed");
    if (!holdsStock) packedGramsById.delete(id);
    else if (!packedGramsById.has(id)) {
      packedGramsById.set(
        id,
        lines.reduce((sum, line) => sum + getLineGrams(line), 0),
      );
    }
    assert.equal(sumGrams(allocations), packedGramsById.get(id) ?? 0);
  }
}

test("green and roasted weight are conserved to the gram over random days", async () => {
  const acceptedNames = new Set();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }),
    fc.constantFrom("kg", "lb"),
    async (steps, weightUnit) => {
      const { records, runChanges } = await createBusyRoastery(weightUnit);
      const packedGramsById = new Map();
      for (const { commandName, index, day, delayDays, ...step } of steps) {
        function pickRecord(kind, offset = 0) {
          const candidates = records.list(kind);
          return candidates[(index + offset) % candidates.length] ?? {};
        }
        const fields = FIELD_BUILDERS[commandName]({
          ...step,
          pickRecord,
          date: getMarchDate(day - delayDays),
        });
        const envelope = { clientId: randomUUID(), at: getMarchTime(day) };
        const [{ status }] = await runChanges([
          {
            command: getCommand(commandName),
            fields: { ...fields, ...envelope },
          },
        ]);
        if (status === 200) acceptedNames.add(commandName);
        assertGreenConserved(records);
        assertShortfallsFitBatches(records);
        assertRoastedConserved(records);
        assertOrdersKeepWeight(records, packedGramsById);
      }
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 30 });
  assert.deepEqual(acceptedNames, new Set(Object.keys(FIELD_BUILDERS)));
});
