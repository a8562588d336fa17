import { getCommand } from "@drumside/domain/changes/commands.js";
import { findCounts } from "@drumside/domain/changes/numbering.js";
import { SCHEMA_VERSION } from "@drumside/domain/records/kinds.js";
import { findDependencies } from "./dependencies.js";

/** Queues `lostChanges` again, and makes what was built on them wait for them. */
function requeueChanges(queue, lostChanges) {
  const requeued = [];
  for (const change of queue.list()) {
    if (!lostChanges.has(change) && change.state !== "queued") continue;
    const after = [...change.after, ...findDependencies(change, requeued)];
    queue.update(change, {
      state: "queued",
      seq: undefined,
      followsRestore: true,
      after: [...new Set(after)],
    });
    if (lostChanges.has(change)) requeued.push(change);
  }
}

/**
 * Marks the changes that the pages list as applied. An accepted change that
 * they should list and do not was lost in a database restore: queue it again.
 * Returns whether there was such a change.
 */
function reconcileQueue(queue, pages, isExpectedInPages) {
  const appliedByClientId = new Map(
    pages.flatMap(({ applied }) =>
      applied.map((entry) => [entry.clientId, entry]),
    ),
  );
  const lostChanges = new Set();
  const changes =
    appliedByClientId.size > 0 ? queue.list() : queue.listInState("accepted");
  for (const change of changes) {
    const { seq, loweredAt } = appliedByClientId.get(change.clientId) ?? {};
    if (seq !== undefined) {
      if (change.seq !== seq) {
        queue.update(change, {
          state: "accepted",
          seq,
          queuedAt: loweredAt ?? change.queuedAt,
          acceptedAt: pages[0].serverTime,
        });
      }
    } else if (change.state === "accepted" && isExpectedInPages(change)) {
      lostChanges.add(change);
    }
  }
  if (lostChanges.size > 0 || pages[0].reset) {
    requeueChanges(queue, lostChanges);
  }
  return lostChanges.size > 0;
}

/** Notes the numbers and documents that accepted changes got, to keep them after a restore. */
function noteCounts({ queue, cache }) {
  for (const change of queue.listInState("accepted")) {
    const isCached = change.seq <= cache.checkpoint.seq;
    if (isCached && !change.counts) {
      const counts = findCounts(cache.records, change.createdIds);
      const { pickRestoreFields } = getCommand(change.command);
      const restoreFields = pickRestoreFields?.(cache.records, change);
      const payload = { ...change.payload, ...restoreFields };
      queue.update(change, { counts, payload });
    }
  }
}

/**
 * Applies consecutive pages, from the cache's cursor up to the server's head,
 * in one step. The cache therefore always equals a state that the server had.
 * `acceptedEarlier` holds the clientIds accepted before the pages were requested.
 */
export function ingestPages(replica, pages, acceptedEarlier = new Set()) {
  const { cache, queue } = replica;
  const { cursor, seq, serverTime, schemaVersion = 1 } = pages.at(-1);
  const previous = cache.checkpoint;
  const isSnapshot = pages[0].reset || previous.cursor === null;

  if (isSnapshot) noteCounts(replica);
  const hasLostChanges = reconcileQueue(queue, pages, (change) => {
    if (isSnapshot) return true;
    if (change.seq <= previous.seq) return false;
    return change.seq <= seq || acceptedEarlier.has(change.clientId);
  });
  if (isSnapshot) cache.clear();
  cache.checkpoint = {
    cursor,
    seq,
    syncedAt: serverTime,
    clockOffsetMs: Date.parse(serverTime) - replica.getNow(),
    schemaVersion: Math.min(
      schemaVersion,
      isSnapshot ? SCHEMA_VERSION : previous.schemaVersion,
    ),
    lacksHistory: isSnapshot
      ? Boolean(pages[0].lacksHistory)
      : previous.lacksHistory,
  };
  for (const page of pages) cache.applyDelta(page);
  noteCounts(replica);

  if (isSnapshot) replica.refreshView(null);
  else if (hasLostChanges || pages.some(({ applied }) => applied.length > 0)) {
    replica.refreshView(pages);
  } else if (cursor !== previous.cursor) replica.showCacheChanges(pages);
  replica.flush();
}

/** Adds the history of a first sync. A record that has changed since is kept. */
export function ingestHistory(replica, records) {
  const { cache } = replica;
  cache.applyDelta({ records });
  cache.checkpoint = { ...cache.checkpoint, lacksHistory: false };
  replica.refreshView(null);
  replica.flush();
}
