import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createCustomer } from "@drumside/domain/customers/customer.js";
import { updateLot } from "@drumside/domain/inventory/lot.js";
import {
  createOrder,
  updateOrder,
} from "@drumside/domain/orders/draftCommands.js";
import { DAY_MS } from "@drumside/domain/values/dates.js";
import { createWriter } from "../../../server/changes/createWriter.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import {
  createNetworkError,
  openTestDevice,
} from "../../support/testDevice.js";
import {
  createTestDatabase,
  startTestServer,
} from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";
import { setUpOfflineDevice, withQuantity } from "./support/offlineDevice.js";

const server = await startServerForFile();

/** A second server on a copy of the database as it is now. */
async function startServerOnBackup(context) {
  const { url, drop } = await createTestDatabase();
  const input = execFileSync("pg_dump", [
    "--format=custom",
    server.database.url,
  ]);
  execFileSync("pg_restore", ["--single-transaction", `--dbname=${url}`], {
    input,
  });
  const restoredServer = await startTestServer({ DATABASE_URL: url });
  context.after(() => restoredServer.close().then(drop));
  return restoredServer;
}

test("a change made before a restore is noticed does not overtake the lost one", async (context) => {
  const { lot, device } = await setUpOfflineDevice(server, context);
  const restoredServer = await startServerOnBackup(context);
  const setOrigin = (origin) =>
    device.engine.submitChange(updateLot, { id: lot.id, origin });
  await setOrigin("Peru");
  await device.setOnline(true);

  device.redirectRequests(restoredServer.url);
  await setOrigin("Kenya");
  await device.waitUntilIdle();
  await device.engine.synchronize();

  const { origin, version, pendingChangeId } = device.getRecord("lots", lot.id);
  assert.deepEqual([origin, version, pendingChangeId], ["Kenya", 3, undefined]);
});

test("an edit built on a lost one waits when that conflicts after the restore", async (context) => {
  const { roastery, draft, device, editDraft, listStates } =
    await setUpOfflineDevice(server, context);
  const restoredServer = await startServerOnBackup(context);
  await editDraft(5);
  await device.setOnline(true);
  await device.setOnline(false);
  await editDraft(6);
  const fields = { id: draft.id, baseVersion: 1, ...withQuantity(draft, 9) };
  await createWriter(restoredServer.database).runChanges(
    { roasteryId: roastery.id, userId: roastery.admin.id },
    [{ command: updateOrder, fields }],
  );

  device.redirectRequests(restoredServer.url);
  await device.setOnline(true);

  assert.deepEqual(listStates(), ["failed", "queued"]);
  assert.equal(device.getRecord("orders", draft.id).lines[0].qty, 9);
});

test("a change sent on reconnecting does not overtake a lost one that was never pulled", async (context) => {
  const { lot, device, adjustLot, listStates } = await setUpOfflineDevice(
    server,
    context,
  );
  const restoredServer = await startServerOnBackup(context);
  await adjustLot(10);
  context.mock.method(device.api, "fetchChanges", () =>
    Promise.reject(createNetworkError()),
  );
  await device.setOnline(true);
  await adjustLot(-65);
  await device.waitUntilIdle();
  assert.deepEqual(listStates(), ["queued"]);

  device.redirectRequests(restoredServer.url);
  await device.engine.reconnect();

  assert.equal(device.getRecord("lots", lot.id).onHandKg, "5.000");
  assert.deepEqual(listStates(), []);
});

/** Two devices make `changes` in turn after the backup, and the second resends first. */
async function resendInReverse(context, createChanges) {
  const fixture = await setUpOfflineDevice(server, context);
  const { roastery, device } = fixture;
  const secondDevice = await openTestDevice(server, roastery.admin, {
    hasSocket: false,
  });
  context.after(secondDevice.close);
  const restoredServer = await startServerOnBackup(context);
  const devices = [device, secondDevice];
  for (const [index, change] of createChanges(fixture).entries()) {
    await devices[index].setOnline(true);
    await devices[index].engine.submitChange(...change);
    await devices[index].engine.synchronize();
  }
  for (const { redirectRequests, engine } of [secondDevice, device]) {
    redirectRequests(restoredServer.url);
    await engine.synchronize();
  }
  await secondDevice.engine.synchronize();
  await waitUntil(() => secondDevice.engine.listOpenChanges().length === 0);
  await secondDevice.engine.synchronize();
  return secondDevice.engine.getRecords().base;
}

test("resent orders keep their numbers", async (context) => {
  const records = await resendInReverse(context, ({ draft: { customerId } }) =>
    ["First", "Second"].map((note) => [createOrder, { customerId, note }]),
  );
  assert.deepEqual(
    records
      .list("orders")
      .map(({ number, note }) => [number, note])
      .sort(),
    [
      ["SO-1001", null],
      ["SO-1002", "First"],
      ["SO-1003", "Second"],
    ],
  );
});

test("resent edits apply in the order in which they were made", async (context) => {
  const records = await resendInReverse(context, ({ lot: { id } }) =>
    ["Peru", "Kenya"].map((origin) => [updateLot, { id, origin }]),
  );
  assert.equal(records.list("lots")[0].origin, "Kenya");
});

test("a resent edit from a fast clock keeps the time that the server gave it", async (context) => {
  const at = new Date(Date.now() + DAY_MS).toISOString();
  const records = await resendInReverse(context, ({ lot: { id } }) => [
    [updateLot, { id, origin: "Peru" }, { at }],
    [updateLot, { id, origin: "Kenya" }],
  ]);
  assert.equal(records.list("lots")[0].origin, "Kenya");
});

test("a resent order waits for the customer that a teammate resends", async (context) => {
  const customerId = randomUUID();
  const records = await resendInReverse(context, () => [
    [createCustomer, { id: customerId, name: "Dock Café", code: "DOCK" }],
    [createOrder, { customerId }],
  ]);
  assert.equal(records.findBy("orders", "customerId", customerId).length, 1);
});
