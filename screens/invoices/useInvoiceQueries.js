import {
  isBillable,
  listReadyOrders,
} from "@drumside/domain/invoicing/readyOrders.js";
import { getRetentionCutoff } from "@drumside/domain/records/retention.js";
import { DAY_MS } from "@drumside/domain/values/dates.js";
import { useMemo } from "react";
import { useRecord, useRecordsWhere } from "../../hooks/useRecords.js";
import { useServerQuery } from "../../hooks/useServerQuery.js";
import { useEngine, useRoastery } from "../../hooks/useWorkspace.js";

/** Adds the `{records}` of `fetchRecords(api)` that are past retention to the cache. */
function useCachingQuery(queryKey, fetchRecords, options) {
  const engine = useEngine();
  async function cacheRecords(api) {
    const { records } = await fetchRecords(api);
    await engine.cacheRecords(records);
    return null;
  }
  return useServerQuery(queryKey, cacheRecords, { gcTime: 0, ...options });
}

/** The orders that are ready to invoice, including those that the device had dropped. */
export function useReadyOrders() {
  const engine = useEngine();
  const roastery = useRoastery();
  const orders = useRecordsWhere("orders", isBillable, true);
  useCachingQuery(["readyOrders", roastery.invoicingFrom], (api) =>
    api.fetchReadyOrders(
      getRetentionCutoff(Date.parse(engine.getServerTime()) + DAY_MS),
    ),
  );
  return useMemo(() => listReadyOrders(orders, roastery), [orders, roastery]);
}

/** An invoice, with its older credit notes and payments fetched into the cache. */
export function useLinkedInvoice(id) {
  const invoice = useRecord("invoices", id);
  const query = useCachingQuery(
    ["invoice", id],
    (api) => api.fetchInvoice(id),
    {
      enabled: invoice?.number !== null,
    },
  );
  return { invoice, query };
}

export const useInvoiceNumbers = () =>
  useServerQuery(["invoiceNumbers"], (api) => api.fetchInvoiceNumbers(), {
    gcTime: 0,
  });
