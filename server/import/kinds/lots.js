import { createLot, updateLot } from "@drumside/domain/inventory/lot.js";
import {
  Big,
  sumDecimals,
  toKg,
  toMoney,
  toUnitPrice,
} from "@drumside/domain/values/decimal.js";
import { convertPriceToKg } from "@drumside/domain/values/pricePerWeight.js";
import { KG_PER_UNIT } from "../cells/units.js";
import { weighBags } from "../cells/weightParsers.js";
import { throwRefusal } from "../refusals.js";

/** Beside a stock column, the bags may be those that were once bought, or the reverse. */
function isStockInBags(values, { sources, questions }) {
  const { onHandKg, bags, bagWeightKg } = values;
  if (!sources.hasValues("onHandKg")) return true;
  if (!onHandKg) return questions.ask("onHandKg.default", values) === "bags";
  // One open bag explains a difference of less than its weight.
  const isConsistent =
    !bagWeightKg ||
    Big(bags).times(bagWeightKg).minus(onHandKg).abs().lt(bagWeightKg);
  if (isConsistent && !questions.findAnswer("onHandKg.source")) return false;
  return questions.ask("onHandKg.source", values) === "bags";
}

function calculateStockKg(values, plan) {
  const { onHandKg, bags } = values;
  if (bags === undefined) return onHandKg && toKg(onHandKg);
  if (!isStockInBags(values, plan)) return toKg(onHandKg ?? 0);
  return toKg(weighBags(bags, values, plan.sources));
}

function getBoughtKg(values, stockKg, sources) {
  if (sources.hasValues("boughtKg")) return values.boughtKg;
  if (!sources.isDerived("boughtKg")) return stockKg;
  return weighBags(values.bags ?? 0, values, sources);
}

function calculateCostPerKg(values, stockKg, { sources }) {
  const { amount, basis } = values.costPerKg;
  if (basis === "lb" || basis === "kg") return convertPriceToKg(amount, basis);
  const paidKg =
    basis === "lot"
      ? getBoughtKg(values, stockKg, sources)
      : (KG_PER_UNIT[basis] ?? values.bagWeightKg);
  if (paidKg > 0) return convertPriceToKg(Big(amount).div(paidKg), "kg");
  const weight =
    basis === "lot" ? "the weight that was bought" : "a bag weight";
  return throwRefusal(`The cost of a ${basis} needs ${weight}`);
}

function prepareValues({ values }, existing, plan) {
  const stockKg = calculateStockKg(values, plan);
  if (!existing && !stockKg) {
    plan.addNotice("No stock is given, so the lot starts empty");
  }
  if (existing && stockKg && !Big(stockKg).eq(existing.onHandKg)) {
    plan.addNotice("An existing lot keeps its stock. Count it to correct it");
  }
  const cost = values.costPerKg && calculateCostPerKg(values, stockKg, plan);
  // An average has more decimals than a file's price, which must not replace it.
  const isSameCost =
    cost &&
    existing?.costPerKg &&
    toUnitPrice(cost) === toUnitPrice(existing.costPerKg);
  return {
    onHandKg: existing ? undefined : stockKg,
    bagWeightKg: Number(values.bagWeightKg)
      ? toKg(values.bagWeightKg)
      : undefined,
    costPerKg: isSameCost ? undefined : cost,
  };
}

function describeRecord(lot, { format }) {
  const { onHandKg, costPerKg, origin, arrivedAt } = lot;
  const cost = costPerKg
    ? ` at ${format.formatPricePerWeight(costPerKg)}, worth ${format.formatMoney(toMoney(Big(onHandKg).times(costPerKg)))}`
    : "";
  return `${format.formatWeight(onHandKg)}${cost}. From ${origin}, arrived ${format.formatCalendarDate(arrivedAt)}`;
}

const mayHaveStock = (sources) =>
  !sources.hasValues("bags") && sources.listFree("onHandKg").length > 0;

const hasLotPrices = ({ questions }) =>
  questions.findAnswer("costPerKg.basis") === "lot";

export const lotRules = {
  create: createLot,
  update: updateLot,
  fieldRules: {
    onHandKg: { isExpected: mayHaveStock },
    boughtKg: { isExpected: hasLotPrices },
  },
  prepareValues,
  describeRecord,
  describeTotal: (lots, { format }) =>
    `${format.formatWeight(sumDecimals(lots.map((lot) => lot.onHandKg)))} in the new lots`,
};
