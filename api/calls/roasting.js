import { BULK_TIMEOUT_MS } from "../httpClient.js";

/** `kind` is "lots" or "orders". */
export function createRoastingCalls({ get, fetchFile }) {
  return {
    fetchTrace: (kind, id) =>
      get(`/${kind}/${id}/trace`, undefined, {
        timeout: BULK_TIMEOUT_MS,
        isExpectedBody: ({ records }) => Boolean(records?.[kind]),
      }),
    fetchTraceFile: (kind, id) =>
      fetchFile({ url: `/${kind}/${id}/trace.csv` }),
    fetchPackingSlips: (orderIds) =>
      fetchFile({ method: "POST", url: "/packing-slips", data: { orderIds } }),
  };
}
