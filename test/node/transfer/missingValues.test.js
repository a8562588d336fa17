import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createTransferRoastery,
  listQuestionIds,
  listRefusals,
  parseTestFile,
} from "../../support/imports.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();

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
    "CAFE-NORD-2",
    "CAFE-NORD-3",
    "0001",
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

test("a row without a code is asked about if several customers have its name", async () => {
  const roastery = await createTransferRoastery(server);
  await roastery.addCustomer({ name: "Alba" });
  await roastery.addCustomer({ name: "Alba" });
  const report = await roastery.importFile("customers", "Name,Phone\nAlba,1");
  assert.deepEqual(listQuestionIds(report), ["duplicate:Alba"]);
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
    [["G250"], ["GUJI"]],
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
  const options = { answers: { "code.column": "none" } };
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
  assert.deepEqual(listTitles(rows.added), ["ALBA-2", "ALBA"]);
});

test("a heading among rows with codes is refused", async () => {
  const roastery = await createTransferRoastery(server);
  const report = await roastery.importFile(
    "customers",
    "Code,Name\n,Cafés\nA,Alba",
  );
  assert.match(listRefusals(report).join(), /^2: .* may be a heading/);
});

for (const [answer, expectedCodes] of [
  ["same", ["C-1"]],
  ["new", ["5001", "C-1"]],
  [undefined, ["C-1"]],
]) {
  test(`a new code for a known name, answered "${answer}", leaves [${expectedCodes}]`, async () => {
    const roastery = await createTransferRoastery(server);
    await roastery.addCustomer({ code: "C-1", name: "Alba" });
    const { status } = await roastery.importFile(
      "customers",
      "Code,Name\n5001,Alba",
      {
        answers: answer && { "duplicate:5001": answer },
      },
    );
    const customers = await roastery.listRecords("customers");
    assert.deepEqual(
      [status, customers.map(({ code }) => code).sort()],
      [answer ? "imported" : "incomplete", expectedCodes],
    );
  });
}

for (const [name, expected] of [
  ["Kenya AA 250g", ["Kenya AA", "bag250g"]],
  ["Kenya AA (12 oz / 340 g)", ["Kenya AA", "bag12oz"]],
  ["1kg Espresso No. 5", ["Espresso No. 5", "bag1kg"]],
  ["Kenya AA 6 x 250g", undefined],
  ["Kenya AA 1/2 lb", undefined],
  ["Logo mug 12oz", undefined],
]) {
  test(`the product "${name}" without a size is ${expected ?? "asked about"}`, async () => {
    const roastery = await createTransferRoastery(server);
    await roastery.importFile("products", `SKU,Name,Price\nP,${name},9`);
    const [product] = await roastery.listRecords("products");
    assert.deepEqual(product && [product.name, product.unit], expected);
  });
}

test("a product that is sold by the piece is not coffee", async () => {
  const roastery = await createTransferRoastery(server);
  await roastery.importFile(
    "products",
    "Name,Size,Price\nFilter papers,each,4",
  );
  const [{ isCoffee }] = await roastery.listRecords("products");
  assert.equal(isCoffee, false);
});

test("a missing field can have one value for every row", async () => {
  const roastery = await createTransferRoastery(server);
  await roastery.importFile("lots", "Lot,Origin\nA,Peru\nB,Kenya", {
    answers: { "arrivedAt.value": "2026-01-15" },
  });
  const lots = await roastery.listRecords("lots");
  assert.deepEqual(
    lots.map(({ arrivedAt }) => arrivedAt),
    ["2026-01-15", "2026-01-15"],
  );
});
