import { listLateCustomers } from "@drumside/domain/customers/orderingRhythm.js";
import { RETENTION_DAYS } from "@drumside/domain/records/retention.js";
import { getZonedNoon, shiftDate } from "@drumside/domain/values/dates.js";
import { useMemo } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecords } from "../../hooks/useRecords.js";
import { useServerQuery } from "../../hooks/useServerQuery.js";
import { useRoastery } from "../../hooks/useWorkspace.js";

/**
 * Recent orders come from the cache, so the list follows every change. Slow
 * rhythms also need the server's older orders, and without them it `isPartial`.
 */
export function useLateCustomers(customers) {
  const orders = useRecords("orders");
  const { today } = useFormat();
  const { timeZone } = useRoastery();
  // Later than the cache's cutoff all day, so that no order is in neither source.
  const before = getZonedNoon(shiftDate(today, 1 - RETENTION_DAYS), timeZone);
  const { data, isPending } = useServerQuery(["orderTimes", before], (api) =>
    api.fetchOrderTimes(before),
  );
  const lateCustomers = useMemo(
    () =>
      listLateCustomers(
        { customers, orders, olderOrderTimes: data?.orderTimes },
        { today, timeZone },
      ),
    [customers, orders, data, today, timeZone],
  );
  return {
    lateCustomers,
    isLoading: isPending,
    isPartial: !data && !isPending,
  };
}
