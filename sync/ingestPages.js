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
  const seqByClientId = new Map(
    pages.flatMap(({ applied }) =>
      applied.map(({ clientId, seq }) => [clientId, seq]),
    ),
  );
  const lostChanges = new Set();
  for (const change of queue.list()) {
    const seq = seqByClientId.get(change.clientId);
    if (seq !== undefined) {
      if (change.seq !== seq) {
        queue.update(change, {
          state: "accepted",
          seq,
          acceptedAt: pages[0].serverTime,
        });
      }
    } else if (change.state === "accepted" && isExpectedInPages(change)) {
      lostChanges.add(change);
    }
  }
  if (lostChanges.size > 0) requeueChanges(queue, lostChanges);
  return lostChanges.size > 0;
}

/**
 * Applies consecutive pages, from the cache's cursor up to the server's head,
 * in one step. The cache therefore always equals a state that the server had.
 * `acceptedEarlier` holds the clientIds accepted before the pages were requested.
 */
export function ingestPages(replica, pages, acceptedEarlier = new Set()) {
  const { cache, queue } = replica;
  const { cursor, seq, serverTime } = pages.at(-1);
  const previous = cache.checkpoint;
  const isSnapshot = pages[0].reset || previous.cursor === null;

  const hasLostChanges = reconcileQueue(queue, pages, (change) => {
    if (isSnapshot) return true;
    if (change.seq <= previous.seq) return false;
    return change.seq <= seq || acceptedEarlier.has(change.clientId);
  });
  if (isSnapshot) cache.clear();
  for (const page of pages) cache.applyDelta(page);
  const clockOffsetMs = Date.parse(serverTime) - replica.getNow();
  cache.checkpoint = { cursor, seq, syncedAt: serverTime, clockOffsetMs };

  if (isSnapshot || hasLostChanges || cursor !== previous.cursor) {
    replica.refreshView(isSnapshot ? null : pages);
  }
  replica.flush();
}
