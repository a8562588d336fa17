import { compareStrings } from "../values/collections.js";
import { shiftDate } from "../values/dates.js";
import { getContractBalance } from "./contractBalance.js";
import { createForecaster } from "./forecast.js";

const CALL_OFF_NOTICE_DAYS = 7;
const DRAW_BY_NOTICE_DAYS = 30;

function listDueCallOffs(records, contracts, options) {
  const lotIds = new Set(contracts.flatMap(({ lotId }) => lotId ?? []));
  if (lotIds.size === 0) return [];
  const forecastLot = createForecaster(records, options);
  const lastDate = shiftDate(options.today, CALL_OFF_NOTICE_DAYS);
  return [...lotIds]
    .map((lotId) => forecastLot(records.get("lots", lotId)))
    .filter(({ callOff }) => callOff && callOff.date <= lastDate)
    .filter(({ callOff }) => callOff.date !== callOff.contract.drawBy)
    .map((forecast) => ({ type: "callOff", ...forecast.callOff, forecast }));
}

/**
 * What a buyer should act on, most urgent first, as `{id, type, contract, date}`:
 * a "callOff" that is due, with its `forecast`; bags left near the "drawBy" date;
 * and a "late" delivery, with its `callOff`. `options` is `{today, roastery}`.
 */
export function listBuyingAlerts(records, options) {
  const { today } = options;
  const contracts = records
    .findBy("contracts", "isArchived", false)
    .filter((contract) => getContractBalance(records, contract).bags.undrawn);
  const lastDate = shiftDate(today, DRAW_BY_NOTICE_DAYS);
  const expiring = contracts
    .filter(({ drawBy }) => drawBy && drawBy <= lastDate)
    .map((contract) => ({ type: "drawBy", contract, date: contract.drawBy }));
  const late = records
    .findBy("callOffs", "state", "expected")
    .filter(({ expectedDate }) => expectedDate && expectedDate < today)
    .map((callOff) => ({
      type: "late",
      contract: records.get("contracts", callOff.contractId),
      date: callOff.expectedDate,
      callOff,
    }));
  return [...listDueCallOffs(records, contracts, options), ...expiring, ...late]
    .map((alert) => ({
      ...alert,
      id: `${alert.type}:${(alert.callOff ?? alert.contract).id}`,
    }))
    .sort((left, right) => compareStrings(left.date, right.date));
}
