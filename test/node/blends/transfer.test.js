import assert from "node:assert/strict";
import { test } from "node:test";
import { setUpBlend } from "../../support/blendScenario.js";
import { createTransferRoastery, listRefusals } from "../../support/imports.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();

const original = await createTransferRoastery(server);
const { house, guji, addBlendProduct } = await setUpBlend(original);
// Its SKU sorts before those of its components.
await addBlendProduct("Autumn", [
  [house, 3],
  [guji, 0.5],
]);
await original.addProduct({ sku: "250-HOUSE", coffeeId: house.id });
const productsFile = await original.exportFile("products");

async function importCopy() {
  const copy = await createTransferRoastery(server);
  await copy.importFile("lots", await original.exportFile("lots"));
  return { ...copy, report: await copy.importFile("products", productsFile) };
}

test("a file names a blend's components by SKU", () => {
  assert.match(productsFile, /BRA 60; GUJI 40/);
});

test("nested blends round-trip into another roastery", async () => {
  const { exportFile } = await importCopy();
  assert.equal(await exportFile("products"), productsFile);
});

test("importing a roastery's own blends changes nothing", async () => {
  const { counts } = await original.importFile("products", productsFile);
  assert.equal(counts.unchanged, 5);
});

test("an import of blends can be undone", async () => {
  const { report, undoImport, exportFile } = await importCopy();
  await undoImport(report);
  assert.doesNotMatch(await exportFile("products"), /HOUSE/);
});

test("a file cannot make a blend contain itself", async () => {
  const report = await original.importFile(
    "products",
    ["sku,name,unit,unitPrice,blendOf", "GUJI,Guji,kg,12.50,AUTUMN 1"],
    { isDryRun: true },
  );
  assert.match(listRefusals(report).join(), /cannot contain itself/);
});
