import { getCommand } from "@drumside/domain/changes/commands.js";
import { mapRecords } from "@drumside/domain/records/mapRecords.js";
import { RecordSet } from "@drumside/domain/records/RecordSet.js";
import { applyLedger } from "@drumside/domain/shelf/applyLedger.js";
import { DependencyTracker, listClientIds } from "./dependencies.js";
import { ReadSet } from "./ReadSet.js";

/** Runs a change's command as the device predicts it. Throws its Refusal. */
export function predictDelta(change, records, { roasteryId, userId }) {
  const context = {
    records,
    input: change.payload,
    actor: records.get("users", userId),
    roastery: records.get("roasteries", roasteryId),
    at: change.queuedAt,
    now: change.queuedAt,
    clientId: change.clientId,
    takeNumber: () => null,
    isPrediction: true,
  };
  return applyLedger(getCommand(change.command).apply(context), context);
}

/** Adds a predicted delta to `view`, marking each record with the change. */
export function applyPrediction(view, change, { records = {}, removed }) {
  const markRecord = (record) => ({
    ...record,
    pendingChangeId: change.clientId,
  });
  view.applyDelta({ records: mapRecords(records, markRecord), removed });
}

/** True if 1.0.0 was killed between the writes of the records and of the cursor. */
function isAlreadyCached(change, { records = {} }, serverRecords) {
  return Object.entries(records).some(([kind, list]) =>
    list.some(({ id }) => serverRecords.get(kind, id)?.seq >= change.seq),
  );
}

/** As on the server, a change takes the version that its dependency left. */
function resolveBaseVersion(change, view, shownById) {
  const { entity, payload, after } = change;
  const followsChange = after.some(
    (clientId) => shownById.get(clientId)?.payload.id === payload.id,
  );
  if (!payload.baseVersion || !followsChange) return change;
  const baseVersion = view.get(entity, payload.id)?.version;
  return { ...change, payload: { ...payload, baseVersion } };
}

/**
 * Returns `view`, the records that screens show: `changes` replayed over
 * `serverRecords`. `skipped` tracks the changes that show no effect: those that
 * failed or refuse, and those that build on them. `reads` is what they read.
 */
export function replayChanges(changes, serverRecords, identity) {
  const view = new RecordSet(serverRecords);
  const reads = new ReadSet();
  const trackedView = reads.trackReads(view);
  const skipped = new DependencyTracker();
  const shownById = new Map();
  for (const change of changes) {
    if (change.state === "failed" || skipped.hasDependencyOf(change)) {
      skipped.add(change);
      continue;
    }
    try {
      const resolved = resolveBaseVersion(change, trackedView, shownById);
      const delta = predictDelta(resolved, trackedView, identity);
      for (const id of listClientIds(change)) shownById.set(id, change);
      if (!isAlreadyCached(change, delta, serverRecords)) {
        applyPrediction(view, change, delta);
      }
    } catch {
      // Not only a Refusal: a stored change is replayed at every launch, so a
      // rethrown defect would keep the app from starting. The server decides.
      if (change.state !== "accepted") skipped.add(change);
    }
  }
  return { view, skipped, reads };
}
