import { screen } from "@testing-library/react-native";
import {
  fillField,
  findButton,
  findHeading,
  pressButton,
  selectOption,
} from "../support/actions.js";
import { testScreen } from "../support/screenTests.js";

testScreen("BackOffice", "leads to a list of records", async (phone) => {
  await phone.roastery.addLot({ code: "ETH-1" });
  await phone.openScreen();
  await pressButton("Green lots");
  expect(await findButton("ETH-1")).toBeVisible();
});

for (const [routeName, factoryName, noun] of [
  ["CustomerTable", "addCustomer", "customer"],
  ["ProductTable", "addProduct", "product"],
  ["LotTable", "addLot", "lot"],
]) {
  testScreen(routeName, `opens a ${noun} for editing`, async (phone) => {
    const record = await phone.roastery[factoryName]();
    await phone.openScreen();
    await pressButton(new RegExp(record.name ?? record.code));
    expect(await findHeading(`Edit ${noun}`)).toBeVisible();
  });
}

testScreen("CustomerEditor", "saves a new customer", async (phone) => {
  await phone.openScreen();
  await fillField("Name", "Dock Café");
  await pressButton("Save customer");
  await phone.expectStoredRecords("customers", [{ name: "Dock Café" }]);
});

testScreen("ProductEditor", "saves a new product", async (phone) => {
  await phone.openScreen();
  await fillField("Name", "House Blend");
  await selectOption("Pack size", "1 kg bag");
  await fillField("List price", "40");
  await pressButton("Save product");
  await phone.expectStoredRecords("products", [
    { name: "House Blend", unit: "bag1kg", unitPrice: "40.00" },
  ]);
});

testScreen("LotEditor", "saves a new lot with its stock", async (phone) => {
  await phone.openScreen();
  await fillField("Code", "KEN-1");
  await fillField("Origin", "Kenya");
  await fillField("Opening stock", "120");
  await pressButton("Save lot");
  await phone.expectStoredRecords("lots", [
    { code: "KEN-1", onHandKg: "120.000" },
  ]);
});

testScreen("ProductEditor", "saves what is not coffee", async (phone) => {
  await phone.openScreen();
  await fillField("Name", "Paper filters");
  await selectOption("Pack size", "Not coffee");
  await fillField("List price", "5");
  await pressButton("Save product");
  await phone.expectStoredRecords("products", [{ isCoffee: false }]);
});

testScreen("LotEditor", "refuses bags without a weight", async (phone) => {
  await phone.openScreen();
  await fillField("Bags", "10");
  await pressButton("Save lot");
  expect(await screen.findByText(/^Enter the bag weight/)).toBeVisible();
});

testScreen(
  "LotEditor",
  "asks before archiving a lot in a recipe",
  async (phone) => {
    const lot = await phone.roastery.addLot({ onHandKg: "0" });
    await phone.roastery.addCoffee([lot]);
    await phone.openScreen({ lotId: lot.id });
    await pressButton("Archive lot");
    expect(await findHeading("This lot is in use")).toBeVisible();
  },
);
