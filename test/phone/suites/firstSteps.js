import { updateRoastery } from "@drumside/domain/team/roastery.js";
import { fillField, fillFields, pressButton } from "../support/actions.js";
import { testScreen } from "../support/screenTests.js";

testScreen(
  "Orders",
  "leads an empty roastery to its first lot",
  async (phone) => {
    await phone.openScreen();
    await pressButton(/Add a green lot/);
    await fillFields({
      Code: "KEN-0207",
      Origin: "Kenya",
      "Opening stock": "60",
    });
    await pressButton("Save lot");
    await phone.expectStoredRecords("lots", [{ onHandKg: "60.000" }]);
  },
);

testScreen(
  "Orders",
  "leads to a first coffee with its recipe and pack",
  async (phone) => {
    const lot = await phone.roastery.addLot();
    await phone.openScreen();
    await pressButton(/Add a coffee to sell/);
    await fillFields({ Name: "Nyeri AA", "Price per kg": "40" });
    await pressButton("Add a lot");
    await pressButton(lot.code);
    await pressButton("Save");
    await pressButton(/Add a pack size/);
    await fillField("List price", "14");
    await pressButton("Save pack size");
    const [coffee] = phone.roastery.records.list("products");
    await phone.expectStoredRecords("products", [
      { unit: "kg", recipe: [{ lotId: lot.id }] },
      { unit: "bag250g", unitPrice: "14.00", coffeeId: coffee.id },
    ]);
  },
);

testScreen("Orders", "leads to a first customer", async (phone) => {
  await phone.openScreen();
  await pressButton(/Add a customer/);
  await fillField("Name", "Harbour Deli");
  await pressButton("Save customer");
  await phone.expectStoredRecords("customers", [{ name: "Harbour Deli" }]);
});

testScreen(
  "Orders",
  "sells a pounds roastery's first coffee by the pound",
  async (phone) => {
    const { id, runCommand } = phone.roastery;
    await runCommand(updateRoastery, { id, weightUnit: "lb" });
    await phone.openScreen();
    await pressButton(/Add a coffee to sell/);
    await fillFields({ Name: "House", "Price per lb": "14.25" });
    await pressButton("Save");
    await phone.expectStoredRecords("products", [
      { unit: "lb", unitPrice: "14.25" },
    ]);
  },
);
