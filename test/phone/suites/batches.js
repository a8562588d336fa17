import { countStock } from "@drumside/domain/inventory/countStock.js";
import { stateBatches } from "@drumside/domain/orders/batchCommands.js";
import { correctRoast } from "@drumside/domain/roasting/correctRoast.js";
import { writeOffBatch } from "@drumside/domain/shelf/shelfCommands.js";
import { screen } from "@testing-library/react-native";
import {
  fillField,
  findButton,
  findHeading,
  pressButton,
} from "../support/actions.js";
import { scanCode, setCameraPermission } from "../support/camera.js";
import { getPastTime } from "../support/orderActions.js";
import { setUpCoffee } from "../support/roastingRecords.js";
import { testScreen } from "../support/screenTests.js";

/** Roasts 8.5 kg of a lot, and packs 5 kg of it into an order. */
async function addPackedOrder({ roastery }, daysAgo = 0) {
  const coffee = await setUpCoffee(roastery);
  const at = getPastTime(daysAgo);
  const batch = await coffee.addRoast({ at });
  return { ...coffee, batch, order: await coffee.addOrder("packed", { at }) };
}

const openBatch = (phone, batch) =>
  phone.openScreen({ batchId: batch.id, mode: "edit" });

const expectBatch = (phone, fields) =>
  phone.expectStoredRecords("roastedStock", [fields]);

async function openWrittenOffBatch(phone) {
  const { batch } = await addPackedOrder(phone);
  await phone.roastery.runCommand(writeOffBatch, { id: batch.id, kg: "3" });
  await openBatch(phone, batch);
  await pressButton(/^Written off/);
}

testScreen("BatchDetail", "writes off part of a batch", async (phone) => {
  await openBatch(phone, (await addPackedOrder(phone)).batch);
  await pressButton("Write off");
  await fillField("Weight to write off", "1");
  await pressButton("Save write-off");
  await expectBatch(phone, { onHandKg: "2.500" });
});

testScreen("BatchDetail", "corrects a write-off", async (phone) => {
  await openWrittenOffBatch(phone);
  await fillField("Weight written off", "0.3");
  await pressButton("Save correction");
  await expectBatch(phone, { onHandKg: "3.200" });
});

testScreen("BatchDetail", "removes a write-off", async (phone) => {
  await openWrittenOffBatch(phone);
  await pressButton("Remove this write-off");
  await expectBatch(phone, { onHandKg: "3.500" });
});

testScreen("BatchDetail", "refuses an empty correction", async (phone) => {
  await openWrittenOffBatch(phone);
  await fillField("Weight written off", "");
  await pressButton("Save correction");
  expect(await screen.findByRole("alert")).toHaveTextContent(/Weight/);
  await expectBatch(phone, { onHandKg: "0.500" });
});

testScreen("BatchDetail", "asks about a weighing of 200 kg", async (phone) => {
  await openBatch(phone, (await addPackedOrder(phone)).batch);
  await pressButton("Weigh");
  await fillField("Weight left", "200");
  await pressButton("Save weight");
  expect(await screen.findByText(/^200\skg is more than/)).toBeVisible();
  await pressButton("Check the weight");
  await expectBatch(phone, { onHandKg: "3.500" });
});

testScreen("BatchDetail", "holds and releases a batch", async (phone) => {
  await openBatch(phone, (await addPackedOrder(phone)).batch);
  await pressButton("Put on hold");
  await expectBatch(phone, { isHeld: true });
  await pressButton("Release");
  await expectBatch(phone, { isHeld: false });
});

testScreen("BatchDetail", "rejects a held batch", async (phone) => {
  const { addRoast } = await setUpCoffee(phone.roastery);
  await openBatch(phone, await addRoast({ outcome: "hold" }));
  await pressButton("Reject");
  await pressButton("Yes, reject it");
  await expectBatch(phone, { isRejected: true, onHandKg: "0.000" });
});

testScreen("BatchDetail", "logs a rejection as one", async (phone) => {
  const { addRoast } = await setUpCoffee(phone.roastery);
  const batch = await addRoast({ outcome: "hold" });
  await phone.roastery.runCommand(correctRoast, {
    id: batch.id,
    isRejected: true,
  });
  await openBatch(phone, batch);
  // The pill, and the entry of the history.
  expect(await screen.findAllByText("Rejected")).toHaveLength(2);
});

testScreen("BatchDetail", "voids a batch", async (phone) => {
  await openBatch(phone, (await addPackedOrder(phone)).batch);
  await pressButton("Void this batch");
  await pressButton("Yes, void it");
  await expectBatch(phone, { roastedKg: "0.000" });
});

testScreen("NeedsALook", "leads to a roast's open question", async (phone) => {
  const { lot, addRoast } = await setUpCoffee(phone.roastery);
  await addRoast({ at: "2025-03-30T10:15:00Z" });
  await phone.roastery.runCommand(countStock, {
    lotId: lot.id,
    countedKg: "50",
    at: "2025-03-30T10:05:00Z",
  });
  await phone.openScreen();
  await pressButton(/Was this green already out of/);
  await pressButton("Yes");
  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "50.000" });
});

testScreen("NeedsALook", "leads to weighing a difference", async (phone) => {
  const { productId, addBatch, addOrder } = await setUpCoffee(phone.roastery);
  const { id: batchId } = await addBatch("4", 1);
  const { id } = await addOrder("packed");
  const batches = [{ batchId }];
  await phone.roastery.runCommand(stateBatches, { id, productId, batches });
  await phone.openScreen();
  await pressButton(/gave 1\skg more/);
  await pressButton("Weigh what is left");
  await fillField("Weight left", "0.5");
  await pressButton("Save weight");
  await expectBatch(phone, { onHandKg: "0.500", differenceKg: "0.000" });
});

testScreen("NeedsALook", "accepts every untraced order", async (phone) => {
  const { addOrder } = await setUpCoffee(phone.roastery);
  await addOrder("shipped");
  await addOrder("shipped");
  await phone.openScreen();
  await pressButton("Accept 2 untraced orders");
  await pressButton("Accept them");
  expect(await findHeading("Nothing needs a look")).toBeVisible();
});

testScreen("Scan", "opens a batch by its number", async (phone) => {
  setCameraPermission("granted");
  await addPackedOrder(phone);
  await phone.openScreen();
  await scanCode("b-0001");
  expect(await findButton(/^SO-1001/)).toHaveTextContent(/Harbour Deli/);
});

testScreen("FindBatch", "finds a batch older than the cache", async (phone) => {
  const { batch } = await addPackedOrder(phone, 200);
  await phone.roastery.runCommand(writeOffBatch, { id: batch.id, kg: "3.5" });
  await phone.openScreen({ roastDate: batch.roastDate });
  await pressButton(/^Coffee:/);
  await pressButton(/^Guji Natural/);
  await pressButton(/B-0001/);
  await pressButton("Trace to customers");
  expect(await findHeading("Harbour Deli")).toBeVisible();
});

testScreen("BatchTrace", "says who may have received it", async (phone) => {
  const coffee = await setUpCoffee(phone.roastery);
  await coffee.addBatch("8", 2);
  const newerBatch = await coffee.addBatch("8", 1);
  await coffee.addOrder("packed");
  await phone.openScreen({ batchId: newerBatch.id });
  expect(await screen.findByText("May have received")).toBeVisible();
});

testScreen(
  "BatchTrace",
  "uses the cache if the server fails",
  async (phone) => {
    const coffee = await setUpCoffee(phone.roastery);
    const batch = await coffee.addBatch("8", 1);
    await coffee.addOrder("packed");
    phone.apiMocks.fetchTrace = jest.fn().mockRejectedValue(new Error("502"));
    await phone.openScreen({ batchId: batch.id });
    expect(await findHeading("Harbour Deli")).toBeVisible();
    expect(await findButton("Load the full trace")).toBeVisible();
  },
);

testScreen("LotTrace", "refreshes when a teammate packs", async (phone) => {
  const { lot, addRoast, addOrder } = await setUpCoffee(phone.roastery);
  await addRoast();
  await phone.openScreen({ lotId: lot.id });
  await findHeading("No customers yet");
  await addOrder("packed");
  expect(await findHeading("Harbour Deli")).toBeVisible();
});

testScreen(
  "LotTrace",
  "says offline that it needs a connection",
  async (phone) => {
    const lot = await phone.roastery.addLot();
    await phone.openWorkspace();
    await phone.setOnline(false);
    await phone.openLink(`drumside://app/lots/${lot.id}/trace`);
    expect(await screen.findByText("This needs a connection")).toBeVisible();
  },
);

testScreen("OrderTrace", "names the order's green lots", async (phone) => {
  const { lot, order } = await addPackedOrder(phone);
  await phone.openScreen({ orderId: order.id });
  expect(await findButton(lot.code)).toHaveTextContent(/5\skg/);
});
