import {
  SOCKET_CLOSE_TRY_AGAIN,
  SOCKET_CLOSE_UNAUTHORIZED,
} from "@drumside/domain/changes/protocol.js";
import { z } from "zod";
import { findSession, getUserKey } from "../auth/sessions.js";
import { createSocketQuota, superviseSocket } from "../http/socketLimits.js";
import { isLegacyClient, LegacySubscriber } from "../legacy/legacyClients.js";
import { pageSchema } from "../openApi/responseSchemas.js";
import { Subscriber } from "../sync/Subscriber.js";

export const HANDSHAKE_TIMEOUT_MS = 10_000;
const SOCKET_CLOSE_POLICY_VIOLATION = 1008;

const handshakeSchema = z.object({
  token: z.string(),
  since: z.string().nullish(),
  schemaVersion: z.int().optional(),
});

// The token arrives in the first message: a browser cannot set the header.
const config = {
  summary:
    "WebSocket: send {token, since, schemaVersion}, then receive pages like those of /sync, and heartbeats",
  isPublic: true,
  status: 101,
  response: pageSchema,
};

function parseHandshake(message) {
  try {
    return handshakeSchema.parse(JSON.parse(message));
  } catch {
    return null;
  }
}

export async function registerEventsRoute(
  app,
  { settings, database, eventHub },
) {
  // A socket counts toward its IP address until it has named its user.
  const quota = createSocketQuota(settings.MAX_SOCKETS_PER_USER);
  const refuseOverQuota = (socket) =>
    socket.close(SOCKET_CLOSE_TRY_AGAIN, "Too many connections");

  async function subscribeSocket(socket, message) {
    const handshake = parseHandshake(message);
    if (!handshake) {
      socket.close(SOCKET_CLOSE_POLICY_VIOLATION, "Expected {token, since}");
      return;
    }
    const db = database.preparedDb;
    const session = await findSession(db, handshake.token);
    const isLegacy =
      session && (await isLegacyClient(db, session, handshake.schemaVersion));
    if (socket.readyState !== socket.OPEN) return;
    if (!session) {
      socket.close(SOCKET_CLOSE_UNAUTHORIZED, "Session is not valid");
    } else if (!quota.acquire(getUserKey(session), socket)) {
      refuseOverQuota(socket);
    } else {
      const SubscriberClass = isLegacy ? LegacySubscriber : Subscriber;
      const subscriber = new SubscriberClass(
        socket,
        session,
        handshake.since ?? null,
      );
      socket.once("close", eventHub.subscribe(subscriber));
    }
  }

  app.get("/events", { config, websocket: true }, (socket, { ip, log }) => {
    superviseSocket(socket);
    if (!quota.acquire(ip, socket)) {
      refuseOverQuota(socket);
      return;
    }
    const timer = setTimeout(() => socket.terminate(), HANDSHAKE_TIMEOUT_MS);
    socket.once("close", () => clearTimeout(timer));
    socket.once("message", async (message) => {
      clearTimeout(timer);
      await subscribeSocket(socket, message).catch((error) => {
        log.warn({ err: error }, "Socket subscription failed");
        socket.close(SOCKET_CLOSE_TRY_AGAIN);
      });
      quota.release(ip, socket);
    });
  });
}
