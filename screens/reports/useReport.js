import { useIsFocused } from "@react-navigation/native";
import debounce from "lodash.debounce";
import { use, useEffect } from "react";
import { useServerQuery } from "../../hooks/useServerQuery.js";
import { WorkspaceContext } from "../../hooks/useWorkspace.js";

const REFETCH_DELAY_MS = 1000;
const MAX_REFETCH_DELAY_MS = 5000;

function prepareListRows(report) {
  const rows = report.rows.map((row) => ({
    ...row,
    id: [row.type, row.customerId, row.productId, row.lotId, row.label].join(),
    totals: report.totals,
  }));
  return { ...report, rows };
}

function useRefetchOnChange(refetch, isEnabled) {
  const store = use(WorkspaceContext);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const scheduleRefetch = debounce(refetch, REFETCH_DELAY_MS, {
      maxWait: MAX_REFETCH_DELAY_MS,
    });
    let previousRecords = store.getState().records;
    const unsubscribe = store.subscribe(() => {
      const { records } = store.getState();
      if (records !== previousRecords) scheduleRefetch();
      previousRecords = records;
    });
    return () => {
      unsubscribe();
      scheduleRefetch.cancel();
    };
  }, [store, refetch, isEnabled]);
}

/**
 * Fetches a report, and again when records change while the screen is focused.
 * `summary` is the report, and stays while another report of the same
 * `sectionKey` and `period` loads. Each row also has the report's `totals`.
 */
export function useReport(sectionKey, reportName, period) {
  const isFocused = useIsFocused();
  const summaryKey = [sectionKey, period.from, period.to].join();
  const query = useServerQuery(
    ["report", summaryKey, reportName],
    (api) => api.fetchReport(reportName, period),
    {
      enabled: isFocused,
      select: prepareListRows,
      gcTime: 0,
      placeholderData: (previousReport, previousQuery) =>
        previousQuery?.queryKey.includes(summaryKey)
          ? previousReport
          : undefined,
    },
  );
  const { data, error, isError, isPending, isPlaceholderData, refetch } = query;
  useRefetchOnChange(refetch, isFocused);

  const hasRows = !isError && data?.rows.length > 0;
  return {
    query: {
      error,
      isError,
      isPending: isPending || isPlaceholderData,
      refetch,
    },
    summary: hasRows ? data : null,
    rows: hasRows && !isPlaceholderData ? data.rows : [],
  };
}
