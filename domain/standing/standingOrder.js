import isDeepEqual from "fast-deep-equal";
import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { parseInput } from "../changes/parseInput.js";
import { Refusal } from "../changes/Refusal.js";
import { loadCustomer, resolveCustomer } from "../customers/resolveCustomer.js";
import {
  MAX_CODE_LENGTH,
  MAX_INTERVAL_WEEKS,
  MAX_NOTE_LENGTH,
  MAX_PAUSES,
  MAX_STANDING_LINES,
} from "../limits.js";
import { lineSchema } from "../orders/orderLines.js";
import { getProductLabel } from "../products/product.js";
import { pickCurrentFields } from "../records/editTimes.js";
import { requireRecord } from "../records/guards.js";
import { defineRecordCommands } from "../records/recordCommands.js";
import { RecordSet } from "../records/RecordSet.js";
import { getZonedDate } from "../values/dates.js";
import {
  createDateSchema,
  createIdSchema,
  createIntegerSchema,
  createListSchema,
  createNullableTextSchema,
} from "../values/schemas.js";
import { mergeLines, mergePauses } from "./mergeLists.js";
import { getLineKey } from "./standingDay.js";

const SCHEDULE_FIELDS = [
  "weekdays",
  "intervalWeeks",
  "startDate",
  "pauses",
  "isArchived",
];

export const usualLineSchema = lineSchema.pick({
  productId: true,
  qty: true,
  grind: true,
});

const usualLinesSchema = createListSchema(
  usualLineSchema,
  MAX_STANDING_LINES,
  `A standing order can have up to ${MAX_STANDING_LINES} lines`,
).refine(
  (lines) => lines.length > 0,
  "A standing order needs at least one line",
);

const weekdaysSchema = createListSchema(
  createIntegerSchema("A weekday", { min: 1, max: 7 }),
  7,
  "A week has 7 days",
).refine((weekdays) => weekdays.length > 0, "Choose at least one day");

const pauseSchema = z
  .object({
    from: createDateSchema("The first day"),
    to: createDateSchema("The last day").nullable().default(null),
  })
  .refine(({ from, to }) => to === null || from <= to, {
    path: ["to"],
    error: "The last day cannot be before the first day",
  });

const pausesSchema = createListSchema(
  pauseSchema,
  MAX_PAUSES,
  `A standing order can have up to ${MAX_PAUSES} pauses`,
);

const listsSchema = z.object({ lines: usualLinesSchema, pauses: pausesSchema });

function assertValidLines(records, lines) {
  const keys = lines.map(getLineKey);
  lines.forEach(({ productId }, index) => {
    const product = requireRecord(records, "products", productId);
    if (keys.indexOf(keys[index]) < index) {
      throw createFieldRefusal(
        "invalid_input",
        `lines.${index}.qty`,
        `${getProductLabel(product)} is listed twice with the same grind`,
      );
    }
  });
}

function finalizeRecord(edited, { records, roastery, at }, previous) {
  assertValidLines(records, edited.lines);
  const standingOrder = {
    ...edited,
    customerId: resolveCustomer(records, edited.customerId).id,
    weekdays: [...new Set(edited.weekdays)].sort(),
  };
  const isSameSchedule = SCHEDULE_FIELDS.every((field) =>
    isDeepEqual(standingOrder[field], previous?.[field]),
  );
  // A date before `scheduledOn` was never offered, so it was not missed.
  return isSameSchedule
    ? standingOrder
    : { ...standingOrder, scheduledOn: getZonedDate(at, roastery) };
}

const { create, update } = defineRecordCommands({
  name: "StandingOrder",
  kind: "standingOrders",
  path: "/standing-orders",
  fields: {
    customerId: createIdSchema("Choose a customer"),
    lines: usualLinesSchema,
    weekdays: weekdaysSchema.describe("1 is Monday, and 7 is Sunday"),
    intervalWeeks: createIntegerSchema("The number of weeks", {
      min: 1,
      max: MAX_INTERVAL_WEEKS,
    }).describe("Counted from the week of the first delivery"),
    startDate: createDateSchema("The start"),
    pauses: pausesSchema,
    poNumber: createNullableTextSchema("PO number", MAX_CODE_LENGTH),
    note: createNullableTextSchema("Note", MAX_NOTE_LENGTH),
    isArchived: z.boolean(),
  },
  defaults: {
    intervalWeeks: 1,
    pauses: [],
    poNumber: null,
    note: null,
    isArchived: false,
    days: {},
  },
  readReferences: (source, { customerId, lines = [] }) =>
    Promise.all([
      loadCustomer(source, customerId),
      source.load(
        "products",
        lines.map(({ productId }) => productId),
      ),
    ]),
  finalizeRecord,
  getLabel: ({ customerId }, records) =>
    `for ${records.get("customers", customerId)?.name ?? "a new customer"}`,
});

export const createStandingOrder = create;

/** Returns the `{lines, pauses}` of `stored` after an edit. `records` gets the edit times. */
function mergeLists(stored, { records, input, at }) {
  function recordEdit(key) {
    const edit = pickCurrentFields({ records, at }, stored.id, { [key]: true });
    records.put("editTimes", edit.editTimes);
    return key in edit.fields;
  }
  const mergeList = (mergeItems, storedList, edited, base = storedList) =>
    edited
      ? mergeItems({ base, edited, stored: storedList }, recordEdit)
      : storedList;

  const { lines, baseLines, pauses, basePauses } = input;
  const merged = {
    lines: mergeList(mergeLines, stored.lines, lines, baseLines),
    pauses: mergeList(mergePauses, stored.pauses, pauses, basePauses),
  };
  if (merged.lines.length === 0) {
    throw new Refusal(
      "no_lines_left",
      "A teammate has removed the other lines, so none would be left. Add a line, or archive the standing order.",
    );
  }
  return parseInput(listsSchema, merged);
}

/** Only the lines and pauses that differ from their base are edited, so two people's edits combine. */
export const updateStandingOrder = {
  ...update,
  input: update.input.extend({
    baseLines: usualLinesSchema
      .optional()
      .describe(
        "The lines that the edit started from, or else the stored ones",
      ),
    basePauses: pausesSchema.optional().describe("The same for the pauses"),
  }),
  apply(context) {
    const { lines, baseLines, pauses, basePauses, ...input } = context.input;
    assertValidLines(context.records, lines ?? []);
    const records = new RecordSet(context.records);
    records.applyDelta(update.apply({ ...context, input }));
    const stored = records.get("standingOrders", input.id);
    const lists = mergeLists(stored, { ...context, records });
    const merged = finalizeRecord({ ...stored, ...lists }, context, stored);
    records.put("standingOrders", merged);
    return { records: records.toDelta().records };
  },
};
