import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { createLot, updateLot } from "@drumside/domain/inventory/lot.js";
import { Big, roundKg } from "@drumside/domain/values/decimal.js";
import {
  createCostCurrencyParser,
  createCostParser,
  createCostUnitParser,
  isCostUnitHeader,
  isCostUnitWord,
} from "../cells/costType.js";
import { isCurrency } from "../cells/currencies.js";
import { createBagCountParser, PERCENT_WORDS } from "../cells/numberTypes.js";
import {
  createStockParser,
  createStockUnitParser,
} from "../cells/stockTypes.js";
import { createTextParser } from "../cells/textTypes.js";
import { createWeightParser } from "../cells/weightTypes.js";
import { isWeightHeader } from "../cells/weightUnits.js";
import { definePlanByKey } from "../plan/planByKey.js";
import {
  ARCHIVED_FIELD,
  CODE_FIELD,
  CURRENCY_FIELD,
  DATE_FIELD,
} from "./commonFields.js";
import { resolveStock } from "./resolveStock.js";

function calculateStockKg({ onHandKg: stock, bagWeightKg, ...values }) {
  if (typeof stock === "string") return roundKg(stock);
  const { bags } = stock ?? values;
  if (bags === undefined) return undefined;
  if (bagWeightKg === undefined) {
    throw new Refusal("invalid_input", "Bags need a bag weight");
  }
  return roundKg(Big(bags).times(bagWeightKg));
}

/** One open bag explains a smaller difference. */
function differsFromBags(stockKg, { bags, bagWeightKg }) {
  if (!bags || !bagWeightKg) return false;
  return Big(bags).times(bagWeightKg).minus(stockKg).abs().gt(bagWeightKg);
}

function prepareValues(values, existingLot, plan) {
  const stockKg = calculateStockKg(values);
  if (!existingLot && !stockKg) {
    plan.addNotice("No stock is given, so the lot starts empty");
  }
  if (!existingLot && differsFromBags(stockKg, values)) {
    plan.addNotice(
      "Stock is not bags × bag weight. To go by the bags, leave the Stock column out",
    );
  }
  if (existingLot && stockKg && stockKg !== existingLot.onHandKg) {
    plan.addNotice("An existing lot keeps its stock. Count it to correct it");
  }
  const hasBagWeight = !Big(values.bagWeightKg ?? 0).eq(0);
  return {
    ...values,
    onHandKg: existingLot ? undefined : stockKg,
    bagWeightKg: hasBagWeight ? roundKg(values.bagWeightKg) : undefined,
  };
}

/** "Price/Unit" differs from "Price unit" only in its punctuation. */
const refineField = ({ field, header }) =>
  field === "costUnit" && header.includes("/") ? "costPerKg" : field;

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
        "on hand, stock on hand, current stock, remaining, remaining weight, weight remaining, weight left, left, current weight, weight on hand, quantity on hand, qty on hand, balance, available, inventory, total weight, net weight, weight, quantity, qty, kg, lb, lbs",
      isWrongUnit: (word) => isCurrency(word) || PERCENT_WORDS.includes(word),
      // "Available" or "Balance" may hold bags, money or a yes.
      isTied: (best, other) => !isWeightHeader(best) && isWeightHeader(other),
      createParser: createStockParser,
      formatter: "formatWeight",
    },
    bags: {
      label: "Bags",
      headers:
        "bags on hand, bags left, bags remaining, remaining bags, stock bags, bags, number of bags, number bags, bag count, quantity bags, sacks",
      createParser: createBagCountParser,
    },
    bagWeightKg: {
      label: "Bag weight",
      headers:
        "bag size, weight bag, sack weight, kg per bag, kg bag, lb per bag, lbs per bag, lb bag, lbs bag",
      createParser: createWeightParser,
      formatter: "formatWeight",
    },
    costUnit: {
      label: "Cost unit",
      headers: "price unit",
      createParser: createCostUnitParser,
      isRare: true,
    },
    costPerKg: {
      label: "Cost",
      headers:
        "landed cost, unit cost, cost per unit, price per unit, price, cost per bag, price per bag",
      isHeader: isCostUnitHeader,
      // Beside "€/kg", a bare "Cost" may be that of the whole lot.
      isTied: (best, other) =>
        !best.words.some(isCostUnitWord) && isCostUnitHeader(other.words),
      createParser: createCostParser,
      formatter: "formatPricePerKg",
    },
    currency: { ...CURRENCY_FIELD, createParser: createCostCurrencyParser },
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
  refineField,
  completeRows: resolveStock,
  planRows: definePlanByKey({
    keyName: "codeKey",
    create: createLot,
    update: updateLot,
    prepareValues,
  }),
};
