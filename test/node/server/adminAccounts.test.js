import assert from "node:assert/strict";
import { test } from "node:test";
import { addUser } from "../../../server/admin/accounts.js";
import { runAdminCommand } from "../../support/runAdminCommand.js";
import { runScript } from "../../support/runScript.js";
import { createSignInClient } from "../../support/signInClient.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import {
  createTestDatabase,
  startTestServer,
} from "../../support/testServer.js";

const server = await startServerForFile();
const roastery = await createTestRoastery(server);

const ROASTERY_OPTIONS = {
  name: "Rösterei O'Neill",
  currency: "eur",
  "admin-email": "owner@roastery.test",
  "admin-name": "Søren",
};

const formatFlags = (options) =>
  Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);

const runAdmin = (command, options) =>
  runAdminCommand(server.database.url, [command, ...formatFlags(options)]);

test("create-roastery migrates a new database and prints the id last", async (context) => {
  const database = await createTestDatabase();
  const options = {
    ...ROASTERY_OPTIONS,
    "low-stock-kg": "25.5",
    "time-zone": "Europe/Berlin",
  };

  const { stdout } = await runScript(
    "admin",
    ["create-roastery", ...formatFlags(options)],
    { DATABASE_URL: database.url },
  );

  const { url, inbox, close } = await startTestServer({
    DATABASE_URL: database.url,
  });
  context.after(() => close().then(database.drop));
  const { body } = await createSignInClient(url, inbox).signIn(
    "owner@roastery.test",
  );
  const { id, name, currency, lowStockKg, timeZone } = body.roastery;
  assert.equal(stdout.trimEnd().split("\n").at(-1), id);
  assert.deepEqual(
    [name, currency, lowStockKg, timeZone, body.user.role],
    ["Rösterei O'Neill", "EUR", "25.500", "Europe/Berlin", "admin"],
  );
});

test("add-user lets a person sign in with the given role", async () => {
  const email = "wanda@roastery.test";

  await runAdmin("add-user", {
    roastery: roastery.id,
    email,
    name: "Wanda",
    role: "warehouse",
  });

  const { body } = await createSignInClient(server.url, server.inbox).signIn(
    email,
  );
  assert.deepEqual(
    [body.roastery.id, body.user.role],
    [roastery.id, "warehouse"],
  );
});

test("deactivate-user ends the person's sign-in", async () => {
  const user = await roastery.addUser("sales");
  const client = await roastery.createClient(user);

  await runAdmin("deactivate-user", { email: user.email });

  assert.equal((await client.get("/sync")).status, 401);
});

test("sign-out-all ends every sign-in", async () => {
  const client = await roastery.createClient();

  await runAdmin("sign-out-all", {});

  assert.equal((await client.get("/sync")).status, 401);
});

test("a mistake exits with 1 and one line", async () => {
  const { exitCode, stderr } = await runScript(
    "admin",
    [
      "create-roastery",
      ...formatFlags({ ...ROASTERY_OPTIONS, currency: "euro" }),
    ],
    { DATABASE_URL: server.database.url },
  );

  assert.equal(stderr, "Currency must be a three-letter code, such as EUR\n");
  assert.equal(exitCode, 1);
});

for (const [description, roasteryId, fields, message] of [
  ["an unknown roastery", "42", {}, /^No roastery has the id 42$/],
  [
    "an unknown role",
    roastery.id,
    { role: "boss" },
    /^Role must be one of admin, /,
  ],
  [
    "an address in use",
    roastery.id,
    { email: roastery.admin.email },
    /already belongs to roastery/,
  ],
]) {
  test(`adding a user with ${description} names the mistake`, async () => {
    const user = {
      email: "nia@roastery.test",
      name: "Nia",
      role: "sales",
      ...fields,
    };

    await assert.rejects(addUser(server.database, roasteryId, user), {
      name: "Refusal",
      message,
    });
  });
}
