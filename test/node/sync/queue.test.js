import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createCustomer } from "@drumside/domain/customers/customer.js";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import {
  createOrder,
  updateOrder,
} from "@drumside/domain/orders/draftCommands.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { confirmOrder } from "@drumside/domain/orders/statusCommands.js";
import { createForeignResponseError } from "../../../api/ApiError.js";
import { getSharedServer } from "../../support/sharedServer.js";
import {
  createNetworkError,
  openTestDevice,
} from "../../support/testDevice.js";
import {
  setUpOfflineDevice,
  submitOnOrder,
  withQuantity,
} from "./support/offlineDevice.js";

const server = await getSharedServer();

test("an order created, edited twice, confirmed and advanced offline across restarts arrives once", async (context) => {
  const { roastery, draft, device } = await setUpOfflineDevice(server, context);
  const { customerId, lines } = draft;
  const { payload } = await device.engine.submitChange(createOrder, {
    customerId,
    lines,
  });
  for (const [command, fields] of [
    [updateOrder, withQuantity(draft, 3)],
    [updateOrder, withQuantity(draft, 4)],
    [confirmOrder, {}],
    [advanceOrder, { from: "unfulfilled" }],
  ]) {
    await device.restart();
    await submitOnOrder(device, command, payload.id, fields);
  }

  await device.setOnline(true);

  const order = await roastery.getRecord("orders", payload.id);
  assert.equal(order.total, "50.00");
  assert.deepEqual(
    order.history.map(({ event }) => event),
    ["created", "edited", "edited", "confirmed", "picking"],
  );
  assert.deepEqual(device.getRecord("orders", payload.id), order);
});

test("an order made offline has no number until it syncs", async (context) => {
  const { draft, device } = await setUpOfflineDevice(server, context);
  const { payload } = await device.engine.submitChange(createOrder, {
    customerId: draft.customerId,
  });
  assert.equal(device.getRecord("orders", payload.id).number, null);
  await device.setOnline(true);
  assert.equal(device.getRecord("orders", payload.id).number, "SO-1002");
});

test("a double tap is one change", async (context) => {
  const { adjustLot, listStates } = await setUpOfflineDevice(server, context);
  const options = { clientId: randomUUID() };
  await Promise.all([adjustLot(-5, options), adjustLot(-5, options)]);
  assert.deepEqual(listStates(), ["queued"]);
});

test("a change whose response was lost is applied once", async (context) => {
  const { lot, device, adjustLot, getServerStock } = await setUpOfflineDevice(
    server,
    context,
  );
  const { sendChanges } = device.api;
  const loseResponse = async (changes) => {
    await sendChanges(changes);
    throw createNetworkError();
  };
  context.mock.method(device.api, "sendChanges", loseResponse, { times: 1 });
  await adjustLot(-5);

  await device.setOnline(true);
  await device.engine.synchronize();

  assert.equal(await getServerStock(), "55.000");
  assert.equal(device.getRecord("lots", lot.id).onHandKg, "55.000");
});

test("a refused change at the head of the queue does not block unrelated ones", async (context) => {
  const { roastery, lot, device, adjustLot, getServerStock } =
    await setUpOfflineDevice(server, context);
  await adjustLot(-40);
  await adjustLot(-5);
  await roastery.runCommand(adjustStock, {
    lotId: lot.id,
    deltaKg: -30,
    reason: "roast",
  });

  await device.setOnline(true);

  assert.equal(await getServerStock(), "25.000");
  assert.deepEqual(
    device.engine.listOpenChanges().map(({ error }) => error),
    ["Adjustment would make stock negative"],
  );
});

test("a change that was never sent can be withdrawn", async (context) => {
  const { lot, device, adjustLot } = await setUpOfflineDevice(server, context);
  const { clientId } = await adjustLot(-5);
  assert.equal(await device.engine.withdrawChange(clientId), true);
  assert.equal(device.getRecord("lots", lot.id).onHandKg, "60.000");
});

test("a change that was attempted cannot be withdrawn", async (context) => {
  const { device, adjustLot } = await setUpOfflineDevice(server, context);
  context.mock.method(device.api, "sendChanges", () =>
    Promise.reject(createNetworkError()),
  );
  const { clientId } = await adjustLot(-5);
  await device.setOnline(true);
  await device.restart();
  assert.equal(await device.engine.withdrawChange(clientId), false);
});

test("full storage refuses a change with a clear error and shows no effect", async (context) => {
  const { lot, device, adjustLot } = await setUpOfflineDevice(server, context);
  context.mock.method(device.storage, "multiSet", () =>
    Promise.reject(new Error("SQLITE_FULL")),
  );
  await assert.rejects(adjustLot(-5), /Free some storage space/);
  assert.equal(device.getRecord("lots", lot.id).onHandKg, "60.000");
});

test("one refusal among changes that are submitted together queues none", async (context) => {
  const { lot, device } = await setUpOfflineDevice(server, context);
  const inputs = [lot.id, randomUUID()].map((lotId) => ({
    lotId,
    deltaKg: "-5",
    reason: "sample",
  }));
  await assert.rejects(device.engine.submitChanges(adjustStock, inputs), {
    code: "not_found",
  });
  assert.deepEqual(device.engine.listOpenChanges(), []);
});

test("a batch that a proxy finds too large is split", async (context) => {
  const { device, adjustLot, getServerStock } = await setUpOfflineDevice(
    server,
    context,
  );
  const { sendChanges } = device.api;
  context.mock.method(device.api, "sendChanges", (changes) =>
    changes.length > 2
      ? Promise.reject(createForeignResponseError(413))
      : sendChanges(changes),
  );
  for (const deltaKg of [-1, -2, -3, -4, -5]) await adjustLot(deltaKg);
  await device.setOnline(true);
  assert.equal(await getServerStock(), "45.000");
});

test("another user on the same device neither sees nor sends the queue", async (context) => {
  const { roastery, device, adjustLot, getServerStock } =
    await setUpOfflineDevice(server, context);
  await adjustLot(-5);
  await device.close();

  const teammate = await roastery.addUser("sales");
  const sameDevice = await openTestDevice(server, teammate, {
    storage: device.storage,
  });
  context.after(sameDevice.close);

  assert.deepEqual(sameDevice.engine.listOpenChanges(), []);
  assert.equal(await getServerStock(), "60.000");
});

test("a damaged cache is replaced and the queue is kept", async (context) => {
  const { lot, device, adjustLot } = await setUpOfflineDevice(server, context);
  await adjustLot(-5);
  await device.close();
  const { entries } = device.storage;
  entries.set(
    [...entries.keys()].find((key) => key.includes("records:lots")),
    "{",
  );

  await device.restart();
  await device.setOnline(true);

  assert.equal(device.getRecord("lots", lot.id).onHandKg, "55.000");
});

test("the app starts with a damaged cache and a change that needs the roastery", async (context) => {
  const { device } = await setUpOfflineDevice(server, context);
  const { payload } = await device.engine.submitChange(createCustomer, {
    name: "Dock Café",
    code: "DOCK",
  });
  await device.close();
  const { entries } = device.storage;
  entries.delete(
    [...entries.keys()].find((key) => key.includes("records:roasteries")),
  );

  await device.restart();
  await device.setOnline(true);

  assert.equal(
    device.getRecord("customers", payload.id).pendingChangeId,
    undefined,
  );
});

test("a command with a defect holds back neither the launch nor other changes", async (context) => {
  const { device, adjustLot, editDraft, getServerStock, listStates } =
    await setUpOfflineDevice(server, context);
  await editDraft(5);
  await adjustLot(-5);
  context.mock.method(updateOrder, "apply", () => {
    throw new TypeError("Defect");
  });

  await device.restart();
  await device.setOnline(true);

  assert.equal(await getServerStock(), "55.000");
  assert.equal(listStates().length, 1);
});

test("a stored change with an unknown command is reported and blocks nothing", async (context) => {
  const { device, adjustLot, editDraft, getServerStock } =
    await setUpOfflineDevice(server, context);
  await editDraft(5);
  await adjustLot(-5);
  const { entries } = device.storage;
  for (const [key, text] of entries) {
    entries.set(key, text.replace('"updateOrder"', '"commandOfNewerRelease"'));
  }

  await device.restart();
  await device.setOnline(true);

  assert.equal(await getServerStock(), "55.000");
  assert.equal(device.engine.getStatus().unreadableChangeCount, 1);
});

test("a change that a proxy finds too large does not block unrelated ones", async (context) => {
  const { device, adjustLot, editDraft, getServerStock } =
    await setUpOfflineDevice(server, context);
  const { sendChanges } = device.api;
  context.mock.method(device.api, "sendChanges", (changes) =>
    changes.some(({ body }) => body.lines)
      ? Promise.reject(createForeignResponseError(413))
      : sendChanges(changes),
  );
  await editDraft(5);
  await adjustLot(-5);
  await device.setOnline(true);
  assert.equal(await getServerStock(), "55.000");
});

for (const year of ["1970", "9000"]) {
  test(`a change made after the clock jumped to ${year} gets a time near the server's`, async (context) => {
    let getNow = Date.now;
    const clock = { now: () => getNow(), setTimeout, clearTimeout };
    const startedAt = new Date().toISOString();
    const { roastery, device, adjustLot } = await setUpOfflineDevice(
      server,
      context,
      { clock },
    );
    getNow = () => Date.parse(year);
    await adjustLot(-5);

    await device.setOnline(true);

    const [{ createdAt }] = await roastery.listRecords("adjustments");
    assert.ok(createdAt >= startedAt && createdAt <= new Date().toISOString());
  });
}
