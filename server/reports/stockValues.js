import {
  createCostLookup,
  findCostEvent,
  getOpeningCost,
  getReceiptValue,
  listCostSteps,
} from "@drumside/domain/costing/lotCost.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import { shiftTime } from "@drumside/domain/values/dates.js";
import { Big, sumDecimals, toMoney } from "@drumside/domain/values/decimal.js";
import { sumKg } from "@drumside/domain/values/kg.js";
import { sql } from "kysely";
import { readLotCosts } from "./readLotCosts.js";

// A value is null if it needs a cost that is unknown.

function multiplyCost(kg, costPerKg) {
  if (Big(kg).eq(0)) return Big(0);
  return costPerKg === null ? null : Big(kg).times(costPerKg);
}

const sumValues = (values) =>
  values.includes(null) ? null : toMoney(sumDecimals(values));

const negateValue = (value) => value && Big(value).neg();

/** A receipt without a price comes in at the lot's cost, which it leaves as it is. */
function getRowValue(lot, { id, correctsId, deltaKg, createdAt }, getCostAt) {
  const event = findCostEvent(lot, correctsId ?? id);
  if (!event?.costPerKg) {
    return multiplyCost(deltaKg, getCostAt(createdAt.toISOString()));
  }
  return correctsId ? Big(0) : getReceiptValue(event);
}

function getRevaluedValue(lot, { startsAt, endsBefore }) {
  const steps = listCostSteps(lot).filter(
    ({ event: { type, at } }) =>
      type === "revaluation" && at >= startsAt && at < endsBefore,
  );
  return sumValues(
    steps.flatMap(({ stockKg, previousCostPerKg, costPerKg }) => [
      multiplyCost(stockKg, costPerKg),
      negateValue(multiplyCost(stockKg, previousCostPerKg)),
    ]),
  );
}

const NO_VALUES = {
  costPerKg: null,
  openingValue: null,
  receivedValue: null,
  revaluedValue: null,
  usedValue: null,
  closingValue: null,
};

function calculateValues(lot, balance, receipts, timeline) {
  const getCostAt = createCostLookup(lot);
  const openingCost = getCostAt(shiftTime(timeline.startsAt, -1));
  const costPerKg = getCostAt(shiftTime(timeline.endsBefore, -1));
  if (openingCost === null && costPerKg === null) return NO_VALUES;

  const arrivedKg = Big(balance.receivedKg).minus(sumKg(receipts, "deltaKg"));
  const openingValue = sumValues([
    multiplyCost(balance.openingKg, openingCost),
  ]);
  const closingValue = sumValues([multiplyCost(balance.closingKg, costPerKg)]);
  const revaluedValue = getRevaluedValue(lot, timeline);
  const receivedValue = sumValues([
    multiplyCost(arrivedKg, getOpeningCost(lot)),
    ...receipts.map((receipt) => getRowValue(lot, receipt, getCostAt)),
  ]);
  // Taken as the difference, so that the rounded values add up to the cent.
  const usedValue = sumValues([
    openingValue,
    receivedValue,
    revaluedValue,
    negateValue(closingValue),
  ]);
  return {
    costPerKg,
    openingValue,
    receivedValue,
    revaluedValue,
    usedValue,
    closingValue,
  };
}

/** Resolves to `getValues(balance)`, the money of a lot's weights in the period. */
export async function readLotValuer(scope) {
  const { roasteryId, timeline, selectRows } = scope;
  const lotsById = await readLotCosts(scope);
  const receipts = await selectRows(sql`
    select id, lot_id, delta_kg, corrects_id, created_at from adjustments
    where roastery_id = ${roasteryId} and reason = 'receipt'
      and created_at >= ${timeline.startsAt} and created_at < ${timeline.endsBefore}`);
  const receiptsByLotId = groupBy(receipts, ({ lotId }) => lotId);
  return function getValues(balance) {
    const { lotId } = balance;
    const lotReceipts = receiptsByLotId.get(lotId) ?? [];
    return calculateValues(lotsById.get(lotId), balance, lotReceipts, timeline);
  };
}
