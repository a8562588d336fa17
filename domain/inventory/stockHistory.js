import { Big, sumDecimals, toKg } from "../values/decimal.js";

/** The lot's stock on the books at `timestamp`, adjustments at that instant included. */
export function getStockAt(records, lot, timestamp) {
  const laterDeltas = records
    .findBy("adjustments", "lotId", lot.id)
    .filter(({ createdAt }) => createdAt > timestamp)
    .map(({ deltaKg }) => deltaKg);
  return toKg(Big(lot.onHandKg).minus(sumDecimals(laterDeltas)));
}
