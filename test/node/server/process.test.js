import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  subscribeToEvents,
  waitForCloseCode,
} from "../../support/eventSocket.js";
import { lockRoastery } from "../../support/lockRoastery.js";
import { startServerProcess } from "../../support/serverProcess.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createSignInClient } from "../../support/signInClient.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import { startTestServer } from "../../support/testServer.js";

const { database, inbox } = await getSharedServer();

/** Sends SIGTERM to a server with a live peer, a dead peer and a write in flight. */
async function stopBusyServer() {
  const { url, stop, kill } = await startServerProcess({
    databaseUrl: database.url,
  });
  after(kill);
  const roastery = await createTestRoastery({ database, url });
  const client = await roastery.createClient();
  const live = await subscribeToEvents(url, client.tokens);
  const dead = await subscribeToEvents(url, client.tokens);
  dead.socket.pause();
  after(() => dead.socket.terminate());
  const lock = await lockRoastery(database.db, roastery.id);
  const response = client.post("/customers", { name: "Deli", code: "DELI" });
  await lock.waitForWriter();

  const exitCode = stop();
  const closeCode = await waitForCloseCode(live).finally(lock.release);

  return { closeCode, response: await response, exitCode: await exitCode };
}

const shutdown = await stopBusyServer();

test("the server exits with 0 on SIGTERM although a socket's peer is dead", () => {
  assert.equal(shutdown.exitCode, 0);
});

test("a live socket gets a close frame on SIGTERM", () => {
  assert.notEqual(shutdown.closeCode, 1006);
});

test("a write that is in flight at SIGTERM is finished", () => {
  assert.equal(shutdown.response.status, 200);
});

test("a code that was accepted just before the server closed is delivered", async () => {
  const server = await startTestServer({
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
  });
  const { email } = (await createTestRoastery(server)).admin;
  await createSignInClient(server.url, inbox).requestCode(email);

  await server.close();

  assert.ok(inbox.messages.some(({ to }) => to === email));
});
