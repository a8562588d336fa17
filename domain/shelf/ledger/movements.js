import { sortBy } from "../../values/collections.js";
import { deriveId } from "../../values/ids.js";

/**
 * A command changes the shelf only by adding movements to its delta. `ownerId` is the
 * order or batch that the command is about, and `shelfIds` are the shelves it can touch.
 * A "pack" or "return" has an order's `lines` of the coffee `productId`. The others
 * have `kg` of `batchId`, and a `bag` if that is whole bags. A null `kg` voids one.
 */
export function createMovement(fields, { clientId, actor, at }) {
  const { type, batchId = null, orderId = null, productId } = fields;
  const id = deriveId(clientId, `${type}:${batchId ?? orderId}:${productId}`);
  return {
    originalId: id,
    ownerId: batchId ?? orderId,
    shelfIds: [productId],
    at,
    batchId,
    orderId,
    kg: "0.000",
    bag: null,
    lines: [],
    statements: [],
    freshFrom: null,
    note: null,
    ...fields,
    id,
    isSuperseded: false,
    userId: actor.id,
    clientId,
  };
}

/** The movements that put `fields` in place of `previous`, if there is one. */
export function supersedeMovement(previous, fields, context) {
  const superseded = previous ? [{ ...previous, isSuperseded: true }] : [];
  return [createMovement({ ...previous, ...fields }, context), ...superseded];
}

/** In order of time. A device has only those that have not synced. */
export function listMovements(records, ownerId) {
  const movements = records.findBy("movements", "ownerId", ownerId);
  return sortBy(movements, ({ at }) => at).filter((item) => !item.isSuperseded);
}
