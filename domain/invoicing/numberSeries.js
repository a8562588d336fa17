import { MAX_CODE_LENGTH } from "../limits.js";
import { createTextSchema } from "../values/schemas.js";

// A series is `{prefix, digitCount, first, next, gaps}`. The counts from `first`
// up to `next` are in use, apart from the `{from, to}` ranges in `gaps`, which
// only a restore can open. `first` is null until a number is used.

const NUMBER_PATTERN = /^((?:[A-Za-z\d][\w/.-]*?)??)(\d{1,12})$/;

export const createSeries = (prefix) => ({
  prefix,
  digitCount: 4,
  first: null,
  next: 1,
  gaps: [],
});

export const createNumberSchema = (label) =>
  createTextSchema(label, MAX_CODE_LENGTH).regex(
    NUMBER_PATTERN,
    `${label} must end in digits and have no spaces, such as INV-0001`,
  );

export function parseNumber(number) {
  const [, prefix, digits] = number.match(NUMBER_PATTERN);
  return { prefix, digitCount: digits.length, count: Number(digits) };
}

const formatSeriesNumber = ({ prefix, digitCount }, count) =>
  prefix + String(count).padStart(digitCount, "0");

export const getNextNumber = (series) =>
  formatSeriesNumber(series, series.next);

const isInGap = ({ gaps }, count) =>
  gaps.some(({ from, to }) => from <= count && count <= to);

export function isCountUsed(series, count) {
  const { first, next } = series;
  const isInRange = first !== null && first <= count && count < next;
  return isInRange && !isInGap(series, count);
}

const normalizeGaps = (gaps) =>
  gaps
    .filter(({ from, to }) => from <= to)
    .sort((left, right) => left.from - right.from);

/** The series that continues at `number`. Skipped counts become a gap. */
export function continueAt(series, number) {
  const { prefix, digitCount, count } = parseNumber(number);
  const skipped =
    series.first === null ? [] : { from: series.next, to: count - 1 };
  const gaps = normalizeGaps(series.gaps.concat(skipped));
  return { ...series, prefix, digitCount, next: count, gaps };
}

/** The series in which `number`, whose count must be unused, is in use. */
export function markNumberUsed(series, number) {
  const { count } = parseNumber(number);
  const first = Math.min(series.first ?? count, count);
  if (count >= series.next) {
    return { ...continueAt(series, number), first, next: count + 1 };
  }
  const addedGap = { from: count + 1, to: (series.first ?? series.next) - 1 };
  const gaps = series.gaps.flatMap(({ from, to }) => [
    { from, to: Math.min(to, count - 1) },
    { from: Math.max(from, count + 1), to },
  ]);
  return { ...series, first, gaps: normalizeGaps([...gaps, addedGap]) };
}

/** Such as "INV-0007" and "INV-0009 to INV-0012". */
export const listMissingNumbers = (series) =>
  series.gaps.map(({ from, to }) =>
    [...new Set([from, to])]
      .map((count) => formatSeriesNumber(series, count))
      .join(" to "),
  );
