import { screen } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import {
  fillField,
  findButton,
  findHeading,
  pressButton,
  pressRadio,
  selectOption,
} from "../support/actions.js";
import { testScreen } from "../support/screenTests.js";

testScreen("Customers", "opens a customer", async (phone) => {
  const { name } = await phone.roastery.addCustomer({ phone: "01 555 0100" });
  await phone.openScreen();
  await pressButton(name);
  expect(await findHeading(name)).toBeVisible();
});

testScreen("Customers", "lists who is late to order", async (phone) => {
  const { id: customerId, name } = await phone.roastery.addCustomer();
  await phone.roastery.addCustomer({ name: "Dock Café" });
  for (const daysAgo of [44, 37, 30]) {
    const at = subDays(new Date(), daysAgo).toISOString();
    await phone.roastery.addConfirmedOrder({ customerId, at });
  }
  await phone.openScreen();
  await pressRadio("Late to order");
  expect(await findButton(name)).toBeVisible();
  expect(screen.queryByText("Dock Café")).toBeNull();
});

testScreen("CustomerDetail", "logs an interaction", async (phone) => {
  const { id: customerId } = await phone.roastery.addCustomer();
  await phone.openScreen({ customerId });
  await pressButton("Log interaction");
  await selectOption("Type", "Visit");
  await fillField("Note", "Dialled in the grinder");
  await pressButton("Save interaction");
  await phone.expectStoredRecords("interactions", [
    { customerId, type: "visit", note: "Dialled in the grinder" },
  ]);
  expect(await screen.findByText("1 entry")).toBeVisible();
});

testScreen("CustomerDetail", "saves a customer's price", async (phone) => {
  const { id: customerId } = await phone.roastery.addCustomer();
  const { id: productId, sku } = await phone.roastery.addProduct();
  await phone.openScreen({ customerId });
  await pressButton("Add a price");
  await pressButton(sku);
  await fillField("Customer price", "11");
  await pressButton("Save price");
  await phone.expectStoredRecords("customerPrices", [
    { customerId, productId, unitPrice: "11.00" },
  ]);
});

testScreen("CustomerDetail", "repeats the last order", async (phone) => {
  const { customerId, total } = await phone.roastery.addConfirmedOrder();
  await phone.openScreen({ customerId });
  await pressButton("Repeat last order");
  await pressButton("Save draft");
  await phone.expectStoredRecords("orders", [
    { status: "confirmed" },
    { status: "draft", customerId, total },
  ]);
});
