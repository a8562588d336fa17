import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import {
  MAX_NOTE_LENGTH,
  MAX_SOCKET_MESSAGE_BYTES,
  MAX_SOCKET_MESSAGES_PER_PING,
} from "@drumside/domain/limits.js";
import { PING_INTERVAL_MS } from "../../../server/http/socketLimits.js";
import { HANDSHAKE_TIMEOUT_MS } from "../../../server/routes/events.js";
import {
  openRawSocket,
  subscribeToEvents,
  waitForCloseCode,
} from "../../support/eventSocket.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const CLOSE_TERMINATED = 1006;
const CLOSE_TRY_AGAIN = 1013;
const MEGABYTE = 1024 * 1024;

const { database } = await getSharedServer();

/** Each test has its own server, so quotas and mocked timers stay separate. */
async function startServer(context) {
  const server = await startTestServer({
    DATABASE_URL: database.url,
    MAX_SOCKETS_PER_USER: "2",
  });
  context.after(server.close);
  const roastery = await createTestRoastery(server);
  const client = await roastery.createClient();
  return {
    url: server.url,
    roastery,
    client,
    serverSockets: server.app.websocketServer.clients,
    subscribe: (options) =>
      subscribeToEvents(server.url, client.tokens, options),
  };
}

test("a first message that is not a valid handshake closes the socket", async (context) => {
  const { url } = await startServer(context);
  for (const [message, expectedCode] of [
    ["not JSON", 1008],
    ["null", 1008],
    ['{"token": 5}', 1008],
    [Buffer.from([0, 255]), 1008],
    ['{"token": "\\u0000"}', 4401],
    ["x".repeat(MAX_SOCKET_MESSAGE_BYTES + 1), 1009],
  ]) {
    const connection = await openRawSocket(url);

    connection.socket.send(message);

    assert.equal(await waitForCloseCode(connection), expectedCode);
    assert.deepEqual(connection.messages, []);
  }
});

test("a socket that sends no handshake is dropped", async (context) => {
  const { url } = await startServer(context);
  context.mock.timers.enable({ apis: ["setTimeout"] });
  const connection = await openRawSocket(url);

  context.mock.timers.tick(HANDSHAKE_TIMEOUT_MS);
  context.mock.timers.reset();

  assert.equal(await waitForCloseCode(connection), CLOSE_TERMINATED);
});

test("a peer that misses a ping is dropped, and one that answers stays", async (context) => {
  const { subscribe, serverSockets } = await startServer(context);
  context.mock.timers.enable({ apis: ["setInterval"] });
  const live = await subscribe();
  const [liveServerSocket] = serverSockets;
  const dead = await subscribe({ autoPong: false });

  context.mock.timers.tick(PING_INTERVAL_MS);
  await once(liveServerSocket, "pong");
  context.mock.timers.tick(PING_INTERVAL_MS);
  context.mock.timers.reset();

  assert.equal(await waitForCloseCode(dead), CLOSE_TERMINATED);
  assert.equal(live.closeCode, null);
});

for (const method of ["send", "ping"]) {
  test(`a peer that floods its socket with ${method} is dropped`, async (context) => {
    const { subscribe } = await startServer(context);
    const connection = await subscribe();

    for (let index = 0; index < MAX_SOCKET_MESSAGES_PER_PING; index++) {
      connection.socket[method]("x");
    }

    assert.equal(await waitForCloseCode(connection), CLOSE_TERMINATED);
  });
}

test("a user's sockets are limited, and a teammate's are counted separately", async (context) => {
  const { url, subscribe, roastery } = await startServer(context);
  const teammate = await roastery.createClient(await roastery.addUser("sales"));

  const connections = [
    await subscribe(),
    await subscribe(),
    await subscribe(),
    await subscribeToEvents(url, teammate.tokens),
  ];

  assert.deepEqual(
    connections.map(({ closeCode }) => closeCode),
    [null, null, CLOSE_TRY_AGAIN, null],
  );
});

test("a closed socket no longer counts toward the limit", async (context) => {
  const { subscribe, serverSockets } = await startServer(context);
  await subscribe();
  (await subscribe()).socket.close();
  await waitUntil(() => serverSockets.size === 1);

  assert.equal((await subscribe()).closeCode, null);
});

test("sockets without a handshake are limited per IP address", async (context) => {
  const { url } = await startServer(context);
  await openRawSocket(url);
  await openRawSocket(url);

  assert.equal(
    await waitForCloseCode(await openRawSocket(url)),
    CLOSE_TRY_AGAIN,
  );
});

test("a peer that stops reading is dropped before 2 MB wait for it", async (context) => {
  const { subscribe, serverSockets, client, roastery } =
    await startServer(context);
  const customer = await roastery.addCustomer();
  const { socket } = await subscribe();
  context.after(() => socket.terminate());
  const [serverSocket] = serverSockets;
  const changes = Array(100).fill({
    method: "POST",
    path: `/customers/${customer.id}/interactions`,
    body: {
      type: "note",
      note: "豆".repeat(MAX_NOTE_LENGTH),
      occurredAt: "2026-01-01T00:00:00Z",
    },
  });
  socket.pause();

  let peakBytes = 0;
  for (let index = 0; index < 100 && serverSockets.size > 0; index++) {
    await client.post("/batch", { changes });
    peakBytes = Math.max(peakBytes, serverSocket.bufferedAmount);
  }

  assert.equal(serverSockets.size, 0);
  assert.ok(
    peakBytes > 0 && peakBytes < 2 * MEGABYTE,
    `${peakBytes} bytes were buffered`,
  );
});
