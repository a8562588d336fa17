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

const getScale = (page, name) => page.getByRole("slider", { name });

async function openNewCupping({ roastery, openLink }) {
  const { id } = await roastery.addLot();
  const page = await openLink(`/app/lots/${id}`);
  await pressButton(page, "New cupping");
  return page;
}

test("a lot is scored by tap and by drag", async ({ roastery, openLink }) => {
  const page = await openNewCupping({ roastery, openLink });
  await getScale(page, "Aroma").getByText("9").click();
  await getScale(page, "Flavour").getByText("8").hover();
  await page.mouse.down();
  await getScale(page, "Flavour").getByText("9").hover();
  await getScale(page, "Flavour").getByText("10").hover();
  await page.mouse.up();
  await pressButton(page, "Save cupping");
  await expectStoredRecord(roastery, "cuppings", { aroma: "9", flavor: "10" });
});

test("a lot is scored by keyboard", async ({ roastery, openLink }) => {
  const page = await openNewCupping({ roastery, openLink });
  for (const key of ["6", "ArrowRight", "Enter"]) {
    await getScale(page, "Body").press(key);
  }
  await getScale(page, "Acidity").pressSequentially("8.75");
  await pressButton(page, "Save cupping");
  await expectStoredRecord(roastery, "cuppings", {
    body: "6.25",
    acidity: "8.75",
  });
});
