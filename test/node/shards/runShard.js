import { readdirSync } from "node:fs";
import { describe } from "node:test";
import fc from "fast-check";

const SHARD_COUNT = 2;
const TEST_DIRECTORY = new URL("../", import.meta.url);

/**
 * Runs one shard's test files in this process. A process for each file would
 * spend a third of the time on importing the server.
 */
export async function runShard(shardIndex) {
  const testPaths = readdirSync(TEST_DIRECTORY, { recursive: true })
    .filter((testPath) => testPath.endsWith(".test.js"))
    .sort()
    .filter((_, index) => index % SHARD_COUNT === shardIndex);

  for (const testPath of testPaths) {
    fc.resetConfigureGlobal();
    await describe(testPath, () => import(new URL(testPath, TEST_DIRECTORY)));
  }
}
