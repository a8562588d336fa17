import { setImmediate } from "node:timers/promises";
import {
  executeChanges,
  listReceiptIds,
  prefetchRecords,
} from "@drumside/domain/changes/executeChanges.js";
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

async function runCommit(database, { author, changes, hubId }) {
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

/** Commits `request`, `{author, changes, hubId}`. Resolves to `{responses, summary}`. */
export function commitChanges(database, request) {
  return runWithCounterLock(
    { ...database, db: database.preparedDb },
    request.author.roasteryId,
    (transaction) => runCommit(transaction, request),
  );
}
