import assert from "node:assert/strict";
import { test } from "node:test";
import {
  summarizeActiveOrders,
  summarizeRoastedStock,
} from "@drumside/domain/planning/overview.js";

const TODAY = "2026-11-30";

const createOrder = (fields) => ({
  productId: "espresso",
  roastDate: TODAY,
  state: "planned",
  targetKg: "10.200",
  ...fields,
});

const createBatch = (fields) => ({
  productId: "espresso",
  roastDate: TODAY,
  onHandKg: "1.000",
  ...fields,
});

function summarizeBatches(batches) {
  return summarizeRoastedStock({
    batches,
    products: [
      { id: "decaf", name: "Decaf", unit: "kg" },
      { id: "espresso", name: "Espresso", unit: "kg" },
    ],
    roastery: { freshnessDays: 21 },
    today: TODAY,
  });
}

const listTotals = ({ groups }) =>
  groups.map(({ key, totalKg }) => [key, totalKg]);

test("active production orders are totalled by day, earliest first", () => {
  const summary = summarizeActiveOrders([
    createOrder({ roastDate: "2026-12-01" }),
    createOrder({ state: "roasting" }),
    createOrder(),
  ]);
  assert.deepEqual(listTotals(summary), [
    [TODAY, "20.400"],
    ["2026-12-01", "10.200"],
  ]);
});

test("a finished production order is not active", () => {
  assert.deepEqual(
    summarizeActiveOrders([createOrder({ state: "done" })]).groups,
    [],
  );
});

test("a running roast comes first in its day", () => {
  const planned = createOrder();
  const roasting = createOrder({ state: "roasting" });
  const [day] = summarizeActiveOrders([planned, roasting]).groups;
  assert.deepEqual(day.records, [roasting, planned]);
});

test("roasted stock is totalled by product, to the gram", () => {
  const summary = summarizeBatches([
    createBatch({ onHandKg: "0.100" }),
    createBatch({ onHandKg: "0.200" }),
    createBatch({ productId: "decaf" }),
  ]);
  assert.deepEqual(listTotals(summary), [
    ["decaf", "1.000"],
    ["espresso", "0.300"],
  ]);
});

test("a product's oldest batch comes first", () => {
  const newer = createBatch();
  const older = createBatch({ roastDate: "2026-11-20" });
  const [product] = summarizeBatches([newer, older]).groups;
  assert.deepEqual(product.records, [older, newer]);
});

test("an empty batch is not stock", () => {
  assert.deepEqual(
    summarizeBatches([createBatch({ onHandKg: "0.000" })]).groups,
    [],
  );
});

test("a batch is stale from the day after the roastery's freshness limit", () => {
  const { staleKg } = summarizeBatches([
    createBatch({ roastDate: "2026-11-09", onHandKg: "21.000" }),
    createBatch({ roastDate: "2026-11-08", onHandKg: "22.000" }),
  ]);
  assert.equal(staleKg, "22.000");
});
