import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { Refusal } from "../changes/Refusal.js";
import {
  findCostEvent,
  putCostEvent,
  updateCosts,
} from "../costing/lotCost.js";
import { MAX_ADJUSTMENT_KG } from "../limits.js";
import {
  getLatestEditTime,
  pickCurrentFields,
  readEditTimes,
} from "../records/editTimes.js";
import { requireRecord } from "../records/guards.js";
import { RecordSet } from "../records/RecordSet.js";
import { isPositive } from "../values/decimal.js";
import { deriveId } from "../values/ids.js";
import { subtractKg } from "../values/kg.js";
import { createKgSchema, idSchema } from "../values/schemas.js";
import {
  addCostEvent,
  assertFreightHasPrice,
  PRICE_FIELDS,
} from "./receipts.js";
import { bookAdjustment } from "./shortfalls.js";
import { readStockLog } from "./stockHistory.js";

/** Whether `adjustment` is a delivery, and not a row that corrects one. */
export const isCorrectableReceipt = ({ reason, deltaKg, correctsId }) =>
  reason === "receipt" && isPositive(deltaKg) && correctsId === null;

/** A receipt that was booked without a price becomes a cost event first. */
function resolveCostEvent(overlay, { lotId, eventId }) {
  const lot = overlay.get("lots", lotId);
  if (findCostEvent(lot, eventId)) return findCostEvent(lot, eventId);
  const receipt = overlay.get("adjustments", eventId);
  if (receipt?.lotId !== lotId || !isCorrectableReceipt(receipt)) {
    const message = "This receipt could not be found";
    throw new Refusal("not_found", message, { status: 404 });
  }
  const { createdAt: at, deltaKg: kg } = receipt;
  const fields = { id: eventId, type: "receipt", at, kg };
  overlay.put("lots", addCostEvent(overlay, lot, fields));
  return findCostEvent(overlay.get("lots", lotId), eventId);
}

/** Gives a receipt's cost `event` the weight `kg`, as of the receipt's own time. */
export function changeReceiptWeight(overlay, { lotId, event, kg }, context) {
  const entry = {
    id: deriveId(context.clientId, "receipt-weight"),
    lotId,
    deltaKg: subtractKg(kg, event.kg),
    reason: "receipt",
    note: "Corrects the weight of a receipt",
    correctsId: event.id,
    at: event.at,
  };
  bookAdjustment(overlay, entry, context);
  const lot = overlay.get("lots", lotId);
  overlay.put("lots", putCostEvent(lot, { ...event, kg }));
}

/** Returns the price that was replaced. */
function correctEvent(overlay, { kg, ...price }, context) {
  const { lotId, eventId } = context.input;
  const previous = resolveCostEvent(overlay, context.input);
  const event = { ...previous, ...price };
  if (event.type !== "receipt") assertNoDelivery({ kg, ...price });
  assertFreightHasPrice(event);
  overlay.put("lots", putCostEvent(overlay.get("lots", lotId), event));
  const receipt = overlay.get("adjustments", eventId);
  if (receipt) overlay.put("adjustments", { ...receipt, ...price });
  if (kg) changeReceiptWeight(overlay, { lotId, event, kg }, context);
  return previous.costPerKg;
}

function assertNoDelivery({ kg, freight }) {
  if (kg || freight) {
    const message = "Only a receipt has a weight and freight to correct";
    throw createFieldRefusal("invalid_input", kg ? "kg" : "freight", message);
  }
}

/** Returns the cost that was replaced. */
function correctOpeningCost(overlay, fields, { input }) {
  assertNoDelivery(fields);
  const lot = overlay.get("lots", input.lotId);
  const { costPerKg: openingCostPerKg = lot.openingCostPerKg } = fields;
  overlay.put("lots", updateCosts(lot, { openingCostPerKg }));
  return lot.openingCostPerKg;
}

/** The fields of the input that no later correction has replaced. */
function pickCorrectedFields(context) {
  const { lotId, eventId, ...editedFields } = context.input;
  const prefix = `${eventId ?? "opening"}:`;
  const keyedFields = Object.entries(editedFields).map(([name, value]) => [
    prefix + name,
    value,
  ]);
  const edit = pickCurrentFields(
    context,
    lotId,
    Object.fromEntries(keyedFields),
  );
  const fields = Object.entries(edit.fields).map(([key, value]) => [
    key.slice(prefix.length),
    value,
  ]);
  return { fields: Object.fromEntries(fields), editTimes: edit.editTimes };
}

/**
 * Leaves the lot as if the receipt or revaluation `eventId`, or without one the
 * opening cost, had been typed right. Fields that are left out stay.
 */
export const correctCost = {
  name: "correctCost",
  method: "POST",
  path: "/lots/:lotId/cost-corrections",
  entity: "lots",
  op: "update",
  requiresClientId: true,
  input: z.object({
    lotId: idSchema,
    eventId: idSchema.nullable().default(null),
    ...PRICE_FIELDS,
    kg: createKgSchema("Weight", { max: MAX_ADJUSTMENT_KG }).optional(),
  }),
  async read(source, { lotId, eventId }) {
    const [[receipt]] = await Promise.all([
      source.load("adjustments", [eventId]),
      source.load("lots", [lotId]),
      readEditTimes(source, lotId),
    ]);
    if (receipt) await readStockLog(source, lotId, [receipt.createdAt]);
  },
  getLatestTime: (records, { lotId }) => getLatestEditTime(records, lotId),
  apply(context) {
    const { records, input, actor, at } = context;
    const { lotId, eventId } = input;
    const overlay = new RecordSet(records);
    overlay.put("lots", requireRecord(records, "lots", lotId));
    const { fields, editTimes } = pickCorrectedFields(context);
    overlay.put("editTimes", editTimes);
    const correct = eventId ? correctEvent : correctOpeningCost;
    const previousCostPerKg = correct(overlay, fields, context);

    const lot = overlay.get("lots", lotId);
    const isRepriced =
      "costPerKg" in fields && fields.costPerKg !== previousCostPerKg;
    const correction = { eventId, previousCostPerKg, userId: actor.id, at };
    overlay.put("lots", {
      ...lot,
      costCorrections: lot.costCorrections.concat(isRepriced ? correction : []),
      version: lot.version + 1,
    });
    return { records: overlay.toDelta().records };
  },
  describe({ input, records }) {
    const code = records.get("lots", input.lotId)?.code ?? "a new lot";
    return `Correct ${input.eventId ? "a receipt" : "the opening cost"} of ${code}`;
  },
};
