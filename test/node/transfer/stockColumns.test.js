import assert from "node:assert/strict";
import { test } from "node:test";
import { formatTemplate } from "../../../server/import/formatTemplate.js";
import {
  createTransferRoastery,
  listQuestionIds,
  parseTestFile,
} from "../../support/imports.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();
const roastery = await createTransferRoastery(server);

/** The open questions about a lot with these cells, or else its first sentence or refusal. */
async function previewLot(headers, cells, answers) {
  const file = [`Lot,Origin,Date,${headers}`, `A,Peru,2026-01-15,${cells}`];
  const report = await roastery.importFile("lots", file, {
    answers,
    isDryRun: true,
  });
  if (report.status === "incomplete") return listQuestionIds(report).join();
  const [{ detail }] = [...report.rows.added, ...report.rows.refused];
  return detail.split(". ")[0].replaceAll("\u00a0", " ");
}

const AT_SEVEN = "600 kg at €7.00 per kg, worth €4,200.00";
const BAGS = "Bags,Bag size (kg)";

for (const [headers, cells, expected, answers] of [
  ["Stock,Bag size", "10 bags,69 kg", "690 kg"],
  ["Quantity,Unit,Bag size (kg)", "10,Bags,69", "690 kg"],
  ["Inventory,Bag size", "10,69 kg", "onHandKg.basis"],
  ["Inventory,Bag size", "10,69 kg", "690 kg", { "onHandKg.basis": "bags" }],
  ["Bags,Bag size", "10,69", "unit"],
  ["Bags", "10", "bagWeightKg.column"],
  ["Bags", "10", "690 kg", { "bagWeightKg.value": "69 kg" }],
  [`${BAGS},Stock (kg)`, "10,69,", "690 kg"],
  [`${BAGS},Stock (kg)`, "10,69,650", "650 kg"],
  [`${BAGS},Stock (kg)`, "10,69,100", "onHandKg.source"],
  [`${BAGS},Stock (kg)`, "10,69,100", "690 kg", { "onHandKg.source": "bags" }],
  [`${BAGS},Remaining (kg)`, "10,69,-", "onHandKg.default"],
  [`${BAGS},Bags left`, "12,69,10", "bags.column"],
  ["Weight (kg),Balance (€)", "600,1200", "costPerKg.column"],
  [`${BAGS},Cost per bag`, "10,60,420", AT_SEVEN],
  [`${BAGS},Price,Price unit`, "10,60,7000,per t", AT_SEVEN],
  [`${BAGS},Price,Price unit`, "10,60,7,EUR/kg", AT_SEVEN],
  [`${BAGS},€/kg`, "10,60,7", AT_SEVEN],
  [`${BAGS},Price/Unit`, "10,60,7", "costPerKg.basis"],
  [`${BAGS},Cost`, "10,60,420", AT_SEVEN, { "costPerKg.basis": "bag" }],
  [`${BAGS},Cost`, "10,60,7", AT_SEVEN, { "costPerKg.basis": "weight" }],
  [
    "Stock (kg),Cost",
    "600,4200",
    "boughtKg.column",
    { "costPerKg.basis": "lot" },
  ],
  [
    "Qty (kg),Left (kg),Cost",
    "900,600,6300",
    AT_SEVEN,
    {
      "onHandKg.column": "5",
      "costPerKg.basis": "lot",
      "boughtKg.column": "4",
    },
  ],
  [
    "Stock (lb),Cost",
    "100,8.40",
    "45.359 kg at €18.52 per kg, worth €840.00",
    { "costPerKg.unit": "lb" },
  ],
  ["Cost per kg,Currency", "4.20,USD", "Currency “USD” is not EUR"],
  ["$/lb", "4.20", "The column “$/lb” is not in EUR"],
]) {
  test(`${cells} under ${headers} with ${JSON.stringify(answers ?? {})} gives ${expected}`, async () => {
    assert.equal(await previewLot(headers, cells, answers), expected);
  });
}

test("a filled template in pounds needs no question", () => {
  const template = formatTemplate("lots", { weightUnit: "lb" });
  const file = `${template}A,Peru,2026-01-15,10,132,1320,4.5`;
  assert.deepEqual(parseTestFile("lots", file).questions, []);
});

for (const [cells, expected] of [
  ["5,lb", "bag5lb"],
  ["250 g,bag", "bag250g"],
  ["1000 g,", "bag1kg"],
  ["Bulk,kg", "kg"],
  ["454 g,lb", "lb"],
  ["0.27,250 g", "bag250g"],
  ["5 kg,kg", undefined],
]) {
  test(`${cells} under Size,Unit is the size ${expected}`, () => {
    const { rows } = parseTestFile("products", `SKU,Size,Unit\nA,${cells}`);
    assert.equal(rows[0].values.unit, expected);
  });
}
