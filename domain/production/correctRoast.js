import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { RecordSet } from "../records/RecordSet.js";
import { idSchema } from "../values/schemas.js";
import { describeBatch, requireBatch } from "./batch.js";
import { logGreen, readLots } from "./greenLog.js";
import { readForRevision, reviseBatch } from "./reviseBatch.js";
import { assertTimeOnDate, getCorrectedRoastTime } from "./roastTime.js";
import { buildRoastWeights, ROAST_FIELDS } from "./roastWeights.js";

/** Fields that are left out stay, so two corrections of different fields both apply. */
export const correctRoast = {
  name: "correctRoast",
  method: "POST",
  path: "/batches/:id/correct-roast",
  entity: "roastedStock",
  op: "action",
  input: z
    .object({ id: idSchema, ...ROAST_FIELDS })
    .partial({ inputs: true, roastedKg: true }),
  async read(source, input) {
    const batch = await readForRevision(source, input);
    const { inputs = [] } = input;
    if (batch) await readLots(source, [...batch.inputs, ...inputs]);
  },
  apply(context) {
    const { records, input } = context;
    const previous = requireBatch(records, input.id);
    if (previous.greenKg === null) {
      throw new Refusal(
        "opening_batch",
        "An opening batch has no green weight to correct",
      );
    }
    assertTimeOnDate(input.roastDate ?? previous.roastDate, context);
    const overlay = new RecordSet(records);
    const roastedAt = getCorrectedRoastTime(previous, input, context);
    const { inputs = previous.inputs, roastedKg = previous.roastedKg } = input;
    const batch = reviseBatch(
      overlay,
      previous,
      { ...buildRoastWeights({ inputs, roastedKg }), roastedAt },
      context,
    );
    const note = `Correction of ${describeBatch(records, input.id)}`;
    logGreen(overlay, { previous, batch, note }, context);
    return overlay.toDelta();
  },
  describe: ({ input, records }) =>
    `Correct the roast of ${describeBatch(records, input.id)}`,
};
