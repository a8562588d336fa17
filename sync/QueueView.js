import { mapRecords } from "@drumside/domain/records/mapRecords.js";
import { RecordSet } from "@drumside/domain/records/RecordSet.js";
import isDeepEqual from "fast-deep-equal";
import { collectIds } from "./collectIds.js";
import { DependencyTracker, listClientIds } from "./dependencies.js";
import { predictDelta } from "./predictDelta.js";
import { ReadSet } from "./ReadSet.js";

const INPUT_FIELDS = ["payload", "after", "queuedAt", "resendPosition"];

const hasSameInput = (change, other) =>
  INPUT_FIELDS.every((field) => change[field] === other?.[field]);

function markPending({ records = {}, removed }, { clientId }) {
  const markRecord = (record) => ({ ...record, pendingChangeId: clientId });
  return { records: mapRecords(records, markRecord), removed };
}

/** `delta` without the records that `other` has too. Either may be missing. */
function subtractDelta(delta, other) {
  const entries = Object.entries(delta?.records ?? {}).map(([kind, list]) => {
    const otherList = other?.records[kind] ?? [];
    const isInOther = (record) =>
      otherList.some(
        (item) => item.id === record.id && isDeepEqual(item, record),
      );
    return [kind, list.filter((record) => !isInOther(record))];
  });
  return { records: Object.fromEntries(entries), removed: delta?.removed };
}

/** True if 1.0.0 was killed between the writes of the records and of the cursor. */
function isAlreadyCached(change, { records = {} }, serverRecords) {
  return Object.entries(records).some(([kind, list]) =>
    list.some(({ id }) => serverRecords.get(kind, id)?.seq >= change.seq),
  );
}

/** As on the server, a change takes the version that its dependency left. */
function resolveBaseVersion(change, records, shownById) {
  const { entity, payload, after } = change;
  const followsChange = after.some(
    (clientId) => shownById.get(clientId)?.payload.id === payload.id,
  );
  if (!payload.baseVersion || !followsChange) return change;
  const baseVersion = records.get(entity, payload.id)?.version;
  return { ...change, payload: { ...payload, baseVersion } };
}

/**
 * The queue replayed over the server's records. A prediction is `{change, delta,
 * reads}`, with a null `delta` if its command refused. It is run again only when
 * a record that it read has changed.
 */
export class QueueView {
  /** The records that screens show. */
  records;
  /** The changes with no effect: failed, refusing, or built on one that is. */
  skipped;
  #identity;
  #predictions = new Map();
  #allReads = new ReadSet();

  constructor(identity) {
    this.#identity = identity;
  }

  /** Runs a change on `records`, and returns `{delta, reads}`. Throws its Refusal. */
  predict(change) {
    const reads = new ReadSet();
    const delta = predictDelta(change, this.#trackReads(reads), this.#identity);
    return { delta, reads };
  }

  /** Shows the last change of the queue, given its result from `predict`. */
  appendChange(change, { delta, reads }) {
    this.#addPrediction({ change, delta: markPending(delta, change), reads });
  }

  /** Whether a prediction may depend on `changedIds` of the server's records. */
  dependsOn(changedIds) {
    return this.#allReads.overlaps(changedIds, this.records.base);
  }

  /**
   * `changedIds` names the `serverRecords` that changed since the last replay,
   * or is null if any may have. The ids whose prediction changed are added to it.
   */
  replay(changes, serverRecords, changedIds) {
    const reusable = this.#takeReusablePredictions(changes, changedIds);
    if (reusable.size === 0) this.#allReads = new ReadSet();
    this.records = new RecordSet(serverRecords);
    this.skipped = new DependencyTracker();
    const shownById = new Map();
    for (const change of changes) {
      const previous = reusable.get(change.clientId);
      let prediction;
      if (change.state !== "failed" && !this.skipped.hasDependencyOf(change)) {
        const isCurrent =
          previous && !previous.reads.overlaps(changedIds, this.records);
        prediction = isCurrent
          ? previous
          : this.#predictAgain(change, shownById);
        this.#addPrediction(prediction);
      }
      if (prediction?.delta) {
        for (const id of listClientIds(change)) shownById.set(id, change);
      } else if (!prediction || change.state !== "accepted") {
        this.skipped.add(change);
      }
      if (changedIds && prediction !== previous) {
        const [left, right] = [previous?.delta, prediction?.delta];
        collectIds(
          [subtractDelta(left, right), subtractDelta(right, left)],
          changedIds,
        );
      }
    }
  }

  /** The effects of changes that were edited or have left count as changed. */
  #takeReusablePredictions(changes, changedIds) {
    const predictions = changedIds ? this.#predictions : new Map();
    this.#predictions = new Map();
    const changesById = new Map(
      changes.map((change) => [change.clientId, change]),
    );
    for (const [clientId, { change, delta }] of predictions) {
      if (hasSameInput(change, changesById.get(clientId))) continue;
      predictions.delete(clientId);
      if (delta) collectIds([delta], changedIds);
    }
    return predictions;
  }

  #predictAgain(change, shownById) {
    const reads = new ReadSet();
    const records = this.#trackReads(reads);
    try {
      const resolved = resolveBaseVersion(change, records, shownById);
      const delta = predictDelta(resolved, records, this.#identity);
      const isCached = isAlreadyCached(change, delta, this.records.base);
      return {
        change,
        reads,
        delta: markPending(isCached ? {} : delta, change),
      };
    } catch {
      // Not only a Refusal: a stored change is replayed at every launch, so a
      // rethrown defect would keep the app from starting. The server decides.
      return { change, reads, delta: null };
    }
  }

  #addPrediction(prediction) {
    this.#predictions.set(prediction.change.clientId, prediction);
    if (prediction.delta) this.records.applyDelta(prediction.delta);
  }

  #trackReads(reads) {
    return reads.trackReads(this.#allReads.trackReads(this.records));
  }
}
