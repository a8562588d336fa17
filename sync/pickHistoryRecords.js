import {
  getRetentionCutoff,
  RETENTION_KEYS,
} from "@drumside/domain/records/retention.js";
import { DAY_MS } from "@drumside/domain/values/dates.js";

// Server processes compute the cutoff from their own clocks.
const CLOCK_SKEW_MARGIN_MS = DAY_MS;

/**
 * The fetched records that the cache may lack because they are past retention.
 * It already holds any other, unless that was removed after the fetch.
 */
export function pickHistoryRecords(fetchedRecords, { seq, syncedAt }) {
  if (syncedAt === null) return {};
  const cutoff = getRetentionCutoff(
    Date.parse(syncedAt) + CLOCK_SKEW_MARGIN_MS,
  );
  return Object.fromEntries(
    Object.entries(RETENTION_KEYS).map(([kind, getRetentionKey]) => [
      kind,
      (fetchedRecords[kind] ?? []).filter(
        (record) => record.seq <= seq && getRetentionKey(record) < cutoff,
      ),
    ]),
  );
}
