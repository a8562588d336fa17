import { mkdir } from "node:fs/promises";
import path from "node:path";
import closeWithGrace from "close-with-grace";
import { exportWebBuild } from "../../scripts/exportWebBuild.js";
import { PROJECT_DIRECTORY } from "../../scripts/runExpo.js";
import { createServer } from "../../server/createServer.js";
import { openServerDatabase } from "../../server/database/openDatabase.js";
import { createSmtpMailer } from "../../server/mail/smtpMailer.js";
import { runProgram } from "../../server/runProgram.js";
import { readSettings } from "../../server/settings.js";
import { startListening } from "../../server/startListening.js";
import { TEST_LOGINS } from "../demo/people.js";
import { seedDemo } from "../demo/seedDemo.js";
import { ensureDatabase, getDevDatabaseName } from "./databases.js";
import { startInbox } from "./inbox.js";
import { registerInboxRoutes } from "./inboxRoutes.js";
import { watchApp } from "./watchApp.js";

const WEB_ROOT_DIRECTORY = "dev/web";

function printWelcome(url) {
  console.log(`\nDrumside is running at ${url}`);
  console.log(`Mail arrives here and at ${url}/dev/inbox\n\nTest logins:`);
  for (const { email, description } of TEST_LOGINS) {
    console.log(`  ${email.padEnd(26)}${description}`);
  }
}

await runProgram(async () => {
  const databaseUrl = await ensureDatabase(getDevDatabaseName());
  const inbox = await startInbox({
    onMessage: ({ to, subject, code }) =>
      console.log(`Mail for ${to}: ${code ?? subject}`),
  });
  const settings = readSettings({
    LOG_LEVEL: "warn",
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
    MAIL_FROM: "Drumside <mail@drumside.example>",
    WEB_ROOT: path.join(PROJECT_DIRECTORY, WEB_ROOT_DIRECTORY, "dist"),
  });
  // The server starts before the first build, and would warn that it is missing.
  await mkdir(settings.WEB_ROOT, { recursive: true });
  const database = await openServerDatabase(settings);
  const app = createServer({
    settings,
    database,
    mailer: createSmtpMailer(settings),
  });
  app.register(registerInboxRoutes, { inbox });
  const url = await startListening(app, settings);

  console.log("Building the app. The first build takes about a minute…");
  await Promise.all([seedDemo(database), exportWebBuild(WEB_ROOT_DIRECTORY)]);
  const watcher = watchApp(WEB_ROOT_DIRECTORY);
  printWelcome(url);

  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await Promise.all([watcher.close(), app.close(), inbox.close()]);
    await database.close();
  });
});
