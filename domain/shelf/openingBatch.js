import { pickCurrentFields } from "../records/editTimes.js";
import { describeBatch, requireBatch } from "./batch.js";
import {
  createBatch,
  defineBatchCommand,
  defineNewBatchCommand,
} from "./batchCommand.js";
import {
  assertNotInFuture,
  roastDateSchema,
  roastedKgSchema,
} from "./batchSchemas.js";
import { correctBatch } from "./saveBatch.js";

/** The weight is on the shelf now, so it uses no green and fills no earlier order. */
export const createOpeningBatch = defineNewBatchCommand({
  name: "createOpeningBatch",
  path: "/batches",
  fields: { roastedKg: roastedKgSchema, roastDate: roastDateSchema },
  apply(context) {
    const { roastDate, roastedKg } = context.input;
    assertNotInFuture(roastDate, context);
    return createBatch({ roastDate, roastedKg }, context);
  },
  describe({ input, records, format }) {
    const name = records.get("products", input.productId)?.name ?? "coffee";
    return `Add ${format.formatWeight(input.roastedKg)} of ${name} to the shelf`;
  },
});

export const correctOpeningBatch = defineBatchCommand({
  name: "correctOpeningBatch",
  path: "correct-opening",
  fields: {
    roastedKg: roastedKgSchema.optional(),
    roastDate: roastDateSchema.optional(),
  },
  apply(context) {
    const { id, roastedKg, roastDate } = context.input;
    const previous = requireBatch(context.records, id, "opened");
    assertNotInFuture(roastDate, context);
    const edit = pickCurrentFields(context, id, { roastedKg, roastDate });
    return correctBatch(previous, edit, context).toDelta();
  },
  describe: ({ input, records }) =>
    `Correct ${describeBatch(records, input.id)}`,
});
