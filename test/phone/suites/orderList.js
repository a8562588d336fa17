import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import {
  expectRows,
  expectText,
  fillField,
  findButton,
  findHeading,
  pressButton,
  pressRadio,
  swipeRow,
} from "../support/actions.js";
import { getPastTime } from "../support/orderActions.js";
import { testScreen } from "../support/screenTests.js";

const ORDER_ROW = /^SO-\d+$/;

testScreen("Orders", "counts and filters by status", async (phone) => {
  await phone.roastery.addDraft();
  await phone.roastery.addConfirmedOrder();
  await phone.openScreen();
  expect(await screen.findByRole("radio", { name: "Draft" })).toHaveTextContent(
    "Draft1",
  );
  await pressRadio("Draft");
  await expectRows(ORDER_ROW, [/SO-1001/]);
});

testScreen("Orders", "finds a customer without the accents", async (phone) => {
  const { id: customerId } = await phone.roastery.addCustomer({
    name: "Café Ölmühle",
  });
  await phone.roastery.addDraft({ customerId });
  await phone.roastery.addDraft();
  await phone.openScreen();
  await fillField(/^Search:/, "cafe olmuhle");
  await expectRows(ORDER_ROW, [/SO-1001/]);
});

testScreen("Orders", "answers a swipe on a delivered order", async (phone) => {
  await phone.roastery.addConfirmedOrder({ fulfillment: "delivered" });
  await phone.openScreen();
  await swipeRow(120);
  await expectText("Already delivered");
});

testScreen("Orders", "drops an unsent swipe on Undo", async (phone) => {
  const order = await phone.roastery.addConfirmedOrder();
  await phone.openScreen();
  await phone.setOnline(false);
  await expectText(/Offline\. Last synced/);
  await swipeRow(120);
  await pressButton("Undo");
  await expectRows(ORDER_ROW, [/Unfulfilled/]);
  await phone.setOnline(true);
  await findButton("Sync status: Live");
  await phone.expectStoredRecord("orders", order.id, order);
});

testScreen("OrderDetail", "opens an order past the cache", async (phone) => {
  const { id, number } = await phone.roastery.addConfirmedOrder({
    at: getPastTime(200),
    fulfillment: "delivered",
  });
  await phone.openWorkspace();
  await expectText("No recent orders");
  await phone.openLink(`drumside://app/orders/${id}`);
  expect(await findHeading(number)).toBeVisible();
});

testScreen("OrderDetail", "says that an order is unknown", async (phone) => {
  await phone.openScreen({ orderId: randomUUID() });
  await expectText("No such order");
});
