import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  expectRows,
  expectText,
  fillField,
  findButton,
  findHeading,
  openTab,
  pressButton,
  pressRadio,
  selectOption,
} from "../support/actions.js";
import {
  enterAdjustment,
  switchToPounds,
} from "../support/inventoryActions.js";
import { createTestPhone } from "../support/phone.js";
import { testScreen } from "../support/screenTests.js";

testScreen("Inventory", "moves up a lot that comes into use", async (phone) => {
  await phone.roastery.addLot({ code: "ETH-1" });
  const { id: lotId } = await phone.roastery.addLot({ code: "KEN-1" });
  await phone.openWorkspace();
  await openTab(/Inventory/);
  await pressButton("Sort: By code");
  await phone.roastery.runCommand(adjustStock, {
    lotId,
    deltaKg: "-5",
    reason: "sample",
  });
  await expectRows(/(ETH|KEN)-1/, [/KEN-1/, /ETH-1/]);
});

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

test("a loss that adds stock is saved once confirmed", async () => {
  const phone = createTestPhone();
  const lot = await phone.roastery.addLot({ onHandKg: "60" });
  await phone.openWorkspace();
  await enterAdjustment(lot, "5");
  await pressRadio("Add");
  await selectOption("Reason", "Loss");
  await pressButton("Save adjustment");
  await pressButton(/^Add 5\skg/);
  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "65.000" });
});

test("a receipt is typed in bags", async () => {
  const phone = createTestPhone();
  const lot = await phone.roastery.addLot({
    onHandKg: "60",
    bagWeightKg: "69",
  });
  await phone.openWorkspace();
  await enterAdjustment(lot, "");
  await pressRadio("Add");
  await fillField("Bags", "3");
  await pressButton("Save adjustment");
  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "267.000" });
});

test("a receipt that removes stock is not saved after Go back", async () => {
  const phone = createTestPhone();
  const lot = await phone.roastery.addLot({ onHandKg: "60" });
  await phone.openWorkspace();
  await enterAdjustment(lot, "-60");
  await selectOption("Reason", "Receipt");
  await pressButton("Save adjustment");
  expect(await findHeading(/^Remove 60\skg as a receipt/)).toBeVisible();
  await pressButton("Go back");
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("-60");
  expect(phone.roastery.records.list("adjustments")).toEqual([]);
});

testScreen(
  "Inventory",
  "badges a lot below the low-stock level",
  async (phone) => {
    const { records, id } = phone.roastery;
    records.put("roasteries", {
      ...records.get("roasteries", id),
      lowStockKg: "30",
    });
    await phone.roastery.addLot({ code: "AT-LEVEL", onHandKg: "30" });
    await phone.roastery.addLot({ code: "BELOW", onHandKg: "29.999" });
    await phone.openScreen();
    await expectRows(/Low stock/, [/BELOW/]);
  },
);

/** Resolves to the phone, with `amount` typed into the Adjust sheet of a 60 kg lot. */
async function typeAmount(amount) {
  const phone = createTestPhone();
  const lot = await phone.roastery.addLot({ onHandKg: "60" });
  await phone.openWorkspace();
  await enterAdjustment(lot, amount);
  return phone;
}

test("the sheet shows the resulting stock before saving", async () => {
  await typeAmount("93,5");
  await pressRadio("Add");
  await expectText(/On hand 60\skg → 153\.5\skg/);
});

test("1,250 is shown to be read as 1250 kg in English", async () => {
  await typeAmount("1,250");
  await expectText(/Read as 1250\skg/);
});

test("a minus sign leaves the reason that was chosen", async () => {
  await typeAmount("");
  await selectOption("Reason", "Receipt");
  await fillField("Amount", "-60");
  await pressButton("Save adjustment");
  expect(await findHeading(/^Remove 60\skg as a receipt/)).toBeVisible();
});

test("a receipt in bags of 6,900 kg is saved only once confirmed", async () => {
  const phone = await typeAmount("");
  await pressRadio("Add");
  await fillField("Bags", "1");
  await fillField("Bag weight", "6900");
  await pressButton("Save adjustment");
  await expectText("Fix this, or confirm it below");
  await pressButton(/^Yes, 6,900\skg is right/);
  await pressButton("Save adjustment");
  await phone.expectStoredRecords("adjustments", [{ deltaKg: "6900.000" }]);
});

// A stock of 45.359 kg is shown as 100 lb.
for (const [title, amount, deltaKg] of [
  ["removing the pounds that a lot shows empties it", "-100", "-45.359"],
  [
    "adding the pounds that a lot shows stores them exactly",
    "+100",
    "45.359237",
  ],
]) {
  test(title, async () => {
    const phone = createTestPhone();
    switchToPounds(phone);
    const lot = await phone.roastery.addLot({ onHandKg: "45.359" });
    await phone.openWorkspace();
    await enterAdjustment(lot, amount);
    await pressButton("Save adjustment");
    await phone.expectStoredRecords("adjustments", [{ deltaKg }]);
  });
}

test("Save pressed twice before a render logs one adjustment", async () => {
  const phone = await typeAmount("5");
  const saveButton = await findButton("Save adjustment");
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await pressButton("Back");
  await findButton("Sync status: Live");
  await phone.expectStoredRecords("adjustments", [{ deltaKg: "-5.000" }]);
});
