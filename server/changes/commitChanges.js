import { setImmediate } from "node:timers/promises";
import {
  executeChanges,
  listReceiptIds,
  prefetchRecords,
} from "@drumside/domain/changes/executeChanges.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { translateDatabaseError } from "../database/databaseErrors.js";
import { beginCommit } from "./beginCommit.js";
import { runWithCounterLock } from "./changeCounter.js";
import { hasUnknownCursor, UNKNOWN_CURSOR_REFUSAL } from "./cursorCheck.js";
import { persistCommit } from "./persistCommit.js";
import { selectReceipts } from "./receipts.js";

const CHANGES_PER_SLICE = 10;

/** Yields between slices, so that a large batch does not hold up other requests. */
async function executeInSlices(commit, changes) {
  const responses = [];
  for (let start = 0; start < changes.length; start += CHANGES_PER_SLICE) {
    if (start > 0) await setImmediate();
    const slice = changes.slice(start, start + CHANGES_PER_SLICE);
    responses.push(...(await executeChanges(commit, slice)));
  }
  return responses;
}

async function attemptCommit(database, { author, changes, hubId }) {
  const { roasteryId } = author;
  const preload = (records, selectRows) =>
    Promise.all([
      selectReceipts(selectRows, roasteryId, listReceiptIds(changes)),
      hasUnknownCursor(selectRows, roasteryId, changes),
      prefetchRecords(records, changes),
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
        UNKNOWN_CURSOR_REFUSAL.toResponse(clientId),
      ),
    };
  }
  commit.receipts = receipts;
  return {
    responses: await executeInSlices(commit, changes),
    summary: await persistCommit(database, commit, { previous, hubId }),
  };
}

/**
 * Commits `request`, `{author, changes, hubId}`, and resolves to `{responses,
 * summary}`. The first attempt is optimistic: it has no transaction, and fails
 * without effect if another process commits meanwhile. The second holds the lock.
 */
export async function commitChanges(database, request) {
  try {
    return await attemptCommit(database, request);
  } catch (error) {
    // Reads that span another commit can cause any other error.
    const isUnavailable = translateDatabaseError(error)?.status === 503;
    if (isUnavailable || error instanceof Refusal) throw error;
    const { roasteryId } = request.author;
    return runWithCounterLock(database, roasteryId, (transaction) =>
      attemptCommit(transaction, request),
    );
  }
}
