import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { updateUser } from "@drumside/domain/team/user.js";
import {
  addUser,
  confirmTeam,
  createRoastery,
} from "../../../server/admin/accounts.js";
import {
  assertNoUnfinishedRestore,
  restoreDatabase,
} from "../../../server/admin/restoreDatabase.js";
import { runAdminCommand } from "../../support/runAdminCommand.js";
import { createSignInClient } from "../../support/signInClient.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import {
  createTestDatabase,
  startTestServer,
} from "../../support/testServer.js";

const RELEASE_URL = new URL("../../fixtures/releases/1.0.0/", import.meta.url);
const DUMP_PATH = fileURLToPath(new URL("database.dump", RELEASE_URL));

const server = await startServerForFile();

const signIn = ({ email }, { url, inbox } = server) =>
  createSignInClient(url, inbox).signIn(email);

/** A roastery with a second admin, in a database that is taken to be a snapshot. */
async function restoreRoastery() {
  const roastery = await createTestRoastery(server);
  const teammate = await roastery.addUser("admin");
  const earlierClient = await roastery.createClient(teammate);
  await restoreDatabase(server.database.url);
  return { roastery, teammate, earlierClient };
}

test("the commands restore a dump of release 1.0.0 and confirm its team", async (context) => {
  const { user } = JSON.parse(
    await readFile(new URL("expected.json", RELEASE_URL)),
  );
  const database = await createTestDatabase();

  const output = await runAdminCommand(database.url, ["restore", DUMP_PATH]);
  const restored = await startTestServer({ DATABASE_URL: database.url });
  context.after(() => restored.close().then(database.drop));
  assert.ok(output.includes(`waiting  ${user.email}`), output);
  assert.equal((await signIn(user, restored)).status, 403);

  await runAdminCommand(database.url, [
    "confirm-team",
    "--roastery",
    user.roasteryId,
  ]);
  assert.equal((await signIn(user, restored)).body.user.id, user.id);
});

test("an admin who waits is told why, and gets no token", async () => {
  const { teammate } = await restoreRoastery();

  const { status, body } = await signIn(teammate);

  assert.deepEqual([status, body.token], [403, undefined]);
  assert.match(
    body.message,
    /restored from a backup, so an admin has to confirm/,
  );
});

test("a sign-in that a snapshot holds has ended", async () => {
  const { earlierClient } = await restoreRoastery();

  assert.equal((await earlierClient.get("/sync")).status, 401);
});

test("confirming the team deactivates the exceptions", async () => {
  const { roastery, teammate } = await restoreRoastery();

  await confirmTeam(server.database, roastery.id, [
    teammate.email.toUpperCase(),
  ]);

  assert.equal((await signIn(teammate)).body.roastery, null);
  assert.equal((await signIn(roastery.admin)).body.roastery.id, roastery.id);
});

test("a mistyped exception confirms nobody", async () => {
  const { roastery, teammate } = await restoreRoastery();

  await assert.rejects(
    confirmTeam(server.database, roastery.id, [`x${teammate.email}`]),
    /is not on this team/,
  );

  assert.equal((await signIn(teammate)).status, 403);
});

test("a confirmed admin confirms a teammate", async () => {
  const { roastery, teammate } = await restoreRoastery();
  await addUser(server.database, roastery.id, roastery.admin);
  const client = await roastery.createClient();
  assert.deepEqual((await client.get("/unconfirmed-users")).body, {
    userIds: [teammate.id],
  });

  await client.post(`/users/${teammate.id}/confirm`);

  assert.equal((await signIn(teammate)).status, 200);
});

test("a resent reactivation confirms nobody", async () => {
  const roastery = await createTestRoastery(server);
  const user = await roastery.addUser("sales");
  await roastery.runCommand(updateUser, { id: user.id, isActive: false });
  await restoreDatabase(server.database.url);

  await roastery.runCommand(updateUser, { id: user.id, isActive: true });

  assert.equal((await signIn(user)).status, 403);
});

test("new orders and batches take numbers after the reserve", async () => {
  const roastery = await createTestRoastery(server);
  await roastery.addDraft();

  await restoreDatabase(server.database.url, { reservedNumberCount: 50 });

  const { numbers } = await server.database.db
    .selectFrom("changeCounters")
    .select("numbers")
    .where("roasteryId", "=", roastery.id)
    .executeTakeFirst();
  assert.deepEqual(numbers, { orders: 51, batches: 50 });
  assert.equal((await roastery.addDraft()).number, "SO-1052");
});

test("a file is not restored over a database in use", async () => {
  const roastery = await createTestRoastery(server);

  await assert.rejects(
    restoreDatabase(server.database.url, { filePath: DUMP_PATH }),
    /is not empty/,
  );

  assert.equal((await signIn(roastery.admin)).status, 200);
});

test("no server starts on a restore that did not finish", async (context) => {
  const { url, drop } = await createTestDatabase();
  context.after(drop);
  const filePath = fileURLToPath(new URL("device.json", RELEASE_URL));

  await assert.rejects(
    restoreDatabase(url, { filePath }),
    /could not be restored/,
  );

  await assert.rejects(assertNoUnfinishedRestore(url), /has not finished/);
});

test("a roastery that is created again under its id has the same admin", async (context) => {
  const { id, admin } = await createTestRoastery(server);
  const other = await startTestServer();
  context.after(other.close);

  const repeated = await createRoastery(
    other.database,
    { id, name: "Again", currency: "EUR" },
    admin,
  );

  assert.equal(repeated.admin.id, admin.id);
});
