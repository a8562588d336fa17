import { getCommand } from "@drumside/domain/changes/commands.js";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import {
  findDependencies,
  listClientIds,
  listCreatedIds,
  listDependants,
} from "./dependencies.js";
import { predictDelta } from "./replay.js";

/** A version conflict is kept as a failed change, so that it can be reapplied. */
function predictOutcome(change, view, identity) {
  try {
    return { state: "queued", delta: predictDelta(change, view, identity) };
  } catch (error) {
    if (error.code !== "version_conflict") throw error;
    return {
      state: "failed",
      delta: {},
      error: error.message,
      errorCode: error.code,
    };
  }
}

/** What a user can do to the queue. `onQueued` runs when there is more to send. */
export function createUserChanges({ replica, createId, onQueued }) {
  const { queue, identity } = replica;

  /**
   * Runs a command on the shown records and resolves, with its queue item, once
   * that is on disk. Rejects with a Refusal or a StorageError and changes nothing.
   *
   * - `clientId`: a repeated call with the same one is the same change
   * - `base`: the versioned record as the user saw it, for conflict detection
   */
  function submitChange(command, fields, { clientId = createId(), base } = {}) {
    return replica.runExclusive(async () => {
      const duplicate = queue.find(clientId);
      if (duplicate) return duplicate;

      const payload = parseInput(command.input, {
        baseVersion: base?.version,
        ...fields,
      });
      if (command.op === "create") payload.id ??= createId();
      const { name, entity, op } = command;
      const queuedAt = replica.getServerTime();
      const draft = { clientId, command: name, entity, op, payload, queuedAt };

      const { view } = replica;
      const { delta, ...outcome } = predictOutcome(draft, view, identity);
      const after = findDependencies(draft, replica.listUnsettledChanges());
      const change = {
        ...draft,
        ...outcome,
        position: queue.takePosition(),
        after: [...new Set(after.concat(base?.pendingChangeId ?? []))],
        createdIds: listCreatedIds(delta, view),
        formerClientIds: [],
      };
      await queue.save([change]);

      // An event during the write replaces the view and outdates the delta.
      if (replica.view === view) replica.showPrediction(change, delta);
      else replica.refreshView();
      onQueued();
      return change;
    });
  }

  /**
   * Queues a failed change again under a new clientId, with its dependants.
   * `editedFields`, if given, are merged into it and checked like a new change.
   */
  function resendChange(clientId, editedFields) {
    return replica.runExclusive(async () => {
      const failed = queue.find(clientId);
      if (failed?.state !== "failed") return undefined;

      const { input } = getCommand(failed.command);
      const change = {
        ...failed,
        clientId: createId(),
        formerClientIds: listClientIds(failed),
        payload: parseInput(input, { ...failed.payload, ...editedFields }),
        // The receipts in `after` would override a reloaded baseVersion.
        after: editedFields?.baseVersion ? [] : failed.after,
        state: "queued",
        isAttempted: false,
        error: undefined,
        errorCode: undefined,
      };
      if (editedFields) predictDelta(change, replica.view, identity);
      await queue.save([change]);
      replica.refreshView();
      onQueued();
      return change;
    });
  }

  /** Removes a failed change and everything that builds on it. */
  function discardChange(clientId) {
    return replica.runExclusive(async () => {
      const failed = queue.find(clientId);
      if (failed?.state !== "failed") return;
      const changes = [failed, ...listDependants(queue.list(), [failed])];
      try {
        // Newest first, so a kill leaves no change without its dependency.
        for (const change of changes.reverse()) await queue.remove([change]);
      } finally {
        replica.refreshView();
      }
    });
  }

  /** Removes a change that was never sent. Resolves to whether it could. */
  function withdrawChange(clientId) {
    return replica.runExclusive(async () => {
      const change = queue.find(clientId);
      if (!change || change.isAttempted) return false;
      if (listDependants(queue.list(), [change]).length > 0) return false;
      await queue.remove([change]);
      replica.refreshView();
      return true;
    });
  }

  return { submitChange, resendChange, discardChange, withdrawChange };
}
