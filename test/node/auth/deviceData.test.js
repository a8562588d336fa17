import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "@drumside/domain/customers/customer.js";
import { addUser, deactivateUser } from "../../../server/admin/accounts.js";
import { deleteAllSessions } from "../../../server/auth/sessions.js";
import { createDeviceValues } from "../../../store/deviceValues.js";
import { createTestClient } from "../../support/httpClient.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { launchTestApp } from "../../support/testApp.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import { waitUntil } from "../../support/waitUntil.js";

const server = await startServerForFile();
const { db } = server.database;

const addCustomer = (app, name) =>
  app.submitChange(createCustomer, { name, code: name });

/** Tom's app, which holds a teammate's customer and one that he has synced. */
async function signInTeammate(context) {
  const roastery = await createTestRoastery(server);
  const user = await roastery.addUser("sales");
  await roastery.addCustomer({ name: "PULLED" });
  const app = await launchTestApp(context, () => server);
  await app.signIn(user);
  await addCustomer(app, "SYNCED");
  return { roastery, user, app };
}

/** The admin is signed in on an app where Tom left one unsent change. */
async function signInAfterEarlierUser(context) {
  const { roastery, user, app } = await signInTeammate(context);
  await app.setOnline(false);
  await addCustomer(app, "UNSENT");
  await deleteAllSessions(db);
  await app.waitForSessionEnd();
  await app.signIn(roastery.admin);
  return { roastery, user, app };
}

const listStoredNames = (app) =>
  ["PULLED", "SYNCED", "UNSENT"].filter((name) =>
    app.getStoredText().includes(name),
  );

async function countSessions(user) {
  const sessions = await db
    .selectFrom("sessions")
    .select("id")
    .where("userId", "=", user.id)
    .execute();
  return sessions.length;
}

const listCustomerNames = async (roastery) =>
  (await roastery.listRecords("customers")).map(({ name }) => name).sort();

test("a deactivation that arrives by socket erases the records", async (context) => {
  const { user, app } = await signInTeammate(context);
  await waitUntil(() => app.getWorkspace().status.isLive);

  await deactivateUser(server.database, user.email);

  await waitUntil(() => app.getSession().endedSession?.isDeactivated);
  assert.deepEqual([...app.storage.entries.keys()], ["drumside:installed"]);
});

for (const [trigger, goOnline] of [
  ["a request", (app) => app.setOnline(true)],
  ["a launch", (app) => Object.assign(app, { isOnline: true }).relaunch()],
]) {
  test(`a deactivation while offline leaves only unsent changes after ${trigger}`, async (context) => {
    const { user, app } = await signInTeammate(context);
    await app.setOnline(false);
    await addCustomer(app, "UNSENT");
    await deactivateUser(server.database, user.email);

    await goOnline(app);

    await waitUntil(() => app.getSession().endedSession?.isDeactivated);
    assert.deepEqual(listStoredNames(app), ["UNSENT"]);
  });
}

test("a deactivation after the session ended erases the records at the next launch", async (context) => {
  const { user, app } = await signInAfterEarlierUser(context);
  await deactivateUser(server.database, user.email);

  await app.relaunch();

  const listUserKeys = () =>
    [...app.storage.entries.keys()].filter((key) => key.includes(user.id));
  await waitUntil(() => listUserKeys().length === 1);
  assert.match(app.storage.entries.get(listUserKeys()[0]), /UNSENT/);
});

test("a deactivated user's drafts stay, and their other device values go", async (context) => {
  const { user, app } = await signInTeammate(context);
  const values = createDeviceValues(app.storage, app.getWorkspace().identity);
  await values.writeValue("form:order", { note: "UNSENT" });
  await values.writeValue("labelSelection", ["PULLED"]);

  await deactivateUser(server.database, user.email);

  await app.waitForSessionEnd();
  assert.deepEqual(listStoredNames(app), ["UNSENT"]);
});

test("a deactivated user's unsent change syncs once they are added again", async (context) => {
  const { roastery, user, app } = await signInTeammate(context);
  await app.setOnline(false);
  await addCustomer(app, "UNSENT");
  await deactivateUser(server.database, user.email);
  await app.waitForSessionEnd();

  await addUser(server.database, roastery.id, user);
  await app.signIn(user);

  assert.deepEqual(await listCustomerNames(roastery), [
    "PULLED",
    "SYNCED",
    "UNSENT",
  ]);
});

test("a sign-out is told of an earlier user's unsent changes", async (context) => {
  const { user, app } = await signInAfterEarlierUser(context);

  assert.deepEqual(await app.getSession().readUnsentWork(), {
    draftNouns: [],
    earlierUsers: [{ userId: user.id, changeCount: 1, draftNouns: [] }],
  });
});

test("a sign-out erases an earlier user's records and keeps their unsent changes", async (context) => {
  const { app } = await signInAfterEarlierUser(context);

  await app.getSession().signOut();

  assert.deepEqual(listStoredNames(app), ["UNSENT"]);
});

test("a sign-out can discard an earlier user's unsent changes too", async (context) => {
  const { app } = await signInAfterEarlierUser(context);

  await app.getSession().signOut({ erasesEarlierWork: true });

  assert.deepEqual([...app.storage.entries.keys()], ["drumside:installed"]);
});

test("an offline sign-out ends the server's session later, though its token has expired", async (context) => {
  const { user, app } = await signInTeammate(context);
  await app.setOnline(false);
  await app.getSession().signOut();
  await db
    .updateTable("sessionTokens")
    .set({ expiresAt: new Date(0) })
    .execute();
  assert.equal(await countSessions(user), 1);

  app.isOnline = true;
  await app.relaunch();

  await waitUntil(() => app.secureStorage.entries.size === 0);
  assert.equal(await countSessions(user), 0);
});

test("a session that ends without a status key, as in release 1.0.0, leaves only unsent changes", async (context) => {
  const { app } = await signInTeammate(context);
  await app.setOnline(false);
  await addCustomer(app, "UNSENT");
  const { entries } = app.secureStorage;
  const session = JSON.parse(entries.get("drumside.session"));
  delete session.tokens.statusKey;
  entries.set("drumside.session", JSON.stringify(session));
  await app.relaunch();
  await deleteAllSessions(db);

  await app.waitForSessionEnd();

  assert.deepEqual(listStoredNames(app), ["UNSENT"]);
});

test("only a user's own status key reveals their deactivation", async () => {
  const roastery = await createTestRoastery(server);
  const user = await roastery.addUser("sales");
  const own = await roastery.createClient(user);
  const teammate = await roastery.createClient();
  const { body: refreshed } = await own.post("/auth/refresh", own.tokens);
  await deactivateUser(server.database, user.email);

  const isRevealed = async ({ statusKey }) => {
    const account = { roasteryId: roastery.id, userId: user.id, statusKey };
    const client = createTestClient(server.url);
    return (await client.post("/auth/status", account)).body.isDeactivated;
  };

  assert.deepEqual(
    await Promise.all(
      [own.tokens, refreshed, teammate.tokens, {}].map(isRevealed),
    ),
    [true, true, false, false],
  );
});
