import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { requireRecord } from "../records/guards.js";
import { RecordSet } from "../records/RecordSet.js";
import { idSchema } from "../values/schemas.js";
import { describeBatch } from "./batch.js";
import { readForRevision, reviseBatch } from "./reviseBatch.js";
import {
  buildRoastWeights,
  calculateUsage,
  consumeGreen,
  getCorrectedRoastTime,
  returnGreen,
  ROAST_FIELDS,
} from "./roastWeights.js";

/**
 * Logs the difference on each lot, so the original adjustments stay in the log.
 * A new date moves the whole usage, because a count may lie between the dates.
 */
function logCorrection(overlay, previous, batch, context) {
  const note = `Correction of ${describeBatch(overlay, batch.id)}`;
  const overlayContext = { ...context, records: overlay };
  const isRedated = batch.roastedAt !== previous.roastedAt;
  if (isRedated) {
    overlay.applyDelta({
      records: returnGreen(previous, note, overlayContext),
    });
  }
  const usage = calculateUsage(batch.inputs, isRedated ? [] : previous.inputs);
  overlay.applyDelta({
    records: consumeGreen(batch, usage, note, overlayContext),
  });
}

export const correctRoast = {
  name: "correctRoast",
  method: "POST",
  path: "/batches/:id/correct-roast",
  entity: "roastedStock",
  op: "action",
  input: z.object({ id: idSchema, ...ROAST_FIELDS }),
  async read(source, input) {
    const batch = await readForRevision(source, input);
    const inputs = [...input.inputs, ...(batch?.inputs ?? [])];
    await source.load(
      "lots",
      inputs.map(({ lotId }) => lotId),
    );
  },
  apply(context) {
    const { records, input } = context;
    const previous = requireRecord(records, "roastedStock", input.id);
    if (previous.greenKg === null) {
      throw new Refusal(
        "opening_batch",
        "An opening batch has no green weight to correct",
      );
    }
    const overlay = new RecordSet(records);
    const roastedAt = getCorrectedRoastTime(previous, input.roastDate, context);
    const batch = reviseBatch(
      overlay,
      previous,
      { ...buildRoastWeights(input), roastedAt },
      context,
    );
    logCorrection(overlay, previous, batch, context);
    return overlay.toDelta();
  },
  describe: ({ input, records }) =>
    `Correct the roast of ${describeBatch(records, input.id)}`,
};
