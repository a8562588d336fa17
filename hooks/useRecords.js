import { useShallow } from "zustand/react/shallow";
import { listRecordsWhere } from "../store/tables.js";
import { useWorkspace } from "./useWorkspace.js";

export function useRecord(kind, id) {
  return useWorkspace(({ tables }) => tables[kind].byId.get(id));
}

/** Every record of a kind, in display order. */
export function useRecords(kind) {
  return useWorkspace(({ tables }) => tables[kind].list);
}

export function useHasRecords(kind) {
  return useWorkspace(({ tables }) => tables[kind].byId.size > 0);
}

/** `key` is a field name, or a module-level function of a record. */
export function useRecordsWhere(kind, key, value) {
  return useWorkspace(({ tables }) =>
    listRecordsWhere(tables[kind], key, value),
  );
}

/** The RecordSet that domain functions read. Any record change replaces it. */
export function useRecordSet() {
  return useWorkspace(({ records }) => records);
}

/** The workspace's `{tables, records, derive}`. Any record change replaces it. */
export function useRecordState() {
  return useWorkspace(
    useShallow(({ tables, records, derive }) => ({ tables, records, derive })),
  );
}

/** Records made by the admin command have no user. */
export function useUserName(userId) {
  return useRecord("users", userId)?.name ?? "Back office";
}
