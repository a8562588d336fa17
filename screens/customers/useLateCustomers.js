import { useMemo } from "react";
import { useCalendar } from "../../hooks/useCalendar.js";
import { useOlderOrderTimes } from "../../hooks/useOlderOrderTimes.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { findLateCustomers } from "../../store/lateCustomers.js";

/**
 * Recent orders come from the cache, so the list follows every change. Slow
 * rhythms also need the server's older orders, and without them it `isPartial`.
 */
export function useLateCustomers(customers) {
  const ordersTable = useWorkspace(({ tables }) => tables.orders);
  const derive = useWorkspace((state) => state.derive);
  const calendar = useCalendar();
  const { data, isPending, refetch } = useOlderOrderTimes();
  const lateCustomers = useMemo(
    () =>
      findLateCustomers(
        { customers, ordersTable, olderOrderTimes: data?.orderTimes },
        calendar,
        derive,
      ),
    [customers, ordersTable, data, calendar, derive],
  );
  return {
    lateCustomers,
    isLoading: isPending,
    isPartial: !data && !isPending,
    retryFetch: refetch,
  };
}
