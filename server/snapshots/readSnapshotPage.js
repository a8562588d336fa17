import { SCHEMA_VERSION } from "@drumside/domain/records/kinds.js";
import { selectApplied } from "../changes/receipts.js";
import { createBatchedSelect } from "../database/batchedStatements.js";
import { encodeCursor } from "../sync/cursor.js";

/**
 * The first page of a sync, which names the roastery's latest snapshot in place
 * of holding records. Resolves to null if there is none.
 */
export async function readSnapshotPage({ db }, { roasteryId, userIds }) {
  const snapshot = await db
    .selectFrom("snapshots")
    .innerJoin(
      "changeCounters as head",
      "head.roasteryId",
      "snapshots.roasteryId",
    )
    .selectAll("snapshots")
    .select("head.seq as headSeq")
    .where("snapshots.roasteryId", "=", roasteryId)
    .where("schemaVersion", "=", SCHEMA_VERSION)
    .orderBy("snapshots.seq", "desc")
    .executeTakeFirst();
  if (!snapshot) return null;
  const { id, seq, commitId, headSeq, currentPartCount, partCount } = snapshot;
  const range = { roasteryId, userIds, fromSeq: null, toSeq: seq };
  return {
    since: null,
    cursor: encodeCursor({ seq, commitId }),
    seq,
    more: headSeq > seq,
    reset: false,
    recordsJson: "{}",
    removed: {},
    applied: await selectApplied(createBatchedSelect(db), range),
    snapshot: { id, currentPartCount, partCount },
  };
}
