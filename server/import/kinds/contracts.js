import {
  createContract,
  readContract,
  updateContract,
} from "@drumside/domain/buying/contract.js";
import {
  countBags,
  getBagsKg,
} from "@drumside/domain/buying/contractBalance.js";
import {
  formatTypedPrice,
  PRICE_BASES,
} from "@drumside/domain/costing/typedPrice.js";
import { Big, toKg, toMoney } from "@drumside/domain/values/decimal.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { dividePrice } from "@drumside/domain/values/pricePerWeight.js";
import { KG_PER_UNIT } from "../cells/units.js";

function calculatePrice(values, existing, plan) {
  const { amount, basis } = values.costPerKg;
  const { bagWeightKg = existing?.bagWeightKg, bagCount = existing?.bagCount } =
    values;
  const paidBagCount =
    basis === "lot" ? (bagCount ?? plan.refuseMissing("bagCount")) : 1;
  const paidKg =
    KG_PER_UNIT[basis] ?? Big(bagWeightKg ?? 0).times(paidBagCount);
  if (Big(paidKg).lte(0)) plan.refuseMissing("bagWeightKg");
  const typedBasis = PRICE_BASES.includes(basis) ? basis : "kg";
  const priceBasis = values.priceBasis ?? typedBasis;
  return { costPerKg: dividePrice(amount, paidKg), priceBasis };
}

/** A file counts all bags drawn, of which a stored contract has some as call-offs. */
function calculateDrawnBagCount(values, existing, plan, source) {
  const { drawnBagCount, leftBagCount, bagCount = existing?.bagCount } = values;
  if ((drawnBagCount ?? leftBagCount) === undefined) return undefined;
  const bags = existing && countBags(source, { ...existing, drawnBagCount: 0 });
  const { received = 0, expected = 0 } = bags ?? {};
  const count =
    (drawnBagCount ?? bagCount - leftBagCount - expected) - received;
  if (count >= 0 || !existing) return count;
  plan.addNotice("Bags that were called off here stay drawn");
  return 0;
}

export const contractRules = {
  create: createContract,
  update: updateContract,
  loadRelated: (source, rows, stored) =>
    Promise.all(stored.map(({ id }) => readContract(source, id))),
  prepareValues: ({ values }, existing, plan, source) => ({
    bagWeightKg: values.bagWeightKg && toKg(values.bagWeightKg),
    drawnBagCount: calculateDrawnBagCount(values, existing, plan, source),
    ...(values.costPerKg && calculatePrice(values, existing, plan)),
  }),
  describeRecord(contract, { format }) {
    const { bagCount, bagWeightKg, coffee, costPerKg, drawnBagCount } =
      contract;
    const price = costPerKg
      ? ` at ${formatTypedPrice(contract, format)}, worth ${format.formatMoney(toMoney(Big(getBagsKg(contract, bagCount)).times(costPerKg)))}`
      : "";
    return `${coffee}: ${formatCount(bagCount, "bag")} of ${format.formatWeight(bagWeightKg)}${price}. ${bagCount - drawnBagCount} still to draw`;
  },
};
