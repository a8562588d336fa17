import assert from "node:assert/strict";
import { once } from "node:events";
import { connect } from "node:net";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { translateDatabaseError } from "../../../server/database/databaseErrors.js";
import {
  deserializeError,
  serializeError,
} from "../../../server/heavyReads/errorTransfer.js";
import { gzipJson } from "../../../server/heavyReads/gzipJson.js";
import { FILE_TASKS, JSON_TASKS } from "../../../server/heavyReads/tasks.js";
import { MARCH } from "../../support/reportRoastery.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import { startTestServer } from "../../support/testServer.js";

const server = await getSharedServer();
const REPORT_PATH = `/reports/roasting?${new URLSearchParams(MARCH)}`;

const transferError = (error) =>
  deserializeError(structuredClone(serializeError(error)));

/** Occupies the roastery's turn until the returned function is called. */
function holdTurn({ database }, { id }) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  database.runHeavyRead(id, () => released);
  return release;
}

test("every task is an export of its module", async () => {
  for (const [name, importModule] of Object.entries({
    ...JSON_TASKS,
    ...FILE_TASKS,
  })) {
    assert.equal(typeof (await importModule())[name], "function", name);
  }
});

test("gzipped JSON is the text of JSON.stringify", async () => {
  const rows = Array.from({ length: 1501 }, (_, index) => ({
    index,
    name: "Café ☕".repeat(20),
  }));
  const value = {
    skipped: undefined,
    records: { rows, empty: [] },
    at: new Date(0),
    none: null,
    nested: {},
  };
  assert.equal(
    gunzipSync(await gzipJson(value)).toString(),
    JSON.stringify(value),
  );
});

test("a client that does not accept gzip gets the same report", async () => {
  const client = await (await createTestRoastery(server)).createClient();
  const fetchReport = (encoding) =>
    client.sendRawRequest("GET", REPORT_PATH, {
      headers: { "accept-encoding": encoding },
    });
  assert.deepEqual(await fetchReport("identity"), await fetchReport("gzip"));
});

test("a refusal from a worker keeps its response", () => {
  const refusal = new Refusal("gone", "It is gone", {
    status: 404,
    fields: { id: "Unknown" },
  });
  assert.deepEqual(transferError(refusal).toResponse(), refusal.toResponse());
});

test("a database error from a worker keeps its meaning", async () => {
  const error = await server.database.pool
    .query("select 'x'::uuid")
    .catch((caught) => caught);
  assert.equal(
    translateDatabaseError(transferError(error)).code,
    "unstorable_value",
  );
});

test("a roastery's heavy read holds up neither its writes nor another roastery's report", async () => {
  const [busy, other] = [
    await createTestRoastery(server),
    await createTestRoastery(server),
  ];
  const release = holdTurn(server, busy);
  const responses = [
    await (
      await busy.createClient()
    ).post("/customers", { name: "Deli", code: "DELI" }),
    await (await other.createClient()).get(REPORT_PATH),
  ];
  release();
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200],
  );
});

test("a report waits for its turn past the timeout of an idle socket", async (context) => {
  const strictServer = await startTestServer({
    DATABASE_URL: server.database.url,
    REQUEST_TIMEOUT_SECONDS: "4",
  });
  context.after(strictServer.close);
  const roastery = await createTestRoastery(strictServer);
  const client = await roastery.createClient();
  const release = holdTurn(strictServer, roastery);
  const response = client.get(REPORT_PATH);
  await once(strictServer.app.server, "request");

  const idleSocket = connect(new URL(strictServer.url).port, "127.0.0.1");
  await once(idleSocket.resume(), "close");
  release();

  assert.equal((await response).status, 200);
});
