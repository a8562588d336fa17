import { readFile } from "node:fs/promises";
import { createReportRoastery } from "../support/reportRoastery.js";
import {
  getRow,
  getSheet,
  openFromMore,
  pressButton,
} from "./support/actions.js";
import { test as baseTest, expect } from "./support/fixtures.js";

const test = baseTest.extend({
  roastery: async ({ server }, provide) =>
    provide(await createReportRoastery(server)),
});

const selectSegment = (page, name) =>
  page.getByRole("radio", { name, exact: true }).click();

async function openReports(openDevice) {
  const page = await openDevice();
  await openFromMore(page, "Reports");
  return page;
}

async function chooseDates(page, from, to) {
  await getRow(page, "Choose dates").click();
  await getSheet(page).getByLabel("First day").fill(from);
  await getSheet(page).getByLabel("Last day").fill(to);
  await pressButton(page, "Show report");
}

test("a past month's sales are charted, grouped and exported", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addSale("37.50", "2025-03-31T23:30:00+02:00");
  await roastery.addSale("40", "2025-04-01T00:30:00+02:00");
  const page = await openReports(openDevice);
  await chooseDates(page, "2025-04-01", "2025-04-30");
  await expect(getRow(page, "Harbour Deli")).toContainText("€40.00");

  await pressButton(page, "Previous period");
  await selectSegment(page, "Products");
  await expect(getRow(page, "Guji Natural")).toContainText("€37.50");
  await expect(
    page.getByRole("img", { name: "Highest: €37.50, 31 Mar 2025" }),
  ).toBeVisible();

  const downloadEvent = page.waitForEvent("download");
  await pressButton(page, "Export as CSV");
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe(
    "sales-by-product-2025-03-01-to-2025-03-31.csv",
  );
  expect(await readFile(await download.path(), "utf8")).toContain(
    "Guji Natural,GUJI,1,1.000,37.50,EUR",
  );
});
