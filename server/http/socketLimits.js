import {
  MAX_SOCKET_MESSAGE_BYTES,
  MAX_SOCKET_MESSAGES_PER_PING,
} from "@drumside/domain/limits.js";

export const PING_INTERVAL_MS = 30_000;

export const SOCKET_OPTIONS = {
  maxPayload: MAX_SOCKET_MESSAGE_BYTES,
  // A dead peer never answers a close frame, and would delay shutdown by 30 s.
  closeTimeout: 2000,
};

/** Terminates the socket if its peer misses a ping or floods it with frames. */
export function superviseSocket(socket) {
  let isAwaitingPong = false;
  let messageCount = 0;

  const timer = setInterval(() => {
    if (isAwaitingPong) socket.terminate();
    else socket.ping();
    isAwaitingPong = true;
    messageCount = 0;
  }, PING_INTERVAL_MS);

  socket.on("pong", () => {
    isAwaitingPong = false;
  });
  // Each ping queues a pong, which a peer that never reads would accumulate.
  for (const eventName of ["message", "ping", "pong"]) {
    socket.on(eventName, () => {
      if (++messageCount > MAX_SOCKET_MESSAGES_PER_PING) socket.terminate();
    });
  }
  socket.once("close", () => clearInterval(timer));
}

/** Tracks open sockets by owner, up to `maxCount` for each. */
export function createSocketQuota(maxCount) {
  const socketsByOwner = new Map();

  function release(owner, socket) {
    const sockets = socketsByOwner.get(owner);
    sockets?.delete(socket);
    if (sockets?.size === 0) socketsByOwner.delete(owner);
  }

  /** Returns false if the owner's quota is full. */
  function acquire(owner, socket) {
    const sockets = socketsByOwner.get(owner) ?? new Set();
    if (sockets.size >= maxCount) return false;
    socketsByOwner.set(owner, sockets.add(socket));
    socket.once("close", () => release(owner, socket));
    return true;
  }

  return { acquire, release };
}
