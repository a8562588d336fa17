import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createUser } from "@drumside/domain/team/user.js";
import { decodeCursor, encodeCursor } from "../../../server/sync/cursor.js";
import { subscribeToEvents } from "../../support/eventSocket.js";
import {
  copyTemplate,
  createRowReader,
} from "../../support/routes/copyTemplate.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { waitUntil } from "../../support/waitUntil.js";

const server = await startServerForFile();
const readRows = await createRowReader(server.database);
const caller = await copyTemplate(server);
const other = await copyTemplate(server, "CONFIDENTIAL");

const getCursor = async ({ client }) => (await client.get("/sync")).body.cursor;

const adjustLot = ({ client, records }, fields) =>
  client.post(`/lots/${records.lots[0].id}/adjustments`, {
    clientId: randomUUID(),
    deltaKg: -1,
    reason: "loss",
    ...fields,
  });

function assertRevealsNothing(value) {
  assert.doesNotMatch(
    JSON.stringify(value),
    new RegExp(`${other.marker}|${other.id}|${other.records.lots[0].id}`),
  );
}

test("another roastery's cursor resets to the caller's own records", async () => {
  const { body } = await caller.client.get(
    `/sync?since=${await getCursor(other)}`,
  );

  assert.equal(body.reset, true);
  assert.deepEqual(body.records.lots, await caller.listRecords("lots"));
  assertRevealsNothing(body);
});

test("a cursor forged to continue at another roastery's record stays in the caller's", async () => {
  const position = { seq: 0, id: other.records.lots[0].id };
  const since = encodeCursor({
    ...decodeCursor(await getCursor(caller)),
    range: { fromSeq: null, positions: { lots: position, sessions: position } },
  });

  const { body } = await caller.client.get(`/sync?since=${since}`);

  assert.deepEqual(body.records.lots, await caller.listRecords("lots"));
  assertRevealsNothing(body);
});

test("a write with another roastery's cursor waits, as with an unknown one", async () => {
  const { status, body } = await adjustLot(caller, {
    cursor: await getCursor(other),
  });

  assert.deepEqual([status, body.code], [424, "unknown_cursor"]);
});

test("one clientId in two roasteries names two separate changes", async () => {
  const clientId = randomUUID();
  const original = await adjustLot(other, { clientId });

  const { body } = await adjustLot(caller, { clientId });

  assert.equal(body.records.lots[0].id, caller.records.lots[0].id);
  assertRevealsNothing(body);
  assert.deepEqual(await adjustLot(other, { clientId }), original);
});

test("another roastery's clientId does not satisfy `after`", async () => {
  const { clientId } = (await adjustLot(other)).body;

  assert.equal((await adjustLot(caller, { after: [clientId] })).status, 424);
});

test("another roastery's codes and order numbers find nothing of it", async () => {
  const { lots, customers } = other.records;
  const order = await other.addDraft();
  for (const code of [
    lots[0].code,
    `rc:cust:${customers[0].code}`,
    order.code,
    order.number,
  ]) {
    const path = `/lookup?code=${code}`;

    assert.equal((await other.client.get(path)).status, 200);
    assert.equal((await caller.client.get(path)).status, 404);
  }
});

test("roasteryId and userId in a body or query are ignored", async () => {
  const forgedFields = { roasteryId: other.id, userId: other.admin.id };
  const expectedRows = await readRows(other.id);

  const adjustment = await adjustLot(caller, forgedFields);
  const invitation = await caller.client.post("/invitations", {
    ...forgedFields,
    email: "new@roastery.test",
    name: "Nia",
    role: "admin",
  });

  assert.equal(adjustment.body.records.adjustments[0].userId, caller.admin.id);
  assert.equal(invitation.body.user.roasteryId, caller.id);
  assertRevealsNothing(
    await caller.client.get(`/sync?${new URLSearchParams(forgedFields)}`),
  );
  assert.deepEqual(await readRows(other.id), expectedRows);
});

test("a user created with the id of another roastery's admin stays in their own", async () => {
  const { clientId } = (await adjustLot(other)).body;
  const fields = {
    id: other.admin.id,
    email: "twin@roastery.test",
    name: "Twin",
    role: "admin",
  };
  const twin = await caller.saveRecord(createUser, fields);

  const { body } = await (await caller.createClient(twin)).get("/sync");

  assert.equal(body.records.roasteries[0].id, caller.id);
  assert.ok(!JSON.stringify(body).includes(clientId));
  assertRevealsNothing(body);
});

test("importing another roastery's export leaves that roastery unchanged", async () => {
  const importer = await copyTemplate(server);
  const { body: csv } = await other.client.get("/exports/customers");
  const expectedRows = await readRows(other.id);

  const { body } = await importer.client.sendRawRequest(
    "POST",
    "/imports/customers",
    {
      headers: { "content-type": "application/octet-stream" },
      body: csv,
    },
  );

  assert.equal(body.status, "imported");
  assert.deepEqual(await readRows(other.id), expectedRows);
});

test("a socket with another roastery's cursor and id gets only its own events", async () => {
  const handshake = {
    ...caller.client.tokens,
    since: await getCursor(other),
    roasteryId: other.id,
  };
  const { messages } = await subscribeToEvents(server.url, handshake);

  await adjustLot(other);
  const { clientId } = (await adjustLot(caller)).body;

  await waitUntil(() => JSON.stringify(messages).includes(clientId));
  assertRevealsNothing(messages);
});

test("a socket with a revoked token is closed without a message", async () => {
  const client = await other.createClient();
  await client.post("/auth/logout");

  const { closeCode, messages } = await subscribeToEvents(
    server.url,
    client.tokens,
  );

  assert.deepEqual([closeCode, messages], [4401, []]);
});

test("a change of role applies to tokens that were issued before it", async () => {
  const user = await caller.addUser("admin");
  const client = await caller.createClient(user);
  await caller.client.patch(`/users/${user.id}`, { role: "warehouse" });

  assert.equal(
    (await client.patch(`/users/${user.id}`, { role: "admin" })).status,
    403,
  );
});

test("a batch grants no more than the single routes do", async () => {
  const client = await caller.createClient(await caller.addUser("warehouse"));
  const changes = [
    { method: "POST", path: `/orders/${caller.records.orders[0].id}/cancel` },
    {
      method: "POST",
      path: "/invitations",
      body: { email: "x@roastery.test", name: "X", role: "admin" },
    },
  ];

  const { body } = await client.post("/batch", { changes });

  assert.deepEqual(
    body.results.map(({ status }) => status),
    [403, 404],
  );
});
