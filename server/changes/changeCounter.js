import { sql } from "kysely";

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
 * A compare-and-swap of the counter row. If its commit is no longer `previous`,
 * commit_id becomes null, and that column's constraint fails the whole statement.
 */
export function buildCounterSwap(roasteryId, previous, next) {
  return sql`
    update change_counters
    set seq = ${next.seq}, numbers = ${JSON.stringify(next.numbers)},
      commit_id = case when commit_id = ${previous.commitId} then ${next.commitId}::uuid end
    where roastery_id = ${roasteryId}
  `;
}

/** Fails its statement unless the counter row is still `expected`. */
export const buildCounterCheck = (roasteryId, expected) =>
  buildCounterSwap(roasteryId, expected, expected);
