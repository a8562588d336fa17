import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { RecordSet } from "../records/RecordSet.js";
import {
  addBatchEvent,
  describeBatch,
  EMPTY_BALANCE,
  requireBatch,
} from "../shelf/batch.js";
import { supersedeEntry } from "../shelf/batchEntry.js";
import { batchNoteSchema } from "../shelf/batchSchemas.js";
import { moveParts } from "../shelf/blendParts.js";
import {
  findPack,
  readOrderStock,
  restateOrder,
} from "../shelf/orderMovements.js";
import { getEarlierTime } from "../values/dates.js";
import { idSchema } from "../values/schemas.js";
import { getCorrectionTime, readRoast } from "./correctRoast.js";
import { logGreen } from "./greenLog.js";

const NO_WEIGHTS = {
  ...EMPTY_BALANCE,
  inputs: [],
  parts: [],
  greenKg: null,
  roastedKg: "0.000",
  writtenOffKg: "0.000",
};

/** Movements for the batch's orders that are older than the ledger, so that they draw again. */
function listMissingPacks(batch, context) {
  const { records } = context;
  return batch.draws
    .flatMap(({ orderId }) => records.get("orders", orderId) ?? [])
    .flatMap((order) => {
      const { productId } = order.allocations.find(
        ({ batchId }) => batchId === batch.id,
      );
      if (findPack(records, order, productId)) return [];
      return restateOrder(order, productId, [], context).movements;
    });
}

/** A blend would lose its way back to the green lots. */
function assertNotMixed(records, { blends: [blend] }) {
  if (blend) {
    throw new Refusal(
      "batch_in_blend",
      `This batch is part of ${describeBatch(records, blend.batchId)}. Correct or void that blend first`,
    );
  }
}

/** Reverses a batch that was entered by mistake. It keeps its number and history. */
export const voidBatch = {
  name: "voidBatch",
  method: "POST",
  path: "/batches/:id/void",
  entity: "roastedStock",
  op: "action",
  input: z.object({ id: idSchema, note: batchNoteSchema }),
  async read(source, input) {
    const { draws = [] } = (await readRoast(source, input)) ?? {};
    const orderIds = draws.map(({ orderId }) => orderId);
    const orders = await source.load("orders", orderIds);
    await Promise.all(orders.map((order) => readOrderStock(source, order)));
  },
  getLatestTime: getCorrectionTime,
  apply(context) {
    const { records, input } = context;
    const previous = requireBatch(records, input.id);
    assertNotMixed(records, previous);
    const { stockedAt, firstStatedAt, roastedKg } = previous;
    const batch = addBatchEvent(
      { ...previous, ...NO_WEIGHTS },
      { event: "voided", kg: roastedKg },
      context,
    );
    // The replay must reach every order that named the batch.
    const at = getEarlierTime(firstStatedAt ?? stockedAt, stockedAt);
    const movements = [
      ...supersedeEntry(batch, { kg: null, at }, context),
      ...listMissingPacks(previous, context),
    ];

    const overlay = new RecordSet(records);
    overlay.applyDelta({ records: { roastedStock: [batch], movements } });
    overlay.applyDelta({ records: moveParts(batch, previous.parts, context) });
    const note = `Voided ${describeBatch(records, input.id)}`;
    logGreen(overlay, { previous, batch, note }, context);
    return overlay.toDelta();
  },
  describe: ({ input, records }) => `Void ${describeBatch(records, input.id)}`,
};
