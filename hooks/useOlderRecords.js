import {
  HISTORY_PAGE_SIZE,
  HISTORY_PARENTS,
} from "@drumside/domain/records/historyPages.js";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useRecordsWhere } from "./useRecords.js";
import { useApi, useEngine, useIsOffline } from "./useWorkspace.js";

/** Fetches the server's first `pageCount` pages into the cache. */
function useHistoryPages(kind, parentId, pageCount) {
  const api = useApi();
  const engine = useEngine();
  const isOffline = useIsOffline();

  async function cachePage({ pageParam: before }) {
    const page = await api.fetchHistoryPage({ kind, parentId, before });
    await engine.cacheRecords(page.records);
    return { nextBefore: page.nextBefore };
  }

  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: ["history", kind, parentId],
      queryFn: cachePage,
      initialPageParam: null,
      getNextPageParam: (page) => page.nextBefore,
      enabled: !isOffline,
      networkMode: "always",
      retry: false,
      gcTime: 0,
    });

  const needsNextPage = hasNextPage && data.pages.length < pageCount;
  useEffect(() => {
    if (needsNextPage && !isFetching && !isOffline && !error) fetchNextPage();
  }, [data, needsNextPage, isFetching, isOffline, error, fetchNextPage]);

  // A parent that has not synced yet has no history on the server.
  const isComplete = data ? !hasNextPage : error?.code === "not_found";
  const isPartial = !isComplete && (isOffline || error !== null);
  return { hasNextPage, isFetching, isPartial, refetch };
}

/**
 * The records of a kind in HISTORY_PARENTS that belong to `parentId`, newest
 * first, including those past the cache's retention. Pass the result to OlderRecordsFooter.
 */
export function useOlderRecords(kind, parentId) {
  const { parentField } = HISTORY_PARENTS[kind];
  const cachedRecords = useRecordsWhere(kind, parentField, parentId);
  const [pageCount, setPageCount] = useState(1);
  const { hasNextPage, isFetching, isPartial, refetch } = useHistoryPages(
    kind,
    parentId,
    pageCount,
  );
  const records = cachedRecords.slice(0, pageCount * HISTORY_PAGE_SIZE);
  return {
    records,
    isEmpty: records.length === 0 && !isFetching && !isPartial,
    isLoading: isFetching,
    isPartial,
    hasOlder:
      cachedRecords.length > records.length || (hasNextPage && !isPartial),
    showOlder: () => setPageCount(pageCount + 1),
    retryFetch: refetch,
  };
}
