import { cancelCallOff } from "@drumside/domain/buying/callOff.js";
import { removeInteraction } from "@drumside/domain/customers/correctInteraction.js";
import { reversePayment } from "@drumside/domain/invoicing/payments.js";
import { voidBatch } from "@drumside/domain/roasting/voidBatch.js";
import { selectFailedChanges } from "./selectors.js";

const isVoid = ({ command }) =>
  [cancelCallOff, removeInteraction, reversePayment, voidBatch].some(
    ({ name }) => name === command,
  );

/** Whether the `dependants` of `change` void its new record, and concern no other. */
const isVoidedBy = (change, dependants) =>
  dependants.some(isVoid) &&
  dependants.every(({ payload }) => change.createdIds.includes(payload.id));

/** An entry that its author voided before the server refused it leaves nothing to settle. */
export function discardVoidedChanges(workspaceState) {
  const { engine } = workspaceState;
  // If storage refuses the write, the change stays in Sync status.
  return Promise.allSettled(
    selectFailedChanges(workspaceState)
      // One that a restore lost is sent again, as teammates may have built on it.
      .filter(({ followsRestore }) => !followsRestore)
      .filter((change) => isVoidedBy(change, engine.listDependants([change])))
      .map(({ clientId }) => engine.discardChange(clientId)),
  );
}
