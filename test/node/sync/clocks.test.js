import assert from "node:assert/strict";
import { test } from "node:test";
import { setCustomerPrice } from "@drumside/domain/customers/priceCommands.js";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { countStock } from "@drumside/domain/inventory/countStock.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import { DAY_MS } from "@drumside/domain/values/dates.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { waitUntil } from "../../support/waitUntil.js";
import { openMemoryDevice } from "./support/memoryDevice.js";

const HOUR_MS = DAY_MS / 24;

async function setUpDevice(context) {
  context.mock.timers.enable({
    apis: ["Date"],
    now: Date.parse("2027-01-04T09:00:00Z"),
  });
  const roastery = createMemoryRoastery();
  const { id: lotId } = await roastery.addLot({ onHandKg: "100" });
  const { id: productId } = await roastery.addProduct();
  const { id: customerId } = await roastery.addCustomer();
  const device = await openMemoryDevice(context, roastery);
  const shiftAllClocks = (offsetMs) =>
    context.mock.timers.setTime(Date.now() + offsetMs);
  shiftAllClocks(2 * HOUR_MS);
  return {
    roastery,
    device,
    productId,
    customerId,
    shiftAllClocks,
    shiftServerClock(offsetMs) {
      shiftAllClocks(offsetMs);
      device.clockOffsetMs -= offsetMs;
    },
    count: [countStock, { lotId, countedKg: "90" }],
    receipt: [adjustStock, { lotId, deltaKg: "60", reason: "receipt" }],
    getStock: () => roastery.records.get("lots", lotId).onHandKg,
  };
}

test("a receipt follows a count although the phone's clock was set back between them", async (context) => {
  const { device, count, receipt, getStock } = await setUpDevice(context);
  await device.setOnline(false);
  await device.submit(...count);
  device.clockOffsetMs = -HOUR_MS;
  await device.submit(...receipt);
  await device.setOnline(true);

  assert.equal(getStock(), "150.000");
});

test("a receipt follows a count although the server's clock was set back between them", async (context) => {
  const { roastery, device, count, receipt, shiftServerClock, getStock } =
    await setUpDevice(context);
  await roastery.runCommand(...count);
  shiftServerClock(-HOUR_MS);
  await device.engine.synchronize();
  await device.submit(...receipt);
  await device.engine.synchronize();

  assert.equal(getStock(), "150.000");
});

test("a count that was made while the server ran 30 days fast does not freeze the lot", async (context) => {
  const { roastery, count, receipt, shiftServerClock, getStock } =
    await setUpDevice(context);
  shiftServerClock(30 * DAY_MS);
  await roastery.runCommand(...count);
  shiftServerClock(-30 * DAY_MS);
  await roastery.runCommand(...receipt);

  assert.equal(getStock(), "150.000");
});

/** The device edits offline, a teammate edits three weeks later, and the device syncs. */
async function syncAfterTeammate(fixture, command, staleFields, laterFields) {
  const { roastery, device, shiftAllClocks } = fixture;
  await device.setOnline(false);
  await device.submit(command, staleFields);
  shiftAllClocks(21 * DAY_MS);
  await roastery.runCommand(command, laterFields);
  await device.setOnline(true);
}

test("of two edits to a field the later one wins, and other fields combine", async (context) => {
  const fixture = await setUpDevice(context);
  const id = fixture.productId;
  await syncAfterTeammate(
    fixture,
    updateProduct,
    { id, unitPrice: "8.00", name: "Guji" },
    { id, unitPrice: "9.50" },
  );

  const { unitPrice, name } = fixture.roastery.records.get("products", id);
  assert.deepEqual({ unitPrice, name }, { unitPrice: "9.50", name: "Guji" });
});

test("of two prices for a customer the later one wins", async (context) => {
  const fixture = await setUpDevice(context);
  const { productId, customerId, roastery } = fixture;
  await syncAfterTeammate(
    fixture,
    setCustomerPrice,
    { productId, customerId, unitPrice: "8.00" },
    { productId, customerId, unitPrice: "9.50" },
  );

  assert.equal(roastery.records.list("customerPrices")[0].unitPrice, "9.50");
});

test("a change follows one that is being sent although the clock was set back between them", async (context) => {
  const { device, count, productId } = await setUpDevice(context);
  device.api.sendChanges = () => new Promise(() => {});
  const sending = await device.submit(...count);
  const isSending = () =>
    device.engine.listOpenChanges()[0].state === "sending";
  await waitUntil(isSending);
  device.clockOffsetMs = -HOUR_MS;

  const edit = await device.submit(updateProduct, {
    id: productId,
    name: "Guji",
  });

  assert.equal(edit.queuedAt, sending.queuedAt);
});
