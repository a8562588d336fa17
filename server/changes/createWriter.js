import { randomUUID } from "node:crypto";
import { parseChange } from "@drumside/domain/changes/parseChange.js";
import { isFinalStatus } from "@drumside/domain/changes/protocol.js";
import { memoize } from "@drumside/domain/values/collections.js";
import { Mutex, withTimeout } from "async-mutex";
import {
  createBusyRefusal,
  translateDatabaseError,
} from "../database/databaseErrors.js";
import { LOCK_TIMEOUT_MS } from "../database/openDatabase.js";
import { commitChanges } from "./commitChanges.js";
import { mapInSlices } from "./mapInSlices.js";

/**
 * A server passes its `eventHub`, which gets each commit directly. Other hubs
 * are notified by the database.
 */
export function createWriter(database, eventHub) {
  // Waiting in process keeps one busy roastery from occupying the whole pool.
  const getMutex = memoize(() =>
    withTimeout(new Mutex(), LOCK_TIMEOUT_MS, createBusyRefusal()),
  );

  function enqueueCommit(author, changes) {
    return getMutex(author.roasteryId).runExclusive(async () => {
      const request = { author, changes, hubId: eventHub?.id };
      const { responses, summary } = await commitChanges(database, request);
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
    const changes = await mapInSlices(requestedChanges, (change) =>
      parseChange(change, context),
    );
    try {
      return await enqueueCommit(author, changes);
    } catch (error) {
      const refusal = changes.length === 1 && translateDatabaseError(error);
      if (!refusal || !isFinalStatus(refusal.status)) throw error;
      // The database's refusal rolled the receipt back, so store it on its own.
      return enqueueCommit(author, [{ ...changes[0], refusal }]);
    }
  }

  return { runChanges };
}
