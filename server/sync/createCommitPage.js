import { RecordSet } from "@drumside/domain/records/RecordSet.js";
import { encodeCursor } from "./cursor.js";

/**
 * The page from `previous` to `head`, made from the response bodies of that
 * commit's accepted changes. Returns null without them, as for a bulk write
 * or a commit that a restore removed.
 */
export function createCommitPage({ previous, head, userId, acceptedBodies }) {
  if (acceptedBodies.length !== head.seq - previous.seq) return null;
  // Only a RecordSet with a base keeps track of removals.
  const overlay = new RecordSet(new RecordSet());
  for (const { seq, records, removed } of acceptedBodies) {
    overlay.applyDelta({ removed });
    for (const [kind, list] of Object.entries(records)) {
      // A response can also hold records that its change left as they were.
      const changed = list.filter((record) => record.seq === seq);
      overlay.applyDelta({ records: { [kind]: changed } });
    }
  }
  return {
    ...overlay.toDelta(),
    since: encodeCursor(previous),
    cursor: encodeCursor(head),
    seq: head.seq,
    more: false,
    reset: false,
    applied: acceptedBodies.map(({ clientId, seq, loweredAt }) => ({
      userId,
      clientId,
      seq,
      loweredAt,
    })),
  };
}
