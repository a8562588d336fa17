import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { memoize } from "./collections.js";

// A "date" is a YYYY-MM-DD string and has no time zone.
// A "timestamp" is an ISO 8601 string in UTC with milliseconds.
// A "day number" counts the days from 1970-01-01 to a date.
// A "calendar" is a roastery, or its `{timeZone, pastTimeZones}`.

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Sorts after every date and timestamp. */
export const END_OF_TIME = "9999-12-31";

// A date parses as UTC midnight, so every day has the same length.
export const toDayNumber = (date) => Date.parse(date) / DAY_MS;

export const fromDayNumber = (dayNumber) =>
  new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);

const getFormatter = memoize(
  (timeZone) =>
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    }),
);

/** The zone in force at `timestamp`, so that a new setting moves no past event. */
function getTimeZoneAt(timestamp, { timeZone, pastTimeZones = [] }) {
  const isInForce = ({ until }) => new Date(timestamp) < new Date(until);
  return pastTimeZones.find(isInForce)?.timeZone ?? timeZone;
}

function getClockParts(timestamp, timeZone) {
  const parts = getFormatter(timeZone).formatToParts(new Date(timestamp));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  // Hermes on Android asks ICU for the hours 1 to 24, whatever the hourCycle.
  const time = `${hour.replace("24", "00")}:${minute}`;
  return { date: `${year}-${month}-${day}`, time };
}

/** The `{date, time}` that the roastery's clocks showed at `timestamp`. */
export function getZonedParts(timestamp, calendar) {
  return getClockParts(timestamp, getTimeZoneAt(timestamp, calendar));
}

export function getZonedDate(timestamp, calendar) {
  return getZonedParts(timestamp, calendar).date;
}

// @date-fns/tz needs timeZoneName "longOffset", which Hermes lacks.
function getOffsetMs(timeMs, calendar) {
  const { date, time } = getZonedParts(timeMs, calendar);
  return Date.parse(`${date}T${time}:00Z`) - timeMs;
}

/** Returns `getDayNumber(timestamp)`, which calls Intl about once for each day. */
export function createZonedDayNumberGetter(calendar) {
  const getCachedOffsetMs = memoize((midnightMs) =>
    getOffsetMs(midnightMs, calendar),
  );

  return function getDayNumber(timestamp) {
    const timeMs = Date.parse(timestamp);
    const midnightMs = Math.floor(timeMs / DAY_MS) * DAY_MS;
    const offsetMs = getCachedOffsetMs(midnightMs);
    const isOffsetConstant =
      offsetMs === getCachedOffsetMs(midnightMs + DAY_MS);
    return isOffsetConstant
      ? Math.floor((timeMs + offsetMs) / DAY_MS)
      : toDayNumber(getZonedDate(timestamp, calendar));
  };
}

/** A `getZonedDate` for many timestamps. */
export function createZonedDateGetter(calendar) {
  const getDayNumber = createZonedDayNumberGetter(calendar);
  return (timestamp) => fromDayNumber(getDayNumber(timestamp));
}

/** The timestamp of noon on `date`, for an event known only by day. */
export function getZonedNoon(date, calendar) {
  const utcNoonMs = Date.parse(`${date}T12:00:00Z`);
  // The offset can change between UTC noon and local noon.
  const estimateMs = utcNoonMs - getOffsetMs(utcNoonMs, calendar);
  return new Date(utcNoonMs - getOffsetMs(estimateMs, calendar)).toISOString();
}

/** Local midnight of `date`, for date pickers and date-fns. */
export const toLocalDate = (date) => parseISO(date);

export const fromLocalDate = (localDate) =>
  lightFormat(localDate, "yyyy-MM-dd");

export function shiftDate(date, dayCount) {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function listUtcDates(startMs, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    new Date(startMs + index * DAY_MS).toISOString().slice(0, 10),
  );
}

export function countDaysBetween(startDate, endDate) {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

export function isTimeZone(name) {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const getEarlierTime = (left, right) => (left < right ? left : right);

/** The latest of `timestamps` that is not null, or null. */
export const findLatestTime = (timestamps) =>
  timestamps.filter(Boolean).sort().at(-1) ?? null;

export const shiftTime = (timestamp, offsetMs) =>
  new Date(Date.parse(timestamp) + offsetMs).toISOString();

/** `timestamp`, or 1 ms after `earlierTime` if it is not after that. */
export const getTimeAfter = (earlierTime, timestamp) =>
  earlierTime && earlierTime >= timestamp
    ? shiftTime(earlierTime, 1)
    : timestamp;
