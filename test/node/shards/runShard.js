import { readdirSync } from "node:fs";
import { describe } from "node:test";
import fc from "fast-check";
import { withSharedServer } from "../../support/sharedServer.js";

const SHARD_COUNT = 2;
const TEST_DIRECTORY = new URL("../", import.meta.url);

async function runTestFiles(testPaths) {
  for (const testPath of testPaths) {
    fc.resetConfigureGlobal();
    await describe(testPath, () => import(new URL(testPath, TEST_DIRECTORY)));
  }
}

/**
 * Runs one shard's test files in this process. A process for each file would
 * spend a third of the time on importing the server. A shard is a contiguous
 * range, so that the files of one area share what they load.
 */
export async function runShard(shardIndex) {
  const testPaths = readdirSync(TEST_DIRECTORY, { recursive: true })
    .filter((testPath) => testPath.endsWith(".test.js"))
    .sort();
  const shardSize = Math.ceil(testPaths.length / SHARD_COUNT);
  const startIndex = shardIndex * shardSize;

  await withSharedServer(() =>
    runTestFiles(testPaths.slice(startIndex, startIndex + shardSize)),
  );
}
