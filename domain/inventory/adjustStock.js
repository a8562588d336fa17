import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { MAX_ADJUSTMENT_KG, MAX_NOTE_LENGTH } from "../limits.js";
import { assertUnusedId } from "../records/guards.js";
import { RecordSet } from "../records/RecordSet.js";
import { getEarlierTime } from "../values/dates.js";
import { isPositive } from "../values/decimal.js";
import {
  createKgSchema,
  createNullableTextSchema,
  idSchema,
  timestampSchema,
} from "../values/schemas.js";
import { bookReceipt, PRICE_FIELDS } from "./receipts.js";
import { bookAdjustment } from "./shortfalls.js";
import { getStockChangeTime, readStockLog } from "./stockHistory.js";

export const ADJUSTMENT_REASONS = [
  "receipt",
  "loss",
  "sample",
  "correction",
  "roast",
];

/** The direction in which each reason moves stock. A correction has none. */
export const USUAL_DIRECTIONS = {
  receipt: "add",
  loss: "remove",
  sample: "remove",
  roast: "remove",
};

const hasPrice = ({ costPerKg, freight }) => Boolean(costPerKg || freight);

function assertPriceAllowed(input) {
  const isDelivery = input.reason === "receipt" && isPositive(input.deltaKg);
  if (hasPrice(input) && !isDelivery) {
    throw createFieldRefusal(
      "invalid_input",
      "costPerKg",
      "Only a receipt that adds stock has a price",
    );
  }
}

export const adjustStock = {
  name: "adjustStock",
  method: "POST",
  path: "/lots/:lotId/adjustments",
  entity: "adjustments",
  op: "create",
  requiresClientId: true,
  input: z.object({
    id: idSchema.optional(),
    lotId: idSchema,
    deltaKg: createKgSchema("Amount", {
      min: -MAX_ADJUSTMENT_KG,
      max: MAX_ADJUSTMENT_KG,
    }).refine((deltaKg) => deltaKg !== "0.000", "Amount cannot be 0"),
    reason: z.enum(ADJUSTMENT_REASONS, "Choose a reason"),
    note: createNullableTextSchema("Note", MAX_NOTE_LENGTH).default(null),
    // When the stock changed, if that was before the write.
    occurredAt: timestampSchema.optional(),
    ...PRICE_FIELDS,
  }),
  read: (source, { id, lotId, occurredAt, ...price }, { earliestAt }) =>
    Promise.all([
      source.load("lots", [lotId]),
      source.load("adjustments", [id]),
      hasPrice(price) && readStockLog(source, lotId, [earliestAt, occurredAt]),
    ]),
  getLatestTime: getStockChangeTime,
  apply(context) {
    const { records, input } = context;
    assertUnusedId(records, "adjustments", input.id);
    assertPriceAllowed(input);
    const at = getEarlierTime(input.occurredAt ?? context.at, context.at);
    const overlay = new RecordSet(records);
    const bookEntry = hasPrice(input) ? bookReceipt : bookAdjustment;
    bookEntry(overlay, { ...input, at }, context);
    return { records: overlay.toDelta().records };
  },
  describe({ input, records, format }) {
    const code = records.get("lots", input.lotId)?.code ?? "a new lot";
    const delta = format.formatWeightDelta(input.deltaKg);
    return `Adjust ${code} by ${delta} (${input.reason})`;
  },
};
