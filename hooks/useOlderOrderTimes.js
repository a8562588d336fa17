import { RETENTION_DAYS } from "@drumside/domain/records/retention.js";
import { getZonedNoon, shiftDate } from "@drumside/domain/values/dates.js";
import { useFormat } from "./useFormat.js";
import { useServerQuery } from "./useServerQuery.js";
import { useRoastery } from "./useWorkspace.js";

/** A query of when each customer last ordered before the cache's retention. */
export function useOlderOrderTimes(queryOptions) {
  const { today } = useFormat();
  const roastery = useRoastery();
  // Later than the cache's cutoff all day, so that no order is in neither source.
  const before = getZonedNoon(shiftDate(today, 1 - RETENTION_DAYS), roastery);
  return useServerQuery(
    ["orderTimes", before],
    (api) => api.fetchOrderTimes(before),
    queryOptions,
  );
}
