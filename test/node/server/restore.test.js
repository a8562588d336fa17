import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { createCustomer } from "@drumside/domain/customers/customer.js";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import { startRestorableServer } from "../../support/restorableServer.js";
import { openTestDevice } from "../../support/testDevice.js";
import { waitUntil } from "../../support/waitUntil.js";

async function startServerWithDevices(context) {
  const devices = [];
  context.after(() => Promise.all(devices.map((device) => device.close())));
  const { getServer, ...restorable } = await startRestorableServer(context);

  async function openDevice(user, storage) {
    const device = await openTestDevice(getServer(), user, { storage });
    devices.push(device);
    return device;
  }

  return {
    ...restorable,
    openDevice,
    /** Waits for the device to notice that its session has ended. */
    async signInAgain(device, user) {
      await device.setOnline(true);
      await waitUntil(() => device.hasSessionEnded);
      await device.close();
      return openDevice(user, device.storage);
    },
  };
}

async function submitAndSync({ engine }, command, fields) {
  await engine.submitChange(command, fields);
  await engine.synchronize();
}

const listRecords = (device, kind) => device.engine.getRecords().list(kind);

describe(
  "after the documented backup and restore",
  { concurrency: true },
  () => {
    test("devices resend what the backup lacks, and their queues, once each", async (context) => {
      const { roastery, openDevice, createBackup, restoreBackup, signInAgain } =
        await startServerWithDevices(context);
      const lot = await roastery.addLot({ onHandKg: "100" });
      const teammate = await roastery.addUser("warehouse");
      const phone = await openDevice(roastery.admin);
      const tablet = await openDevice(teammate);
      const removeStock = (device, kg) =>
        submitAndSync(device, adjustStock, {
          lotId: lot.id,
          deltaKg: -kg,
          reason: "loss",
        });
      await removeStock(phone, 1);
      await createBackup();
      await removeStock(phone, 2);
      await removeStock(tablet, 4);
      await tablet.setOnline(false);
      await removeStock(tablet, 8);

      await restoreBackup();

      // The tablet raises the counter back to the phone's cursor before the phone syncs.
      const devices = [
        await signInAgain(tablet, teammate),
        await signInAgain(phone, roastery.admin),
        await openDevice(teammate),
      ];
      for (const device of devices) {
        await device.engine.synchronize();
        const { onHandKg, pendingChangeId } = device.getRecord("lots", lot.id);
        assert.deepEqual([onHandKg, pendingChangeId], ["85.000", undefined]);
        assert.equal(listRecords(device, "adjustments").length, 4);
      }
    });

    test("a device drops a record that only the lost database held", async (context) => {
      const { roastery, openDevice, createBackup, restoreBackup, signInAgain } =
        await startServerWithDevices(context);
      const keptLot = await roastery.addLot();
      await createBackup();
      await roastery.addLot();
      const device = await openDevice(roastery.admin);

      await restoreBackup();

      assert.deepEqual(
        listRecords(await signInAgain(device, roastery.admin), "lots"),
        [keptLot],
      );
    });

    test("a change that needs a teammate's lost record stands as failed", async (context) => {
      const { roastery, openDevice, createBackup, restoreBackup, signInAgain } =
        await startServerWithDevices(context);
      const teammate = await roastery.addUser("sales");
      await createBackup();
      await submitAndSync(await openDevice(teammate), createCustomer, {
        name: "Deli",
        code: "DELI",
      });
      const device = await openDevice(roastery.admin);
      await submitAndSync(device, createOrder, {
        customerId: listRecords(device, "customers")[0].id,
      });

      await restoreBackup();

      const { engine } = await signInAgain(device, roastery.admin);
      assert.deepEqual(
        engine.listOpenChanges().map(({ state, error }) => [state, error]),
        [["failed", "This customer could not be found"]],
      );
    });

    test("a sign-in that was revoked after the backup stays revoked", async (context) => {
      const { roastery, createBackup, restoreBackup } =
        await startServerWithDevices(context);
      const client = await roastery.createClient();
      await createBackup();
      await client.post("/auth/logout");

      await restoreBackup();

      assert.equal((await client.get("/sync")).status, 401);
      assert.equal(
        (await client.post("/auth/refresh", client.tokens)).status,
        401,
      );
    });
  },
);
