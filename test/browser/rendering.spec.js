import { getRow, pressButton } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { getOrderRows, scrollOrders } from "./support/pageProbes.js";

async function addManyDrafts(roastery) {
  const { id: customerId } = await roastery.addCustomer();
  for (let index = 0; index < 120; index++) {
    await roastery.addDraft({ customerId, lines: [] });
  }
}

test("scrolling Orders unmounts the rows left behind", async ({
  roastery,
  openDevice,
}) => {
  await addManyDrafts(roastery);
  const page = await openDevice();
  expect(await scrollOrders(page, 100)).toBeLessThan(50);
});

test("new orders at the top mount no rows past the list's window", async ({
  roastery,
  openDevice,
}) => {
  await addManyDrafts(roastery);
  const page = await openDevice();
  const rowCounts = [];
  for (let index = 0; index < 4; index++) {
    const { number } = await roastery.addConfirmedOrder();
    await getRow(page, number).click();
    await pressButton(page, "Back");
    await getRow(page, (await roastery.addConfirmedOrder()).number).hover();
    rowCounts.push(await getOrderRows(page).count());
  }
  expect(Math.max(...rowCounts)).toBeLessThan(20);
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
