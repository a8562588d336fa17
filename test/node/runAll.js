import { readdirSync } from "node:fs";
import { describe } from "node:test";
import fc from "fast-check";
import { withSharedServer } from "../support/sharedServer.js";

const testPaths = readdirSync(import.meta.dirname, { recursive: true })
  .filter((testPath) => testPath.endsWith(".test.js"))
  .sort();

// One process runs every file. A process for each would spend most of its time
// on importing the server.
await withSharedServer(async () => {
  for (const testPath of testPaths) {
    fc.resetConfigureGlobal();
    await describe(testPath, () => import(`./${testPath}`));
  }
});
