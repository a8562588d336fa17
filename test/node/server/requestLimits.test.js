import assert from "node:assert/strict";
import { connect } from "node:net";
import { test } from "node:test";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import {
  MAX_BATCH_SIZE,
  MAX_BODY_BYTES,
  MAX_NAME_LENGTH,
  MAX_ORDER_LINES,
} from "@drumside/domain/limits.js";
import {
  countStatuses,
  createTestClient,
  sendInParallel,
} from "../../support/httpClient.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { openTestDevice } from "../../support/testDevice.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const server = await getSharedServer();
const roastery = await createTestRoastery(server);
const client = await roastery.createClient();

async function startLimitedServer(context, environment) {
  const limitedServer = await startTestServer({
    DATABASE_URL: server.database.url,
    MAX_REQUESTS_PER_MINUTE: "5",
    ...environment,
  });
  context.after(limitedServer.close);
  return limitedServer;
}

/** Starts a POST whose body is never complete, and collects the response text. */
function startUnfinishedPost(url, contentLength) {
  const socket = connect(new URL(url).port, "127.0.0.1").on("error", () => {});
  const exchange = { socket, responseText: "" };
  socket.on("data", (data) => (exchange.responseText += data));
  const headerLines = [
    "POST /auth/otp HTTP/1.1",
    "Host: localhost",
    "Content-Type: application/json",
    `Content-Length: ${contentLength}`,
  ];
  socket.write(`${headerLines.join("\r\n")}\r\n\r\n`);
  return exchange;
}

test("the default limits allow 1,000 devices of one user to write every 5 s", () => {
  assert.ok(server.settings.MAX_REQUESTS_PER_MINUTE > 1000 * 12);
  assert.ok(server.settings.MAX_SOCKETS_PER_USER > 1000);
});

test("a user past the request limit gets 429, and a teammate does not", async (context) => {
  const { url } = await startLimitedServer(context);
  const teammate = await roastery.createClient(await roastery.addUser("sales"));
  const pullChanges = ({ tokens }) =>
    createTestClient(url, tokens.token).get("/sync");

  const responses = await sendInParallel(8, () => pullChanges(client));

  assert.deepEqual(countStatuses(responses), { 200: 5, 429: 3 });
  assert.equal((await pullChanges(teammate)).status, 200);
});

test("bad tokens are limited per IP address without blocking its users", async (context) => {
  const { url } = await startLimitedServer(context);

  const responses = await sendInParallel(8, (index) =>
    createTestClient(url, `guess-${index}`).get("/sync"),
  );

  assert.deepEqual(countStatuses(responses), { 401: 5, 429: 3 });
  assert.equal(
    (await createTestClient(url, client.tokens.token).get("/sync")).status,
    200,
  );
});

test("a 429 says when to retry", async (context) => {
  const { url } = await startLimitedServer(context);
  await sendInParallel(5, () => createTestClient(url).get("/health"));

  const response = await fetch(`${url}/health`);

  const { message, retryAfterSeconds } = await response.json();
  assert.match(message, /Try again in (1 minute|\d+ seconds?)\./);
  assert.equal(response.headers.get("retry-after"), String(retryAfterSeconds));
});

for (const [trustProxy, expectedCounts] of [
  ["false", { 200: 5, 429: 3 }],
  ["loopback", { 200: 8 }],
]) {
  test(`with TRUST_PROXY=${trustProxy}, ${expectedCounts[200]} of 8 forwarded addresses pass`, async (context) => {
    const { url } = await startLimitedServer(context, {
      TRUST_PROXY: trustProxy,
    });

    const responses = await sendInParallel(8, (index) =>
      createTestClient(url, null, {
        "x-forwarded-for": `192.0.2.${index}`,
      }).get("/health"),
    );

    assert.deepEqual(countStatuses(responses), expectedCounts);
  });
}

test("a change that meets the request limit stays pending", async (context) => {
  const limitedServer = await startLimitedServer(context);
  const lot = await roastery.addLot({ onHandKg: "60" });
  const device = await openTestDevice(limitedServer, roastery.admin, {
    hasSocket: false,
  });
  context.after(device.close);
  await sendInParallel(5, () =>
    createTestClient(limitedServer.url, client.tokens.token).get("/sync"),
  );

  await device.engine.submitChange(adjustStock, {
    lotId: lot.id,
    deltaKg: -5,
    reason: "loss",
  });

  await waitUntil(() => device.engine.getStatus().error?.status === 429);
  assert.equal(device.getRecord("lots", lot.id).onHandKg, "55.000");
});

test("an oversized body is refused before it is sent", async (context) => {
  const exchange = startUnfinishedPost(server.url, MAX_BODY_BYTES + 1);
  context.after(() => exchange.socket.destroy());

  await waitUntil(() => exchange.responseText.endsWith("}"));

  assert.match(exchange.responseText, /^HTTP\/1.1 413 [^]*"code":"too_large"/);
});

test("a request that trickles in is cut off with 408", async (context) => {
  const { url } = await startLimitedServer(context, {
    REQUEST_TIMEOUT_SECONDS: "2",
  });
  const exchange = startUnfinishedPost(url, MAX_BODY_BYTES);

  await waitUntil(() => {
    exchange.socket.write(" ");
    return exchange.socket.destroyed;
  });

  assert.match(exchange.responseText, /^HTTP\/1.1 408 /);
});

test("a batch past the size limit is refused whole", async () => {
  const change = {
    method: "POST",
    path: "/customers",
    body: { name: "Deli", code: "OVERSIZED" },
  };

  const response = await client.post("/batch", {
    changes: Array(MAX_BATCH_SIZE + 1).fill(change),
  });

  assert.deepEqual(response, {
    status: 413,
    body: { code: "too_large", message: "A batch can have up to 500 changes" },
  });
  assert.equal((await client.get("/lookup?code=OVERSIZED")).status, 404);
});

test("an order holds 200 of the largest lines and no more", async () => {
  const customerId = (await roastery.addCustomer()).id;
  const line = {
    productId: (await roastery.addProduct()).id,
    qty: 9999,
    unitPrice: "99999999",
  };
  const createOrder = (lineCount) =>
    client.post("/orders", { customerId, lines: Array(lineCount).fill(line) });

  const largest = await createOrder(MAX_ORDER_LINES);
  const oversized = await createOrder(MAX_ORDER_LINES + 1);

  assert.equal(largest.body.records.orders[0].total, "199979998000200.00");
  assert.equal(oversized.body.message, "An order can have up to 200 lines");
});

test("text past its length limit is refused with the limit", async () => {
  const name = "x".repeat(MAX_NAME_LENGTH + 1);

  const { body } = await client.post("/customers", { name, code: "LONG" });

  assert.deepEqual(body.fields, { name: "Name can have up to 200 characters" });
});
