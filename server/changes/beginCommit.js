import { Commit } from "@drumside/domain/changes/Commit.js";
import { createUnauthorizedRefusal } from "../auth/sessions.js";
import { createBatchedSelect } from "../database/batchedStatements.js";
import { createRecordSource } from "../records/createRecordSource.js";
import { selectCounter } from "./changeCounter.js";
import { mapInSlices } from "./mapInSlices.js";

// A long replay of the ledger must not hold up other requests.
const runSteps = (steps) => mapInSlices(steps, (runStep) => runStep());

// Writes without a userId come from the admin command.
const SYSTEM_ACTOR = { id: null, role: "admin", isActive: true };

/**
 * Resolves to an empty `commit`, the counter row `previous` that it follows, and
 * `preloaded`, the result of `preload(records, selectRows)`. These reads share
 * one statement.
 */
export async function beginCommit(database, { roasteryId, userId }, preload) {
  const selectRows = createBatchedSelect(database.db);
  const records = createRecordSource({ ...database, selectRows }, roasteryId);
  const [previous, [actor], preloaded] = await Promise.all([
    selectCounter(selectRows, roasteryId),
    userId ? records.load("users", [userId]) : [SYSTEM_ACTOR],
    preload?.(records, selectRows),
    records.load("roasteries", [roasteryId]),
  ]);
  // The user may have been deactivated while this request was waiting.
  if (!actor.isActive) throw createUnauthorizedRefusal();
  const { seq, numbers } = previous;
  const commit = new Commit({
    records,
    roasteryId,
    actor,
    seq,
    numbers,
    runSteps,
  });
  return { commit, previous, preloaded };
}
