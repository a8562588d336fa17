import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { createUser } from "@drumside/domain/team/user.js";
import { screen } from "@testing-library/react-native";
import {
  expectRows,
  expectText,
  findButton,
  fireAndSettle,
  pressButton,
} from "../support/actions.js";
import { expectFulfillments } from "../support/orderActions.js";
import { testScreen } from "../support/screenTests.js";

const listShownNumbers = () =>
  screen.getAllByText(/^SO-\d+$/).map(({ props }) => props.children);

async function selectAllOrders(phone) {
  await phone.openScreen();
  await pressButton("Select orders");
  await pressButton("Select all open orders");
}

testScreen(
  "Orders",
  "lists open orders above delivered ones",
  async (phone) => {
    await phone.roastery.addConfirmedOrder();
    await phone.roastery.addConfirmedOrder({ fulfillment: "delivered" });
    await phone.openScreen();
    expect(listShownNumbers()).toEqual(["SO-1001", "SO-1002"]);
  },
);

testScreen("Orders", "shows the orders behind a figure", async (phone) => {
  await phone.roastery.addConfirmedOrder();
  await phone.roastery.addConfirmedOrder({ fulfillment: "shipped" });
  await phone.openScreen();
  await expectRows("To pack", [/^1/]);
  await pressButton("To pack");
  expect(listShownNumbers()).toEqual(["SO-1001"]);
});

testScreen("Orders", "moves only the selected orders on", async (phone) => {
  await phone.roastery.addConfirmedOrder();
  await phone.roastery.addConfirmedOrder();
  await phone.openScreen();
  await pressButton("Select orders");
  const checkbox = await screen.findByRole("checkbox", { name: /SO-1002/ });
  await fireAndSettle(checkbox, "press");
  await pressButton("Mark 1 as picking");
  await expectFulfillments(phone, ["unfulfilled", "picking"]);
});

testScreen("Orders", "undoes a step of several orders", async (phone) => {
  await phone.roastery.addConfirmedOrder({ fulfillment: "packed" });
  await phone.roastery.addConfirmedOrder({ fulfillment: "packed" });
  await selectAllOrders(phone);
  await pressButton("Mark 2 as shipped");
  await expectFulfillments(phone, ["shipped", "shipped"]);
  await pressButton("Undo");
  await expectFulfillments(phone, ["packed", "packed"]);
});

testScreen("Orders", "leaves an empty draft unconfirmed", async (phone) => {
  await phone.roastery.addDraft();
  await phone.roastery.addDraft({ lines: [] });
  await selectAllOrders(phone);
  await pressButton("Confirm 2");
  await pressButton("Go on with 1 order");
  await phone.expectStoredRecords("orders", [
    { status: "confirmed" },
    { status: "draft" },
  ]);
});

testScreen("NeedsALook", "lists late orders and low lots", async (phone) => {
  await phone.roastery.addConfirmedOrder({ dueDate: "2026-01-05" });
  await phone.roastery.addLot({ code: "ETH-0142", onHandKg: "1" });
  await phone.openScreen();
  expect(await findButton(/SO-1001 · Due Mon 5 Jan/)).toBeOnTheScreen();
  expect(await findButton(/ETH-0142/)).toBeOnTheScreen();
});

/** Resolves to a lot of 100 kg into which two people logged 60 kg, with that question open. */
async function openRepeatedReceipt(phone) {
  const { addLot, runCommand, saveRecord } = phone.roastery;
  const lot = await addLot({ code: "ETH-0142", onHandKg: "100" });
  const teammate = await saveRecord(createUser, {
    email: "tom@roastery.test",
    name: "Tom",
    role: "sales",
  });
  const fields = { lotId: lot.id, deltaKg: "60", reason: "receipt" };
  await runCommand(adjustStock, fields);
  await runCommand(adjustStock, fields, teammate);
  await phone.openScreen();
  await pressButton(/ETH-0142/);
  return lot;
}

testScreen("NeedsALook", "keeps both of two equal receipts", async (phone) => {
  await openRepeatedReceipt(phone);
  await pressButton("Both are right");
  await expectText("Nothing needs a look");
});

testScreen("NeedsALook", "voids one of two equal receipts", async (phone) => {
  const { id } = await openRepeatedReceipt(phone);
  await pressButton("Void the receipt of Tom");
  await phone.expectStoredRecord("lots", id, { onHandKg: "160.000" });
});
