import { randomUUID } from "node:crypto";
import { dropDatabase, ensureDatabase } from "../../dev/server/databases.js";
import { startInbox } from "../../dev/server/inbox.js";
import { createServer } from "../../server/createServer.js";
import { openServerDatabase } from "../../server/database/openDatabase.js";
import { createSmtpMailer } from "../../server/mail/smtpMailer.js";
import { readSettings } from "../../server/settings.js";
import { startListening } from "../../server/startListening.js";

// The test servers that run at once share PostgreSQL's 100 connections.
export const TEST_POOL_SIZE = 3;

export async function createTestDatabase() {
  const name = `drumside_test_${randomUUID().replaceAll("-", "")}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

/**
 * The real server in this process, with an SMTP inbox and, unless `environment`
 * has a DATABASE_URL, a database of its own.
 */
export async function startTestServer(environment = {}) {
  const testDatabase = environment.DATABASE_URL
    ? null
    : await createTestDatabase();
  const inbox = await startInbox();
  const settings = readSettings({
    DATABASE_URL: testDatabase?.url,
    DATABASE_POOL_SIZE: TEST_POOL_SIZE,
    SMTP_URL: inbox.url,
    MAIL_FROM: "drumside@roastery.test",
    PORT: "0",
    LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
    ...environment,
  });
  const database = await openServerDatabase(settings);
  const app = createServer({
    settings,
    database,
    mailer: createSmtpMailer(settings),
  });
  const url = await startListening(app, settings);

  async function close() {
    await app.close();
    await database.close();
    await inbox.close();
    await testDatabase?.drop();
  }

  return { url, app, settings, database, inbox, close };
}
