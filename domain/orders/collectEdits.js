import { deriveId } from "../values/ids.js";
import { updateOrder } from "./draftCommands.js";
import { pickEditableFields } from "./orderEdits.js";

/**
 * Returns the `{base, mine, theirs}` that `mergeOrder` takes, for a failed edit
 * of `order` and the queued `dependants` of that edit. `mine` holds every later
 * save, and `absorbedIds` are their clientIds.
 */
export function collectEdits(order, failedEdit, dependants) {
  const laterEdits = dependants.filter(
    ({ command, payload }) =>
      command === updateOrder.name && payload.id === order.id,
  );
  const theirs = pickEditableFields(order);
  // A queue item of release 1.0.0 has no base.
  const { base } = failedEdit;
  const payloads = [failedEdit, ...laterEdits].map(({ payload }) => payload);
  const mine = pickEditableFields(
    Object.assign({}, base ?? theirs, ...payloads),
  );
  mine.lines = mine.lines.map((line, index) => ({
    ...line,
    id: line.id ?? deriveId(failedEdit.clientId, `line:${index}`),
  }));
  const absorbedIds = laterEdits.map(({ clientId }) => clientId);
  return { versions: { base, mine, theirs }, absorbedIds };
}
