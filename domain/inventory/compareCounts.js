import { Big, sumDecimals } from "../values/decimal.js";
import { matchShownWeight } from "../values/weight.js";
import { removeCountedShortfalls } from "./countStock.js";
import { isExpectedLot } from "./lot.js";
import { predictStockKg } from "./predictStockKg.js";
import { getStockAt } from "./stockHistory.js";

/** The entry of a reading. One that is shown like the books agrees with them. */
export function createCountEntry(records, lot, { countedKg, at, weightUnit }) {
  const expectedKg = getStockAt(records, lot, at);
  return {
    lotId: lot.id,
    countedKg: matchShownWeight(countedKg, weightUnit, expectedKg),
    at,
  };
}

/**
 * Compares a `{lotId, countedKg, at}` entry with the books at its time. `endKg` is
 * the lot's stock once the entry is saved, with every change since that time.
 */
export function compareCount(records, lot, entry) {
  const { countedKg, at } = entry;
  const expectedKg = getStockAt(records, lot, at);
  const differenceKg = Big(countedKg).minus(expectedKg);
  const countedLot = removeCountedShortfalls(lot, at);
  const endKg = predictStockKg(countedLot, differenceKg, at);
  return { entry, lot, expectedKg, differenceKg, endKg };
}

/** Leaves out the entries whose lot does not exist. */
export function compareCounts(records, entries) {
  return entries.flatMap((entry) => {
    const lot = records.get("lots", entry.lotId);
    return lot ? compareCount(records, lot, entry) : [];
  });
}

export function summarizeCount(comparisons) {
  return {
    differingCount: comparisons.filter(
      ({ differenceKg }) => !differenceKg.eq(0),
    ).length,
    netKg: sumDecimals(
      comparisons.map(({ lot, endKg }) => endKg.minus(lot.onHandKg)),
    ),
  };
}

export function listUncountedLots(comparisons, lots, today) {
  const countedIds = new Set(comparisons.map(({ lot }) => lot.id));
  return lots.filter(
    (lot) =>
      !lot.isArchived && !isExpectedLot(lot, today) && !countedIds.has(lot.id),
  );
}
