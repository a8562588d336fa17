import { randomUUID } from "node:crypto";
import {
  executeChanges,
  listReceiptIds,
  readChanges,
} from "@drumside/domain/changes/executeChanges.js";
import { parseChange } from "@drumside/domain/changes/parseChange.js";
import { isFinalStatus } from "@drumside/domain/changes/protocol.js";
import { Mutex, withTimeout } from "async-mutex";
import {
  createBusyRefusal,
  translateDatabaseError,
} from "../database/databaseErrors.js";
import { LOCK_TIMEOUT_MS } from "../database/openDatabase.js";
import { beginCommit } from "./beginCommit.js";
import { runWithCounterLock } from "./changeCounter.js";
import { hasUnknownCursor, UNKNOWN_CURSOR } from "./cursorCheck.js";
import { persistCommit } from "./persistCommit.js";
import { selectReceipts } from "./receipts.js";

async function commitChanges(database, { author, changes, hubId }) {
  const { roasteryId } = author;
  const preload = (records, selectRows) =>
    Promise.all([
      selectReceipts(selectRows, roasteryId, listReceiptIds(changes)),
      hasUnknownCursor(selectRows, roasteryId, changes),
      readChanges(records, changes),
    ]);
  const { commit, previous, preloaded } = await beginCommit(
    database,
    author,
    preload,
  );
  const [receipts, isCursorUnknown] = preloaded;
  if (isCursorUnknown) {
    return {
      responses: changes.map(({ clientId }) =>
        UNKNOWN_CURSOR.toResponse(clientId),
      ),
    };
  }
  commit.receipts = receipts;
  return {
    responses: await executeChanges(commit, changes),
    summary: await persistCommit(database, commit, { previous, hubId }),
  };
}

/**
 * The first attempt has no transaction, which saves three round trips. If another
 * process commits meanwhile, it fails without effect and is repeated under the lock.
 */
async function commitOptimistically(database, request) {
  try {
    return await commitChanges(database, request);
  } catch (error) {
    if (translateDatabaseError(error)?.status === 503) throw error;
    return runWithCounterLock(
      database,
      request.author.roasteryId,
      (transaction) => commitChanges(transaction, request),
    );
  }
}

/**
 * A server passes its `eventHub`, which gets each commit directly. Other hubs
 * are notified by the database.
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

  function commitAndPublish(author, changes) {
    return getMutex(author.roasteryId).runExclusive(async () => {
      const request = { author, changes, hubId: eventHub?.id };
      const { responses, summary } = await commitOptimistically(
        database,
        request,
      );
      if (summary) eventHub?.publishCommit(summary);
      return responses;
    });
  }

  /**
   * Runs `{command, fields}` changes as one commit, and returns their responses.
   * `author` is `{roasteryId, userId}`.
   */
  async function runChanges(author, requestedChanges) {
    const context = { now: new Date().toISOString(), createId: randomUUID };
    const changes = requestedChanges.map((change) =>
      parseChange(change, context),
    );
    try {
      return await commitAndPublish(author, changes);
    } catch (error) {
      const refusal = changes.length === 1 && translateDatabaseError(error);
      if (!refusal || !isFinalStatus(refusal.status)) throw error;
      // The database's refusal rolled the receipt back, so store it on its own.
      return commitAndPublish(author, [{ ...changes[0], refusal }]);
    }
  }

  return { runChanges };
}
