import { deriveAdjustmentId } from "@drumside/domain/roasting/greenLog.js";
import { isVoided } from "@drumside/domain/shelf/batch.js";
import { useDerivedValue } from "../../../hooks/useDerivedValue.js";

// A voided batch no longer names its lots.
const mayUseLot = (batch, lotId) =>
  batch.inputs.length === 0
    ? isVoided(batch)
    : batch.inputs.some((input) => input.lotId === lotId);

function mapBatchIds(records, { lotId }) {
  const entries = records
    .list("roastedStock")
    .filter((batch) => mayUseLot(batch, lotId))
    .flatMap((batch) =>
      batch.history.map((_, index) => [
        deriveAdjustmentId(batch, "roast", lotId, index + 1),
        batch.id,
      ]),
    );
  return new Map(entries);
}

/** Maps the ids of a lot's roast adjustments to those of their cached batches. */
export const useBatchIds = (lotId) => useDerivedValue(mapBatchIds, { lotId });
