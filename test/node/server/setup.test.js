import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { getDatabaseUrl } from "../../../dev/server/databases.js";
import { assertNoUnfinishedRestore } from "../../../server/admin/restoreDatabase.js";
import { openDatabase } from "../../../server/database/openDatabase.js";
import { readSettings } from "../../../server/settings.js";
import { runScript } from "../../support/runScript.js";
import { findFreePort } from "../../support/serverProcess.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import {
  createTestDatabase,
  startTestServer,
} from "../../support/testServer.js";

const server = await startServerForFile();

const REQUIRED_SETTINGS = {
  DATABASE_URL: server.settings.DATABASE_URL,
  SMTP_URL: server.inbox.url,
  MAIL_FROM: "Drumside <mail@roastery.test>",
};

test("npm run server exits with 1 and one line for a port in use", async () => {
  const { exitCode, stderr } = await runScript("server", [], {
    ...REQUIRED_SETTINGS,
    HOST: "127.0.0.1",
    PORT: new URL(server.url).port,
  });

  assert.match(stderr, /^Port \d+ is in use.*\n$/);
  assert.equal(exitCode, 1);
});

test("every missing setting is named in one line", () => {
  assert.throws(
    () => readSettings({ DATABASE_URL: "", SMTP_URL: "", MAIL_FROM: "" }),
    {
      name: "SetupError",
      message:
        "DATABASE_URL is not set; SMTP_URL is not set; MAIL_FROM is not set.",
    },
  );
});

test("the server's first query says when no PostgreSQL answers", async () => {
  const databaseUrl = `postgres://127.0.0.1:${await findFreePort()}/drumside`;

  await assert.rejects(assertNoUnfinishedRestore(databaseUrl), {
    name: "SetupError",
    message: /^No PostgreSQL answers at 127\.0\.0\.1:\d+\..*$/,
  });
});

test("by default the server listens on loopback and trusts no proxy", () => {
  const { HOST, TRUST_PROXY } = readSettings(REQUIRED_SETTINGS);

  assert.deepEqual([HOST, TRUST_PROXY], ["127.0.0.1", false]);
});

for (const [name, value] of Object.entries({
  DATABASE_URL: "mysql://localhost/drumside",
  SMTP_URL: "smtp://user:pass#word@localhost",
  MAIL_FROM: "Drumside",
  PORT: "http",
  TRUST_PROXY: "my proxy",
  LOG_LEVEL: "loud",
  MAX_REQUESTS_PER_MINUTE: "0",
  DATABASE_TIMEOUT_SECONDS: "9999999",
  DATABASE_POOL_SIZE: "many",
})) {
  test(`a bad ${name} is named, and its value is not printed`, () => {
    assert.throws(
      () => readSettings({ ...REQUIRED_SETTINGS, [name]: value }),
      ({ message }) =>
        message.startsWith(`${name} `) && !message.includes(value),
    );
  });
}

test("a full sync opens no more connections than DATABASE_POOL_SIZE", async (context) => {
  const smallServer = await startTestServer({
    DATABASE_URL: server.database.url,
    DATABASE_POOL_SIZE: "1",
  });
  context.after(smallServer.close);
  const roastery = await createTestRoastery(smallServer);
  const client = await roastery.createClient();

  const { status } = await client.get("/sync");

  assert.equal(status, 200);
  assert.equal(smallServer.database.pool.totalCount, 1);
});

test("a missing database is named", async () => {
  await assert.rejects(openDatabase(getDatabaseUrl("drumside_test_missing")), {
    name: "SetupError",
    message: /drumside_test_missing.*Check DATABASE_URL/,
  });
});

test("an unescaped password in DATABASE_URL gets advice", async () => {
  await assert.rejects(
    openDatabase("postgres://ada:pass#word@127.0.0.1/drumside"),
    {
      name: "SetupError",
      message: /Percent-encode/,
    },
  );
});

test("servers that start together migrate a new database once", async (context) => {
  const { url, drop } = await createTestDatabase();
  context.after(drop);

  const databases = await Promise.all([
    openDatabase(url),
    openDatabase(url),
    openDatabase(url),
  ]);

  for (const { tables, close } of databases) {
    await close();
    assert.deepEqual(tables, server.database.tables);
  }
});

test("a database from a newer release is refused", async () => {
  await sql`insert into kysely_migration values ('999-future.sql', '2999-01-01')`.execute(
    server.database.db,
  );

  await assert.rejects(openDatabase(server.settings.DATABASE_URL), {
    name: "SetupError",
    message: /newer Drumside/,
  });
});
