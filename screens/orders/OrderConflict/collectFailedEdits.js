import { collectEdits } from "@drumside/domain/orders/collectEdits.js";

/**
 * The result of `collectEdits` for the chain of saves that `failedEdit` is part of.
 * `firstEdit` starts that chain, and `followers` are its changes that are no edits.
 */
export function collectFailedEdits(engine, order, failedEdit) {
  const isSameEdit = ({ clientId }) => clientId === failedEdit.clientId;
  const firstEdit =
    engine
      .listOpenChanges()
      .find(
        (change) =>
          change.state === "failed" &&
          change.command === failedEdit.command &&
          change.payload.id === order.id &&
          engine.listDependants([change]).some(isSameEdit),
      ) ?? failedEdit;
  const dependants = engine.listDependants([firstEdit]);
  const { versions, absorbedIds } = collectEdits(order, firstEdit, dependants);
  const followers = dependants.filter(
    ({ clientId }) => !absorbedIds.includes(clientId),
  );
  return { firstEdit, versions, absorbedIds, followers };
}
