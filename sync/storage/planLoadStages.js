import { KINDS } from "@drumside/domain/records/kinds.js";
import { getCurrentCutoff } from "@drumside/domain/records/retention.js";
import { DAY_MS, shiftTime } from "@drumside/domain/values/dates.js";
import { parseBucketKey } from "./CacheStorage.js";

const START_DAYS = 1;

/**
 * Divides a manifest's entries into the order in which they load: what the tabs
 * open with, the other current records, and history.
 */
export function planLoadStages({ checkpoint: { syncedAt }, entries }) {
  const startCutoff = shiftTime(syncedAt, -START_DAYS * DAY_MS);
  const currentCutoff = getCurrentCutoff(Date.parse(syncedAt));
  const [start, current, history] = [[], [], []];
  for (const entry of entries) {
    const { key, activityKey } = entry;
    const loadsAfterStart = KINDS[parseBucketKey(key).kind]?.loadsAfterStart;
    if (activityKey >= startCutoff && !loadsAfterStart) start.push(entry);
    else (activityKey >= currentCutoff ? current : history).push(entry);
  }
  return [start, current, history];
}
