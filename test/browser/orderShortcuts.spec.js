import { randomUUID } from "node:crypto";
import {
  getButton,
  getInput,
  getRow,
  getVisibleText,
  pressButton,
  waitUntilLive,
} from "./support/actions.js";
import { expectStoredRecord } from "./support/backOfficeActions.js";
import { expect, test } from "./support/fixtures.js";
import {
  addLine,
  chooseCustomer,
  getPastTime,
} from "./support/orderActions.js";
import { DESK_WINDOW } from "./support/viewports.js";

async function enterOrder({ roastery, openDevice }, quantity) {
  const customer = await roastery.addCustomer();
  const product = await roastery.addProduct({ unitPrice: "12.50" });
  const page = await openDevice();
  await pressButton(page, "New order");
  await chooseCustomer(page, customer.name);
  await addLine(page, product.name, quantity);
  return page;
}

test("the stepper continues from a typed quantity", async ({
  roastery,
  openDevice,
}) => {
  const page = await enterOrder({ roastery, openDevice }, 3);
  await pressButton(page, "One more");
  await expect(getInput(page, "Quantity")).toHaveValue("4");
  await pressButton(page, "Save draft");
  await expectStoredRecord(roastery, "orders", { total: "50.00" });
});

test("a new draft can be confirmed from its toast", async ({
  roastery,
  openDevice,
}) => {
  const page = await enterOrder({ roastery, openDevice }, 1);
  await pressButton(page, "Save draft");
  await expect(getRow(page, "SO-1001")).toBeVisible();
  await pressButton(page, "Confirm order");
  await expectStoredRecord(roastery, "orders", { status: "confirmed" });
});

test("at desk width an order advances by the button on its card", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addConfirmedOrder();
  const page = await openDevice(roastery.admin, DESK_WINDOW);
  await pressButton(page, "Mark as picking");
  await expect(getRow(page, "SO-1001")).toContainText("Picking");
});

test("a double click on Confirm spares the draft that moves up under the pointer", async ({
  roastery,
  openLink,
}) => {
  await roastery.addDraft();
  await roastery.addDraft();
  const page = await openLink("/app/orders?status=draft", DESK_WINDOW);
  await getButton(page, "Confirm").first().dblclick({ delay: 60 });
  await waitUntilLive(page);
  await expect(getRow(page, "SO-")).toHaveText([/SO-1001/]);
});

test("a link opens an order that is too old to be cached", async ({
  roastery,
  openDevice,
}) => {
  const order = await roastery.addConfirmedOrder({
    at: getPastTime(200),
    fulfillment: "delivered",
  });
  const page = await openDevice();
  await expect(getVisibleText(page, "No recent orders")).toBeVisible();
  await page.goto(`/app/orders/${order.id}`);
  await expect(page.getByRole("heading", { name: "SO-1001" })).toBeVisible();
});

test("a link to an unknown order says so", async ({ openLink }) => {
  const page = await openLink(`/app/orders/${randomUUID()}`);
  await expect(getVisibleText(page, "No such order")).toBeVisible();
});
