import { sql } from "kysely";
import { waitUntil } from "./waitUntil.js";

/** Holds a roastery's change counter, so that a write stays in flight. */
export async function lockRoastery(db, roasteryId) {
  const transaction = await db.startTransaction().execute();
  const {
    rows: [{ pid }],
  } = await sql`
    select pg_backend_pid() as pid from change_counters where roastery_id = ${roasteryId} for update
  `.execute(transaction);
  const selectWaiters = sql`select from pg_stat_activity where ${pid} = any(pg_blocking_pids(pid))`;
  return {
    waitForWriter: () =>
      waitUntil(async () => (await selectWaiters.execute(db)).rows.length > 0),
    release: () => transaction.rollback().execute(),
  };
}
