import { z } from "zod";
import { pickCurrentFields } from "../records/editTimes.js";
import {
  assertBatchOrigin,
  describeBatch,
  requireBatch,
} from "../shelf/batch.js";
import { correctBatch, readBatch } from "../shelf/batchEntry.js";
import { idSchema } from "../values/schemas.js";
import { getRoastChangeTime, logGreen, readLots } from "./greenLog.js";
import { getCorrectedTiming } from "./roastTime.js";
import { buildRoastWeights, ROAST_FIELDS } from "./roastWeights.js";

/** Loads a batch, the lots of its roast and of `inputs`, and resolves to the batch. */
export async function readRoast(source, { id, inputs = [] }) {
  const batch = await readBatch(source, { id });
  if (batch) await readLots(source, [...batch.inputs, ...inputs]);
  return batch;
}

export function getCorrectionTime(records, { id, inputs = [] }) {
  const batch = records.get("roastedStock", id);
  return (
    batch &&
    getRoastChangeTime(records, batch.productId, [...batch.inputs, ...inputs])
  );
}

/** Fields that are left out stay, and for each field the later correction wins. */
export const correctRoast = {
  name: "correctRoast",
  method: "POST",
  path: "/batches/:id/correct-roast",
  entity: "roastedStock",
  op: "action",
  input: z
    .object({
      id: idSchema,
      ...ROAST_FIELDS,
      isRejected: z.boolean().optional(),
    })
    .partial({ inputs: true, roastedKg: true }),
  read: readRoast,
  getLatestTime: getCorrectionTime,
  apply(context) {
    const { records, input } = context;
    const { id, inputs, roastedKg, isRejected } = input;
    const previous = requireBatch(records, id);
    assertBatchOrigin(previous, "roasted");
    const edit = pickCurrentFields(context, id, {
      inputs,
      roastedKg,
      isRejected,
      timing: getCorrectedTiming(input, previous, context),
    });
    const { timing, ...fields } = edit.fields;
    const weights = buildRoastWeights({ ...previous, ...fields });
    const { batch, overlay } = correctBatch(
      previous,
      { ...fields, ...timing, ...weights },
      context,
    );
    overlay.put("editTimes", edit.editTimes);
    const note = `Correction of ${describeBatch(records, id)}`;
    logGreen(overlay, { previous, batch, note }, context);
    return overlay.toDelta();
  },
  describe: ({ input, records }) =>
    `Correct the roast of ${describeBatch(records, input.id)}`,
};
