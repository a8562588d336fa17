import { listLateCustomers } from "@drumside/domain/customers/orderingRhythm.js";
import { useMemo } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { useOlderOrderTimes } from "../../hooks/useOlderOrderTimes.js";
import { useRecords } from "../../hooks/useRecords.js";
import { useRoastery } from "../../hooks/useWorkspace.js";

/**
 * Recent orders come from the cache, so the list follows every change. Slow
 * rhythms also need the server's older orders, and without them it `isPartial`.
 */
export function useLateCustomers(customers) {
  const orders = useRecords("orders");
  const { today } = useFormat();
  const roastery = useRoastery();
  const { data, isPending, refetch } = useOlderOrderTimes();
  const lateCustomers = useMemo(
    () =>
      listLateCustomers(
        { customers, orders, olderOrderTimes: data?.orderTimes },
        { today, roastery },
      ),
    [customers, orders, data, today, roastery],
  );
  return {
    lateCustomers,
    isLoading: isPending,
    isPartial: !data && !isPending,
    retryFetch: refetch,
  };
}
