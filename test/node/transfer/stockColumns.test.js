import assert from "node:assert/strict";
import { test } from "node:test";
import { formatTemplate } from "../../../server/import/formatTemplate.js";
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
  ["Bags,Bag size,Stock", "10,69,690"],
  ["Bags,Bag size,Bags left", "12,69,10"],
  ["Kg,Bag size,Bags left", "828,69,10", { "onHandKg.source": "bags" }],
  ["Bags,Bag size,Stock (kg)", "10,69,"],
  ["Bags,Bag size,Total weight", "10,69,"],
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
  ["Remaining,Bags", "onHandKg.basis"],
  ["Qty on hand,Total weight (kg)", "onHandKg.column"],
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

for (const [headers, cells, expected, answers] of [
  ["Weight (kg),Balance (€)", "600,1200", "600"],
  ["Weight (kg),% remaining", "600,40", "600"],
  ["Weight (kg),Kg left", "600,240", "240"],
  ["Weight (kg),Available", "600,Yes", "600", { "onHandKg.column": "4" }],
  ["Bags,Remaining (kg)", "10,-", "0", { "onHandKg.default": "none" }],
  ["Bags,Remaining (kg)", "10,", "0", { "onHandKg.default": "none" }],
]) {
  test(`${cells} under ${headers} is a stock of ${expected} kg`, async () => {
    const file = buildFile(headers, cells);
    const { rows } = await parseTestFile("lots", file, { answers });
    assert.equal(rows[0].values.onHandKg, expected);
  });
}

test("a filled template in pounds needs no question", async () => {
  const roastery = { weightUnit: "lb" };
  const file = `${formatTemplate("lots", roastery)}A,Peru,2026-01-15,1320,10,132,4.5`;
  const { questions } = await parseTestFile("lots", file, roastery);
  assert.deepEqual(questions, []);
});

for (const [cells, expected] of [
  ["5,lb", "bag5lb"],
  ["250 g,bag", "bag250g"],
  [",kg", "kg"],
  ["Bulk,kg", "kg"],
  ["454 g,lb", "lb"],
  ["0.27,250 g", "bag250g"],
]) {
  test(`${cells} under Weight,Unit is the size ${expected}`, async () => {
    const { rows } = await parseTestFile("products", [
      "SKU,Weight,Unit",
      `A,${cells}`,
    ]);
    assert.equal(rows[0].values.unit, expected);
  });
}

test("a pack size beside a loose unit is refused", async () => {
  const { rows } = await parseTestFile("products", "Size,Unit\n5 kg,kg");
  assert.match(rows[0].error, /differs from the row's unit/);
});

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
  ["Cost per unit", "7"],
  ["Price/Unit", "7"],
  ["€/kg", "7"],
  ["Bag size,EUR per bag", "60,420"],
  ["Price,Price unit", "7,EUR/kg"],
  ["Price,Price unit", "7000,per t"],
  ["FOB price,Currency,Landed cost (EUR/kg)", "3.2,USD,7"],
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

for (const [headers, cells, expected] of [
  ["Cost per kg,Currency", "4.20,USD", "Currency “USD” is not EUR"],
  ["$/lb", "4.20", "The column “$/lb” is not in EUR"],
  ["Cost,Cost unit", "4.20,USD/kg", "Cost unit “USD” is not EUR"],
]) {
  test(`${cells} under ${headers} is refused for its currency`, async () => {
    const { rows } = await parseTestFile("lots", buildFile(headers, cells));
    assert.equal(rows[0].error, expected);
  });
}
