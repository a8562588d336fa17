import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { createLot, updateLot } from "@drumside/domain/inventory/lot.js";
import { Big, toKg } from "@drumside/domain/values/decimal.js";
import { createCostParser } from "../cells/costType.js";
import { createBagCountParser } from "../cells/numberTypes.js";
import {
  createStockParser,
  createStockUnitParser,
} from "../cells/stockTypes.js";
import { createTextParser } from "../cells/textTypes.js";
import { createWeightParser } from "../cells/weightTypes.js";
import { definePlanByKey } from "../plan/planByKey.js";
import { ARCHIVED_FIELD, CODE_FIELD, DATE_FIELD } from "./commonFields.js";

function calculateStockKg({ onHandKg: stock, bagWeightKg, ...values }) {
  if (typeof stock === "string") return toKg(stock);
  const { bags } = stock ?? values;
  if (bags === undefined) return undefined;
  if (bagWeightKg === undefined) {
    throw new Refusal("invalid_input", "Bags need a bag weight");
  }
  return toKg(Big(bags).times(bagWeightKg));
}

function prepareValues(values, existingLot, plan) {
  const stockKg = calculateStockKg(values);
  if (!existingLot && !stockKg) {
    plan.addNotice("No stock is given, so the lot starts empty");
  }
  if (existingLot && stockKg && stockKg !== existingLot.onHandKg) {
    plan.addNotice("An existing lot keeps its stock. Count it to correct it");
  }
  const hasBagWeight = !Big(values.bagWeightKg ?? 0).eq(0);
  return {
    ...values,
    onHandKg: existingLot ? undefined : stockKg,
    bagWeightKg: hasBagWeight ? toKg(values.bagWeightKg) : undefined,
  };
}

export const lotImport = {
  fields: {
    code: {
      ...CODE_FIELD,
      headers: "lot code, lot number, lot, lot id, reference, ref, id",
    },
    origin: {
      label: "Origin",
      headers: "country of origin, origin country, country",
      createParser: createTextParser,
      isRequired: true,
    },
    arrivedAt: {
      ...DATE_FIELD,
      label: "Arrival date",
      headers:
        "arrived, arrival, arrived on, date arrived, date received, received date, received, date",
    },
    weightUnit: {
      label: "Unit",
      headers: "uom",
      createParser: createStockUnitParser,
      isRare: true,
    },
    onHandKg: {
      label: "Stock",
      headers:
        "on hand, stock on hand, current stock, remaining, inventory, total weight, net weight, weight, quantity, qty, kg, lb, lbs",
      createParser: createStockParser,
      formatter: "formatWeight",
    },
    bags: {
      label: "Bags",
      headers:
        "number of bags, number bags, bag count, bags on hand, stock bags, quantity bags, sacks",
      createParser: createBagCountParser,
    },
    bagWeightKg: {
      label: "Bag weight",
      headers:
        "bag size, weight bag, sack weight, kg per bag, kg bag, lb per bag, lbs per bag",
      createParser: createWeightParser,
      formatter: "formatWeight",
    },
    costPerKg: {
      label: "Cost",
      headers: "landed cost, unit cost, price, cost per bag, price per bag",
      createParser: createCostParser,
      formatter: "formatPricePerKg",
    },
    producer: {
      label: "Producer",
      headers: "farm, farm name, cooperative, grower",
      createParser: createTextParser,
    },
    process: {
      label: "Process",
      headers: "processing method, processing",
      createParser: createTextParser,
    },
    variety: {
      label: "Variety",
      headers: "varietal, varieties, cultivar",
      createParser: createTextParser,
    },
    icoMark: {
      label: "ICO mark",
      headers: "ico number, ico, ico marks",
      createParser: createTextParser,
    },
    isArchived: ARCHIVED_FIELD,
  },
  planRows: definePlanByKey({
    keyName: "codeKey",
    create: createLot,
    update: updateLot,
    prepareValues,
  }),
};
