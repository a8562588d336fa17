import { SOCKET_CLOSE_UNAUTHORIZED } from "@drumside/domain/changes/protocol.js";

// A peer that reads more slowly than this is dropped, and pulls on reconnect.
const MAX_BUFFERED_BYTES = 1024 * 1024;

/** An authenticated /events socket and the cursor that it has been sent. */
export class Subscriber {
  hasReceivedPage = false;

  constructor(socket, session, cursor) {
    Object.assign(this, { socket, session, cursor });
  }

  sendPage(json, nextCursor) {
    this.cursor = nextCursor;
    this.hasReceivedPage = true;
    this.send(json);
  }

  /** `json` is a string or a Buffer; either goes out as a text frame. */
  send(json) {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.socket.terminate();
    } else this.socket.send(json, { binary: false });
  }

  revoke() {
    this.socket.close(SOCKET_CLOSE_UNAUTHORIZED, "Session is not valid");
  }
}
