import { sql } from "kysely";
import { COMMIT_CHANNEL } from "../sync/commitListener.js";

/** Resolves to `{seq, commitId, numbers}`. */
export async function selectCounter(selectRows, roasteryId) {
  const [counter] = await selectRows(sql`
    select seq, commit_id as "commitId", numbers from change_counters
    where roastery_id = ${roasteryId}
  `);
  return counter;
}

/** Runs `work(database)` in a transaction that no other writer can overlap. */
export function runWithCounterLock(database, roasteryId, work) {
  return database.db.transaction().execute(async (db) => {
    await sql`
      select from change_counters where roastery_id = ${roasteryId} for update
    `.execute(db);
    return work({ ...database, db });
  });
}

/**
 * Locks the counter and moves it from `previous` to `head`. If another commit
 * has followed `previous`, the null commit_id fails the whole statement.
 */
export function buildCounterUpdate({ roasteryId, previous, head }, numbers) {
  return sql`
    update change_counters
    set seq = ${head.seq}, numbers = ${JSON.stringify(numbers)},
      commit_id = case when commit_id = ${previous.commitId} then ${head.commitId}::uuid end
    where roastery_id = ${roasteryId}
  `;
}

/** Records a commit, and announces it to every server process. */
export function buildCommitInsert(notification, kinds) {
  const { roasteryId, head } = notification;
  return sql`
    insert into commits (roastery_id, seq, id, kinds)
    values (${roasteryId}, ${head.seq}, ${head.commitId}, ${kinds})
    returning pg_notify(${COMMIT_CHANNEL}, ${JSON.stringify(notification)})
  `;
}
