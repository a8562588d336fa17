import { logInteraction } from "@drumside/domain/customers/logInteraction.js";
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

async function openLoggedCall(phone) {
  const { id: customerId } = await phone.roastery.addCustomer();
  await phone.roastery.runCommand(logInteraction, {
    customerId,
    type: "call",
    note: "Wants decof",
    occurredAt: "2026-01-15T09:00:00Z",
  });
  await phone.openScreen({ customerId });
  await pressButton(/^Correct call/);
}

testScreen(
  "CustomerDetail",
  "corrects a note and keeps its time",
  async (phone) => {
    await openLoggedCall(phone);
    await fillField("Note", "Wants decaf");
    await pressButton("Save interaction");
    await phone.expectStoredRecords("interactions", [
      { note: "Wants decaf", occurredAt: "2026-01-15T09:00:00.000Z" },
    ]);
  },
);

testScreen("CustomerDetail", "removes an interaction", async (phone) => {
  await openLoggedCall(phone);
  await pressButton("Remove interaction");
  await pressButton("Remove");
  await phone.expectStoredRecords("interactions", []);
});

testScreen(
  "CustomerEditor",
  "warns of a name that is in use",
  async (phone) => {
    await phone.roastery.addCustomer({ name: "Café Ölmühle", code: "OEL" });
    await phone.openScreen();
    await fillField("Name", "cafe olmuhle");
    expect(
      await screen.findByText(/already have a customer Café Ölmühle \(OEL\)/),
    ).toBeVisible();
  },
);

testScreen("CustomerEditor", "merges a duplicate", async (phone) => {
  const kept = await phone.roastery.addCustomer({ code: "KEPT" });
  const { id, customerId } = await phone.roastery.addDraft();
  await phone.openScreen({ customerId });
  await pressButton("Merge with a duplicate");
  await pressButton(/KEPT/);
  await pressButton("Merge customers");
  await phone.expectStoredRecord("orders", id, { customerId: kept.id });
  expect(await screen.findByText(/which this code now opens/)).toBeVisible();
});

testScreen(
  "ProductEditor",
  "warns of a name only in the same pack size",
  async (phone) => {
    await phone.roastery.addProduct({ name: "Guji", unit: "bag1kg" });
    await phone.openScreen();
    await fillField("Name", "GUJI");
    expect(screen.queryByText(/already have a product/)).toBeNull();
    await selectOption("Pack size", "1 kg bag");
    expect(
      await screen.findByText(/already have a product Guji/),
    ).toBeVisible();
  },
);
