import { getCommand } from "@drumside/domain/changes/commands.js";
import { listClientIds, listDependants } from "./dependencies.js";
import { predictDelta } from "./predictDelta.js";
import { prepareChange } from "./prepareChange.js";

/** `change` with `newId` wherever its payload names `oldId`. */
function replaceId(change, oldId, newId) {
  const json = JSON.stringify(change.payload, (_, value) =>
    value === oldId ? newId : value,
  );
  return { ...change, payload: JSON.parse(json) };
}

/** What a user can do to a failed change. Each does nothing to any other change. */
export function createFailedChanges({ replica, createId, onQueued }) {
  const { queue, identity } = replica;

  function runOnFailedChange(clientId, task) {
    return replica.runExclusive(async () => {
      const failed = queue.find(clientId);
      if (failed?.state !== "failed") return undefined;
      try {
        const result = await task(
          failed,
          listDependants(queue.list(), [failed]),
        );
        onQueued();
        return result;
      } finally {
        replica.refreshView();
      }
    });
  }

  /** Queues `change` under the storage key of `failed`, followed by `dependants`. */
  async function saveSuccessor(failed, change, dependants, absorbed = []) {
    const successor = {
      ...change,
      position: failed.position,
      counts: failed.counts,
      formerClientIds: [failed, ...absorbed].flatMap(listClientIds),
    };
    await queue.moveToEnd([successor, ...dependants]);
    await queue.removeSuperseded();
    return successor;
  }

  /**
   * Sends a failed change again under a new clientId, with its dependants.
   * `editedFields`, if given, are merged into it and checked like a new change.
   */
  function resendChange(clientId, editedFields) {
    return runOnFailedChange(clientId, (failed, dependants) => {
      // A second refusal is the user's to settle, restore or not.
      const { error, errorCode, followsRestore, ...unchanged } = failed;
      if (!editedFields) {
        const change = { ...unchanged, clientId: createId() };
        const retry = { ...change, state: "queued", isAttempted: false };
        return saveSuccessor(failed, retry, dependants);
      }
      const { change } = prepareChange(
        replica,
        getCommand(failed.command),
        { ...failed.payload, ...editedFields },
        // A corrected fact keeps its time, and a corrected edit is a new edit.
        {
          clientId: createId(),
          at: failed.op === "update" ? undefined : failed.queuedAt,
        },
      );
      return saveSuccessor(failed, change, dependants);
    });
  }

  /**
   * Puts a new change in place of a failed one, and of the dependants that
   * `absorbedIds` names. The other dependants follow it, and move to its record.
   */
  function replaceChange(clientId, command, fields, options = {}) {
    const { base, at, absorbedIds = [] } = options;
    return runOnFailedChange(clientId, (failed, dependants) => {
      const { change } = prepareChange(replica, command, fields, {
        clientId: createId(),
        base,
        at,
      });
      const absorbed = dependants.filter((dependant) =>
        absorbedIds.includes(dependant.clientId),
      );
      const followers = dependants
        .filter((dependant) => !absorbed.includes(dependant))
        .map((other) => replaceId(other, failed.payload.id, change.payload.id));
      return saveSuccessor(failed, change, followers, absorbed);
    });
  }

  /** Drops a failed creation, and points what builds on it at `existingId`. */
  function redirectDependants(clientId, existingId) {
    return runOnFailedChange(clientId, async (failed, dependants) => {
      const failedIds = listClientIds(failed);
      await queue.moveToEnd(
        dependants.map((other) => ({
          ...replaceId(other, failed.payload.id, existingId),
          after: other.after.filter((id) => !failedIds.includes(id)),
        })),
      );
      await queue.remove([failed]);
    });
  }

  /** Removes a failed change and everything that builds on it. */
  function discardChange(clientId) {
    return runOnFailedChange(clientId, async (failed, dependants) => {
      // Newest first, so a kill leaves no change without its dependency.
      for (const change of [failed, ...dependants].reverse()) {
        await queue.remove([change]);
      }
    });
  }

  /** Whether the shown records would accept a failed change as it is. */
  function canResend(change) {
    try {
      predictDelta(change, replica.view, identity);
      return true;
    } catch {
      // As in a replay, a defect counts as a refusal.
      return false;
    }
  }

  /** After a restore, a change can arrive before a teammate's that it needs. */
  function resendLostChanges() {
    const { seq } = replica.cache.checkpoint;
    const changes = queue
      .listInState("failed")
      .filter(({ followsRestore }) => followsRestore)
      .filter((change) => change.seqAtSend < seq && canResend(change));
    // If storage refuses the write, the next sync repeats it.
    return Promise.allSettled(
      changes.map(({ clientId }) => resendChange(clientId)),
    );
  }

  return {
    resendChange,
    replaceChange,
    redirectDependants,
    discardChange,
    canResend,
    resendLostChanges,
  };
}
