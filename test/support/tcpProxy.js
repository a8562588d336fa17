import { once } from "node:events";
import { connect, createServer } from "node:net";

/**
 * A loopback proxy to `targetUrl`. `setMode` takes:
 *
 * - "up": new connections are forwarded
 * - "down": open and new connections are reset
 * - "hung": open and new connections stay open, and silent for good
 */
export async function startTcpProxy(targetUrl, defaultPort) {
  const target = new URL(targetUrl);
  const sockets = new Set();
  const silencedSockets = new WeakSet();
  let mode = "up";

  function trackSocket(socket) {
    sockets.add(socket);
    socket.on("error", () => {}).on("close", () => sockets.delete(socket));
    return socket;
  }

  function forwardData(source, destination) {
    source.pipe(destination);
    source.on("close", () => {
      if (!silencedSockets.has(source)) destination.destroy();
    });
  }

  const server = createServer((client) => {
    trackSocket(client);
    if (mode === "down") client.resetAndDestroy();
    if (mode !== "up") return;
    const upstream = trackSocket(
      connect(target.port || defaultPort, target.hostname),
    );
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function setMode(nextMode) {
    mode = nextMode;
    for (const socket of sockets) {
      if (mode === "down") socket.destroy();
      if (mode === "hung") silencedSockets.add(socket.unpipe());
    }
  }

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    setMode,
    close() {
      setMode("down");
      return once(server.close(), "close");
    },
  };
}
