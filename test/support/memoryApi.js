import { translateAxiosError } from "../../api/ApiError.js";
import { createAnalyticsCalls } from "../../api/calls/analytics.js";
import { createAuthCalls } from "../../api/calls/auth.js";
import { createHistoryCalls } from "../../api/calls/history.js";
import { createInvoiceCalls } from "../../api/calls/invoices.js";
import { createRoastingCalls } from "../../api/calls/roasting.js";
import { createSyncCalls } from "../../api/calls/sync.js";
import { createMemoryRoastery } from "./memoryRoastery.js";
import { createChangeFeed } from "./memoryServer/changeFeed.js";
import { createRequestHandler } from "./memoryServer/routes.js";
import { createMemorySessions } from "./memoryServer/sessions.js";

// As on a network, the two sides share no objects and see no undefined values.
const copyAsJson = (value) => JSON.parse(JSON.stringify(value));

/**
 * An in-memory stand-in for the server behind the api module. Hand its
 * `createApi` to App as `services.createApi`. Files, reports and invitations are
 * not part of it; a test adds those that it needs.
 */
export function createMemoryApi(roastery = createMemoryRoastery()) {
  const sessions = createMemorySessions(roastery);
  const readPage = createChangeFeed(roastery);
  const handleRequest = createRequestHandler({ roastery, sessions, readPage });
  const requests = [];
  const sockets = new Set();
  let isOnline = true;

  function updateSockets() {
    for (const socket of sockets) {
      const user = sessions.findUser(socket.token);
      if (isOnline && user) {
        const page = readPage(user, socket.cursor);
        socket.cursor = page.cursor;
        socket.onMessage(copyAsJson(page));
      } else {
        sockets.delete(socket);
        socket.onClose({ isUnauthorized: isOnline });
      }
    }
  }

  const scheduleSocketUpdate = () => Promise.resolve().then(updateSockets);
  roastery.subscribe(scheduleSocketUpdate);

  function createHttpClient(session) {
    async function sendRequest({ method = "GET", url, params = {}, data }) {
      if (!isOnline) throw translateAxiosError({});
      const request = copyAsJson({
        method,
        path: url,
        query: params,
        body: data,
      });
      requests.push(request);
      const token = session?.tokens.token;
      const { status, body } = copyAsJson(
        await handleRequest({ ...request, token }),
      );
      if (status === 200) return body;
      if (status === 401) session?.onEnded();
      throw translateAxiosError({ response: { status, data: body } });
    }

    return {
      sendRequest,
      get: (url, params) => sendRequest({ url, params }),
      post: (url, data) => sendRequest({ method: "POST", url, data }),
    };
  }

  function createApi(session) {
    const http = createHttpClient(session);
    return {
      ...createAuthCalls(http),
      ...createSyncCalls(http),
      ...createHistoryCalls(http),
      ...createAnalyticsCalls(http),
      ...createRoastingCalls(http),
      ...createInvoiceCalls(http),
      openEventSocket(cursor, callbacks) {
        const socket = { ...callbacks, cursor, token: session.tokens.token };
        sockets.add(socket);
        scheduleSocketUpdate();
        return { close: () => sockets.delete(socket) };
      },
    };
  }

  return {
    roastery,
    createApi,
    /** Every `{method, path, query, body}` that arrived. */
    requests,
    createTokens: sessions.createTokens,
    getSignInCode: sessions.getSignInCode,

    endAllSessions() {
      sessions.endAllSessions();
      return scheduleSocketUpdate();
    },

    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      return scheduleSocketUpdate();
    },
  };
}
