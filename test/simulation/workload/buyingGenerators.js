import { drawPrice } from "./lotGenerators.js";

const pickCallOff = ({ pickRecord }, state) =>
  pickRecord("callOffs", (callOff) => callOff.state === state);

export const BUYING_GENERATORS = {
  createSupplier: ({ drawText }) => ({ name: drawText("Importer") }),

  updateSupplier: ({ pickRecord, drawInteger }) => ({
    id: pickRecord("suppliers").id,
    leadTimeDays: drawInteger(0, 30),
  }),

  createContract: (context) => ({
    code: context.drawText("P"),
    supplierId: context.pickRecord("suppliers").id,
    coffee: context.drawText("Coffee"),
    lotId: context.pickItem([null, context.pickRecord("lots").id]),
    bagCount: context.drawInteger(1, 12),
    bagWeightKg: "60",
    costPerKg: drawPrice(context),
  }),

  updateContract: ({ pickRecord, drawInteger }) => ({
    id: pickRecord("contracts").id,
    bagCount: drawInteger(1, 12),
  }),

  callOffBags: ({ pickRecord, drawInteger }) => ({
    contractId: pickRecord("contracts").id,
    bagCount: drawInteger(1, 4),
  }),

  updateCallOff: (context) => ({
    id: pickCallOff(context, "expected").id,
    bagCount: context.drawInteger(1, 4),
  }),

  cancelCallOff: (context) => ({ id: pickCallOff(context, "expected").id }),

  receiveCallOff: (context) => ({
    id: pickCallOff(context, "expected").id,
    bagCount: context.drawInteger(1, 4),
    kg: context.drawKg(59, 240),
  }),

  undoReceiveCallOff: (context) => ({
    id: pickCallOff(context, "received").id,
  }),
};
