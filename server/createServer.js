import {
  MAX_BODY_BYTES,
  MAX_SOCKET_MESSAGE_BYTES,
} from "@drumside/domain/limits.js";
import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import websocket from "@fastify/websocket";
import Fastify from "fastify";
import { createWriter } from "./changes/createWriter.js";
import { createNotFoundRefusal, sendError } from "./http/errors.js";
import { createLoggerOptions } from "./http/logging.js";
import { CONTENT_SECURITY_POLICY, registerWebApp } from "./http/webApp.js";
import { registerApi } from "./routes/index.js";
import { createEventHub } from "./sync/createEventHub.js";

/** Builds the Fastify app. The entry point supplies `database` and `mailer`. */
export function createServer({ settings, database, mailer }) {
  const app = Fastify({
    logger: createLoggerOptions(settings.LOG_LEVEL),
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: sendError,
  });
  const eventHub = createEventHub(database, app.log);
  const writer = createWriter(database, eventHub.publishCommit);

  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(createNotFoundRefusal(), request, reply),
  );
  app.addHook("onClose", () => eventHub.close());

  app.register(helmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  app.register(compress, { globalDecompression: false });
  app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
  });
  app.register(registerApi, { database, writer, eventHub, mailer });
  app.register(registerWebApp, { root: settings.WEB_ROOT });
  return app;
}
