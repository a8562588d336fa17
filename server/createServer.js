import { MAX_BODY_BYTES } from "@drumside/domain/limits.js";
import compress from "@fastify/compress";
import websocket from "@fastify/websocket";
import Fastify from "fastify";
import { addExpiredRowCleanup } from "./auth/expiredRows.js";
import { createWriter } from "./changes/createWriter.js";
import { createHeavyReader } from "./heavyReads/createHeavyReader.js";
import {
  addConnectionDrain,
  createTimeoutOptions,
} from "./http/connections.js";
import { createNotFoundRefusal, sendError } from "./http/errors.js";
import { createLoggerOptions } from "./http/logging.js";
import { addSecurityHeaders } from "./http/securityHeaders.js";
import { SOCKET_OPTIONS } from "./http/socketLimits.js";
import { registerWebApp } from "./http/webApp.js";
import { registerApi } from "./routes/index.js";
import { addSnapshotRefresh } from "./snapshots/refreshSnapshots.js";
import { createEventHub } from "./sync/createEventHub.js";

/**
 * Builds the Fastify app. The entry point supplies `database` and `mailer`.
 * Once it is ready, `app.apiRoutes` lists each API route with its config.
 */
export function createServer({ settings, database, mailer }) {
  const app = Fastify({
    logger: createLoggerOptions(settings.LOG_LEVEL),
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: sendError,
    ...createTimeoutOptions(settings.REQUEST_TIMEOUT_SECONDS),
  });
  const eventHub = createEventHub(database, app.log);
  const writer = createWriter(database, eventHub);
  const heavyReader = createHeavyReader(database);

  app.decorate("apiRoutes", []);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(createNotFoundRefusal(), request, reply),
  );
  app.addHook("onClose", () => eventHub.close());
  addSecurityHeaders(app);
  addConnectionDrain(app);
  addExpiredRowCleanup(app, database.db);
  addSnapshotRefresh(app, database);

  app.register(compress, { globalDecompression: false });
  app.register(websocket, { options: SOCKET_OPTIONS });
  app.register(registerApi, {
    settings,
    database,
    writer,
    heavyReader,
    eventHub,
    mailer,
  });
  app.register(registerWebApp, { root: settings.WEB_ROOT });
  return app;
}
