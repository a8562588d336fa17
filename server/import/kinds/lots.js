import { createLot, updateLot } from "@drumside/domain/inventory/lot.js";
import {
  Big,
  sumDecimals,
  toKg,
  toMoney,
  toUnitPrice,
} from "@drumside/domain/values/decimal.js";
import { isCurrency } from "../cells/currencies.js";
import {
  isCostUnitHeader,
  createCostCurrencyParser,
  createCostParser,
  createLotUnitParser,
  createStockParser,
} from "../cells/lotTypes.js";
import { createBagCountParser, PERCENT_WORDS } from "../cells/numberTypes.js";
import { createTextParser } from "../cells/textTypes.js";
import { createWeightParser } from "../cells/weightTypes.js";
import { definePlanByKey } from "../plan/planByKey.js";
import {
  ARCHIVED_FIELD,
  CODE_FIELD,
  CURRENCY_FIELD,
  DATE_FIELD,
  NUMBER_PATTERN,
} from "./commonFields.js";
import { calculateCostPerKg, calculateStockKg } from "./lotAmounts.js";

function prepareValues(values, existingLot, plan) {
  const stockKg = calculateStockKg(values, plan.context);
  if (!existingLot && !stockKg) {
    plan.addNotice("No stock is given, so the lot starts empty");
  }
  if (existingLot && stockKg && !Big(stockKg).eq(existingLot.onHandKg)) {
    plan.addNotice("An existing lot keeps its stock. Count it to correct it");
  }
  const costPerKg =
    values.costPerKg && calculateCostPerKg(values, stockKg, plan.context);
  // An average has more decimals than a file's price, which must not replace it.
  const isSameCost =
    costPerKg &&
    existingLot?.costPerKg &&
    toUnitPrice(costPerKg) === toUnitPrice(existingLot.costPerKg);
  return {
    onHandKg: existingLot ? undefined : stockKg,
    bagWeightKg: Number(values.bagWeightKg)
      ? toKg(values.bagWeightKg)
      : undefined,
    costPerKg: isSameCost ? undefined : costPerKg,
  };
}

function describeLot({ onHandKg, costPerKg, origin, arrivedAt }, { format }) {
  const cost =
    costPerKg === null
      ? ""
      : ` at ${format.formatPricePerWeight(costPerKg)}, worth ${format.formatMoney(toMoney(Big(onHandKg).times(costPerKg)))}`;
  return `${format.formatWeight(onHandKg)}${cost}. From ${origin}, arrived ${format.formatCalendarDate(arrivedAt)}`;
}

const planRows = definePlanByKey({
  keyName: "codeKey",
  create: createLot,
  update: updateLot,
  prepareValues,
  describe: describeLot,
});

function describeTotal(plan) {
  const addedIds = new Set(plan.journal.added.lots);
  const lots = plan.listRecords("lots").filter(({ id }) => addedIds.has(id));
  const totalKg = sumDecimals(lots.map(({ onHandKg }) => onHandKg));
  return `${plan.context.format.formatWeight(totalKg)} in the new lots`;
}

export const lotImport = {
  fields: {
    code: {
      ...CODE_FIELD,
      headers: "lot code, lot number, lot, lot id, reference, ref",
      vagueHeaders: "id, number",
    },
    origin: {
      label: "Origin",
      headers: "country of origin, origin country, country",
      cellPattern: /\p{L}/u,
      createParser: createTextParser,
      isRequired: true,
    },
    arrivedAt: {
      ...DATE_FIELD,
      label: "Arrival date",
      acceptsMonth: true,
      headers:
        "arrived, arrival, arrived on, date arrived, date received, received date, received, date",
    },
    weightUnit: {
      label: "Unit",
      headers: "uom",
      createParser: createLotUnitParser,
      isRare: true,
    },
    bags: {
      label: "Bags",
      headers:
        "bags on hand, bags left, bags remaining, remaining bags, stock bags, bags, number of bags, number bags, bag count, quantity bags, sacks",
      hints: /\b(bag|sack)s\b/,
      cellPattern: NUMBER_PATTERN,
      createParser: createBagCountParser,
    },
    bagWeightKg: {
      label: "Bag weight",
      headers:
        "bag size, weight bag, sack weight, kg per bag, kg bag, lb per bag, lbs per bag, lb bag, lbs bag",
      cellPattern: NUMBER_PATTERN,
      createParser: createWeightParser,
      formatter: "formatWeight",
    },
    onHandKg: {
      label: "Stock",
      headers:
        "on hand, stock on hand, current stock, stock left, remaining, remaining weight, weight remaining, weight left, left, current weight, weight on hand, quantity on hand, qty on hand",
      vagueHeaders:
        "inventory, balance, available, total weight, net weight, weight, quantity, qty, kg, lb, lbs",
      hints:
        /^(?!.*(price|cost|value|usd|eur|gbp|[%\p{Sc}])).*\b(stock|left|remaining|hand|weight|kgs?|lbs?|qty|quantity)\b/u,
      cellPattern: NUMBER_PATTERN,
      isWrongUnit: (word) => isCurrency(word) || PERCENT_WORDS.includes(word),
      isExpected: (sources) =>
        !sources.hasValues("bags") && sources.listFree("onHandKg").length > 0,
      derivation: "Bags × bag weight",
      derivedFrom: ["bags"],
      noneLabel: "Nowhere: new lots start empty",
      createParser: createStockParser,
      formatter: "formatWeight",
    },
    costUnit: {
      label: "Cost unit",
      headers: "price unit",
      cellPattern: /^\D+$/,
      createParser: createLotUnitParser,
      isRare: true,
    },
    costPerKg: {
      label: "Cost",
      headers:
        "landed cost, unit cost, cost per unit, price per unit, cost unit, price unit, price, cost per bag, price per bag",
      isOwnHeader: isCostUnitHeader,
      hints: /cost|price|paid|usd|eur|gbp|\p{Sc}/u,
      cellPattern: NUMBER_PATTERN,
      createParser: createCostParser,
      formatter: "formatPricePerWeight",
    },
    boughtKg: {
      label: "Weight bought",
      cellPattern: NUMBER_PATTERN,
      isExpected: ({ questions }) =>
        questions.findAnswer("costPerKg.basis") === "lot",
      derivation: "Bags × bag weight",
      derivedFrom: ["bags"],
      noneLabel: "It is the same as the stock",
      createParser: createStockParser,
      isRare: true,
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
  planRows,
  describeTotal,
};
