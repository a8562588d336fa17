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

const isDateAhead = (date, { at, roastery }) =>
  date > getZonedDate(at, roastery);

function buildNewLot(lot, context) {
  return {
    version: 1,
    isArrivalAssumed: isDateAhead(lot.arrivedAt, context),
    openingKg: lot.onHandKg,
    openingCorrections: [],
    openingCostPerKg: lot.costPerKg,
    costEvents: [],
    costCorrections: [],
    stockChangedAt: null,
    countTimes: [],
    shortfalls: [],
    ...lot,
  };
}

function finalizeLot(lot, context, previous) {
  if (!previous) return buildNewLot(lot, context);
  const { arrivedAt } = context.input;
  return {
    ...lot,
    ...(arrivedAt && { isArrivalAssumed: isDateAhead(arrivedAt, context) }),
    version: previous.version + 1,
  };
}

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
  finalizeRecord: finalizeLot,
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

/** A lot whose stock was adjusted or counted is here, whatever its arrival date says. */
const hasStockChanges = ({ stockChangedAt, onHandKg, openingKg }) =>
  stockChangedAt !== null || !Big(onHandKg).eq(openingKg);

/** Whether the lot has yet to arrive on the date `today`. */
export const isExpectedLot = (lot, today) =>
  lot.arrivedAt > today && !hasStockChanges(lot);

/** Whether only the passing of its expected date says that the lot is here. */
export const isArrivalUnconfirmed = (lot, today) =>
  lot.isArrivalAssumed && lot.arrivedAt <= today && !hasStockChanges(lot);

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
