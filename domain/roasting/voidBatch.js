import { Refusal } from "../changes/Refusal.js";
import {
  describeBatch,
  EMPTY_BALANCE,
  listBlends,
  requireBatch,
} from "../shelf/batch.js";
import { defineBatchCommand } from "../shelf/batchCommand.js";
import { reviseBatch } from "../shelf/saveBatch.js";
import { getCorrectionTime, readRoast } from "./correctRoast.js";
import { logGreen } from "./greenLog.js";

const VOIDED_FIELDS = {
  ...EMPTY_BALANCE,
  inputs: [],
  parts: [],
  greenKg: null,
  roastedKg: "0.000",
};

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
    assertNotMixed(records, input.id);
    const event = { event: "voided", kg: previous.roastedKg };
    const overlay = reviseBatch(previous, VOIDED_FIELDS, event, context);
    const batch = overlay.get("roastedStock", input.id);
    const note = `Voided ${describeBatch(records, input.id)}`;
    logGreen(overlay, { previous, batch, note }, context);
    return overlay.toDelta();
  },
  describe: ({ input, records }) => `Void ${describeBatch(records, input.id)}`,
});
