import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { MAX_ADJUSTMENT_KG, MAX_NOTE_LENGTH } from "../limits.js";
import { assertUnusedId, requireRecord } from "../records/guards.js";
import { Big, toKg } from "../values/decimal.js";
import {
  createKgSchema,
  createNullableTextSchema,
  idSchema,
} from "../values/schemas.js";

export const ADJUSTMENT_REASONS = [
  "receipt",
  "loss",
  "sample",
  "correction",
  "roast",
];

/**
 * The only way a lot's stock changes. Returns the changed `lot` and the
 * `adjustment` that logs it.
 */
export function applyAdjustment(lot, { id, deltaKg, reason, note }, context) {
  const onHandKg = Big(lot.onHandKg).plus(deltaKg);
  if (onHandKg.lt(0)) {
    const message = "Adjustment would make stock negative";
    throw new Refusal("negative_stock", message, {
      fields: { deltaKg: message },
    });
  }
  return {
    lot: { ...lot, onHandKg: toKg(onHandKg), version: lot.version + 1 },
    adjustment: {
      id,
      lotId: lot.id,
      deltaKg,
      reason,
      note,
      userId: context.actor.id,
      createdAt: context.at,
      clientId: context.clientId,
    },
  };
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
  }),
  read: (source, { id, lotId }) =>
    Promise.all([
      source.load("lots", [lotId]),
      source.load("adjustments", [id]),
    ]),
  apply(context) {
    const { records, input } = context;
    const previousLot = requireRecord(records, "lots", input.lotId);
    assertUnusedId(records, "adjustments", input.id);
    const { lot, adjustment } = applyAdjustment(previousLot, input, context);
    return { records: { lots: [lot], adjustments: [adjustment] } };
  },
  describe({ input, records, format }) {
    const code = records.get("lots", input.lotId)?.code ?? "a new lot";
    const delta = format.formatWeightDelta(input.deltaKg);
    return `Adjust ${code} by ${delta} (${input.reason})`;
  },
};
