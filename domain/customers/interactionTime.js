import { z } from "zod";
import { parseInput } from "../changes/parseInput.js";
import { compareStrings } from "../values/collections.js";
import { getZonedDate, getZonedNoon } from "../values/dates.js";
import { createDateSchema } from "../values/schemas.js";

const pickedDateSchema = z.object({ date: createDateSchema("Date") });

/**
 * The `occurredAt` of a picked date: `now` for today, and otherwise noon. Every
 * device shows it in the roastery's time zone, and so on the same day.
 */
export function getOccurredAt(date, { now, roastery }) {
  parseInput(pickedDateSchema, { date });
  return date === getZonedDate(now, roastery)
    ? now
    : getZonedNoon(date, roastery);
}

/** Newest first. Backdated entries of one day share an `occurredAt`. */
export function compareInteractions(left, right) {
  return (
    compareStrings(right.occurredAt, left.occurredAt) ||
    compareStrings(right.createdAt, left.createdAt)
  );
}
