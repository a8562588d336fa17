import { getCommand } from "@drumside/domain/changes/commands.js";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import {
  findDependencies,
  listClientIds,
  listCreatedIds,
  listDependants,
} from "./dependencies.js";
import { predictDelta } from "./replay.js";

const createConflictOutcome = (error) => ({
  state: "failed",
  delta: {},
  error,
  errorCode: "version_conflict",
});

/** A version conflict is kept as a failed change, so that it can be reapplied. */
function predictOutcome(change, { view, identity, queue }, base) {
  try {
    const delta = predictDelta(change, view, identity);
    // The predicted version of a discarded change can equal a teammate's.
    const isBaseDiscarded =
      base?.pendingChangeId &&
      !queue.list().flatMap(listClientIds).includes(base.pendingChangeId);
    return isBaseDiscarded
      ? createConflictOutcome(
          "This builds on a change that was discarded. Reload and reapply it.",
        )
      : { state: "queued", delta };
  } catch (error) {
    if (error.code !== "version_conflict") throw error;
    return createConflictOutcome(error.message);
  }
}

/** What a user can do to the queue. `onQueued` runs when there is more to send. */
export function createUserChanges({ replica, createId, onQueued }) {
  const { queue, identity } = replica;

  /** The queue item of a new change, and its predicted `delta`. */
  function prepareChange(command, fields, { clientId, base, at }) {
    const payload = parseInput(command.input, {
      baseVersion: base?.version,
      ...fields,
    });
    if (command.op === "create") payload.id ??= createId();
    const { name, entity, op } = command;
    const queuedAt = at ?? replica.getServerTime();
    const draft = { clientId, command: name, entity, op, payload, queuedAt };

    const { delta, ...outcome } = predictOutcome(draft, replica, base);
    const after = findDependencies(draft, replica.listShownChanges());
    const change = {
      ...draft,
      ...outcome,
      position: queue.takePosition(),
      after: [...new Set(after.concat(base?.pendingChangeId ?? []))],
      createdIds: listCreatedIds(delta, replica.view),
      formerClientIds: [],
      // Reserves the space, so that full storage does not prevent sending.
      isAttempted: false,
    };
    return { change, delta };
  }

  /**
   * Runs a command on the shown records and resolves, with its queue item, once
   * that is on disk. Rejects with a Refusal or a StorageError and changes nothing.
   *
   * - `clientId`: a repeated call with the same one is the same change
   * - `base`: the versioned record as the user saw it, for conflict detection
   * - `at`: when the user did it, if not now; from `getServerTime`
   */
  function submitChange(command, fields, options = {}) {
    const { clientId = createId() } = options;
    return replica.runExclusive(async () => {
      const duplicate = queue.find(clientId);
      if (duplicate) return duplicate;

      const { view } = replica;
      const { change, delta } = prepareChange(command, fields, {
        ...options,
        clientId,
      });
      await queue.save([change]);

      // An event during the write replaces the view and outdates the delta.
      if (replica.view === view) replica.showPrediction(change, delta);
      else replica.refreshView();
      onQueued();
      return change;
    });
  }

  /** Like `submitChange` for changes to separate records, with one write and one render. */
  function submitChanges(command, inputs) {
    return replica.runExclusive(async () => {
      const changes = inputs.map(
        (fields) =>
          prepareChange(command, fields, { clientId: createId() }).change,
      );
      await queue.save(changes);
      replica.refreshView();
      onQueued();
    });
  }

  /**
   * Moves a failed change, under a new clientId, and its dependants to the end.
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
        state: "queued",
        isAttempted: false,
        error: undefined,
        errorCode: undefined,
      };
      if (editedFields) {
        predictDelta(change, replica.view, identity);
        change.after = findDependencies(change, replica.listShownChanges());
      }
      await queue.moveToEnd([
        change,
        ...listDependants(queue.list(), [failed]),
      ]);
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

  return {
    submitChange,
    submitChanges,
    resendChange,
    discardChange,
    withdrawChange,
  };
}
