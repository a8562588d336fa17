import {
  getInput,
  getRow,
  getSheet,
  getVisibleText,
  pressButton,
} from "./support/actions.js";
import { expectStoredRecord } from "./support/backOfficeActions.js";
import { expect, test } from "./support/fixtures.js";

async function scoreSample(roastery, openLink) {
  const lot = await roastery.addLot();
  const page = await openLink("/app/cupping-session-editor");
  await pressButton(page, "Add a sample");
  await getRow(getSheet(page), lot.code).click();
  await pressButton(page, "Increase Aroma");
  await expect(getVisibleText(page, "82.75")).toBeVisible();
  return page;
}

test("the start address reopens an editor with its input", async ({
  roastery,
  openLink,
}) => {
  const page = await scoreSample(roastery, openLink);
  await page.goto("/");
  await pressButton(page, "Save cupping");
  await expectStoredRecord(roastery, "cuppings", { score: "82.75" });
});

test("a reload reopens a sheet with its input", async ({
  roastery,
  openLink,
}) => {
  const { id } = await roastery.addLot();
  const page = await openLink(`/app/lots/${id}`);
  await pressButton(page, "Adjust");
  await getInput(page, "Amount").fill("5");
  await expect(getSheet(page)).toContainText("55");
  await page.goto(page.url());
  await expect(getInput(page, "Amount")).toHaveValue("5");
});
