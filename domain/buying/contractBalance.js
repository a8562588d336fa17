import { sumNumbers } from "../values/collections.js";
import { Big, sumDecimals, toKg, toMoney } from "../values/decimal.js";

const sumBags = (callOffs, state) =>
  sumNumbers(
    callOffs.filter((callOff) => callOff.state === state),
    "bagCount",
  );

const listCallOffs = (records, contractId) =>
  records.findBy("callOffs", "contractId", contractId);

export const getBagsKg = ({ bagWeightKg }, bagCount) =>
  toKg(Big(bagWeightKg).times(bagCount));

/** The contract's bags that were received, are on their way, and are undrawn. */
export function countBags(records, contract) {
  const callOffs = listCallOffs(records, contract.id);
  const received = contract.drawnBagCount + sumBags(callOffs, "received");
  const expected = sumBags(callOffs, "expected");
  const undrawn = contract.bagCount - received - expected;
  return { received, expected, undrawn };
}

/**
 * `{bags, expectedKg, undrawnKg, committed}`. `committed` is the price of what is
 * still to come, or null without a price. Archiving gives up the undrawn bags.
 */
export function getContractBalance(records, contract) {
  const bags = countBags(records, contract);
  if (contract.isArchived) bags.undrawn = 0;
  const openKg = getBagsKg(contract, bags.expected + bags.undrawn);
  return {
    bags,
    expectedKg: getBagsKg(contract, bags.expected),
    undrawnKg: getBagsKg(contract, bags.undrawn),
    committed:
      contract.costPerKg && toMoney(Big(openKg).times(contract.costPerKg)),
  };
}

export const isOpenBalance = ({ bags }) => bags.expected + bags.undrawn > 0;

/** The sums over `contracts`. `unpricedCount` of the open ones have no price. */
export function sumContractBalances(records, contracts) {
  const balances = contracts
    .map((contract) => getContractBalance(records, contract))
    .filter(isOpenBalance);
  const priced = balances.filter(({ committed }) => committed !== null);
  const sumField = (items, field) =>
    sumDecimals(items.map((balance) => balance[field]));
  return {
    expectedKg: toKg(sumField(balances, "expectedKg")),
    undrawnKg: toKg(sumField(balances, "undrawnKg")),
    committed: toMoney(sumField(priced, "committed")),
    unpricedCount: balances.length - priced.length,
  };
}
