import {
  describeRepeatedBatch,
  findRepeatedBatch,
} from "@drumside/domain/roasting/repeatedRoast.js";
import { roastedKgSchema } from "@drumside/domain/shelf/batchSchemas.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useEngine, useCurrentUser } from "../../../hooks/useWorkspace.js";

/** Returns `getRepeatReason(values)`: why the form's roast may be a teammate's, or null. */
export function useRepeatReason({ isLoadDone, failedChange }) {
  const records = useRecordSet();
  const engine = useEngine();
  const actor = useCurrentUser();

  return function getRepeatReason(values) {
    if (failedChange?.errorCode === "roast_recorded") return failedChange.error;
    if (isLoadDone) return "This load is already recorded";
    const { data: roastedKg } = roastedKgSchema.safeParse(values.roastedKg);
    const batch = findRepeatedBatch({
      records,
      input: { ...values, roastedKg },
      actor,
      at: engine.getServerTime(),
    });
    return batch ? describeRepeatedBatch(batch) : null;
  };
}
