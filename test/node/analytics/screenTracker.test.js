import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@drumside/domain/values/dates.js";
import { createScreenTracker } from "../../../store/screenTracker.js";
import { createMemoryApi } from "../../support/memoryApi.js";

function setUpTracker(getCoarsePosition = async () => undefined) {
  const backend = createMemoryApi();
  return {
    backend,
    trackScreen: createScreenTracker({
      publicApi: backend.createApi(),
      location: { getCoarsePosition },
    }),
    listEvents: () => backend.requests.map(({ body }) => body),
  };
}

test("a screen is reported once a day", async (context) => {
  context.mock.timers.enable({ apis: ["Date"] });
  const { trackScreen, listEvents } = setUpTracker();
  await trackScreen("Orders");
  await trackScreen("Orders");
  assert.equal(listEvents().length, 1);
  context.mock.timers.tick(DAY_MS);
  await trackScreen("Orders");
  assert.equal(listEvents().length, 2);
});

test("an event is sent without a position when location fails", async () => {
  const { trackScreen, listEvents } = setUpTracker(() =>
    Promise.reject(new Error("Location is off")),
  );
  await trackScreen("Orders");
  assert.deepEqual(listEvents(), [{ event: "screen:Orders" }]);
});

test("an event made offline is dropped", async () => {
  const { backend, trackScreen, listEvents } = setUpTracker();
  await backend.setOnline(false);
  await trackScreen("Orders");
  await backend.setOnline(true);
  await trackScreen("Scan");
  assert.deepEqual(listEvents(), [{ event: "screen:Scan" }]);
});
