import assert from "node:assert/strict";
import { test } from "node:test";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { createLot } from "@drumside/domain/inventory/lot.js";
import { DAY_MS } from "@drumside/domain/values/dates.js";
import { addUser, deactivateUser } from "../../../server/admin/accounts.js";
import { deleteAllSessions } from "../../../server/auth/sessions.js";
import { createWriter } from "../../../server/changes/createWriter.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { openTestDevice } from "../../support/testDevice.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import { waitUntil } from "../../support/waitUntil.js";

const server = await startServerForFile();

async function openLiveDevice(context, user) {
  const device = await openTestDevice(server, user);
  context.after(device.close);
  await waitUntil(() => device.engine.getStatus().isLive);
  return device;
}

test("a teammate's change arrives in an event, without a pull", async (context) => {
  const roastery = await createTestRoastery(server);
  const lot = await roastery.addLot({ onHandKg: "60" });
  const sender = await openLiveDevice(context, roastery.admin);
  const receiver = await openLiveDevice(
    context,
    await roastery.addUser("sales"),
  );
  const fetchChanges = context.mock.method(receiver.api, "fetchChanges");

  await sender.engine.submitChange(adjustStock, {
    lotId: lot.id,
    deltaKg: -5,
    reason: "loss",
  });

  await waitUntil(
    () => receiver.getRecord("lots", lot.id).onHandKg === "55.000",
  );
  assert.equal(fetchChanges.mock.callCount(), 0);
});

test("a change made by another process arrives without a pull", async (context) => {
  const roastery = await createTestRoastery(server);
  const device = await openLiveDevice(context, roastery.admin);
  const fetchChanges = context.mock.method(device.api, "fetchChanges");

  const lot = await roastery.addLot();

  await waitUntil(() => device.getRecord("lots", lot.id));
  assert.deepEqual(device.getRecord("lots", lot.id), lot);
  assert.equal(fetchChanges.mock.callCount(), 0);
});

test("a commit larger than a page arrives whole and survives a restart", async (context) => {
  const roastery = await createTestRoastery(server);
  const device = await openLiveDevice(context, roastery.admin);
  const changes = Array.from({ length: 5001 }, (_, index) => ({
    command: createLot,
    fields: { code: `LOT-${index}`, origin: "Peru", arrivedAt: "2026-10-01" },
  }));

  await createWriter(server.database).runChanges(
    { roasteryId: roastery.id },
    changes,
  );

  await waitUntil(() => device.engine.getRecords().list("lots").length > 0);
  await device.restart();
  assert.equal(device.engine.getRecords().list("lots").length, 5001);
});

test("without a socket the device polls after 60 seconds", async (context) => {
  const roastery = await createTestRoastery(server);
  const callbacksByDelay = new Map();
  const clock = {
    now: Date.now,
    setTimeout: (callback, delayMs) => callbacksByDelay.set(delayMs, callback),
    clearTimeout() {},
  };
  const device = await openTestDevice(server, roastery.admin, {
    hasSocket: false,
    clock,
  });
  context.after(device.close);
  const lot = await roastery.addLot();

  callbacksByDelay.get(60_000)();

  await waitUntil(() => device.getRecord("lots", lot.id));
  assert.deepEqual(device.getRecord("lots", lot.id), lot);
});

test("a first sync holds old open orders but not old delivered ones", async (context) => {
  const roastery = await createTestRoastery(server);
  const at = new Date(Date.now() - 91 * DAY_MS).toISOString();
  const openOrder = await roastery.addConfirmedOrder({ at });
  await roastery.addConfirmedOrder({ at, fulfillment: "delivered" });

  const device = await openLiveDevice(context, roastery.admin);

  assert.deepEqual(device.engine.getRecords().list("orders"), [openOrder]);
});

test("an expired token is refreshed without ending the session", async (context) => {
  const roastery = await createTestRoastery(server);
  const device = await openLiveDevice(context, roastery.admin);
  await server.database.db
    .updateTable("sessionTokens")
    .set({ expiresAt: new Date(0) })
    .execute();

  await device.engine.synchronize();

  assert.equal(device.engine.getStatus().error, null);
});

test("no commit reaches a socket after everyone is signed out", async (context) => {
  const roastery = await createTestRoastery(server);
  const device = await openLiveDevice(context, roastery.admin);

  await deleteAllSessions(server.database.db);
  await roastery.addLot();

  await waitUntil(() => device.hasSessionEnded);
  assert.deepEqual(device.engine.getRecords().list("lots"), []);
});

test("a session that outlived a deactivation ends on reactivation", async () => {
  const roastery = await createTestRoastery(server);
  const user = await roastery.addUser("sales");
  await deactivateUser(server.database, user.email);
  const client = await roastery.createClient(user);

  await addUser(server.database, roastery.id, user);

  assert.equal((await client.get("/sync")).status, 401);
});

test("deactivating a user ends the session on their device", async (context) => {
  const roastery = await createTestRoastery(server);
  const user = await roastery.addUser("warehouse");
  const device = await openLiveDevice(context, user);

  await deactivateUser(server.database, user.email);

  await waitUntil(() => device.hasSessionEnded);
  assert.equal(device.engine.getStatus().isLive, false);
});
