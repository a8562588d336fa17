import { HEARTBEAT_INTERVAL_MS } from "@drumside/domain/changes/protocol.js";
import { getBackoffDelayMs } from "./backoff.js";

// React Native reports no pongs, so silence is the only sign of a dead socket.
const SILENCE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

/** Keeps the /events socket open. `onMessage` gets pages and heartbeats. */
export function createLiveConnection({
  api,
  clock,
  getCursor,
  onMessage,
  onClose,
}) {
  let socket = null;
  // Either the silence timeout or the reconnect delay.
  let timer;
  let failureCount = 0;

  function restartTimer(callback, delayMs) {
    clock.clearTimeout(timer);
    timer = clock.setTimeout(callback, delayMs);
  }

  function connect() {
    if (socket) return;
    restartTimer(handleClose, SILENCE_TIMEOUT_MS);
    socket = api.openEventSocket(getCursor(), {
      onMessage(message) {
        failureCount = 0;
        restartTimer(handleClose, SILENCE_TIMEOUT_MS);
        onMessage(message);
      },
      onClose: handleClose,
    });
  }

  function disconnect() {
    clock.clearTimeout(timer);
    socket?.close();
    socket = null;
  }

  function handleClose({ isUnauthorized = false } = {}) {
    disconnect();
    restartTimer(connect, getBackoffDelayMs(failureCount++));
    onClose({ isUnauthorized });
  }

  return { connect, disconnect };
}
