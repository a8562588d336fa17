import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { createLot } from "@drumside/domain/inventory/lot.js";
import {
  createOrder,
  updateOrder,
} from "@drumside/domain/orders/draftCommands.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { pickEditableFields } from "@drumside/domain/orders/orderEdits.js";
import { buildReplacementFields } from "@drumside/domain/orders/replacement.js";
import {
  cancelOrder,
  confirmOrder,
  getCancelFields,
} from "@drumside/domain/orders/statusCommands.js";
import { createProduct } from "@drumside/domain/products/product.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { createNetworkError } from "../../support/testDevice.js";
import { waitUntil } from "../../support/waitUntil.js";
import { openMemoryDevice } from "./support/memoryDevice.js";

/** `factoryName` adds the order that the offline device knows. */
async function setUpOfflineOrder(context, factoryName) {
  const roastery = createMemoryRoastery();
  const order = await roastery[factoryName]();
  const device = await openMemoryDevice(context, roastery);
  await device.setOnline(false);
  const getStoredOrder = () => roastery.records.get("orders", order.id);
  return { roastery, device, order, id: order.id, getStoredOrder };
}

test("steps follow a confirmation that a teammate has made too", async (context) => {
  const { roastery, device, id, getStoredOrder } = await setUpOfflineOrder(
    context,
    "addDraft",
  );
  await device.submit(confirmOrder, { id });
  for (const from of ["unfulfilled", "picking", "packed"]) {
    await device.submit(advanceOrder, { id, from });
  }
  await roastery.runCommand(confirmOrder, { id });
  await device.setOnline(true);

  assert.equal(getStoredOrder().fulfillment, "shipped");
});

test("an unchanged save is no conflict for a teammate's edit", async (context) => {
  const { roastery, device, order, id, getStoredOrder } =
    await setUpOfflineOrder(context, "addDraft");
  await device.submit(updateOrder, { id, note: "Back door" });
  await roastery.runCommand(updateOrder, {
    id,
    baseVersion: order.version,
    ...pickEditableFields(order),
  });
  await device.setOnline(true);

  assert.equal(getStoredOrder().note, "Back door");
});

test("a teammate's swipe is no conflict for a new due date", async (context) => {
  const { roastery, device, id, getStoredOrder } = await setUpOfflineOrder(
    context,
    "addConfirmedOrder",
  );
  await device.submit(updateOrder, { id, dueDate: "2027-03-01" });
  await roastery.runCommand(advanceOrder, { id });
  await device.setOnline(true);

  assert.equal(getStoredOrder().dueDate, "2027-03-01");
});

test("a cancellation of a draft that was confirmed meanwhile comes back", async (context) => {
  const { roastery, device, order, id } = await setUpOfflineOrder(
    context,
    "addDraft",
  );
  await device.submit(cancelOrder, getCancelFields(order));
  await roastery.runCommand(confirmOrder, { id });
  await device.setOnline(true);

  assert.deepEqual(device.listErrorCodes(), ["order_state_changed"]);
});

test("a cancellation of an order that was replaced meanwhile comes back", async (context) => {
  const { roastery, device, order } = await setUpOfflineOrder(
    context,
    "addConfirmedOrder",
  );
  await device.submit(cancelOrder, getCancelFields(order));
  await roastery.addConfirmedOrder(buildReplacementFields(order));
  await device.setOnline(true);

  assert.deepEqual(device.listErrorCodes(), ["order_replaced"]);
});

async function redirectToExisting(device, { clientId }, existing) {
  await device.setOnline(true);
  await device.engine.redirectDependants(clientId, existing.id);
  await device.engine.synchronize();
}

test("a receipt for a duplicate lot moves to the existing one", async (context) => {
  const { roastery, device } = await setUpOfflineOrder(context, "addDraft");
  const lotId = randomUUID();
  const fields = { code: "ETH-9", origin: "Ethiopia", arrivedAt: "2026-11-02" };
  const creation = await device.submit(createLot, { ...fields, id: lotId });
  await device.submit(adjustStock, { lotId, deltaKg: 30, reason: "receipt" });
  const existing = await roastery.addLot({ ...fields, onHandKg: "60" });
  await redirectToExisting(device, creation, existing);

  assert.equal(roastery.records.get("lots", existing.id).onHandKg, "90.000");
});

test("an order for a duplicate product moves to the existing one", async (context) => {
  const { roastery, device, order } = await setUpOfflineOrder(
    context,
    "addDraft",
  );
  const fields = { name: "Decaf", sku: "DECAF", unit: "kg", unitPrice: "30" };
  const creation = await device.submit(createProduct, fields);
  const { payload } = await device.submit(createOrder, {
    customerId: order.customerId,
    lines: [{ productId: creation.payload.id, qty: 1, unitPrice: "30" }],
  });
  const existing = await roastery.addProduct(fields);
  await redirectToExisting(device, creation, existing);

  const { lines } = roastery.records.get("orders", payload.id);
  assert.equal(lines[0].productId, existing.id);
});

test("a retry does not wait for a request that hangs", async (context) => {
  const { device, id, getStoredOrder } = await setUpOfflineOrder(
    context,
    "addDraft",
  );
  await device.setOnline(true);
  const { mock } = context.mock.method(device.api, "sendChanges");
  mock.mockImplementationOnce(
    (changes, signal) =>
      new Promise((resolve, reject) => {
        signal.addEventListener("abort", () => reject(createNetworkError()));
      }),
  );
  await device.submit(confirmOrder, { id });
  await waitUntil(() => mock.callCount() === 1);

  await device.engine.reconnect();

  assert.equal(getStoredOrder().status, "confirmed");
});
