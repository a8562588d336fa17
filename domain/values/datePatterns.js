// Patterns for date-fns. Month names stay in English, like the rest of the app.

export const DAY_FIRST = { withoutYear: "d MMM", withYear: "d MMM yyyy" };
const MONTH_FIRST = { withoutYear: "MMM d", withYear: "MMM d, yyyy" };

/** The patterns with the day and the month in the order of `languageTag`. */
export function getLocaleDatePatterns(languageTag) {
  const options = { month: "numeric", day: "numeric" };
  const firstPart = new Intl.DateTimeFormat(languageTag, options)
    .formatToParts(new Date())
    .find(({ type }) => type in options);
  return firstPart?.type === "month" ? MONTH_FIRST : DAY_FIRST;
}

/** Whether `languageTag` writes 13:00, and not 1:00 PM. */
export function uses24HourLocale(languageTag) {
  const options = { hour: "numeric", timeZone: "UTC" };
  return !new Intl.DateTimeFormat(languageTag, options)
    .formatToParts(0)
    .some(({ type }) => type === "dayPeriod");
}

/** `time` is "HH:mm". */
export function formatClockTime(time, uses24HourClock) {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)}\u00a0${hour < 12 ? "AM" : "PM"}`;
}

/** For a document, which has no reader's locale. `countryCode` is an ISO 3166 code. */
export const getCountryDatePatterns = (countryCode) =>
  countryCode === "US" ? MONTH_FIRST : DAY_FIRST;
