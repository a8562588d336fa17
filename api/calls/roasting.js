import { BULK_TIMEOUT_MS } from "../httpClient.js";

const TRACE_PATHS = { lots: "lots", orders: "orders", roastedStock: "batches" };

/** `kind` is a key of TRACE_PATHS. */
export function createRoastingCalls({ get, fetchFile }) {
  return {
    fetchTrace: (kind, id) =>
      get(`/${TRACE_PATHS[kind]}/${id}/trace`, undefined, {
        timeout: BULK_TIMEOUT_MS,
        isExpectedBody: ({ records }) => Boolean(records?.[kind]),
      }),
    fetchTraceFile: (kind, id) =>
      fetchFile({ url: `/${TRACE_PATHS[kind]}/${id}/trace.csv` }),
    /** `query` is `{productId, roastDate}`. Resolves to `{records}`. */
    findBatches: (query) =>
      get("/batches", query, {
        isExpectedBody: ({ records }) => Boolean(records?.roastedStock),
      }),
    fetchPackingSlips: (orderIds) =>
      fetchFile({ method: "POST", url: "/packing-slips", data: { orderIds } }),
  };
}
