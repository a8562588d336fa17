import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { Refusal } from "../changes/Refusal.js";
import { MAX_ADJUSTMENT_KG } from "../limits.js";
import { pickCurrentFields } from "../records/editTimes.js";
import { Big } from "../values/decimal.js";
import { addKg, subtractKg } from "../values/kg.js";
import { createKgSchema, idSchema } from "../values/schemas.js";
import { getLooseKg } from "./bags.js";
import { describeBatch, requireBatch } from "./batch.js";
import { BATCH_COMMAND, isLate, logMovement } from "./batchCommand.js";
import { batchNoteSchema } from "./batchSchemas.js";
import { listMovements, supersedeMovement } from "./movements.js";

const inputSchema = z.object({ id: idSchema, note: batchNoteSchema });

const createWeightSchema = (min) =>
  createKgSchema("Weight", { min, max: MAX_ADJUSTMENT_KG });

const createApply = (movement) => (context) =>
  logMovement(
    requireBatch(context.records, context.input.id),
    { ...movement, kg: context.input.kg },
    context,
  );

export const countBatch = {
  ...BATCH_COMMAND,
  name: "countBatch",
  path: "/batches/:id/counts",
  input: inputSchema.extend({ kg: createWeightSchema(0) }),
  apply: createApply({ type: "count", event: "counted" }),
  describe: ({ input, records, format }) =>
    `Set ${describeBatch(records, input.id)} to ${format.formatWeight(input.kg)}`,
};

export const holdBatch = {
  ...BATCH_COMMAND,
  name: "holdBatch",
  path: "/batches/:id/hold",
  input: inputSchema,
  apply: createApply({ type: "hold", event: "held" }),
  describe: ({ input, records }) =>
    `Put ${describeBatch(records, input.id)} on hold`,
};

export const releaseBatch = {
  ...BATCH_COMMAND,
  name: "releaseBatch",
  path: "/batches/:id/release",
  input: inputSchema,
  apply: createApply({ type: "release", event: "released" }),
  describe: ({ input, records }) =>
    `Release ${describeBatch(records, input.id)}`,
};

export const writeOffBatch = {
  ...BATCH_COMMAND,
  name: "writeOffBatch",
  path: "/batches/:id/write-offs",
  input: inputSchema.extend({ kg: createWeightSchema(0.001) }),
  apply(context) {
    const { id, kg } = context.input;
    const batch = requireBatch(context.records, id);
    if (Big(kg).gt(getLooseKg(batch)) && !isLate(context, id)) {
      throw createFieldRefusal(
        "negative_stock",
        "kg",
        `The batch does not have that much ${batch.bags.length > 0 ? "outside its bags" : "left"}`,
      );
    }
    return logMovement(
      { ...batch, writtenOffKg: addKg(batch.writtenOffKg, kg) },
      { type: "writeOff", event: "writtenOff", kg },
      context,
    );
  },
  describe: ({ input, records, format }) =>
    `Write off ${format.formatWeight(input.kg)} of ${describeBatch(records, input.id)}`,
};

export const canCorrectEvent = ({ event, movementId }) =>
  movementId !== null && !["held", "released"].includes(event);

const getWrittenOffKg = ({ event, kg, isRemoved }) =>
  ["writtenOff", "bagsWrittenOff"].includes(event) && !isRemoved ? kg : 0;

/** `batch` with a new weight for its history `entry`. Null removes the entry. */
function correctEvent(batch, entry, kg) {
  const corrected = {
    ...entry,
    kg: kg ?? entry.kg,
    originalKg: entry.originalKg ?? entry.kg,
    isRemoved: kg === null,
  };
  const deltaKg = subtractKg(
    getWrittenOffKg(corrected),
    getWrittenOffKg(entry),
  );
  return {
    ...batch,
    writtenOffKg: addKg(batch.writtenOffKg, deltaKg),
    history: batch.history.map((other) =>
      other === entry ? corrected : other,
    ),
  };
}

/** Corrects a weighing, a write-off or an entry about bags, which keeps its time. A null `kg` voids it. */
export const correctShelfChange = {
  ...BATCH_COMMAND,
  name: "correctShelfChange",
  path: "/batches/:id/correct-movement",
  input: z.object({
    id: idSchema,
    movementId: idSchema,
    kg: createWeightSchema(0).nullable(),
  }),
  apply(context) {
    const { id, movementId, kg } = context.input;
    const batch = requireBatch(context.records, id);
    const entry = batch.history
      .filter(canCorrectEvent)
      .find((other) => other.movementId === movementId);
    if (!entry) {
      const message = "This weighing or write-off could not be found";
      throw new Refusal("not_found", message, { status: 404 });
    }
    if (entry.bag && kg !== null && !Big(kg).mod(entry.bag.unitKg).eq(0)) {
      throw createFieldRefusal("invalid_input", "kg", "Enter whole bags");
    }
    const { fields, editTimes } = pickCurrentFields(context, id, {
      [movementId]: kg,
    });
    if (!(movementId in fields)) return { records: { roastedStock: [batch] } };
    // A device has only the movements that have not synced.
    const movements = listMovements(context.records, "batchId", id)
      .filter(({ originalId }) => originalId === movementId)
      .flatMap((previous) => supersedeMovement(previous, { kg }, context));
    const roastedStock = [correctEvent(batch, entry, kg)];
    return { records: { roastedStock, movements, editTimes: [editTimes] } };
  },
  describe: ({ input, records }) =>
    `${input.kg === null ? "Remove" : "Correct"} an entry of ${describeBatch(records, input.id)}`,
};
