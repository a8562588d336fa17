import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { openSyncEngine } from "../../../sync/openSyncEngine.js";
import { TimeMonitor } from "../../simulation/checks/TimeMonitor.js";
import { FaultyStorage } from "../../support/FaultyStorage.js";
import { createMemoryApi } from "../../support/memoryApi.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { waitUntil } from "../../support/waitUntil.js";

const CLOCK_ERROR_MS = 90_000;

/** An offline device whose clock ran fast when it saved `fastChange`. */
async function setUpFastDevice(context) {
  const roastery = createMemoryRoastery();
  const { id: lotId } = await roastery.addLot();
  const backend = createMemoryApi(roastery);
  const { admin } = roastery;
  const storage = new FaultyStorage("android");
  let clockErrorMs = 0;
  const engine = await openSyncEngine({
    identity: { apiUrl: "memory", roasteryId: roastery.id, userId: admin.id },
    api: backend.createApi({ tokens: backend.createTokens(admin) }),
    storage,
    createId: randomUUID,
    clock: { now: () => Date.now() + clockErrorMs, setTimeout, clearTimeout },
  });
  context.after(() => engine.close());
  await engine.synchronize();
  await backend.setOnline(false);
  clockErrorMs = CLOCK_ERROR_MS;
  const receipt = { lotId, deltaKg: "5", reason: "receipt" };
  const fastChange = await engine.submitChange(adjustStock, receipt);
  await engine.synchronize();

  const mistimed = [];
  const monitor = new TimeMonitor({ mistimed });
  return {
    ...{ roastery, backend, engine, storage, fastChange, monitor, mistimed },
    submitReceipt: (options) =>
      monitor.submitChange({ engine, storage }, adjustStock, receipt, options),
  };
}

test("a change is not mistimed if the server lowers a pending time while it waits for storage", async (context) => {
  const fixture = await setUpFastDevice(context);
  const { roastery, backend, engine, storage, fastChange } = fixture;
  const { payload, clientId, queuedAt: at } = fastChange;
  await roastery.runCommand(adjustStock, { ...payload, clientId, at });
  const serverTime = roastery.records.get("adjustments", payload.id).createdAt;
  const isSettled = () =>
    engine.getRecords().get("adjustments", payload.id).createdAt === serverTime;
  const withdrawn = await fixture.submitReceipt();
  storage.waitForDisk = () => waitUntil(isSettled);
  engine.withdrawChange(withdrawn.clientId);

  const submission = fixture.submitReceipt();
  await backend.setOnline(true);
  engine.synchronize();
  const { queuedAt } = await submission;

  assert.ok(serverTime < queuedAt && queuedAt < fastChange.queuedAt);
  assert.deepEqual(fixture.mistimed, []);
});

test("a change that is timed before a pending one on its lot is mistimed", async (context) => {
  const { submitReceipt, mistimed } = await setUpFastDevice(context);

  await submitReceipt({ at: new Date().toISOString() });

  assert.equal(mistimed.length, 1);
});

test("a change that the server times before what its author saw is mistimed", async (context) => {
  const fixture = await setUpFastDevice(context);
  const { roastery, monitor, mistimed } = fixture;
  const earlier = await fixture.submitReceipt();
  const later = await fixture.submitReceipt();
  for (const { payload, clientId, queuedAt } of [later, earlier]) {
    const fields = { ...payload, clientId, at: queuedAt };
    await roastery.runCommand(adjustStock, fields);
  }

  monitor.checkServerTimes(roastery.records);

  assert.equal(mistimed.length, 1);
});
