import { useShallow } from "zustand/react/shallow";
import { selectFailedCount, selectPendingCount } from "../store/selectors.js";
import { statuses } from "../theme/index.js";
import { useWorkspace } from "./useWorkspace.js";

function selectSyncSummary(state) {
  const failedCount = selectFailedCount(state);
  const pendingCount = selectPendingCount(state);
  if (failedCount > 0) {
    return { ...statuses.change.failed, label: `${failedCount} failed` };
  }
  if (pendingCount > 0) {
    return { ...statuses.change.queued, label: `${pendingCount} waiting` };
  }
  if (state.status.error) return statuses.connection.offline;
  if (state.status.isLive) return statuses.connection.live;
  return state.status.isSyncing
    ? statuses.connection.syncing
    : statuses.connection.polling;
}

/** The `{label, tone, icon}` that sums up the queue and the connection. */
export const useSyncSummary = () => useWorkspace(useShallow(selectSyncSummary));
