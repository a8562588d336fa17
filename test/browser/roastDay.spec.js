import { readFile } from "node:fs/promises";
import { readPdfPages } from "../support/pdf.js";
import {
  getInput,
  getRow,
  getSheet,
  openFromMore,
  pressButton,
  setOffline,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path());
}

async function addOrderedCoffee(roastery) {
  const lot = await roastery.addLot({ code: "ETH-1" });
  const { id: productId } = await roastery.addCoffee([lot]);
  await roastery.addConfirmedOrder({
    lines: [{ productId, qty: 7, unitPrice: "38" }],
    fulfillment: "picking",
  });
}

async function roastOffline(page) {
  await openFromMore(page, "Roast day");
  await setOffline(page, true);
  await pressButton(page, "Plan 1 load");
  await pressButton(page, "Start");
  await pressButton(page, "Record");
  await getInput(page, "Roasted out").fill("7.1");
  await pressButton(page, "Save roast");
  await expect(getRow(page, "New batch")).toBeVisible();
}

async function packFromEmptyShelf(page) {
  await getRow(page, "SO-1001").click();
  await pressButton(page, "Mark as packed");
  await expect(getSheet(page)).toContainText("The shelf is 7 kg short");
  await pressButton(getSheet(page), "Mark as packed");
  await expect(page.getByText("is untraced")).toBeVisible();
}

async function exportLotTrace(page) {
  await pressButton(page, "Trace to green lots");
  await getRow(page, "ETH-1").click();
  await getRow(page, "Trace").click();
  return String(await downloadFile(page, "Export as CSV"));
}

test("a roast that syncs after its order was packed reaches the slip and the trace", async ({
  roastery,
  openDevice,
}) => {
  await addOrderedCoffee(roastery);
  const packer = await openDevice();
  const roaster = await openDevice(await roastery.addUser("production"));
  await roastOffline(roaster);
  await packFromEmptyShelf(packer);

  await setOffline(roaster, false);

  await expect(getRow(packer, "B-0001")).toContainText("7 kg");
  const pdf = await downloadFile(packer, "Print packing slip");
  const [slip] = await readPdfPages(pdf);
  expect(slip.text).toMatch(/SO-1001.*7 kg.*Guji Natural/s);
  expect(await exportLotTrace(packer)).toMatch(/B-0001.*SO-1001.*Harbour Deli/);
});
