import { z } from "zod";
import { parseInput } from "../changes/parseInput.js";
import { compareStrings } from "../values/collections.js";
import { getZonedDate, getZonedNoon } from "../values/dates.js";
import { createDateSchema } from "../values/schemas.js";

const pickedDateSchema = z.object({ date: createDateSchema("Date") });

/**
 * The `occurredAt` of a picked date: `now` for today, and otherwise noon. Every
 * device shows it in the roastery's `timeZone`, and so on the same day.
 */
export function getOccurredAt(date, { now, timeZone }) {
  parseInput(pickedDateSchema, { date });
  return date === getZonedDate(now, timeZone)
    ? now
    : getZonedNoon(date, timeZone);
}

/** Newest first. Backdated entries of one day share an `occurredAt`. */
export function compareInteractions(left, right) {
  return (
    compareStrings(right.occurredAt, left.occurredAt) ||
    compareStrings(right.createdAt, left.createdAt)
  );
}
