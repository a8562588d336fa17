import { screen } from "@testing-library/react-native";
import {
  fillField,
  findButton,
  pressButton,
  swipeRow,
} from "../support/actions.js";
import { scanCode, setCameraPermission } from "../support/camera.js";
import { expectPrintedFile, mockDownload } from "../support/files.js";
import { getPastDate, setUpCoffee } from "../support/roastingRecords.js";
import { testScreen } from "../support/screenTests.js";

const PACK_SECTION = { section: "pack" };

const expectAllocations = (phone, order, allocations) =>
  phone.expectStoredRecord("orders", order.id, {
    fulfillment: "packed",
    allocations,
  });

/** Opens Pack, and swipes an order of 5 kg that is being picked. */
async function swipeToPacked(phone, coffee) {
  const order = await coffee.addOrder("picking");
  await phone.openScreen(PACK_SECTION);
  await swipeRow(120);
  return order;
}

testScreen("RoastDay", "packs fresh stock with one swipe", async (phone) => {
  const coffee = await setUpCoffee(phone.roastery);
  const batch = await coffee.addBatch("8", 2);
  const order = await swipeToPacked(phone, coffee);
  await expectAllocations(phone, order, [
    { batchId: batch.id, isStated: false },
  ]);
});

testScreen(
  "RoastDay",
  "packs a product that was never roasted here with one swipe",
  async (phone) => {
    const order = await phone.roastery.addConfirmedOrder({
      fulfillment: "picking",
    });
    await phone.openScreen(PACK_SECTION);
    await swipeRow(120);
    await expectAllocations(phone, order, [{ batchId: null }]);
  },
);

testScreen("RoastDay", "names the batch to pick and its age", async (phone) => {
  const coffee = await setUpCoffee(phone.roastery);
  await coffee.addBatch("8", 69);
  await coffee.addOrder();
  await phone.openScreen(PACK_SECTION);
  expect(await screen.findByLabelText("Pick list")).toHaveTextContent(
    /B-0001.*Stale, 69 days.*5\skg/,
  );
});

testScreen("RoastDay", "asks before packing stale stock", async (phone) => {
  const coffee = await setUpCoffee(phone.roastery);
  const batch = await coffee.addBatch("8", 69);
  const order = await swipeToPacked(phone, coffee);
  await pressButton("Yes, from B-0001");
  await pressButton("Mark as packed");
  await expectAllocations(phone, order, [
    { batchId: batch.id, kg: "5.000", isStated: true },
  ]);
});

testScreen("RoastDay", "asks before packing a short shelf", async (phone) => {
  const coffee = await setUpCoffee(phone.roastery);
  const batch = await coffee.addBatch("4", 2);
  const order = await swipeToPacked(phone, coffee);
  expect(await screen.findByText(/^The shelf is 1\skg short\./)).toBeVisible();
  await pressButton("Mark as packed");
  await expectAllocations(phone, order, [
    { batchId: batch.id, kg: "4.000" },
    { batchId: null, kg: "1.000" },
  ]);
});

testScreen("RoastDay", "undoes packing from its sheet", async (phone) => {
  const order = await swipeToPacked(phone, await setUpCoffee(phone.roastery));
  await pressButton("Mark as packed");
  await expectAllocations(phone, order, [{ batchId: null }]);
  await pressButton("Undo");
  await phone.expectStoredRecord("orders", order.id, {
    fulfillment: "picking",
  });
});

testScreen("OrderDetail", "packs from a scanned batch", async (phone) => {
  setCameraPermission("granted");
  const coffee = await setUpCoffee(phone.roastery);
  await coffee.addBatch("8", 3);
  const newerBatch = await coffee.addBatch("8", 1);
  const order = await coffee.addOrder("picking");
  await phone.openScreen({ orderId: order.id });
  await pressButton("Pack from other batches");
  await pressButton("Scan a batch");
  await scanCode("rc:batch:B-0002");
  await screen.findByLabelText("From B-0002");
  await pressButton("Mark as packed");
  await expectAllocations(phone, order, [
    { batchId: newerBatch.id, isStated: true },
  ]);
});

testScreen("OrderDetail", "refuses another coffee's batch", async (phone) => {
  setCameraPermission("granted");
  const otherCoffee = await setUpCoffee(phone.roastery, { name: "Decaf" });
  await otherCoffee.addBatch("8", 1);
  const order = await (await setUpCoffee(phone.roastery)).addOrder("picking");
  await phone.openScreen({ orderId: order.id });
  await pressButton("Mark as packed");
  await pressButton("Scan a batch");
  await scanCode("B-0001");
  expect(
    await screen.findByText("That is not a usable batch of Guji Natural"),
  ).toBeVisible();
});

testScreen("OrderDetail", "names a batch after packing", async (phone) => {
  const coffee = await setUpCoffee(phone.roastery);
  const olderBatch = await coffee.addBatch("8", 3);
  const newerBatch = await coffee.addBatch("8", 1);
  const order = await coffee.addOrder("packed");
  await phone.openScreen({ orderId: order.id });
  await pressButton("Choose batches of Guji Natural");
  await pressButton("Choose a batch");
  await pressButton(/^B-0002/);
  await fillField("From B-0002", "2");
  await pressButton("Save batches");
  await expectAllocations(phone, order, [
    { batchId: newerBatch.id, kg: "2.000", isStated: true },
    { batchId: olderBatch.id, kg: "3.000", isStated: false },
  ]);
});

testScreen("OrderDetail", "accepts untraced weight", async (phone) => {
  const order = await (await setUpCoffee(phone.roastery)).addOrder("shipped");
  await phone.openScreen({ orderId: order.id });
  await pressButton("Accept as untraced");
  await phone.expectStoredRecord("orders", order.id, {
    acceptedUntracedKg: "5.000",
  });
});

testScreen("OrderDetail", "prints a delivered order's slip", async (phone) => {
  const { id } = await phone.roastery.addConfirmedOrder({
    fulfillment: "delivered",
  });
  const fetchPackingSlips = mockDownload("slips.pdf", "application/pdf");
  phone.apiMocks.fetchPackingSlips = fetchPackingSlips;
  await phone.openScreen({ orderId: id });
  await pressButton("Print packing slip");
  await expectPrintedFile("slips.pdf");
  expect(fetchPackingSlips).toHaveBeenCalledWith([id]);
});

testScreen("RoastDay", "ships only the orders that are due", async (phone) => {
  for (const dueDate of [null, getPastDate(0), getPastDate(-3)]) {
    await phone.roastery.addConfirmedOrder({ fulfillment: "packed", dueDate });
  }
  await phone.openScreen(PACK_SECTION);
  expect(await findButton("Print 3 slips")).toBeVisible();
  await pressButton("Ship 2 packed orders");
  await pressButton("Mark them as shipped");
  await phone.expectStoredRecords("orders", [
    { fulfillment: "shipped" },
    { fulfillment: "shipped" },
    { fulfillment: "packed" },
  ]);
});
