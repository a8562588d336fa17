import { deliverOrder } from "@drumside/domain/delivery/commands.js";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import {
  fillField,
  findButton,
  fireAndSettle,
  pressButton,
  pressRadio,
} from "../support/actions.js";
import { testScreen } from "../support/screenTests.js";

async function addStop({ roastery }, fulfillment, customerFields) {
  const { id: customerId } = await roastery.addCustomer({
    round: "North",
    ...customerFields,
  });
  return roastery.addConfirmedOrder({ customerId, fulfillment });
}

/** Draws from (10, 20) to (110, 60) on a pad that is half the size of the box. */
async function drawStroke() {
  const pad = await screen.findByLabelText("Signature pad, empty");
  const fireTouch = (eventName, nativeEvent) =>
    fireAndSettle(pad, eventName, { nativeEvent });
  await fireTouch("layout", { layout: { width: 300 } });
  await fireTouch("responderGrant", {
    pageX: 28,
    pageY: 420,
    locationX: 10,
    locationY: 20,
  });
  await fireTouch("responderMove", { pageX: 128, pageY: 460 });
  await fireTouch("responderRelease", {});
}

testScreen("Round", "loads every packed order of the round", async (phone) => {
  await addStop(phone, "packed");
  await addStop(phone, "packed");
  await addStop(phone, "packed", { round: "South" });
  await phone.openScreen();
  await pressButton("Load 2 orders");
  await phone.expectStoredRecords(
    "orders",
    ["shipped", "shipped", "packed"].map((fulfillment) => ({ fulfillment })),
  );
});

testScreen("Round", "signs for a stop offline in 3 touches", async (phone) => {
  const { id, customerId } = await addStop(phone, "shipped");
  await phone.roastery.runCommand(deliverOrder, { id, recipientName: "Kim" });
  const order = await phone.roastery.addConfirmedOrder({
    customerId,
    fulfillment: "shipped",
  });
  await phone.openScreen();
  await phone.setOnline(false);
  await pressButton("Delivered");
  await drawStroke();
  await pressButton("Save delivery");
  await phone.setOnline(true);
  await phone.expectStoredRecord("orders", order.id, {
    fulfillment: "delivered",
    deliveryAttempts: [{ recipientName: "Kim", signature: "M20 40L220 120" }],
  });
});

testScreen("Round", "asks for the recipient's name", async (phone) => {
  await addStop(phone, "shipped");
  await phone.openScreen();
  await pressButton("Delivered");
  await pressButton("Save without a signature");
  expect(await screen.findByText("The name is required")).toBeOnTheScreen();
});

testScreen("Round", "undoes a delivery at the wrong door", async (phone) => {
  await addStop(phone, "shipped");
  await phone.openScreen();
  await pressButton("Delivered");
  await fillField("Received by", "Kim");
  await pressButton("Save without a signature");
  await pressButton("Undo");
  expect(await findButton("Couldn't deliver")).toBeOnTheScreen();
});

testScreen("Round", "takes an order back with a reason", async (phone) => {
  const order = await addStop(phone, "shipped");
  await phone.openScreen();
  await pressButton("Couldn't deliver");
  await pressRadio("Closed");
  await pressButton("Take it back");
  await phone.expectStoredRecord("orders", order.id, {
    fulfillment: "packed",
    deliveryAttempts: [{ reason: "Closed" }],
  });
});

testScreen("Round", "opens the address in the maps app", async (phone) => {
  await addStop(phone, "shipped", { address: "Quay 1 & 2\nHamburg" });
  await phone.openScreen();
  await pressButton("Directions to Harbour Deli");
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringMatching(/=Quay%201%20%26%202%2C%20Hamburg$/),
  );
});

testScreen("RoundOrder", "moves a stop earlier", async (phone) => {
  await addStop(phone, "packed", { stopNumber: 1 });
  await addStop(phone, "packed", { name: "Kiosk", stopNumber: 2 });
  await phone.openScreen({ round: "north" });
  await pressButton("Move Kiosk earlier");
  await phone.expectStoredRecords("customers", [
    { stopNumber: 2 },
    { stopNumber: 1 },
  ]);
});

testScreen("CustomerDetail", "puts the customer on a round", async (phone) => {
  const { id: customerId } = await phone.roastery.addCustomer();
  await phone.openScreen({ customerId });
  await pressButton(/Put on a round/);
  await fillField("Round", "North");
  await fillField("Stop number", "3");
  await pressButton("Save round");
  await phone.expectStoredRecord("customers", customerId, {
    round: "North",
    stopNumber: 3,
  });
});

testScreen("OrderDetail", "shows the signature", async (phone) => {
  const { id } = await addStop(phone, "shipped");
  await phone.roastery.runCommand(deliverOrder, {
    id,
    recipientName: "Kim",
    signature: "M20 40L220 120",
  });
  await phone.openScreen({ orderId: id });
  expect(await screen.findByLabelText("Signature of Kim")).toBeOnTheScreen();
});

testScreen("Round", "puts a first customer on a round", async (phone) => {
  const { id } = await phone.roastery.addCustomer();
  await phone.openScreen();
  await pressButton("Put a customer on a round");
  await pressButton(/^Harbour Deli/);
  await fillField("Round", "North");
  await pressButton("Save round");
  await phone.expectStoredRecord("customers", id, { round: "North" });
});

testScreen(
  "Round",
  "offers a round to a customer with a due order",
  async (phone) => {
    await addStop(phone, "packed", { round: null });
    await phone.openScreen();
    await pressButton("Harbour Deli");
    await fillField("Round", "North");
    await pressButton("Save round");
    expect(await findButton("Load 1 order")).toBeVisible();
  },
);
