import assert from "node:assert/strict";
import { test } from "node:test";
import { sumDecimals } from "@drumside/domain/values/decimal.js";
import fc from "fast-check";
import { createTestLot } from "../../support/testLot.js";

// The model uses whole grams, so it shares no arithmetic with the domain.
const AMPLE_GRAMS = 500_000;
const SEED = 6;

const formatKg = (grams) => (grams / 1000).toFixed(3);

const createEvent = (type, min, max) =>
  fc.record({ type: fc.constant(type), grams: fc.integer({ min, max }) });

const createCount = (minGrams) =>
  createEvent("count", minGrams, minGrams + 20_000);
const roast = createEvent("roast", -15_000, -1000);
const sample = createEvent("sample", -15_000, -1);
const receipt = createEvent("receipt", 1, 15_000);

/** One day apart, across the end of a month. */
const addTimes = (events) =>
  events.map((event, index) => ({
    ...event,
    at: new Date(Date.UTC(2026, 2, 30 + index, 9)).toISOString(),
  }));

function listPermutations(items) {
  if (items.length <= 1) return [items];
  return items.flatMap((item, index) =>
    listPermutations(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
  );
}

async function sendEvent(lot, { type, grams, at }) {
  if (type === "count") return lot.countAs(formatKg(grams), { at });
  if (type !== "roast") {
    return lot.adjustBy(formatKg(grams), { reason: type, at });
  }
  const coffee = await lot.roastery.addCoffee([lot]);
  return lot.roastery.addRoast({
    productId: coffee.id,
    inputs: [{ lotId: lot.id, kg: formatKg(-grams) }],
    roastedKg: formatKg(-grams * 0.85),
    at,
  });
}

/** The stock after each of `events`, applied in time order. */
function listExpectedStock(openingGrams, events) {
  let stockGrams = openingGrams;
  return events.map(({ type, grams }) => {
    stockGrams = type === "count" ? grams : stockGrams + grams;
    return formatKg(stockGrams);
  });
}

/** The closing stock as a report computes it: `openingKg` plus the log up to `at`. */
function getReportedStock(lot, at) {
  const deltas = lot
    .listAdjustments()
    .filter(({ createdAt }) => createdAt <= at)
    .map(({ deltaKg }) => deltaKg);
  return sumDecimals([lot.getRecord().openingKg, ...deltas]).toFixed(3);
}

function assertBooksMatch(lot, openingGrams, events) {
  const expectedStock = listExpectedStock(openingGrams, events);
  const expectedOnHandKg = expectedStock.at(-1) ?? formatKg(openingGrams);
  assert.equal(lot.getOnHandKg(), expectedOnHandKg);
  assert.equal(getReportedStock(lot, "9999"), expectedOnHandKg);
  assert.deepEqual(
    events.map(({ at }) => getReportedStock(lot, at)),
    expectedStock,
  );
  assert.deepEqual(
    lot
      .listAdjustments()
      .filter(({ reason }) => reason !== "correction")
      .map(({ createdAt, reason, deltaKg }) => [createdAt, reason, deltaKg])
      .sort(),
    events
      .filter(({ type }) => type !== "count")
      .map(({ at, type, grams }) => [at, type, formatKg(grams)]),
  );
}

async function assertEveryOrderMatches(events) {
  for (const arrivals of listPermutations(events)) {
    const lot = await createTestLot(formatKg(AMPLE_GRAMS));
    for (const event of arrivals) await sendEvent(lot, event);
    assertBooksMatch(lot, AMPLE_GRAMS, events);
  }
}

test("a count between two adjustments gives the same books in every order of arrival", () =>
  assertEveryOrderMatches([
    { type: "sample", grams: -5000, at: "2026-03-02T08:30:00.000Z" },
    { type: "count", grams: 50_000, at: "2026-03-02T09:00:00.000Z" },
    { type: "sample", grams: -5000, at: "2026-03-02T09:30:00.000Z" },
  ]));

test("two counts, a roast and an adjustment give the same books in every order of arrival", () => {
  const timelines = fc
    .tuple(
      createCount(AMPLE_GRAMS),
      createCount(AMPLE_GRAMS),
      roast,
      fc.oneof(sample, receipt),
    )
    .chain((events) =>
      fc.shuffledSubarray(events, { minLength: events.length }),
    )
    .map(addTimes);
  return fc.assert(fc.asyncProperty(timelines, assertEveryOrderMatches), {
    seed: SEED,
    numRuns: 8,
  });
});

test("scarce stock never goes negative, and the books match the accepted events after each arrival", async () => {
  const openingGrams = 10_000;
  const arrivalOrders = fc
    .array(fc.oneof(createCount(0), roast, sample, receipt), {
      minLength: 4,
      maxLength: 10,
    })
    .map(addTimes)
    .chain((events) =>
      fc.shuffledSubarray(events, { minLength: events.length }),
    );
  let refusalCount = 0;

  async function checkArrivals(arrivals) {
    const lot = await createTestLot(formatKg(openingGrams));
    const accepted = [];
    for (const event of arrivals) {
      try {
        await sendEvent(lot, event);
        accepted.push(event);
      } catch (error) {
        assert.equal(error.code, "negative_stock");
        refusalCount++;
      }
      accepted.sort((left, right) => left.at.localeCompare(right.at));
      assert.ok(Number(lot.getOnHandKg()) >= 0);
      assertBooksMatch(lot, openingGrams, accepted);
    }
  }

  await fc.assert(fc.asyncProperty(arrivalOrders, checkArrivals), {
    seed: SEED,
    numRuns: 50,
  });
  assert.ok(refusalCount > 0);
});
