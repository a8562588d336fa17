import { fromDayNumber, toDayNumber } from "../values/dates.js";

/** Index 0 is weekday 1. */
export const WEEKDAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

const DAYS_PER_WEEK = 7;
// The epoch, 1970-01-01, is 3 days after a Monday.
const EPOCH_OFFSET_DAYS = 3;

const getWeekIndex = (dayNumber) =>
  Math.floor((dayNumber + EPOCH_OFFSET_DAYS) / DAYS_PER_WEEK);

const getMonday = (dayNumber) =>
  getWeekIndex(dayNumber) * DAYS_PER_WEEK - EPOCH_OFFSET_DAYS;

const toWeekday = (dayNumber) => dayNumber - getMonday(dayNumber) + 1;

/** 1 is Monday. */
export const getWeekday = (date) => toWeekday(toDayNumber(date));

/** The `{from, to}` of the week, Monday to Sunday, that contains `date`. */
export function getWeekRange(date) {
  const monday = getMonday(toDayNumber(date));
  return {
    from: fromDayNumber(monday),
    to: fromDayNumber(monday + DAYS_PER_WEEK - 1),
  };
}

/** The interval counts from the week of the first delivery. */
function getFirstWeekIndex({ startDate, weekdays }) {
  const start = toDayNumber(startDate);
  const hasDeliveryThatWeek = Math.max(...weekdays) >= toWeekday(start);
  return getWeekIndex(start) + (hasDeliveryThatWeek ? 0 : 1);
}

/** A pause includes both of its dates, and has no end if `to` is null. */
export const findPause = ({ pauses }, date) =>
  pauses.find(({ from, to }) => from <= date && (to === null || date <= to));

/** The dates from `from` to `to`, inclusive, on which `standingOrder` is due. */
export function listScheduledDates(standingOrder, { from, to }) {
  const { startDate, weekdays, intervalWeeks, isArchived } = standingOrder;
  if (isArchived) return [];
  const firstWeekIndex = getFirstWeekIndex(standingOrder);
  const firstDay = toDayNumber(from > startDate ? from : startDate);
  const lastDay = toDayNumber(to);
  const dates = [];
  for (let day = firstDay; day <= lastDay; day += 1) {
    const isDueWeek =
      (getWeekIndex(day) - firstWeekIndex) % intervalWeeks === 0;
    if (isDueWeek && weekdays.includes(toWeekday(day))) {
      dates.push(fromDayNumber(day));
    }
  }
  return dates.filter((date) => !findPause(standingOrder, date));
}

export const isScheduledOn = (standingOrder, date) =>
  listScheduledDates(standingOrder, { from: date, to: date }).length > 0;

/** The first `count` dates from `from` on, looking two years ahead. */
export function listNextDates(standingOrder, from, count) {
  const start = from > standingOrder.startDate ? from : standingOrder.startDate;
  const to = fromDayNumber(toDayNumber(start) + 2 * 366);
  return listScheduledDates(standingOrder, { from, to }).slice(0, count);
}

/** Such as "Every Tue and Fri", or "Every 2 weeks on Mon". */
export function describeSchedule({ weekdays, intervalWeeks }) {
  const names = weekdays.map((weekday) => WEEKDAY_NAMES[weekday - 1]);
  const days = [names.slice(0, -1).join(", "), names.at(-1)]
    .filter(Boolean)
    .join(" and ");
  return intervalWeeks === 1
    ? `Every ${days}`
    : `Every ${intervalWeeks} weeks on ${days}`;
}

/** Such as "Tue 12 Jan". */
export const formatDayOfWeek = (date, { formatCalendarDate }) =>
  `${WEEKDAY_NAMES[getWeekday(date) - 1]} ${formatCalendarDate(date)}`;
