import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { MAX_ORDER_LINES } from "@drumside/domain/limits.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await getSharedServer();

// Enough for both the records and the receipts to take several statements.
const ORDER_COUNT = 40;

const roastery = await createTestRoastery(server);
const client = await roastery.createClient();
const { id: customerId } = await roastery.addCustomer();
const { id: productId } = await roastery.addProduct();
const lines = Array(MAX_ORDER_LINES).fill({
  productId,
  qty: 1,
  unitPrice: "9",
});
const changes = Array.from({ length: ORDER_COUNT }, () => ({
  method: "POST",
  path: "/orders",
  body: { clientId: randomUUID(), customerId, lines },
}));
const { body: firstBody } = await client.post("/batch", { changes });

test("a batch that takes several statements stores every line", async () => {
  const orders = await roastery.listRecords("orders");
  assert.deepEqual(
    orders.map((order) => order.lines.length),
    Array(ORDER_COUNT).fill(MAX_ORDER_LINES),
  );
});

test("a batch that takes several statements is answered from its receipts when it is sent again", async () => {
  assert.deepEqual((await client.post("/batch", { changes })).body, firstBody);
});
