import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { act, fireEvent, screen } from "@testing-library/react-native";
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

test("a swipe on a cancelled order says to confirm it first", async () => {
  const phone = createTestPhone();
  const { id } = await phone.roastery.addConfirmedOrder();
  await phone.openWorkspace();
  await act(() => phone.roastery.runCommand(cancelOrder, { id }));
  await swipeRow(120);
  expect(await screen.findByText("Confirm the order first")).toBeVisible();
});

testScreen("Orders", "leaves its error toast behind", async (phone) => {
  await phone.roastery.addDraft();
  await phone.openScreen();
  await swipeRow(120);
  await screen.findByText("Confirm the order first");
  await pressButton("More");
  expect(screen.queryByText("Confirm the order first")).toBeNull();
});
