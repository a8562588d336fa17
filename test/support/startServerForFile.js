import { after } from "node:test";
import { DEFAULT_POOL_SIZE } from "../../server/settings.js";
import { startTestServer } from "./testServer.js";

/**
 * Starts a server that closes after the tests of the calling file. Files run
 * one at a time, so it has a full pool, in which requests can race.
 */
export async function startServerForFile(environment) {
  const server = await startTestServer({
    DATABASE_POOL_SIZE: DEFAULT_POOL_SIZE,
    ...environment,
  });
  after(() => server.close());
  return server;
}
