import assert from "node:assert/strict";
import { test } from "node:test";
import { updateProduct } from "@drumside/domain/products/product.js";
import { correctRoast } from "@drumside/domain/roasting/correctRoast.js";
import { createOpeningBatch } from "@drumside/domain/shelf/openingBatch.js";
import {
  APRIL,
  createReportRoastery,
  MARCH,
} from "../../support/reportRoastery.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();

const fetchCoffees = (roastery, period) =>
  roastery.fetchRows("roasting", period, [
    "batchCount",
    "greenKg",
    "roastedKg",
    "lossPct",
  ]);

test("a coffee's loss is weighted by the size of its batches", async () => {
  const roastery = await createReportRoastery(server);
  await roastery.recordRoast("18", "16.2", "2025-03-03T10:00:00Z");
  await roastery.recordRoast("2", "1.6", "2025-03-04T10:00:00Z");
  assert.deepEqual(await fetchCoffees(roastery, MARCH), [
    [2, "20.000", "17.800", "11"],
  ]);
});

test("roasts around a month's last midnight fall in different months", async () => {
  const roastery = await createReportRoastery(server);
  await roastery.recordRoast("12", "10.44", "2025-03-31T23:59:00+02:00");
  await roastery.recordRoast("1.646", "1.395", "2025-04-01T00:01:00+02:00");
  assert.deepEqual(await fetchCoffees(roastery, MARCH), [
    [1, "12.000", "10.440", "13"],
  ]);
  assert.deepEqual(await fetchCoffees(roastery, APRIL), [
    [1, "1.646", "1.395", "15.2"],
  ]);
});

test("a roast that is corrected in April changes March", async () => {
  const roastery = await createReportRoastery(server);
  const { id } = await roastery.recordRoast("21", "10", "2025-03-20T10:00:00Z");
  await roastery.runCommand(correctRoast, {
    id,
    inputs: [{ lotId: roastery.lot.id, kg: "12" }],
    roastedKg: "10.2",
    at: "2025-04-05T10:00:00Z",
  });
  assert.deepEqual(await fetchCoffees(roastery, MARCH), [
    [1, "12.000", "10.200", "15"],
  ]);
  assert.deepEqual(await fetchCoffees(roastery, APRIL), []);
});

test("an opening batch is not a roast", async () => {
  const roastery = await createReportRoastery(server);
  await roastery.runCommand(createOpeningBatch, {
    productId: roastery.coffee.id,
    roastedKg: "40",
    roastDate: "2025-03-10",
  });
  assert.deepEqual(await fetchCoffees(roastery, MARCH), []);
});

test("a pack's earlier roasts count for the coffee that it is linked to", async () => {
  const roastery = await createReportRoastery(server);
  const pack = await roastery.addProduct();
  await roastery.recordRoast("10", "8", "2025-03-03T10:00:00Z", {
    productId: pack.id,
  });
  await roastery.runCommand(updateProduct, {
    id: pack.id,
    coffeeId: roastery.coffee.id,
  });
  assert.deepEqual(await roastery.fetchRows("roasting", MARCH, ["sku"]), [
    ["GUJI"],
  ]);
});
