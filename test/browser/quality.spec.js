import { createCupping } from "@drumside/domain/quality/cupping.js";
import { SCA_EIGHTS } from "../support/cuppingScores.js";
import {
  getRow,
  getSheet,
  getVisibleText,
  openFromMore,
  openTab,
  pressButton,
} from "./support/actions.js";
import {
  expectStoredRecord,
  fillInputs,
  openFromBackOffice,
} from "./support/backOfficeActions.js";
import { expect, test } from "./support/fixtures.js";

async function addCuppedLot(roastery, code, scores) {
  const { id: lotId } = await roastery.addLot({ code });
  await roastery.saveRecord(createCupping, {
    lotId,
    date: "2026-11-03",
    cupper: "Yuki Brandt",
    ...scores,
  });
}

async function pickLot(page, buttonName, code) {
  await pressButton(page, buttonName);
  await getRow(getSheet(page), code).click();
}

test("Check 12: Quality link", async ({ roastery, openDevice }) => {
  await addCuppedLot(roastery, "ETH-0142", { score: 86.5 });
  const page = await openDevice();

  await openTab(page, "Inventory");
  await getRow(page, "ETH-0142").click();

  await expect(
    getRow(page, "Yuki Brandt").getByText("86.5", { exact: true }),
  ).toBeVisible();
});

test("Quality shows a session's samples and filters them by lot", async ({
  roastery,
  openDevice,
}) => {
  await addCuppedLot(roastery, "ETH-0142", { score: 86.5 });
  await addCuppedLot(roastery, "KEN-0207", { score: 88 });
  const page = await openDevice();
  await openFromMore(page, "Quality");
  await expect(getVisibleText(page, "2 samples")).toBeVisible();

  await pickLot(page, "Filter by lot", "KEN-0207");

  await expect(getRow(page, "ETH-0142")).toBeHidden();
  await expect(getRow(page, /KEN-0207.*88/)).toBeVisible();
});

test("each sample at one table keeps its own scores", async ({
  roastery,
  openDevice,
}) => {
  const firstLot = await roastery.addLot({ code: "ETH-0142" });
  const secondLot = await roastery.addLot({ code: "KEN-0207" });
  const page = await openDevice();
  await openFromBackOffice(page, "Cuppings");
  await pressButton(page, "New cupping");

  await pickLot(page, "Add a sample", "ETH-0142");
  await fillInputs(page, { Notes: "Jasmine" });
  await pickLot(page, "Add a sample", "KEN-0207");
  await pressButton(page, "Increase Tainted cups");
  await pressButton(page, "Previous sample");
  await pressButton(page, "Increase Aroma");
  await expect(getVisibleText(page, "82.75")).toBeVisible();
  await pressButton(page, "Save cupping");

  await expect(page.getByRole("img", { name: "Radar chart" })).toBeVisible();
  await expectStoredRecord(roastery, "cuppings", {
    lotId: firstLot.id,
    score: "82.75",
    notes: "Jasmine",
  });
  await expectStoredRecord(roastery, "cuppings", {
    lotId: secondLot.id,
    score: "80.50",
    notes: null,
  });
});

test("editing a saved cupping's attribute recomputes its total", async ({
  roastery,
  openDevice,
}) => {
  await addCuppedLot(roastery, "ETH-0142", { ...SCA_EIGHTS, aroma: 8.67 });
  const page = await openDevice();
  await openFromBackOffice(page, "Cuppings");
  await getRow(page, "ETH-0142").click();
  await pressButton(page, "Edit");

  await pressButton(page, "Decrease Aroma");
  await pressButton(page, "Save cupping");

  await expectStoredRecord(roastery, "cuppings", {
    aroma: "8.5",
    score: "86.50",
  });
});

test("a lot is scored by tap, drag and keyboard", async ({
  roastery,
  openDevice,
}) => {
  const lot = await roastery.addLot();
  const page = await openDevice();
  const getScale = (name) => page.getByRole("slider", { name });
  await openTab(page, "Inventory");
  await getRow(page, lot.code).click();
  await pressButton(page, "New cupping");

  await getScale("Aroma").getByText("9").click();
  await getScale("Flavour").getByText("8").hover();
  await page.mouse.down();
  await getScale("Flavour").getByText("9").hover();
  await getScale("Flavour").getByText("10").hover();
  await page.mouse.up();
  for (const key of ["6", "ArrowRight", "Enter"]) {
    await getScale("Body").press(key);
  }
  await getScale("Acidity").pressSequentially("8.75");
  await pressButton(page, "Save cupping");

  await expectStoredRecord(roastery, "cuppings", {
    lotId: lot.id,
    aroma: "9",
    flavor: "10",
    body: "6.25",
    acidity: "8.75",
  });
});

test("an analysis with unusual moisture is flagged", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addLot({ code: "ETH-0142" });
  const page = await openDevice();
  await openFromBackOffice(page, "Analyses");
  await pressButton(page, "New analysis");

  await pickLot(page, "Lot: Choose a lot", "ETH-0142");
  await fillInputs(page, { Moisture: "12,9", "Screen size": "17/18" });
  await pressButton(page, "Save analysis");

  await expect(getRow(page, "ETH-0142")).toContainText("High moisture");
  await expectStoredRecord(roastery, "analyses", {
    moisturePct: "12.9",
    screenSize: "17/18",
    densityGL: null,
  });
});
