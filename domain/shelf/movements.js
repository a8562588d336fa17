import { deriveId } from "../values/ids.js";

/**
 * A command changes the shelf only by adding movements to its delta.
 *
 * - "entry", "count", "writeOff", "hold", "release": about `batchId`, with `kg`.
 *   One whose `kg` is null is void
 * - "mix": the same, for the `kg` that went into the batch `blendId`
 * - "bag", "bagOpening", "bagCount", "bagWriteOff": the same, for `kg` in whole `bag`s
 * - "pack", "return": about the `orderId`'s weight of `productId`. A pack has
 *   `lines`, the `statements` of its packer, and the roast date `freshFrom`.
 *   The `lines` of a return are those that stay out, in the batches they had
 *
 * `shelfIds` are the shelves that it can touch, and `undo` is the ledger's own.
 */
export function createMovement(fields, { clientId, actor, at }) {
  const { type, batchId = null, orderId = null, productId } = fields;
  const id = deriveId(clientId, `${type}:${batchId ?? orderId}:${productId}`);
  return {
    originalId: id,
    shelfIds: [productId],
    at,
    batchId,
    orderId,
    kg: null,
    bag: null,
    blendId: null,
    isHeld: false,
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

/** `keyName` is "batchId" or "orderId". */
export const listMovements = (records, keyName, id) =>
  records
    .findBy("movements", keyName, id)
    .filter(({ isSuperseded }) => !isSuperseded);
