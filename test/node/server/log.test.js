import assert from "node:assert/strict";
import { after, test } from "node:test";
import { sql } from "kysely";
import { subscribeToEvents } from "../../support/eventSocket.js";
import { createTestClient } from "../../support/httpClient.js";
import { startServerProcess } from "../../support/serverProcess.js";
import { createSignInClient } from "../../support/signInClient.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await startServerForFile();
const { url, stop, kill, getOutput } = await startServerProcess({
  databaseUrl: server.settings.DATABASE_URL,
  smtpUrl: server.inbox.url,
  environment: { LOG_LEVEL: "debug" },
});
after(kill);

/** Signs in, opens a socket and refreshes. Resolves to the secrets that it used. */
async function runSession({ email }) {
  const { receiveCode, verifyCode } = createSignInClient(url, server.inbox);
  const code = await receiveCode(email);
  const { token, refreshToken } = (await verifyCode(email, code)).body;
  await subscribeToEvents(url, { token });
  await createTestClient(url, token).post("/auth/refresh", { refreshToken });
  return { code, token, refreshToken, email };
}

/** Sends "confidential" in a saved, a refused, a failing and a malformed request. */
async function sendConfidentialRequests(client) {
  const customer = { name: "Confidential Café", code: "CONFIDENTIAL-1" };
  await client.post("/customers", customer);
  await client.post("/customers", customer);
  // PostgreSQL quotes the whole row in the error for this constraint.
  await sql`alter table lots add check (origin <> 'Confidential origin')`.execute(
    server.database.db,
  );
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
}

const roastery = await createTestRoastery({ ...server, url });
const secrets = await runSession(roastery.admin);
await sendConfidentialRequests(await roastery.createClient());
await createTestClient(url).post("/analytics", { event: "screen:More" });
await stop();

const log = getOutput();
const parseEntries = () =>
  log
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));

test("the log is JSON, and names a request's route", () => {
  assert.ok(parseEntries().some(({ req }) => req?.route === "/auth/verify"));
});

test("the log names the constraint of a database error", () => {
  assert.ok(
    parseEntries().some(({ err }) => err?.constraint === "lots_origin_check"),
  );
});

test("the log holds no code, token or address", () => {
  for (const secret of Object.values(secrets)) {
    assert.doesNotMatch(log, new RegExp(`(?<!\\w)${secret}(?!\\w)`, "i"));
  }
});

test("the log holds no record contents", () => {
  assert.doesNotMatch(log, /confidential/i);
});

test("the log leaves analytics out", () => {
  assert.doesNotMatch(log, /analytics/);
});
