import { compareStrings } from "../values/collections.js";
import { Big } from "../values/decimal.js";
import { addKg } from "../values/kg.js";
import { dividePrice } from "../values/pricePerWeight.js";

// A lot's `costEvents` are `{id, type, at, kg, costPerKg, freight, stockKg}`. A
// "receipt" has the id of its adjustment, and a "revaluation" has a `kg` of 0.
// `stockKg` is the stock on the books just before `at`, so the lot alone gives
// its cost at any time. At one instant, these events precede all other changes.

/** The price and the freight of a receipt, or null if it has no price. */
export function getReceiptValue({ kg, costPerKg, freight }) {
  if (costPerKg === null) return null;
  return Big(kg).eq(0)
    ? Big(0)
    : Big(kg)
        .times(costPerKg)
        .plus(freight ?? 0);
}

function applyCostEvent(event, stockKg, costPerKg) {
  if (event.type === "revaluation") return event.costPerKg;
  const value = getReceiptValue(event);
  if (value === null || Big(event.kg).eq(0)) return costPerKg;
  if (Big(stockKg).lte(0)) return dividePrice(value, event.kg);
  if (costPerKg === null) return null;
  const stockValue = Big(stockKg).times(costPerKg);
  return dividePrice(stockValue.plus(value), addKg(stockKg, event.kg));
}

/** The first cost that a lot is given also covers its past. */
export function getOpeningCost({ openingCostPerKg, costEvents: [first] }) {
  const firstCost = first?.type === "revaluation" ? first.costPerKg : null;
  return openingCostPerKg ?? firstCost;
}

/** Each `{event, stockKg, previousCostPerKg, costPerKg}`. An unknown cost is null. */
export function listCostSteps(lot) {
  const steps = [];
  for (const event of lot.costEvents) {
    const last = steps.at(-1);
    const previousCostPerKg = last ? last.costPerKg : getOpeningCost(lot);
    const stockKg =
      last?.event.at === event.at
        ? addKg(last.stockKg, last.event.kg)
        : event.stockKg;
    const costPerKg = applyCostEvent(event, stockKg, previousCostPerKg);
    steps.push({ event, stockKg, previousCostPerKg, costPerKg });
  }
  return steps;
}

/** Returns `getCostAt(timestamp)`: the lot's average cost per kg then, or null. */
export function createCostLookup(lot) {
  const steps = listCostSteps(lot);
  return function getCostAt(timestamp) {
    const step = steps.findLast(({ event }) => event.at <= timestamp);
    return step ? step.costPerKg : getOpeningCost(lot);
  };
}

/** Each `{from, until, costPerKg}` of the lot, for all time. An open bound is null. */
export function listLotCostPeriods(lot) {
  const steps = listCostSteps(lot);
  const opening = { costPerKg: getOpeningCost(lot) };
  return [opening, ...steps].map(({ event, costPerKg }, index) => ({
    from: event?.at ?? null,
    until: steps[index]?.event.at ?? null,
    costPerKg,
  }));
}

/** `lot` with `fields`, and the current cost that follows from them. */
export function updateCosts(lot, fields) {
  const updated = { ...lot, ...fields };
  const step = listCostSteps(updated).at(-1);
  return {
    ...updated,
    costPerKg: step ? step.costPerKg : updated.openingCostPerKg,
  };
}

export const findCostEvent = (lot, eventId) =>
  lot.costEvents.find(({ id }) => id === eventId);

/** `lot` with `event`, in place of any that has its id. */
export function putCostEvent(lot, event) {
  const costEvents = lot.costEvents
    .filter(({ id }) => id !== event.id)
    .concat(event)
    .sort((left, right) =>
      compareStrings(left.at + left.id, right.at + right.id),
    );
  return updateCosts(lot, { costEvents });
}

/** `lot` once a change of `deltaKg` at the time `at` counts in its later averages. */
export function shiftCostEvents(lot, at, deltaKg) {
  if (!lot.costEvents.some((event) => event.at > at)) return lot;
  const costEvents = lot.costEvents.map((event) =>
    event.at > at
      ? { ...event, stockKg: addKg(event.stockKg, deltaKg) }
      : event,
  );
  return updateCosts(lot, { costEvents });
}
