import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_ORDER_LINES } from "@drumside/domain/limits.js";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import { createWriter } from "../../../server/changes/createWriter.js";
import { FaultyStorage } from "../../support/FaultyStorage.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { setUpOfflineDevice } from "./support/offlineDevice.js";

// More than the storage writes of one pull, one push and the pull after it.
const KILL_POINT_COUNT = 12;

const server = await getSharedServer();

async function setUpPhone(context, platform) {
  const storage = new FaultyStorage(platform);
  const fixture = await setUpOfflineDevice(server, context, { storage });
  return { ...fixture, storage };
}

/** Syncs a new customer and an adjustment of -5 kg, killed after `writeCount` writes. */
async function killDuringSync(context, writeCount) {
  const fixture = await setUpPhone(context, "ios");
  const { roastery, device, storage, adjustLot } = fixture;
  // The first sync's records are stored in the background.
  await device.restart();
  await adjustLot(-5);
  const customer = await roastery.addCustomer();
  storage.scheduleKill(writeCount);
  await device.setOnline(true);
  await device.restart();
  storage.cancelKill();
  return { ...fixture, customer };
}

test("a kill between any two storage writes neither loses nor doubles anything", async (context) => {
  for (let writeCount = 0; writeCount < KILL_POINT_COUNT; writeCount++) {
    const { lot, customer, device } = await killDuringSync(context, writeCount);
    const stockAtLaunch = device.getRecord("lots", lot.id).onHandKg;
    await device.engine.synchronize();
    assert.deepEqual(
      [
        stockAtLaunch,
        device.getRecord("lots", lot.id).onHandKg,
        device.getRecord("customers", customer.id),
      ],
      ["55.000", "55.000", customer],
      `Wrong records after a kill at writeCount ${writeCount}`,
    );
  }
});

test("more than 2 MB of orders can be read back on Android", async (context) => {
  const { roastery, draft, device } = await setUpPhone(context, "android");
  const { productId } = draft.lines[0];
  const lines = Array(MAX_ORDER_LINES).fill({
    productId,
    qty: 1,
    unitPrice: 9,
  });
  const change = {
    command: createOrder,
    fields: { customerId: draft.customerId, lines },
  };
  await createWriter(server.database).runChanges(
    { roasteryId: roastery.id, userId: roastery.admin.id },
    Array(90).fill(change),
  );

  await device.setOnline(true);
  await device.restart();

  assert.equal(device.engine.getRecords().list("orders").length, 91);
});

test("saved changes are sent while storage is full", async (context) => {
  const { device, storage, adjustLot, getServerStock } = await setUpPhone(
    context,
    "android",
  );
  await adjustLot(-5);
  storage.freeLength = 0;
  await device.setOnline(true);
  assert.equal(await getServerStock(), "55.000");
});
