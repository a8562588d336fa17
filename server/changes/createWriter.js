import { randomUUID } from "node:crypto";
import { Commit } from "@drumside/domain/changes/Commit.js";
import {
  executeChanges,
  listReceiptIds,
} from "@drumside/domain/changes/executeChanges.js";
import { isFinalStatus } from "@drumside/domain/changes/protocol.js";
import { Mutex, withTimeout } from "async-mutex";
import { sql } from "kysely";
import { createUnauthorizedRefusal } from "../auth/sessions.js";
import { createBatchedSelect } from "../database/batchedStatements.js";
import {
  createBusyRefusal,
  translateDatabaseError,
} from "../database/databaseErrors.js";
import { LOCK_TIMEOUT_MS } from "../database/openDatabase.js";
import { executePrepared } from "../database/preparedStatements.js";
import { createRecordSource } from "../records/createRecordSource.js";
import {
  createUnknownCursorResponse,
  hasUnknownCursor,
} from "./cursorCheck.js";
import { persistCommit } from "./persistCommit.js";
import { selectReceipts } from "./receipts.js";

// Writes without a userId come from the admin command.
const SYSTEM_ACTOR = { id: null, role: "admin", isActive: true };

async function lockCounter(db, roasteryId) {
  const [counter] = await executePrepared(
    db,
    sql`
      select seq, commit_id, numbers from change_counters
      where roastery_id = ${roasteryId} for update
    `,
  );
  return counter;
}

async function beginCommit(transaction, { roasteryId, userId }, counter) {
  const records = createRecordSource(transaction, roasteryId);
  const [[actor]] = await Promise.all([
    userId ? records.load("users", [userId]) : [SYSTEM_ACTOR],
    records.load("roasteries", [roasteryId]),
  ]);
  // The user may have been deactivated while this request waited for the lock.
  if (!actor.isActive) throw createUnauthorizedRefusal();
  return new Commit({
    records,
    roasteryId,
    actor,
    seq: counter.seq,
    numbers: counter.numbers,
    now: new Date().toISOString(),
    createId: randomUUID,
  });
}

/**
 * The only path by which records are written. A server passes its `eventHub`,
 * which gets each commit directly; other hubs are notified by the database.
 */
export function createWriter(database, eventHub) {
  // Waiting in process keeps one busy roastery from occupying the whole pool.
  const mutexesByRoasteryId = new Map();

  function getMutex(roasteryId) {
    if (!mutexesByRoasteryId.has(roasteryId)) {
      const mutex = withTimeout(
        new Mutex(),
        LOCK_TIMEOUT_MS,
        createBusyRefusal(),
      );
      mutexesByRoasteryId.set(roasteryId, mutex);
    }
    return mutexesByRoasteryId.get(roasteryId);
  }

  /**
   * Runs `work(commit, db, preloaded)` in a transaction under the roastery's
   * lock. `author` is `{roasteryId, userId}`. `preloaded` is the result of
   * `preload(selectRows)`, whose queries join the transaction's first read.
   */
  function runCommit(author, work, preload) {
    return getMutex(author.roasteryId).runExclusive(async () => {
      const { result, summary } = await database.db
        .transaction()
        .execute(async (db) => {
          const selectRows = createBatchedSelect(db);
          const transaction = { db, tables: database.tables, selectRows };
          const counter = await lockCounter(db, author.roasteryId);
          const [commit, preloaded] = await Promise.all([
            beginCommit(transaction, author, counter),
            preload?.(selectRows),
          ]);
          return {
            result: await work(commit, db, preloaded),
            summary: await persistCommit(transaction, commit, {
              previous: counter,
              hubId: eventHub?.id,
            }),
          };
        });
      if (summary) eventHub?.publishCommit(summary);
      return result;
    });
  }

  function commitChanges(author, changes) {
    const preload = (selectRows) =>
      Promise.all([
        hasUnknownCursor(selectRows, author.roasteryId, changes),
        selectReceipts(selectRows, author.roasteryId, listReceiptIds(changes)),
      ]);
    function applyChanges(commit, db, [isCursorUnknown, receipts]) {
      if (isCursorUnknown) return changes.map(createUnknownCursorResponse);
      commit.receipts = receipts;
      return executeChanges(commit, changes);
    }
    return runCommit(author, applyChanges, preload);
  }

  /** Runs `{command, fields}` changes in one transaction; returns their responses. */
  async function runChanges(author, changes) {
    try {
      return await commitChanges(author, changes);
    } catch (error) {
      const refusal = changes.length === 1 && translateDatabaseError(error);
      if (!refusal || !isFinalStatus(refusal.status)) throw error;
      // The database's refusal rolled the receipt back, so store it on its own.
      return commitChanges(author, [{ ...changes[0], refusal }]);
    }
  }

  return { runCommit, runChanges };
}
