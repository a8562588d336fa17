import { useRecord } from "../../../hooks/useRecords.js";
import { useServerQuery } from "../../../hooks/useServerQuery.js";
import { useEngine } from "../../../hooks/useWorkspace.js";

/** An order that is fetched into the cache if it is past the cache's retention. */
export function useLinkedOrder(orderId) {
  const engine = useEngine();
  const order = useRecord("orders", orderId);

  async function cacheOrder(api) {
    const { records } = await api.fetchOrder(orderId);
    await engine.cacheRecords(records);
    return records;
  }

  const query = useServerQuery(["order", orderId], cacheOrder, {
    enabled: !order,
    gcTime: 0,
  });
  return { order, query };
}
