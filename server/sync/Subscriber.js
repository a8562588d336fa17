import { SOCKET_CLOSE_UNAUTHORIZED } from "@drumside/domain/changes/protocol.js";
import { serializePage } from "./serializePage.js";

// A peer that reads more slowly than this is dropped, and pulls on reconnect.
const MAX_BUFFERED_BYTES = 1024 * 1024;

/** An authenticated /events socket and the cursor that it has been sent. */
export class Subscriber {
  hasReceivedPage = false;

  constructor(socket, session, cursor) {
    Object.assign(this, { socket, session, cursor });
  }

  sendPage(page) {
    this.cursor = page.cursor;
    this.hasReceivedPage = true;
    this.send(serializePage(page, this.session.userId));
  }

  /** Tells the device to pull; later events follow on from `headCursor`. */
  announceChanges({ headCursor, reset }) {
    const { cursor } = this;
    this.sendPage({
      since: cursor,
      cursor,
      more: true,
      reset,
      recordsJson: "{}",
      removed: {},
      applied: [],
    });
    this.cursor = headCursor;
  }

  send(text) {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.socket.terminate();
    } else this.socket.send(text);
  }

  revoke() {
    this.socket.close(SOCKET_CLOSE_UNAUTHORIZED, "Session is not valid");
  }
}
