import { Refusal } from "../changes/Refusal.js";
import { MAX_ADJUSTMENT_KG } from "../limits.js";
import { requireRecord } from "../records/guards.js";
import { Big, toKg } from "../values/decimal.js";
import { deriveId } from "../values/ids.js";
import { formatWeightLimit } from "../values/weight.js";
import { coverShortfalls } from "./shortfalls.js";
import { sumDeltas } from "./stockHistory.js";

function createAmountRefusal(code, message) {
  return new Refusal(code, message, { fields: { deltaKg: message } });
}

function createAdjustment(lot, entry, { actor, at, clientId }) {
  return {
    id: entry.id,
    lotId: lot.id,
    deltaKg: toKg(entry.deltaKg),
    reason: entry.reason,
    note: entry.note ?? null,
    countedKg: entry.countedKg ?? null,
    offsetOfId: null,
    userId: actor.id,
    createdAt: at,
    clientId,
  };
}

/** A correction that `adjustment` causes. */
function deriveCorrection(adjustment, label, fields) {
  return {
    ...adjustment,
    id: deriveId(adjustment.id, label),
    reason: "correction",
    note: null,
    countedKg: null,
    ...fields,
  };
}

/** Cancels `adjustment` at the time of the count that already reflects it. */
function createOffset(adjustment, countTime) {
  return deriveCorrection(adjustment, "offset", {
    deltaKg: toKg(Big(adjustment.deltaKg).neg()),
    offsetOfId: adjustment.id,
    createdAt: countTime,
  });
}

function createWithdrawals(adjustment, coveredShortfalls) {
  return coveredShortfalls.map(({ kg, roastedAt }, index) =>
    deriveCorrection(adjustment, `withdrawal:${index}`, {
      deltaKg: toKg(Big(kg).neg()),
      note: "The books are no longer short for a roast",
      createdAt: roastedAt,
    }),
  );
}

/**
 * The only way a lot's stock changes. `entry` is `{id, deltaKg, reason, note}`,
 * and has a `shortfall` if it corrects one. Returns the changed `lot` and the
 * `adjustments` that log the change: none for a `deltaKg` of 0, and two that sum
 * to 0 if a count follows `context.at`.
 */
export function applyAdjustment(lot, entry, context) {
  if (Big(entry.deltaKg).eq(0)) return { lot, adjustments: [] };
  if (Big(entry.deltaKg).abs().gt(MAX_ADJUSTMENT_KG)) {
    const { weightUnit } = context.roastery;
    const limit = formatWeightLimit(MAX_ADJUSTMENT_KG, weightUnit);
    const message = `Stock can change by up to ${limit} ${weightUnit} at a time`;
    throw createAmountRefusal("adjustment_too_large", message);
  }

  const adjustment = createAdjustment(lot, entry, context);
  const nextCountTime = lot.countTimes.find((time) => time > context.at);
  if (nextCountTime) {
    const offset = createOffset(adjustment, nextCountTime);
    return { lot, adjustments: [adjustment, offset] };
  }

  const { covered, remaining } = entry.shortfall
    ? { covered: [], remaining: [...lot.shortfalls, entry.shortfall] }
    : coverShortfalls(lot.shortfalls, entry.deltaKg, context.at);
  const adjustments = [adjustment, ...createWithdrawals(adjustment, covered)];
  const onHandKg = sumDeltas(adjustments).plus(lot.onHandKg);
  if (onHandKg.lt(0)) {
    const message = "Adjustment would make stock negative";
    throw createAmountRefusal("negative_stock", message);
  }
  return {
    lot: {
      ...lot,
      onHandKg: toKg(onHandKg),
      shortfalls: remaining,
      version: lot.version + 1,
    },
    adjustments,
  };
}

/**
 * Applies `entries` in order. Each also has a `lotId`, which may repeat and must
 * be loaded. Returns `{lots, adjustments}` for a command's `records`.
 */
export function applyAdjustments(entries, context) {
  const lotsById = new Map();
  const adjustments = [];
  for (const entry of entries) {
    const lot =
      lotsById.get(entry.lotId) ??
      requireRecord(context.records, "lots", entry.lotId);
    const result = applyAdjustment(lot, entry, context);
    lotsById.set(lot.id, result.lot);
    adjustments.push(...result.adjustments);
  }
  return { lots: [...lotsById.values()], adjustments };
}
