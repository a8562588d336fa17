import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { subscribeToEvents } from "../../support/eventSocket.js";
import { countStatuses, sendInParallel } from "../../support/httpClient.js";
import { lockRoastery } from "../../support/lockRoastery.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createSignInClient } from "../../support/signInClient.js";
import { startTcpProxy } from "../../support/tcpProxy.js";
import { openTestDevice } from "../../support/testDevice.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import { startTestServer, TEST_POOL_SIZE } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const POSTGRES_PORT = 5432;
const SHORT_TIMEOUT = { DATABASE_TIMEOUT_SECONDS: "4" };

const DATABASE_UNAVAILABLE = {
  status: 503,
  body: {
    code: "database_unavailable",
    message: "The server cannot reach its database. Try again in a moment.",
  },
};
const MAIL_UNAVAILABLE = {
  status: 503,
  body: {
    code: "mail_unavailable",
    message: "We cannot send e-mail right now. Try again in a few minutes.",
  },
};

const { database, inbox } = await getSharedServer();

/** A server behind proxies. Its `roastery` reaches the database directly. */
async function startProxiedServer(context, environment) {
  const databaseProxy = await startTcpProxy(database.url, POSTGRES_PORT);
  const mailProxy = await startTcpProxy(inbox.url);
  const {
    url,
    close,
    database: { db: proxiedDb },
  } = await startTestServer({
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: mailProxy.url,
    ...environment,
  });
  context.after(() =>
    Promise.all([databaseProxy.close(), mailProxy.close(), close()]),
  );
  const roastery = await createTestRoastery({ database, url });
  return {
    url,
    proxiedDb,
    databaseProxy,
    mailProxy,
    roastery,
    client: await roastery.createClient(),
  };
}

// The tests mostly wait for real timeouts, so they run side by side.
describe("outages", { concurrency: 4 }, () => {
  for (const mode of ["down", "hung"]) {
    test(`while the database is ${mode}, reads, writes and sign-in say so`, async (context) => {
      const { databaseProxy, client, roastery } =
        await startProxiedServer(context);
      const sendRequests = () =>
        Promise.all([
          client.get("/health"),
          client.get("/sync"),
          client.post("/customers", { name: "Deli", code: "DELI" }),
          client.post("/auth/verify", {
            email: roastery.admin.email,
            code: "123456",
          }),
          client.post("/auth/refresh", client.tokens),
        ]);
      // Fills the pool, so the outage also hits open connections.
      await sendRequests();

      databaseProxy.setMode(mode);

      assert.deepEqual(
        await sendRequests(),
        Array(5).fill(DATABASE_UNAVAILABLE),
      );
    });

    test(`while mail is ${mode}, every address is told so and sync works`, async (context) => {
      const { url, mailProxy, client, roastery } =
        await startProxiedServer(context);
      const { requestCode } = createSignInClient(url, inbox);
      mailProxy.setMode(mode);

      const responses = await Promise.all(
        [roastery.admin.email, "unknown@roastery.test"].map(requestCode),
      );

      assert.deepEqual(responses, [MAIL_UNAVAILABLE, MAIL_UNAVAILABLE]);
      assert.equal((await client.get("/sync")).status, 200);
    });
  }

  test("retries during a mail outage do not use up an address's codes", async (context) => {
    const { url, mailProxy, roastery } = await startProxiedServer(context);
    const { requestCode, signIn } = createSignInClient(url, inbox);
    mailProxy.setMode("down");
    await Promise.all(Array(6).fill(roastery.admin.email).map(requestCode));

    mailProxy.setMode("up");

    assert.equal((await signIn(roastery.admin.email)).status, 200);
  });

  test("a socket opened during a database outage is told to try again", async (context) => {
    const { url, databaseProxy, client } = await startProxiedServer(context);
    databaseProxy.setMode("down");

    assert.equal((await subscribeToEvents(url, client.tokens)).closeCode, 1013);
  });

  test("a change made during a database outage is applied once after it", async (context) => {
    const { url, databaseProxy, roastery } = await startProxiedServer(context);
    const lot = await roastery.addLot({ onHandKg: "60" });
    const device = await openTestDevice({ database, url }, roastery.admin);
    context.after(device.close);
    databaseProxy.setMode("down");
    await device.engine.submitChange(adjustStock, {
      lotId: lot.id,
      deltaKg: -5,
      reason: "loss",
    });
    await waitUntil(
      () => device.engine.getStatus().error?.code === "database_unavailable",
    );

    databaseProxy.setMode("up");

    await waitUntil(() => !device.getRecord("lots", lot.id).pendingChangeId);
    assert.equal((await roastery.getRecord("lots", lot.id)).onHandKg, "55.000");
    assert.equal(device.hasSessionEnded, false);
  });

  test("connections that hung are replaced once the database is back", async (context) => {
    const { databaseProxy, client } = await startProxiedServer(
      context,
      SHORT_TIMEOUT,
    );
    const checkHealth = () => client.get("/health");
    await sendInParallel(TEST_POOL_SIZE, checkHealth);
    databaseProxy.setMode("hung");
    const responses = await sendInParallel(TEST_POOL_SIZE, checkHealth);

    databaseProxy.setMode("up");

    assert.deepEqual(countStatuses(responses), { 503: TEST_POOL_SIZE });
    assert.equal((await checkHealth()).status, 200);
  });

  test("a server that is cut off loses the roastery's lock", async (context) => {
    const { databaseProxy, proxiedDb, roastery } = await startProxiedServer(
      context,
      SHORT_TIMEOUT,
    );
    const lock = await lockRoastery(proxiedDb, roastery.id);

    databaseProxy.setMode("hung");

    try {
      await waitUntil(() => roastery.addLot().catch(() => null));
    } finally {
      // The server cannot close while this connection is checked out.
      databaseProxy.setMode("down");
      await assert.rejects(lock.release());
    }
    assert.equal((await roastery.listRecords("lots")).length, 1);
  });
});
