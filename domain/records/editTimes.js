import { findLatestTime } from "../values/dates.js";

// For each field, the edit that was made later wins, whichever syncs first.

export const readEditTimes = (source, id) => source.load("editTimes", [id]);

export const getEditTimes = (records, id) =>
  records.get("editTimes", id)?.times ?? {};

export const getLatestEditTime = (records, id) =>
  findLatestTime(Object.values(getEditTimes(records, id)));

/**
 * Returns the `fields` of an edit to the record `id` that no later edit has
 * replaced, and the `editTimes` record to store with them.
 */
export function pickCurrentFields({ records, at }, id, editedFields) {
  const times = { ...getEditTimes(records, id) };
  const fields = {};
  for (const [field, value] of Object.entries(editedFields)) {
    if (value === undefined || times[field] > at) continue;
    fields[field] = value;
    times[field] = at;
  }
  return { fields, editTimes: { id, times } };
}
