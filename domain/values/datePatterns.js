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

/** For a document, which has no reader's locale. `countryCode` is an ISO 3166 code. */
export const getCountryDatePatterns = (countryCode) =>
  countryCode === "US" ? MONTH_FIRST : DAY_FIRST;
