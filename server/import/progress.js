import { Mutex } from "async-mutex";

/** The `{stage, fraction}` of the user's running import. */
export async function selectProgress(db, { userId }) {
  const progress = await db
    .selectFrom("importProgress")
    .select(["stage", "fraction"])
    .where("userId", "=", userId)
    .executeTakeFirst();
  return progress ?? { stage: "waiting", fraction: 0 };
}

/** Progress is stored in the database, because any server process may be polled. */
export function createProgressWriter(db, { userId }) {
  const mutex = new Mutex();
  // Progress is only displayed, so failing to store it must not fail the import.
  const executeInOrder = (query) =>
    mutex.runExclusive(() => query.execute()).catch(() => {});
  return {
    saveProgress: (progress) =>
      executeInOrder(
        db
          .insertInto("importProgress")
          .values({ userId, ...progress })
          .onConflict((conflict) =>
            conflict.column("userId").doUpdateSet(progress),
          ),
      ),
    clearProgress: () =>
      executeInOrder(
        db.deleteFrom("importProgress").where("userId", "=", userId),
      ),
  };
}
