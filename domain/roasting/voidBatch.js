import { Refusal } from "../changes/Refusal.js";
import {
  addBatchEvent,
  describeBatch,
  EMPTY_BALANCE,
  listBlends,
  requireBatch,
} from "../shelf/batch.js";
import { defineBatchCommand } from "../shelf/batchCommand.js";
import { createMovement } from "../shelf/movements.js";
import { saveBatch } from "../shelf/saveBatch.js";
import { getEarlierTime } from "../values/dates.js";
import { getCorrectionTime, readRoast } from "./correctRoast.js";
import { logGreen } from "./greenLog.js";

const NO_WEIGHTS = { inputs: [], parts: [], greenKg: null, roastedKg: "0.000" };

/** A blend would lose its way back to the green lots. */
function assertNotMixed(records, batchId) {
  const [blend] = listBlends(records, batchId);
  if (blend) {
    const message = `This batch is part of ${describeBatch(records, blend.id)}. Correct or void that blend first`;
    throw new Refusal("batch_in_blend", message);
  }
}

/** Reverses a batch that was entered by mistake. It keeps its number and history. */
export const voidBatch = defineBatchCommand({
  name: "voidBatch",
  path: "void",
  read: readRoast,
  getLatestTime: getCorrectionTime,
  apply(context) {
    const { records, input } = context;
    const previous = requireBatch(records, input.id);
    const { id: batchId, productId, stockedAt, firstStatedAt } = previous;
    assertNotMixed(records, batchId);
    const batch = addBatchEvent(
      { ...previous, ...EMPTY_BALANCE, ...NO_WEIGHTS },
      { event: "voided", kg: previous.roastedKg },
      context,
    );
    const overlay = saveBatch(batch, previous, context);
    // The replay must reach every order that named the batch.
    const at = getEarlierTime(firstStatedAt ?? stockedAt, stockedAt);
    const fields = { type: "void", batchId, productId, at };
    overlay.put("movements", createMovement(fields, context));
    const note = `Voided ${describeBatch(records, batchId)}`;
    logGreen(overlay, { previous, batch, note }, context);
    return overlay.toDelta();
  },
  describe: ({ input, records }) => `Void ${describeBatch(records, input.id)}`,
});
