import { parseInput } from "@drumside/domain/changes/parseInput.js";
import {
  findDependencies,
  listClientIds,
  listCreatedIds,
} from "./dependencies.js";

const createConflictOutcome = (error) => ({
  state: "failed",
  prediction: { delta: {} },
  error,
  errorCode: "version_conflict",
});

/** A version conflict is kept as a failed change, so that it can be reapplied. */
function predictOutcome(change, { queueView, queue }, base) {
  try {
    const prediction = queueView.predict(change);
    // The predicted version of a discarded change can equal a teammate's.
    const isBaseDiscarded =
      base?.pendingChangeId &&
      !queue.list().flatMap(listClientIds).includes(base.pendingChangeId);
    return isBaseDiscarded
      ? createConflictOutcome(
          "This builds on a change that was discarded. Reload and reapply it.",
        )
      : { state: "queued", prediction };
  } catch (error) {
    if (error.code !== "version_conflict") throw error;
    return createConflictOutcome(error.message);
  }
}

/**
 * Returns the queue item of a change, without a position, and its
 * `prediction`. Throws a Refusal if the shown records refuse it.
 */
export function prepareChange(replica, command, fields, options) {
  const { clientId, base, at, createId } = options;
  const payload = parseInput(command.input, {
    baseVersion: base?.version,
    ...fields,
  });
  if (command.op === "create") payload.id ??= createId();
  const { name, entity, op } = command;
  const queuedAt = at ?? replica.getChangeTime(command, payload);
  const draft = { clientId, command: name, entity, op, payload, queuedAt };

  const { prediction, ...outcome } = predictOutcome(draft, replica, base);
  const after = findDependencies(draft, replica.listShownChanges());
  const change = {
    ...draft,
    ...outcome,
    clockTime: replica.getClockTime(),
    base: base && command.pickBase?.(base),
    after: [...new Set(after.concat(base?.pendingChangeId ?? []))],
    createdIds: listCreatedIds(prediction.delta, replica.view),
    formerClientIds: [],
    // Reserves the space, so that full storage does not prevent sending.
    isAttempted: false,
  };
  return { change, prediction };
}
