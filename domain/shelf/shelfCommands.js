import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { Big } from "../values/decimal.js";
import { getLooseKg } from "./bags.js";
import { describeBatch, requireBatch } from "./batch.js";
import { defineBatchCommand, isLate, logMovement } from "./batchCommand.js";
import { batchWeightSchema, countedKgSchema } from "./batchSchemas.js";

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
