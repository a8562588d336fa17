import { getZonedDate, toLocalDate } from "@drumside/domain/values/dates.js";
import { timestampSchema } from "@drumside/domain/values/schemas.js";
import { format } from "date-fns/format";
import {
  createCellRefusal,
  getCellText,
  isPlaceholder,
  memoizeByCell,
  quoteCell,
} from "./cellText.js";
import { chooseReading, findProvenConventions } from "./conventions.js";
import { findMonthStart, getDateReadings } from "./dateReadings.js";

const getReadings = memoizeByCell((cell) => getDateReadings(getCellText(cell)));

export function createDateParser(column, context) {
  const { columns, questions } = context;
  const dateColumns = columns.filter(
    ({ createParser }) =>
      createParser === createDateParser ||
      createParser === createZonedDateParser,
  );
  let provenOrders;

  return function parseDate(cell, values) {
    if (isPlaceholder(cell)) return undefined;
    const readings = getReadings(cell);
    const monthStart = !readings.dmy && findMonthStart(getCellText(cell));
    if (monthStart && column.acceptsMonth) {
      values.notice = `${column.label} names only a month, so its first day is assumed`;
      return monthStart;
    }
    const date = chooseReading(readings, {
      listProven: () =>
        (provenOrders ??= findProvenConventions(
          column,
          dateColumns,
          getReadings,
        )),
      askConvention: () =>
        questions.askForFile("dateOrder", `${column.field}.order`, () => ({
          message: `Which date is ${quoteCell(cell)} under “${column.header}”?`,
          options: Object.entries(readings).map(([value, reading]) => ({
            value,
            label: format(toLocalDate(reading), "d MMMM yyyy"),
          })),
        })),
    });
    if (!date) throw createCellRefusal(column, cell, "is not a date");
    return date;
  };
}

/** Like `createDateParser`, but a timestamp with a UTC offset gives the roastery's day. */
export function createZonedDateParser(column, context) {
  const parseDate = createDateParser(column, context);
  return (cell) => {
    const match = getCellText(cell).match(
      /^([\d-]{10})[T ]([\d:.]{8,18}) ?(?:Z|UTC|([+-]\d\d):?(\d\d))$/,
    );
    if (!match) return parseDate(cell);
    const [, date, time, hours = "+00", minutes = "00"] = match;
    const { data } = timestampSchema.safeParse(
      `${date}T${time}${hours}:${minutes}`,
    );
    if (!data) throw createCellRefusal(column, cell, "is not a date");
    return getZonedDate(data, context.roastery);
  };
}
