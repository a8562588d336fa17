import { getRow } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { scrollOrders } from "./support/pageProbes.js";

test("scrolling Orders unmounts the rows left behind", async ({
  roastery,
  openDevice,
}) => {
  const { id: customerId } = await roastery.addCustomer();
  for (let index = 0; index < 120; index++) {
    await roastery.addDraft({ customerId, lines: [] });
  }
  const page = await openDevice();
  expect(await scrollOrders(page, 100)).toBeLessThan(50);
});

test("a search shows its matches from the top", async ({
  roastery,
  openDevice,
}) => {
  for (let count = 0; count < 12; count += 1) await roastery.addDraft();
  const page = await openDevice();
  await getRow(page, "SO-1001").scrollIntoViewIfNeeded();

  await page.getByRole("searchbox").fill("SO-10");

  await expect(getRow(page, "SO-1012")).toBeInViewport();
});
