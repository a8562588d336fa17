import assert from "node:assert/strict";
import { test } from "node:test";
import {
  calculateRhythm,
  describeRhythm,
} from "@drumside/domain/customers/orderingRhythm.js";
import { getZonedNoon, shiftDate } from "@drumside/domain/values/dates.js";
import fc from "fast-check";

// Shortly after a change of daylight saving time.
const CALENDAR = {
  today: "2026-04-10",
  roastery: { timeZone: "Pacific/Auckland" },
};

function calculateFromAges(agesInDays) {
  const orderTimes = agesInDays.map((age) =>
    getZonedNoon(shiftDate(CALENDAR.today, -age), CALENDAR.roastery),
  );
  return calculateRhythm(orderTimes, CALENDAR);
}

test("a rhythm is described by its interval and the last order", () => {
  assert.equal(
    describeRhythm(calculateFromAges([30, 16, 23])),
    "Usually every 7 days, last 16 days ago",
  );
});

test("a weekly customer is late from the tenth day", () => {
  assert.equal(calculateFromAges([23, 16, 9]).isLate, false);
  assert.equal(calculateFromAges([24, 17, 10]).isLate, true);
});

test("a monthly customer is late from the 38th day", () => {
  assert.equal(calculateFromAges([97, 67, 37]).isLate, false);
  assert.equal(calculateFromAges([98, 68, 38]).isLate, true);
});

test("one long break does not change the interval", () => {
  assert.equal(calculateFromAges([70, 63, 21, 14, 7]).intervalDays, 7);
});

test("three orders on two local dates show no rhythm", () => {
  const orderTimes = [
    "2026-03-01T20:00:00.000Z",
    "2026-03-02T03:00:00.000Z",
    "2026-03-09T03:00:00.000Z",
  ];
  assert.equal(calculateRhythm(orderTimes, CALENDAR), null);
});

test("a regular customer is never late within the interval", () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 120 }),
    fc.nat(),
    (intervalDays, offset) => {
      const lastAge = offset % (intervalDays + 1);
      const rhythm = calculateFromAges(
        [0, 1, 2, 3].map((index) => lastAge + index * intervalDays),
      );
      assert.deepEqual(rhythm, {
        intervalDays,
        daysSinceOrder: lastAge,
        isLate: false,
      });
    },
  );
  fc.assert(property, { seed: 6 });
});
