import {
  expectFieldText,
  expectRows,
  expectText,
  fillField,
  fillFields,
  pressButton,
  pressRadio,
  selectOption,
} from "../support/actions.js";
import { addLine, chooseCustomer } from "../support/orderActions.js";
import { testScreen } from "../support/screenTests.js";

async function enterOrder(phone, quantity) {
  const customer = await phone.roastery.addCustomer();
  const product = await phone.roastery.addProduct({ unitPrice: "12.50" });
  await phone.openWorkspace();
  await pressButton("New order");
  await chooseCustomer(customer.name);
  await addLine(product.name, quantity);
}

testScreen("OrderEditor", "steps on from a typed quantity", async (phone) => {
  await enterOrder(phone, "3");
  await pressButton("One more");
  await expectFieldText("Quantity", "4");
  await pressButton("Save draft");
  await phone.expectStoredRecords("orders", [{ total: "50.00" }]);
});

testScreen("OrderEditor", "explains a quantity out of range", async (phone) => {
  await enterOrder(phone, "10000");
  await pressButton("Save draft");
  await expectText("Quantity must be between 1 and 9,999");
});

testScreen("OrderEditor", "offers to confirm a new draft", async (phone) => {
  await enterOrder(phone, "1");
  await pressButton("Save draft");
  await expectRows("SO-1001", [/Draft/]);
  await pressButton("Confirm order");
  await phone.expectStoredRecords("orders", [{ status: "confirmed" }]);
});

testScreen(
  "OrderEditor",
  "creates its own customer and product",
  async (phone) => {
    await phone.openScreen();
    await pressButton(/^Customer:/);
    await pressButton("New customer");
    await fillField("Name", "Harbour Deli");
    await pressButton("Save customer");
    await pressButton("Add a line");
    await pressButton("New product");
    await selectOption("Pack size", "Another size");
    await pressRadio("oz");
    await fillFields({
      Name: "Guji",
      "Pack weight": "10",
      "List price": "14.50",
    });
    await pressButton("Save product");
    await pressButton("Save draft");
    await phone.expectStoredRecords("products", [
      { sku: "GUJI", unit: "bag10oz" },
    ]);
    await expectRows("Harbour Deli", [/€14\.50/]);
  },
);
