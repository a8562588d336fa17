import assert from "node:assert/strict";
import { test } from "node:test";
import { listUncountedLots } from "@drumside/domain/inventory/compareCounts.js";
import { getOnHandKg, isLowStock } from "@drumside/domain/inventory/lot.js";
import { listUnconfirmedArrivals } from "@drumside/domain/today/attention.js";
import { createTestLot } from "../../support/testLot.js";

const ARRIVAL_DATE = "2026-11-02";
const DAY_BEFORE = "2026-11-01";

const createArrivingLot = () =>
  createTestLot("20", {
    arrivedAt: ARRIVAL_DATE,
    at: `${DAY_BEFORE}T12:00:00Z`,
  });

const countUnconfirmed = ({ roastery }, today) =>
  listUnconfirmedArrivals(roastery.records, { today }).length;

test("a lot is on hand from its arrival date", async () => {
  const lot = (await createArrivingLot()).getRecord();
  assert.equal(getOnHandKg(lot, DAY_BEFORE), "0.000");
  assert.equal(getOnHandKg(lot, ARRIVAL_DATE), "20.000");
});

test("a lot that is counted before its arrival date is on hand", async () => {
  const lot = await createArrivingLot();
  await lot.countAs("20");
  assert.equal(getOnHandKg(lot.getRecord(), DAY_BEFORE), "20.000");
});

test("a lot stays expected when its opening stock is corrected", async () => {
  const lot = await createArrivingLot();
  await lot.correctOpeningTo("25");
  assert.equal(getOnHandKg(lot.getRecord(), DAY_BEFORE), "0.000");
});

test("an expected lot is not low on stock", async () => {
  const lot = (await createArrivingLot()).getRecord();
  assert.equal(isLowStock(lot, { lowStockKg: "30" }, DAY_BEFORE), false);
});

test("a stock count does not miss an expected lot", async () => {
  const lot = (await createArrivingLot()).getRecord();
  assert.deepEqual(listUncountedLots([], [lot], DAY_BEFORE), []);
});

test("an expected lot needs confirming from its arrival date", async () => {
  const lot = await createArrivingLot();
  assert.equal(countUnconfirmed(lot, DAY_BEFORE), 0);
  assert.equal(countUnconfirmed(lot, ARRIVAL_DATE), 1);
});

test("using a lot confirms its arrival", async () => {
  const lot = await createArrivingLot();
  await lot.adjustBy("-1");
  assert.equal(countUnconfirmed(lot, ARRIVAL_DATE), 0);
});

test("a lot that is entered on its arrival date needs no confirming", async () => {
  const lot = await createTestLot("20", {
    arrivedAt: ARRIVAL_DATE,
    at: `${ARRIVAL_DATE}T12:00:00Z`,
  });
  assert.equal(countUnconfirmed(lot, ARRIVAL_DATE), 0);
});
