import { screen } from "@testing-library/react-native";
import {
  fillField,
  findButton,
  openTab,
  pressButton,
  pressRadio,
  selectOption,
} from "../support/actions.js";
import { scanCode, setCameraPermission } from "../support/camera.js";
import { enterAdjustment } from "../support/inventoryActions.js";
import { createTestPhone } from "../support/phone.js";
import { testScreen } from "../support/screenTests.js";

testScreen("Inventory", "narrows the lots by origin", async (phone) => {
  await phone.roastery.addLot({ code: "ETH-1", origin: "Ethiopia" });
  await phone.roastery.addLot({ code: "KEN-1", origin: "Kenya" });
  await phone.openWorkspace();
  await openTab(/Inventory/);
  await fillField(/^Search: Code/, "kenya");
  expect(await findButton(/KEN-1/)).toBeVisible();
  expect(screen.queryByText("ETH-1")).toBeNull();
});

testScreen("LotDetail", "adjusts by an amount with a comma", async (phone) => {
  const lot = await phone.roastery.addLot({ onHandKg: "60" });
  await phone.openWorkspace();
  await enterAdjustment(lot, "2,5");
  await pressButton("Save adjustment");
  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "57.500" });
});

test("the reason Receipt adds stock", async () => {
  const phone = createTestPhone();
  const lot = await phone.roastery.addLot({ onHandKg: "60" });
  await phone.openWorkspace();
  await enterAdjustment(lot, "5");
  await selectOption("Reason", "Receipt");
  await pressButton("Save adjustment");
  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "65.000" });
});

test("a receipt that was there for a short roast replaces its correction", async () => {
  const phone = createTestPhone();
  const lot = await phone.roastery.addLot({ onHandKg: "5" });
  await phone.roastery.addRoast({
    productId: (await phone.roastery.addCoffee([lot])).id,
    inputs: [{ lotId: lot.id, kg: "12" }],
    roastedKg: "10",
    correctedLotIds: [lot.id],
  });
  await phone.openWorkspace();
  await enterAdjustment(lot, "+60");
  await pressButton("Save adjustment");
  expect(await screen.findByText("Say when this green arrived")).toBeVisible();

  await pressRadio(/^Before /);
  await pressButton("Save adjustment");

  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "53.000" });
});

test("a reason leaves a chosen direction alone", async () => {
  const phone = createTestPhone();
  const lot = await phone.roastery.addLot({ onHandKg: "60" });
  await phone.openWorkspace();
  await enterAdjustment(lot, "5");
  await pressRadio("Add");
  await selectOption("Reason", "Sample");
  await pressButton("Save adjustment");
  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "65.000" });
});

test("an adjustment below zero is refused and keeps its input", async () => {
  const phone = createTestPhone();
  const lot = await phone.roastery.addLot({ onHandKg: "20" });
  await phone.openWorkspace();
  await enterAdjustment(lot, "25");
  await pressButton("Save adjustment");
  expect(
    await screen.findByText("Adjustment would make stock negative"),
  ).toBeVisible();
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("25");
});

testScreen("StockCount", "compares a scanned lot's weight", async (phone) => {
  setCameraPermission("granted");
  const lot = await phone.roastery.addLot({ onHandKg: "60" });
  await phone.openScreen();
  await scanCode(`rc:lot:${lot.code}`);
  await fillField("Weight", "58");
  await pressButton("Next");
  expect(await findButton(lot.code)).toHaveTextContent(/2\skg short/);
});

testScreen("StockCountReview", "saves the counted stock", async (phone) => {
  setCameraPermission("denied");
  const lot = await phone.roastery.addLot({ onHandKg: "60" });
  await phone.openScreen();
  await pressButton("Count a lot");
  await pressButton("Choose a lot");
  await pressButton(lot.code);
  await fillField("Weight", "58");
  await pressButton("Next");
  await pressButton("Review 1 lot");
  await pressButton("Save count");
  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "58.000" });
});

testScreen("LotEditor", "works out the stock from bags", async (phone) => {
  await phone.openScreen();
  await fillField("Code", "GUA-1");
  await fillField("Origin", "Guatemala");
  await fillField("Bags", "10");
  await fillField("Bag weight", "69");
  await pressButton("Save lot");
  await phone.expectStoredRecords("lots", [{ onHandKg: "690.000" }]);
});
