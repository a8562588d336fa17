import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { sql } from "kysely";
import {
  subscribeToEvents,
  waitForCloseCode,
} from "../../support/eventSocket.js";
import { createTestClient } from "../../support/httpClient.js";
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

  test("logs JSON without codes, tokens, addresses or record contents", async (context) => {
    const { url, stop, getOutput, roastery } = await startProcess(context);
    const { email } = roastery.admin;
    const { receiveCode, verifyCode } = createSignInClient(url, server.inbox);
    const code = await receiveCode(email);
    const { token, refreshToken } = (await verifyCode(email, code)).body;
    const client = createTestClient(url, token);
    // PostgreSQL quotes the whole row in the error for this constraint.
    await sql`alter table lots add check (origin <> 'Confidential origin')`.execute(
      server.database.db,
    );

    await subscribeToEvents(url, { token });
    await client.post("/auth/refresh", { refreshToken });
    await client.post("/customers", {
      name: "Confidential Café",
      code: "CONFIDENTIAL-1",
    });
    await client.post("/customers", {
      name: "Confidential Café",
      code: "CONFIDENTIAL-1",
    });
    await client.post("/lots", {
      code: "CONFIDENTIAL-2",
      origin: "Confidential origin",
      arrivedAt: "2026-01-01",
    });
    await client.get("/lookup?code=CONFIDENTIAL-1");
    await client.get("/confidential/path");
    await client.sendRawRequest("POST", "/customers", {
      headers: { "content-type": "application/json" },
      body: '{"name": Confidential',
    });
    await stop();

    const entries = getOutput()
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line));
    assert.ok(entries.some(({ req }) => req?.route === "/auth/verify"));
    assert.ok(
      entries.some(({ err }) => err?.constraint === "lots_origin_check"),
    );
    const secrets = [
      `\\b${code}\\b`,
      token,
      refreshToken,
      email,
      "confidential",
    ];
    assert.doesNotMatch(getOutput(), new RegExp(secrets.join("|"), "i"));
  });
});
