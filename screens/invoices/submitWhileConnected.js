import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { dismissToast } from "../../store/toastStore.js";

export const WAITING_MESSAGE =
  "The connection dropped. This is finished when you are back online.";

async function assertConnected(engine, activity) {
  await engine.synchronize();
  if (engine.getStatus().error) {
    throw new Refusal(
      "offline",
      `${activity} needs a connection. Try again when you are back online.`,
    );
  }
}

/**
 * Submits changes whose result only the server can give, and waits for it. They
 * still go through the queue, which resends them after a restore. Resolves to
 * whether all were answered, and rejects with the first refusal.
 */
export async function submitWhileConnected(
  engine,
  { command, inputs, activity },
) {
  await assertConnected(engine, activity);
  const earlierIds = new Set(
    engine.listOpenChanges().map(({ clientId }) => clientId),
  );
  await engine.submitChanges(command, inputs);
  await engine.synchronize();
  const openChanges = engine
    .listOpenChanges()
    .filter(
      (change) =>
        change.command === command.name && !earlierIds.has(change.clientId),
    );
  const failedChanges = openChanges.filter(({ state }) => state === "failed");
  // The user is still on the form, so these need no place in Sync status.
  for (const { clientId } of failedChanges) {
    await engine.discardChange(clientId);
  }
  if (failedChanges.length > 0) {
    dismissToast();
    const [{ errorCode, error }] = failedChanges;
    const doneCount = inputs.length - openChanges.length;
    const progress =
      doneCount > 0 ? `${doneCount} of ${inputs.length} done. ` : "";
    throw new Refusal(errorCode, progress + error);
  }
  return openChanges.length === 0;
}
