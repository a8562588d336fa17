import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { normalizeCode } from "../codes/normalizeCode.js";
import { findCostEvent } from "../costing/lotCost.js";
import { changeReceiptWeight, correctCost } from "../inventory/correctCost.js";
import { createLot } from "../inventory/lot.js";
import { bookReceipt, PRICE_FIELDS } from "../inventory/receipts.js";
import { getStockChangeTime, readStockLog } from "../inventory/stockHistory.js";
import { MAX_ADJUSTMENT_KG, MAX_CODE_LENGTH } from "../limits.js";
import { requireRecord } from "../records/guards.js";
import { RecordSet } from "../records/RecordSet.js";
import { getEarlierTime, getZonedDate } from "../values/dates.js";
import { isEqualDecimal } from "../values/decimal.js";
import { deriveId } from "../values/ids.js";
import {
  createIdSchema,
  createKgSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from "../values/schemas.js";
import {
  assertBagsLeft,
  buildCallOff,
  describeBags,
  describeCallOff,
  readCallOff,
} from "./callOff.js";
import { createBagCountSchema } from "./contract.js";

/** The cost event of a received call-off, which has its weight, price and time. */
export function findReceipt(records, { lotId, receiptId }) {
  const lot = records.get("lots", lotId);
  return lot && findCostEvent(lot, receiptId);
}

/**
 * `{lotId}` of the lot that a delivery goes into, with the `code` that it has if
 * it must be created. Every phone derives the same id for that.
 */
function resolveTarget(contract, { lotId, lotCode }) {
  const knownId = lotId ?? (lotCode ? null : contract.lotId);
  if (knownId) return { lotId: knownId };
  const code = lotCode ?? contract.code;
  return { lotId: deriveId(contract.id, `lot:${normalizeCode(code)}`), code };
}

function addLot(overlay, contract, { lotId, code, at }, context) {
  const input = {
    id: lotId,
    code,
    origin: contract.coffee,
    bagWeightKg: contract.bagWeightKg,
    arrivedAt: getZonedDate(at, context.roastery),
  };
  overlay.applyDelta(createLot.apply({ ...context, input }));
}

/** The `{kg, freight}` of `input` that differ from those of `receipt`. */
const pickNewFigures = (receipt, { kg, freight }) => ({
  ...(kg !== receipt.kg && { kg }),
  ...(freight && !isEqualDecimal(freight, receipt.freight) && { freight }),
});

/**
 * Two people who book the same delivery book it once. The second one can add its
 * freight, and replaces other figures only with `correctsReceipt`.
 */
function mergeSecondReceipt(callOff, targetLotId, context) {
  const { records, input } = context;
  const { lotId, bagCount, receiptId: eventId } = callOff;
  const createRefusal = (advice) =>
    new Refusal(
      "already_received",
      `This delivery has already been received, into ${records.get("lots", lotId).code}. ${advice}`,
    );
  if (lotId !== targetLotId || bagCount !== (input.bagCount ?? bagCount)) {
    throw createRefusal(
      "If its lot or its bags are wrong, void it on the contract first.",
    );
  }
  const receipt = findReceipt(records, callOff);
  const figures = pickNewFigures(receipt, input);
  if (!figures.kg && !figures.freight) return { callOffs: [callOff] };
  if ((figures.kg || receipt.freight) && !input.correctsReceipt) {
    throw createRefusal("Its weight or freight differs from yours.");
  }
  const correction = { lotId, eventId, ...figures };
  const delta = correctCost.apply({ ...context, input: correction });
  return { ...delta.records, callOffs: [callOff] };
}

/** Bags that did not come stay on their way. */
function listRemainders(callOff, heldBagCount, bagCount, context) {
  if (bagCount >= heldBagCount) return [];
  const { contractId, expectedDate, createdAt, userId } = callOff;
  const fields = { contractId, expectedDate, createdAt, userId };
  const id = deriveId(context.clientId, "remainder");
  const remainder = { ...fields, id, bagCount: heldBagCount - bagCount };
  return [buildCallOff(remainder, context)];
}

/**
 * Books the weighed `kg` at the contract's price, into `lotId`, a new lot with
 * `lotCode`, or the contract's lot. A cancelled call-off that arrives is received.
 */
export const receiveCallOff = {
  name: "receiveCallOff",
  method: "POST",
  path: "/call-offs/:id/receive",
  entity: "callOffs",
  op: "action",
  requiresClientId: true,
  input: z.object({
    id: idSchema,
    kg: createKgSchema("Weight", { min: 0.001, max: MAX_ADJUSTMENT_KG }),
    bagCount: createBagCountSchema().optional(),
    freight: PRICE_FIELDS.freight,
    lotId: createIdSchema("Choose a lot").nullish(),
    lotCode: createTextSchema("Code", MAX_CODE_LENGTH).nullish(),
    // When it arrived, if that was before the write.
    occurredAt: timestampSchema.optional(),
    correctsReceipt: z
      .boolean()
      .optional()
      .describe("If it is already received, replaces its weight and freight"),
  }),
  async read(source, input, { earliestAt }) {
    const { callOff, contract } = await readCallOff(source, input);
    if (!contract) return;
    const { lotId, code } = resolveTarget(contract, input);
    await Promise.all([
      source.load("lots", [lotId, callOff.lotId]),
      readStockLog(source, lotId, [earliestAt, input.occurredAt]),
      code && createLot.read(source, { id: lotId, code }),
      callOff.receiptId &&
        correctCost.read(source, {
          lotId: callOff.lotId,
          eventId: callOff.receiptId,
        }),
    ]);
  },
  getLatestTime(records, input) {
    const { contractId } = records.get("callOffs", input.id) ?? {};
    const contract = records.get("contracts", contractId);
    return (
      contract && getStockChangeTime(records, resolveTarget(contract, input))
    );
  },
  apply(context) {
    const { records, input, clientId } = context;
    const callOff = requireRecord(records, "callOffs", input.id);
    const contract = requireRecord(records, "contracts", callOff.contractId);
    const { lotId, code } = resolveTarget(contract, input);
    if (callOff.state === "received") {
      return { records: mergeSecondReceipt(callOff, lotId, context) };
    }
    const { bagCount = callOff.bagCount } = input;
    const heldBagCount = callOff.state === "expected" ? callOff.bagCount : 0;
    assertBagsLeft(records, contract, bagCount, heldBagCount);

    const at = getEarlierTime(input.occurredAt ?? context.at, context.at);
    const overlay = new RecordSet(records);
    if (code && !records.get("lots", lotId)) {
      addLot(overlay, contract, { lotId, code, at }, context);
    }
    const receipt = {
      id: deriveId(clientId, "receipt"),
      lotId,
      deltaKg: input.kg,
      costPerKg: contract.costPerKg,
      freight: input.freight,
      note: describeBags(records, { ...callOff, bagCount }),
      at,
    };
    bookReceipt(overlay, receipt, context);
    const callOffs = [
      { ...callOff, state: "received", bagCount, lotId, receiptId: receipt.id },
      ...listRemainders(callOff, heldBagCount, bagCount, context),
    ];
    overlay.applyDelta({ records: { callOffs } });
    if (!contract.lotId) overlay.put("contracts", { ...contract, lotId });
    return { records: overlay.toDelta().records };
  },
  describe: (context) =>
    `Receive ${describeCallOff(context)} (${context.format.formatWeight(context.input.kg)})`,
};

/** Takes the receipt out of its lot as of its own time, and expects the bags again. */
export const undoReceiveCallOff = {
  name: "undoReceiveCallOff",
  method: "POST",
  path: "/call-offs/:id/undo-receive",
  entity: "callOffs",
  op: "action",
  requiresClientId: true,
  input: z.object({ id: idSchema }),
  async read(source, input) {
    const { callOff } = await readCallOff(source, input);
    await source.load("lots", [callOff?.lotId]);
  },
  apply(context) {
    const { records, input } = context;
    const callOff = requireRecord(records, "callOffs", input.id);
    if (callOff.state !== "received") {
      return { records: { callOffs: [callOff] } };
    }
    const overlay = new RecordSet(records);
    const event = findReceipt(records, callOff);
    const change = { lotId: callOff.lotId, event, kg: "0.000" };
    changeReceiptWeight(overlay, change, context);
    const reopened = { state: "expected", lotId: null, receiptId: null };
    overlay.put("callOffs", { ...callOff, ...reopened });
    return { records: overlay.toDelta().records };
  },
  describe: (context) => `Void the receipt of ${describeCallOff(context)}`,
};
