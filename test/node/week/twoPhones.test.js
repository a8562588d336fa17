import assert from "node:assert/strict";
import { test } from "node:test";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import {
  buildConfirmationFields,
  confirmStandingOrder,
} from "@drumside/domain/standing/confirmStandingOrder.js";
import { deriveOrderId } from "@drumside/domain/standing/dayChange.js";
import {
  adjustStandingOrder,
  dismissStandingRequests,
  skipStandingOrder,
} from "@drumside/domain/standing/dayCommands.js";
import {
  isDue,
  listDeliveries,
  listDisagreements,
} from "@drumside/domain/standing/deliveries.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { openTestDevice } from "../../support/testDevice.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import {
  addStandingOrder,
  FRIDAY,
  MONDAY,
  WEEK,
} from "./support/standingScenario.js";

const server = await getSharedServer();

async function openOfflinePhone(context, user, { day, buildAdjustment }) {
  const device = await openTestDevice(server, user, { hasSocket: false });
  context.after(device.close);
  await device.setOnline(false);
  const { engine } = device;
  return {
    ...device,
    user,
    confirmWeek: () =>
      engine.submitChanges(
        confirmStandingOrder,
        listDeliveries(engine.getRecords(), WEEK)
          .filter(isDue)
          .map(buildConfirmationFields),
      ),
    skipTuesday: () => engine.submitChange(skipStandingOrder, day),
    typeQuantity: (qty, fromQty = 6, at = undefined) =>
      engine.submitChange(adjustStandingOrder, buildAdjustment(qty, fromQty), {
        at,
      }),
    async shipTuesday() {
      for (const from of ["unfulfilled", "picking", "packed"]) {
        await engine.submitChange(advanceOrder, {
          id: deriveOrderId(day),
          from,
        });
      }
    },
    listErrors: () =>
      engine.listOpenChanges().flatMap(({ error }) => error ?? []),
    listUnmetRequests() {
      const records = engine.getRecords();
      return listDisagreements(records, records.list("standingOrders")).flatMap(
        ({ requests }) => requests,
      );
    },
  };
}

/** Two offline phones. The first of `cafeCount` cafés is the one that tests change. */
async function setUp(context, cafeCount = 1) {
  const roastery = await createTestRoastery(server);
  const scenario = await addStandingOrder(roastery);
  for (let index = 1; index < cafeCount; index += 1) {
    await addStandingOrder(roastery);
  }
  const tom = await roastery.addUser("warehouse");
  return {
    ...scenario,
    first: await openOfflinePhone(context, roastery.admin, scenario),
    second: await openOfflinePhone(context, tom, scenario),
    getTuesdayOrder: () =>
      roastery.getRecord("orders", deriveOrderId(scenario.day)),
  };
}

async function reconnectInOrder(...phones) {
  for (const phone of phones) await phone.setOnline(true);
  for (const phone of phones) await phone.engine.synchronize();
}

const pickUserAndQuantity = ({ userId, qty }) => [userId, qty];

test("the fixed routes create, edit, confirm and skip a standing order", async () => {
  const roastery = await createTestRoastery(server);
  const client = await roastery.createClient();
  const created = await client.post("/standing-orders", {
    customerId: (await roastery.addCustomer()).id,
    lines: [{ productId: (await roastery.addProduct()).id, qty: 2 }],
    weekdays: [2],
    intervalWeeks: 1,
    startDate: MONDAY,
  });
  const path = `/standing-orders/${created.body.records.standingOrders[0].id}`;
  const responses = [
    await client.patch(path, { weekdays: [5, 1] }),
    await client.post(`${path}/confirm`, { date: MONDAY }),
    await client.post(`${path}/confirm`, { date: MONDAY }),
    await client.post(`${path}/skip`, { date: FRIDAY }),
    await client.post(`${path}/skip`, { date: FRIDAY }),
  ];
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200, 200, 200, 200],
  );
  assert.equal((await roastery.listRecords("orders")).length, 1);
});

test("two phones that confirm the week offline make each order once", async (context) => {
  const { roastery, first, second } = await setUp(context, 3);
  await first.confirmWeek();
  await second.confirmWeek();
  await Promise.all([first.setOnline(true), second.setOnline(true)]);

  const orders = await roastery.listRecords("orders");
  assert.deepEqual(
    orders.map(({ number }) => number).sort(),
    [1, 2, 3, 4, 5, 6].map((count) => `SO-100${count}`),
  );
  assert.deepEqual([...first.listErrors(), ...second.listErrors()], []);
});

test("the steps of the phone that syncs second apply to the one order", async (context) => {
  const { first, second, getTuesdayOrder } = await setUp(context);
  await first.confirmWeek();
  await second.confirmWeek();
  await second.shipTuesday();
  await reconnectInOrder(first, second);

  assert.equal((await getTuesdayOrder()).fulfillment, "shipped");
  assert.deepEqual(second.engine.listOpenChanges(), []);
});

test("a skip that arrives after a confirmation names the order to cancel", async (context) => {
  const { first, second } = await setUp(context);
  await first.confirmWeek();
  await second.skipTuesday();
  await second.confirmWeek();
  await reconnectInOrder(first, second);

  const [failed, ...heldChanges] = second.engine.listOpenChanges();
  assert.match(failed.error, /already confirmed. Cancel SO-1001/);
  assert.deepEqual(heldChanges, []);
});

test("a confirmation that arrives after a skip makes only the other orders", async (context) => {
  const { roastery, first, second } = await setUp(context);
  await first.skipTuesday();
  await second.confirmWeek();
  await reconnectInOrder(first, second);

  const orders = await roastery.listRecords("orders");
  assert.deepEqual(
    orders.map(({ dueDate }) => dueDate),
    [FRIDAY],
  );
  assert.match(second.listErrors()[0], /has skipped this delivery/);
});

test("forcing a skipped date's confirmation also sends its held steps", async (context) => {
  const { first, second, getTuesdayOrder } = await setUp(context);
  await first.skipTuesday();
  await second.confirmWeek();
  await second.shipTuesday();
  await reconnectInOrder(first, second);

  const [failed] = second.engine.listOpenChanges();
  await second.engine.resendChange(failed.clientId, { isForced: true });
  await second.engine.synchronize();
  assert.equal((await getTuesdayOrder()).fulfillment, "shipped");
});

test("a quantity that arrives after the confirmation is shown to both", async (context) => {
  const { first, second, getTuesdayOrder } = await setUp(context);
  await first.typeQuantity(8);
  await first.confirmWeek();
  await second.typeQuantity(9);
  await second.confirmWeek();
  await reconnectInOrder(first, second);

  assert.equal((await getTuesdayOrder()).lines[0].qty, 8);
  for (const phone of [first, second]) {
    assert.deepEqual(phone.listUnmetRequests().map(pickUserAndQuantity), [
      [second.user.id, 9],
    ]);
  }
});

test("of two quantities for an unconfirmed date, the earlier one is shown", async (context) => {
  const { first, second } = await setUp(context);
  // Each phone's estimate of the server's clock is off by its latency.
  await first.typeQuantity(8, 6, new Date(Date.now() - 60_000).toISOString());
  await second.typeQuantity(9);
  await reconnectInOrder(second, first);

  assert.deepEqual(second.listUnmetRequests().map(pickUserAndQuantity), [
    [first.user.id, 8],
  ]);
});

test("changing a quantity that one has seen is no disagreement", async (context) => {
  const { first, second } = await setUp(context);
  await first.typeQuantity(8);
  await reconnectInOrder(first, second);
  await second.typeQuantity(9, 8);

  assert.deepEqual(second.listUnmetRequests(), []);
});

test("a typed quantity applies when a teammate confirms the usual one", async (context) => {
  const { first, second, getTuesdayOrder } = await setUp(context);
  await first.typeQuantity(8);
  await second.confirmWeek();
  await reconnectInOrder(first, second);

  assert.equal((await getTuesdayOrder()).lines[0].qty, 8);
  assert.deepEqual(first.listUnmetRequests(), []);
});

test("packing offline from an outdated quantity is shown", async (context) => {
  const { first, second } = await setUp(context);
  await first.typeQuantity(8);
  await second.confirmWeek();
  await second.shipTuesday();
  await reconnectInOrder(first, second);

  assert.deepEqual(first.listUnmetRequests().map(pickUserAndQuantity), [
    [second.user.id, 6],
  ]);
});

test("a dismissed quantity is no longer shown", async (context) => {
  const { first, second, day } = await setUp(context);
  await first.confirmWeek();
  await second.typeQuantity(9);
  await reconnectInOrder(first, second);
  await first.engine.submitChange(dismissStandingRequests, {
    ...day,
    requestTimes: [first.listUnmetRequests()[0].at],
  });
  await first.engine.synchronize();
  await second.engine.synchronize();

  assert.deepEqual(second.listUnmetRequests(), []);
});
