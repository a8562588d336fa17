import { readdirSync } from "node:fs";
import { describe } from "node:test";
import fc from "fast-check";

const testPaths = readdirSync(import.meta.dirname, { recursive: true })
  .filter((testPath) => testPath.endsWith(".test.js"))
  .sort();

// A process for each file would spend a third of the time on importing the server.
for (const testPath of testPaths) {
  fc.resetConfigureGlobal();
  await describe(testPath, () => import(`./${testPath}`));
}
