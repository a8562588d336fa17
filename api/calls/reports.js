import { BULK_TIMEOUT_MS } from "../httpClient.js";

/** `period` is `{from, to}`. */
export function createReportCalls({ get, fetchFile }) {
  return {
    fetchReport: (name, period) =>
      get(`/reports/${name}`, period, {
        timeout: BULK_TIMEOUT_MS,
        isExpectedBody: ({ rows }) => Array.isArray(rows),
      }),
    fetchReportFile: (name, period) =>
      fetchFile({ url: `/reports/${name}/csv`, params: period }),
  };
}
