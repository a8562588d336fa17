import { bagBatch } from "@drumside/domain/bagging/bagCommands.js";
import { formatBagCode } from "@drumside/domain/codes/bagCode.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import { screen } from "@testing-library/react-native";
import {
  expectText,
  fillField,
  findButton,
  findHeading,
  pressButton,
  pressRadio,
  queryButton,
} from "../support/actions.js";
import { scanCode, setCameraPermission } from "../support/camera.js";
import { expectPrintedFile, mockDownload } from "../support/files.js";
import { setUpCoffee } from "../support/roastingRecords.js";
import { testScreen } from "../support/screenTests.js";

const EAN = "4006381333931";

/** A batch of 12 kg, with `bagCount` bags of 250 g. */
async function setUpBags({ roastery }, bagCount, packFields) {
  const coffee = await setUpCoffee(roastery);
  const pack = await roastery.addProduct({
    coffeeId: coffee.productId,
    ...packFields,
  });
  const batch = await coffee.addBatch("12", 1);
  const productId = pack.id;
  if (bagCount > 0) {
    await roastery.runCommand(bagBatch, {
      id: batch.id,
      productId,
      qty: bagCount,
    });
  }
  return {
    batch,
    pack,
    getLabel: (serial, grind) =>
      formatBagCode({ batchNumber: batch.number, productId, serial, grind }),
    addOrder: (qty) =>
      roastery.addConfirmedOrder({
        lines: [{ productId, qty, unitPrice: "9" }],
        fulfillment: "picking",
      }),
  };
}

async function openBatch(phone, bagCount) {
  const { batch } = await setUpBags(phone, bagCount);
  await phone.openScreen({ batchId: batch.id, mode: "edit" });
  return (fields) => phone.expectStoredRecord("roastedStock", batch.id, fields);
}

function mockLabels(phone) {
  phone.apiMocks.fetchBagLabels = mockDownload("bags.pdf", "application/pdf");
  return phone.apiMocks.fetchBagLabels;
}

testScreen(
  "BatchDetail",
  "bags 40 × 250 g and prints their labels",
  async (phone) => {
    const fetchBagLabels = mockLabels(phone);
    const expectBatch = await openBatch(phone, 0);
    await pressButton("Bag");
    await fillField("Bags filled", "40");
    await expectText(/Loose 12\skg → 2\skg/);
    await pressButton("Save bags");
    await expectBatch({ onHandKg: "12.000", bags: [{ qty: 40 }] });
    await pressButton("Print labels");
    await pressButton("Print");
    await expectPrintedFile("bags.pdf");
    expect(fetchBagLabels.mock.lastCall).toMatchObject([
      { bags: [{ qty: 40 }] },
    ]);
  },
);

for (const [action, label, submitLabel, onHandKg, qty] of [
  [/^\W*Count$/, "Bags counted", "Save count", "2.750", 3],
  [/Back to loose/, "Bags opened", "Return to loose coffee", "12.000", 37],
  [/^\W*Write off$/, "Bags to write off", "Save write-off", "11.250", 37],
]) {
  testScreen("BatchDetail", `saves "${label}"`, async (phone) => {
    const expectBatch = await openBatch(phone, 40);
    await pressButton(/40 bags/);
    await pressButton(action);
    await fillField(label, "3");
    await pressButton(submitLabel);
    await expectBatch({ onHandKg, bags: [{ qty }] });
  });
}

testScreen("BatchDetail", "corrects a bagging in bags", async (phone) => {
  const expectBatch = await openBatch(phone, 40);
  await pressButton(/Bagged/);
  await fillField("Number of bags", "4");
  await pressButton("Save correction");
  await expectBatch({ bags: [{ qty: 4 }] });
});

testScreen("BatchDetail", "weighs only the loose coffee", async (phone) => {
  const expectBatch = await openBatch(phone, 40);
  await pressButton("Weigh");
  await fillField("Loose weight left", "1.9");
  await pressButton("Save weight");
  await expectBatch({ onHandKg: "11.900" });
});

testScreen("RoastDay", "bags what a minimum lacks", async (phone) => {
  const { batch } = await setUpBags(phone, 10, { minBagCount: 24 });
  await phone.openScreen({ section: "shelf" });
  await pressButton(/14 bags/);
  await pressButton("Save bags");
  await phone.expectStoredRecord("roastedStock", batch.id, {
    bags: [{ qty: 24 }],
  });
});

testScreen("RoastDay", "says which bags to take and to fill", async (phone) => {
  const { addOrder } = await setUpBags(phone, 8);
  await addOrder(12);
  await phone.openScreen({ section: "pack" });
  await expectText("Take 8 from the shelf, fill 4");
});

testScreen("ProductEditor", "saves a minimum", async (phone) => {
  const { id } = await phone.roastery.addProduct();
  await phone.openScreen({ productId: id });
  await pressButton("Add a barcode, bags to keep or shelf life");
  await fillField("Bags to keep", "24");
  await pressButton(/^Save/);
  await phone.expectStoredRecord("products", id, { minBagCount: 24 });
});

testScreen(
  "Scan",
  "opens a bag's batch when it sees both codes",
  async (phone) => {
    setCameraPermission("granted");
    const { getLabel } = await setUpBags(phone, 40, { ean: EAN });
    await phone.openScreen();
    await scanCode(EAN);
    await scanCode(getLabel("a"));
    await findHeading("B-0001");
  },
);

testScreen("ProductStock", "opens from a scanned barcode", async (phone) => {
  setCameraPermission("granted");
  await setUpBags(phone, 40, { ean: EAN });
  await phone.openWorkspace();
  await phone.openLink("drumside://app/scan");
  await scanCode(EAN);
  expect(await screen.findByLabelText("Stock")).toHaveTextContent(
    /40 bags.*2\skg/,
  );
});

testScreen(
  "OrderDetail",
  "ticks off scanned bags, and waits at a wrong one",
  async (phone) => {
    setCameraPermission("granted");
    const { batch, getLabel, addOrder } = await setUpBags(phone, 40);
    const order = await addOrder(2);
    await phone.openScreen({ orderId: order.id });
    await pressButton("Scan bags");
    await scanCode(getLabel("a"));
    await scanCode(getLabel("b", "Filter"));
    await scanCode(getLabel("c"));
    await pressButton("Set it aside and go on");
    await expectText("1 of 2 ticked off");
    await scanCode(getLabel("d"));
    await expectText("Every bag is ticked off");
    await pressButton("Mark as packed");
    await phone.expectStoredRecord("orders", order.id, {
      allocations: [{ batchId: batch.id, isStated: true, bags: { qty: 2 } }],
    });
  },
);

testScreen(
  "OrderDetail",
  "prints labels for the bags to fill",
  async (phone) => {
    const fetchBagLabels = mockLabels(phone);
    const { addOrder } = await setUpBags(phone, 8);
    await phone.openScreen({ orderId: (await addOrder(12)).id });
    await pressButton("Bag labels");
    await pressRadio("4 to fill");
    await pressButton("Print");
    await expectPrintedFile("bags.pdf");
    expect(fetchBagLabels.mock.lastCall).toMatchObject([
      { bags: [{ qty: 4 }] },
    ]);
  },
);

testScreen(
  "OrderDetail",
  "has nothing about bags while that feature is off",
  async (phone) => {
    const { addOrder } = await setUpBags(phone, 0);
    await phone.roastery.turnOffFeatures();
    await phone.openScreen({ orderId: (await addOrder(12)).id });
    await findButton("Pack from other batches");
    expect(queryButton(/Scan bags|Bag labels/)).toBeNull();
  },
);

testScreen("SyncStatus", "corrects bags that were refused", async (phone) => {
  const { batch, pack } = await setUpBags(phone, 0);
  await phone.openWorkspace();
  await phone.setOnline(false);
  await phone.openLink(`drumside://app/batches/${batch.id}?mode=edit`);
  await pressButton("Bag");
  await fillField("Bags filled", "40");
  await pressButton("Save bags");
  const { roastery } = phone;
  const coffeeId = batch.productId;
  const other = await roastery.addProduct({ coffeeId, unit: "bag1kg" });
  await roastery.runCommand(updateProduct, { id: pack.id, coffeeId: null });
  await phone.setOnline(true);
  await phone.openLink("drumside://app/sync");
  await pressButton("Edit");
  await pressRadio(/^1\skg/);
  await fillField("Bags filled", "10");
  await pressButton("Save bags");
  await phone.expectStoredRecord("roastedStock", batch.id, {
    bags: [{ productId: other.id, qty: 10 }],
  });
});
