import { Big, toMoney } from "../values/decimal.js";
import { getOpeningCost, listCostSteps } from "./lotCost.js";

export const getStockValue = ({ onHandKg, costPerKg }) =>
  costPerKg === null ? null : toMoney(Big(onHandKg).times(costPerKg));

/**
 * What a correction does to a lot: its `costPerKg` and `value` as `[before, after]`,
 * and `from`, the time at which the cost first differs. That is null for the
 * lot's opening, and undefined if no cost differs.
 */
export function compareCosts(previous, corrected) {
  const previousCosts = new Map(
    listCostSteps(previous).map(({ event, costPerKg }) => [
      event.id,
      costPerKg,
    ]),
  );
  const firstChange = listCostSteps(corrected).find(
    ({ event, costPerKg, previousCostPerKg }) =>
      costPerKg !== (previousCosts.get(event.id) ?? previousCostPerKg),
  );
  const isOpeningChanged =
    getOpeningCost(previous) !== getOpeningCost(corrected);
  return {
    costPerKg: [previous.costPerKg, corrected.costPerKg],
    value: [previous, corrected].map(getStockValue),
    from: isOpeningChanged ? null : firstChange?.event.at,
  };
}
