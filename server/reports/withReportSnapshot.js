import { sql } from "kysely";

// With less memory, a quarter's order lines are joined and summed on disk. A shared
// hash could outgrow a container's /dev/shm.
const buildPlannerSettings = (helperCount) => sql`
  set local work_mem = '48MB';
  set local max_parallel_workers_per_gather = ${sql.lit(helperCount)};
  set local enable_parallel_hash = off`;

const runTransaction = (db, task) =>
  db.transaction().setIsolationLevel("repeatable read").execute(task);

/**
 * Runs `task(selectRows)`, whose queries all see one state of the database. A
 * query that overlaps another gets a connection of its own. Each may use
 * `helperCount` of PostgreSQL's parallel workers; one leaves cores for writes.
 */
export function withReportSnapshot(db, { helperCount = 1 }, task) {
  const plannerSettings = buildPlannerSettings(helperCount);
  return runTransaction(db, async (transaction) => {
    await plannerSettings.execute(transaction);
    const { rows } = await sql`select pg_export_snapshot() as id`.execute(
      transaction,
    );
    const importSnapshot = sql`set transaction snapshot ${sql.lit(rows[0].id)}; ${plannerSettings}`;
    let isBusy = false;

    async function runQuery(query) {
      if (isBusy) {
        return runTransaction(db, async (otherTransaction) => {
          await importSnapshot.execute(otherTransaction);
          return query.execute(otherTransaction);
        });
      }
      isBusy = true;
      return query.execute(transaction).finally(() => (isBusy = false));
    }

    return task(async (query) => (await runQuery(query)).rows);
  });
}
