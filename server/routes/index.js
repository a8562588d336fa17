import { addAuthentication } from "../http/authentication.js";
import { addBodyParsing } from "../http/bodyParsing.js";
import { addLegacyResponses } from "../legacy/legacyClients.js";
import { registerAccountingRoutes } from "./accounting.js";
import { registerAnalyticsRoute } from "./analytics.js";
import { registerAuthRoutes } from "./auth.js";
import { registerBagLabelRoute } from "./bagLabels.js";
import { registerChangeRoutes } from "./changes.js";
import { registerConfirmationRoutes } from "./confirmations.js";
import { registerEventsRoute } from "./events.js";
import { registerHealthRoute } from "./health.js";
import { registerHistoryRoutes } from "./history.js";
import { registerInvitationRoute } from "./invitations.js";
import { registerInvoiceDocumentRoutes } from "./invoiceDocuments.js";
import { registerInvoiceRoutes } from "./invoices.js";
import { registerLabelRoute } from "./labels.js";
import { registerLookupRoute } from "./lookup.js";
import { registerOpenApiRoute } from "./openApi.js";
import { registerReportRoutes } from "./reports.js";
import { registerRoastingRoutes } from "./roasting.js";
import { registerSalesRoutes } from "./sales.js";
import { registerSyncRoutes } from "./sync.js";
import { registerTransferRoutes } from "./transfer.js";

const ROUTE_PLUGINS = [
  registerAuthRoutes,
  registerChangeRoutes,
  registerEventsRoute,
  registerHealthRoute,
  registerSyncRoutes,
  registerLookupRoute,
  registerHistoryRoutes,
  registerSalesRoutes,
  registerAnalyticsRoute,
  registerInvitationRoute,
  registerConfirmationRoutes,
  registerTransferRoutes,
  registerLabelRoute,
  registerBagLabelRoute,
  registerRoastingRoutes,
  registerReportRoutes,
  registerInvoiceRoutes,
  registerInvoiceDocumentRoutes,
  registerAccountingRoutes,
  registerOpenApiRoute,
];

/** `dependencies` is `{settings, database, writer, heavyReader, eventHub, mailer}`. */
export async function registerApi(app, dependencies) {
  app.addHook("onRoute", ({ method, url, config = {} }) => {
    if (method !== "HEAD") app.apiRoutes.push({ ...config, method, url });
  });
  app.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
  });
  addAuthentication(app, dependencies);
  addBodyParsing(app);
  addLegacyResponses(app, dependencies);
  for (const plugin of ROUTE_PLUGINS) await app.register(plugin, dependencies);
}
