import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { describe, test } from "node:test";
import { promisify } from "node:util";
import { createCustomer } from "@drumside/domain/customers/customer.js";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import { openTestDevice } from "../../support/testDevice.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import {
  createTestDatabase,
  startTestServer,
} from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const serverPage = await readFile(
  new URL("../../../docs/server.md", import.meta.url),
  "utf8",
);

/** Runs the line of docs/server.md that starts with `program`. */
function runDocumentedCommand(program, databaseUrl, directory) {
  const command = serverPage
    .split("\n")
    .find((line) => line.startsWith(`${program} `));
  return promisify(execFile)("sh", ["-c", command], {
    cwd: directory,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

async function startRestorableServer(context) {
  const directory = await mkdtemp(path.join(tmpdir(), "drumside-backup-"));
  const emptyDatabase = await createTestDatabase();
  const devices = [];
  let server = await startTestServer();
  context.after(async () => {
    await Promise.all(devices.map((device) => device.close()));
    await server.close();
    await emptyDatabase.drop();
    await rm(directory, { recursive: true });
  });

  async function openDevice(user, storage) {
    const device = await openTestDevice(server, user, { storage });
    devices.push(device);
    return device;
  }

  return {
    roastery: await createTestRoastery(server),
    openDevice,
    createBackup: () =>
      runDocumentedCommand("pg_dump", server.database.url, directory),
    async restoreBackup() {
      await server.close();
      await runDocumentedCommand("pg_restore", emptyDatabase.url, directory);
      server = await startTestServer({
        DATABASE_URL: emptyDatabase.url,
        PORT: new URL(server.url).port,
      });
    },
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
        await startRestorableServer(context);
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
        await startRestorableServer(context);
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
        await startRestorableServer(context);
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
        await startRestorableServer(context);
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
