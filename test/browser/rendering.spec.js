import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { getRow, openTab, swipeRow, waitUntilLive } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import {
  getOrderRows,
  scrollOrders,
  watchRenders,
} from "./support/pageProbes.js";

/** Opens a device that shows three orders. */
async function openOrders(roastery, openDevice) {
  await roastery.addConfirmedOrder();
  const order = await roastery.addConfirmedOrder();
  await roastery.addConfirmedOrder();
  const page = await openDevice();
  // A row also renders when the pointer enters or leaves it.
  await page.mouse.move(0, 0);
  await expect(getOrderRows(page)).toHaveCount(3);
  return { page, order, row: getRow(page, order.number) };
}

test("a teammate's change to an order renders only its row", async ({
  roastery,
  openDevice,
}) => {
  const { page, order, row } = await openOrders(roastery, openDevice);
  const countRenders = await watchRenders(getOrderRows(page));
  await roastery.runCommand(advanceOrder, { id: order.id });
  await expect(row).toContainText("Picking");
  expect(await countRenders()).toBe(1);
});

test("a swipe renders only its row", async ({ roastery, openDevice }) => {
  const { page, row } = await openOrders(roastery, openDevice);
  const countRenders = await watchRenders(getOrderRows(page));
  await swipeRow(row, "right");
  await expect(row).toContainText("Picking");
  await waitUntilLive(page);
  expect(await countRenders()).toBe(1);
});

test("a hidden tab does not render a change", async ({
  roastery,
  openDevice,
}) => {
  const { page, order } = await openOrders(roastery, openDevice);
  const countRenders = await watchRenders(getOrderRows(page));
  await openTab(page, "Customers");
  await roastery.runCommand(advanceOrder, { id: order.id });
  await roastery.addCustomer({ name: "Corner Bakery" });
  await expect(getRow(page, "Corner Bakery")).toBeVisible();
  expect(await countRenders()).toBe(0);
});

test("a tab shows what changed while it was hidden", async ({
  roastery,
  openDevice,
}) => {
  const { page, order, row } = await openOrders(roastery, openDevice);
  await openTab(page, "Customers");
  await roastery.runCommand(advanceOrder, { id: order.id });
  await roastery.addCustomer({ name: "Corner Bakery" });
  await expect(getRow(page, "Corner Bakery")).toBeVisible();
  await openTab(page, "Orders");
  await expect(row).toContainText("Picking");
});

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
