import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createTransferRoastery,
  listRefusals,
  parseTestFile,
} from "../../support/imports.js";
import { startServerForFile } from "../../support/startServerForFile.js";

const server = await startServerForFile();

const listTitles = (rows) => rows.map(({ title }) => title);

test("customers without a code column get unused codes from their names", async () => {
  const roastery = await createTransferRoastery(server);
  await roastery.addCustomer({ code: "cafe-nord" });
  const { rows } = await roastery.importFile("customers", [
    "Name,Phone",
    "Café Nord Quay,1",
    "Café Nord Park,2",
    "珈琲,3",
  ]);
  assert.deepEqual(listTitles(rows.added), [
    "CAFE-NORD-2 · Café Nord Quay",
    "CAFE-NORD-3 · Café Nord Park",
    "0001 · 珈琲",
  ]);
});

test("a row without a code updates the customer of that name", async () => {
  const roastery = await createTransferRoastery(server);
  await roastery.addCustomer({ code: "007", name: "Alba" });
  await roastery.importFile("customers", "Name,Phone\nAlba,030 123");
  const customers = await roastery.listRecords("customers");
  assert.deepEqual(
    customers.map(({ code, phone }) => [code, phone]),
    [["007", "030 123"]],
  );
});

test("a row without a code is refused if several customers have its name", async () => {
  const roastery = await createTransferRoastery(server);
  await roastery.addCustomer({ name: "Alba" });
  await roastery.addCustomer({ name: "Alba" });
  const report = await roastery.importFile("customers", "Name,Phone\nAlba,1");
  assert.match(listRefusals(report)[0], /is the name of several customers/);
});

test("products without a SKU column match by name and pack size", async () => {
  const roastery = await createTransferRoastery(server);
  await roastery.addProduct({ sku: "G250", name: "Guji", unit: "bag250g" });
  const { rows } = await roastery.importFile("products", [
    "Name,Size,Price",
    "Guji,250 g,9",
    "Guji,1 kg,30",
  ]);
  assert.deepEqual(
    [listTitles(rows.changed), listTitles(rows.added)],
    [["G250 · Guji"], ["GUJI · Guji"]],
  );
});

for (const [title, lines] of [
  ["a name that spells a currency is not a row of units", ["Bob,"]],
  ["a totals row is left out of a file without codes", ["Bob,", "Total,"]],
]) {
  test(title, async () => {
    const { rows } = await parseTestFile("customers", ["Name,Phone", ...lines]);
    assert.deepEqual(
      rows.map(({ values }) => values),
      [{ name: "Bob" }],
    );
  });
}

test("renumbered rows do not rename a customer", async () => {
  const roastery = await createTransferRoastery(server);
  const options = { answers: { "code.basis": "rows" } };
  await roastery.importFile("customers", "#,Name\n1,Nord\n2,Deli", options);
  const { counts } = await roastery.importFile(
    "customers",
    "#,Name\n1,Bean\n2,Nord\n3,Deli",
    options,
  );
  assert.deepEqual([counts.added, counts.changed], [1, 0]);
});

test("a product without a SKU matches its size in another unit", async () => {
  const roastery = await createTransferRoastery(server);
  await roastery.addProduct({ name: "Guji", unit: "bag500g" });
  await roastery.importFile("products", "Name,Size,Price\nGuji,0.5 kg,18");
  assert.equal((await roastery.listRecords("products")).length, 1);
});

test("a row without a code avoids the codes of the other rows", async () => {
  const roastery = await createTransferRoastery(server);
  const { rows } = await roastery.importFile(
    "customers",
    "Name,Code,Phone\nAlba,,1\nBar,ALBA,2",
  );
  assert.deepEqual(listTitles(rows.added), ["ALBA-2 · Alba", "ALBA"]);
});

test("a heading among rows with codes is refused", async () => {
  const roastery = await createTransferRoastery(server);
  const report = await roastery.importFile(
    "customers",
    "Code,Name\n,Cafés\nA,Alba",
  );
  assert.match(listRefusals(report).join(), /^2: .* may be a heading/);
});
