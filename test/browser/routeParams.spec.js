import {
  getRow,
  getSheet,
  openFromMore,
  openTab,
  pressButton,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { DESK_WINDOW } from "./support/viewports.js";

const getOption = (page, name) => page.getByRole("radio", { name });

test("Roast day keeps its section and day after a reload", async ({
  openDevice,
}) => {
  const page = await openDevice();
  await openFromMore(page, "Roast day");
  await getOption(page, "Pack").click();
  await pressButton(page, "Next day");
  await expect(page).toHaveURL(/dueBy=/);

  await page.reload();

  await expect(getOption(page, "Pack")).toBeChecked();
  await expect(getRow(page, "Due by tomorrow")).toBeVisible();
});

test("a link to Roast day with invalid params opens today's plan", async ({
  openLink,
}) => {
  const page = await openLink(
    "/app/roast-day?section=constructor&dueBy=2999-02-31",
  );

  await expect(getOption(page, "Plan")).toBeChecked();
  await expect(getRow(page, "Due today")).toBeVisible();
});

test("Orders keeps its status and filter after a reload", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addDraft();
  await roastery.addConfirmedOrder();
  await roastery.addConfirmedOrder({ fulfillment: "picking" });
  const page = await openDevice();
  await getOption(page, "Confirmed").click();
  await pressButton(page, "Filter");
  await getRow(getSheet(page), "Unfulfilled").click();
  await expect(page).toHaveURL(/only=unfulfilled/);

  await page.reload();

  await expect(getRow(page, "SO-")).toHaveText([/SO-1002/]);
});

for (const [barName, contextOptions] of [
  ["bottom bar", {}],
  ["side rail", DESK_WINDOW],
]) {
  test(`the ${barName} keeps a tab's search`, async ({
    roastery,
    openDevice,
  }) => {
    const page = await openDevice(roastery.admin, contextOptions);
    await page.getByRole("searchbox").fill("deli");

    await openTab(page, "Customers");
    await openTab(page, "Orders");

    await expect(page).toHaveURL("/app/orders?search=deli");
    await expect(page.getByRole("searchbox")).toHaveValue("deli");
  });
}
