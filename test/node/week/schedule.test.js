import assert from "node:assert/strict";
import { test } from "node:test";
import { getOpenRange } from "@drumside/domain/standing/deliveries.js";
import {
  describeSchedule,
  listScheduledDates,
} from "@drumside/domain/standing/schedule.js";
import { shiftDate } from "@drumside/domain/values/dates.js";
import {
  differenceInCalendarISOWeeks,
  eachDayOfInterval,
  format,
  getISODay,
  parseISO,
} from "date-fns";
import fc from "fast-check";

const dateArbitrary = fc
  .integer({ min: 0, max: 120 })
  .map((dayCount) => shiftDate("2026-11-20", dayCount));

const scheduleArbitrary = fc.record({
  startDate: dateArbitrary,
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  intervalWeeks: fc.integer({ min: 1, max: 5 }),
  pauses: fc.array(
    fc.record({ from: dateArbitrary, to: fc.option(dateArbitrary) }),
    { maxLength: 2 },
  ),
});

function calculateDates({ startDate, weekdays, intervalWeeks, pauses }, range) {
  const days = eachDayOfInterval({
    start: parseISO(startDate),
    end: parseISO("2027-04-30"),
  }).filter((day) => weekdays.includes(getISODay(day)));
  return days
    .filter(
      (day) => differenceInCalendarISOWeeks(day, days[0]) % intervalWeeks === 0,
    )
    .map((day) => format(day, "yyyy-MM-dd"))
    .filter((date) => date >= range.from && date <= range.to)
    .filter((date) =>
      pauses.every(({ from, to }) => date < from || date > (to ?? "9")),
    );
}

test("scheduled dates equal a walk through the calendar", () => {
  const rangeArbitrary = fc.record({ from: dateArbitrary, to: dateArbitrary });
  fc.assert(
    fc.property(scheduleArbitrary, rangeArbitrary, (schedule, range) => {
      assert.deepEqual(
        listScheduledDates(schedule, range),
        calculateDates(schedule, range),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("on Thursday the open range ends with that week", () => {
  assert.equal(getOpenRange("2026-01-08").to, "2026-01-11");
});

test("from Friday on the open range includes the next week", () => {
  assert.equal(getOpenRange("2026-01-09").to, "2026-01-18");
});

test("a schedule is described in words", () => {
  assert.equal(
    describeSchedule({ weekdays: [1, 3, 5], intervalWeeks: 2 }),
    "Every 2 weeks on Mon, Wed and Fri",
  );
});
