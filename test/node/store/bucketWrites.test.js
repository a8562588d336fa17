import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { createWriter } from "../../../server/changes/createWriter.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { openTestDevice } from "../../support/testDevice.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await getSharedServer();

const isBucketKey = (key) => key.includes(":records:");

/** A restarted device whose orders fill several buckets. */
async function setUpDevice(context) {
  const roastery = await createTestRoastery(server);
  const { id, customerId } = await roastery.addConfirmedOrder();
  await createWriter(server.database).runChanges(
    { roasteryId: roastery.id, userId: roastery.admin.id },
    Array.from({ length: 450 }, () => ({
      command: createOrder,
      fields: { clientId: randomUUID(), customerId, lines: [] },
    })),
  );
  const device = await openTestDevice(server, roastery.admin, {
    hasSocket: false,
  });
  context.after(device.close);
  await device.restart();
  const keys = await device.storage.getAllKeys();
  assert.ok(keys.filter((key) => key.includes(":orders:")).length > 1);

  const { mock } = context.mock.method(device.storage, "multiSet");
  async function countBucketWrites() {
    await device.engine.synchronize();
    await device.close();
    return mock.calls
      .flatMap((call) => call.arguments[0])
      .filter(([key]) => isBucketKey(key)).length;
  }
  return { roastery, device, id, countBucketWrites };
}

test("a teammate's change to an order rewrites one bucket", async (context) => {
  const { roastery, id, countBucketWrites } = await setUpDevice(context);
  await roastery.runCommand(advanceOrder, { id });
  assert.equal(await countBucketWrites(), 1);
});

test("the user's change to an order rewrites one bucket", async (context) => {
  const { device, id, countBucketWrites } = await setUpDevice(context);
  await device.engine.submitChange(advanceOrder, { id, from: "unfulfilled" });
  assert.equal(await countBucketWrites(), 1);
});
