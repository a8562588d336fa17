import { addMonths } from "date-fns/addMonths";
import { addQuarters } from "date-fns/addQuarters";
import { addWeeks } from "date-fns/addWeeks";
import { addYears } from "date-fns/addYears";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfQuarter } from "date-fns/startOfQuarter";
import { startOfYear } from "date-fns/startOfYear";
import { z } from "zod";
import {
  countDaysBetween,
  fromLocalDate,
  shiftDate,
  toLocalDate,
} from "../values/dates.js";
import { createDateSchema } from "../values/schemas.js";

// A period is `{from, to}`: two dates, both included.

const CALENDAR_UNITS = {
  week: { getStart: startOfISOWeek, addUnits: addWeeks },
  month: { getStart: startOfMonth, addUnits: addMonths },
  quarter: { getStart: startOfQuarter, addUnits: addQuarters },
  year: { getStart: startOfYear, addUnits: addYears },
};

export const periodSchema = z
  .object({
    from: createDateSchema("First day"),
    to: createDateSchema("Last day"),
  })
  .refine(({ from, to }) => from <= to, {
    path: ["to"],
    error: "Last day cannot be before the first day",
  });

export const countPeriodDays = ({ from, to }) => countDaysBetween(from, to) + 1;

/** The "day", "week" (from Monday), "month", "quarter" or "year" of `date`. */
export function getCalendarPeriod(unit, date) {
  if (unit === "day") return { from: date, to: date };
  const { getStart, addUnits } = CALENDAR_UNITS[unit];
  const start = getStart(toLocalDate(date));
  return {
    from: fromLocalDate(start),
    to: shiftDate(fromLocalDate(addUnits(start, 1)), -1),
  };
}

/** The calendar unit that `period` covers exactly, or undefined for a custom period. */
export function findCalendarUnit({ from, to }) {
  return Object.keys(CALENDAR_UNITS).find((unit) => {
    const calendarPeriod = getCalendarPeriod(unit, from);
    return calendarPeriod.from === from && calendarPeriod.to === to;
  });
}

/** The next period for a `direction` of 1, and the previous one for -1. */
export function getAdjacentPeriod(period, direction) {
  const dayCount = direction * countPeriodDays(period);
  const from = shiftDate(period.from, dayCount);
  const to = shiftDate(period.to, dayCount);
  const unit = findCalendarUnit(period);
  if (!unit) return { from, to };
  return getCalendarPeriod(unit, direction > 0 ? from : to);
}
