import {
  SCHEMA_VERSION,
  SYNCED_KINDS,
} from "@drumside/domain/records/kinds.js";
import {
  getRetentionCutoff,
  isRetained,
} from "@drumside/domain/records/retention.js";

function collectByKind(listItems) {
  return Object.fromEntries(
    SYNCED_KINDS.map((kind) => [kind, listItems(kind)]).filter(
      ([, items]) => items.length > 0,
    ),
  );
}

/** Returns `readPage(user, since)`, which answers /sync in a single page. */
export function createChangeFeed(roastery) {
  const seqByCursor = new Map();
  const acceptedChanges = [];

  roastery.subscribe(({ actor, newReceipts }) => {
    for (const { status, body } of newReceipts) {
      if (status === 200) acceptedChanges.push({ ...body, userId: actor.id });
    }
  });

  return function readPage(user, since) {
    const { seq } = roastery.counter;
    const isSnapshot = !seqByCursor.has(since);
    const isInRange = (item) => isSnapshot || item.seq > seqByCursor.get(since);
    const cutoff = getRetentionCutoff(Date.now());
    const changes = acceptedChanges.filter(isInRange);
    const cursor = `${roastery.id}:${seq}`;
    seqByCursor.set(cursor, seq);
    return {
      since: since ?? null,
      cursor,
      seq,
      more: false,
      reset: Boolean(since) && isSnapshot,
      schemaVersion: SCHEMA_VERSION,
      serverTime: new Date().toISOString(),
      records: collectByKind((kind) =>
        roastery.records
          .list(kind)
          .filter((record) =>
            isSnapshot ? isRetained(kind, record, cutoff) : isInRange(record),
          ),
      ),
      removed: collectByKind((kind) =>
        changes.flatMap(({ removed }) => removed?.[kind] ?? []),
      ),
      applied: changes
        .filter(({ userId }) => userId === user.id)
        .map((change) => ({
          clientId: change.clientId,
          seq: change.seq,
          loweredAt: change.loweredAt,
        })),
    };
  };
}
