import { DAY_MS, toLocalDate } from "@drumside/domain/values/dates.js";
import { Big } from "@drumside/domain/values/decimal.js";
import { normalizeSearchText } from "@drumside/domain/values/search.js";
import { parseWithSeparator } from "@drumside/domain/values/typedNumber.js";
import { format } from "date-fns/format";
import _ from "lodash";
import { z } from "zod";
import { getCellText, memoizeByCell } from "./cellText.js";

// A cell's readings map each convention under which it is valid to its value, as
// `{point: "1.25", comma: "1250"}` for "1.250".

const MAX_CELL_LENGTH = 80;
// As in POSIX, the two-digit years 69 to 99 are in the 1900s.
const CENTURY_PIVOT = 69;

// The number ends in ",-" or ".-" where a price has no cents.
const AMOUNT =
  /^(?<prefix>[\p{L}\p{Sc}]*(?:(?<=\p{L})\.)?) ?(?<number>[-+−–]?[\d.,'’ ]*\d)(?:e(?<exponent>[-+]?\d{1,2})|[.,][-–]{0,2})?(?<suffix>\D*)$/u;

// Accounts write a credit as "($10.00)" or "-$10.00".
const ACCOUNTING_SIGN = /^(?:\((?=.*\)$)|[-−])(\p{L}*\p{Sc}?)(\d[^)]*)\)?$/u;

const TIME_SUFFIX = /(t|[\s,]+(at )?)\d{1,2}:\d\d.*$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const FILLER_WORDS = ["st", "nd", "rd", "th", "er", "of", "de"];

const MONTHS_BY_NAME = new Map();
for (const language of ["en", "en-GB", "de", "es", "fr", "it", "nl", "pt"]) {
  for (const month of ["long", "short"]) {
    const formatter = new Intl.DateTimeFormat(language, { month });
    for (const index of _.range(12)) {
      const name = normalizeSearchText(formatter.format(new Date(2000, index)));
      MONTHS_BY_NAME.set(name.replace(".", ""), `${index + 1}`);
    }
  }
}

const foldText = (text) =>
  text.length > MAX_CELL_LENGTH ? "" : text.normalize("NFKC").toLowerCase();

/** Returns a cell's `readings` by decimal separator, and the `unit` around them. */
export const splitAmount = memoizeByCell((cell) => {
  const { amount, unit } = cell;
  if (amount) return { readings: { point: amount, comma: amount }, unit };
  const match = foldText(cell).replace(ACCOUNTING_SIGN, "$1-$2").match(AMOUNT);
  if (!match) return { readings: {}, unit: "" };
  const { prefix, number, exponent, suffix } = match.groups;
  const readings = _.mapValues({ point: ".", comma: "," }, (separator) => {
    const mantissa = parseWithSeparator(number, separator);
    if (!mantissa || !exponent) return mantissa;
    const isGrouped = Math.abs(mantissa) >= 1000;
    return isGrouped ? null : Big(`${mantissa}e${exponent}`).toFixed();
  });
  const unitText = (prefix + suffix).replace(/[\s.]/g, "");
  return { readings: _.pickBy(readings), unit: unitText };
});

/** The date of a spreadsheet's day number. */
export const formatSerialDate = (serial) =>
  new Date(Date.UTC(1899, 11, 30) + serial * DAY_MS).toISOString().slice(0, 10);

function buildDate(year, month, day) {
  const century = Number(year) < CENTURY_PIVOT ? "20" : "19";
  const fullYear = year.length === 2 ? century + year : year;
  const monthNumber = MONTHS_BY_NAME.get(month) ?? month;
  const date = `${fullYear}-${monthNumber.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return z.regexes.date.test(date) && date;
}

const getDateReadings = memoizeByCell((cell) => {
  const text = normalizeSearchText(foldText(getCellText(cell)))
    .replace(TIME_SUFFIX, "")
    .replace(WEEKDAY_PREFIX, "")
    .replace(/^([2-6]\d{4})([.,]\d+)?$/, (text, day) => formatSerialDate(day))
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3");
  const parts = _.difference(text.match(/\d+|[a-z]+/g), FILLER_WORDS);
  if (parts.length !== 3) return {};
  const [first, second, third] = parts;
  const ymd = /^\d{4}$/.test(first) && buildDate(first, second, third);
  const dmy = ymd || buildDate(third, second, first);
  const mdy = ymd || buildDate(third, first, second);
  // A month's name proves nothing about the order in other cells.
  const named = parts.some((part) => MONTHS_BY_NAME.has(part)) && (dmy || mdy);
  return _.pickBy({ dmy: dmy || named, mdy: mdy || named });
});

// "3.885" alone would be as ambiguous as the cell.
const describeAmount = (amount) =>
  /\.\d{3}$/.test(amount) ? `${amount}, about ${Big(amount).round()}` : amount;

/** `question` asks for the convention. */
export const NOTATIONS = {
  number: {
    question: "decimal",
    getReadings: (cell) => splitAmount(cell).readings,
    describeReading: describeAmount,
  },
  date: {
    question: "dateOrder",
    getReadings: getDateReadings,
    describeReading: (date) => format(toLocalDate(date), "d MMMM yyyy"),
  },
};

export const isDate = (cell) => !_.isEmpty(getDateReadings(cell));

/** The first day of a month that is written as "Aug 2026", "08/2026" or "2026-08". */
export function findMonthStart(text) {
  if (/^\d{4}\D+\d\d?$/.test(text)) return getDateReadings(`${text}-1`).dmy;
  return /\D\d{4}$/.test(text) && getDateReadings(`1 ${text}`).dmy;
}
