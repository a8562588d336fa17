import assert from "node:assert/strict";
import { test } from "node:test";
import { callOffBags } from "@drumside/domain/buying/callOff.js";
import { receiveCallOff } from "@drumside/domain/buying/receiveCallOff.js";
import Papa from "papaparse";
import {
  createTransferRoastery,
  listQuestionIds,
  parseTestFile,
} from "../../support/imports.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();

const SHEET = [
  "Contract no,Importer,Coffee,Bags,Bag size,Price per bag,Bags left,Draw by",
  "P-2041,Nordkai,Guji natural,10,60 kg,636.00,4,30 June 2027",
];

const CREATE_SUPPLIERS = { answers: { "supplierId.all": "create" } };

async function exportRows(roastery, kind) {
  const text = await roastery.exportFile(kind);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

async function createHalfDrawnRoastery() {
  const roastery = await createTransferRoastery(server);
  const lot = await roastery.addLot({ onHandKg: "35", costPerKg: "9.80" });
  const contract = await roastery.addContract({
    lotId: lot.id,
    drawnBagCount: 3,
  });
  const { id } = await roastery.saveRecord(callOffBags, {
    contractId: contract.id,
    bagCount: 2,
  });
  await roastery.runCommand(receiveCallOff, { id, kg: "120" });
  return roastery;
}

test("an unknown supplier is asked about", async () => {
  const roastery = await createTransferRoastery(server);
  const report = await roastery.importFile("contracts", SHEET);
  assert.deepEqual(listQuestionIds(report), ["supplierId:Nordkai"]);
});

test("a buyer's sheet gives the contract, its price per kg and its supplier", async () => {
  const roastery = await createTransferRoastery(server);
  await roastery.importFile("contracts", SHEET, CREATE_SUPPLIERS);
  const [row] = await exportRows(roastery, "contracts");
  assert.deepEqual(
    [
      row.supplier,
      row.costPerKg,
      row.priceBasis,
      row.drawnBagCount,
      row.drawBy,
    ],
    ["Nordkai", "10.60", "bag", "6", "2027-06-30"],
  );
});

test("undoing the import removes the contract and its new supplier", async () => {
  const roastery = await createTransferRoastery(server);
  const report = await roastery.importFile(
    "contracts",
    SHEET,
    CREATE_SUPPLIERS,
  );
  assert.equal((await roastery.undoImport(report)).removedCount, 2);
});

test("an export counts received call-offs as drawn", async () => {
  const [row] = await exportRows(await createHalfDrawnRoastery(), "contracts");
  assert.equal(row.drawnBagCount, "5");
});

for (const kind of ["contracts", "lots"]) {
  test(`importing the ${kind} of a half-drawn contract again changes nothing`, async () => {
    const roastery = await createHalfDrawnRoastery();
    const file = await roastery.exportFile(kind);
    const { counts } = await roastery.importFile(kind, file);
    assert.equal(counts.unchanged, 1);
  });
}

for (const [header, cell, expectedDays] of [
  ["Lead time", "2 weeks", "14"],
  ["Lead time (weeks)", "3", "21"],
  ["Lead time (days)", "10", "10"],
]) {
  test(`${cell} under ${header} is ${expectedDays} days`, () => {
    const file = [`Supplier,${header}`, `Nordkai,${cell}`];
    const { rows } = parseTestFile("suppliers", file);
    assert.equal(rows[0].values.leadTimeDays, expectedDays);
  });
}

test("a lead time without a unit is asked about", () => {
  const file = ["Supplier,Lead time", "Nordkai,2"];
  const [question] = parseTestFile("suppliers", file).questions;
  assert.equal(question.id, "leadTimeDays.unit");
});

test("a totals row is not a supplier", () => {
  const file = ["Supplier,Lead time (days)", "Nordkai,10", "Total,10"];
  assert.equal(parseTestFile("suppliers", file).rows.length, 1);
});
