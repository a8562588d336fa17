import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

// A "date" is a YYYY-MM-DD string and has no time zone.
// A "timestamp" is an ISO 8601 string in UTC with milliseconds.

export const DAY_MS = 24 * 60 * 60 * 1000;

const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formattersByTimeZone.get(timeZone);
}

/** The `{date, time}` that clocks in `timeZone` show at `timestamp`. */
export function getZonedParts(timestamp, timeZone) {
  const parts = getFormatter(timeZone).formatToParts(new Date(timestamp));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  // Hermes on Android asks ICU for the hours 1 to 24, whatever the hourCycle.
  const time = `${hour.replace("24", "00")}:${minute}`;
  return { date: `${year}-${month}-${day}`, time };
}

export function getZonedDate(timestamp, timeZone) {
  return getZonedParts(timestamp, timeZone).date;
}

// @date-fns/tz needs timeZoneName "longOffset", which Hermes lacks.
function getOffsetMs(timeMs, timeZone) {
  const { date, time } = getZonedParts(timeMs, timeZone);
  return Date.parse(`${date}T${time}:00Z`) - timeMs;
}

/** A `getZonedDate` for many timestamps, which calls Intl about once for each day. */
export function createZonedDateGetter(timeZone) {
  const offsetsByMidnight = new Map();

  function getCachedOffsetMs(midnightMs) {
    if (!offsetsByMidnight.has(midnightMs)) {
      offsetsByMidnight.set(midnightMs, getOffsetMs(midnightMs, timeZone));
    }
    return offsetsByMidnight.get(midnightMs);
  }

  return function getDate(timestamp) {
    const midnightMs = Date.parse(timestamp.slice(0, 10));
    const offsetMs = getCachedOffsetMs(midnightMs);
    const isOffsetConstant =
      offsetMs === getCachedOffsetMs(midnightMs + DAY_MS);
    return isOffsetConstant
      ? new Date(Date.parse(timestamp) + offsetMs).toISOString().slice(0, 10)
      : getZonedDate(timestamp, timeZone);
  };
}

/** The timestamp of noon on `date` in `timeZone`, for an event known only by day. */
export function getZonedNoon(date, timeZone) {
  const utcNoonMs = Date.parse(`${date}T12:00:00Z`);
  // The offset can change between UTC noon and local noon.
  const estimateMs = utcNoonMs - getOffsetMs(utcNoonMs, timeZone);
  return new Date(utcNoonMs - getOffsetMs(estimateMs, timeZone)).toISOString();
}

/** Local midnight of `date`, for date pickers and date-fns. */
export const toLocalDate = (date) => parseISO(date);

export const fromLocalDate = (localDate) =>
  lightFormat(localDate, "yyyy-MM-dd");

export function shiftDate(date, dayCount) {
  return fromLocalDate(addDays(toLocalDate(date), dayCount));
}

export function listUtcDates(startMs, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    new Date(startMs + index * DAY_MS).toISOString().slice(0, 10),
  );
}

export function countDaysBetween(startDate, endDate) {
  // A date parses as UTC midnight, so every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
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
