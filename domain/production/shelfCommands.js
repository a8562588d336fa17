import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { MAX_ADJUSTMENT_KG } from "../limits.js";
import { Big, isPositive } from "../values/decimal.js";
import { createKgSchema, idSchema } from "../values/schemas.js";
import {
  addBatchEvent,
  describeBatch,
  isCountedAfter,
  reconcileWithCount,
  requireBatch,
  setCountedKg,
} from "./batch.js";
import { batchNoteSchema } from "./roastWeights.js";
import { addKg, getExcessKg, subtractKg, sumKg } from "./weights.js";

function defineShelfCommand({ minKg, event, updateBatch, ...command }) {
  return {
    ...command,
    method: "POST",
    entity: "roastedStock",
    op: "action",
    input: z.object({
      id: idSchema,
      kg: createKgSchema("Weight", { min: minKg, max: MAX_ADJUSTMENT_KG }),
      note: batchNoteSchema,
    }),
    read: (source, { id }) => source.load("roastedStock", [id]),
    apply(context) {
      const { id, kg } = context.input;
      const previous = requireBatch(context.records, id);
      const batch = updateBatch(previous, kg, context.at);
      return {
        records: {
          roastedStock: [addBatchEvent(batch, { event, kg }, context)],
        },
      };
    },
  };
}

/** A count that syncs late keeps what was packed, written off or returned after it. */
export const countBatch = defineShelfCommand({
  name: "countBatch",
  path: "/batches/:id/counts",
  event: "counted",
  minKg: 0,
  updateBatch(batch, kg, countedAt) {
    if (isCountedAfter(batch, countedAt)) return batch;
    const removedSinceKg = sumKg([
      ...batch.draws.filter(({ packedAt }) => packedAt > countedAt),
      ...batch.history.filter(
        ({ event, at }) => event === "writtenOff" && at > countedAt,
      ),
    ]);
    const returnedSinceKg = sumKg(
      batch.history.filter(
        ({ event, packedAt, at }) =>
          event === "returned" && packedAt <= countedAt && at > countedAt,
      ),
    );
    const onHandKg = getExcessKg(addKg(kg, returnedSinceKg), removedSinceKg);
    const emptiedOn = isPositive(onHandKg) ? null : countedAt.slice(0, 10);
    return { ...setCountedKg(batch, onHandKg), emptiedOn };
  },
  describe: ({ input, records, format }) =>
    `Set ${describeBatch(records, input.id)} to ${format.formatWeight(input.kg)}`,
});

export const writeOffBatch = defineShelfCommand({
  name: "writeOffBatch",
  path: "/batches/:id/write-offs",
  event: "writtenOff",
  minKg: 0.001,
  updateBatch(previous, kg, writtenOffAt) {
    const batch = reconcileWithCount(previous, kg, writtenOffAt);
    if (Big(kg).gt(batch.onHandKg)) {
      throw createFieldRefusal(
        "negative_stock",
        "kg",
        "The batch does not have that much left",
      );
    }
    return {
      ...batch,
      onHandKg: subtractKg(batch.onHandKg, kg),
      writtenOffKg: addKg(batch.writtenOffKg, kg),
    };
  },
  describe: ({ input, records, format }) =>
    `Write off ${format.formatWeight(input.kg)} of ${describeBatch(records, input.id)}`,
});
