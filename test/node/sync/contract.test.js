import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { buildRequest } from "@drumside/domain/changes/requests.js";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { updateOrder } from "@drumside/domain/orders/draftCommands.js";
import { confirmOrder } from "@drumside/domain/orders/statusCommands.js";
import { HISTORY_PAGE_SIZE } from "@drumside/domain/records/historyPages.js";
import { createUser } from "@drumside/domain/team/user.js";
import { DAY_MS } from "@drumside/domain/values/dates.js";
import WebSocket from "ws";
import { createApi } from "../../../api/createApi.js";
import { createSession } from "../../../server/auth/sessions.js";
import { createMemoryApi } from "../../support/memoryApi.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import { waitUntil } from "../../support/waitUntil.js";

const server = await startServerForFile();

const BACKEND_FACTORIES = {
  "the in-memory api": createMemoryApi,
  "the server": async () => ({
    roastery: await createTestRoastery(server),
    createApi: (session) =>
      createApi({ apiUrl: server.url, WebSocket, session }),
    createTokens: (user) => createSession(server.database.db, user),
    getSignInCode: async (email) =>
      (await server.inbox.takeMessage(email)).code,
  }),
};

const createRequest = (command, fields) =>
  buildRequest(command, { clientId: randomUUID(), ...fields });

const createAdjustment = (lot, deltaKg, fields) =>
  createRequest(adjustStock, {
    lotId: lot.id,
    deltaKg,
    reason: "correction",
    ...fields,
  });

const addTeammate = (roastery, fields) =>
  roastery.saveRecord(createUser, {
    email: `${randomUUID()}@roastery.test`,
    name: "Tom Teammate",
    role: "sales",
    ...fields,
  });

function addOldDeliveredOrder(roastery) {
  const at = new Date(Date.now() - 91 * DAY_MS).toISOString();
  return roastery.addConfirmedOrder({ at, fulfillment: "delivered" });
}

async function requestCode(backend, email) {
  await backend.createApi().requestSignInCode(email);
  return backend.getSignInCode(email);
}

async function signIn(backend, { email }) {
  const code = await requestCode(backend, email);
  return backend.createApi().verifySignInCode(email, code);
}

async function openApi(backend, user, onEnded = () => {}) {
  const tokens = await backend.createTokens(user);
  return backend.createApi({ tokens, onTokensRefreshed() {}, onEnded });
}

function openSocket(context, api, since) {
  const received = { pages: [], closeEvents: [] };
  const socket = api.openEventSocket(since, {
    onMessage: (message) => message.cursor && received.pages.push(message),
    onClose: (event) => received.closeEvents.push(event),
  });
  context.after(() => socket.close());
  return received;
}

for (const [name, createBackend] of Object.entries(BACKEND_FACTORIES)) {
  /** A signed-in admin whose roastery has one lot of 60 kg. */
  async function setUpAdmin() {
    const backend = await createBackend();
    const { roastery } = backend;
    const lot = await roastery.addLot({ onHandKg: "60" });
    const api = await openApi(backend, roastery.admin);
    const { cursor } = await api.fetchChanges(null);
    const sendChange = async (request) => (await api.sendChanges([request]))[0];
    return { backend, roastery, lot, api, cursor, sendChange };
  }

  describe(`${name}: sign-in`, () => {
    test("the right code returns the user and the roastery", async () => {
      const { backend, roastery } = await setUpAdmin();
      const session = await signIn(backend, roastery.admin);
      assert.deepEqual(
        [session.user.id, session.roastery.id],
        [roastery.admin.id, roastery.id],
      );
    });

    test("a code works once", async () => {
      const { backend, roastery } = await setUpAdmin();
      const { email } = roastery.admin;
      const code = await requestCode(backend, email);
      await backend.createApi().verifySignInCode(email, code);
      await assert.rejects(backend.createApi().verifySignInCode(email, code), {
        status: 422,
        code: "invalid_code",
      });
    });

    test("a deactivated user gets no roastery and no tokens", async () => {
      const { backend, roastery } = await setUpAdmin();
      const user = await addTeammate(roastery, { isActive: false });
      const session = await signIn(backend, user);
      assert.deepEqual(session, { user: null, roastery: null });
    });

    test("a call after sign-out ends the session", async (context) => {
      const { backend, roastery } = await setUpAdmin();
      const onEnded = context.mock.fn();
      const api = await openApi(backend, roastery.admin, onEnded);
      await api.signOut();
      await assert.rejects(api.fetchChanges(null), { status: 401 });
      assert.equal(onEnded.mock.callCount(), 1);
    });
  });

  describe(`${name}: sync`, () => {
    test("a first sync omits orders past retention", async () => {
      const { roastery, api } = await setUpAdmin();
      await addOldDeliveredOrder(roastery);
      const draft = await roastery.addDraft();
      const { records } = await api.fetchChanges(null);
      assert.deepEqual(records.orders, [draft]);
    });

    test("a later sync holds only what changed", async () => {
      const { roastery, api, cursor } = await setUpAdmin();
      const customer = await roastery.addCustomer();
      const { records, more, reset } = await api.fetchChanges(cursor);
      assert.deepEqual(
        { records, more, reset },
        { records: { customers: [customer] }, more: false, reset: false },
      );
    });

    test("an unknown cursor gets a reset with all records", async () => {
      const { lot, api } = await setUpAdmin();
      const { reset, records } = await api.fetchChanges("unknown");
      assert.deepEqual([reset, records.lots], [true, [lot]]);
    });

    test("`applied` lists only the caller's accepted changes", async () => {
      const { backend, roastery, lot, cursor, sendChange } = await setUpAdmin();
      const teammateApi = await openApi(backend, await addTeammate(roastery));
      const [{ body }] = await teammateApi.sendChanges([
        createAdjustment(lot, -5),
        createAdjustment(lot, -500),
      ]);
      await sendChange(createAdjustment(lot, -1));
      const { applied } = await teammateApi.fetchChanges(cursor);
      assert.deepEqual(applied, [{ clientId: body.clientId, seq: body.seq }]);
    });
  });

  describe(`${name}: writes`, () => {
    test("a replay gets the original response and changes nothing", async () => {
      const { lot, api, sendChange } = await setUpAdmin();
      const request = createAdjustment(lot, -5);
      const original = await sendChange(request);
      assert.deepEqual(await sendChange(request), original);
      const { records } = await api.fetchChanges(null);
      assert.equal(records.lots[0].onHandKg, "55.000");
    });

    test("a replayed refusal stays refused after its cause is gone", async () => {
      const { lot, sendChange } = await setUpAdmin();
      const request = createAdjustment(lot, -70);
      const refusal = await sendChange(request);
      await sendChange(createAdjustment(lot, 100));
      assert.equal(refusal.body.code, "negative_stock");
      assert.deepEqual(await sendChange(request), refusal);
    });

    test("a change waits with 424 until its dependency arrives", async () => {
      const { lot, sendChange } = await setUpAdmin();
      const first = createAdjustment(lot, -5);
      const second = createAdjustment(lot, -6, {
        after: [first.body.clientId],
      });
      assert.equal((await sendChange(second)).status, 424);
      await sendChange(first);
      assert.equal((await sendChange(second)).status, 200);
    });

    test("baseVersion comes from the receipt named in `after`", async () => {
      const { roastery, sendChange } = await setUpAdmin();
      const fields = { id: (await roastery.addDraft()).id, baseVersion: 1 };
      const { body } = await sendChange(createRequest(updateOrder, fields));
      const confirmation = await sendChange(
        createRequest(confirmOrder, { ...fields, after: [body.clientId] }),
      );
      assert.equal(confirmation.body.records.orders[0].status, "confirmed");
    });

    test("a stale baseVersion gets 409 with the current order", async () => {
      const { roastery, sendChange } = await setUpAdmin();
      const { id } = await roastery.addDraft();
      const fields = { id, baseVersion: 1, note: "Back door" };
      const first = await sendChange(createRequest(updateOrder, fields));
      const second = await sendChange(createRequest(updateOrder, fields));
      assert.equal(second.status, 409);
      assert.deepEqual(second.body.records.orders, first.body.records.orders);
    });

    test("a batch answers each change in order", async () => {
      const { lot, api } = await setUpAdmin();
      const results = await api.sendChanges([
        createAdjustment(lot, -40),
        createAdjustment(lot, -40),
        { ...createAdjustment(lot, -1), path: "/nowhere" },
        createAdjustment(lot, -20),
      ]);
      const statuses = results.map(({ status }) => status);
      assert.deepEqual(statuses, [200, 422, 404, 200]);
    });
  });

  describe(`${name}: lookup and history`, () => {
    test("a lookup finds an order past retention by its number", async () => {
      const { roastery, api } = await setUpAdmin();
      const order = await addOldDeliveredOrder(roastery);
      assert.deepEqual(await api.lookUpCode(order.number), {
        type: "order",
        id: order.id,
        records: { orders: [order] },
      });
    });

    test("an unknown code is named in the 404", async () => {
      const { api } = await setUpAdmin();
      await assert.rejects(api.lookUpCode("rc:lot:NONE"), {
        status: 404,
        message: "No record for code NONE",
      });
    });

    test("a customer's history holds orders past retention", async () => {
      const { roastery, api } = await setUpAdmin();
      const order = await addOldDeliveredOrder(roastery);
      const query = { kind: "orders", parentId: order.customerId };
      assert.deepEqual(await api.fetchHistoryPage(query), {
        records: { orders: [order] },
        nextBefore: null,
      });
    });

    test("a lot's history continues after a full page", async () => {
      const { lot, api } = await setUpAdmin();
      const requests = Array.from(
        { length: HISTORY_PAGE_SIZE + 1 },
        (_, ageDays) => {
          const at = new Date(Date.now() - ageDays * DAY_MS).toISOString();
          return createAdjustment(lot, 1, { at });
        },
      );
      const [oldest] = await api.sendChanges(requests.slice(-1));
      await api.sendChanges(requests.slice(0, -1));
      const query = { kind: "adjustments", parentId: lot.id };
      const { nextBefore: before } = await api.fetchHistoryPage(query);
      assert.deepEqual(await api.fetchHistoryPage({ ...query, before }), {
        records: { adjustments: oldest.body.records.adjustments },
        nextBefore: null,
      });
    });
  });

  describe(`${name}: sales and traces`, () => {
    test("an order past retention is fetched by its id", async () => {
      const { roastery, api } = await setUpAdmin();
      const order = await addOldDeliveredOrder(roastery);
      const { records } = await api.fetchOrder(order.id);
      assert.deepEqual(records, { orders: [order] });
    });

    test("order times hold only orders before the given time", async () => {
      const { roastery, api } = await setUpAdmin();
      const { customerId, createdAt } = await addOldDeliveredOrder(roastery);
      const draft = await roastery.addDraft({ customerId });
      assert.deepEqual(await api.fetchOrderTimes(draft.createdAt), {
        orderTimes: { [customerId]: [createdAt] },
      });
    });

    test("a lot and the order packed from it trace to the same records", async () => {
      const { roastery, lot, api } = await setUpAdmin();
      const { id: productId } = await roastery.addCoffee([lot]);
      const inputs = [{ lotId: lot.id, kg: "10" }];
      await roastery.addRoast({ productId, inputs, roastedKg: "8.5" });
      const order = await roastery.addConfirmedOrder({
        lines: [{ productId, qty: 5, unitPrice: "30" }],
        fulfillment: "packed",
      });
      assert.deepEqual(await api.fetchTrace("lots", lot.id), {
        ...(await api.fetchTrace("orders", order.id)),
        possible: { orders: [], customers: [] },
        adjustedKgByReason: { roast: "-10.000" },
      });
    });
  });

  describe(`${name}: events`, () => {
    test("an event follows on from the cursor and holds the records", async (context) => {
      const { lot, api, cursor, sendChange } = await setUpAdmin();
      const { pages } = openSocket(context, api, cursor);
      await waitUntil(() => pages.length === 1);
      const { body } = await sendChange(createAdjustment(lot, -5));
      await waitUntil(() => pages.length === 2);
      const { since, records, applied } = pages[1];
      assert.deepEqual(
        { since, records, applied },
        {
          since: cursor,
          records: body.records,
          applied: [{ clientId: body.clientId, seq: body.seq }],
        },
      );
    });

    test("a socket without a session closes as unauthorized", async (context) => {
      const { api, cursor } = await setUpAdmin();
      await api.signOut();
      const { closeEvents } = openSocket(context, api, cursor);
      await waitUntil(() => closeEvents.length > 0);
      assert.deepEqual(closeEvents, [{ isUnauthorized: true }]);
    });
  });
}
