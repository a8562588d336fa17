import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { deleteUserSessions } from "../auth/sessions.js";
import { deleteRecords, upsertRecords } from "../records/writeRecords.js";
import { COMMIT_CHANNEL } from "../sync/commitListener.js";
import { insertReceipts } from "./receipts.js";

/**
 * Writes a Commit in the transaction that locked `previous`, its counter row.
 * Returns the summary that the event hub publishes, or null if all was refused.
 */
export async function persistCommit({ db, tables }, commit, previous) {
  const { roasteryId, seq, numbers, actor } = commit;
  await insertReceipts(db, commit);
  if (seq === previous.seq) return null;

  const { records, removed } = commit.records.toDelta();
  for (const [kind, ids] of Object.entries(removed)) {
    await deleteRecords(db, tables[kind], roasteryId, ids, seq);
  }
  for (const [kind, list] of Object.entries(records)) {
    await upsertRecords(db, tables[kind], roasteryId, list);
  }
  for (const user of records.users ?? []) {
    if (!user.isActive) await deleteUserSessions(db, user);
  }

  const commitId = randomUUID();
  await sql`
    with inserted as (
      insert into commits (roastery_id, seq, id, kinds)
      values (${roasteryId}, ${seq}, ${commitId}, ${Object.keys(records)})
    )
    update change_counters
    set seq = ${seq}, commit_id = ${commitId}, numbers = ${JSON.stringify(numbers)}
    where roastery_id = ${roasteryId}
    returning pg_notify(${COMMIT_CHANNEL}, ${JSON.stringify({ roasteryId, commitId })})
  `.execute(db);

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
