import assert from "node:assert/strict";
import { test } from "node:test";
import { listBuckets } from "@drumside/domain/reports/buckets.js";
import { formatPeriod } from "@drumside/domain/reports/formatPeriod.js";
import { getDayStart } from "@drumside/domain/reports/getDayStart.js";
import {
  getAdjacentPeriod,
  getCalendarPeriod,
} from "@drumside/domain/reports/period.js";
import { DAY_FIRST } from "@drumside/domain/values/datePatterns.js";
import { shiftDate } from "@drumside/domain/values/dates.js";
import fc from "fast-check";

for (const [unit, from, to, title] of [
  ["day", "2024-02-29", "2024-02-29", "29 Feb 2024"],
  ["week", "2024-02-26", "2024-03-03", "26 Feb – 3 Mar 2024"],
  ["month", "2024-02-01", "2024-02-29", "February 2024"],
  ["quarter", "2024-01-01", "2024-03-31", "Q1 2024"],
  ["year", "2024-01-01", "2024-12-31", "2024"],
]) {
  test(`the ${unit} of a leap day is ${title}`, () => {
    assert.deepEqual(getCalendarPeriod(unit, "2024-02-29"), { from, to });
    assert.equal(formatPeriod({ from, to }, DAY_FIRST), title);
  });
}

test("February is adjacent to both January and March", () => {
  const february = { from: "2025-02-01", to: "2025-02-28" };
  assert.deepEqual(
    getAdjacentPeriod({ from: "2025-01-01", to: "2025-01-31" }, 1),
    february,
  );
  assert.deepEqual(
    getAdjacentPeriod({ from: "2025-03-01", to: "2025-03-31" }, -1),
    february,
  );
});

test("a custom period moves by its own length", () => {
  assert.deepEqual(
    getAdjacentPeriod({ from: "2025-03-05", to: "2025-03-14" }, -1),
    {
      from: "2025-02-23",
      to: "2025-03-04",
    },
  );
});

test("buckets cover any period with no gap or overlap", () => {
  const property = fc.property(
    fc.nat(3000),
    fc.oneof(fc.nat(200), fc.nat(5000)),
    (offset, length) => {
      const from = shiftDate("2020-01-01", offset);
      const to = shiftDate(from, length);
      const buckets = listBuckets({ from, to }, "2026-06-15");
      assert.deepEqual(
        [...buckets.map((bucket) => bucket.from), shiftDate(to, 1)],
        [from, ...buckets.map((bucket) => shiftDate(bucket.to, 1))],
      );
    },
  );
  fc.assert(property, { seed: 6 });
});

test("a year that is three days old is charted by day", () => {
  const year = { from: "2025-01-01", to: "2025-12-31" };
  assert.deepEqual(
    listBuckets(year, "2025-01-03").map(({ to }) => to),
    ["2025-01-01", "2025-01-02", "2025-01-03", "2025-12-31"],
  );
});

for (const [description, date, timeZone, expected] of [
  ["a skipped midnight", "2024-09-08", "America/Santiago", "2024-09-08T04:00"],
  ["a repeated midnight", "2024-11-03", "America/Havana", "2024-11-03T04:00"],
  [
    "a repeated hour before it",
    "2024-04-07",
    "America/Santiago",
    "2024-04-07T04:00",
  ],
  ["an offset of 5:45", "2025-03-01", "Asia/Katmandu", "2025-02-28T18:15"],
  [
    "an offset of 14:00",
    "2025-03-01",
    "Pacific/Kiritimati",
    "2025-02-28T10:00",
  ],
]) {
  test(`a day with ${description} starts at its first instant`, () => {
    assert.equal(getDayStart(date, { timeZone }), `${expected}:00.000Z`);
  });
}
