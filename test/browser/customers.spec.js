import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { HISTORY_PAGE_SIZE } from "@drumside/domain/records/historyPages.js";
import {
  getButton,
  getInput,
  getRow,
  getVisibleText,
  openTab,
  pressButton,
  setOffline,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { getPastTime, openCustomer } from "./support/orderActions.js";

const getTimelineEntries = (page) =>
  page.getByRole("list", { name: "Interactions" }).getByRole("listitem");

test("Check 10: Log an interaction", async ({ roastery, openDevice }) => {
  const customer = await roastery.addCustomer();
  const page = await openDevice();
  await openCustomer(page, customer);
  await expect(getVisibleText(page, "No interactions yet")).toBeVisible();

  await pressButton(page, "Log interaction");
  await page.getByRole("combobox", { name: "Type" }).selectOption("Call");
  await getInput(page, "Note").fill("Wants decaf");
  await pressButton(page, "Save interaction");

  await expect(getTimelineEntries(page)).toHaveText([
    /Call.*Today.*Wants decaf/,
  ]);
  await expect
    .poll(() => roastery.listRecords("interactions"))
    .toMatchObject([
      { customerId: customer.id, type: "call", note: "Wants decaf" },
    ]);
});

test("A date picked offline in UTC−3 is the same day on a device in UTC+13", async ({
  roastery,
  openDevice,
}) => {
  const customer = await roastery.addCustomer();
  const author = await openDevice(roastery.admin, {
    timezoneId: "America/Sao_Paulo",
  });
  const reader = await openDevice(await roastery.addUser("sales"), {
    timezoneId: "Pacific/Tongatapu",
  });
  await openCustomer(reader, customer);
  await setOffline(author, true);
  await openCustomer(author, customer);

  await pressButton(author, "Log interaction");
  await getInput(author, "Note").fill("Wants decaf");
  await author.getByLabel("Date", { exact: true }).fill("2024-03-09");
  await pressButton(author, "Save interaction");
  await expect(getTimelineEntries(author)).toHaveText([
    /\D9 Mar 2024.*Waiting to sync/,
  ]);
  await setOffline(author, false);

  await expect(getTimelineEntries(reader)).toHaveText([/\D9 Mar 2024/]);
});

test("Old orders are marked as missing offline, and page in after a reconnect", async ({
  roastery,
  openDevice,
}) => {
  const customer = await roastery.addCustomer();
  const at = getPastTime(200);
  for (let index = 0; index <= HISTORY_PAGE_SIZE; index += 1) {
    const { id } = await roastery.addDraft({
      customerId: customer.id,
      lines: [],
      at,
    });
    await roastery.runCommand(cancelOrder, { id, at });
  }
  const page = await openDevice();
  await setOffline(page, true);
  await openCustomer(page, customer);
  await expect(getVisibleText(page, "may be partial")).toBeVisible();

  await setOffline(page, false);
  await expect(getRow(page, "SO-")).toHaveCount(HISTORY_PAGE_SIZE);
  await pressButton(page, "Show older");

  await expect(getRow(page, "SO-")).toHaveCount(HISTORY_PAGE_SIZE + 1);
  await expect(getButton(page, "Show older")).toBeHidden();
  await expect(getVisibleText(page, "may be partial")).toBeHidden();
});

test("A customer's code leads to a new order for that customer", async ({
  roastery,
  openDevice,
}) => {
  const customer = await roastery.addCustomer();
  const page = await openDevice();
  await openTab(page, "Scan");
  await getInput(page, "Code").fill(`rc:cust:${customer.code}`);
  await getInput(page, "Code").press("Enter");

  await pressButton(page, "New order");

  await expect(getButton(page, `Customer: ${customer.name}`)).toBeVisible();
});

test("Customers are filtered to those late against their own rhythm", async ({
  roastery,
  openDevice,
}) => {
  const orderAgesByName = {
    "Weekly Café": [30, 23, 16],
    "Monthly Hotel": [76, 46, 16],
    "Seasonal Kiosk": [160, 130, 100],
  };
  for (const [name, ages] of Object.entries(orderAgesByName)) {
    const { id: customerId } = await roastery.addCustomer({ name });
    for (const age of ages) {
      await roastery.addConfirmedOrder({
        customerId,
        at: getPastTime(age),
        fulfillment: "delivered",
      });
    }
  }
  const page = await openDevice();
  await openTab(page, "Customers");

  await page.getByRole("radio", { name: "Late to order" }).click();

  await expect(getRow(page, "CUST-")).toHaveText([
    /Weekly Café.*Usually every 7 days, last 16 days ago/,
    /Seasonal Kiosk.*Usually every 30 days, last 100 days ago/,
  ]);
});
