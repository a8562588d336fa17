import assert from "node:assert/strict";
import { test } from "node:test";
import { listUncountedLots } from "@drumside/domain/inventory/compareCounts.js";
import { getOnHandKg, isLowStock } from "@drumside/domain/inventory/lot.js";
import { createTestLot } from "../../support/testLot.js";

const ARRIVAL_DATE = "2026-11-02";
const DAY_BEFORE = "2026-11-01";

const createArrivingLot = () =>
  createTestLot("20", { arrivedAt: ARRIVAL_DATE });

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
