import { SOCKET_CLOSE_UNAUTHORIZED } from "@drumside/domain/changes/protocol.js";
import { SCHEMA_VERSION } from "@drumside/domain/records/kinds.js";

function parseMessage(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Opens /events. After `close()`, neither callback runs again. */
export function openEventSocket({
  WebSocket,
  apiUrl,
  token,
  since,
  onMessage,
  onClose,
}) {
  const socket = new WebSocket(`${apiUrl.replace(/^http/, "ws")}/events`);

  socket.onopen = () =>
    socket.send(
      JSON.stringify({ token, since, schemaVersion: SCHEMA_VERSION }),
    );
  socket.onmessage = ({ data }) => {
    const message = parseMessage(data);
    if (message) onMessage(message);
    else onClose({ isUnauthorized: false });
  };
  socket.onclose = ({ code }) =>
    onClose({ isUnauthorized: code === SOCKET_CLOSE_UNAUTHORIZED });
  // A close event follows every error.
  socket.onerror = () => {};

  return {
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
