import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { HISTORY_PAGE_SIZE } from "@drumside/domain/records/historyPages.js";
import { screen, waitFor } from "@testing-library/react-native";
import {
  expectNoText,
  expectRows,
  expectText,
  findButton,
  pressButton,
  pressRadio,
} from "../support/actions.js";
import { getPastTime } from "../support/orderActions.js";
import { testScreen } from "../support/screenTests.js";

/** Resolves to a customer with `orderCount` orders past the cache. */
async function addCustomerWithOldOrders(roastery, orderCount) {
  const customer = await roastery.addCustomer();
  const at = getPastTime(200);
  for (let index = 0; index < orderCount; index += 1) {
    const { id } = await roastery.addDraft({
      customerId: customer.id,
      lines: [],
      at,
    });
    await roastery.runCommand(cancelOrder, { id, at });
  }
  return customer;
}

const expectOrderCount = (orderCount) =>
  waitFor(() =>
    expect(screen.getAllByText(/^SO-\d+$/)).toHaveLength(orderCount),
  );

testScreen(
  "CustomerDetail",
  "marks its orders as partial until it reconnects",
  async (phone) => {
    const { id } = await addCustomerWithOldOrders(phone.roastery, 1);
    await phone.openWorkspace();
    await phone.setOnline(false);
    await phone.openLink(`drumside://app/customers/${id}`);
    await expectText(/may be partial: orders/);
    await phone.setOnline(true);
    await expectOrderCount(1);
    await expectNoText(/may be partial/);
  },
);

testScreen("CustomerDetail", "pages in older orders", async (phone) => {
  const { id } = await addCustomerWithOldOrders(
    phone.roastery,
    HISTORY_PAGE_SIZE + 1,
  );
  await phone.openScreen({ customerId: id });
  await expectOrderCount(HISTORY_PAGE_SIZE);
  await pressButton("Show older");
  await expectOrderCount(HISTORY_PAGE_SIZE + 1);
  await expectNoText("Show older");
});

testScreen(
  "CustomerDetail",
  "starts an order for its customer",
  async (phone) => {
    const { id, name } = await phone.roastery.addCustomer();
    await phone.openScreen({ customerId: id });
    await pressButton("New order");
    expect(await findButton(`Customer: ${name}`)).toBeVisible();
  },
);

testScreen(
  "Customers",
  "lists who is late against their own rhythm",
  async (phone) => {
    const orderAgesByName = {
      "Weekly Café": [30, 23, 16],
      "Monthly Hotel": [76, 46, 16],
      "Seasonal Kiosk": [160, 130, 100],
    };
    for (const [name, ages] of Object.entries(orderAgesByName)) {
      const { id: customerId } = await phone.roastery.addCustomer({ name });
      for (const age of ages) {
        await phone.roastery.addConfirmedOrder({
          customerId,
          at: getPastTime(age),
          fulfillment: "delivered",
        });
      }
    }
    await phone.openScreen();
    await pressRadio("Late to order");
    await expectRows(/CUST-/, [
      /Weekly Café.*Usually every 7 days, last 16 days ago/,
      /Seasonal Kiosk.*Usually every 30 days, last 100 days ago/,
    ]);
  },
);
