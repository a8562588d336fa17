import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { createBlend } from "@drumside/domain/blending/blendCommands.js";
import { SCHEMA_VERSION_HEADER } from "@drumside/domain/changes/protocol.js";
import { SCHEMA_VERSION } from "@drumside/domain/records/kinds.js";
import { createOpeningBatch } from "@drumside/domain/shelf/openingBatch.js";
import { createSession } from "../../../server/auth/sessions.js";
import { subscribeToEvents } from "../../support/eventSocket.js";
import { createTestClient } from "../../support/httpClient.js";
import {
  readFixture,
  startServerOnDump,
} from "../../support/storedReleases.js";
import { openTestDevice } from "../../support/testDevice.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import { waitUntil } from "../../support/waitUntil.js";

// Later, the fixture's emptied batches would be too old for a first sync.
const DAY_AFTER_CAPTURE = Date.parse("2027-01-10T12:00:00Z");

beforeEach(({ mock }) => {
  mock.timers.enable({ apis: ["Date"], now: DAY_AFTER_CAPTURE });
});

const { user, records: stored } = JSON.parse(
  await readFixture("1.0.0", "expected.json"),
);
const server = await startServerOnDump({ after }, "1.0.0");
const { token } = await createSession(server.database.db, user);
const legacyClient = createTestClient(server.url, token);
const currentClient = createTestClient(server.url, token, {
  [SCHEMA_VERSION_HEADER]: SCHEMA_VERSION,
});

async function fetchRecord(client, kind, id) {
  const { body } = await client.get("/sync");
  return body.records[kind].find((record) => record.id === id);
}

const listEvents = ({ history }) => history.map(({ event }) => event);

const packedBatch = stored.roastedStock.find(({ draws }) => draws.length > 0);

async function holdAndRelease(client, { id }) {
  for (const action of ["hold", "release"]) {
    const { status } = await client.post(`/batches/${id}/${action}`);
    assert.equal(status, 200);
  }
}

test("an app of 1.0.0 gets each batch's draws as that release stored them", async () => {
  const pickWeights = ({ draws, writtenOffKg, countDeltaKg }) => ({
    ...{ draws, writtenOffKg, countDeltaKg },
  });
  for (const batch of stored.roastedStock) {
    const actual = await fetchRecord(legacyClient, "roastedStock", batch.id);
    assert.deepEqual(pickWeights(actual), pickWeights(batch));
  }
});

test("an app of 1.0.0 gets no batch event that it does not know", async () => {
  await holdAndRelease(currentClient, packedBatch);
  const batch = await fetchRecord(legacyClient, "roastedStock", packedBatch.id);
  assert.deepEqual(listEvents(batch), listEvents(packedBatch));
});

test("an app of 1.0.0 gets a failed delivery as a step back", async () => {
  const { id } = stored.orders.find(
    ({ status, fulfillment }) =>
      status === "confirmed" && fulfillment === "packed",
  );
  await currentClient.post(`/orders/${id}/advance`);
  await currentClient.post(`/orders/${id}/fail-delivery`, { reason: "Closed" });

  const orders = await Promise.all(
    [currentClient, legacyClient].map((client) =>
      fetchRecord(client, "orders", id),
    ),
  );

  assert.deepEqual(
    orders.map((order) => listEvents(order).at(-1)),
    ["undelivered", "reverted"],
  );
});

test("an app of 1.0.0 is told to pull an event that it could not show", async (context) => {
  const { cursor: since } = (await legacyClient.get("/sync")).body;
  const connection = await subscribeToEvents(server.url, { token, since });
  context.after(() => connection.socket.close());

  await holdAndRelease(currentClient, packedBatch);

  await waitUntil(() => connection.messages.length > 1);
  const { more, cursor, records } = connection.messages[1];
  assert.deepEqual([more, cursor, records], [true, since, {}]);
});

test("an app of 1.0.0 is told to update for a trace through a blend", async () => {
  const postRecord = async (path, kind, fields) =>
    (await currentClient.post(path, fields)).body.records[kind][0];
  const createCoffee = (sku, fields) =>
    postRecord("/products", "products", {
      name: sku,
      sku,
      unit: "kg",
      unitPrice: "20",
      ...fields,
    });
  const part = await createCoffee("PART");
  const blendOf = [{ coffeeId: part.id, parts: 1 }];
  const blend = await createCoffee("BLEND", { blendOf });
  const batch = await postRecord(createOpeningBatch.path, "roastedStock", {
    productId: part.id,
    roastedKg: "9",
    roastDate: packedBatch.roastDate,
  });
  await postRecord(createBlend.path, "roastedStock", {
    productId: blend.id,
    inputs: [{ batchId: batch.id, kg: "5" }],
  });

  const { status, body } = await legacyClient.get(`/batches/${batch.id}/trace`);

  assert.deepEqual([status, body.code], [409, "update_required"]);
});

test("today's app gets every event", async (context) => {
  const device = await openTestDevice(server, user);
  context.after(device.close);
  await waitUntil(() => device.engine.getStatus().isLive);
  const listShownEvents = () =>
    listEvents(device.getRecord("roastedStock", packedBatch.id));
  const expected = [...listShownEvents(), "held", "released"];

  await holdAndRelease(currentClient, packedBatch);

  await waitUntil(() => listShownEvents().length === expected.length);
  assert.deepEqual(listShownEvents(), expected);
});

test("so does any client of a roastery that 1.0.0 never served", async () => {
  const roastery = await createTestRoastery(server);
  const client = await roastery.createClient();
  const lot = await roastery.addLot({ onHandKg: "60" });
  const { id } = await roastery.addRoast({
    productId: (await roastery.addCoffee([lot])).id,
    inputs: [{ lotId: lot.id, kg: "15" }],
    roastedKg: "12.6",
  });

  await holdAndRelease(client, { id });

  const batch = await fetchRecord(client, "roastedStock", id);
  assert.deepEqual(listEvents(batch), ["roasted", "held", "released"]);
});
