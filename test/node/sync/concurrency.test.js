import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { createApi } from "../../../api/createApi.js";
import { findSession } from "../../../server/auth/sessions.js";
import { createWriter } from "../../../server/changes/createWriter.js";
import { readPage } from "../../../server/sync/readPage.js";
import { RoasteryChannel } from "../../../server/sync/RoasteryChannel.js";
import { Subscriber } from "../../../server/sync/Subscriber.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import { interceptQueries } from "./support/interceptQueries.js";
import { setUpOfflineDevice } from "./support/offlineDevice.js";

const server = await startServerForFile();

/** A roastery whose lot was added after the cursor `since`. */
async function setUpCursorBehindHead() {
  const roastery = await createTestRoastery(server);
  const client = await roastery.createClient();
  const since = (await client.get("/sync")).body.cursor;
  return { roastery, client, since, lot: await roastery.addLot() };
}

/** An online device. `emitEvent(page)` delivers a message on its socket. */
async function setUpScriptedSocket(context) {
  const fixture = await setUpOfflineDevice(server, context);
  const { mock } = context.mock.method(fixture.device.api, "openEventSocket");
  await fixture.device.setOnline(true);
  return { ...fixture, emitEvent: mock.calls[0].arguments[1].onMessage };
}

test("a pull ends although a commit follows each of its queries", async () => {
  const { roastery, since } = await setUpCursorBehindHead();
  const page = await readPage(
    interceptQueries(server.database, () => roastery.addLot()),
    {
      roasteryId: roastery.id,
      userIds: [roastery.admin.id],
      since,
      pageSize: 100,
    },
  );
  assert.equal(page.more, false);
});

test("a commit during a socket's catch-up read is sent after it", async () => {
  const { roastery, client, since, lot } = await setUpCursorBehindHead();
  const pages = [];
  const socket = { send: (text) => pages.push(JSON.parse(text)) };
  const session = await findSession(server.database.db, client.tokens.token);
  const fields = {
    lotId: lot.id,
    deltaKg: -5,
    reason: "loss",
    clientId: randomUUID(),
  };
  const writer = createWriter(server.database, {
    publishCommit: (summary) => channel.publishCommit(summary),
  });
  // Only the first call commits; the others replay its clientId.
  const database = interceptQueries(server.database, () =>
    writer.runChanges(session, [{ command: adjustStock, fields }]),
  );
  const channel = new RoasteryChannel(database, roastery.id, server.app.log);
  channel.subscribers.add(new Subscriber(socket, session, since));

  await channel.catchUpSubscribers();

  assert.deepEqual(
    pages.map(({ records }) => records.lots[0].onHandKg),
    ["60.000", "55.000"],
  );
});

test("an event that arrives during a pull is applied without another pull", async (context) => {
  const { lot, device, adjustLotAsTeammate, emitEvent } =
    await setUpScriptedSocket(context);
  const { fetchChanges } = device.api;
  const { mock } = context.mock.method(device.api, "fetchChanges");
  mock.mockImplementationOnce(async (since) => {
    const page = await fetchChanges(since);
    await adjustLotAsTeammate(-5);
    emitEvent(await fetchChanges(page.cursor));
    return page;
  });

  await device.engine.synchronize();

  assert.equal(device.getRecord("lots", lot.id).onHandKg, "55.000");
  assert.equal(mock.callCount(), 1);
});

test("the queue is sent although every pull makes another one necessary", async (context) => {
  const { device, adjustLot, getServerStock, emitEvent } =
    await setUpScriptedSocket(context);
  const { fetchChanges } = device.api;
  const stockAtEachPull = [];
  async function fetchWhileTeammatesWrite(since) {
    stockAtEachPull.push(await getServerStock());
    emitEvent({ more: true });
    return fetchChanges(since);
  }
  context.mock.method(device.api, "fetchChanges", fetchWhileTeammatesWrite, {
    times: 3,
  });

  await Promise.all([device.engine.synchronize(), adjustLot(-5)]);

  assert.deepEqual(stockAtEachPull, ["60.000", "55.000", "55.000"]);
});

test("a page that answers another cursor counts as a foreign response", async (context) => {
  const { client, since } = await setUpCursorBehindHead();
  const cachedPage = JSON.stringify((await client.get("/sync")).body);
  const proxy = createServer((request, response) => response.end(cachedPage));
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  context.after(() => proxy.close());

  const api = createApi({ apiUrl: `http://127.0.0.1:${proxy.address().port}` });

  await assert.rejects(api.fetchChanges(since), { code: "foreign_response" });
});
