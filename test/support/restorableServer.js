import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { restoreDatabase } from "../../server/admin/restoreDatabase.js";
import { createTestRoastery } from "./testRoastery.js";
import { createTestDatabase, startTestServer } from "./testServer.js";

const serverPage = await readFile(
  new URL("../../docs/server.md", import.meta.url),
  "utf8",
);
const BACKUP_COMMAND = serverPage.match(/^pg_dump .*$/m)[0];

/**
 * A server with a roastery, which is backed up and restored as docs/server.md
 * says. After the restore, `getServer()` is another one at the same address.
 */
export async function startRestorableServer(context) {
  const directory = await mkdtemp(path.join(tmpdir(), "drumside-backup-"));
  const emptyDatabase = await createTestDatabase();
  let server = await startTestServer();
  context.after(async () => {
    await server.close();
    await emptyDatabase.drop();
    await rm(directory, { recursive: true });
  });

  return {
    roastery: await createTestRoastery(server),
    getServer: () => server,
    createBackup: () =>
      promisify(execFile)("sh", ["-c", BACKUP_COMMAND], {
        cwd: directory,
        env: { ...process.env, DATABASE_URL: server.database.url },
      }),
    async restoreBackup() {
      await server.close();
      await restoreDatabase(emptyDatabase.url, {
        filePath: path.join(directory, "drumside.dump"),
      });
      server = await startTestServer({
        DATABASE_URL: emptyDatabase.url,
        PORT: new URL(server.url).port,
      });
    },
  };
}
