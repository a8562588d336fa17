import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { MAX_ADJUSTMENT_KG } from "../limits.js";
import { RecordSet } from "../records/RecordSet.js";
import { Big, isPositive } from "../values/decimal.js";
import { createKgSchema, idSchema } from "../values/schemas.js";
import {
  addBatchEvent,
  describeBatch,
  isCountedAfter,
  isOverdrawn,
  reconcileWithCount,
  requireBatch,
  setCountedKg,
} from "./batch.js";
import { readForRedraw, redrawExcess } from "./redraw.js";
import { batchNoteSchema } from "./roastWeights.js";
import { addKg, getExcessKg, subtractKg, sumKg } from "./weights.js";

/** The draws after `at`, apart from those that drew on a later count's weight. */
function listAffectedDraws(batch, at) {
  const laterDraws = batch.draws.filter(({ packedAt }) => packedAt > at);
  return isCountedAfter(batch, at)
    ? laterDraws.filter(({ packedAt }) => isCountedAfter(batch, packedAt))
    : laterDraws;
}

/**
 * A change that syncs late may overdraw the batch in `updateBatch`. Orders that
 * were packed after the change then draw on other batches, before `finalizeBatch`.
 */
function defineShelfCommand({
  minKg,
  event,
  updateBatch,
  finalizeBatch,
  ...command
}) {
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
    read: (source, { id }) => readForRedraw(source, id),
    apply(context) {
      const { records, input, at, roastery } = context;
      const { id, kg } = input;
      const previous = requireBatch(records, id);
      const overlay = new RecordSet(records);
      overlay.put("roastedStock", updateBatch(previous, kg, at));
      redrawExcess(overlay, id, listAffectedDraws(previous, at), roastery);
      const batch = finalizeBatch(
        overlay.get("roastedStock", id),
        previous,
        at,
      );
      overlay.put("roastedStock", addBatchEvent(batch, { event, kg }, context));
      return overlay.toDelta();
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
    const onHandKg = subtractKg(addKg(kg, returnedSinceKg), removedSinceKg);
    const emptiedOn = isPositive(onHandKg) ? null : countedAt.slice(0, 10);
    return { ...setCountedKg(batch, onHandKg), emptiedOn };
  },
  finalizeBatch: (batch) => setCountedKg(batch, getExcessKg(batch.onHandKg, 0)),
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
    return {
      ...batch,
      onHandKg: subtractKg(batch.onHandKg, kg),
      writtenOffKg: addKg(batch.writtenOffKg, kg),
    };
  },
  finalizeBatch(batch, previous, writtenOffAt) {
    const isCountedLater = isCountedAfter(batch, writtenOffAt);
    const isExcessive = isCountedLater
      ? Big(batch.writtenOffKg).gt(batch.roastedKg)
      : isOverdrawn(batch);
    if (isExcessive) {
      throw createFieldRefusal(
        "negative_stock",
        "kg",
        "The batch does not have that much left",
      );
    }
    return isCountedLater ? setCountedKg(batch, previous.onHandKg) : batch;
  },
  describe: ({ input, records, format }) =>
    `Write off ${format.formatWeight(input.kg)} of ${describeBatch(records, input.id)}`,
});
