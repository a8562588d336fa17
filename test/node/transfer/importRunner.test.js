import assert from "node:assert/strict";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { once } from "node:events";
import { test } from "node:test";
import { ImportRunner } from "../../../server/import/ImportRunner.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await getSharedServer();
const roastery = await createTestRoastery(server);

const REQUEST = {
  kind: "customers",
  author: { roasteryId: roastery.id },
  bytes: Buffer.from("code,name\nA,Alba"),
  mapping: [],
  answers: {},
  isDryRun: true,
};

/** `children` collects the processes that start during the test. */
function createRunner(context) {
  const runner = new ImportRunner(server.database.url);
  const children = [];
  const addChild = ({ process: child }) => children.push(child);
  subscribe("child_process", addChild);
  context.after(() => {
    unsubscribe("child_process", addChild);
    runner.stopIdleProcess();
  });
  return { runner, children };
}

test("a second preview reuses the process of the first", async (context) => {
  const { runner, children } = createRunner(context);
  await runner.runImport(REQUEST);
  await runner.runImport(REQUEST);
  assert.equal(children.length, 1);
});

test("an idle process stops after a minute", async (context) => {
  const { runner, children } = createRunner(context);
  context.mock.timers.enable({ apis: ["setTimeout"] });
  await runner.runImport(REQUEST);
  context.mock.timers.tick(60_000);
  assert.deepEqual(await once(children[0], "exit"), [null, "SIGTERM"]);
});

test("a killed process fails its own import, and not the next", async (context) => {
  const { runner, children } = createRunner(context);
  const firstImport = runner.runImport(REQUEST);
  children[0].kill();
  await assert.rejects(firstImport, { code: "too_large" });
  assert.equal((await runner.runImport(REQUEST)).status, "ready");
});
