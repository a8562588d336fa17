import closeWithGrace from "close-with-grace";
import { assertNoUnfinishedRestore } from "./admin/restoreDatabase.js";
import { createServer } from "./createServer.js";
import { openServerDatabase } from "./database/openDatabase.js";
import { createSmtpMailer } from "./mail/smtpMailer.js";
import { runProgram } from "./runProgram.js";
import { readSettings } from "./settings.js";
import { startListening } from "./startListening.js";

await runProgram(async () => {
  const settings = readSettings(process.env);
  await assertNoUnfinishedRestore(settings.DATABASE_URL);
  const database = await openServerDatabase(settings);
  const app = createServer({
    settings,
    database,
    mailer: createSmtpMailer(settings),
  });
  await startListening(app, settings);

  closeWithGrace({ logger: app.log }, async ({ err }) => {
    if (err) app.log.fatal({ err }, "Uncaught error");
    await app.close();
    await database.close();
  });
});
