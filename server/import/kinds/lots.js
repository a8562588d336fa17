import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { createLot, updateLot } from "@drumside/domain/inventory/lot.js";
import { Big, toKg } from "@drumside/domain/values/decimal.js";
import { bagCountType } from "../cells/numberTypes.js";
import { pricePerKgType } from "../cells/priceTypes.js";
import { stockType, stockUnitType } from "../cells/stockTypes.js";
import { textType } from "../cells/textTypes.js";
import { weightType } from "../cells/weightTypes.js";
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
      type: textType,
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
      type: stockUnitType,
      isRare: true,
    },
    onHandKg: {
      label: "Stock",
      headers:
        "on hand, stock on hand, current stock, remaining, inventory, total weight, net weight, weight, quantity, qty, kg, lb, lbs",
      type: stockType,
      formatter: "formatWeight",
    },
    bags: {
      label: "Bags",
      headers:
        "number of bags, number bags, bag count, bags on hand, stock bags, quantity bags, sacks",
      type: bagCountType,
    },
    bagWeightKg: {
      label: "Bag weight",
      headers:
        "bag size, weight bag, sack weight, kg per bag, kg bag, lb per bag, lbs per bag",
      type: weightType,
      formatter: "formatWeight",
    },
    costPerKg: {
      label: "Cost",
      headers: "landed cost, unit cost, price",
      type: pricePerKgType,
      formatter: "formatPricePerKg",
    },
    producer: {
      label: "Producer",
      headers: "farm, farm name, cooperative, grower",
      type: textType,
    },
    process: {
      label: "Process",
      headers: "processing method, processing",
      type: textType,
    },
    variety: {
      label: "Variety",
      headers: "varietal, varieties, cultivar",
      type: textType,
    },
    icoMark: {
      label: "ICO mark",
      headers: "ico number, ico, ico marks",
      type: textType,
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
