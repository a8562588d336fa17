import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createTransferRoastery,
  parseTestFile,
} from "../../support/imports.js";
import { startServerForFile } from "../../support/startServerForFile.js";

const server = await startServerForFile();

const buildFile = (headers, cells) => [
  `Lot,Origin,Date,${headers}`,
  `A,Peru,2026-01-15,${cells}`,
];

for (const [headers, cells, answers = {}] of [
  ["Stock,Bag size", "10 bags,69"],
  ["Weight (kg),Remaining weight (kg)", "900,690"],
  ["Quantity,Unit,Bag size", "10,Bags,69"],
  ["Quantity,Bag size", "10,69", { "onHandKg.basis": "bags" }],
  ["Quantity,Bag size", "690,69", { "onHandKg.basis": "weight" }],
]) {
  test(`${cells} under ${headers} is 690 kg`, async () => {
    const roastery = await createTransferRoastery(server);
    await roastery.importFile("lots", buildFile(headers, cells), { answers });
    const [lot] = await roastery.listRecords("lots");
    assert.equal(lot.onHandKg, "690.000");
  });
}

for (const [headers, expectedId] of [
  ["Quantity,Bag size", "onHandKg.basis"],
  ["On hand,Bag size", "onHandKg.basis"],
  ["Bags,Cost", "costPerKg.basis"],
  ["Weight (lb),Cost", "costPerKg.unit"],
]) {
  test(`bare numbers under ${headers} are asked about`, async () => {
    const { questions } = await parseTestFile(
      "lots",
      buildFile(headers, "10,69"),
    );
    assert.deepEqual(
      questions.map(({ id }) => id),
      [expectedId],
    );
  });
}

test("1000 g and 0.25 kg are the standard pack sizes", async () => {
  const { rows } = await parseTestFile(
    "products",
    "SKU,Size\nA,1000 g\nB,0.25 kg",
  );
  assert.deepEqual(
    rows.map(({ values }) => values.unit),
    ["bag1kg", "bag250g"],
  );
});

for (const [headers, cells, answers = {}] of [
  ["Bags,Bag size,Price,Price unit", "10,60,7000,t"],
  ["Bags,Bag size,Cost per bag", "10,60,420"],
  ["Stock,Bag size,Unit cost", "10 bags,60,420", { "costPerKg.basis": "bag" }],
  ["Stock,Bag size,Unit cost", "10 bags,60,7", { "costPerKg.basis": "weight" }],
  ["Stock,Bag size,Cost per kg", "10 bags,60,7"],
]) {
  test(`${cells} under ${headers} costs 7 per kg`, async () => {
    const file = buildFile(headers, cells);
    const { rows } = await parseTestFile("lots", file, { answers });
    assert.equal(rows[0].values.costPerKg, "7");
  });
}

test("a bare cost beside a stock in bags is asked about", async () => {
  const file = buildFile("Quantity,Unit,Bag size,Unit cost", "10,bags,60,420");
  const { questions } = await parseTestFile("lots", file);
  assert.equal(questions[0].id, "costPerKg.basis");
});

test("a cost is refused if the Currency column names another currency", async () => {
  const file = buildFile("Cost per kg,Currency", "4.20,USD");
  const { rows } = await parseTestFile("lots", file);
  assert.equal(rows[0].error, "Currency “USD” is not EUR");
});
