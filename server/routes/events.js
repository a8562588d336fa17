import { SOCKET_CLOSE_UNAUTHORIZED } from "@drumside/domain/changes/protocol.js";
import { z } from "zod";
import { authenticateToken } from "../auth/sessions.js";
import { PUBLIC_ROUTE } from "../http/authentication.js";
import { Subscriber } from "../sync/Subscriber.js";

const HANDSHAKE_TIMEOUT_MS = 10_000;
const SOCKET_CLOSE_POLICY_VIOLATION = 1008;

const handshakeSchema = z.object({
  token: z.string(),
  since: z.string().nullish(),
});

export async function registerEventsRoute(app, { database, eventHub }) {
  async function subscribeSocket(socket, message) {
    const { token, since } = handshakeSchema.parse(JSON.parse(message));
    const session = await authenticateToken(database.db, token);
    if (socket.readyState !== socket.OPEN) return;
    const subscriber = new Subscriber(socket, session, since ?? null);
    socket.once("close", eventHub.subscribe(subscriber));
  }

  // The token arrives in the first message: a browser cannot set the header.
  app.get("/events", { ...PUBLIC_ROUTE, websocket: true }, (socket) => {
    const timer = setTimeout(() => socket.terminate(), HANDSHAKE_TIMEOUT_MS);
    socket.once("close", () => clearTimeout(timer));
    socket.once("message", (message) => {
      clearTimeout(timer);
      subscribeSocket(socket, message).catch(({ status }) => {
        socket.close(
          status === 401
            ? SOCKET_CLOSE_UNAUTHORIZED
            : SOCKET_CLOSE_POLICY_VIOLATION,
        );
      });
    });
  });
}
