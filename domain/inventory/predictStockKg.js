import { Big, sumDecimals } from "../values/decimal.js";
import { listCoveredParts, listShortfallsFrom } from "./shortfalls.js";
import { findNextCountTime } from "./stockHistory.js";

/** The lot's stock after a change of `deltaKg` at the time `at`. It can be negative. */
export function predictStockKg(lot, deltaKg, at) {
  if (findNextCountTime(lot, at)) return Big(lot.onHandKg);
  const withdrawals = listCoveredParts(listShortfallsFrom(lot, at), deltaKg);
  return Big(lot.onHandKg)
    .plus(deltaKg)
    .minus(sumDecimals(withdrawals.map(({ kg }) => kg)));
}
