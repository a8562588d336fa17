import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { Refusal } from "../changes/Refusal.js";
import { pickCurrentFields } from "../records/editTimes.js";
import { Big } from "../values/decimal.js";
import { subtractKg } from "../values/kg.js";
import { idSchema } from "../values/schemas.js";
import { describeBatch, requireBatch } from "./batch.js";
import { defineBatchCommand } from "./batchCommand.js";
import { countedKgSchema } from "./batchSchemas.js";
import {
  createMovement,
  listMovements,
  supersedeMovement,
} from "./ledger/movements.js";

/** By correctable event, the type of movement that adds to it. */
const INCREMENT_TYPES = {
  counted: "entry",
  bagsCounted: "entry",
  writtenOff: "writeOff",
  bagsWrittenOff: "writeOff",
  bagged: "bag",
  bagsOpened: "unbag",
};

export const canCorrectEvent = ({ event, movementId }) =>
  Boolean(movementId) && event in INCREMENT_TYPES;

/** A device has no synced movement to supersede, so it applies the change in weight. */
function predictCorrection({ id: batchId, productId }, entry, kg, context) {
  const { event, movementId: ownerId, bag, at, isRemoved } = entry;
  const type = INCREMENT_TYPES[event];
  // Only the server knows what the books had before a count.
  if (type === "entry" && (isRemoved || kg === null)) return [];
  const changeKg = subtractKg(kg ?? 0, isRemoved ? 0 : entry.kg);
  const fields = { type, ownerId, batchId, productId, at, bag, kg: changeKg };
  return [createMovement(fields, context)];
}

function correctMovement(batch, entry, kg, context) {
  const previous = listMovements(context.records, batch.id).find(
    ({ originalId }) => originalId === entry.movementId,
  );
  return previous
    ? supersedeMovement(previous, { kg }, context)
    : predictCorrection(batch, entry, kg, context);
}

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
    const movements = correctMovement(batch, entry, kg, context);
    const roastedStock = [{ ...batch, history }];
    return { records: { roastedStock, movements, editTimes: [editTimes] } };
  },
  describe: ({ input, records }) =>
    `${input.kg === null ? "Remove" : "Correct"} an entry of ${describeBatch(records, input.id)}`,
});
