import { compareStrings } from "../values/collections.js";
import { deriveId } from "../values/ids.js";

/**
 * A command changes the shelf only by adding movements to its delta. `ownerId` is the
 * order or batch that the command is about, and `shelfIds` are the shelves it can touch.
 *
 * - "pack": `orderId` takes `lines` of `productId`, by `statements` and `freshFrom`
 * - "return": `orderId` gives back all of `productId` but the weight of `lines`
 * - "migrated": `kg` that 1.0.0 had already added to `batchId`
 * - The others are about `batchId`, with `kg` and, for whole bags, their `bag`. An
 *   "entry" is negative for a part of a blend. A null `kg` voids the movement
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
    kg: null,
    bag: null,
    lines: [],
    statements: [],
    freshFrom: null,
    ...fields,
    id,
    isSuperseded: false,
    undo: null,
    userId: actor.id,
    clientId,
  };
}

/** The movements that put `fields` in place of `previous`, if there is one. */
export function supersedeMovement(previous, fields, context) {
  const movement = createMovement({ ...previous, ...fields }, context);
  return previous
    ? [movement, { ...previous, isSuperseded: true }]
    : [movement];
}

/** In order of time. A device has only those that have not synced. */
export const listMovements = (records, ownerId) =>
  records
    .findBy("movements", "ownerId", ownerId)
    .filter(({ isSuperseded }) => !isSuperseded)
    .sort((left, right) => compareStrings(left.at, right.at));
