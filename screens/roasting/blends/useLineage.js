import { RecordSet } from "@drumside/domain/records/RecordSet.js";
import { listPartIds } from "@drumside/domain/trace/lineage.js";
import { useMemo } from "react";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useServerQuery } from "../../../hooks/useServerQuery.js";

function isComplete(records, batchId) {
  const batch = records.get("roastedStock", batchId);
  return (
    Boolean(batch) &&
    listPartIds(records, batch).every((id) => records.get("roastedStock", id))
  );
}

/** The device's records, plus the batch `batchId` and its parts and blends if they were pruned. */
export function useLineage(batchId) {
  const records = useRecordSet();
  const { data } = useServerQuery(
    ["lineage", batchId],
    (api) => api.fetchTrace("roastedStock", batchId),
    { enabled: !isComplete(records, batchId) },
  );
  return useMemo(() => {
    if (!data) return records;
    const roastedStock = [...data.records.roastedStock, ...data.parts].filter(
      ({ id }) => !records.get("roastedStock", id),
    );
    const overlay = new RecordSet(records);
    overlay.applyDelta({ records: { roastedStock } });
    return overlay;
  }, [records, data]);
}
