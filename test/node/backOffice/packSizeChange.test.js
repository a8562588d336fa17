import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { setCustomerPrice } from "@drumside/domain/customers/priceCommands.js";
import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import { createTransferRoastery, listRefusals } from "../../support/imports.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await getSharedServer();

/** Adds a 1 kg bag with one order for it. */
async function addOrderedProduct(roastery, fulfillment, productFields) {
  const { id } = await roastery.addProduct({
    unit: "bag1kg",
    ...productFields,
  });
  const order = await roastery.addConfirmedOrder({
    fulfillment,
    lines: [{ productId: id, qty: 2, unitPrice: "30" }],
  });
  const changeUnit = (unit) => roastery.saveRecord(updateProduct, { id, unit });
  return { order, changeUnit };
}

// A device finds packed orders through an index, and the server through SQL.
for (const [storageName, createRoastery] of [
  ["memory", createMemoryRoastery],
  ["PostgreSQL", () => createTestRoastery(server)],
]) {
  describe(`in ${storageName}, a pack size`, () => {
    test("cannot change after an order was packed in it", async () => {
      const roastery = await createRoastery();
      const { changeUnit } = await addOrderedProduct(roastery, "packed");

      await assert.rejects(changeUnit("bag2lb"), { code: "pack_size_in_use" });
    });

    test("can change while only other products were packed", async () => {
      const roastery = await createRoastery();
      await addOrderedProduct(roastery, "packed");
      const { changeUnit } = await addOrderedProduct(roastery, "picking");

      assert.equal((await changeUnit("bag2lb")).unit, "bag2lb");
    });

    test("can change after its only packed order is cancelled", async () => {
      const roastery = await createRoastery();
      const { order, changeUnit } = await addOrderedProduct(roastery, "packed");
      await roastery.runCommand(cancelOrder, { id: order.id });

      assert.equal((await changeUnit("bag2lb")).unit, "bag2lb");
    });

    test("can change to a unit of the same weight", async () => {
      const roastery = await createRoastery();
      const { changeUnit } = await addOrderedProduct(roastery, "delivered");

      assert.equal((await changeUnit("kg")).unit, "kg");
    });

    test("cannot go from kg to lb under a confirmed order", async () => {
      const roastery = await createRoastery();
      const { changeUnit } = await addOrderedProduct(roastery, "picking", {
        unit: "kg",
      });

      await assert.rejects(changeUnit("lb"), /are per kg/);
    });

    test("cannot go from kg to lb under a customer price", async () => {
      const { addCustomer, addProduct, runCommand } = await createRoastery();
      const { id } = await addProduct({ unit: "kg" });
      await runCommand(setCustomerPrice, {
        customerId: (await addCustomer()).id,
        productId: id,
        unitPrice: "28",
      });

      await assert.rejects(
        runCommand(updateProduct, { id, unit: "lb" }),
        /are per kg/,
      );
    });

    test("can change on a product that is not coffee", async () => {
      const roastery = await createRoastery();
      const { changeUnit } = await addOrderedProduct(roastery, "packed", {
        isCoffee: false,
      });

      assert.equal((await changeUnit("bag2lb")).unit, "bag2lb");
    });
  });
}

test("an import refuses only the row that changes a packed size", async () => {
  const roastery = await createTransferRoastery(server);
  await addOrderedProduct(roastery, "picking", { sku: "NEW" });
  await addOrderedProduct(roastery, "shipped", { sku: "SOLD" });

  const report = await roastery.importFile("products", [
    "SKU,Name,Pack size,Price",
    "NEW,Guji Natural,2 lb,30",
    "SOLD,Guji Natural,2 lb,30",
  ]);

  assert.deepEqual(listRefusals(report), [
    "3: Orders were packed in the current size, so it cannot change. Add a product for the new size",
  ]);
});
