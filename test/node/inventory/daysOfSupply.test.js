import assert from "node:assert/strict";
import { test } from "node:test";
import { createForecaster } from "@drumside/domain/buying/forecast.js";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import {
  describeDaysOfSupply,
  sortByDaysOfSupply,
} from "@drumside/domain/inventory/daysOfSupply.js";
import {
  getCachedPeriod,
  listStockSteps,
} from "@drumside/domain/inventory/stockHistory.js";
import { shiftDate } from "@drumside/domain/values/dates.js";
import { createTestLot } from "../../support/testLot.js";

const TODAY = "2026-06-30";
const CALENDAR = { today: TODAY, roastery: { timeZone: "UTC" } };
const PERIOD = getCachedPeriod(TODAY, CALENDAR.roastery);

const getTimeDaysAgo = (dayCount) =>
  `${shiftDate(TODAY, -dayCount)}T09:00:00.000Z`;

/** `history` is a list of `[daysAgo, deltaKg, reason]`. */
async function estimateAfter(openingKg, history) {
  const lot = await createTestLot(openingKg);
  for (const [daysAgo, deltaKg, reason = "roast"] of history) {
    await lot.adjustBy(deltaKg, { reason, at: getTimeDaysAgo(daysAgo) });
  }
  const forecastLot = createForecaster(lot.roastery.records, CALENDAR);
  return forecastLot(lot.getRecord()).hereDayCount;
}

test("a lot lasts its stock divided by the daily use of the last four weeks", async () => {
  assert.equal(
    await estimateAfter(174, [
      [28, -100],
      [27, -28],
      [3, -28],
    ]),
    9,
  );
});

test("a lot first used last week is rated over two weeks, not four", async () => {
  assert.equal(
    await estimateAfter(50, [
      [7, -10],
      [0, -10],
    ]),
    21,
  );
});

test("receipts, losses and corrections are not use", async () => {
  const history = [
    [3, 60, "receipt"],
    [2, -20, "loss"],
    [1, -5, "correction"],
  ];
  assert.equal(await estimateAfter(60, history), Infinity);
});

test("a lot unused for four weeks has no estimate", async () => {
  assert.equal(await estimateAfter(60, [[28, -10]]), Infinity);
});

test("green coffee returned by a corrected roast lowers the rate", async () => {
  assert.equal(
    await estimateAfter(21, [
      [2, -12],
      [2, 5],
    ]),
    14,
  );
});

test("lots sort by the day they run out, with unused lots last", async () => {
  const unused = await createTestLot(1);
  const { addLot, records, runCommand } = unused.roastery;
  const slow = await addLot({ arrivedAt: "2026-01-05", onHandKg: 20 });
  const fast = await addLot({ arrivedAt: "2026-01-05", onHandKg: 600 });
  const roast = { reason: "roast", at: getTimeDaysAgo(1) };
  await runCommand(adjustStock, { ...roast, lotId: slow.id, deltaKg: -1 });
  await runCommand(adjustStock, { ...roast, lotId: fast.id, deltaKg: -400 });
  const sorted = sortByDaysOfSupply(
    records.list("lots"),
    createForecaster(records, CALENDAR),
  );
  assert.deepEqual(
    sorted.map(({ id }) => id),
    [fast.id, slow.id, unused.id],
  );
});

for (const [dayCount, expected] of [
  [0.2, "Lasts about 1 day"],
  [9.4, "Lasts about 9 days"],
  [36, "Lasts about 5 weeks"],
  [125, "Lasts about 4 months"],
  [9000, "Lasts over a year"],
]) {
  test(`${dayCount} days of supply read "${expected}"`, () => {
    const { label, duration } = describeDaysOfSupply(dayCount);
    assert.equal(`${label} ${duration}`, expected);
  });
}

test("the stock chart follows when changes happened, not when they synced", async () => {
  const lot = await createTestLot(60);
  await lot.countAs(50, { at: getTimeDaysAgo(1) });
  await lot.adjustBy(-4, { at: getTimeDaysAgo(2) });
  assert.deepEqual(
    listStockSteps(lot.roastery.records, lot.getRecord(), PERIOD.start),
    [
      { at: getTimeDaysAgo(2), beforeKg: "60.000", afterKg: "56.000" },
      { at: getTimeDaysAgo(1), beforeKg: "56.000", afterKg: "50.000" },
    ],
  );
});
