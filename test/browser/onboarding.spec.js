import { readFile } from "node:fs/promises";
import { renderPdfPage } from "../support/pdf.js";
import { getButton, getRow, openTab, pressButton } from "./support/actions.js";
import {
  chooseOption,
  fillInputs,
  openFromBackOffice,
} from "./support/backOfficeActions.js";
import { CAMERA_ALLOWED } from "./support/camera.js";
import { expect, test } from "./support/fixtures.js";
import { chooseFile } from "./support/importActions.js";
import { addLine, chooseCustomer } from "./support/orderActions.js";

const LOT_CODE = "KEN-0207";

const SPREADSHEETS = {
  Products: "Name;SKU;Price;Pack size\nNyeri AA;NYERI-250;14,20;250 g",
  Customers: "Name,Code\nHarbour Deli,HARBOUR",
  "Green lots": `Lot;Country;Arrived;Stock\n${LOT_CODE};Kenya;23.11.2026;120 kg`,
};

async function inviteColleague(page, email) {
  await pressButton(page, "Invite a teammate");
  await fillInputs(page, { "E-mail": email, Name: "Ines Invitee" });
  await pressButton(page, "Send invitation");
  await expect(getButton(page, "Send invitation")).toBeHidden();
}

async function importSpreadsheets(page) {
  await pressButton(page, "Start from a spreadsheet");
  for (const [kindTitle, content] of Object.entries(SPREADSHEETS)) {
    await getRow(page, new RegExp(`^${kindTitle}`)).click();
    await chooseFile(page, content);
    await getRow(page, "Import 1 ").click();
    await pressButton(page, "Done");
  }
  await pressButton(page, "Back");
}

async function downloadLotLabel(page) {
  await openFromBackOffice(page, "Labels");
  await page.getByRole("checkbox", { name: LOT_CODE }).click();
  await pressButton(page, "Print 1 label");
  await chooseOption(page, "4 × 6 in");
  const download = page.waitForEvent("download");
  await pressButton(page, "Create PDF");
  return readFile(await (await download).path());
}

test("an empty roastery goes from an invitation to a scanned label and a first order", async ({
  roastery,
  openDevice,
  showToCamera,
}) => {
  const email = `ines-${roastery.id}@roastery.test`;
  const adminPage = await openDevice();
  await inviteColleague(adminPage, email);
  await importSpreadsheets(adminPage);
  const label = await renderPdfPage(await downloadLotLabel(adminPage));
  await showToCamera(await label.encode("png"));

  const page = await openDevice({ email }, CAMERA_ALLOWED);
  await pressButton(page, "Create");
  await chooseCustomer(page, "Harbour Deli");
  await addLine(page, "Nyeri AA", 10);
  await pressButton(page, "Save draft");
  await expect(getRow(page, "SO-1001")).toContainText("€142.00");

  await openTab(page, "Scan");
  await expect(page.getByRole("heading", { name: LOT_CODE })).toBeVisible();
});
