import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { Refusal } from "../changes/Refusal.js";
import {
  getLatestEditTime,
  pickCurrentFields,
  readEditTimes,
} from "../records/editTimes.js";
import { assertUnusedId, requireRecord } from "../records/guards.js";
import { getZonedDate, shiftDate } from "../values/dates.js";
import { formatCount } from "../values/formatCount.js";
import { createDateSchema, idSchema } from "../values/schemas.js";
import { createBagCountSchema, readContract } from "./contract.js";
import { countBags } from "./contractBalance.js";

const expectedDateSchema = createDateSchema("Expected date").nullish();

/** Loads the call-off `id` with its contract, and resolves to both. */
export async function readCallOff(source, { id }) {
  const [callOff] = await source.load("callOffs", [id]);
  return { callOff, contract: await readContract(source, callOff?.contractId) };
}

/** Such as "4 bags of P-2041". */
export function describeBags(records, { contractId, bagCount }) {
  const code = records.get("contracts", contractId)?.code ?? "a new contract";
  return `${formatCount(bagCount, "bag")} of ${code}`;
}

export function describeCallOff({ records, input }) {
  const callOff = records.get("callOffs", input.id);
  return callOff
    ? describeBags(records, { ...callOff, ...input })
    : "a new call-off";
}

/** The day on which bags that are called off on `date` arrive, if that is known. */
export function estimateArrivalDate(supplier, { availableFrom }, date) {
  if (supplier.leadTimeDays === null) return null;
  const startDate = availableFrom > date ? availableFrom : date;
  return shiftDate(startDate, supplier.leadTimeDays);
}

/** Refuses to draw `bagCount` bags in place of `heldBagCount`, unless they are left. */
export function assertBagsLeft(records, contract, bagCount, heldBagCount = 0) {
  const leftCount = countBags(records, contract).undrawn + heldBagCount;
  if (bagCount > leftCount) {
    const message = `${contract.code} has only ${formatCount(leftCount, "bag")} left`;
    throw createFieldRefusal("contract_overdrawn", "bagCount", message);
  }
}

function assertNotReceived({ state }) {
  if (state === "received") {
    const message = "This delivery has already been received";
    throw new Refusal("already_received", message);
  }
}

export function buildCallOff(fields, { actor, at }) {
  return {
    state: "expected",
    lotId: null,
    receiptId: null,
    userId: actor.id,
    createdAt: at,
    ...fields,
  };
}

/** Without an `expectedDate`, the supplier's lead time gives it. */
export const callOffBags = {
  name: "callOffBags",
  method: "POST",
  path: "/contracts/:contractId/call-offs",
  entity: "callOffs",
  op: "create",
  input: z.object({
    id: idSchema.optional(),
    contractId: idSchema,
    bagCount: createBagCountSchema(),
    expectedDate: expectedDateSchema,
  }),
  async read(source, { id, contractId }) {
    const [contract] = await Promise.all([
      readContract(source, contractId),
      source.load("callOffs", [id]),
    ]);
    await source.load("suppliers", [contract?.supplierId]);
  },
  apply(context) {
    const { records, input, at, roastery } = context;
    const contract = requireRecord(records, "contracts", input.contractId);
    assertUnusedId(records, "callOffs", input.id);
    assertBagsLeft(records, contract, input.bagCount);
    const supplier = requireRecord(records, "suppliers", contract.supplierId);
    const expectedDate =
      input.expectedDate ??
      estimateArrivalDate(supplier, contract, getZonedDate(at, roastery));
    const callOff = buildCallOff({ ...input, expectedDate }, context);
    return { records: { callOffs: [callOff] } };
  },
  describe: ({ input, records }) => `Call off ${describeBags(records, input)}`,
};

export const updateCallOff = {
  name: "updateCallOff",
  method: "PATCH",
  path: "/call-offs/:id",
  entity: "callOffs",
  op: "update",
  input: z.object({
    id: idSchema,
    bagCount: createBagCountSchema().optional(),
    expectedDate: expectedDateSchema,
  }),
  read: (source, input) =>
    Promise.all([readCallOff(source, input), readEditTimes(source, input.id)]),
  getLatestTime: (records, { id }) => getLatestEditTime(records, id),
  apply(context) {
    const { records } = context;
    const { id, ...editedFields } = context.input;
    const previous = requireRecord(records, "callOffs", id);
    assertNotReceived(previous);
    if (previous.state === "cancelled") {
      throw new Refusal("call_off_cancelled", "This call-off was cancelled");
    }
    const { fields, editTimes } = pickCurrentFields(context, id, editedFields);
    const callOff = { ...previous, ...fields };
    const contract = records.get("contracts", callOff.contractId);
    assertBagsLeft(records, contract, callOff.bagCount, previous.bagCount);
    return { records: { callOffs: [callOff], editTimes: [editTimes] } };
  },
  describe: (context) => `Change the call-off of ${describeCallOff(context)}`,
};

export const cancelCallOff = {
  name: "cancelCallOff",
  method: "POST",
  path: "/call-offs/:id/cancel",
  entity: "callOffs",
  op: "action",
  input: z.object({ id: idSchema }),
  read: readCallOff,
  apply({ records, input }) {
    const callOff = requireRecord(records, "callOffs", input.id);
    assertNotReceived(callOff);
    return { records: { callOffs: [{ ...callOff, state: "cancelled" }] } };
  },
  describe: (context) => `Cancel the call-off of ${describeCallOff(context)}`,
};
