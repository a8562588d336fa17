import { BULK_TIMEOUT_MS } from "../httpClient.js";

// Sales by customer and product can have 100,000 rows. Its file has them all.
const MAX_LISTED_ROWS = 1000;

/** `period` is `{from, to}`. */
export function createReportCalls({ get, fetchFile }) {
  return {
    fetchReport: (name, period) =>
      get(
        `/reports/${name}`,
        { ...period, limit: MAX_LISTED_ROWS },
        {
          timeout: BULK_TIMEOUT_MS,
          isExpectedBody: ({ rows }) => Array.isArray(rows),
        },
      ),
    fetchReportFile: (name, period) =>
      fetchFile({ url: `/reports/${name}/csv`, params: period }),
  };
}
