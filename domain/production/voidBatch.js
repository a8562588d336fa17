import { z } from "zod";
import { RecordSet } from "../records/RecordSet.js";
import { idSchema } from "../values/schemas.js";
import {
  addBatchEvent,
  describeBatch,
  EMPTY_BATCH,
  requireBatch,
} from "./batch.js";
import { logGreen, readLots } from "./greenLog.js";
import { drawStock } from "./packing.js";
import { readForRedraw, releaseDraws } from "./redraw.js";
import { batchNoteSchema } from "./roastWeights.js";

/** Reverses a batch that was entered by mistake. It keeps its number and history. */
export const voidBatch = {
  name: "voidBatch",
  method: "POST",
  path: "/batches/:id/void",
  entity: "roastedStock",
  op: "action",
  input: z.object({ id: idSchema, note: batchNoteSchema }),
  async read(source, { id }) {
    const batch = await readForRedraw(source, id);
    if (batch) await readLots(source, batch.inputs);
  },
  apply(context) {
    const { records, input, roastery } = context;
    const previous = requireBatch(records, input.id);
    const overlay = new RecordSet(records);
    const orderIds = releaseDraws(overlay, input.id, previous.draws);
    const batch = addBatchEvent(
      { ...previous, ...EMPTY_BATCH },
      { event: "voided", kg: previous.roastedKg },
      context,
    );
    overlay.put("roastedStock", batch);
    for (const orderId of orderIds) drawStock(overlay, orderId, roastery);

    const note = `Voided ${describeBatch(records, input.id)}`;
    logGreen(overlay, { previous, batch, note }, context);
    return overlay.toDelta();
  },
  describe: ({ input, records }) => `Void ${describeBatch(records, input.id)}`,
};
