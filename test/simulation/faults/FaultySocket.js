import WebSocket from "ws";

/** Each decides how one message reaches the app. */
const SOCKET_FAULTS = {
  eventLost() {},

  eventDuplicated({ deliver, delayMs }) {
    deliver();
    setTimeout(deliver, delayMs);
  },

  eventDelayed({ deliver, delayMs }) {
    setTimeout(deliver, delayMs);
  },

  socketHalfOpen({ socket }) {
    socket.isHalfOpen = true;
  },
};

/** The part of WebSocket that the api module uses, over a FaultyNetwork. */
export class FaultySocket {
  isHalfOpen = false;
  #socket;

  constructor(network) {
    const serverUrl = network.mode === "online" && network.pickServer().url;
    if (!serverUrl) {
      setImmediate(() => this.onclose?.({}));
      return;
    }
    this.#socket = new WebSocket(`${serverUrl}/events`);
    this.#socket.onerror = (event) => this.onerror(event);
    this.#socket.onopen = (event) => this.onopen?.(event);
    this.#socket.onclose = (event) => {
      if (!this.isHalfOpen) this.onclose?.(event);
    };
    this.#socket.onmessage = (event) => {
      if (network.mode !== "online") this.isHalfOpen = true;
      if (this.isHalfOpen) return;
      const deliver = () => this.onmessage?.(event);
      const injectFault = network.pickFault(SOCKET_FAULTS) ?? deliver;
      injectFault({ deliver, socket: this, delayMs: network.drawDelayMs() });
    };
  }

  send(text) {
    this.#socket.send(text);
  }

  close() {
    this.#socket?.terminate();
  }
}
