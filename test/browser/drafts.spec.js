import {
  getButton,
  getInput,
  getRow,
  getSheet,
  getVisibleText,
  openTab,
  pressButton,
} from "./support/actions.js";
import {
  expectStoredRecord,
  openFromBackOffice,
} from "./support/backOfficeActions.js";
import { expect, test } from "./support/fixtures.js";

async function openCuppingTable(page) {
  await openFromBackOffice(page, "Cuppings");
  await pressButton(page, "New cupping");
}

async function scoreSample(page, lot) {
  await openCuppingTable(page);
  await pressButton(page, "Add a sample");
  await getRow(getSheet(page), lot.code).click();
  await pressButton(page, "Increase Aroma");
  await expect(getVisibleText(page, "82.75")).toBeVisible();
}

async function expectSignOutPromptAfterRestart(page, text) {
  await page.goto("/");
  await pressButton(page, "More");
  await pressButton(page, "Sign out");
  await expect(getSheet(page)).toContainText(text);
}

test("a cupping's unsaved scores survive a restart until they are saved", async ({
  roastery,
  openDevice,
}) => {
  const lot = await roastery.addLot();
  const page = await openDevice();
  await scoreSample(page, lot);

  await page.goto("/");
  await openCuppingTable(page);
  await expect(getVisibleText(page, "82.75")).toBeVisible();
  await pressButton(page, "Save cupping");

  await expectStoredRecord(roastery, "cuppings", { score: "82.75" });
  await expectSignOutPromptAfterRestart(page, "Everything is synced");
});

test("a new cupping of one lot adds it to a restored table", async ({
  roastery,
  openDevice,
}) => {
  const draftLot = await roastery.addLot();
  const lot = await roastery.addLot();
  const page = await openDevice();
  await scoreSample(page, draftLot);

  await page.goto(`/app/lots/${lot.id}`);
  await pressButton(page, "New cupping");

  await expect(page.getByRole("heading", { name: "Sample 2" })).toBeVisible();
  await expect(getRow(page, `Lot: ${lot.code}`)).toBeVisible();
});

test("a discarded cupping does not come back", async ({
  roastery,
  openDevice,
}) => {
  const lot = await roastery.addLot();
  const page = await openDevice();
  await scoreSample(page, lot);

  await pressButton(page, "Back");
  await pressButton(page, "Discard");
  await expect(getButton(page, "New cupping")).toBeVisible();

  await expectSignOutPromptAfterRestart(page, "Everything is synced");
});

test("sign-out warns about an unsaved stock count and an unsaved cupping", async ({
  roastery,
  openDevice,
}) => {
  const lot = await roastery.addLot();
  const page = await openDevice();
  await scoreSample(page, lot);
  await expectSignOutPromptAfterRestart(page, "Your cupping is not saved");

  await page.goto("/");
  await openTab(page, "Inventory");
  await pressButton(page, "Count stock");
  await getInput(page, "Code").fill(lot.code);
  await getInput(page, "Code").press("Enter");
  await getInput(page, "Weight").fill("58");
  await pressButton(page, "Next");
  await expect(getSheet(page)).toBeHidden();

  await expectSignOutPromptAfterRestart(page, "Your stock count is not saved");
});
