import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { buildUserSessionsDelete } from "../auth/sessions.js";
import { executeWrites } from "../database/batchedStatements.js";
import { buildNotification } from "../database/notifications.js";
import {
  buildRecordDeletes,
  buildRecordWrites,
} from "../records/writeRecords.js";
import { buildCounterUpdate } from "./changeCounter.js";
import { buildReceiptInsert } from "./receipts.js";

// Bounds the JSON parameters of one statement during a large import.
const RECORDS_PER_STATEMENT = 2000;

/** Stores each full chunk of `records`, and returns the records that remain. */
async function writeFullChunks(db, records, buildWrites) {
  const remainingRecords = {};
  for (const [kind, list] of Object.entries(records)) {
    const chunkedCount = list.length - (list.length % RECORDS_PER_STATEMENT);
    for (let start = 0; start < chunkedCount; start += RECORDS_PER_STATEMENT) {
      const chunk = list.slice(start, start + RECORDS_PER_STATEMENT);
      await executeWrites(db, buildWrites(kind, chunk));
    }
    remainingRecords[kind] = list.slice(chunkedCount);
  }
  return remainingRecords;
}

// Reactivation counts too: a sign-in can have overlapped the deactivation.
function buildSessionDeletes(users, storedRecords) {
  return users
    .filter(
      ({ id, isActive }) =>
        !isActive || storedRecords.get("users", id)?.isActive === false,
    )
    .map(buildUserSessionsDelete);
}

function buildCommitInsert(commitRange, kinds, hubId) {
  const { roasteryId, head } = commitRange;
  return sql`
    insert into commits (roastery_id, seq, id, kinds)
    values (${roasteryId}, ${head.seq}, ${head.commitId}, ${kinds})
    returning ${buildNotification({ type: "commit", hubId, ...commitRange })}
  `;
}

/**
 * Stores a Commit, in the transaction that holds the roastery's counter lock.
 * Returns the summary for the event hub, or null if no change was accepted.
 */
export async function persistCommit(
  { db, tables },
  commit,
  { previous, hubId },
) {
  const { roasteryId, seq, numbers, actor, newReceipts } = commit;
  if (seq === previous.seq) {
    if (newReceipts.length > 0) {
      await executeWrites(db, [buildReceiptInsert(commit)]);
    }
    return null;
  }

  const { records, removed } = commit.records.toDelta();
  const storedRecords = commit.records.base;
  const buildWrites = (kind, list) =>
    buildRecordWrites(tables[kind], roasteryId, list, storedRecords);
  const remainingRecords = await writeFullChunks(db, records, buildWrites);

  const head = { seq, commitId: randomUUID() };
  const commitRange = { roasteryId, userId: actor.id, previous, head };
  await executeWrites(db, [
    buildCounterUpdate(roasteryId, { ...head, numbers }),
    ...Object.entries(remainingRecords).flatMap(([kind, list]) =>
      buildWrites(kind, list),
    ),
    ...Object.entries(removed).flatMap(([kind, ids]) =>
      buildRecordDeletes(tables[kind], roasteryId, ids, seq),
    ),
    ...buildSessionDeletes(records.users ?? [], storedRecords),
    buildCommitInsert(commitRange, Object.keys(records), hubId),
    buildReceiptInsert(commit),
  ]);
  const acceptedBodies = newReceipts
    .filter(({ status }) => status === 200)
    .map(({ body }) => body);
  return { ...commitRange, acceptedBodies };
}
