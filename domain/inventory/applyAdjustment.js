import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { shiftCostEvents } from "../costing/lotCost.js";
import { MAX_ADJUSTMENT_KG } from "../limits.js";
import { requireRecord } from "../records/guards.js";
import { findLatestTime } from "../values/dates.js";
import { Big, toKg } from "../values/decimal.js";
import { deriveId } from "../values/ids.js";
import { formatWeightLimit } from "../values/weight.js";
import { findNextCountTime } from "./stockHistory.js";

const createAmountRefusal = (code, message) =>
  createFieldRefusal(code, "deltaKg", message);

function createAdjustment(entry, { actor, clientId }) {
  return {
    id: entry.id,
    lotId: entry.lotId,
    deltaKg: toKg(entry.deltaKg),
    reason: entry.reason,
    note: entry.note ?? null,
    countedKg: entry.countedKg ?? null,
    offsetOfId: null,
    costPerKg: entry.costPerKg ?? null,
    freight: entry.freight ?? null,
    correctsId: entry.correctsId ?? null,
    userId: actor.id,
    createdAt: entry.at,
    clientId,
  };
}

/** Cancels `adjustment` at the time of the count that already reflects it. */
function createOffset(adjustment, countTime) {
  return {
    ...adjustment,
    id: deriveId(adjustment.id, "offset"),
    deltaKg: toKg(Big(adjustment.deltaKg).neg()),
    reason: "correction",
    note: null,
    countedKg: null,
    offsetOfId: adjustment.id,
    costPerKg: null,
    freight: null,
    correctsId: null,
    createdAt: countTime,
  };
}

function assertWithinLimit(deltaKg, { weightUnit }) {
  if (Big(deltaKg).abs().gt(MAX_ADJUSTMENT_KG)) {
    const limit = formatWeightLimit(MAX_ADJUSTMENT_KG, weightUnit);
    const message = `Stock can change by up to ${limit} ${weightUnit} at a time`;
    throw createAmountRefusal("adjustment_too_large", message);
  }
}

function putAdjustment(overlay, adjustment) {
  const { lotId, createdAt, deltaKg } = adjustment;
  const lot = overlay.get("lots", lotId);
  overlay.put("adjustments", adjustment);
  overlay.put("lots", shiftCostEvents(lot, createdAt, deltaKg));
}

/** Adds `entry` to the log, and leaves the lot's stock to the caller. */
export function logAdjustment(overlay, entry, context) {
  assertWithinLimit(entry.deltaKg, context.roastery);
  const adjustment = createAdjustment(entry, context);
  putAdjustment(overlay, adjustment);
  return adjustment;
}

/**
 * Changes a lot's stock. `entry` is `{id, lotId, deltaKg, reason, note, at}`.
 * `overlay` gets the lot and the adjustments that log the change: none for a
 * `deltaKg` of 0, and two that sum to 0 if a count follows `at`.
 */
export function applyAdjustment(overlay, entry, context) {
  const lot = requireRecord(overlay, "lots", entry.lotId);
  overlay.put("lots", lot);
  if (Big(entry.deltaKg).eq(0)) return;

  const adjustment = logAdjustment(overlay, entry, context);
  const nextCountTime = findNextCountTime(lot, entry.at);
  if (nextCountTime) {
    putAdjustment(overlay, createOffset(adjustment, nextCountTime));
    return;
  }

  const onHandKg = Big(lot.onHandKg).plus(adjustment.deltaKg);
  if (onHandKg.lt(0)) {
    const message = "Adjustment would make stock negative";
    throw createAmountRefusal("negative_stock", message);
  }
  overlay.put("lots", {
    ...overlay.get("lots", lot.id),
    onHandKg: toKg(onHandKg),
    stockChangedAt: findLatestTime([lot.stockChangedAt, entry.at]),
    version: lot.version + 1,
  });
}
