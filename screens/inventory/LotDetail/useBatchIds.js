import { deriveAdjustmentId } from "@drumside/domain/roasting/greenLog.js";
import { isVoided } from "@drumside/domain/shelf/batch.js";
import { useMemo } from "react";
import { useRecords } from "../../../hooks/useRecords.js";

function listEntries(batch, lotId) {
  const usesLot = batch.inputs.some((input) => input.lotId === lotId);
  // A voided batch no longer names its lots.
  if (!usesLot && !isVoided(batch)) return [];
  return batch.history.map((_, index) => [
    deriveAdjustmentId(batch, "roast", lotId, index + 1),
    batch.id,
  ]);
}

/** Maps the ids of a lot's roast adjustments to those of their cached batches. */
export function useBatchIds(lotId) {
  const batches = useRecords("roastedStock");
  return useMemo(
    () => new Map(batches.flatMap((batch) => listEntries(batch, lotId))),
    [batches, lotId],
  );
}
