const TIMEOUT_CHECK_INTERVAL_MS = 1000;
const DRAIN_INTERVAL_MS = 50;
// Below close-with-grace's 10 s, after which it ends the process with an error.
const DRAIN_TIMEOUT_MS = 5000;

/** Fastify's options that drop a client that sends or reads too slowly. */
export function createTimeoutOptions(timeoutSeconds) {
  const timeoutMs = timeoutSeconds * 1000;
  return {
    requestTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    // Node derives headersTimeout from the constructor's requestTimeout.
    http: {
      requestTimeout: timeoutMs,
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
    },
  };
}

/**
 * Node closes only the connections that are idle when shutdown starts. This
 * closes the others as their requests finish, and the stalled ones at the end.
 */
export function addConnectionDrain(app) {
  const { server } = app;
  app.addHook("preClose", async () => {
    const interval = setInterval(
      () => server.closeIdleConnections(),
      DRAIN_INTERVAL_MS,
    );
    const timeout = setTimeout(
      () => server.closeAllConnections(),
      DRAIN_TIMEOUT_MS,
    );
    server.once("close", () => {
      clearInterval(interval);
      clearTimeout(timeout);
    });
  });
}
