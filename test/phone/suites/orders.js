import { updateOrder } from "@drumside/domain/orders/draftCommands.js";
import { fireEvent, screen } from "@testing-library/react-native";
import {
  fillField,
  findButton,
  pressButton,
  swipeRow,
} from "../support/actions.js";
import { createTestPhone } from "../support/phone.js";
import { testScreen } from "../support/screenTests.js";

const ORDER_ROW = /SO-1001/;

testScreen("OrderDetail", "confirms a draft", async (phone) => {
  const { id } = await phone.roastery.addDraft();
  await phone.openWorkspace();
  await pressButton(ORDER_ROW);
  await pressButton("Confirm");
  await phone.expectStoredRecord("orders", id, { status: "confirmed" });
});

testScreen("Orders", "advances on a right swipe, with Undo", async (phone) => {
  const { id } = await phone.roastery.addConfirmedOrder();
  await phone.openWorkspace();
  await swipeRow(120);
  await phone.expectStoredRecord("orders", id, { fulfillment: "picking" });
  await pressButton("Undo");
  await phone.expectStoredRecord("orders", id, { fulfillment: "unfulfilled" });
});

test("a swipe to the left cancels after a confirmation", async () => {
  const phone = createTestPhone();
  const { id } = await phone.roastery.addConfirmedOrder();
  await phone.openWorkspace();
  await swipeRow(-120);
  await pressButton("Cancel");
  await pressButton("Yes, cancel it");
  await phone.expectStoredRecord("orders", id, { status: "cancelled" });
});

test("a screen reader's action advances fulfillment", async () => {
  const phone = createTestPhone();
  const { id } = await phone.roastery.addConfirmedOrder();
  await phone.openWorkspace();
  fireEvent(await findButton(ORDER_ROW), "accessibilityAction", {
    nativeEvent: { actionName: "advance" },
  });
  await phone.expectStoredRecord("orders", id, { fulfillment: "picking" });
});

/** Saves the note "Mine" over a teammate's edit, and resolves to the order's id. */
async function saveConflictingNote(phone) {
  const { id, version: baseVersion } = await phone.roastery.addDraft();
  await phone.openWorkspace();
  await phone.setOnline(false);
  await phone.roastery.runCommand(updateOrder, {
    id,
    baseVersion,
    note: "Theirs",
  });
  await pressButton(ORDER_ROW);
  await pressButton("Edit");
  await fillField("Note", "Mine");
  await pressButton("Save draft");
  await phone.setOnline(true);
  return id;
}

testScreen("OrderConflict", "reapplies the refused edit", async (phone) => {
  const id = await saveConflictingNote(phone);
  await pressButton("Reload and reapply");
  await pressButton("Reapply my version");
  await phone.expectStoredRecord("orders", id, { note: "Mine" });
});

testScreen("OrderConflict", "dismisses the toast about it", async (phone) => {
  await saveConflictingNote(phone);
  expect(await screen.findByText(/^Not saved/)).toBeVisible();
  await pressButton("Reload and reapply");
  await findButton("Reapply my version");
  expect(screen.queryByText(/^Not saved/)).toBeNull();
});

testScreen(
  "OrderConflict",
  "marks only the lines that differ",
  async (phone) => {
    const { id, version: baseVersion, lines } = await phone.roastery.addDraft();
    const { id: productId } = await phone.roastery.addProduct({
      name: "Decaf",
    });
    await phone.openWorkspace();
    await phone.setOnline(false);
    await phone.roastery.runCommand(updateOrder, {
      id,
      baseVersion,
      lines: [
        { ...lines[0], qty: 9 },
        { productId, qty: 1, unitPrice: "10" },
      ],
    });
    await pressButton(ORDER_ROW);
    await pressButton("Edit");
    await fillField("Quantity", "9");
    await pressButton("Save draft");
    await phone.setOnline(true);
    await pressButton("Reload and reapply");
    expect(await findButton(/Differs/)).toHaveTextContent(/Decaf/);
  },
);

testScreen("OrderDetail", "opens the product of a line", async (phone) => {
  const { id } = await phone.roastery.addConfirmedOrder();
  await phone.openScreen({ orderId: id });
  await pressButton(/Guji Natural/);
  expect(await screen.findByLabelText("Name")).toHaveDisplayValue(
    "Guji Natural",
  );
});

testScreen("OrderDetail", "repeats a shipped order", async (phone) => {
  const { id, customerId } = await phone.roastery.addConfirmedOrder({
    fulfillment: "shipped",
  });
  await phone.openScreen({ orderId: id });
  await pressButton("Repeat order");
  await pressButton("Save draft");
  await phone.expectStoredRecords("orders", [
    { id, status: "confirmed" },
    { customerId, status: "draft", total: "25.00" },
  ]);
});

test("a new customer takes its name from the picker's search", async () => {
  await createTestPhone().openWorkspace();
  await pressButton("Create");
  await pressButton(/^Customer:/);
  await fillField(/^Search: Name or code/, "Corner Bakery");
  await pressButton("New customer");
  expect(await screen.findByLabelText("Name")).toHaveDisplayValue(
    "Corner Bakery",
  );
});
