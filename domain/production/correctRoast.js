import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { applyAdjustments } from "../inventory/applyAdjustment.js";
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
import {
  listCorrectionIds,
  reviseCorrections,
} from "./shortfallCorrections.js";

/**
 * Logs the difference on each lot, so the original adjustments stay in the log.
 * A new date moves the whole usage, because a count may lie between the dates.
 */
function logCorrection(overlay, previous, batch, context) {
  const note = `Correction of ${describeBatch(overlay, batch.id)}`;
  const overlayContext = { ...context, records: overlay };
  const saveRecords = (records) => overlay.applyDelta({ records });
  const logEntries = (entries, at) =>
    saveRecords(applyAdjustments(entries, { ...overlayContext, at }));
  const { withdrawals, renewals } = reviseCorrections(
    overlay,
    previous,
    batch,
    note,
  );
  if (batch.roastedAt === previous.roastedAt) {
    const usage = calculateUsage(batch.inputs, previous.inputs);
    saveRecords(consumeGreen(batch, usage, note, overlayContext));
    logEntries(withdrawals, previous.roastedAt);
    return;
  }
  saveRecords(returnGreen(previous, note, overlayContext));
  logEntries(withdrawals, previous.roastedAt);
  logEntries(renewals, batch.roastedAt);
  saveRecords(consumeGreen(batch, batch.inputs, note, overlayContext));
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
    if (!batch) return;
    await Promise.all([
      source.load(
        "lots",
        [...input.inputs, ...batch.inputs].map(({ lotId }) => lotId),
      ),
      source.load(
        "adjustments",
        batch.inputs.flatMap(({ lotId }) => listCorrectionIds(batch, lotId)),
      ),
    ]);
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
