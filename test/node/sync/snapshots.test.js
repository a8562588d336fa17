import assert from "node:assert/strict";
import { test } from "node:test";
import {
  updateInteraction,
  removeInteraction,
} from "@drumside/domain/customers/correctInteraction.js";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { SYNCED_KINDS } from "@drumside/domain/records/kinds.js";
import { createSyncCalls } from "../../../api/calls/sync.js";
import { runWithReservedMemory } from "../../../server/heavyReads/runInWorker.js";
import {
  refreshSnapshots,
  SNAPSHOT_INTERVAL_CHANGES,
} from "../../../server/snapshots/refreshSnapshots.js";
import { storeSnapshot } from "../../../server/snapshots/storeSnapshot.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import {
  createNetworkError,
  openTestDevice,
} from "../../support/testDevice.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import { createAgedRoastery } from "./support/agedRoastery.js";

const server = await startServerForFile();

// The current records of these roasteries fit the first part.
const HISTORY_POSITION = 1;

const indexById = (records) =>
  new Map(records.map((record) => [record.id, record]));

async function assertHasServerRecords(device, roastery) {
  for (const kind of SYNCED_KINDS) {
    assert.deepEqual(
      indexById(device.engine.getRecords().list(kind)),
      indexById(await roastery.listRecords(kind)),
    );
  }
}

/** A roastery with one interaction in history and a snapshot, and an empty device. */
async function setUpSnapshot(context) {
  const fixture = await createAgedRoastery(server, { ageDays: 30 });
  const { roastery, lot, interactions } = fixture;
  await roastery.addConfirmedOrder();
  const device = await openTestDevice(server, roastery.admin, {
    hasSocket: false,
  });
  context.after(device.close);
  await device.engine.close({ eraseData: true });
  await device.restart();
  await storeSnapshot(server.database, roastery.id);
  const adjustment = { lotId: lot.id, deltaKg: -5, reason: "sample" };
  return { ...fixture, device, adjustment, interaction: interactions[0] };
}

/** Syncs the current records, and fails to fetch history until `allowHistory()`. */
async function setUpPartialSync(context) {
  const fixture = await setUpSnapshot(context);
  const { api, engine } = fixture.device;
  const { fetchSnapshotPart } = api;
  const { mock } = context.mock.method(
    api,
    "fetchSnapshotPart",
    (id, position) =>
      position === HISTORY_POSITION
        ? Promise.reject(createNetworkError())
        : fetchSnapshotPart(id, position),
  );
  await engine.synchronize();
  return { ...fixture, allowHistory: () => mock.restore() };
}

test("a first sync from a snapshot ends with the server's records", async (context) => {
  const { roastery, device, adjustment } = await setUpSnapshot(context);
  await roastery.runCommand(adjustStock, adjustment);
  const { mock } = context.mock.method(device.api, "fetchSnapshotPart");

  await device.engine.synchronize();

  assert.equal(mock.callCount(), 2);
  await assertHasServerRecords(device, roastery);
});

test("a device says that it lacks history until that arrives", async (context) => {
  const { device, allowHistory } = await setUpPartialSync(context);
  assert.equal(device.engine.getStatus().lacksHistory, true);
  allowHistory();
  await device.engine.synchronize();
  assert.equal(device.engine.getStatus().lacksHistory, false);
});

test("a change is sent while history is missing", async (context) => {
  const { roastery, lot, device, adjustment } = await setUpPartialSync(context);
  await device.engine.submitChange(adjustStock, adjustment);
  await device.engine.synchronize();
  assert.equal((await roastery.getRecord("lots", lot.id)).onHandKg, "55.000");
});

for (const [outcome, command, fields] of [
  ["removed", removeInteraction, {}],
  ["changed", updateInteraction, { note: "Visited" }],
]) {
  test(`history leaves a record that was ${outcome} meanwhile as it is`, async (context) => {
    const { roastery, device, interaction, allowHistory } =
      await setUpPartialSync(context);
    await roastery.runCommand(command, { id: interaction.id, ...fields });
    await device.engine.synchronize();
    allowHistory();
    await device.engine.synchronize();
    await assertHasServerRecords(device, roastery);
  });
}

test("a device that restarts without history opens with the current records", async (context) => {
  const { lot, device } = await setUpPartialSync(context);
  await device.restart();
  assert.equal(device.getRecord("lots", lot.id).onHandKg, "60.000");
});

test("a device that restarts without history downloads it", async (context) => {
  const { roastery, device, allowHistory } = await setUpPartialSync(context);
  await device.restart();
  allowHistory();
  await device.engine.synchronize();
  await assertHasServerRecords(device, roastery);
});

test("a first sync starts again if its snapshot was replaced", async (context) => {
  const { roastery, device, adjustment, allowHistory } =
    await setUpPartialSync(context);
  for (let count = 0; count < 2; count++) {
    await roastery.runCommand(adjustStock, adjustment);
    await storeSnapshot(server.database, roastery.id);
  }
  allowHistory();

  await device.engine.synchronize();
  assert.equal(device.engine.getStatus().error.code, "not_found");
  await device.engine.synchronize();

  await assertHasServerRecords(device, roastery);
});

test("a part that answers another request is refused", async () => {
  const otherPart = { id: "snapshot", position: 0, blocks: [] };
  const { fetchSnapshotPart } = createSyncCalls({
    get: async (path, query, { isExpectedBody }) => isExpectedBody(otherPart),
  });
  assert.equal(await fetchSnapshotPart("snapshot", 1), false);
});

test("a client that does not ask for a snapshot gets plain records", async (context) => {
  const { roastery, lot } = await setUpSnapshot(context);
  const { body } = await (await roastery.createClient()).get("/sync");
  assert.deepEqual(body.records.lots, [lot]);
});

test("another roastery's snapshot is not found", async (context) => {
  const { device } = await setUpSnapshot(context);
  const { snapshot } = await device.api.fetchChanges(null);
  const stranger = await (await createTestRoastery(server)).createClient();
  const { status } = await stranger.get(`/snapshots/${snapshot.id}/parts/0`);
  assert.equal(status, 404);
});

for (const [count, isStored] of [
  [SNAPSHOT_INTERVAL_CHANGES, true],
  [1, false],
]) {
  test(`after ${count} changes, a refresh ${isStored ? "stores a" : "stores no"} snapshot`, async () => {
    const { roastery } = await createAgedRoastery(server, {
      ageDays: 1,
      count,
    });
    await refreshSnapshots(server.database, { onError: assert.ifError });
    const client = await roastery.createClient();
    const { body } = await client.get("/sync?acceptsSnapshot=true");
    assert.equal("snapshot" in body, isStored);
  });
}

test("a refresh stores no snapshot while a large import reserves memory", async () => {
  const { roastery } = await createAgedRoastery(server, {
    ageDays: 1,
    count: SNAPSHOT_INTERVAL_CHANGES,
  });
  await runWithReservedMemory(() =>
    refreshSnapshots(server.database, { onError: assert.ifError }),
  );
  const client = await roastery.createClient();
  const { body } = await client.get("/sync?acceptsSnapshot=true");
  assert.equal("snapshot" in body, false);
});
