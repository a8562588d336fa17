import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { RECORD_KINDS } from "@drumside/domain/records/kinds.js";
import { updateTables } from "../../../store/tables.js";
import { QueueView } from "../../../sync/QueueView.js";
import { Replica } from "../../../sync/Replica.js";
import { createScopedStorage } from "../../../sync/storage/scopedStorage.js";
import { createUserChanges } from "../../../sync/userChanges.js";
import { createRandom } from "../../simulation/createRandom.js";
import {
  generateChange,
  pickCommand,
} from "../../simulation/workload/generateChange.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { createMemoryStorage } from "../../support/memoryStorage.js";

const SEED_COUNT = 3;
const STEP_COUNT = 150;

/** A replica that gets each of its roastery's commits, and sends nothing. */
async function setUpReplica() {
  const roastery = createMemoryRoastery();
  const lot = await roastery.addLot({ onHandKg: "60" });
  await roastery.addConfirmedOrder();
  const identity = { roasteryId: roastery.id, userId: roastery.admin.id };
  const shown = {};
  const replica = new Replica({
    storage: createScopedStorage(createMemoryStorage(), identity),
    identity,
    getNow: Date.now,
    onChange(changedIds) {
      shown.tables = updateTables(shown.tables, replica.view, changedIds);
    },
  });
  replica.cache.applyDelta(roastery.records.toDelta());
  replica.refreshView(null);
  roastery.subscribe(({ records }) => {
    replica.cache.applyDelta(records.toDelta());
    replica.showCacheChanges([records.toDelta()]);
  });
  const { submitChange } = createUserChanges({
    replica,
    createId: randomUUID,
    onQueued() {},
  });
  return { roastery, lot, replica, shown, submitChange };
}

/** The user saves a change, a teammate does, or a queued one fails. */
async function takeRandomStep(fixture, random) {
  const { roastery, replica, shown, submitChange } = fixture;
  const command = pickCommand(random);
  if (random.drawBoolean(0.5)) {
    const { base, ...fields } = generateChange(command, shown.tables, random);
    await submitChange(command, fields, { base });
  } else if (random.drawBoolean(0.95)) {
    const tables = updateTables({}, roastery.records, null);
    const { base, ...fields } = generateChange(command, tables, random);
    await roastery.runCommand(command, {
      baseVersion: base?.version,
      ...fields,
    });
  } else if (replica.queue.list().length > 0) {
    const change = random.pickItem(replica.queue.list());
    replica.queue.update(change, { state: "failed" });
    replica.refreshView();
  }
}

function ignoreRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
}

test("the shown records always equal a replay of the whole queue", async () => {
  for (let seed = 1; seed <= SEED_COUNT; seed++) {
    const random = createRandom(seed);
    const fixture = await setUpReplica();
    const { replica, shown } = fixture;
    for (let step = 0; step < STEP_COUNT; step++) {
      await takeRandomStep(fixture, random).catch(ignoreRefusal);
      const expected = new QueueView(replica.identity);
      expected.replay(replica.queue.list(), replica.cache.records, null);
      const expectedTables = updateTables({}, expected.records, null);
      for (const kind of RECORD_KINDS) {
        assert.deepEqual(shown.tables[kind].list, expectedTables[kind].list);
      }
    }
  }
});

test("a teammate's change runs only the queued changes that read its record", async (context) => {
  const { roastery, lot, submitChange } = await setUpReplica();
  const otherLot = await roastery.addLot({ onHandKg: "60" });
  const createSample = ({ id }) => ({
    lotId: id,
    deltaKg: -1,
    reason: "sample",
  });
  await submitChange(adjustStock, createSample(lot));
  await submitChange(adjustStock, createSample(otherLot));
  const { mock } = context.mock.method(adjustStock, "apply");

  await roastery.runCommand(adjustStock, createSample(lot));

  const predictedLotIds = mock.calls
    .map((call) => call.arguments[0])
    .filter(({ isPrediction }) => isPrediction)
    .map(({ input }) => input.lotId);
  assert.deepEqual(predictedLotIds, [lot.id]);
});
