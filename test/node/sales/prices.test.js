import assert from "node:assert/strict";
import { test } from "node:test";
import {
  removeCustomerPrice,
  setCustomerPrice,
} from "@drumside/domain/customers/priceCommands.js";
import { createTransferRoastery, listRefusals } from "../../support/imports.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();

async function createScenario() {
  const roastery = await createTransferRoastery(server);
  const pair = {
    customerId: (await roastery.addCustomer({ code: "HARBOUR" })).id,
    productId: (await roastery.addProduct({ sku: "GUJI" })).id,
  };
  return {
    ...roastery,
    setPrice: (unitPrice) =>
      roastery.runCommand(setCustomerPrice, { ...pair, unitPrice }),
    removePrice: () => roastery.runCommand(removeCustomerPrice, pair),
    importPrices: (lines) => roastery.importFile("customerPrices", lines),
    listPrices: async () =>
      (await roastery.listRecords("customerPrices")).map(
        ({ unitPrice }) => unitPrice,
      ),
  };
}

test("removing a price that a teammate removed succeeds", async () => {
  const { setPrice, removePrice, listPrices } = await createScenario();
  await setPrice("11");
  await removePrice();
  await removePrice();
  assert.deepEqual(await listPrices(), []);
});

test("a negative price is refused", async () => {
  const { setPrice } = await createScenario();
  await assert.rejects(setPrice("-1"), /Price must be/);
});

test("an import asks which of two prices is the customer's", async () => {
  const { importPrices } = await createScenario();
  const { questions } = await importPrices([
    "Client;SKU;Unit price;Special price",
    "Harbour Deli;guji;12,50;11,80 €",
  ]);
  assert.deepEqual(
    questions.map(({ id }) => id),
    ["unitPrice.column"],
  );
});

test("an import changes a typed price", async () => {
  const { setPrice, importPrices, listPrices } = await createScenario();
  await setPrice("11");
  const { counts } = await importPrices([
    "customer,product,price",
    "HARBOUR,GUJI,10.5",
  ]);
  assert.deepEqual([counts.changed, await listPrices()], [1, ["10.50"]]);
});

test("an import refuses a second price for one customer and product", async () => {
  const { importPrices } = await createScenario();
  const report = await importPrices([
    "customer,product,price",
    "HARBOUR,GUJI,10",
    "Harbour Deli,GUJI,9",
  ]);
  assert.deepEqual(listRefusals(report), [
    "3: This customer price is already in row 2",
  ]);
});
