import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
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

function runAdmin(
  command,
  options,
  databaseUrl = server.settings.DATABASE_URL,
) {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return runScript("admin", [command, ...flags], { DATABASE_URL: databaseUrl });
}

test("create-roastery migrates a new database and prints the id last", async (context) => {
  const database = await createTestDatabase();
  const options = {
    ...ROASTERY_OPTIONS,
    "low-stock-kg": "25.5",
    "time-zone": "Europe/Berlin",
  };

  const { stdout } = await runAdmin("create-roastery", options, database.url);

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

describe("a mistake exits with 1 and one line", { concurrency: true }, () => {
  const unknownId = randomUUID();
  const userOptions = {
    roastery: roastery.id,
    email: "new@roastery.test",
    name: "Nia",
    role: "sales",
  };
  const mistakes = [
    [
      "create-roastery",
      { ...ROASTERY_OPTIONS, currency: "euro" },
      "Currency must be a three-letter code, such as EUR",
    ],
    [
      "create-roastery",
      { ...ROASTERY_OPTIONS, "admin-email": roastery.admin.email },
      `${roastery.admin.email} already belongs to roastery ${roastery.id}`,
    ],
    [
      "add-user",
      { ...userOptions, roastery: unknownId },
      `No roastery has the id ${unknownId}`,
    ],
    [
      "add-user",
      { ...userOptions, role: "boss" },
      "Role must be one of admin, sales, warehouse, production",
    ],
    [
      "deactivate-user",
      { email: "nobody@roastery.test" },
      "No active user has the address nobody@roastery.test",
    ],
  ];
  for (const [command, options, expectedMessage] of mistakes) {
    test(`${command}: ${expectedMessage}`, async () => {
      const { exitCode, stderr } = await runAdmin(command, options);

      assert.deepEqual(
        { exitCode, stderr },
        { exitCode: 1, stderr: `${expectedMessage}\n` },
      );
    });
  }
});
