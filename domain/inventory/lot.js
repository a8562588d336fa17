import { z } from "zod";
import { MAX_CODE_LENGTH } from "../limits.js";
import { defineRecordCommands } from "../records/recordCommands.js";
import { Big } from "../values/decimal.js";
import { createPricePerKgSchema } from "../values/pricePerWeight.js";
import {
  createDateSchema,
  createKgSchema,
  createNullableTextSchema,
  createTextSchema,
} from "../values/schemas.js";
import { createSearch } from "../values/search.js";

export const { create: createLot, update: updateLot } = defineRecordCommands({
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
          stockChangedAt: null,
          countTimes: [],
          shortfalls: [],
        },
  getLabel: (lot) => lot.code,
});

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
