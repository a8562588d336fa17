import assert from "node:assert/strict";
import { test } from "node:test";
import { logInteraction } from "@drumside/domain/customers/logInteraction.js";
import { createUncachedDeriver } from "@drumside/domain/records/createUncachedDeriver.js";
import { createStandingOrder } from "@drumside/domain/standing/standingOrder.js";
import {
  listLateOrders,
  listLowLots,
} from "@drumside/domain/today/attention.js";
import { summarizeWorkload } from "@drumside/domain/today/workload.js";
import { selectQuietCustomers } from "../../../store/lateCustomers.js";
import { updateTables } from "../../../store/tables.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import {
  addStandingOrder,
  FRIDAY,
  MONDAY,
  TUESDAY,
} from "./support/standingScenario.js";

function setUp(today) {
  const roastery = createMemoryRoastery({ timeZone: "UTC" });
  const { records } = roastery;
  const calendar = { today, roastery: records.get("roasteries", roastery.id) };
  return { roastery, compute: (listItems) => listItems(records, calendar) };
}

test("the figures count each stage of the work", async () => {
  const { roastery, compute } = setUp(MONDAY);
  const { confirmDay } = await addStandingOrder(roastery);
  await confirmDay();
  await roastery.addDraft();
  await roastery.addConfirmedOrder({ dueDate: FRIDAY });
  await roastery.addConfirmedOrder({ fulfillment: "shipped" });
  assert.deepEqual(compute(summarizeWorkload), {
    draftCount: 1,
    deliveryCount: 1,
    loadCount: 1,
    unpackedCount: 1,
    shippedCount: 1,
    onVanCount: 0,
  });
});

test("a posted parcel is shipped, but not on the van", async () => {
  const { roastery, compute } = setUp(MONDAY);
  for (const round of ["North", null]) {
    const { id: customerId } = await roastery.addCustomer({ round });
    await roastery.addConfirmedOrder({ customerId, fulfillment: "shipped" });
  }
  const { shippedCount, onVanCount } = compute(summarizeWorkload);
  assert.deepEqual([shippedCount, onVanCount], [2, 1]);
});

test("an order is late until it ships", async () => {
  const { roastery, compute } = setUp(TUESDAY);
  const addOrder = (fulfillment) =>
    roastery.addConfirmedOrder({ dueDate: MONDAY, fulfillment });
  const packed = await addOrder("packed");
  await addOrder("shipped");
  assert.deepEqual(compute(listLateOrders), [packed]);
});

test("an empty lot is low only while a recipe names it", async () => {
  const { roastery, compute } = setUp("2026-12-01");
  const recipeLot = await roastery.addLot({ onHandKg: "0" });
  await roastery.addLot({ onHandKg: "0" });
  await roastery.addCoffee([recipeLot]);
  assert.deepEqual(compute(listLowLots), [recipeLot]);
});

function listQuietCustomers(records, calendar) {
  const state = {
    records,
    tables: updateTables(undefined, records, null),
    derive: createUncachedDeriver(records),
  };
  return selectQuietCustomers(state, calendar);
}

async function setUpQuietCustomer() {
  const { roastery, compute } = setUp("2026-02-10");
  const { id: customerId } = await roastery.addCustomer();
  for (const date of ["2026-01-05", "2026-01-12", "2026-01-19"]) {
    await roastery.addConfirmedOrder({ customerId, at: `${date}T09:00:00Z` });
  }
  const countQuietCustomers = () => compute(listQuietCustomers).length;
  return { roastery, customerId, countQuietCustomers };
}

test("a customer who is late to order is listed until someone calls", async () => {
  const { roastery, customerId, countQuietCustomers } =
    await setUpQuietCustomer();
  assert.equal(countQuietCustomers(), 1);
  await roastery.runCommand(logInteraction, {
    customerId,
    type: "call",
    note: "Closed for repairs",
    occurredAt: "2026-02-09T09:00:00Z",
  });
  assert.equal(countQuietCustomers(), 0);
});

test("a customer whose standing order is paused is not late to order", async () => {
  const { roastery, customerId, countQuietCustomers } =
    await setUpQuietCustomer();
  await roastery.runCommand(createStandingOrder, {
    customerId,
    lines: [{ productId: (await roastery.addProduct()).id, qty: 1 }],
    weekdays: [1],
    startDate: MONDAY,
    pauses: [{ from: "2026-01-20" }],
  });
  assert.equal(countQuietCustomers(), 0);
});
