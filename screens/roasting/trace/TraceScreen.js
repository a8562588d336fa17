import IconButton from "../../../components/IconButton.js";
import Notice from "../../../components/Notice.js";
import QueryResult from "../../../components/QueryResult.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useDownload } from "../../../hooks/useDownload.js";
import { useServerQuery } from "../../../hooks/useServerQuery.js";
import { useWorkspace } from "../../../hooks/useWorkspace.js";
import { selectPendingCount } from "../../../store/selectors.js";

/** Fetches the trace of a lot or an order, and renders `children(trace)`. */
export default function TraceScreen({ title, kind, id, buildTrace, children }) {
  const downloadFile = useDownload();
  const hasPendingChanges = useWorkspace(selectPendingCount) > 0;
  const query = useServerQuery(
    // The key changes once the queue has synced, which fetches the trace again.
    ["trace", kind, id, hasPendingChanges],
    (api) => api.fetchTrace(kind, id),
    { select: buildTrace, structuralSharing: false, gcTime: 0 },
  );
  return (
    <StackScreen
      title={title}
      hasOwnScroll
      headerAction={
        <IconButton
          icon="download-outline"
          label="Export as CSV"
          onPress={() => downloadFile((api) => api.fetchTraceFile(kind, id))}
        />
      }
      toolbar={
        hasPendingChanges && (
          <Notice
            tone="amber"
            message="Changes that are waiting to sync are not in this trace."
          />
        )
      }
    >
      <QueryResult query={query}>{children}</QueryResult>
    </StackScreen>
  );
}
