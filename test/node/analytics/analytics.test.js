import assert from "node:assert/strict";
import { test } from "node:test";
import { roundPosition } from "@drumside/domain/analytics/analyticsEvent.js";
import fc from "fast-check";
import { MAX_EVENTS_PER_MINUTE } from "../../../server/routes/analytics.js";
import { createTestClient } from "../../support/httpClient.js";
import { startServerForFile } from "../../support/startServerForFile.js";

const server = await startServerForFile();
const client = createTestClient(server.url);

function selectCounts(event) {
  return server.database.db
    .selectFrom("analyticsCounts")
    .selectAll()
    .where("event", "=", event)
    .execute();
}

test("events from one area share a counter that holds nothing else", async () => {
  for (const latitude of [53.551086, 53.64]) {
    const { status } = await client.post("/analytics", {
      event: "screen:Orders",
      position: { latitude, longitude: 9.993682, altitude: 12 },
      userId: "ignored",
    });
    assert.equal(status, 202);
  }
  const [{ day, ...counter }] = await selectCounts("screen:Orders");
  assert.match(day, /^\d{4}-\d\d-\d\d$/);
  assert.deepEqual(counter, {
    event: "screen:Orders",
    latitude: "53.6",
    longitude: "10.0",
    eventCount: 2,
  });
});

test("events without a position share a counter", async () => {
  await client.post("/analytics", { event: "screen:Scan" });
  await client.post("/analytics", { event: "screen:Scan", position: null });
  const [{ latitude, eventCount }] = await selectCounts("screen:Scan");
  assert.deepEqual({ latitude, eventCount }, { latitude: null, eventCount: 2 });
});

for (const [description, body] of [
  ["free text as its name", { event: "Harbour Deli owes 412.00" }],
  ["an overlong name", { event: "a".repeat(65) }],
  [
    "a latitude past the pole",
    { event: "a", position: { latitude: 91, longitude: 0 } },
  ],
  ["half a position", { event: "a", position: { latitude: 1 } }],
]) {
  test(`an event with ${description} is refused`, async () => {
    assert.equal((await client.post("/analytics", body)).status, 422);
  });
}

test("an address past its rate limit gets 429", async () => {
  const sendEvent = () =>
    server.app.inject({
      method: "POST",
      url: "/analytics",
      remoteAddress: "127.0.0.2",
      body: {},
    });
  await Promise.all(Array.from({ length: MAX_EVENTS_PER_MINUTE }, sendEvent));
  assert.equal((await sendEvent()).statusCode, 429);
});

test("a position rounds to the nearest tenth of a degree", () => {
  const createDegrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const positions = fc.record({
    latitude: createDegrees(90),
    longitude: createDegrees(180),
  });
  fc.assert(
    fc.property(positions, (position) => {
      for (const [axis, degrees] of Object.entries(roundPosition(position))) {
        assert.match(JSON.stringify(degrees), /^-?\d+(\.\d)?$/);
        assert.ok(Math.abs(degrees - position[axis]) < 0.0501);
      }
    }),
    { seed: 1 },
  );
});
