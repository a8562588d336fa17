import { z } from "zod";
import { RecordSet } from "../records/RecordSet.js";
import { compareStrings } from "../values/collections.js";
import { idSchema } from "../values/schemas.js";
import { deallocateBatch } from "./allocations.js";
import {
  addBatchEvent,
  describeBatch,
  EMPTY_BATCH,
  requireBatch,
} from "./batch.js";
import { logGreenRevision, readForGreenRevision } from "./greenRevision.js";
import { drawStock } from "./packing.js";
import { readForRevision } from "./reviseBatch.js";
import { batchNoteSchema } from "./roastWeights.js";

/** Reverses a batch that was entered by mistake. It keeps its number and history. */
export const voidBatch = {
  name: "voidBatch",
  method: "POST",
  path: "/batches/:id/void",
  entity: "roastedStock",
  op: "action",
  input: z.object({ id: idSchema, note: batchNoteSchema }),
  async read(source, input) {
    const batch = await readForRevision(source, input);
    if (batch) await readForGreenRevision(source, batch, []);
  },
  apply(context) {
    const { records, input, roastery } = context;
    const previous = requireBatch(records, input.id);
    const overlay = new RecordSet(records);
    const orderIds = [...previous.draws]
      .sort((left, right) => compareStrings(left.packedAt, right.packedAt))
      .map(({ orderId }) => orderId)
      // A device may have pruned an order.
      .filter((orderId) => records.get("orders", orderId));

    for (const orderId of orderIds) deallocateBatch(overlay, orderId, input.id);
    const batch = addBatchEvent(
      { ...previous, ...EMPTY_BATCH },
      { event: "voided", kg: previous.roastedKg },
      context,
    );
    overlay.put("roastedStock", batch);
    for (const orderId of orderIds) drawStock(overlay, orderId, roastery);

    const note = `Voided ${describeBatch(records, input.id)}`;
    logGreenRevision(overlay, { previous, batch, note }, context);
    return overlay.toDelta();
  },
  describe: ({ input, records }) => `Void ${describeBatch(records, input.id)}`,
};
