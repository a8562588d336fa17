import assert from "node:assert/strict";
import { test } from "node:test";
import { updateCustomer } from "@drumside/domain/customers/customer.js";
import { mergeCustomer } from "@drumside/domain/customers/mergeCustomer.js";
import { setCustomerPrice } from "@drumside/domain/customers/priceCommands.js";
import { buildReplacementFields } from "@drumside/domain/orders/replacement.js";
import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import { unskipStandingOrder } from "@drumside/domain/standing/dayCommands.js";
import {
  listDeliveries,
  listMissedDeliveries,
  listOtherOrders,
} from "@drumside/domain/standing/deliveries.js";
import {
  listStandingWeights,
  listUnconfirmedWeights,
} from "@drumside/domain/standing/demand.js";
import { buildStandingFields } from "@drumside/domain/standing/fromOrder.js";
import { updateStandingOrder } from "@drumside/domain/standing/standingOrder.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import {
  addStandingOrder,
  FRIDAY,
  MONDAY,
  TUESDAY,
  WEEK,
} from "./support/standingScenario.js";

const setUp = (fields) => addStandingOrder(createMemoryRoastery(), fields);

const listStates = ({ records }) =>
  listDeliveries(records, WEEK).map(({ date, state }) => [date, state]);

test("confirming makes a confirmed order at the customer's current price", async () => {
  const { roastery, customer, product, confirmDay } = await setUp();
  await roastery.runCommand(setCustomerPrice, {
    customerId: customer.id,
    productId: product.id,
    unitPrice: "11",
  });
  const { status, dueDate, total } = await confirmDay();
  assert.deepEqual([status, dueDate, total], ["confirmed", TUESDAY, "66.00"]);
});

test("the order gets the PO number and the note", async () => {
  const { confirmDay } = await setUp({ poNumber: "PO-7", note: "Before 10" });
  const { poNumber, note } = await confirmDay();
  assert.deepEqual([poNumber, note], ["PO-7", "Before 10"]);
});

test("confirming again changes no record", async () => {
  const { roastery, confirmDay } = await setUp();
  await confirmDay();
  const expected = roastery.records.toDelta();
  await confirmDay();
  assert.deepEqual(roastery.records.toDelta(), expected);
});

test("skipping again changes no record", async () => {
  const { roastery, skipDay } = await setUp();
  await skipDay();
  const expected = roastery.records.toDelta();
  await skipDay();
  assert.deepEqual(roastery.records.toDelta(), expected);
});

test("a cancelled order is not made again", async () => {
  const { roastery, confirmDay } = await setUp();
  await roastery.runCommand(cancelOrder, { id: (await confirmDay()).id });
  assert.equal((await confirmDay()).status, "cancelled");
});

test("a skipped date cannot be confirmed", async () => {
  const { confirmDay, skipDay } = await setUp();
  await skipDay();
  await assert.rejects(confirmDay(), /Ada Admin has skipped/);
});

test("a date that is put back can be confirmed", async () => {
  const { confirmDay, skipDay, runOnDay } = await setUp();
  await skipDay();
  await runOnDay(unskipStandingOrder);
  assert.equal((await confirmDay()).status, "confirmed");
});

test("a confirmed date cannot be skipped", async () => {
  const { confirmDay, skipDay } = await setUp();
  await confirmDay();
  await assert.rejects(skipDay(), /Cancel SO-1001/);
});

test("a date off the schedule is refused", async () => {
  const { confirmDay } = await setUp();
  await assert.rejects(confirmDay({ date: MONDAY }), /not due that day/);
});

test("a paused date is refused", async () => {
  const { confirmDay } = await setUp({ pauses: [{ from: MONDAY }] });
  await assert.rejects(confirmDay(), /paused that day/);
});

test("a changed quantity holds for its own date only", async () => {
  const { confirmDay, adjustDay } = await setUp();
  await adjustDay(8);
  const orders = [await confirmDay(), await confirmDay({ date: FRIDAY })];
  assert.deepEqual(
    orders.map(({ lines }) => lines[0].qty),
    [8, 6],
  );
});

test("a date whose only line is 0 is not due", async () => {
  const { roastery, adjustDay } = await setUp();
  await adjustDay(0);
  assert.deepEqual(listStates(roastery)[0], [TUESDAY, "empty"]);
});

test("an archived product is left out", async () => {
  const { roastery, standingOrder, product, confirmDay } = await setUp();
  const other = await roastery.addProduct();
  await roastery.runCommand(updateStandingOrder, {
    id: standingOrder.id,
    lines: [...standingOrder.lines, { productId: other.id, qty: 1 }],
  });
  await roastery.runCommand(updateProduct, {
    id: product.id,
    isArchived: true,
  });
  const { lines } = await confirmDay();
  assert.deepEqual(
    lines.map(({ productId }) => productId),
    [other.id],
  );
});

test("an archived customer has no deliveries", async () => {
  const { roastery, customer } = await setUp();
  await roastery.runCommand(updateCustomer, {
    id: customer.id,
    isArchived: true,
  });
  assert.deepEqual(listStates(roastery), []);
});

test("a product that is listed twice is refused", async () => {
  const { roastery, standingOrder } = await setUp();
  const { id, lines } = standingOrder;
  await assert.rejects(
    roastery.runCommand(updateStandingOrder, {
      id,
      lines: [...lines, ...lines],
    }),
    /listed twice/,
  );
});

test("after a change of weekday, the new day names the order of the old one", async () => {
  const { roastery, standingOrder, confirmDay } = await setUp({
    weekdays: [2],
  });
  const order = await confirmDay();
  await roastery.runCommand(updateStandingOrder, {
    id: standingOrder.id,
    weekdays: [3],
  });
  const [delivery] = listDeliveries(roastery.records, WEEK);
  assert.deepEqual(listOtherOrders(roastery.records, delivery), [order]);
});

test("a waiting change is not another order of that week", async () => {
  const { roastery, standingOrder } = await setUp();
  const { customerId } = standingOrder;
  const order = await roastery.addConfirmedOrder({
    customerId,
    dueDate: FRIDAY,
  });
  await roastery.addDraft(buildReplacementFields(order));
  const [delivery] = listDeliveries(roastery.records, WEEK);
  assert.deepEqual(listOtherOrders(roastery.records, delivery), [order]);
});

test("only undecided dates since the schedule was set are missed", async () => {
  const { roastery, skipDay } = await setUp({ at: "2026-01-07T12:00:00Z" });
  await skipDay({ date: "2026-01-13" });
  assert.deepEqual(
    listMissedDeliveries(roastery.records, "2026-01-16").map(
      ({ date }) => date,
    ),
    [FRIDAY],
  );
});

test("a decided day expires after the retention period", async () => {
  const { skipDay } = await setUp();
  await skipDay({ at: "2026-01-05T12:00:00Z" });
  const { standingOrders } = await skipDay({
    date: "2026-06-02",
    at: "2026-06-01T12:00:00Z",
  });
  assert.deepEqual(Object.keys(standingOrders[0].days), ["2026-06-02"]);
});

test("the unconfirmed weight leaves out confirmed dates", async () => {
  const { roastery, product, confirmDay } = await setUp();
  await confirmDay();
  assert.deepEqual(listUnconfirmedWeights(roastery.records, WEEK), [
    { productId: product.id, kg: "1.500" },
  ]);
});

test("the standing weight leaves out only skipped dates", async () => {
  const { roastery, product, confirmDay, skipDay } = await setUp();
  await confirmDay();
  await skipDay({ date: FRIDAY });
  const range = { from: MONDAY, to: "2026-01-18" };
  assert.deepEqual(listStandingWeights(roastery.records, range), [
    { productId: product.id, kg: "4.500" },
  ]);
});

test("a standing order from an order omits its sample and starts after it", async () => {
  const { roastery, product } = await setUp();
  const line = { productId: product.id, qty: 2, unitPrice: "12.50" };
  const order = await roastery.addDraft({
    dueDate: FRIDAY,
    lines: [line, line, { ...line, unitPrice: "0", mark: "sample" }],
  });
  const { lines, weekdays, startDate } = buildStandingFields(
    roastery.records,
    order,
    { today: MONDAY },
  );
  assert.deepEqual(
    { lines, weekdays, startDate },
    {
      lines: [{ productId: product.id, grind: null, qty: 4 }],
      weekdays: [5],
      startDate: "2026-01-10",
    },
  );
});

test("after a merge, the order goes to the kept customer", async () => {
  const { roastery, customer, confirmDay } = await setUp();
  const kept = await roastery.addCustomer();
  await roastery.runCommand(mergeCustomer, {
    id: customer.id,
    keptCustomerId: kept.id,
  });
  assert.equal((await confirmDay()).customerId, kept.id);
  assert.equal(listDeliveries(roastery.records, WEEK)[0].customer.id, kept.id);
});

/** Two customers with a standing order each, and the merge that archives `archived`'s. */
async function setUpDuplicates() {
  const roastery = createMemoryRoastery();
  const kept = await addStandingOrder(roastery);
  const duplicate = await addStandingOrder(roastery);
  const mergeAndArchive = (archived) =>
    roastery.runCommand(mergeCustomer, {
      id: duplicate.customer.id,
      keptCustomerId: kept.customer.id,
      archivedStandingOrderIds: [archived.standingOrder.id],
    });
  return { roastery, kept, duplicate, mergeAndArchive };
}

const listDueIds = ({ records }) =>
  listDeliveries(records, { from: TUESDAY, to: TUESDAY }).map(
    ({ standingOrder }) => standingOrder.id,
  );

test("a merge of customers archives the standing order that it names", async () => {
  const { roastery, kept, duplicate, mergeAndArchive } =
    await setUpDuplicates();
  await mergeAndArchive(kept);
  assert.deepEqual(listDueIds(roastery), [duplicate.standingOrder.id]);
});

test("a teammate's repeat of a merge does not archive the other standing order", async () => {
  const { roastery, kept, duplicate, mergeAndArchive } =
    await setUpDuplicates();
  await mergeAndArchive(duplicate);
  await mergeAndArchive(kept);
  assert.deepEqual(listDueIds(roastery), [kept.standingOrder.id]);
});
