import { setCustomerPrice } from "@drumside/domain/customers/priceCommands.js";
import { act, screen } from "@testing-library/react-native";
import {
  expectFieldText,
  expectRows,
  expectText,
  fillField,
  pressButton,
} from "../support/actions.js";
import { addLine, chooseCustomer } from "../support/orderActions.js";
import { testScreen } from "../support/screenTests.js";

/** Resolves to a customer who pays 11.00, not 12.50, for each of `productNames`. */
async function addCustomerWithPrices(roastery, productNames) {
  const customer = await roastery.addCustomer();
  for (const name of productNames) {
    const { id: productId } = await roastery.addProduct({ name });
    await roastery.runCommand(setCustomerPrice, {
      customerId: customer.id,
      productId,
      unitPrice: "11",
    });
  }
  return customer;
}

const listUnitPrices = () =>
  screen.getAllByLabelText("Unit price").map(({ props }) => props.value);

testScreen(
  "CustomerDetail",
  "sends an offline price over a teammate's",
  async (phone) => {
    const { id: customerId } = await phone.roastery.addCustomer();
    const { id: productId, name } = await phone.roastery.addProduct();
    const ids = { customerId, productId };
    await phone.openScreen({ customerId });
    await phone.setOnline(false);
    await phone.roastery.runCommand(setCustomerPrice, {
      ...ids,
      unitPrice: "11",
    });
    await act(async () => jest.advanceTimersByTime(1000));
    await pressButton("Add a price");
    await pressButton(new RegExp(name));
    await fillField("Customer price", "10,75");
    await pressButton("Save price");
    await expectRows(new RegExp(name), [/Waiting to sync/]);
    await phone.setOnline(true);
    await phone.expectStoredRecords("customerPrices", [
      { ...ids, unitPrice: "10.75" },
    ]);
  },
);

testScreen("CustomerDetail", "removes a price", async (phone) => {
  const { id } = await addCustomerWithPrices(phone.roastery, ["Guji"]);
  await phone.openScreen({ customerId: id });
  await pressButton(/Guji/);
  await pressButton("Remove price");
  await expectText(/pays list prices/);
  await phone.expectStoredRecords("customerPrices", []);
});

testScreen(
  "OrderEditor",
  "starts a line from the customer's price",
  async (phone) => {
    const { name } = await addCustomerWithPrices(phone.roastery, ["Guji"]);
    await phone.openScreen();
    await chooseCustomer(name);
    await addLine("Guji", "2");
    await expectFieldText("Unit price", "11.00");
    await expectText("Customer price");
    await expectText(/List price €12\.50/);
  },
);

testScreen(
  "OrderEditor",
  "reprices untyped lines for another customer",
  async (phone) => {
    const { name } = await addCustomerWithPrices(phone.roastery, [
      "Guji",
      "Huila",
    ]);
    await phone.roastery.addCustomer({ name: "Velo" });
    await phone.openScreen();
    await addLine("Huila", "1");
    await fillField("Unit price", "9");
    await addLine("Guji", "1");
    await chooseCustomer(name);
    expect(listUnitPrices()).toEqual(["9", "11.00"]);
    await chooseCustomer("Velo");
    expect(listUnitPrices()).toEqual(["9", "12.50"]);
  },
);
