import { after } from "node:test";
import { startTestServer } from "./testServer.js";

/** Starts a server that closes after the tests of the calling file. */
export async function startServerForFile(environment) {
  const server = await startTestServer(environment);
  after(() => server.close());
  return server;
}
