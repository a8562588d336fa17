import { STORED_KINDS } from "@drumside/domain/records/kinds.js";

const createIdSets = () =>
  Object.fromEntries(STORED_KINDS.map((kind) => [kind, new Set()]));

/** A Set for each kind, with the ids of the records that `deltas` write or remove. */
export function collectIds(deltas, idsByKind = createIdSets()) {
  for (const { records = {}, removed = {} } of deltas) {
    // A newer server can send kinds that this app does not know.
    for (const [kind, list] of Object.entries(records)) {
      for (const { id } of list) idsByKind[kind]?.add(id);
    }
    for (const [kind, ids] of Object.entries(removed)) {
      for (const id of ids) idsByKind[kind]?.add(id);
    }
  }
  return idsByKind;
}
