import { applyAdjustments } from "../inventory/applyAdjustment.js";
import { calculateUsage, consumeGreen, returnGreen } from "./roastWeights.js";
import {
  listCorrectionIds,
  reviseCorrections,
} from "./shortfallCorrections.js";

export function readForGreenRevision(source, batch, newInputs) {
  return Promise.all([
    source.load(
      "lots",
      [...newInputs, ...batch.inputs].map(({ lotId }) => lotId),
    ),
    source.load(
      "adjustments",
      batch.inputs.flatMap(({ lotId }) => listCorrectionIds(batch, lotId)),
    ),
  ]);
}

/**
 * Logs the difference on each lot, so the original adjustments stay in the log.
 * A new date moves the whole usage, because a count may lie between the dates.
 */
export function logGreenRevision(overlay, { previous, batch, note }, context) {
  const overlayContext = { ...context, records: overlay };
  const saveRecords = (records) => overlay.applyDelta({ records });
  const logEntries = (entries, at) =>
    saveRecords(applyAdjustments(entries, { ...overlayContext, at }));
  const { withdrawals, renewals } = reviseCorrections(
    overlay,
    previous,
    batch,
    note,
  );
  if (batch.roastedAt === previous.roastedAt) {
    const usage = calculateUsage(batch.inputs, previous.inputs);
    saveRecords(consumeGreen(batch, usage, note, overlayContext));
    logEntries(withdrawals, previous.roastedAt);
    return;
  }
  saveRecords(returnGreen(previous, note, overlayContext));
  logEntries(withdrawals, previous.roastedAt);
  logEntries(renewals, batch.roastedAt);
  saveRecords(consumeGreen(batch, batch.inputs, note, overlayContext));
}
