import { createCupping } from "@drumside/domain/quality/cupping.js";
import { getRow, openTab, pressButton } from "./support/actions.js";
import { expectStoredRecord } from "./support/backOfficeActions.js";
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

test("Check 12: Quality link", async ({ roastery, openDevice }) => {
  await addCuppedLot(roastery, "ETH-0142", { score: 86.5 });
  const page = await openDevice();

  await openTab(page, "Inventory");
  await getRow(page, "ETH-0142").click();

  await expect(
    getRow(page, "Yuki Brandt").getByText("86.5", { exact: true }),
  ).toBeVisible();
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
