import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { PRICE_BASES } from "../costing/typedPrice.js";
import {
  MAX_ADJUSTMENT_KG,
  MAX_CODE_LENGTH,
  MAX_CONTRACT_BAGS,
  MAX_NOTE_LENGTH,
} from "../limits.js";
import { requireRecord } from "../records/guards.js";
import { defineRecordCommands } from "../records/recordCommands.js";
import { formatCount } from "../values/formatCount.js";
import { createPricePerKgSchema } from "../values/pricePerWeight.js";
import {
  createDateSchema,
  createIdSchema,
  createIntegerSchema,
  createKgSchema,
  createNullableTextSchema,
  createTextSchema,
} from "../values/schemas.js";
import { countBags } from "./contractBalance.js";

export const createBagCountSchema = (label = "Bags", min = 1) =>
  createIntegerSchema(label, { min, max: MAX_CONTRACT_BAGS });

/** Loads the contract `id` and its call-offs, and resolves to the contract. */
export async function readContract(source, id) {
  const [[contract]] = await Promise.all([
    source.load("contracts", [id]),
    source.loadBy("callOffs", "contractId", [id]),
  ]);
  return contract;
}

function assertValidTerms(records, contract) {
  const { availableFrom, drawBy, bagCount } = contract;
  if (availableFrom && drawBy && drawBy < availableFrom) {
    const message = "This is before the coffee is available";
    throw createFieldRefusal("invalid_input", "drawBy", message);
  }
  const { undrawn } = countBags(records, contract);
  if (undrawn < 0) {
    const drawnBags = formatCount(bagCount - undrawn, "bag");
    const message = `That is fewer than the ${drawnBags} already drawn or called off`;
    throw createFieldRefusal("contract_overdrawn", "bagCount", message);
  }
}

export const { create: createContract, update: updateContract } =
  defineRecordCommands({
    name: "Contract",
    kind: "contracts",
    path: "/contracts",
    fields: {
      code: createTextSchema("Reference", MAX_CODE_LENGTH),
      supplierId: createIdSchema("Choose a supplier"),
      coffee: createTextSchema("Coffee"),
      lotId: createIdSchema("Choose a lot").nullable(),
      bagCount: createBagCountSchema(),
      drawnBagCount: createBagCountSchema("Bags drawn", 0),
      bagWeightKg: createKgSchema("Bag weight", {
        min: 0.001,
        max: MAX_ADJUSTMENT_KG,
      }),
      costPerKg: createPricePerKgSchema("Price").nullable(),
      priceBasis: z.enum(PRICE_BASES, "Choose kg, lb or bag"),
      availableFrom: createDateSchema("Available from").nullable(),
      drawBy: createDateSchema("Draw by").nullable(),
      note: createNullableTextSchema("Note", MAX_NOTE_LENGTH),
      isArchived: z.boolean(),
    },
    defaults: {
      lotId: null,
      drawnBagCount: 0,
      costPerKg: null,
      priceBasis: "kg",
      availableFrom: null,
      drawBy: null,
      note: null,
      isArchived: false,
    },
    codeField: "code",
    readReferences: (source, { id, supplierId, lotId }) =>
      Promise.all([
        readContract(source, id),
        source.load("suppliers", [supplierId]),
        source.load("lots", [lotId]),
      ]),
    finalizeRecord(contract, { records }) {
      requireRecord(records, "suppliers", contract.supplierId);
      if (contract.lotId) requireRecord(records, "lots", contract.lotId);
      assertValidTerms(records, contract);
      return contract;
    },
    getLabel: (contract) => contract.code,
  });
