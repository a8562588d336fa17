import { Mutex } from "async-mutex";
import { sql } from "kysely";

/** The `{stage, fraction}` of the user's running import. */
export async function selectProgress(db, { userId }) {
  const { rows } = await sql`
    select stage, fraction from import_progress where user_id = ${userId}
  `.execute(db);
  return rows[0] ?? { stage: "waiting", fraction: 0 };
}

/** Progress is stored in the database, because any server process may be polled. */
export function createProgressWriter(db, { userId }) {
  const mutex = new Mutex();
  // Progress is only displayed, so failing to store it must not fail the import.
  const executeInOrder = (query) =>
    mutex.runExclusive(() => query.execute(db)).catch(() => {});
  return {
    saveProgress: ({ stage, fraction }) =>
      executeInOrder(sql`
        insert into import_progress (user_id, stage, fraction)
        values (${userId}, ${stage}, ${fraction})
        on conflict (user_id) do update set stage = ${stage}, fraction = ${fraction}
      `),
    clearProgress: () =>
      executeInOrder(
        sql`delete from import_progress where user_id = ${userId}`,
      ),
  };
}
