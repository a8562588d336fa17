import { Big, sumDecimals } from "../values/decimal.js";
import { getStockAt } from "./stockHistory.js";

/**
 * Compares each `{lotId, countedKg, at}` entry with the books at its time.
 * Returns `{entry, lot, expectedKg, differenceKg}` for those whose lot exists.
 */
export function compareCounts(records, entries) {
  return entries.flatMap((entry) => {
    const lot = records.get("lots", entry.lotId);
    if (!lot) return [];
    const expectedKg = getStockAt(records, lot, entry.at);
    const differenceKg = Big(entry.countedKg).minus(expectedKg);
    return { entry, lot, expectedKg, differenceKg };
  });
}

export function summarizeCount(comparisons) {
  const differences = comparisons.map(({ differenceKg }) => differenceKg);
  return {
    differingCount: differences.filter((kg) => !kg.eq(0)).length,
    netKg: sumDecimals(differences),
  };
}

export function listUncountedLots(comparisons, lots) {
  const countedIds = new Set(comparisons.map(({ lot }) => lot.id));
  return lots.filter(
    ({ id, isArchived }) => !isArchived && !countedIds.has(id),
  );
}
