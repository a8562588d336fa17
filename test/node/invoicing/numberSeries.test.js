import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createSeries,
  isCountUsed,
  listMissingNumbers,
  markNumberUsed,
} from "@drumside/domain/invoicing/numberSeries.js";
import fc from "fast-check";

const MAX_COUNT = 20;

const markCounts = (counts) =>
  counts.reduce(
    (series, count) =>
      markNumberUsed(series, `INV-${String(count).padStart(4, "0")}`),
    createSeries("INV-"),
  );

test("in whatever order numbers come back, exactly those are in use", () => {
  const countsArbitrary = fc.uniqueArray(
    fc.integer({ min: 1, max: MAX_COUNT }),
  );
  fc.assert(
    fc.property(countsArbitrary, (counts) => {
      const series = markCounts(counts);
      for (let count = 1; count <= MAX_COUNT; count++) {
        assert.equal(isCountUsed(series, count), counts.includes(count));
      }
    }),
    { seed: 1 },
  );
});

test("numbers that have not come back are listed", () => {
  assert.deepEqual(listMissingNumbers(markCounts([1, 7, 3])), [
    "INV-0002",
    "INV-0004 to INV-0006",
  ]);
});
