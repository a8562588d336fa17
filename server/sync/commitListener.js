import { createClient } from "../database/openDatabase.js";

export const COMMIT_CHANNEL = "drumside_commits";

const RECONNECT_DELAY_MS = 1000;

/** Calls `onNotification` with each parsed payload. Returns a stop function. */
export function listenForCommits(databaseUrl, onNotification, log) {
  let client;
  let reconnectTimer;

  const logFailure = (error) =>
    log.warn({ err: error }, "LISTEN connection failed");

  function scheduleReconnect() {
    reconnectTimer = setTimeout(connect, RECONNECT_DELAY_MS);
  }

  function connect() {
    client = createClient(databaseUrl);
    client.on("notification", ({ payload }) =>
      onNotification(JSON.parse(payload)),
    );
    client.on("error", logFailure);
    client.once("end", scheduleReconnect);
    client
      .connect()
      .then(() => client.query(`listen ${COMMIT_CHANNEL}`))
      .catch(logFailure);
  }

  connect();
  return function stopListening() {
    clearTimeout(reconnectTimer);
    client.off("end", scheduleReconnect);
    return client.end();
  };
}
