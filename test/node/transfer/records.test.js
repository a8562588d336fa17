import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "@drumside/domain/customers/customer.js";
import { updateCupping } from "@drumside/domain/quality/cupping.js";
import { runLockedCommit } from "../../../server/changes/runLockedCommit.js";
import { executeRequestedChanges } from "../../support/executeRequestedChanges.js";
import { createTransferRoastery, listRefusals } from "../../support/imports.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const server = await getSharedServer();

const FILE_WITH_BAD_ROW = [
  "code,name,email",
  "A,Alba,",
  "",
  "B,Bar,no-address",
];
const CUPPINGS = ["lot,date,cupper,score", "L,2026-01-05,Ana,86.5"];

async function createRoasteryWithLot() {
  const roastery = await createTransferRoastery(server);
  await roastery.addLot({ code: "L", onHandKg: "60" });
  return roastery;
}

async function isWaitingForLock() {
  const { rowCount } = await server.database.pool.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount > 0;
}

test("one bad row refuses the whole file, by row and cause", async () => {
  const roastery = await createTransferRoastery(server);
  const report = await roastery.importFile("customers", FILE_WITH_BAD_ROW);
  assert.equal(report.status, "refused");
  assert.deepEqual(listRefusals(report), ["4: Enter a valid e-mail address"]);
  assert.deepEqual(await roastery.listRecords("customers"), []);
});

test("skipping bad rows imports the others", async () => {
  const roastery = await createTransferRoastery(server);
  await roastery.importFile("customers", FILE_WITH_BAD_ROW, {
    skipsInvalid: true,
  });
  const customers = await roastery.listRecords("customers");
  assert.deepEqual(
    customers.map(({ code }) => code),
    ["A"],
  );
});

test("a dry run describes a change and does not save it", async () => {
  const roastery = await createTransferRoastery(server);
  const customer = await roastery.addCustomer({ code: "A", name: "Alba" });
  const report = await roastery.importFile(
    "customers",
    "code,name\na,Alba Bar",
    { isDryRun: true },
  );
  assert.deepEqual(report.rows.changed, [
    { rowNumber: 2, title: "A", detail: "Name: Alba → Alba Bar" },
  ]);
  assert.deepEqual(await roastery.listRecords("customers"), [customer]);
});

test("an empty cell keeps the stored value", async () => {
  const roastery = await createTransferRoastery(server);
  await roastery.addCustomer({ code: "A", phone: "030 123" });
  await roastery.importFile("customers", "code,name,phone\nA,Alba,");
  const [{ name, phone }] = await roastery.listRecords("customers");
  assert.deepEqual([name, phone], ["Alba", "030 123"]);
});

test("a price list needs no column but SKU and price", async () => {
  const roastery = await createTransferRoastery(server);
  await roastery.addProduct({ sku: "P" });
  await roastery.importFile("products", "SKU,Price\nP,14");
  const [product] = await roastery.listRecords("products");
  assert.equal(product.unitPrice, "14.00");
});

test("a code that repeats in the file is refused", async () => {
  const roastery = await createTransferRoastery(server);
  const report = await roastery.importFile(
    "customers",
    "code,name\nA,Alba\na,Bar",
  );
  assert.deepEqual(listRefusals(report), [
    "3: This customer is already in row 2",
  ]);
});

test("a code with a NUL character refuses its row", async () => {
  const roastery = await createTransferRoastery(server);
  const report = await roastery.importFile("customers", "code,name\nA\0,Alba");
  assert.match(listRefusals(report)[0], /^2: Code .* cannot be saved/);
});

test("an existing lot takes new details and keeps its stock", async () => {
  const roastery = await createRoasteryWithLot();
  await roastery.importFile("lots", "code,origin,onHandKg\nL,Kenya,900");
  const [{ origin, onHandKg }] = await roastery.listRecords("lots");
  assert.deepEqual([origin, onHandKg], ["Kenya", "60.000"]);
});

test("a record that a teammate adds during the check is updated, not doubled", async () => {
  const roastery = await createTransferRoastery(server);
  let importing;
  await runLockedCommit(
    server.database,
    { roasteryId: roastery.id },
    async (commit) => {
      const fields = { code: "A", name: "Old name", phone: "030 123" };
      await executeRequestedChanges(commit, [
        { command: createCustomer, fields },
      ]);
      importing = roastery.importFile("customers", "code,name\nA,Alba");
      await waitUntil(isWaitingForLock);
    },
  );
  await importing;
  const customers = await roastery.listRecords("customers");
  assert.deepEqual(
    customers.map(({ name, phone }) => [name, phone]),
    [["Alba", "030 123"]],
  );
});

test("a published total is kept although its parts add up differently", async () => {
  const roastery = await createRoasteryWithLot();
  await roastery.importFile("cuppings", [
    "Lot,Date,Cupper,Aroma,Flavor,Aftertaste,Acidity,Body,Balance,Overall,Uniformity,Clean.Cup,Sweetness,Total",
    "L,2026-01-05,Ana,5.08,8,8,8,8,8,8,10,10,10,83.17",
  ]);
  const [cupping] = await roastery.listRecords("cuppings");
  assert.equal(cupping.score, "83.17");
});

test("two equal rows are two cuppings", async () => {
  const roastery = await createRoasteryWithLot();
  await roastery.importFile("cuppings", [...CUPPINGS, CUPPINGS[1]]);
  assert.equal((await roastery.listRecords("cuppings")).length, 2);
});

test("an archived cupping is not imported again", async () => {
  const roastery = await createRoasteryWithLot();
  await roastery.importFile("cuppings", CUPPINGS);
  const [{ id }] = await roastery.listRecords("cuppings");
  await roastery.runCommand(updateCupping, { id, isArchived: true });
  const { counts } = await roastery.importFile("cuppings", CUPPINGS);
  assert.equal(counts.unchanged, 1);
});

test("a mobile number stands in for an empty phone number", async () => {
  const roastery = await createTransferRoastery(server);
  await roastery.importFile(
    "customers",
    "Name,Phone,Mobile\nNord,,07700 900123",
  );
  const [{ phone }] = await roastery.listRecords("customers");
  assert.equal(phone, "07700 900123");
});

async function importGujiPrice(headers, cells, options) {
  const roastery = await createTransferRoastery(server);
  await roastery.addCustomer({ code: "C" });
  await roastery.addProduct({ name: "Guji", unit: "bag250g" });
  const product = await roastery.addProduct({ name: "Guji", unit: "bag1kg" });
  await roastery.importFile(
    "customerPrices",
    [`Customer,Product,${headers}`, `C,${cells}`],
    options,
  );
  const [price] = await roastery.listRecords("customerPrices");
  return { product, price };
}

test("a Size column decides between products of one name", async () => {
  const { product, price } = await importGujiPrice(
    "Size,Price",
    "Guji,1 kg,24",
  );
  assert.equal(price.productId, product.id);
});

test("a discount comes off a customer price that is a list price", async () => {
  const { price } = await importGujiPrice(
    "Price,Discount %",
    "Guji 1 kg,24,10",
    { answers: { "unitPrice.basis": "list" } },
  );
  assert.equal(price.unitPrice, "21.60");
});
