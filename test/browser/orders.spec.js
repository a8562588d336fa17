import {
  getButton,
  getInput,
  getRow,
  getSheet,
  getVisibleText,
  pressButton,
  setOffline,
  swipeRow,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { addLine, chooseCustomer } from "./support/orderActions.js";
import { DESK_WINDOW } from "./support/viewports.js";

const getOrderRow = (page) => getRow(page, "SO-1001");

async function editQuantity(page, quantity) {
  await getOrderRow(page).click();
  await pressButton(page, "Edit");
  await getInput(page, "Quantity").fill(quantity);
}

function expectStoredOrder(roastery, { id }, expectedFields) {
  return expect
    .poll(() => roastery.getRecord("orders", id))
    .toMatchObject(expectedFields);
}

test("Check 1: Create an order", async ({ roastery, openDevice }) => {
  await roastery.addCustomer({ name: "Café Ölmühle" });
  await roastery.addProduct({ name: "Guji Natural", unitPrice: "12.50" });
  await roastery.addProduct({ name: "House Espresso", unitPrice: "40.00" });
  const page = await openDevice();
  await expect(getVisibleText(page, "No orders yet")).toBeVisible();

  await pressButton(page, "Create");
  await chooseCustomer(page, "Café Ölmühle");
  await addLine(page, "Guji Natural", 3);
  await addLine(page, "House Espresso", 1);
  await pressButton(page, "Save draft");

  await expect(getOrderRow(page)).toContainText("€77.50");
  await expect(getOrderRow(page)).toContainText("Draft");
});

test("Check 2: Confirm an empty draft", async ({ roastery, openDevice }) => {
  const order = await roastery.addDraft({ lines: [] });
  const page = await openDevice();
  await getOrderRow(page).click();
  await pressButton(page, "Confirm");
  await expect(page.getByRole("alert")).toContainText(
    "needs at least one line",
  );
  await expectStoredOrder(roastery, order, { status: "draft" });
});

test("Check 3: Advance fulfillment", async ({ roastery, openDevice }) => {
  await roastery.addConfirmedOrder();
  const page = await openDevice();
  const secondPage = await openDevice(await roastery.addUser("sales"));
  await swipeRow(getOrderRow(page), "right");
  await expect(getOrderRow(page)).toContainText("Picking");
  await expect(getOrderRow(secondPage)).toContainText("Picking", {
    timeout: 5000,
  });
});

test("Check 4: Swipe on a draft", async ({ roastery, openDevice }) => {
  const order = await roastery.addDraft();
  const page = await openDevice();
  await swipeRow(getOrderRow(page), "right");
  await expect(page.getByRole("alert")).toHaveText("Confirm the order first");
  await expectStoredOrder(roastery, order, order);
});

test("Check 5: Cancel without permission", async ({ roastery, openDevice }) => {
  await roastery.addConfirmedOrder();
  const page = await openDevice(await roastery.addUser("warehouse"));
  await swipeRow(getOrderRow(page), "left");
  await expect(getButton(page, "Cancel")).toBeHidden();
  await getOrderRow(page).click();
  await expect(getButton(page, "Mark as picking")).toBeVisible();
  await expect(getButton(page, "Cancel order")).toBeHidden();
});

test("Check 11: Edit conflict", async ({ roastery, openDevice }) => {
  const order = await roastery.addDraft();
  const page = await openDevice();
  const secondPage = await openDevice(await roastery.addUser("sales"));
  await editQuantity(page, "5");
  await editQuantity(secondPage, "9");
  await setOffline(secondPage, true);

  await pressButton(page, "Save draft");
  await expectStoredOrder(roastery, order, { total: "62.50" });
  await pressButton(secondPage, "Save draft");
  const conflictResponse = secondPage.waitForResponse(`**/orders/${order.id}`);
  await setOffline(secondPage, false);

  expect((await conflictResponse).status()).toBe(409);
  await expect(getButton(secondPage, "Reload and reapply")).toBeVisible();
});

test("a swipe to the left offers Cancel, behind a confirmation", async ({
  roastery,
  openDevice,
}) => {
  const order = await roastery.addConfirmedOrder();
  const page = await openDevice();
  await swipeRow(getOrderRow(page), "left");
  await pressButton(page, "Cancel");
  await pressButton(getSheet(page), "Yes, cancel it");
  await expectStoredOrder(roastery, order, { status: "cancelled" });
});

test("at desk width an order advances by the button on its card", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addConfirmedOrder();
  const page = await openDevice(roastery.admin, DESK_WINDOW);
  await pressButton(page, "Mark as picking");
  await expect(getOrderRow(page)).toContainText("Picking");
});

test("a double tap on Confirm does not also advance the order", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addDraft();
  const page = await openDevice();
  await getOrderRow(page).click();
  await getButton(page, "Confirm").dblclick();
  await pressButton(page, "Back");
  await expect(getOrderRow(page)).toContainText(/Confirmed.*Unfulfilled/);
});
