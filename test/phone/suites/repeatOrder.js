import { setCustomerPrice } from "@drumside/domain/customers/priceCommands.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import {
  expectFieldText,
  expectNoText,
  expectText,
  pressButton,
  queryButton,
} from "../support/actions.js";
import { chooseCustomer, getPastTime } from "../support/orderActions.js";
import { testScreen } from "../support/screenTests.js";

const getPastDate = (daysAgo) => getPastTime(daysAgo).slice(0, 10);

testScreen(
  "OrderEditor",
  "repeats at today's prices in 4 taps from Orders",
  async (phone) => {
    const { customerId, lines } = await phone.roastery.addConfirmedOrder({
      at: getPastTime(7),
      dueDate: getPastDate(4),
    });
    const [{ productId }] = lines;
    await phone.roastery.runCommand(setCustomerPrice, {
      customerId,
      productId,
      unitPrice: "11",
    });
    await phone.openWorkspace();
    await pressButton("New order");
    await pressButton("Repeat last order");
    await pressButton("Harbour Deli");
    await pressButton("Save draft");
    await phone.expectStoredRecords("orders", [
      { status: "confirmed" },
      { status: "draft", customerId, total: "22.00", dueDate: getPastDate(-3) },
    ]);
  },
);

testScreen(
  "CustomerDetail",
  "repeats an order without its archived product",
  async (phone) => {
    const archived = await phone.roastery.addProduct({ name: "Winter Blend" });
    const current = await phone.roastery.addProduct();
    const { customerId } = await phone.roastery.addConfirmedOrder({
      lines: [archived, current].map(({ id }) => ({
        productId: id,
        qty: 2,
        unitPrice: "9",
      })),
    });
    await phone.roastery.runCommand(updateProduct, {
      id: archived.id,
      isArchived: true,
    });
    await phone.openScreen({ customerId });
    await pressButton("Repeat last order");
    await expectText(/Winter Blend.* is archived/);
    await pressButton("Save draft");
    await phone.expectStoredRecords("orders", [
      { status: "confirmed" },
      { status: "draft", customerId, total: "25.00" },
    ]);
  },
);

testScreen(
  "OrderEditor",
  "repeats an order past the cache once connected",
  async (phone) => {
    await phone.roastery.addConfirmedOrder({
      at: getPastTime(200),
      fulfillment: "delivered",
    });
    await phone.openScreen();
    await phone.setOnline(false);
    await chooseCustomer("Harbour Deli");
    await pressButton("Repeat last order");
    await expectText(/90 days need a connection/);
    await phone.setOnline(true);
    await expectNoText(/Last synced/);
    await pressButton("Repeat last order");
    await expectFieldText("Quantity", "2");
  },
);

testScreen(
  "CustomerDetail",
  "offers no repeat before a first order",
  async (phone) => {
    const { id: customerId } = await phone.roastery.addCustomer();
    await phone.openScreen({ customerId });
    await expectText("This customer has not ordered yet.");
    expect(queryButton("Repeat last order")).toBeNull();
  },
);
