import { createProductionOrder } from "@drumside/domain/planning/productionOrder.js";
import { completeRoast } from "@drumside/domain/roasting/completeRoast.js";
import { getZonedDate } from "@drumside/domain/values/dates.js";
import { getRow, getVisibleText, openTab } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

test("A teammate's roast moves from active orders to roasted stock", async ({
  roastery,
  openDevice,
}) => {
  const lot = await roastery.addLot();
  const coffee = await roastery.addCoffee([lot]);
  const { id, inputs } = await roastery.saveRecord(createProductionOrder, {
    productId: coffee.id,
    targetKg: "10.2",
    roastDate: getZonedDate(Date.now(), { timeZone: "UTC" }),
  });
  const page = await openDevice();
  await openTab(page, "Production");
  await expect(getRow(page, lot.code)).toContainText("12 kg");

  await roastery.runCommand(completeRoast, { id, inputs, roastedKg: "10.44" });

  await expect(
    getVisibleText(page, "No active production orders"),
  ).toBeVisible();
  await page.getByRole("radio", { name: "Roasted stock" }).click();
  await expect(getRow(page, "B-0001")).toContainText(/10\.44\skg.*Fresh/);
});
