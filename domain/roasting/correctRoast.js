import { z } from "zod";
import { pickCurrentFields } from "../records/editTimes.js";
import { describeBatch, requireBatch } from "../shelf/batch.js";
import { defineBatchCommand, readBatch } from "../shelf/batchCommand.js";
import { correctBatch } from "../shelf/saveBatch.js";
import { getRoastChangeTime, logGreen, readLots } from "./greenLog.js";
import { getCorrectedTiming } from "./roastTime.js";
import { buildRoastWeights, ROAST_FIELDS } from "./roastWeights.js";

/** Loads a batch, the lots of its roast and of `inputs`. */
export async function readRoast(source, { id, inputs = [] }) {
  await readBatch(source, { id });
  const batch = source.get("roastedStock", id);
  if (batch) await readLots(source, [...batch.inputs, ...inputs]);
}

export function getCorrectionTime(records, { id, inputs = [] }) {
  const batch = records.get("roastedStock", id);
  return (
    batch &&
    getRoastChangeTime(records, batch.productId, [...batch.inputs, ...inputs])
  );
}

/** Fields that are left out stay, and for each field the later correction wins. */
export const correctRoast = defineBatchCommand({
  name: "correctRoast",
  path: "correct-roast",
  fields: {
    ...ROAST_FIELDS,
    inputs: ROAST_FIELDS.inputs.optional(),
    roastedKg: ROAST_FIELDS.roastedKg.optional(),
    isRejected: z.boolean().optional(),
  },
  read: readRoast,
  getLatestTime: getCorrectionTime,
  apply(context) {
    const { records, input } = context;
    const { id, inputs, roastedKg, isRejected } = input;
    const previous = requireBatch(records, id, "roasted");
    const edit = pickCurrentFields(context, id, {
      inputs,
      roastedKg,
      isRejected,
      timing: getCorrectedTiming(input, previous, context),
    });
    const { timing, ...edited } = edit.fields;
    const fields = {
      ...edited,
      ...timing,
      ...buildRoastWeights({ ...previous, ...edited }),
      stockedAt: timing?.roastedAt ?? previous.stockedAt,
    };
    const overlay = correctBatch(previous, { ...edit, fields }, context);
    const batch = overlay.get("roastedStock", id);
    const note = `Correction of ${describeBatch(records, id)}`;
    logGreen(overlay, { previous, batch, note }, context);
    return overlay.toDelta();
  },
  describe: ({ input, records }) =>
    `Correct the roast of ${describeBatch(records, input.id)}`,
});
