import { sql } from "kysely";
import { executeSql } from "../database/executeSql.js";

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
    await executeSql(
      db,
      sql`select from change_counters where roastery_id = ${roasteryId} for update`,
    );
    return work({ ...database, db });
  });
}

export function buildCounterUpdate(roasteryId, { seq, commitId, numbers }) {
  return sql`
    update change_counters
    set seq = ${seq}, commit_id = ${commitId}, numbers = ${JSON.stringify(numbers)}
    where roastery_id = ${roasteryId}
  `;
}
