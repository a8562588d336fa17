import { DAY_MS, getZonedDate } from "../values/dates.js";

const MINUTE_MS = 60_000;

/**
 * The first timestamp of `date`. It is a binary search, because a
 * change of daylight saving time can skip or repeat midnight.
 */
export function getDayStart(date, roastery) {
  let lowMinute = (Date.parse(date) - DAY_MS) / MINUTE_MS;
  let highMinute = (Date.parse(date) + DAY_MS) / MINUTE_MS;
  while (lowMinute < highMinute) {
    const minute = Math.floor((lowMinute + highMinute) / 2);
    const isBeforeDate = getZonedDate(minute * MINUTE_MS, roastery) < date;
    if (isBeforeDate) lowMinute = minute + 1;
    else highMinute = minute;
  }
  return new Date(lowMinute * MINUTE_MS).toISOString();
}
