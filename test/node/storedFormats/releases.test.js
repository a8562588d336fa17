import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { test } from "node:test";
import { SYNCED_KINDS } from "@drumside/domain/records/kinds.js";
import WebSocket from "ws";
import { createApi } from "../../../api/createApi.js";
import { createSession } from "../../../server/auth/sessions.js";
import { selectRecords } from "../../../server/records/selectRecords.js";
import { openSyncEngine } from "../../../sync/openSyncEngine.js";
import { createMemoryStorage } from "../../support/memoryStorage.js";
import {
  readFixture,
  RELEASES_URL,
  startServerOnDump,
} from "../../support/storedReleases.js";
import { openTestDevice } from "../../support/testDevice.js";

async function openStoredDevice(context, version, user, api) {
  const { apiUrl, entries } = JSON.parse(
    await readFixture(version, "device.json"),
  );
  const engine = await openSyncEngine({
    identity: { apiUrl, roasteryId: user.roasteryId, userId: user.id },
    api,
    storage: createMemoryStorage(new Map(entries)),
    createId: randomUUID,
  });
  context.after(() => engine.close());
  return engine;
}

// Derived values that a migration has replaced with others.
const REPLACED_FIELDS = ["emptiedOn", "draws", "countDeltaKg", "writtenOffKg"];

/** A later release may add fields, so only the stored ones are compared. */
function pickStoredFields(actual, stored) {
  if (Array.isArray(actual)) {
    return actual.map((item, index) => pickStoredFields(item, stored[index]));
  }
  if (!actual || !stored || typeof stored !== "object") return actual;
  return Object.fromEntries(
    Object.entries(stored).map(([field, value]) => [
      field,
      REPLACED_FIELDS.includes(field)
        ? value
        : pickStoredFields(actual[field], value),
    ]),
  );
}

async function assertRecordsWhole(listRecords, expectedByKind) {
  for (const [kind, expected] of Object.entries(expectedByKind)) {
    const records = await listRecords(kind);
    const actual = expected.map(({ id }) =>
      records.find((record) => record.id === id),
    );
    assert.deepEqual(pickStoredFields(actual, expected), expected);
  }
}

for (const version of await readdir(RELEASES_URL)) {
  const { user, records, changes, stalledChanges } = JSON.parse(
    await readFixture(version, "expected.json"),
  );

  test(`a database of release ${version} opens with every record`, async (context) => {
    const { db, tables } = (await startServerOnDump(context, version)).database;
    await assertRecordsWhole(
      (kind) => selectRecords(db, tables[kind], user.roasteryId),
      records,
    );
  });

  test(`a cache of release ${version} opens offline with every record`, async (context) => {
    const engine = await openStoredDevice(context, version, user);
    await assertRecordsWhole(
      (kind) => engine.getRecords().base.list(kind),
      records,
    );
  });

  test(`a cache of release ${version} opens offline with today's fields`, async (context) => {
    const { db, tables } = (await startServerOnDump(context, version)).database;
    const { base } = (
      await openStoredDevice(context, version, user)
    ).getRecords();
    for (const kind of Object.keys(records)) {
      const [stored] = await selectRecords(db, tables[kind], user.roasteryId);
      const cached = base.list(kind)[0];
      const missingFields = Object.keys(stored ?? {}).filter(
        (field) => !(field in cached),
      );
      assert.deepEqual({ [kind]: missingFields }, { [kind]: [] });
    }
  });

  test(`a cache of release ${version} gains what a new device gets`, async (context) => {
    const server = await startServerOnDump(context, version);
    const session = { tokens: await createSession(server.database.db, user) };
    const api = createApi({ apiUrl: server.url, WebSocket, session });
    const engine = await openStoredDevice(context, version, user, api);

    await engine.synchronize();

    const newDevice = await openTestDevice(server, user, { hasSocket: false });
    context.after(newDevice.close);
    for (const kind of SYNCED_KINDS) {
      for (const record of newDevice.engine.getRecords().list(kind)) {
        assert.deepEqual(engine.getRecords().base.get(kind, record.id), record);
      }
    }
  });

  test(`a queue of release ${version} opens offline in its order`, async (context) => {
    const engine = await openStoredDevice(context, version, user);
    assert.deepEqual(
      pickStoredFields(engine.listOpenChanges(), changes),
      changes,
    );
  });

  test(`the server accepts every queued change of release ${version}`, async (context) => {
    const server = await startServerOnDump(context, version);
    const session = { tokens: await createSession(server.database.db, user) };
    const api = createApi({ apiUrl: server.url, WebSocket, session });
    const engine = await openStoredDevice(context, version, user, api);

    await engine.synchronize();

    // In the fixture of 1.0.0, the server refuses nothing that is queued.
    const expected =
      stalledChanges ?? changes.filter(({ state }) => state === "failed");
    assert.deepEqual(
      pickStoredFields(engine.listOpenChanges(), expected),
      expected,
    );
  });
}
