import { beginCommit } from "./beginCommit.js";
import { runWithCounterLock } from "./changeCounter.js";
import { persistCommit } from "./persistCommit.js";

/**
 * A bulk write: stores what `work(commit, db)` applies, and holds the roastery's
 * lock throughout. `author` is `{roasteryId, userId}`. Its records can replace stored
 * ones that it has not read, unless `isNewRecord(kind, id)` says that they are new.
 */
export function runLockedCommit(
  database,
  author,
  work,
  isNewRecord = () => false,
) {
  return runWithCounterLock(
    database,
    author.roasteryId,
    async (transaction) => {
      const { commit, previous } = await beginCommit(transaction, author);
      await work(commit, transaction.db);
      await persistCommit(transaction, commit, { previous, isNewRecord });
    },
  );
}
