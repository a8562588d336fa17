import { Refusal } from "../changes/Refusal.js";
import { applyAdjustment } from "../inventory/applyAdjustment.js";
import {
  changeShortfall,
  withdrawShortfalls,
} from "../inventory/shortfalls.js";
import { getStockChangeTime } from "../inventory/stockHistory.js";
import { getShelfChangeTime } from "../shelf/shelves.js";
import { findLatestTime } from "../values/dates.js";
import { deriveId } from "../values/ids.js";
import { subtractKg } from "../values/kg.js";
import { convertFromKg } from "../values/weight.js";
import {
  calculateStockUsage,
  calculateUsage,
  listShortfalls,
} from "./greenUsage.js";

// A `revision` is `{batch, previous, note}`. A new batch has no `previous`.

export function readLots(source, inputs) {
  return source.load(
    "lots",
    inputs.map(({ lotId }) => lotId),
  );
}

/** When any of the lots of `inputs`, or the shelf of `productId`, last changed. */
export function getRoastChangeTime(records, productId, inputs) {
  return findLatestTime([
    getShelfChangeTime(records, [productId]),
    ...inputs.map((input) => getStockChangeTime(records, input)),
  ]);
}

/** `eventNumber` is the 1-based position in the batch's history. */
export function deriveAdjustmentId(
  batch,
  label,
  lotId,
  eventNumber = batch.history.length,
) {
  return deriveId(batch.id, `${eventNumber}:${label}:${lotId}`);
}

function createEntry(batch, label, lotId, deltaKg) {
  return { id: deriveAdjustmentId(batch, label, lotId), lotId, deltaKg };
}

const isRetimed = ({ batch, previous }) =>
  previous !== undefined && batch.roastedAt !== previous.roastedAt;

function createShortfallRefusal({ code }, kg, { weightUnit }) {
  const weight = `${convertFromKg(kg, weightUnit)} ${weightUnit}`;
  return new Refusal(
    "negative_stock",
    `Adjustment would make stock negative: ${code} is ${weight} short`,
  );
}

function addAgreedShortfalls(overlay, { batch, previous }, context) {
  const { correctedLotIds = [] } = context.input;
  const shortfall = {
    batchId: batch.id,
    roastedAt: batch.roastedAt,
    recordedAt: context.at,
  };
  for (const { lot, kg } of listShortfalls(overlay, batch, previous)) {
    if (!correctedLotIds.includes(lot.id)) {
      throw createShortfallRefusal(lot, kg, context.roastery);
    }
    const entry = createEntry(batch, "correction", lot.id, kg);
    changeShortfall(overlay, { ...entry, shortfall }, context);
  }
}

/** A new time moves the whole usage, because a count may lie between the times. */
function logUsage(overlay, revision, context) {
  const { batch, previous, note } = revision;

  function logEntries(label, usage, at) {
    for (const { lotId, kg } of usage) {
      const entry = createEntry(batch, label, lotId, subtractKg(0, kg));
      applyAdjustment(
        overlay,
        { ...entry, reason: "roast", note, at },
        context,
      );
    }
  }

  if (isRetimed(revision)) {
    logEntries(
      "return",
      calculateUsage([], previous.inputs),
      previous.roastedAt,
    );
    logEntries("roast", batch.inputs, batch.roastedAt);
  } else {
    logEntries(
      "roast",
      calculateUsage(batch.inputs, previous?.inputs),
      batch.roastedAt,
    );
  }
}

/** Returned green was missing only for this batch, and for those recorded after it. */
function withdrawCausedShortfalls(overlay, { batch, previous }, context) {
  const isOwn = ({ batchId }) => batchId === batch.id;
  for (const { lotId, kg } of calculateStockUsage(overlay, batch, previous)) {
    const shortfalls = overlay
      .get("lots", lotId)
      .shortfalls.filter(
        (item) => isOwn(item) || item.recordedAt >= batch.history[0].at,
      )
      .sort((left, right) => isOwn(right) - isOwn(left));
    const id = deriveAdjustmentId(batch, "roast", lotId);
    const gainedKg = subtractKg(0, kg);
    withdrawShortfalls(overlay, { id, lotId, shortfalls, gainedKg }, context);
  }
}

function moveOwnShortfalls(overlay, { batch, previous }, context) {
  for (const { lotId } of previous.inputs) {
    const shortfall = overlay
      .get("lots", lotId)
      .shortfalls.find(
        ({ batchId, roastedAt }) =>
          batchId === batch.id && roastedAt === previous.roastedAt,
      );
    if (!shortfall) continue;
    const renewal = createEntry(batch, "renewal", lotId, shortfall.kg);
    const withdrawal = createEntry(
      batch,
      "withdrawal",
      lotId,
      subtractKg(0, shortfall.kg),
    );
    const moved = { ...shortfall, roastedAt: batch.roastedAt };
    changeShortfall(overlay, { ...renewal, shortfall: moved }, context);
    changeShortfall(overlay, { ...withdrawal, shortfall }, context);
  }
}

/** Logs the green of a batch's latest event. Earlier adjustments stay in the log. */
export function logGreen(overlay, revision, context) {
  addAgreedShortfalls(overlay, revision, context);
  logUsage(overlay, revision, context);
  withdrawCausedShortfalls(overlay, revision, context);
  if (isRetimed(revision)) moveOwnShortfalls(overlay, revision, context);
}
