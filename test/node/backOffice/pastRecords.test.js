import assert from "node:assert/strict";
import { test } from "node:test";
import { updateProduct } from "@drumside/domain/products/product.js";
import { updateRoastery } from "@drumside/domain/team/roastery.js";
import { getZonedDate } from "@drumside/domain/values/dates.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const changeSettings = ({ id, saveRecord }, fields) =>
  saveRecord(updateRoastery, { id, ...fields });

test("the currency can change until there is an order", async () => {
  const roastery = createMemoryRoastery();
  const { currency } = await changeSettings(roastery, { currency: "JPY" });
  assert.equal(currency, "JPY");
});

test("the currency of existing orders cannot change", async () => {
  const roastery = createMemoryRoastery();
  await roastery.addDraft();
  await assert.rejects(changeSettings(roastery, { currency: "JPY" }), {
    code: "currency_in_use",
  });
});

test("a new time zone dates only what happens from then on", async () => {
  const roastery = createMemoryRoastery();
  await roastery.addDraft();
  const settings = await changeSettings(roastery, {
    timeZone: "Pacific/Auckland",
  });
  assert.deepEqual(
    ["2026-03-02T12:00:00.000Z", "2999-03-02T12:00:00.000Z"].map((time) =>
      getZonedDate(time, settings),
    ),
    ["2026-03-02", "2999-03-03"],
  );
});

test("a past sale keeps its weight when the product stops being coffee and changes size", async () => {
  const roastery = createMemoryRoastery();
  const { id } = await roastery.addProduct({ unit: "bag250g" });
  const order = await roastery.addConfirmedOrder({
    lines: [{ productId: id, qty: 40, unitPrice: "9" }],
    fulfillment: "delivered",
  });
  await roastery.saveRecord(updateProduct, { id, isCoffee: false });
  await assert.rejects(
    roastery.saveRecord(updateProduct, { id, unit: "bag1kg" }),
    { code: "pack_size_in_use" },
  );
  assert.equal(
    roastery.records.get("orders", order.id).lines[0].unitKg,
    "0.250",
  );
});

test("switching “Not coffee” on and off keeps the recipe", async () => {
  const roastery = createMemoryRoastery();
  const { id, recipe } = await roastery.addCoffee([await roastery.addLot()]);
  await roastery.saveRecord(updateProduct, { id, isCoffee: false });
  const coffee = await roastery.saveRecord(updateProduct, {
    id,
    isCoffee: true,
  });
  assert.deepEqual(coffee.recipe, recipe);
});
