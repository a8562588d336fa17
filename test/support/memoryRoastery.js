import { randomUUID } from "node:crypto";
import { Commit } from "@drumside/domain/changes/Commit.js";
import { ROASTERY_BILLING_DEFAULTS } from "@drumside/domain/invoicing/billingFields.js";
import { createRecordSet } from "@drumside/domain/records/createRecordSet.js";
import { RecordSet } from "@drumside/domain/records/RecordSet.js";
import { FEATURE_NAMES } from "@drumside/domain/team/features.js";
import {
  DEFAULT_ROASTERY_SETTINGS,
  updateRoastery,
} from "@drumside/domain/team/roastery.js";
import { Mutex } from "async-mutex";
import { createMemorySource } from "./createMemorySource.js";
import { executeRequestedChanges } from "./executeRequestedChanges.js";
import { createRecordFactories } from "./recordFactories.js";
import { unwrapResponse } from "./unwrapResponse.js";

/** A roastery without a database, on the same commands and runner as the server. */
export function createMemoryRoastery(settings = {}) {
  const id = randomUUID();
  const admin = {
    id: randomUUID(),
    roasteryId: id,
    seq: 0,
    email: "ada@roastery.test",
    name: "Ada Admin",
    role: "admin",
    isActive: true,
  };
  const records = new RecordSet();
  records.put("users", admin);
  records.put("roasteries", {
    ...DEFAULT_ROASTERY_SETTINGS,
    ...ROASTERY_BILLING_DEFAULTS,
    id,
    seq: 0,
    name: "Test Roasters",
    currency: "EUR",
    pastTimeZones: [],
    deliveryCharge: null,
    features: FEATURE_NAMES,
    separateEntryIds: [],
    ...settings,
  });
  return openRoastery({ id, admin, records, counter: { seq: 0, numbers: {} } });
}

/** PostgreSQL refuses the same, because the server inserts what was not read. */
function assertNoBlindOverwrite(source, storedRecords) {
  for (const [kind, list] of Object.entries(source.toDelta().records)) {
    for (const { id } of list) {
      if (storedRecords.get(kind, id) && !source.base.get(kind, id)) {
        throw new Error(`${kind} ${id} was overwritten without being read`);
      }
    }
  }
}

function openRoastery({ id, admin, records, counter }) {
  const receipts = new Map();
  const commitListeners = new Set();
  const mutex = new Mutex();

  function runChanges(changes, actor = admin) {
    return mutex.runExclusive(async () => {
      const commit = new Commit({
        ...counter,
        records: createMemorySource(records),
        roasteryId: id,
        actor,
      });
      commit.receipts = receipts;
      await commit.records.load("roasteries", [id]);
      const responses = await executeRequestedChanges(commit, changes);
      assertNoBlindOverwrite(commit.records, records);
      records.applyDelta(commit.records.toDelta());
      Object.assign(counter, { seq: commit.seq, numbers: commit.numbers });
      for (const listener of commitListeners) listener(commit);
      return responses;
    });
  }

  async function runCommand(command, fields, actor) {
    const change = { command, fields: { clientId: randomUUID(), ...fields } };
    const [response] = await runChanges([change], actor);
    return unwrapResponse(response);
  }

  return {
    id,
    admin,
    records,
    counter,
    runChanges,
    createCopy: () =>
      openRoastery({
        id,
        admin,
        records: createRecordSet(records.toDelta().records),
        counter: { ...counter },
      }),
    turnOffFeatures: () => runCommand(updateRoastery, { id, features: [] }),
    subscribe: (listener) => commitListeners.add(listener),
    ...createRecordFactories(runCommand),
  };
}
