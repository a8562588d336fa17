import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { addUser, deactivateUser } from "../../../server/admin/accounts.js";
import { hashSecret } from "../../../server/auth/secrets.js";
import {
  subscribeToEvents,
  waitForCloseCode,
} from "../../support/eventSocket.js";
import {
  countStatuses,
  createTestClient,
  sendInParallel,
} from "../../support/httpClient.js";
import { createSignInClient } from "../../support/signInClient.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import { startTestServer } from "../../support/testServer.js";

const server = await startServerForFile();
const { db } = server.database;
const roastery = await createTestRoastery(server);

const refreshTokens = ({ refreshToken }) =>
  createTestClient(server.url).post("/auth/refresh", { refreshToken });

const getSyncStatus = async ({ token }) =>
  (await createTestClient(server.url, token).get("/sync")).status;

/** Moves every stored expiry `interval` closer, as the passing of time would. */
async function advanceTime(interval) {
  const shift = sql`${interval}::interval`;
  await sql`
    with codes as (update sign_in_codes set expires_at = expires_at - ${shift}),
      limits as (update rate_limits set expire = expire - extract(epoch from ${shift}) * 1000),
      tokens as (
        update session_tokens
        set expires_at = expires_at - ${shift}, refresh_expires_at = refresh_expires_at - ${shift}
      )
    update sessions set expires_at = expires_at - ${shift}
  `.execute(db);
}

async function startSecondServer(context) {
  const secondServer = await startTestServer({
    DATABASE_URL: server.settings.DATABASE_URL,
  });
  context.after(secondServer.close);
  return secondServer;
}

test("a token expires after an hour, and a refresh replaces it", async () => {
  const { tokens } = await roastery.createClient();
  await advanceTime("1 hour");

  assert.equal(await getSyncStatus(tokens), 401);
  assert.equal(await getSyncStatus((await refreshTokens(tokens)).body), 200);
});

test("a refresh whose response was lost can be repeated", async () => {
  const { tokens } = await roastery.createClient();
  await refreshTokens(tokens);

  const repeated = await refreshTokens(tokens);

  assert.equal(await getSyncStatus(repeated.body), 200);
});

test("a late duplicate of a refresh leaves the device's tokens valid", async () => {
  const { tokens } = await roastery.createClient();
  const { body: heldTokens } = await refreshTokens(tokens);

  const duplicates = await sendInParallel(5, () => refreshTokens(tokens));

  assert.deepEqual(countStatuses(duplicates), { 200: 5 });
  assert.equal((await refreshTokens(heldTokens)).status, 200);
});

test("a refresh token ends once its successor has been used", async () => {
  const { tokens } = await roastery.createClient();
  await refreshTokens((await refreshTokens(tokens)).body);

  assert.equal((await refreshTokens(tokens)).status, 401);
});

test("a token and a refresh token cannot stand in for each other", async () => {
  const { token, refreshToken } = (await roastery.createClient()).tokens;

  assert.equal(await getSyncStatus({ token: refreshToken }), 401);
  assert.equal((await refreshTokens({ refreshToken: token })).status, 401);
});

test("a session ends 60 days after its last refresh", async () => {
  const idle = await roastery.createClient();
  const active = await roastery.createClient();
  await advanceTime("59 days");
  const { body: activeTokens } = await refreshTokens(active.tokens);
  await advanceTime("1 day");

  assert.equal((await refreshTokens(idle.tokens)).status, 401);
  assert.equal((await refreshTokens(activeTokens)).status, 200);
});

test("logout ends every token of that sign-in and no other", async () => {
  const phone = await roastery.createClient();
  const tablet = await roastery.createClient();
  const { body: successorTokens } = await refreshTokens(phone.tokens);

  await phone.post("/auth/logout");

  for (const tokens of [phone.tokens, successorTokens]) {
    assert.equal(await getSyncStatus(tokens), 401);
    assert.equal((await refreshTokens(tokens)).status, 401);
  }
  assert.equal(await getSyncStatus(tablet.tokens), 200);
});

test("logout closes the sign-in's socket on another server", async (context) => {
  const secondServer = await startSecondServer(context);
  const client = await roastery.createClient();
  const connection = await subscribeToEvents(secondServer.url, client.tokens);

  await client.post("/auth/logout");

  assert.equal(await waitForCloseCode(connection), 4401);
});

test("a deactivated user's socket closes without the changes that follow", async () => {
  const user = await roastery.addUser("sales");
  const { tokens } = await roastery.createClient(user);
  const connection = await subscribeToEvents(server.url, tokens);
  const admin = await roastery.createClient();

  await admin.patch(`/users/${user.id}`, { isActive: false });
  await admin.post("/customers", { name: "Secret Café", code: "SECRET" });

  assert.equal(await waitForCloseCode(connection), 4401);
  assert.doesNotMatch(JSON.stringify(connection.messages), /Secret Café/);
});

test("reactivating a user does not revive their earlier sign-in", async () => {
  const user = await roastery.addUser("sales");
  const { tokens } = await roastery.createClient(user);
  await deactivateUser(server.database, user.email);

  await addUser(server.database, roastery.id, user);

  assert.equal(await getSyncStatus(tokens), 401);
  assert.equal((await refreshTokens(tokens)).status, 401);
});

test("a starting server clears expired rows and keeps live ones", async (context) => {
  const { requestCode } = createSignInClient(server.url, server.inbox);
  await requestCode("earlier@roastery.test");
  const longLived = await roastery.createClient();
  await roastery.createClient();
  await advanceTime("59 days");
  const { body: liveTokens } = await refreshTokens(longLived.tokens);
  await advanceTime("2 days");
  await requestCode("later@roastery.test");

  await startSecondServer(context);

  const selectColumn = (table, column) =>
    db.selectFrom(table).select(column).execute();
  assert.deepEqual(await selectColumn("signInCodes", "email"), [
    { email: "later@roastery.test" },
  ]);
  assert.deepEqual(await selectColumn("sessionTokens", "tokenHash"), [
    { tokenHash: hashSecret(liveTokens.token) },
  ]);
  assert.equal((await selectColumn("sessions", "id")).length, 1);
  // The later request's counts: its IP address, and its e-mail address twice.
  assert.equal((await selectColumn("rateLimits", "key")).length, 3);
});
