import { getTimeAfter } from "@drumside/domain/values/dates.js";
import { listDependants } from "./dependencies.js";
import { prepareChange } from "./prepareChange.js";

/** How a user adds to the queue. `onQueued` runs when there is more to send. */
export function createUserChanges({ replica, createId, onQueued }) {
  const { queue } = replica;

  function prepareNewChange(command, fields, options) {
    const { change, prediction } = prepareChange(replica, command, fields, {
      ...options,
      createId,
    });
    return {
      change: { ...change, position: queue.takePosition() },
      prediction,
    };
  }

  /**
   * Runs a command on the shown records and resolves, with its queue item, once
   * that is on disk. Rejects with a Refusal or a StorageError and changes nothing.
   *
   * - `clientId`: a repeated call with the same one is the same change
   * - `base`: the versioned record as the user saw it, for conflict detection
   * - `at`: when the user did it, if not now; from `getChangeTime`
   */
  function submitChange(command, fields, options = {}) {
    const { clientId = createId() } = options;
    return replica.runExclusive(async () => {
      const duplicate = queue.find(clientId);
      if (duplicate) return duplicate;

      const { view } = replica;
      const { change, prediction } = prepareNewChange(command, fields, {
        ...options,
        clientId,
      });
      await queue.save([change]);

      // An event during the write replaces the view and outdates the prediction.
      if (replica.view === view) replica.showPrediction(change, prediction);
      else replica.refreshView();
      onQueued();
      return change;
    });
  }

  /** Like `submitChange` for changes to separate records, with one write and one render. */
  function submitChanges(command, inputs) {
    return replica.runExclusive(async () => {
      const changes = [];
      for (const fields of inputs) {
        const { change } = prepareNewChange(command, fields, {
          clientId: createId(),
        });
        // Each has its own time, so that they apply in this order.
        const queuedAt = getTimeAfter(
          changes.at(-1)?.queuedAt,
          change.queuedAt,
        );
        changes.push({ ...change, queuedAt });
      }
      await queue.save(changes);
      replica.refreshView();
      onQueued();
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

  /** The delta that `submitChange` would show. Throws its Refusal. */
  const predictChange = (command, fields) =>
    prepareChange(replica, command, fields, { clientId: createId(), createId })
      .prediction.delta;

  return { submitChange, submitChanges, withdrawChange, predictChange };
}
