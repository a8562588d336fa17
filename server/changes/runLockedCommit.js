import { beginCommit } from "./beginCommit.js";
import { runWithCounterLock } from "./changeCounter.js";
import { persistCommit } from "./persistCommit.js";

/**
 * A bulk write: stores what `work(commit, db)` applies, and holds the roastery's
 * lock throughout. `author` is `{roasteryId, userId}`.
 */
export function runLockedCommit(database, author, work) {
  return runWithCounterLock(
    database,
    author.roasteryId,
    async (transaction) => {
      const { commit, previous } = await beginCommit(transaction, author);
      await work(commit, transaction.db);
      await persistCommit(transaction, commit, { previous });
    },
  );
}
