import { listRecordsWhere } from "../store/tables.js";
import { useWorkspace } from "./useWorkspace.js";

export function useRecord(kind, id) {
  return useWorkspace(({ tables }) => tables[kind].byId.get(id));
}

/** Every record of a kind, in display order. */
export function useRecords(kind) {
  return useWorkspace(({ tables }) => tables[kind].list);
}

export function useRecordsWhere(kind, field, value) {
  return useWorkspace(({ tables }) =>
    listRecordsWhere(tables[kind], field, value),
  );
}

/** The RecordSet that domain functions read. Any record change replaces it. */
export function useRecordSet() {
  return useWorkspace(({ records }) => records);
}

/** Records made by the admin command have no user. */
export function useUserName(userId) {
  return useRecord("users", userId)?.name ?? "Back office";
}
