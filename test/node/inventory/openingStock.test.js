import assert from "node:assert/strict";
import { test } from "node:test";
import { predictCorrectedStockKg } from "@drumside/domain/inventory/correctOpeningStock.js";
import { sumDecimals } from "@drumside/domain/values/decimal.js";
import fc from "fast-check";
import { createTestLot } from "../../support/testLot.js";

const getHourTime = (hour) =>
  new Date(Date.UTC(2026, 2, 2, hour)).toISOString();

test("one correction turns 69,000 kg into 690 and keeps later use", async () => {
  const lot = await createTestLot("69000");
  await lot.adjustBy("-12");
  await lot.correctOpeningTo("690");
  assert.equal(lot.getOnHandKg(), "678.000");
  assert.equal(lot.listAdjustments().length, 1);
});

test("a correction records who replaced which weight", async () => {
  const lot = await createTestLot("69000");
  await lot.correctOpeningTo("690", { at: getHourTime(9) });
  assert.deepEqual(lot.getRecord().openingCorrections, [
    {
      previousKg: "69000.000",
      userId: lot.roastery.admin.id,
      at: getHourTime(9),
    },
  ]);
});

test("an opening stock of less than was taken is refused", async () => {
  const lot = await createTestLot("60");
  await lot.adjustBy("-12");
  await assert.rejects(lot.correctOpeningTo("10"), { code: "negative_stock" });
});

test("a higher opening stock replaces the correction of a short roast", async () => {
  const lot = await createTestLot("6");
  await lot.addShortRoast("12");
  assert.equal(predictCorrectedStockKg(lot.getRecord(), "60").toFixed(), "48");
  await lot.correctOpeningTo("60");
  assert.equal(lot.getOnHandKg(), "48.000");
});

const createEvent = (type, min, max) =>
  fc.record({ type: fc.constant(type), kg: fc.integer({ min, max }) });
const arrivalOrders = fc
  .array(
    fc.oneof(
      createEvent("opening", 500, 900),
      createEvent("count", 500, 900),
      createEvent("sample", -50, -1),
    ),
    { minLength: 3, maxLength: 7 },
  )
  .map((events) => events.map((event, hour) => ({ ...event, hour })))
  .chain((events) => fc.shuffledSubarray(events, { minLength: events.length }));

async function checkArrivals(arrivals) {
  const lot = await createTestLot("700");
  const senders = {
    opening: lot.correctOpeningTo,
    count: lot.countAs,
    sample: lot.adjustBy,
  };
  for (const { type, kg, hour } of arrivals) {
    await senders[type](kg, { at: getHourTime(hour) });
  }

  const events = arrivals.toSorted((left, right) => left.hour - right.hour);
  let expectedKg = events.findLast(({ type }) => type === "opening")?.kg ?? 700;
  for (const { type, kg, hour } of events) {
    if (type === "count") expectedKg = kg;
    if (type === "sample") expectedKg += kg;
    const deltas = lot
      .listAdjustments()
      .filter(({ createdAt }) => createdAt <= getHourTime(hour))
      .map(({ deltaKg }) => deltaKg);
    const loggedKg = sumDecimals([lot.getRecord().openingKg, ...deltas]);
    assert.equal(loggedKg.toNumber(), expectedKg);
  }
  assert.equal(Number(lot.getOnHandKg()), expectedKg);
}

test("any order of arrival gives the books of a lot that opened with the last correction", () => {
  return fc.assert(fc.asyncProperty(arrivalOrders, checkArrivals), {
    seed: 1,
    numRuns: 60,
  });
});
