import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { findLatestTime, getZonedDate, shiftDate } from "./dates.js";

/** A device east of the roastery can be one day ahead of it. */
export const getLatestAllowedDate = (today) => shiftDate(today, 1);

/** For the date of something that has happened. The second argument is a command's context. */
export function assertNotFutureDate(date, { at, now, roastery }) {
  const today = getZonedDate(findLatestTime([at, now]), roastery);
  if (date > getLatestAllowedDate(today)) {
    throw createFieldRefusal(
      "future_date",
      "date",
      "Date cannot be in the future",
    );
  }
}
