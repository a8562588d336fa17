import { updateCustomer } from "@drumside/domain/customers/customer.js";
import { act, screen } from "@testing-library/react-native";
import {
  expectText,
  fillField,
  findButton,
  findHeading,
  pressButton,
  pressRadio,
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

testScreen(
  "CustomerEditor",
  "keeps a teammate's edit of another field",
  async (phone) => {
    const { id } = await phone.roastery.addCustomer({ phone: "030 1111" });
    await phone.openScreen({ customerId: id });
    await act(() =>
      phone.roastery.runCommand(updateCustomer, { id, phone: "030 2222" }),
    );
    await fillField("Address", "Quay 4");
    await pressButton("Save customer");
    await phone.expectStoredRecord("customers", id, {
      phone: "030 2222",
      address: "Quay 4",
    });
  },
);

testScreen(
  "CustomerTable",
  "leaves out a customer once archived",
  async (phone) => {
    const { id, name } = await phone.roastery.addCustomer();
    await phone.openScreen();
    await pressButton(name);
    await pressButton("Archive customer");
    await phone.expectStoredRecord("customers", id, { isArchived: true });
    await pressButton("Back");
    await expectText("No matching customers");
  },
);

testScreen("CustomerTable", "restores an archived customer", async (phone) => {
  const { id, name } = await phone.roastery.addCustomer();
  await phone.roastery.runCommand(updateCustomer, { id, isArchived: true });
  await phone.openScreen();
  await pressRadio(/^Archived/);
  await pressButton(name);
  await pressButton("Restore customer");
  await phone.expectStoredRecord("customers", id, { isArchived: false });
});

testScreen(
  "ProductEditor",
  "refuses to change a packed size",
  async (phone) => {
    const { lines } = await phone.roastery.addConfirmedOrder({
      fulfillment: "packed",
    });
    await phone.openScreen({ productId: lines[0].productId });
    await selectOption("Pack size", "1 kg bag");
    await pressButton("Save product");
    await expectText(/Add a product for the new size/);
  },
);
