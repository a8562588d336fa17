import { logInteraction } from "@drumside/domain/customers/logInteraction.js";
import { screen } from "@testing-library/react-native";
import {
  fillField,
  findHeading,
  pressButton,
  selectOption,
} from "../support/actions.js";
import { testScreen } from "../support/screenTests.js";

testScreen("Customers", "opens a customer", async (phone) => {
  const { name } = await phone.roastery.addCustomer({ phone: "01 555 0100" });
  await phone.openScreen();
  await pressButton(name);
  expect(await findHeading(name)).toBeVisible();
});

testScreen(
  "CustomerDetail",
  "fetches interactions older than 90 days",
  async (phone) => {
    const { id: customerId } = await phone.roastery.addCustomer();
    const at = "2025-01-15T09:00:00.000Z";
    await phone.roastery.runCommand(logInteraction, {
      customerId,
      type: "visit",
      note: "Tasted the Kenya",
      occurredAt: at,
      at,
    });
    await phone.openScreen({ customerId });
    expect(await screen.findByText("Tasted the Kenya")).toBeVisible();
  },
);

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
