import { readFile } from "node:fs/promises";
import { readPdfPages, renderPdfPage } from "../support/pdf.js";
import {
  getButton,
  getInput,
  getRow,
  getSheet,
  getVisibleText,
  openTab,
  pressButton,
  setOffline,
} from "./support/actions.js";
import { CAMERA_ALLOWED } from "./support/camera.js";
import { expect, test } from "./support/fixtures.js";

const LOT_CODE = "ETH-0142";

async function openPrintSheet(page) {
  await openTab(page, "Inventory");
  await getRow(page, LOT_CODE).click();
  await pressButton(page, "Show QR code");
  await pressButton(page, "Print label");
}

async function downloadPdf(page) {
  const download = page.waitForEvent("download");
  await pressButton(page, "Create PDF");
  const bytes = await readFile(await (await download).path());
  await expect(getButton(page, "Create PDF")).toBeHidden();
  return bytes;
}

test("a downloaded label, shown to the camera, opens its lot", async ({
  roastery,
  openDevice,
  showToCamera,
}) => {
  await roastery.addLot({ code: LOT_CODE });
  const page = await openDevice(roastery.admin, CAMERA_ALLOWED);
  await openPrintSheet(page);
  await page.getByRole("radio", { name: "4 × 6 in" }).click();
  await showToCamera(await renderPdfPage(await downloadPdf(page)));
  await pressButton(page, "Close");
  await pressButton(page, "Back");

  await openTab(page, "Scan");
  await expect(page.getByRole("heading", { name: LOT_CODE })).toBeVisible();
});

test("labels selected across two searches go into one file", async ({
  roastery,
  openLink,
}) => {
  for (const code of ["BRA-1", "ETH-1", "KEN-1", "KEN-2"]) {
    await roastery.addLot({ code });
  }
  const page = await openLink("/app/labels?kind=lots");
  await page.getByRole("checkbox", { name: "BRA-1" }).click();
  await page.getByRole("searchbox").fill("ken");
  await expect(page.getByRole("checkbox")).toHaveCount(2);
  await pressButton(page, "Select all");
  await pressButton(page, "Print 3 labels");

  const [{ text }] = await readPdfPages(await downloadPdf(page));
  expect([...new Set(text.match(/[A-Z]{3}-\d/g))]).toEqual([
    "BRA-1",
    "KEN-1",
    "KEN-2",
  ]);
});

test("a selection survives a reload, until it is printed", async ({
  roastery,
  openLink,
}) => {
  await roastery.addLot();
  const page = await openLink("/app/labels");
  await page.getByRole("checkbox").click();
  await expect(page.getByRole("checkbox")).toBeChecked();

  await page.reload();
  await pressButton(page, "Print 1 label");
  await downloadPdf(page);

  await expect(page.getByRole("checkbox")).not.toBeChecked();
});

test("too many copies are refused beside the field", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addLot({ code: LOT_CODE });
  const page = await openDevice();
  await openPrintSheet(page);
  await getInput(page, "Copies").fill("501");
  await pressButton(page, "Create PDF");
  await expect(getSheet(page).getByRole("alert")).toHaveText(
    "Copies must be between 1 and 500",
  );
});

test("printing offline says that it needs a connection", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addLot({ code: LOT_CODE });
  const page = await openDevice();
  await openPrintSheet(page);
  await setOffline(page, true);
  await pressButton(page, "Create PDF");
  await expect(getVisibleText(page, "Labels need a connection.")).toBeVisible();
});
