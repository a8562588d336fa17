import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import {
  getButton,
  getSheet,
  getVisibleText,
  pressButton,
  setOffline,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const PACK_PATH = "/app/roast-day?section=pack";

async function addOrders(roastery, fulfillments) {
  const orders = [];
  for (const fulfillment of fulfillments) {
    orders.push(await roastery.addConfirmedOrder({ fulfillment }));
  }
  return orders;
}

async function listFulfillments(roastery) {
  const orders = await roastery.listRecords("orders");
  return orders.map(({ fulfillment }) => fulfillment).sort();
}

test("all packed orders ship in one step, also offline", async ({
  roastery,
  openLink,
}) => {
  await addOrders(roastery, ["picking", "packed", "packed"]);
  const page = await openLink(PACK_PATH);
  await pressButton(page, "Ship 2 packed orders");
  await setOffline(page, true);
  await pressButton(getSheet(page), "Mark them as shipped");
  await expect(getVisibleText(page, "Shipped 2 orders")).toBeVisible();

  await setOffline(page, false);

  await expect
    .poll(() => listFulfillments(roastery))
    .toEqual(["picking", "shipped", "shipped"]);
});

test("shipping all leaves out orders that are packed or cancelled while its prompt is open", async ({
  roastery,
  openLink,
}) => {
  const [{ id }] = await addOrders(roastery, ["packed", "packed"]);
  const page = await openLink(PACK_PATH);
  await pressButton(page, "Ship 2 packed orders");
  await roastery.runCommand(cancelOrder, { id });
  await addOrders(roastery, ["packed", "packed"]);
  await expect(page.getByText("Ship 3 packed orders")).toBeAttached();

  await pressButton(getSheet(page), "Mark them as shipped");

  await expect
    .poll(() => listFulfillments(roastery))
    .toEqual(["packed", "packed", "packed", "shipped"]);
});

test("the Packed filter does not offer to ship a cancelled order", async ({
  roastery,
  openLink,
}) => {
  const [{ id }] = await addOrders(roastery, ["packed", "packed", "packed"]);
  await roastery.runCommand(cancelOrder, { id });
  const page = await openLink("/app/orders?only=packed");
  await expect(getButton(page, "Ship 2 packed orders")).toBeVisible();
});
