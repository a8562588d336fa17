import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  subscribeToEvents,
  waitForCloseCode,
} from "../../support/eventSocket.js";
import { lockRoastery } from "../../support/lockRoastery.js";
import { startServerProcess } from "../../support/serverProcess.js";
import { createSignInClient } from "../../support/signInClient.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await startServerForFile();

async function startProcess(context) {
  const serverProcess = await startServerProcess({
    databaseUrl: server.settings.DATABASE_URL,
    smtpUrl: server.inbox.url,
    environment: { LOG_LEVEL: "debug" },
  });
  context.after(serverProcess.kill);
  const roastery = await createTestRoastery({
    ...server,
    url: serverProcess.url,
  });
  return { ...serverProcess, roastery };
}

describe("the server process", { concurrency: true }, () => {
  test("exits with 0 on SIGTERM although a socket's peer is dead", async (context) => {
    const { url, stop, roastery } = await startProcess(context);
    const { tokens } = await roastery.createClient();
    const live = await subscribeToEvents(url, tokens);
    const dead = await subscribeToEvents(url, tokens);
    dead.socket.pause();
    context.after(() => dead.socket.terminate());

    assert.equal(await stop(), 0);
    assert.notEqual(await waitForCloseCode(live), 1006);
  });

  test("finishes a write that is in flight at SIGTERM", async (context) => {
    const { url, stop, roastery } = await startProcess(context);
    const client = await roastery.createClient();
    const connection = await subscribeToEvents(url, client.tokens);
    const lock = await lockRoastery(server.database.db, roastery.id);
    const response = client.post("/customers", { name: "Deli", code: "DELI" });
    await lock.waitForWriter();

    const exitCode = stop();
    await waitForCloseCode(connection);
    await lock.release();

    assert.equal((await response).status, 200);
    assert.equal(await exitCode, 0);
  });

  test("delivers a code that it accepted just before SIGTERM", async (context) => {
    const { url, stop, roastery } = await startProcess(context);
    await createSignInClient(url, server.inbox).requestCode(
      roastery.admin.email,
    );

    await stop();

    assert.ok(
      server.inbox.messages.some(({ to }) => to === roastery.admin.email),
    );
  });
});
