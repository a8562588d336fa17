import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { Refusal } from "../changes/Refusal.js";
import { pickCurrentFields } from "../records/editTimes.js";
import { Big } from "../values/decimal.js";
import { idSchema } from "../values/schemas.js";
import { getLooseKg } from "./bags.js";
import { describeBatch, requireBatch } from "./batch.js";
import { defineBatchCommand, isLate, logMovement } from "./batchCommand.js";
import { batchWeightSchema, createWeightSchema } from "./batchSchemas.js";
import { listMovements, supersedeMovement } from "./ledger/movements.js";

const countedKgSchema = createWeightSchema("Weight", 0);

export const countBatch = defineBatchCommand({
  name: "countBatch",
  path: "counts",
  fields: { kg: countedKgSchema },
  apply: (context) =>
    logMovement(
      { type: "count", event: "counted", kg: context.input.kg },
      context,
    ),
  describe: ({ input, records, format }) =>
    `Set ${describeBatch(records, input.id)} to ${format.formatWeight(input.kg)}`,
});

export const holdBatch = defineBatchCommand({
  name: "holdBatch",
  path: "hold",
  apply: (context) => logMovement({ type: "hold", event: "held" }, context),
  describe: ({ input, records }) =>
    `Put ${describeBatch(records, input.id)} on hold`,
});

export const releaseBatch = defineBatchCommand({
  name: "releaseBatch",
  path: "release",
  apply: (context) =>
    logMovement({ type: "release", event: "released" }, context),
  describe: ({ input, records }) =>
    `Release ${describeBatch(records, input.id)}`,
});

export const writeOffBatch = defineBatchCommand({
  name: "writeOffBatch",
  path: "write-offs",
  fields: { kg: batchWeightSchema },
  apply(context) {
    const { id, kg } = context.input;
    const batch = requireBatch(context.records, id);
    if (Big(kg).gt(getLooseKg(batch)) && !isLate(context, id)) {
      const message = `The batch does not have that much ${batch.bags.length > 0 ? "outside its bags" : "left"}`;
      throw createFieldRefusal("negative_stock", "kg", message);
    }
    return logMovement({ type: "writeOff", event: "writtenOff", kg }, context);
  },
  describe: ({ input, records, format }) =>
    `Write off ${format.formatWeight(input.kg)} of ${describeBatch(records, input.id)}`,
});

export const canCorrectEvent = ({ event, movementId }) =>
  Boolean(movementId) && !["held", "released"].includes(event);

/** Corrects a weighing, a write-off or an entry about bags, which keeps its time. A null `kg` voids it. */
export const correctShelfChange = defineBatchCommand({
  name: "correctShelfChange",
  path: "correct-movement",
  input: z.object({
    id: idSchema,
    movementId: idSchema,
    kg: countedKgSchema.nullable(),
  }),
  apply(context) {
    const { id, movementId, kg } = context.input;
    const batch = requireBatch(context.records, id);
    const entry = batch.history.find((item) => item.movementId === movementId);
    if (!entry || !canCorrectEvent(entry)) {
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
    const corrected = {
      ...entry,
      kg: kg ?? entry.kg,
      originalKg: entry.originalKg ?? entry.kg,
      isRemoved: kg === null,
    };
    const history = batch.history.map((item) =>
      item === entry ? corrected : item,
    );
    const movements = listMovements(context.records, id)
      .filter(({ originalId }) => originalId === movementId)
      .flatMap((previous) => supersedeMovement(previous, { kg }, context));
    const roastedStock = [{ ...batch, history }];
    return { records: { roastedStock, movements, editTimes: [editTimes] } };
  },
  describe: ({ input, records }) =>
    `${input.kg === null ? "Remove" : "Correct"} an entry of ${describeBatch(records, input.id)}`,
});
