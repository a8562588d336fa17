import { randomUUID } from "node:crypto";
import { buildUserSessionsDelete } from "../auth/sessions.js";
import { executeTogether } from "../database/batchedStatements.js";
import {
  buildRecordDeletes,
  buildRecordWrites,
} from "../records/writeRecords.js";
import { buildCommitInsert, buildCounterUpdate } from "./changeCounter.js";
import { buildReceiptInsert } from "./receipts.js";

// Bounds the JSON parameters of one statement during a large import.
const RECORDS_PER_STATEMENT = 2000;

/** Stores each full chunk of records, and returns the statements for the rest. */
async function writeFullChunks({ db, tables }, commit, records) {
  const remainingWrites = [];
  for (const [kind, list] of Object.entries(records)) {
    for (let start = 0; start < list.length; start += RECORDS_PER_STATEMENT) {
      const chunk = list.slice(start, start + RECORDS_PER_STATEMENT);
      const writes = buildRecordWrites(
        tables[kind],
        commit.roasteryId,
        chunk,
        commit.records.base,
      );
      // Outside a transaction, only a single statement is atomic.
      if (db.isTransaction && chunk.length === RECORDS_PER_STATEMENT) {
        await executeTogether(db, writes);
      } else remainingWrites.push(...writes);
    }
  }
  return remainingWrites;
}

/**
 * Stores a Commit, or throws if `previous` is no longer the roastery's counter.
 * Returns the summary for the event hub, or null if no record changed.
 */
export async function persistCommit(database, commit, { previous, hubId }) {
  const { db, tables } = database;
  const { roasteryId, seq, numbers, actor, newReceipts } = commit;
  if (seq === previous.seq) {
    // A refusal holds only for the state that it was decided on.
    if (newReceipts.length > 0) {
      await executeTogether(db, [
        buildCounterUpdate({ roasteryId, previous, head: previous }, numbers),
        buildReceiptInsert(commit),
      ]);
    }
    return null;
  }

  const { records, removed } = commit.records.toDelta();
  const deactivatedUsers =
    records.users?.filter((user) => !user.isActive) ?? [];
  const notification = {
    roasteryId,
    userId: actor.id,
    previous: { seq: previous.seq, commitId: previous.commitId },
    head: { seq, commitId: randomUUID() },
    hubId,
  };
  await executeTogether(db, [
    buildCounterUpdate(notification, numbers),
    ...(await writeFullChunks(database, commit, records)),
    ...Object.entries(removed).flatMap(([kind, ids]) =>
      buildRecordDeletes(tables[kind], roasteryId, ids, seq),
    ),
    ...deactivatedUsers.map(buildUserSessionsDelete),
    buildCommitInsert(notification, Object.keys(records)),
    buildReceiptInsert(commit),
  ]);
  const acceptedBodies = newReceipts
    .filter(({ status }) => status === 200)
    .map(({ body }) => body);
  return { ...notification, acceptedBodies };
}
