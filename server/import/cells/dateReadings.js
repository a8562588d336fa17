import { DAY_MS } from "@drumside/domain/values/dates.js";
import { normalizeSearchText } from "@drumside/domain/values/search.js";
import { z } from "zod";

const MAX_DATE_LENGTH = 80;
const MONTH_LANGUAGES = ["en", "en-GB", "de", "es", "fr", "it", "nl", "pt"];
// As in POSIX, the two-digit years 69 to 99 are in the 1900s.
const CENTURY_PIVOT = 69;

const TIME_SUFFIX = /(t|[\s,]+(at )?)\d{1,2}:\d\d.*$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const FILLER_WORDS = new Set(["st", "nd", "rd", "th", "er", "of", "de"]);

const monthNumbersByName = new Map(
  MONTH_LANGUAGES.flatMap((language) =>
    ["long", "short"].flatMap((month) => {
      const { format } = new Intl.DateTimeFormat(language, { month });
      return Array.from({ length: 12 }, (_, index) => [
        normalizeSearchText(format(new Date(2000, index, 15))).replace(".", ""),
        String(index + 1),
      ]);
    }),
  ),
);

/** The date of a spreadsheet's day number. */
export const formatSerialDate = (serial) =>
  new Date(Date.UTC(1899, 11, 30) + serial * DAY_MS).toISOString().slice(0, 10);

function buildDate(year, month, day) {
  const century = Number(year) < CENTURY_PIVOT ? "20" : "19";
  const fullYear = year.length === 2 ? century + year : year;
  return `${fullYear}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}

const createUnambiguous = (date) => ({ dmy: date, mdy: date });

function listCandidates(text) {
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) {
    return createUnambiguous(formatSerialDate(parseInt(text, 10)));
  }
  const parts = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
    .match(/\d+|[a-z]+/g)
    ?.filter((part) => !FILLER_WORDS.has(part));
  if (parts?.length !== 3) return {};

  const [first, second, third] = parts;
  const [leadingMonth, middleMonth] = parts.map((part) =>
    monthNumbersByName.get(part),
  );
  if (leadingMonth) {
    return createUnambiguous(buildDate(third, leadingMonth, second));
  }
  if (first.length === 4) {
    return createUnambiguous(buildDate(first, middleMonth ?? second, third));
  }
  if (middleMonth) {
    return createUnambiguous(buildDate(third, middleMonth, first));
  }
  return {
    dmy: buildDate(third, second, first),
    mdy: buildDate(third, first, second),
  };
}

/** The real dates that `text` can mean, by order of parts: "dmy" or "mdy". */
export function getDateReadings(text) {
  if (text.length > MAX_DATE_LENGTH) return {};
  const dateText = normalizeSearchText(text.normalize("NFKC"))
    .replace(TIME_SUFFIX, "")
    .replace(WEEKDAY_PREFIX, "");
  return Object.fromEntries(
    Object.entries(listCandidates(dateText)).filter(([, date]) =>
      z.regexes.date.test(date),
    ),
  );
}

/** The first day of a month that is written as "Aug 2026", "08/2026" or "2026-08". */
export function findMonthStart(text) {
  const isYearFirst = /^\d{4}\D+\d\d?$/.test(text);
  if (!isYearFirst && !/\D\d{4}$/.test(text)) return undefined;
  return getDateReadings(isYearFirst ? `${text}-1` : `1 ${text}`).dmy;
}
