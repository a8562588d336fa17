import { getZonedDate } from "@drumside/domain/values/dates.js";
import { timestampSchema } from "@drumside/domain/values/schemas.js";
import _ from "lodash";
import { getCellText, normalizeKeyword } from "./cellText.js";
import { findMonthStart, isDate } from "./notations.js";

const SPREADSHEET_ERROR =
  /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC)!)$/;
const SHORTENED_NUMBER = /^\d[.,]\d+E\+\d\d$/;
const TIMESTAMP =
  /^([\d-]{10})[T ]([\d:.]{8,18}) ?(?:Z|UTC|([+-]\d\d):?(\d\d))$/;

export function parseText(cell, column) {
  const text = getCellText(cell);
  if (SPREADSHEET_ERROR.test(text)) {
    column.refuseCell(cell, "is a spreadsheet error");
  }
  // A key is sent to PostgreSQL before its schema runs.
  if (!text.includes("\0")) return text;
  return column.refuseCell(cell, "has a character that cannot be saved");
}

/** Text whose digits all matter: a code, an order number or a phone number. */
export function parseCode(cell, column) {
  const text = parseText(cell, column);
  if (SHORTENED_NUMBER.test(text)) {
    const problem = "lost digits in the spreadsheet. Format its column as text";
    column.refuseCell(cell, problem);
  }
  // Exports write ="0042" or '0042 to keep leading zeros in a spreadsheet.
  return text.replace(/^="(\d+)"$|^'(\d[\d -]*)$/, "$1$2");
}

/** Parses "ETH-0142 60; BRA-0310 40", as exports write it, or the same with commas. */
export function parseRecipe(cell, column) {
  const items = parseText(cell, column).split(/;|(?<= [\d.%]+), /);
  return items.map((item) => {
    const [, code = item, parts = "1"] = item.match(/^(.+) ([\d.]+)%?$/) ?? [];
    return { code: code.trim(), parts };
  });
}

export function parseEmail(cell, column, values) {
  const text = parseText(cell, column);
  const addresses = text.split(/[\s,;]+/).filter((part) => part.includes("@"));
  if (addresses.length < 2) return text;
  values.notice = "Of several e-mail addresses, only the first is kept";
  return addresses[0];
}

/** A field's `choices` are `{value: "Label, other spellings"}`. Any other text is asked about. */
export function parseChoice(cell, column) {
  const { choices, field, questions } = column;
  const text = getCellText(cell);
  const isSpelling = (word) =>
    normalizeKeyword(word) === normalizeKeyword(text);
  const choice = _.findKey(choices, (words, value) =>
    [value, ...words.split(", ")].some(isSpelling),
  );
  if (choice && !questions.findAnswer(`${field}:${text}`)) return choice;
  const options = _.mapValues(choices, (words) => words.split(", ")[0]);
  return column.ask("word", cell, { options });
}

export const parseBoolean = (cell, column) =>
  parseChoice(cell, column) === "true";

export const parseDate = (cell, column) =>
  column.chooseReading(cell, "date") ??
  column.refuseCell(cell, "is not a date");

export function parseDateOrMonth(cell, column, values) {
  const monthStart = !isDate(cell) && findMonthStart(getCellText(cell));
  if (!monthStart) return parseDate(cell, column);
  values.notice = `${column.label} names only a month, so its first day is assumed`;
  return monthStart;
}

/** A timestamp with a UTC offset gives the roastery's day. */
export function parseZonedDate(cell, column) {
  const match = getCellText(cell).match(TIMESTAMP);
  if (!match) return parseDate(cell, column);
  const [, date, time, hours = "+00", minutes = "00"] = match;
  const timestamp = `${date}T${time}${hours}:${minutes}`;
  const { data } = timestampSchema.safeParse(timestamp);
  if (!data) column.refuseCell(cell, "is not a date");
  return getZonedDate(data, column.roastery);
}

/** A column such as "Cancelled" holds a yes or no, its own header for yes, or the date. */
export function parseEvent(cell, column) {
  if (isDate(cell)) return parseZonedDate(cell, column);
  const keyword = normalizeKeyword(getCellText(cell));
  return column.words.includes(keyword) || parseBoolean(cell, column);
}
