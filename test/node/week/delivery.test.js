import assert from "node:assert/strict";
import { test } from "node:test";
import { mergeCustomer } from "@drumside/domain/customers/mergeCustomer.js";
import { listProofs } from "@drumside/domain/delivery/attempts.js";
import {
  deliverOrder,
  failDelivery,
} from "@drumside/domain/delivery/commands.js";
import {
  buildReorderInputs,
  listRounds,
} from "@drumside/domain/delivery/rounds.js";
import {
  addStroke,
  signatureSchema,
  toBoxPoint,
} from "@drumside/domain/delivery/signature.js";
import {
  listCustomersOffRound,
  listOrdersToLoad,
  listStops,
} from "@drumside/domain/delivery/stops.js";
import {
  advanceOrder,
  undoAdvance,
} from "@drumside/domain/orders/fulfillmentCommands.js";
import fc from "fast-check";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const TODAY = "2026-01-06";
const TOMORROW = "2026-01-07";
const MORNING = `${TODAY}T08:00:00Z`;
const NOON = `${TODAY}T12:00:00Z`;
const EVENING = `${TODAY}T17:00:00Z`;
const PROOF = { recipientName: "Kim", signature: "M10 20L30 40" };

async function setUp(fulfillment = "shipped") {
  const roastery = createMemoryRoastery({ timeZone: "UTC" });
  const { id: customerId } = await roastery.addCustomer({ round: "North" });
  const addOrder = (fields) =>
    roastery.addConfirmedOrder({
      customerId,
      dueDate: TODAY,
      at: MORNING,
      ...fields,
    });
  const { id } = await addOrder({ fulfillment });
  return {
    roastery,
    addOrder,
    runOnOrder: (command, fields) =>
      roastery.saveRecord(command, { id, at: NOON, ...fields }),
    listDayStops: (today = TODAY) =>
      listStops(roastery.records, {
        date: today,
        today,
        roastery: roastery.records.get("roasteries", roastery.id),
      }),
  };
}

const listNames = (order) =>
  listProofs(order).map(({ recipientName }) => recipientName);

test("delivering stores the name and the signature", async () => {
  const { runOnOrder } = await setUp();
  const order = await runOnOrder(deliverOrder, PROOF);
  assert.equal(order.fulfillment, "delivered");
  assert.equal(listProofs(order)[0].signature, PROOF.signature);
});

test("a signature is kept if a teammate has marked the order as delivered", async () => {
  const { runOnOrder } = await setUp("delivered");
  assert.deepEqual(listNames(await runOnOrder(deliverOrder, PROOF)), ["Kim"]);
});

test("the same proof twice is stored once", async () => {
  const { runOnOrder } = await setUp();
  const expected = await runOnOrder(deliverOrder, PROOF);
  assert.deepEqual(await runOnOrder(deliverOrder, PROOF), expected);
});

test("an undone delivery's proof does not return with the next delivery", async () => {
  const { runOnOrder } = await setUp();
  const { history } = await runOnOrder(deliverOrder, PROOF);
  await runOnOrder(undoAdvance, { undoOf: history.at(-1).clientId });
  assert.deepEqual(listNames(await runOnOrder(advanceOrder)), []);
});

test("an order that is not packed cannot be delivered", async () => {
  const { runOnOrder } = await setUp("picking");
  await assert.rejects(runOnOrder(deliverOrder, PROOF), /not packed/);
});

test("a failed delivery makes the order packed, with the same batches", async () => {
  const { roastery, runOnOrder } = await setUp();
  const [{ allocations }] = roastery.records.list("orders");
  const order = await runOnOrder(failDelivery, { reason: "Closed" });
  assert.deepEqual(
    [order.fulfillment, order.shippedAt, order.allocations],
    ["packed", null, allocations],
  );
});

test("a failure that arrives after a later delivery does not undo it", async () => {
  const { runOnOrder } = await setUp();
  await runOnOrder(deliverOrder, { ...PROOF, at: EVENING });
  const order = await runOnOrder(failDelivery, { reason: "Closed" });
  assert.equal(order.fulfillment, "delivered");
});

test("a delivery after a failure counts as shipped at that time", async () => {
  const { runOnOrder } = await setUp();
  await runOnOrder(failDelivery, { reason: "Closed" });
  const order = await runOnOrder(deliverOrder, { ...PROOF, at: EVENING });
  assert.equal(Date.parse(order.shippedAt), Date.parse(EVENING));
});

test("an order that came back is loaded the next day, and not the same day", async () => {
  const { runOnOrder, listDayStops } = await setUp();
  await runOnOrder(failDelivery, { reason: "Closed" });
  assert.deepEqual(
    [TODAY, TOMORROW].map(
      (date) => listOrdersToLoad(listDayStops(date)).length,
    ),
    [0, 1],
  );
});

test("a packed order that is due later is not a stop today", async () => {
  const { addOrder, listDayStops } = await setUp();
  await addOrder({ fulfillment: "packed", dueDate: TOMORROW });
  assert.equal(listDayStops().length, 1);
});

test("stops follow their numbers, with one stop for a customer's orders", async () => {
  const { roastery, addOrder, listDayStops } = await setUp();
  for (const stopNumber of [10, 2]) {
    const customer = await roastery.addCustomer({ round: "North", stopNumber });
    await addOrder({ customerId: customer.id });
    await addOrder({ customerId: customer.id, fulfillment: "packed" });
  }
  assert.deepEqual(
    listDayStops().map(({ customer, orders }) => [
      customer.stopNumber,
      orders.length,
    ]),
    [
      [2, 2],
      [10, 2],
      [null, 1],
    ],
  );
});

test("an order of a customer on no round is not a stop", async () => {
  const { roastery, addOrder, listDayStops } = await setUp();
  const { id: customerId } = await roastery.addCustomer();
  await addOrder({ customerId, fulfillment: "packed" });
  assert.equal(listDayStops().length, 1);
});

test("a round is offered to a café with a due order, and not to a web shop", async () => {
  const { roastery, addOrder } = await setUp();
  const cafe = await roastery.addCustomer();
  const webShop = await roastery.addCustomer();
  await addOrder({ customerId: cafe.id });
  await addOrder({ customerId: webShop.id, shipToName: "Kim" });
  const customers = listCustomersOffRound(roastery.records, {
    date: TODAY,
    today: TODAY,
    roastery: roastery.records.get("roasteries", roastery.id),
  });
  assert.deepEqual(
    customers.map(({ id }) => id),
    [cafe.id],
  );
});

test("spellings of a round's name are one round", () => {
  const customers = ["Süd  Ost", "sud ost"].map((round) => ({
    round,
    name: round,
  }));
  assert.equal(listRounds(customers).length, 1);
});

test("moving a stop renumbers only those whose number changes", () => {
  const customers = [1, 2, null].map((stopNumber, index) => ({
    id: "abc"[index],
    stopNumber,
  }));
  assert.deepEqual(buildReorderInputs(customers, "c", 1), [
    { id: "c", stopNumber: 2 },
    { id: "b", stopNumber: 3 },
  ]);
});

async function mergeRounds(keptFields) {
  const roastery = createMemoryRoastery();
  const kept = await roastery.addCustomer(keptFields);
  const duplicate = await roastery.addCustomer({
    round: "North",
    stopNumber: 4,
    doorNote: "Ring twice",
  });
  const { round, stopNumber, doorNote } = await roastery.saveRecord(
    mergeCustomer,
    { id: duplicate.id, keptCustomerId: kept.id },
  );
  return [round, stopNumber, doorNote];
}

test("a merge carries the round, the stop number and the door note", async () => {
  assert.deepEqual(await mergeRounds({}), ["North", 4, "Ring twice"]);
});

test("a merge takes no stop number from another round", async () => {
  assert.deepEqual(await mergeRounds({ round: "South" }), [
    "South",
    null,
    "Ring twice",
  ]);
});

test("any drawing, also past the pad's edge, gives a valid signature", () => {
  const coordinate = fc.double({ min: -200, max: 600, noNaN: true });
  const stroke = fc.array(fc.record({ x: coordinate, y: coordinate }), {
    minLength: 1,
    maxLength: 150,
    size: "max",
  });
  fc.assert(
    fc.property(
      fc.array(stroke, { minLength: 1, maxLength: 12 }),
      (strokes) => {
        const path = strokes
          .map((points) => points.map((point) => toBoxPoint(point, 354)))
          .reduce(addStroke, null);
        assert.equal(signatureSchema.parse(path), path);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

for (const [description, signature] of Object.entries({
  "with markup": 'M1 1"/><script>',
  "with a curve": "M1 1C2 2 3 3 4 4",
  "outside the box": "M1 1L601 1",
  "past the length limit": `M1 1${"L2 2".repeat(1000)}`,
})) {
  test(`a signature ${description} is refused`, async () => {
    const { runOnOrder } = await setUp();
    await assert.rejects(
      runOnOrder(deliverOrder, { ...PROOF, signature }),
      /The signature/,
    );
  });
}
