import { RECORD_KINDS } from "@drumside/domain/records/kinds.js";

/** A change that was sent again is still named by its earlier clientIds. */
export const listClientIds = (change) => [
  change.clientId,
  ...change.formerClientIds,
];

/** A set of changes that can tell whether another change builds on one of them. */
export class DependencyTracker {
  #clientIds = new Set();

  add(change) {
    for (const clientId of listClientIds(change)) this.#clientIds.add(clientId);
  }

  has(change) {
    return this.#clientIds.has(change.clientId);
  }

  hasDependencyOf(change) {
    return change.after.some((clientId) => this.#clientIds.has(clientId));
  }
}

/** The changes, in order, that build directly or indirectly on `roots`. */
export function listDependants(changes, roots) {
  const tracker = new DependencyTracker();
  for (const root of roots) tracker.add(root);
  const dependants = [];
  for (const change of changes) {
    if (tracker.hasDependencyOf(change)) {
      tracker.add(change);
      dependants.push(change);
    }
  }
  return dependants;
}

/** Those of `changes` that are not among `keptChanges`, nor named in their `after`. */
export function listUnreferencedChanges(changes, keptChanges) {
  const keptIds = new Set(
    keptChanges.flatMap(({ clientId, after }) => [clientId, ...after]),
  );
  return changes.filter(
    (change) => !listClientIds(change).some((id) => keptIds.has(id)),
  );
}

function listLeafValues(value) {
  const isContainer = typeof value === "object" && value !== null;
  return isContainer ? Object.values(value).flatMap(listLeafValues) : [value];
}

/**
 * The clientIds that `change` builds on: the last pending change to the same
 * record, and the pending creation of every record that it names.
 */
export function findDependencies(change, shownChanges) {
  const { entity, payload } = change;
  const namedIds = new Set(listLeafValues(payload));
  const creations = shownChanges.filter(({ createdIds }) =>
    createdIds.some((id) => namedIds.has(id)),
  );
  const previous = shownChanges.findLast(
    (other) =>
      payload.id && other.entity === entity && other.payload.id === payload.id,
  );
  return [...creations, previous]
    .filter(Boolean)
    .map(({ clientId }) => clientId);
}

export function listCreatedIds({ records = {} }, view) {
  // The other kinds have the ids of the records that they are about.
  return [...RECORD_KINDS, "movements"].flatMap((kind) =>
    (records[kind] ?? [])
      .map(({ id }) => id)
      .filter((id) => !view.get(kind, id)),
  );
}
