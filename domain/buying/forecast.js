import {
  estimateWeeklyUseKg,
  sortByDaysOfSupply,
} from "../inventory/daysOfSupply.js";
import { getOnHandKg } from "../inventory/lot.js";
import { getCachedPeriod } from "../inventory/stockHistory.js";
import { getComparator } from "../records/kinds.js";
import { compareStrings, sumNumbers } from "../values/collections.js";
import { END_OF_TIME, getEarlierTime, shiftDate } from "../values/dates.js";
import { Big, isPositive, roundKg } from "../values/decimal.js";
import { addKg, subtractKg, sumKg } from "../values/kg.js";
import { getContractBalance } from "./contractBalance.js";
import { groupPredecessors } from "./followingLots.js";
import { sumStandingGreenKg } from "./standingDemand.js";

// Beyond this, a date would claim more than four weeks of use can tell.
const MAX_FORECAST_DAYS = 730;

const findMainDemand = (demands) =>
  demands.reduce((main, other) =>
    other.weeklyKg > main.weeklyKg ? other : main,
  );

const sumRates = (demands) => sumNumbers(demands, "weeklyKg");

/** The days that `kg` lasts against `demands`, each `{fromDay, weeklyKg}`. */
function countDaysCovered(kg, demands) {
  let [day, leftKg, dailyKg] = [0, Number(kg), 0];
  for (const { fromDay, weeklyKg } of demands) {
    const usedKg = dailyKg * (fromDay - day);
    if (dailyKg > 0 && usedKg >= leftKg) break;
    [day, leftKg] = [fromDay, leftKg - usedKg];
    dailyKg += weeklyKg / 7;
  }
  return dailyKg > 0 ? day + leftKg / dailyKg : Infinity;
}

function listOpenContracts(records, lot) {
  return records
    .findBy("contracts", "lotId", lot.id)
    .map((contract) => ({ contract, ...getContractBalance(records, contract) }))
    .sort((left, right) =>
      compareStrings(
        left.contract.availableFrom ?? "",
        right.contract.availableFrom ?? "",
      ),
    );
}

/**
 * Returns `forecastLot(lot)`. Dates are null without use, or too far ahead.
 *
 * - `onHandKg`, `contractedKg`: what is here, and what is expected or undrawn
 * - `weeklyKg`: the larger of recent use and what standing orders need, which
 *   is part of that use. A following lot takes over the use of the lot before it
 * - `startDate`: when the main part of that use begins
 * - `hereDayCount`: the days that the stock which is here lasts, or Infinity
 * - `hereUntil`, `outDate`: when the stock that is here, and everything, runs out
 * - `callOff`: `{contract, date}`, the last day to call off in time, or null
 */
export function createForecaster(records, { today, roastery }) {
  const period = getCachedPeriod(today, roastery);
  const predecessorsByLotId = groupPredecessors(records);
  const standingKgByLotId = sumStandingGreenKg(records, { today, roastery });

  const getDate = (dayCount) =>
    dayCount > MAX_FORECAST_DAYS
      ? null
      : shiftDate(today, Math.round(dayCount));

  function getSupply(lot) {
    const contracts = listOpenContracts(records, lot);
    const onHandKg = getOnHandKg(lot, today);
    const expectedKg = addKg(
      sumKg(contracts, "expectedKg"),
      subtractKg(lot.onHandKg, onHandKg),
    );
    const contractedKg = addKg(expectedKg, sumKg(contracts, "undrawnKg"));
    return { contracts, onHandKg, expectedKg, contractedKg };
  }

  /** Earliest first. `path` holds the lots that follow this one, to end a cycle. */
  function listDemands(lot, path = []) {
    const inherited = (predecessorsByLotId.get(lot.id) ?? [])
      .filter(({ lot: { id } }) => !path.includes(id))
      .map(({ lot: previous, share }) => {
        const demands = listDemands(previous, [...path, lot.id]);
        const { onHandKg, contractedKg } = getSupply(previous);
        return {
          fromDay: countDaysCovered(addKg(onHandKg, contractedKg), demands),
          weeklyKg: share * sumRates(demands),
        };
      })
      .filter(({ fromDay }) => Number.isFinite(fromDay));
    const weeklyKg = Math.max(
      Number(estimateWeeklyUseKg(records, lot, period) ?? 0),
      standingKgByLotId.get(lot.id) ?? 0,
      sumRates(inherited.filter(({ fromDay }) => fromDay === 0)),
    );
    const later = inherited
      .filter(({ fromDay }) => fromDay > 0)
      .sort((left, right) => left.fromDay - right.fromDay);
    return [{ fromDay: 0, weeklyKg }, ...later];
  }

  function findCallOff({ contracts, onHandKg, expectedKg }, demands) {
    const { contract } =
      contracts.find(({ undrawnKg }) => isPositive(undrawnKg)) ?? {};
    const leadTimeDays =
      records.get("suppliers", contract?.supplierId)?.leadTimeDays ?? null;
    const neededBy = getDate(
      countDaysCovered(addKg(onHandKg, expectedKg), demands),
    );
    if (leadTimeDays === null || !neededBy) return null;
    const date = shiftDate(neededBy, -leadTimeDays);
    return { contract, date: getEarlierTime(date, contract.drawBy ?? date) };
  }

  return function forecastLot(lot) {
    const supply = getSupply(lot);
    const { onHandKg, contractedKg } = supply;
    const demands = listDemands(lot);
    const totalKg = addKg(onHandKg, contractedKg);
    const hereDayCount = countDaysCovered(onHandKg, demands);
    return {
      lot,
      onHandKg,
      contractedKg,
      weeklyKg: roundKg(Big(sumRates(demands))),
      startDate: getDate(findMainDemand(demands).fromDay),
      hereDayCount,
      hereUntil: getDate(hereDayCount),
      outDate: getDate(countDaysCovered(totalKg, demands)),
      callOff: findCallOff(supply, demands),
    };
  };
}

const listActiveLots = (records) =>
  records.findBy("lots", "isArchived", false).sort(getComparator("lots"));

const getOutDate = ({ outDate }) => outDate ?? END_OF_TIME;

/** The forecast of every lot that is in use, from the first to run out. */
export function listRunOutForecasts(records, calendar) {
  return listActiveLots(records)
    .map(createForecaster(records, calendar))
    .filter(({ weeklyKg }) => isPositive(weeklyKg))
    .sort((left, right) => compareStrings(getOutDate(left), getOutDate(right)));
}

export const listLotsBySupply = (records, calendar) =>
  sortByDaysOfSupply(
    listActiveLots(records),
    createForecaster(records, calendar),
  );
