import { sumDeltas } from "../inventory/stockHistory.js";
import { deriveAdjustmentId } from "./roastWeights.js";
import { getExcessKg, subtractKg, sumKg } from "./weights.js";

// A correction that was saved with a roast exists only to cover that roast. If it
// outlived a mistyped weight, lot or date, the lot would gain green it never had.

/** Every id that a correction of `lotId` for `batch`, its withdrawal or renewal can have. */
export function listCorrectionIds(batch, lotId) {
  return batch.history.flatMap((_, index) =>
    ["correction", "withdrawal", "renewal"].map((label) =>
      deriveAdjustmentId(batch, label, lotId, index + 1),
    ),
  );
}

function isCountedBetween({ countTimes }, timestamps) {
  const [start, end] = [...timestamps].sort();
  return countTimes.some((time) => time > start && time <= end);
}

/**
 * The adjustment entries for correcting `previous` to `batch`: `withdrawals` belong
 * at the previous roast time, and `renewals` at the new one if that differs.
 */
export function reviseCorrections(records, previous, batch, note) {
  const isRedated = batch.roastedAt !== previous.roastedAt;
  const withdrawals = [];
  const renewals = [];
  for (const { lotId, kg } of previous.inputs) {
    const createEntry = (label, deltaKg) => ({
      id: deriveAdjustmentId(batch, label, lotId),
      lotId,
      reason: "correction",
      deltaKg,
      note,
    });
    const correctedKg = sumDeltas(
      listCorrectionIds(previous, lotId).flatMap(
        (id) => records.get("adjustments", id) ?? [],
      ),
    );
    const usedKg = sumKg(batch.inputs.filter((input) => input.lotId === lotId));
    const isSuperseded = isCountedBetween(records.get("lots", lotId), [
      previous.roastedAt,
      batch.roastedAt,
    ]);
    const keptKg = isSuperseded
      ? 0
      : getExcessKg(correctedKg, getExcessKg(kg, usedKg));
    withdrawals.push(
      createEntry(
        "withdrawal",
        subtractKg(isRedated ? 0 : keptKg, correctedKg),
      ),
    );
    if (isRedated) renewals.push(createEntry("renewal", keptKg));
  }
  return { withdrawals, renewals };
}
