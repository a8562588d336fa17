import { text } from "node:stream/consumers";
import {
  getButton,
  getRow,
  getSheet,
  getVisibleText,
  openFromMore,
  openTab,
  pressButton,
  setOffline,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { chooseFile } from "./support/importActions.js";

async function openImport(page, kindTitle) {
  await openFromMore(page, "Back office");
  await pressButton(page, "Import");
  await pressButton(page, kindTitle);
}

async function downloadText(page, buttonName) {
  const download = page.waitForEvent("download");
  await pressButton(page, buttonName);
  return text(await (await download).createReadStream());
}

test("a messy stock list is mapped, settled, previewed and imported", async ({
  openDevice,
}) => {
  const page = await openDevice();
  await openImport(page, "Green lots");
  await chooseFile(
    page,
    "Partie;Country;Arrived;Stock\nKEN-7;Kenya;03/04/2026;93,5\nBAD-1;;03/04/2026;1",
  );

  await getRow(page, "Partie").click();
  await getRow(getSheet(page), "Code").click();
  await page.getByRole("radio", { name: "3 April 2026" }).click();
  await page.getByRole("checkbox", { name: "Skip 1 refused row" }).waitFor();
  await expect(getVisibleText(page, "Origin is required")).toBeVisible();
  await expect(getButton(page, "Import 1 lot")).toBeDisabled();
  await page.getByRole("checkbox").click();
  await pressButton(page, "Import 1 lot");
  await pressButton(page, "Done");

  for (let step = 0; step < 3; step++) await pressButton(page, "Back");
  await openTab(page, "Inventory");
  await expect(getRow(page, "KEN-7")).toContainText("93.5");
});

test("a file chosen offline is previewed once the connection returns", async ({
  openDevice,
}) => {
  const page = await openDevice();
  await openImport(page, "Customers");
  await setOffline(page, true);
  await chooseFile(page, "code,name\nA,Alba");
  await expect(
    getVisibleText(page, "No connection to the server."),
  ).toBeVisible();
  await setOffline(page, false);
  await expect(getButton(page, "Import 1 customer")).toBeEnabled({
    timeout: 30_000,
  });
});

test("the template can be downloaded", async ({ openDevice }) => {
  const page = await openDevice();
  await openImport(page, "Products");
  expect(await downloadText(page, "Get the template")).toBe(
    "SKU,Name,Pack size,Unit price\r\n",
  );
});

test("an exported name that starts with = stays text", async ({
  openDevice,
  roastery,
}) => {
  await roastery.addCustomer({ code: "A", name: "=1+1" });
  const page = await openDevice();
  await openFromMore(page, "Back office");
  await pressButton(page, "Export");
  expect(await downloadText(page, "Export customers")).toContain(`A,"'=1+1"`);
});
