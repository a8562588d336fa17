import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { createFairQueue } from "../../../server/database/createFairQueue.js";

test("a roastery does not wait for all of another's tasks", async () => {
  const runTask = createFairQueue({ concurrency: 1, maxWaitMs: Infinity });
  const startOrder = [];
  await Promise.all(
    ["a", "a", "a", "b"].map((id) => runTask(id, () => startOrder.push(id))),
  );
  assert.deepEqual(startOrder, ["a", "b", "a", "a"]);
});

test("no more tasks run at once than the concurrency", async () => {
  const runTask = createFairQueue({ concurrency: 2, maxWaitMs: Infinity });
  let runningCount = 0;
  async function countRunningTasks() {
    const count = ++runningCount;
    await setImmediate();
    runningCount -= 1;
    return count;
  }
  const counts = await Promise.all(
    ["a", "b", "c", "d"].map((id) => runTask(id, countRunningTasks)),
  );
  assert.equal(Math.max(...counts), 2);
});

test("a task that waited too long is refused as busy", async () => {
  const runTask = createFairQueue({ concurrency: 1, maxWaitMs: -1 });
  await assert.rejects(
    runTask("a", () => assert.fail("The task ran")),
    { code: "busy", status: 503 },
  );
});
