import { z } from "zod";
import { updateCosts } from "../costing/lotCost.js";
import { MAX_CODE_LENGTH } from "../limits.js";
import { defineRecordCommands } from "../records/recordCommands.js";
import { findLatestTime, getZonedDate } from "../values/dates.js";
import { Big } from "../values/decimal.js";
import { deriveId } from "../values/ids.js";
import { createPricePerKgSchema } from "../values/pricePerWeight.js";
import {
  createDateSchema,
  createKgSchema,
  createNullableTextSchema,
  createTextSchema,
} from "../values/schemas.js";
import { createSearch } from "../values/search.js";
import { addCostEvent } from "./receipts.js";
import { readStockLog } from "./stockHistory.js";

const { create, update } = defineRecordCommands({
  name: "Lot",
  kind: "lots",
  path: "/lots",
  fields: {
    code: createTextSchema("Code", MAX_CODE_LENGTH),
    origin: createTextSchema("Origin"),
    producer: createNullableTextSchema("Producer"),
    process: createNullableTextSchema("Process"),
    variety: createNullableTextSchema("Variety"),
    icoMark: createNullableTextSchema("ICO mark"),
    arrivedAt: createDateSchema("Arrival date"),
    bagWeightKg: createKgSchema("Bag weight", { min: 0.001 }).nullable(),
    costPerKg: createPricePerKgSchema("Cost").nullable(),
    isArchived: z.boolean(),
  },
  createOnlyFields: { onHandKg: createKgSchema("Stock") },
  defaults: {
    producer: null,
    process: null,
    variety: null,
    icoMark: null,
    bagWeightKg: null,
    costPerKg: null,
    isArchived: false,
    onHandKg: "0.000",
  },
  codeField: "code",
  finalizeRecord: (lot, context, previous) =>
    previous
      ? { ...lot, version: previous.version + 1 }
      : {
          ...lot,
          version: 1,
          openingKg: lot.onHandKg,
          openingCorrections: [],
          openingCostPerKg: lot.costPerKg,
          costEvents: [],
          costCorrections: [],
          stockChangedAt: null,
          countTimes: [],
          shortfalls: [],
        },
  getLabel: (lot) => lot.code,
});

export const createLot = create;

/** A lot that has yet to arrive has no past to keep. */
function revalueLot(lot, costPerKg, { records, at, clientId, roastery }) {
  const hasNoPast =
    lot.costEvents.length === 0 &&
    isExpectedLot(lot, getZonedDate(at, roastery));
  if (hasNoPast) return updateCosts(lot, { openingCostPerKg: costPerKg });
  const id = deriveId(clientId, `revaluation:${lot.id}`);
  const event = { id, type: "revaluation", at, kg: "0.000", costPerKg };
  return addCostEvent(records, lot, event);
}

/** A new `costPerKg` holds from the time of the edit. `correctCost` changes the past. */
export const updateLot = {
  ...update,
  read: (source, input, { earliestAt }) =>
    Promise.all([
      update.read(source, input),
      input.costPerKg !== undefined &&
        readStockLog(source, input.id, [earliestAt]),
    ]),
  getLatestTime(records, input) {
    const lot = records.get("lots", input.id);
    const costTimes = [lot?.stockChangedAt, lot?.costEvents.at(-1)?.at];
    return findLatestTime([
      update.getLatestTime(records, input),
      ...(input.costPerKg === undefined ? [] : costTimes),
    ]);
  },
  apply(context) {
    const { costPerKg, ...input } = context.input;
    const { records } = update.apply({ ...context, input });
    if (costPerKg === undefined) return { records };
    const lots = [revalueLot(records.lots[0], costPerKg, context)];
    return { records: { ...records, lots } };
  },
};

/**
 * Whether the lot has yet to arrive on the date `today`. A lot whose stock was
 * already adjusted or counted is here, whatever its arrival date says.
 */
export function isExpectedLot(lot, today) {
  return (
    lot.arrivedAt > today &&
    lot.stockChangedAt === null &&
    Big(lot.onHandKg).eq(lot.openingKg)
  );
}

/** The stock that is in the warehouse on the date `today`. */
export function getOnHandKg(lot, today) {
  return isExpectedLot(lot, today) ? "0.000" : lot.onHandKg;
}

export function isLowStock(lot, roastery, today) {
  return (
    !isExpectedLot(lot, today) && Big(lot.onHandKg).lt(roastery.lowStockKg)
  );
}

export const searchLots = createSearch((lot) => [
  lot.code,
  lot.origin,
  lot.producer,
]);
