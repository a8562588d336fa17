import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { deleteUserSessions } from "../auth/sessions.js";
import { executeTogether } from "../database/batchedStatements.js";
import {
  buildRecordDeletes,
  buildRecordWrites,
} from "../records/writeRecords.js";
import { COMMIT_CHANNEL } from "../sync/commitListener.js";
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
      if (chunk.length < RECORDS_PER_STATEMENT) remainingWrites.push(...writes);
      else await executeTogether(db, writes);
    }
  }
  return remainingWrites;
}

function buildCounterWrites({ roasteryId, seq, numbers }, kinds, notification) {
  const { commitId } = notification;
  return [
    sql`
      insert into commits (roastery_id, seq, id, kinds)
      values (${roasteryId}, ${seq}, ${commitId}, ${kinds})
    `,
    sql`
      update change_counters
      set seq = ${seq}, commit_id = ${commitId}, numbers = ${JSON.stringify(numbers)}
      where roastery_id = ${roasteryId}
      returning pg_notify(${COMMIT_CHANNEL}, ${JSON.stringify(notification)})
    `,
  ];
}

/**
 * Writes a Commit in the transaction that locked `previous`, its counter row.
 * Returns the summary that the event hub publishes, or null if all was refused.
 */
export async function persistCommit(transaction, commit, { previous, hubId }) {
  const { db, tables } = transaction;
  const { roasteryId, seq, actor } = commit;
  if (seq === previous.seq) {
    await executeTogether(db, [buildReceiptInsert(commit)]);
    return null;
  }

  const { records, removed } = commit.records.toDelta();
  const commitId = randomUUID();
  const notification = { roasteryId, commitId, hubId };
  await executeTogether(db, [
    ...(await writeFullChunks(transaction, commit, records)),
    ...Object.entries(removed).flatMap(([kind, ids]) =>
      buildRecordDeletes(tables[kind], roasteryId, ids, seq),
    ),
    ...buildCounterWrites(commit, Object.keys(records), notification),
    buildReceiptInsert(commit),
  ]);
  for (const user of records.users ?? []) {
    if (!user.isActive) await deleteUserSessions(db, user);
  }

  const applied = commit.newReceipts
    .filter(({ status }) => status === 200)
    .map(({ clientId, body }) => ({
      userId: actor.id,
      clientId,
      seq: body.seq,
    }));
  return {
    roasteryId,
    previous,
    head: { seq, commitId },
    records,
    removed,
    applied,
  };
}
