import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { findLatestTime, getZonedDate, shiftDate } from "./dates.js";

/** A device east of the roastery can be one day ahead of it. */
export const getLatestAllowedDate = (today) => shiftDate(today, 1);

/** For the date of something that has happened. The second argument is a command's context. */
export function assertNotFutureDate(date, { at, now, roastery }) {
  const time = findLatestTime([at, now]);
  // The UTC date is allowed in every zone, which spares an import a slow lookup for each row.
  if (date <= time.slice(0, 10)) return;
  const today = getZonedDate(time, roastery);
  if (date > getLatestAllowedDate(today)) {
    throw createFieldRefusal(
      "future_date",
      "date",
      "Date cannot be in the future",
    );
  }
}
