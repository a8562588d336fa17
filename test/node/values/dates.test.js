import assert from "node:assert/strict";
import { test } from "node:test";
import { createFormat } from "@drumside/domain/values/createFormat.js";
import {
  countDaysBetween,
  createZonedDateGetter,
  DAY_MS,
  fromLocalDate,
  getZonedDate,
  getZonedNoon,
  getZonedParts,
  shiftDate,
  toLocalDate,
} from "@drumside/domain/values/dates.js";
import fc from "fast-check";

fc.configureGlobal({ seed: 1, numRuns: 100 });

// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
const TIME_ZONES = [
  "UTC",
  "America/Santiago",
  "Pacific/Pago_Pago",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
];
const SANTIAGO_CLOCK_CHANGE_DAY = Date.UTC(2026, 8, 6) / DAY_MS;

const dayNumberArbitrary = fc.integer({ min: 11_000, max: 30_000 });

const formatDayNumber = (dayNumber) =>
  new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);

function setDeviceTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

for (const [timeZone, timestamp] of [
  ["America/Sao_Paulo", "2026-03-10T22:00:00-03:00"],
  ["Pacific/Tongatapu", "2026-03-10T01:00:00+13:00"],
]) {
  test(`a date picked at ${timestamp} is that same day`, () => {
    setDeviceTimeZone(timeZone);

    assert.equal(fromLocalDate(new Date(timestamp)), "2026-03-10");
  });
}

test("a batch has the same age in the morning and in the evening", () => {
  const ages = ["2026-03-10T00:05:00+13:00", "2026-03-10T23:55:00+13:00"].map(
    (now) =>
      countDaysBetween(
        "2026-03-01",
        getZonedDate(now, { timeZone: "Pacific/Auckland" }),
      ),
  );

  assert.deepEqual(ages, [9, 9]);
});

for (const timeZone of TIME_ZONES) {
  test(`date arithmetic follows the calendar on a device in ${timeZone}`, () => {
    setDeviceTimeZone(timeZone);
    fc.assert(
      fc.property(dayNumberArbitrary, dayNumberArbitrary, (start, end) => {
        const [startDate, endDate] = [start, end].map(formatDayNumber);
        assert.equal(fromLocalDate(toLocalDate(startDate)), startDate);
        assert.equal(shiftDate(startDate, end - start), endDate);
        assert.equal(countDaysBetween(startDate, endDate), end - start);
      }),
      {
        examples: [[SANTIAGO_CLOCK_CHANGE_DAY, SANTIAGO_CLOCK_CHANGE_DAY + 1]],
      },
    );
  });

  test(`noon of a day in ${timeZone} falls on that day`, () => {
    setDeviceTimeZone("America/Los_Angeles");
    fc.assert(
      fc.property(dayNumberArbitrary.map(formatDayNumber), (date) => {
        assert.deepEqual(
          getZonedParts(getZonedNoon(date, { timeZone }), { timeZone }),
          { date, time: "12:00" },
        );
      }),
    );
  });

  test(`a device in ${timeZone} shows the roastery's days and times`, () => {
    setDeviceTimeZone(timeZone);
    const { formatDate, formatTimestamp } = createFormat({
      roastery: {
        currency: "EUR",
        weightUnit: "kg",
        timeZone: "Europe/Berlin",
      },
      languageTag: "en-GB",
      today: "2026-03-10",
    });

    assert.deepEqual(
      ["2026-03-09", "2026-03-01", "2025-12-31"].map(formatDate),
      ["Yesterday", "1 Mar", "31 Dec 2025"],
    );
    assert.deepEqual(
      ["2026-03-09T22:59:00Z", "2026-03-09T23:00:00Z"].map(formatTimestamp),
      ["9 Mar 23:59", "00:00"],
    );
  });
}

test("a zoned date getter agrees with getZonedDate around a clock change", () => {
  const hourMs = DAY_MS / 24;
  for (const timeZone of TIME_ZONES) {
    const getDate = createZonedDateGetter({ timeZone });
    for (let hour = -48; hour <= 48; hour += 0.5) {
      const timeMs = SANTIAGO_CLOCK_CHANGE_DAY * DAY_MS + hour * hourMs;
      const timestamp = new Date(timeMs).toISOString();
      assert.equal(getDate(timestamp), getZonedDate(timestamp, { timeZone }));
    }
  }
});

test("a date has the day and the month in the order of the device's locale", () => {
  const roastery = { currency: "USD", weightUnit: "lb" };
  const formatDates = (languageTag) =>
    ["2026-03-01", "2025-12-31"].map(
      createFormat({ roastery, languageTag, today: "2026-03-10" }).formatDate,
    );
  assert.deepEqual(formatDates("en-US"), ["Mar 1", "Dec 31, 2025"]);
  assert.deepEqual(formatDates("de-DE"), ["1 Mar", "31 Dec 2025"]);
});
