import assert from "node:assert/strict";
import { test } from "node:test";
import {
  removeCustomerPrice,
  setCustomerPrice,
} from "@drumside/domain/customers/priceCommands.js";
import { DAY_MS } from "@drumside/domain/values/dates.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { openTestDevice } from "../../support/testDevice.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await getSharedServer();

async function openDevice(context, { admin }) {
  const device = await openTestDevice(server, admin, { hasSocket: false });
  context.after(device.close);
  return device;
}

test("a late response does not bring back a removed record", async (context) => {
  const roastery = await createTestRoastery(server);
  const pair = {
    customerId: (await roastery.addCustomer()).id,
    productId: (await roastery.addProduct()).id,
  };
  const price = await roastery.saveRecord(setCustomerPrice, {
    ...pair,
    unitPrice: "6",
  });
  await roastery.runCommand(removeCustomerPrice, pair);
  const device = await openDevice(context, roastery);

  await device.engine.cacheRecords({ customerPrices: [price] });

  assert.equal(device.getRecord("customerPrices", price.id), undefined);
});

test("a fetched order that is past retention joins the cache", async (context) => {
  const roastery = await createTestRoastery(server);
  const at = new Date(Date.now() - 90 * DAY_MS).toISOString();
  const order = await roastery.addConfirmedOrder({
    at,
    fulfillment: "delivered",
  });
  const device = await openDevice(context, roastery);

  await device.engine.cacheRecords({ orders: [order] });

  assert.deepEqual(device.getRecord("orders", order.id), order);
});
