import { readFile } from "node:fs/promises";
import { connectClient } from "../../server/database/openDatabase.js";
import { createTestDatabase, startTestServer } from "./testServer.js";

export const RELEASES_URL = new URL("../fixtures/releases/", import.meta.url);

// psql's own commands, which the server does not accept.
const META_COMMAND = /^\\.*$/gm;

export const readFixture = (version, fileName) =>
  readFile(new URL(`${version}/${fileName}`, RELEASES_URL), "utf8");

/** `extraSql` runs on the release's tables, before they are migrated. */
export async function startServerOnDump(context, version, extraSql = "") {
  const database = await createTestDatabase();
  const client = await connectClient(database.url);
  const dump = await readFixture(version, "database.dump");
  await client.query(dump.replace(META_COMMAND, "") + extraSql);
  await client.end();
  const server = await startTestServer({ DATABASE_URL: database.url });
  context.after(() => server.close().then(database.drop));
  return server;
}
