import {
  getRetentionCutoff,
  RETENTION_KEYS,
} from "@drumside/domain/records/retention.js";
import { DAY_MS } from "@drumside/domain/values/dates.js";
import { listUnreferencedChanges } from "./dependencies.js";

const ACCEPTED_CHANGE_LIFETIME_MS = 14 * DAY_MS;

// Both cutoffs count from the last sync, so a wrong device clock drops nothing.

/** The ids, by kind, of the cached records that are past retention. */
export function listExpiredIds(replica) {
  const { syncedAt } = replica.cache.checkpoint;
  if (syncedAt === null) return {};
  const cutoff = getRetentionCutoff(Date.parse(syncedAt));
  const pendingIds = new Set(
    replica.listUnsettledChanges().map(({ payload }) => payload.id),
  );
  const removed = {};
  for (const [kind, getRetentionKey] of Object.entries(RETENTION_KEYS)) {
    removed[kind] = replica.cache.records
      .list(kind)
      .filter(
        (record) =>
          getRetentionKey(record) < cutoff && !pendingIds.has(record.id),
      )
      .map(({ id }) => id);
  }
  return removed;
}

export async function pruneAcceptedChanges(replica) {
  const { syncedAt } = replica.cache.checkpoint;
  if (syncedAt === null) return;
  const unsettled = replica.listUnsettledChanges();
  const expired = replica.queue
    .list()
    .filter(
      (change) =>
        Date.parse(syncedAt) - Date.parse(change.acceptedAt) >
        ACCEPTED_CHANGE_LIFETIME_MS,
    );
  // If storage refuses the removal, the next start repeats it.
  await replica.queue
    .remove(listUnreferencedChanges(expired, unsettled))
    .catch(() => {});
}
