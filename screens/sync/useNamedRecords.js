import { useRecordSet } from "../../hooks/useRecords.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";

/** A `{get}` that also finds the input of a creation that failed or is held back. */
export function useNamedRecords() {
  const records = useRecordSet();
  const openChanges = useWorkspace((state) => state.openChanges);
  const findCreation = (kind, id) =>
    openChanges.find(
      ({ op, entity, payload }) =>
        op === "create" && entity === kind && payload.id === id,
    );
  return {
    get: (kind, id) => records.get(kind, id) ?? findCreation(kind, id)?.payload,
  };
}
