import { getCommand } from "@drumside/domain/changes/commands.js";
import { isFinalStatus } from "@drumside/domain/changes/protocol.js";
import { buildRequest } from "@drumside/domain/changes/requests.js";
import { MAX_BATCH_SIZE } from "@drumside/domain/limits.js";
import { listClientIds, listDependants } from "./dependencies.js";

/** Builds requests in which every named change has its current clientId. */
function buildRequests(batch, allChanges, cursor) {
  const currentIds = new Map(
    allChanges.flatMap((change) =>
      listClientIds(change).map((id) => [id, change.clientId]),
    ),
  );
  return batch.map((change) => {
    const { command, payload, clientId, after, queuedAt, counts } = change;
    const fields = Object.entries(payload).map(([field, value]) => [
      field,
      currentIds.get(value) ?? value,
    ]);
    return buildRequest(getCommand(command), {
      ...Object.fromEntries(fields),
      clientId,
      after: after.flatMap((id) => currentIds.get(id) ?? []),
      at: queuedAt,
      cursor,
      counts,
    });
  });
}

/**
 * Sends queued changes in order. A response only settles the queue item: its
 * records reach the cache through an event or a pull.
 */
export function createPusher({ replica, api }) {
  const { queue, cache } = replica;
  // Changes without a final response; they are skipped until the next retry.
  const deferredIds = new Set();

  function listSendableChanges() {
    const changes = replica.listUnsettledChanges();
    const stalled = changes.filter(
      ({ state, clientId }) => state === "failed" || deferredIds.has(clientId),
    );
    const blocked = new Set([...stalled, ...listDependants(changes, stalled)]);
    return changes.filter(
      (change) => change.state === "queued" && !blocked.has(change),
    );
  }

  function claimBatch() {
    return replica.runExclusive(async () => {
      const batch = listSendableChanges().slice(0, MAX_BATCH_SIZE);
      const firstAttempts = batch.filter((change) => !change.isAttempted);
      await queue.save(
        firstAttempts.map((change) => ({ ...change, isAttempted: true })),
      );
      updateChangesInState(batch, "queued", () => ({ state: "sending" }));
      return batch;
    });
  }

  /** Updates those of `batch` that are in `state`; an event may have settled others. */
  function updateChangesInState(batch, state, getFields) {
    const statesById = new Map(
      queue.list().map((change) => [change.clientId, change.state]),
    );
    batch.forEach((change, index) => {
      if (statesById.get(change.clientId) === state) {
        queue.update(change, getFields(change, index));
      }
    });
  }

  function interpretResponse(change, { status, body }, seqAtSend) {
    // The cursor passed this seq without listing the change: a restore lost it.
    const isLost = body?.seq > seqAtSend && body.seq <= cache.checkpoint.seq;
    if (
      body?.clientId !== change.clientId ||
      !isFinalStatus(status) ||
      isLost
    ) {
      deferredIds.add(change.clientId);
      return { state: "queued" };
    }
    return status === 200
      ? {
          state: "accepted",
          seq: body.seq,
          // After a restore, a time that is still in the future would be lowered less.
          queuedAt: body.loweredAt ?? change.queuedAt,
          acceptedAt: replica.getServerTime(),
        }
      : {
          state: "failed",
          error: body.message,
          errorCode: body.code,
          seqAtSend,
        };
  }

  async function sendBatch(batch, signal) {
    const { cursor, seq: seqAtSend } = cache.checkpoint;
    try {
      const responses = await api.sendChanges(
        buildRequests(batch, queue.list(), cursor),
        signal,
      );
      updateChangesInState(batch, "sending", (change, index) =>
        interpretResponse(change, responses[index], seqAtSend),
      );
    } catch (error) {
      if (error.status !== 413) throw error;
      if (batch.length === 1) {
        deferredIds.add(batch[0].clientId);
        return;
      }
      const middle = Math.ceil(batch.length / 2);
      await sendBatch(batch.slice(0, middle), signal);
      await sendBatch(batch.slice(middle), signal);
    }
  }

  return {
    hasSendableChanges: () => listSendableChanges().length > 0,
    hasDeferredChanges: () => deferredIds.size > 0,
    releaseDeferredChanges: () => deferredIds.clear(),

    /** Resolves to whether the cache already holds the whole batch. */
    async pushBatch(signal) {
      const batch = await claimBatch();
      if (batch.length === 0) return true;
      const sentIds = new Set(batch.map(({ clientId }) => clientId));
      const isSent = ({ clientId }) => sentIds.has(clientId);
      replica.onChange({});
      try {
        await sendBatch(batch, signal);
      } finally {
        updateChangesInState(batch, "sending", () => ({ state: "queued" }));
        // Only a change that failed or settled alters what a replay shows.
        const stillShown = replica
          .listShownChanges()
          .filter((change) => isSent(change) && change.state !== "failed");
        if (stillShown.length < batch.length) replica.refreshView();
        else replica.onChange({});
        replica.flush();
      }
      return !replica.listUnsettledChanges().some(isSent);
    },
  };
}
