import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import Button from "../../../components/Button.js";
import DownloadButton from "../../../components/DownloadButton.js";
import Notice from "../../../components/Notice.js";
import PendingChangesNotice from "../../../components/PendingChangesNotice.js";
import QueryResult from "../../../components/QueryResult.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useServerQuery } from "../../../hooks/useServerQuery.js";
import { useIsOffline, useWorkspace } from "../../../hooks/useWorkspace.js";
import { selectPendingCount } from "../../../store/selectors.js";
import { useLiveRefetch } from "./useLiveRefetch.js";

/**
 * Fetches the trace of a lot, a batch or an order, and renders `children(trace)`.
 * Offline or after a failed fetch, the trace is `buildCachedTrace()` if that is given.
 */
export default function TraceScreen({
  title,
  kind,
  id,
  buildTrace,
  buildCachedTrace,
  children,
}) {
  const isOffline = useIsOffline();
  const hasPendingChanges = useWorkspace(selectPendingCount) > 0;
  const query = useServerQuery(
    ["trace", kind, id],
    (api) => api.fetchTrace(kind, id),
    { select: buildTrace, structuralSharing: false, gcTime: 0 },
  );
  useLiveRefetch(query.refetch);
  // The server refuses a malformed `id`, as from a mistyped link, with 422.
  if (query.error?.status === 422) {
    return <MissingRecordScreen noun={RECORD_NOUNS[kind]} />;
  }
  const isCached = (isOffline || query.isError) && Boolean(buildCachedTrace);
  return (
    <StackScreen
      title={title}
      hasOwnScroll
      headerAction={
        <DownloadButton fetchFile={(api) => api.fetchTraceFile(kind, id)} />
      }
      toolbar={
        isCached ? (
          <>
            <Notice
              tone="amber"
              message="This is what this device has: the last 90 days, up to its last sync."
            />
            {!isOffline && (
              <Button
                label="Load the full trace"
                variant="text"
                isCompact
                isBusy={query.isFetching}
                onPress={() => query.refetch()}
              />
            )}
          </>
        ) : (
          hasPendingChanges && <PendingChangesNotice noun="trace" />
        )
      }
    >
      {isCached ? (
        children(buildCachedTrace())
      ) : (
        <QueryResult query={query}>{children}</QueryResult>
      )}
    </StackScreen>
  );
}
