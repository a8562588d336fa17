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
import {
  createBusyRefusal,
  translateDatabaseError,
} from "../database/databaseErrors.js";
import { createRecordSource } from "../records/createRecordSource.js";
import {
  createUnknownCursorResponse,
  hasUnknownCursor,
} from "./cursorCheck.js";
import { persistCommit } from "./persistCommit.js";
import { selectReceipts } from "./receipts.js";

const LOCK_TIMEOUT_MS = 3000;

// Writes without a userId come from the admin command.
const SYSTEM_ACTOR = { id: null, role: "admin", isActive: true };

async function lockCounter(db, roasteryId) {
  await sql`set local lock_timeout = ${sql.lit(LOCK_TIMEOUT_MS)}`.execute(db);
  return db
    .selectFrom("changeCounters")
    .select(["seq", "commitId", "numbers"])
    .where("roasteryId", "=", roasteryId)
    .forUpdate()
    .executeTakeFirstOrThrow();
}

async function beginCommit(transaction, { roasteryId, userId }, counter) {
  const records = createRecordSource(transaction, roasteryId);
  await records.load("roasteries", [roasteryId]);
  const [actor] = userId
    ? await records.load("users", [userId])
    : [SYSTEM_ACTOR];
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

/** The only path by which records are written. */
export function createWriter(database, onCommit = () => {}) {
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
   * Runs `work(commit, db)` in a transaction under the roastery's lock.
   * `author` is `{roasteryId, userId}`.
   */
  function runCommit(author, work) {
    return getMutex(author.roasteryId).runExclusive(async () => {
      const { result, summary } = await database.db
        .transaction()
        .execute(async (db) => {
          const transaction = { db, tables: database.tables };
          const counter = await lockCounter(db, author.roasteryId);
          const commit = await beginCommit(transaction, author, counter);
          return {
            result: await work(commit, db),
            summary: await persistCommit(transaction, commit, counter),
          };
        });
      if (summary) onCommit(summary);
      return result;
    });
  }

  function commitChanges(author, changes) {
    return runCommit(author, async (commit, db) => {
      if (await hasUnknownCursor(db, author.roasteryId, changes)) {
        return changes.map(createUnknownCursorResponse);
      }
      const clientIds = listReceiptIds(changes);
      commit.receipts = await selectReceipts(db, author.roasteryId, clientIds);
      return executeChanges(commit, changes);
    });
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
