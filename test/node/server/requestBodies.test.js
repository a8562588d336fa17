import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { updateLot } from "@drumside/domain/inventory/lot.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const JSON_HEADERS = { "content-type": "application/json" };
const MAX_VERSION = 2 ** 31 - 1;

const server = await startServerForFile();
const roastery = await createTestRoastery(server);
const client = await roastery.createClient();

const buildAdjustment = (lot, deltaKg) => ({
  method: "POST",
  path: `/lots/${lot.id}/adjustments`,
  body: { clientId: randomUUID(), deltaKg, reason: "correction" },
});

const buildLotEdit = (lot) => ({
  method: "PATCH",
  path: `/lots/${lot.id}`,
  body: { origin: "Peru" },
});

/** The statuses of a batch that has `change` between two valid changes. */
async function sendBetweenValidChanges(change) {
  const lot = await roastery.addLot();
  const changes = [buildAdjustment(lot, 1), change, buildAdjustment(lot, 1)];
  const { body } = await client.post("/batch", { changes });
  return body.results.map(({ status }) => status);
}

for (const [description, createOptions] of Object.entries({
  "no body": () => ({}),
  "an empty JSON body": () => ({ headers: JSON_HEADERS }),
  "an empty form body": () => ({ body: new URLSearchParams() }),
  "an empty streamed body": () => ({
    headers: JSON_HEADERS,
    body: new Blob([]).stream(),
    duplex: "half",
  }),
})) {
  test(`routes without fields accept ${description}`, async () => {
    const { id } = await roastery.addDraft();
    const { sendRawRequest } = await roastery.createClient();
    const orderPaths = ["confirm", "advance", "cancel"].map(
      (action) => `/orders/${id}/${action}`,
    );

    for (const path of [...orderPaths, "/auth/logout"]) {
      assert.equal(
        (await sendRawRequest("POST", path, createOptions())).status,
        200,
      );
    }
  });
}

for (const [description, options] of Object.entries({
  "truncated JSON": { headers: JSON_HEADERS, body: '{"baseVersion":' },
  "doubly encoded JSON": {
    headers: JSON_HEADERS,
    body: JSON.stringify('{"baseVersion":9}'),
  },
  "JSON sent as plain text": { body: '{"baseVersion":9}' },
  "a __proto__ key": { headers: JSON_HEADERS, body: '{"__proto__":{}}' },
})) {
  test(`a write with ${description} is refused, not run without its fields`, async () => {
    const draft = await roastery.addDraft();

    const { status, body } = await client.sendRawRequest(
      "POST",
      `/orders/${draft.id}/confirm`,
      options,
    );

    assert.deepEqual([status, body.code], [400, "unreadable"]);
    assert.deepEqual(await roastery.getRecord("orders", draft.id), draft);
  });
}

test("a batched change whose body is not an object is refused alone", async () => {
  const change = { ...buildLotEdit(await roastery.addLot()), body: "text" };

  assert.deepEqual(await sendBetweenValidChanges(change), [200, 400, 200]);
});

test("a deeply nested clientId is not echoed", async () => {
  const clientId = "[".repeat(100_000) + "]".repeat(100_000);
  const sendText = (path, body) =>
    client.sendRawRequest("POST", path, { headers: JSON_HEADERS, body });

  const responses = [
    await sendText(
      "/batch",
      `{"changes":[{"method":"POST","path":"/none","body":{"clientId":${clientId}}}]}`,
    ),
    await sendText("/customers", `{"clientId":${clientId}}`),
  ];

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 422],
  );
});

const setLotVersion = ({ id }, version) =>
  server.database.db
    .updateTable("lots")
    .set({ version })
    .where("id", "=", id)
    .execute();

test("a change that would overflow version by accumulation is refused alone", async () => {
  const lot = await roastery.addLot();
  await setLotVersion(lot, MAX_VERSION);

  assert.deepEqual(
    await sendBetweenValidChanges(buildAdjustment(lot, 1)),
    [200, 422, 200],
  );
});

test("a change that the database refused stays refused on replay", async () => {
  const lot = await roastery.addLot();
  const { path, body } = buildAdjustment(lot, 1);
  await setLotVersion(lot, MAX_VERSION);
  const original = await client.post(path, body);
  await setLotVersion(lot, 1);

  assert.equal(original.status, 422);
  assert.deepEqual(await client.post(path, body), original);
});

for (const message of ["NUL \0", "Surrogate \ud800"]) {
  test(`the unstorable refusal ${JSON.stringify(message)} still settles its change`, async (context) => {
    context.mock.method(updateLot, "apply", () => {
      throw new Refusal("invalid_input", message);
    });

    assert.deepEqual(
      await sendBetweenValidChanges(buildLotEdit(await roastery.addLot())),
      [200, 422, 200],
    );
  });
}

test("a defect in one command does not hold back the rest of its batch", async (context) => {
  context.mock.method(updateLot, "apply", () => Buffer.from(undefined));

  assert.deepEqual(
    await sendBetweenValidChanges(buildLotEdit(await roastery.addLot())),
    [200, 500, 200],
  );
});
