import { fireEvent, screen } from "@testing-library/react-native";
import {
  fillField,
  findButton,
  pressButton,
  swipeRow,
} from "./support/actions.js";
import { createTestPhone } from "./support/phone.js";

const ORDER_ROW = /SO-1001/;

test("a new order shows in the list as a draft with its total", async () => {
  const phone = createTestPhone();
  await phone.roastery.addCustomer({ name: "Harbour Deli" });
  await phone.roastery.addProduct({ name: "Guji Natural", unitPrice: "12.50" });
  await phone.openWorkspace();
  await pressButton("Create");
  await pressButton(/^Customer:/);
  await pressButton(/Harbour Deli/);
  await pressButton("Add a line");
  await pressButton(/Guji Natural/);
  await fillField("Quantity", "3");
  await pressButton("Save draft");
  expect(await findButton(ORDER_ROW)).toHaveTextContent(/€37\.50.*Draft/);
});

test("a draft is confirmed from its detail screen", async () => {
  const phone = createTestPhone();
  const { id } = await phone.roastery.addDraft();
  await phone.openWorkspace();
  await pressButton(ORDER_ROW);
  await pressButton("Confirm");
  await phone.expectStoredRecord("orders", id, { status: "confirmed" });
});

test("a swipe to the right advances fulfillment, and Undo reverts it", async () => {
  const phone = createTestPhone();
  const { id } = await phone.roastery.addConfirmedOrder();
  await phone.openWorkspace();
  await swipeRow(120);
  await phone.expectStoredRecord("orders", id, { fulfillment: "picking" });
  await pressButton("Undo");
  await phone.expectStoredRecord("orders", id, { fulfillment: "unfulfilled" });
});

test("a swipe on a draft says to confirm it first", async () => {
  const phone = createTestPhone();
  await phone.roastery.addDraft();
  await phone.openWorkspace();
  await swipeRow(120);
  expect(await screen.findByText("Confirm the order first")).toBeVisible();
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
