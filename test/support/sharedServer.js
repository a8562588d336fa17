import { DEFAULT_POOL_SIZE } from "../../server/settings.js";
import { startServerForFile } from "./startServerForFile.js";
import { startTestServer } from "./testServer.js";

let sharedServer = null;

/** Runs `runTestFiles` with one server for `getSharedServer`. */
export async function withSharedServer(runTestFiles) {
  sharedServer = await startTestServer({
    DATABASE_POOL_SIZE: DEFAULT_POOL_SIZE,
  });
  await runTestFiles().finally(sharedServer.close);
}

/**
 * The server for a file whose tests touch only roasteries of their own. A file
 * that runs alone starts one.
 */
export async function getSharedServer() {
  return sharedServer ?? startServerForFile();
}
