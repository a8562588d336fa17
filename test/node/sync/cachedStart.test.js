import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { updateInteraction } from "@drumside/domain/customers/correctInteraction.js";
import { openSyncEngine } from "../../../sync/openSyncEngine.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { openTestDevice } from "../../support/testDevice.js";
import { createAgedRoastery } from "./support/agedRoastery.js";

const server = await getSharedServer();

/** A synced device, offline, whose one interaction is `ageDays` old. */
async function setUpCache(context, ageDays = 30) {
  const fixture = await createAgedRoastery(server, { ageDays });
  const { admin } = fixture.roastery;
  const device = await openTestDevice(server, admin, { hasSocket: false });
  context.after(device.close);
  await device.setOnline(false);

  /** Unlike `device.restart`, it does not wait for history. */
  async function launchApp() {
    await device.close();
    const { roasteryId, id: userId } = admin;
    device.engine = await openSyncEngine({
      identity: { apiUrl: server.url, roasteryId, userId },
      api: device.api,
      storage: device.storage,
      createId: randomUUID,
    });
  }

  const [{ id }] = fixture.interactions;
  const getInteraction = () => device.getRecord("interactions", id);
  return { ...fixture, device, id, launchApp, getInteraction };
}

async function damageHistory(device) {
  await device.close();
  const { entries } = device.storage;
  const isHistoryKey = (key) => key.includes("records:interactions");
  entries.set([...entries.keys()].find(isHistoryKey), "{");
}

test("the app opens without history", async (context) => {
  const { lot, device, launchApp, getInteraction } = await setUpCache(context);
  await launchApp();
  assert.deepEqual(
    [device.getRecord("lots", lot.id), getInteraction()],
    [lot, undefined],
  );
});

test("history follows from storage without a connection", async (context) => {
  const { device, interactions, launchApp, getInteraction } =
    await setUpCache(context);
  await launchApp();
  await device.engine.synchronize();
  assert.deepEqual(getInteraction(), interactions[0]);
});

test("a queued change to history shows when the app opens", async (context) => {
  const { device, id, launchApp, getInteraction } = await setUpCache(context);
  await device.engine.submitChange(updateInteraction, { id, note: "Visited" });
  await launchApp();
  assert.equal(getInteraction().note, "Visited");
});

test("a device with damaged history says that it lacks it", async (context) => {
  const { device, launchApp } = await setUpCache(context);
  await damageHistory(device);
  await launchApp();
  await device.engine.loadHistory();
  assert.equal(device.engine.getStatus().lacksHistory, true);
});

test("damaged history is downloaded again", async (context) => {
  const { device, interactions, launchApp, getInteraction } =
    await setUpCache(context);
  await damageHistory(device);
  await launchApp();
  await device.setOnline(true);
  assert.deepEqual(getInteraction(), interactions[0]);
});

test("an interaction past retention leaves the device", async (context) => {
  const { device, getInteraction } = await setUpCache(context, 100);
  await device.restart();
  assert.equal(getInteraction(), undefined);
});

test("an interaction past retention can be fetched", async (context) => {
  const { customer, device, interactions, getInteraction } = await setUpCache(
    context,
    100,
  );
  await device.restart();
  const { records } = await device.api.fetchHistoryPage({
    kind: "interactions",
    parentId: customer.id,
  });
  await device.engine.cacheRecords(records);
  assert.deepEqual(getInteraction(), interactions[0]);
});
