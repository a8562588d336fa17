import { createAnalyticsCalls } from "./calls/analytics.js";
import { createAuthCalls } from "./calls/auth.js";
import { createHistoryCalls } from "./calls/history.js";
import { createInvoiceCalls } from "./calls/invoices.js";
import { createLabelCalls } from "./calls/labels.js";
import { createReportCalls } from "./calls/reports.js";
import { createRoastingCalls } from "./calls/roasting.js";
import { createSyncCalls } from "./calls/sync.js";
import { createTeamCalls } from "./calls/team.js";
import { createTransferCalls } from "./calls/transfer.js";
import { openEventSocket } from "./eventSocket.js";
import { createHttpClient } from "./httpClient.js";

/** Every call that the app makes to its server. */
export function createApi({ apiUrl, WebSocket, session }) {
  const http = createHttpClient(apiUrl, session);
  return {
    ...createAuthCalls(http),
    ...createSyncCalls(http),
    ...createHistoryCalls(http),
    ...createAnalyticsCalls(http),
    ...createTeamCalls(http),
    ...createTransferCalls(http),
    ...createLabelCalls(http),
    ...createRoastingCalls(http),
    ...createReportCalls(http),
    ...createInvoiceCalls(http),
    openEventSocket: (since, callbacks) =>
      openEventSocket({
        WebSocket,
        apiUrl,
        token: http.getToken(),
        since,
        ...callbacks,
      }),
  };
}
