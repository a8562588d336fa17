import assert from "node:assert/strict";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { once } from "node:events";
import { after, before, test } from "node:test";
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

// The tests share one runner, because each of its processes takes a second to start.
const runner = new ImportRunner(server.database.url);
const children = [];
const addChild = ({ process: child }) => children.push(child);

before(() => subscribe("child_process", addChild));
after(() => {
  unsubscribe("child_process", addChild);
  runner.stopIdleProcess();
});

test("a killed process fails its own import, and not the next", async () => {
  const firstImport = runner.runImport(REQUEST);
  children.at(-1).kill();
  await assert.rejects(firstImport, { code: "too_large" });
  assert.equal((await runner.runImport(REQUEST)).status, "ready");
});

test("a second preview reuses the process of the first", async () => {
  await runner.runImport(REQUEST);
  const childCount = children.length;
  await runner.runImport(REQUEST);
  assert.equal(children.length, childCount);
});

test("an idle process stops after a minute", async (context) => {
  runner.stopIdleProcess();
  context.mock.timers.enable({ apis: ["setTimeout"] });
  await runner.runImport(REQUEST);
  context.mock.timers.tick(60_000);
  assert.deepEqual(await once(children.at(-1), "exit"), [null, "SIGTERM"]);
});
