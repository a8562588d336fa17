import { sql } from "kysely";
import { createClient } from "./openDatabase.js";

const CHANNEL_NAME = "drumside";

const RECONNECT_DELAY_MS = 1000;

/** An SQL expression that sends `payload` to every server process on commit. */
export const buildNotification = (payload) =>
  sql`pg_notify(${CHANNEL_NAME}, ${JSON.stringify(payload)})`;

/** Calls `onNotification` with each parsed payload. Returns a stop function. */
export function listenForNotifications(databaseUrl, onNotification, log) {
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
      .then(() => client.query(`listen ${CHANNEL_NAME}`))
      .catch(logFailure);
  }

  connect();
  return function stopListening() {
    clearTimeout(reconnectTimer);
    client.off("end", scheduleReconnect);
    return client.end();
  };
}
