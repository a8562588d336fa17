import { setCustomerPrice } from "@drumside/domain/customers/priceCommands.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import {
  getInput,
  getRow,
  getSheet,
  getVisibleText,
  pressButton,
  setOffline,
} from "./support/actions.js";
import { expectStoredRecord } from "./support/backOfficeActions.js";
import { expect, test } from "./support/fixtures.js";
import {
  chooseCustomer,
  getPastTime,
  openCustomer,
} from "./support/orderActions.js";

const getPastDate = (daysAgo) => getPastTime(daysAgo).slice(0, 10);

/** Resolves to a handle of `{count}`, the presses that the page has received. */
function startTapCounter(page) {
  return page.evaluateHandle(() => {
    const counter = { count: 0 };
    globalThis.addEventListener("pointerdown", () => counter.count++, true);
    return counter;
  });
}

test("a repeat at today's prices is saved within 4 taps of the Orders tab", async ({
  roastery,
  openDevice,
}) => {
  const { customerId, lines } = await roastery.addConfirmedOrder({
    at: getPastTime(7),
    dueDate: getPastDate(4),
  });
  const [{ productId }] = lines;
  await roastery.runCommand(setCustomerPrice, {
    customerId,
    productId,
    unitPrice: "11",
  });
  const page = await openDevice();
  const tapCounter = await startTapCounter(page);

  await pressButton(page, "New order");
  await pressButton(page, "Repeat last order");
  await getRow(getSheet(page), "Harbour Deli").click();
  await pressButton(page, "Save draft");

  await expectStoredRecord(roastery, "orders", {
    customerId,
    status: "draft",
    total: "22.00",
    dueDate: getPastDate(-3),
  });
  expect(await tapCounter.jsonValue()).toEqual({ count: 4 });
});

test("a repeat names the archived product that it leaves out", async ({
  roastery,
  openDevice,
}) => {
  const customer = await roastery.addCustomer();
  const products = [
    await roastery.addProduct({ name: "Winter Blend" }),
    await roastery.addProduct(),
  ];
  await roastery.addConfirmedOrder({
    customerId: customer.id,
    lines: products.map(({ id }) => ({
      productId: id,
      qty: 2,
      unitPrice: "9",
    })),
  });
  await roastery.runCommand(updateProduct, {
    id: products[0].id,
    isArchived: true,
  });
  const page = await openDevice();
  await openCustomer(page, customer);

  await pressButton(page, "Repeat last order");
  await expect(
    getVisibleText(page, /Winter Blend.* is archived/),
  ).toBeVisible();
  await pressButton(page, "Save draft");

  await expectStoredRecord(roastery, "orders", {
    status: "draft",
    total: "25.00",
  });
});

test("a last order past the cache is repeated once there is a connection", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addConfirmedOrder({
    at: getPastTime(200),
    fulfillment: "delivered",
  });
  const page = await openDevice();
  await setOffline(page, true);
  await pressButton(page, "New order");
  await chooseCustomer(page, "Harbour Deli");

  await pressButton(page, "Repeat last order");
  await expect(getVisibleText(page, "90 days need a connection")).toBeVisible();
  await setOffline(page, false);
  await expect(getVisibleText(page, "Last synced")).toBeHidden();
  await pressButton(page, "Repeat last order");

  await expect(getInput(page, "Quantity")).toHaveValue("2");
});
