import { calculateUsage, consumeGreen, returnGreen } from "./roastWeights.js";

export function readForGreenRevision(source, batch, newInputs = []) {
  return source.load(
    "lots",
    [...newInputs, ...batch.inputs].map(({ lotId }) => lotId),
  );
}

function listCorrectedLotIds(records, { inputs, roastedAt }) {
  return inputs
    .map(({ lotId }) => records.get("lots", lotId))
    .filter((lot) =>
      lot.shortfalls.some((item) => item.recordedAt >= roastedAt),
    )
    .map(({ id }) => id);
}

/**
 * Logs the difference on each lot, so the original adjustments stay in the log.
 * A new time moves the whole usage, because a count may lie between the times.
 */
export function logGreenRevision(overlay, { previous, batch, note }, context) {
  const overlayContext = { ...context, records: overlay };
  const saveRecords = (records) => overlay.applyDelta({ records });
  const { correctedLotIds = [] } = context.input;
  if (batch.roastedAt === previous.roastedAt) {
    const usage = calculateUsage(batch.inputs, previous.inputs);
    saveRecords(
      consumeGreen(batch, { usage, note, correctedLotIds }, overlayContext),
    );
    return;
  }
  // The return withdraws these lots' corrections, which the new time may need again.
  const renewedLotIds = listCorrectedLotIds(overlay, previous);
  saveRecords(returnGreen(previous, note, overlayContext));
  saveRecords(
    consumeGreen(
      batch,
      {
        usage: batch.inputs,
        note,
        correctedLotIds: [...correctedLotIds, ...renewedLotIds],
      },
      overlayContext,
    ),
  );
}
