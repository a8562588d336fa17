import { getRow, openFromMore, pressButton } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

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

test("a link to a report opens its section and period", async ({
  openDevice,
}) => {
  const page = await openDevice();

  await page.goto("/app/reports?section=stock&from=2026-03-01&to=2026-03-31");

  await expect(getOption(page, "Stock")).toBeChecked();
  await expect(getRow(page, "March 2026")).toBeVisible();
});

test("a link to Roast day with invalid params opens today's plan", async ({
  openDevice,
}) => {
  const page = await openDevice();

  await page.goto("/app/roast-day?section=constructor&dueBy=2999-02-31");

  await expect(getOption(page, "Plan")).toBeChecked();
  await expect(getRow(page, "Due today")).toBeVisible();
});
