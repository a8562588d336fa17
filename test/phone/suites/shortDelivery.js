import {
  expectText,
  fillField,
  findButton,
  pressButton,
  pressRadio,
} from "../support/actions.js";
import { testScreen } from "../support/screenTests.js";

/** Opens the packing sheet of an order of 2 bags at 12.50, offline. */
async function openPacking(phone) {
  const order = await phone.roastery.addConfirmedOrder({
    fulfillment: "picking",
  });
  await phone.roastery.addProduct({ name: "Decaf", unitPrice: "14" });
  await phone.openScreen({ orderId: order.id });
  await phone.setOnline(false);
  await pressButton("Pack short");
  return order;
}

testScreen("OrderDetail", "packs a line short in three taps", async (phone) => {
  const { id } = await openPacking(phone);
  await pressButton("One less");
  await pressButton("Mark as packed");
  await expectText("1 packed, 1 to follow");
  await phone.setOnline(true);
  await findButton(/The rest follows as SO-1002/);
  await phone.expectStoredRecords("orders", [
    { id, total: "25.00", netTotal: "12.50" },
    { followsOrderId: id, status: "confirmed", total: "12.50" },
  ]);
});

testScreen("OrderDetail", "swaps a line for another product", async (phone) => {
  const { id } = await openPacking(phone);
  await fillField("Packed", "0");
  await pressRadio("Swap");
  await pressButton(/Decaf/);
  await pressButton("Mark as packed");
  await phone.setOnline(true);
  await phone.expectStoredRecords("orders", [{ id, netTotal: "28.00" }]);
});

testScreen(
  "OrderDetail",
  "drops the rest after a swap was chosen by mistake",
  async (phone) => {
    const { id } = await openPacking(phone);
    await pressButton("One less");
    await pressRadio("Swap");
    await pressButton(/Decaf/);
    await pressRadio("Drop");
    await pressButton("Mark as packed");
    await phone.setOnline(true);
    await phone.expectStoredRecords("orders", [{ id, netTotal: "12.50" }]);
  },
);

testScreen(
  "OrderDetail",
  "refuses to pack more than was ordered",
  async (phone) => {
    await openPacking(phone);
    await fillField("Packed", "20");
    await pressButton("Mark as packed");
    await expectText("Only 2 were ordered");
  },
);
