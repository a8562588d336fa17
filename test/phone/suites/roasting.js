import { countStock } from "@drumside/domain/inventory/countStock.js";
import { createProductionOrder } from "@drumside/domain/planning/productionOrder.js";
import { startRoast } from "@drumside/domain/planning/stateCommands.js";
import { correctRoast } from "@drumside/domain/roasting/correctRoast.js";
import { screen } from "@testing-library/react-native";
import {
  fillField,
  findButton,
  findHeading,
  pressButton,
  pressRadio,
} from "../support/actions.js";
import { testScreen } from "../support/screenTests.js";

async function addLotAndCoffee(roastery) {
  const lot = await roastery.addLot({ onHandKg: "60" });
  const { id: productId } = await roastery.addCoffee([lot]);
  return { lot, productId };
}

const addOrder = (roastery, productId, fulfillment) =>
  roastery.addConfirmedOrder({
    lines: [{ productId, qty: 5, unitPrice: "30" }],
    fulfillment,
  });

/** Roasts 8.5 kg of a lot, and packs 5 kg of it into an order. */
async function addPackedOrder(roastery) {
  const { lot, productId } = await addLotAndCoffee(roastery);
  const batch = await roastery.addRoast({
    productId,
    inputs: [{ lotId: lot.id, kg: "10" }],
    roastedKg: "8.5",
  });
  return { lot, batch, order: await addOrder(roastery, productId, "packed") };
}

async function addPlannedRoast(roastery) {
  const { lot, productId } = await addLotAndCoffee(roastery);
  const { id } = await roastery.saveRecord(createProductionOrder, {
    productId,
    targetKg: "8.5",
    roastDate: "2999-01-01",
  });
  return { lot, productionOrderId: id };
}

testScreen("Production", "shows a planned roast's green", async (phone) => {
  const { lot } = await addPlannedRoast(phone.roastery);
  await phone.openScreen();
  expect(await findButton(lot.code)).toHaveTextContent(/10\skg/);
});

testScreen("Production", "shows the roasted stock", async (phone) => {
  await addPackedOrder(phone.roastery);
  await phone.openScreen();
  await pressRadio("Roasted stock");
  expect(await findButton(/^Roasted /)).toHaveTextContent(/3\.5\skg/);
});

testScreen("RoastDay", "plans a roast for an order", async (phone) => {
  const { productId } = await addLotAndCoffee(phone.roastery);
  await addOrder(phone.roastery, productId);
  await phone.openScreen();
  await pressButton("Plan 1 roast");
  await phone.expectStoredRecords("productionOrders", [
    { productId, state: "planned", targetKg: "5.010" },
  ]);
});

testScreen("RoastDay", "adds a load by its green weight", async (phone) => {
  const { lot } = await addLotAndCoffee(phone.roastery);
  await phone.openScreen();
  await pressRadio("Roasts");
  await pressButton("Add a load");
  await fillField("Green in", "12");
  await pressButton(/^Coffee:/);
  await pressButton(/^Guji Natural/);
  await pressButton("Save load");
  await phone.expectStoredRecords("productionOrders", [
    { targetKg: "10.200", inputs: [{ lotId: lot.id, kg: "12.000" }] },
  ]);
});

testScreen("RoastDay", "adds an opening batch to the shelf", async (phone) => {
  const { productId } = await addLotAndCoffee(phone.roastery);
  await phone.openScreen();
  await pressRadio("Shelf");
  await pressButton("Add roasted coffee");
  await pressButton(/^Coffee:/);
  await pressButton(/Guji Natural/);
  await fillField("Roasted weight", "4");
  await pressButton("Save batch");
  await phone.expectStoredRecords("roastedStock", [
    { productId, onHandKg: "4.000" },
  ]);
});

testScreen(
  "RoastEditor",
  "takes a roast's green from its lot",
  async (phone) => {
    const { lot, productionOrderId } = await addPlannedRoast(phone.roastery);
    await phone.openScreen({ productionOrderId });
    await fillField("Green in", "10.2");
    await pressButton("Save roast");
    await phone.expectStoredRecord("lots", lot.id, { onHandKg: "49.800" });
  },
);

testScreen("RoastEditor", "dates a roast by its start", async (phone) => {
  const { productionOrderId } = await addPlannedRoast(phone.roastery);
  await phone.roastery.runCommand(startRoast, {
    id: productionOrderId,
    at: "2025-03-29T14:00:00Z",
  });
  await phone.openScreen({ productionOrderId });
  await pressButton("Save roast");
  await phone.expectStoredRecords("roastedStock", [
    { roastDate: "2025-03-29" },
  ]);
});

testScreen(
  "RoastEditor",
  "asks whether the green left before today's count",
  async (phone) => {
    const { lot, productionOrderId } = await addPlannedRoast(phone.roastery);
    await phone.roastery.runCommand(countStock, {
      lotId: lot.id,
      countedKg: "50",
    });
    await phone.openScreen({ productionOrderId });
    await pressButton("Save roast");
    expect(await screen.findByText(/^Say whether the green/)).toBeVisible();

    await pressRadio("Before the count");
    expect(screen.queryByText(/^Say whether the green/)).toBeNull();
    await pressButton("Save roast");

    await phone.expectStoredRecords("roastedStock", [{ greenKg: "10.000" }]);
    await phone.expectStoredRecord("lots", lot.id, { onHandKg: "50.000" });
  },
);

testScreen(
  "RoastEditor",
  "keeps a teammate's correction of another field",
  async (phone) => {
    const { lot, batch } = await addPackedOrder(phone.roastery);
    await phone.openScreen({ batchId: batch.id });
    await fillField("Roasted out", "9");
    await phone.roastery.runCommand(correctRoast, {
      id: batch.id,
      inputs: [{ lotId: lot.id, kg: "11" }],
    });
    await pressButton("Save roast");
    await phone.expectStoredRecords("roastedStock", [
      { greenKg: "11.000", roastedKg: "9.000" },
    ]);
  },
);

testScreen("Coffees", "opens a coffee's recipe", async (phone) => {
  await addLotAndCoffee(phone.roastery);
  await phone.openScreen();
  await pressButton(/Guji Natural/);
  expect(await findHeading("Recipe")).toBeVisible();
});

testScreen("CoffeeEditor", "adds a lot to a recipe", async (phone) => {
  const { lot, productId } = await addLotAndCoffee(phone.roastery);
  const secondLot = await phone.roastery.addLot();
  await phone.openScreen({ productId });
  await pressButton("Add a lot");
  await pressButton(secondLot.code);
  await pressButton(/^Save/);
  await phone.expectStoredRecord("products", productId, {
    recipe: [{ lotId: lot.id }, { lotId: secondLot.id }],
  });
});

testScreen("BatchDetail", "writes off part of a batch", async (phone) => {
  const { batch } = await addPackedOrder(phone.roastery);
  await phone.openScreen({ batchId: batch.id, mode: "edit" });
  await pressButton("Write off");
  await fillField("Weight to write off", "1");
  await pressButton("Save write-off");
  await phone.expectStoredRecords("roastedStock", [{ onHandKg: "2.500" }]);
});

testScreen("BatchDetail", "voids a batch", async (phone) => {
  const { batch } = await addPackedOrder(phone.roastery);
  await phone.openScreen({ batchId: batch.id, mode: "edit" });
  await pressButton("Void this batch");
  await pressButton("Yes, void it");
  await phone.expectStoredRecords("roastedStock", [{ roastedKg: "0.000" }]);
});

testScreen("LotTrace", "names the lot's customers", async (phone) => {
  const { lot } = await addPackedOrder(phone.roastery);
  await phone.openScreen({ lotId: lot.id });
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
  const { lot, order } = await addPackedOrder(phone.roastery);
  await phone.openScreen({ orderId: order.id });
  expect(await findButton(lot.code)).toHaveTextContent(/5\skg/);
});
