import { getCommand } from "@drumside/domain/changes/commands.js";
import { listClientIds } from "../../../sync/dependencies.js";

const VOID_PATH = /\/(void|reverse|remove|cancel)$/;

/** Discards `failed`, and notes in the ledger what has left the queue. */
export async function discardChange({ app: { engine }, simulation }, failed) {
  const namedChanges = [failed, ...engine.listDependants([failed])];
  try {
    await engine.discardChange(failed.clientId);
  } finally {
    // A kill can interrupt the removal.
    const openIds = engine.listOpenChanges().flatMap(listClientIds);
    for (const { clientId } of namedChanges) {
      if (!openIds.includes(clientId)) {
        simulation.ledger.recordRemoval(clientId);
      }
    }
  }
}

/** `engine` for the store. What it discards counts as lost, unless the user voided it. */
export const auditDiscards = (engine, simulation) => ({
  ...engine,
  discardChange(clientId) {
    const failed = engine
      .listOpenChanges()
      .find((change) => change.clientId === clientId);
    const isVoided = engine
      .listDependants([failed])
      .some(({ command }) => VOID_PATH.test(getCommand(command).path));
    return isVoided
      ? discardChange({ app: { engine }, simulation }, failed)
      : engine.discardChange(clientId);
  },
});
