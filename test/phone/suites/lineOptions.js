import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { setDeliveryCharge } from "@drumside/domain/orders/setDeliveryCharge.js";
import {
  expectFieldText,
  expectNoText,
  expectText,
  fillField,
  fillFields,
  findButton,
  pressButton,
  pressRadio,
} from "../support/actions.js";
import { testScreen } from "../support/screenTests.js";

/** Opens a new order, and adds one bag at 12.50. */
async function startOrder(phone) {
  const { id: customerId } = await phone.roastery.addCustomer();
  await phone.roastery.addProduct();
  await phone.openScreen({ customerId });
  await pressButton("Add a line");
  await pressButton(/Guji Natural/);
}

async function startChargedOrder(phone) {
  await phone.roastery.runCommand(setDeliveryCharge, {
    amount: 6,
    minimumTotal: 50,
  });
  await startOrder(phone);
  await findButton("Remove Delivery");
}

async function expectSavedOrder(phone, fields) {
  await pressButton("Save and confirm");
  await phone.expectStoredRecords("orders", [
    { status: "confirmed", ...fields },
  ]);
}

testScreen(
  "OrderEditor",
  "saves and confirms, with a PO number",
  async (phone) => {
    await startOrder(phone);
    await pressButton("Add a PO number");
    await fillField("PO number", " 0042 ");
    await expectSavedOrder(phone, { poNumber: "0042" });
  },
);

testScreen("OrderEditor", "makes a sample free", async (phone) => {
  await startOrder(phone);
  await pressButton("Sample, discount and more");
  await pressRadio("Sample");
  await expectSavedOrder(phone, { lines: [{ mark: "sample" }], total: "0.00" });
});

testScreen(
  "OrderEditor",
  "restores the price of a line that is no sample after all",
  async (phone) => {
    await startOrder(phone);
    await pressButton("Sample, discount and more");
    await pressRadio("Sample");
    await pressRadio("This time only");
    await expectFieldText("Unit price", "12.50");
  },
);

testScreen("OrderEditor", "takes a discount off a line", async (phone) => {
  await startOrder(phone);
  await pressButton("Sample, discount and more");
  await fillField("Discount", "2.5");
  await expectSavedOrder(phone, { netTotal: "10.00" });
});

testScreen(
  "OrderEditor",
  "adds the delivery charge under the minimum",
  async (phone) => {
    await startChargedOrder(phone);
    await expectText("€18.50");
    await expectSavedOrder(phone, { total: "18.50" });
  },
);

testScreen(
  "OrderEditor",
  "takes the charge off at the minimum",
  async (phone) => {
    await startChargedOrder(phone);
    await fillField("Quantity", "4");
    await expectNoText("Delivery");
    await expectSavedOrder(phone, { total: "50.00" });
  },
);

testScreen("OrderEditor", "leaves a removed charge off", async (phone) => {
  await startChargedOrder(phone);
  await pressButton("Remove Delivery");
  await fillField("Quantity", "2");
  await expectSavedOrder(phone, { total: "25.00" });
});

testScreen("OrderEditor", "adds no charge to a follow-up", async (phone) => {
  const { addConfirmedOrder, addProduct, runCommand } = phone.roastery;
  await runCommand(setDeliveryCharge, { amount: 6, minimumTotal: 50 });
  const { id: productId } = await addProduct();
  const { id, lines } = await addConfirmedOrder({
    lines: [{ productId, qty: 8, unitPrice: "12.50" }],
    fulfillment: "picking",
  });
  const packed = [{ lineId: lines[0].id, qty: 4, remainder: "follow" }];
  const { orders } = await runCommand(advanceOrder, { id, packed });
  await phone.openScreen({ replacesOrderId: orders[1].id });
  await fillField("Quantity", "3");
  await pressButton("Save");
  await phone.expectStoredRecords("orders", [
    { number: "SO-1001" },
    { number: "SO-1002" },
    { number: "SO-1002-2", total: "37.50" },
  ]);
});

testScreen("DeliveryCharge", "sets the rule", async (phone) => {
  await phone.openScreen();
  await fillFields({ Charge: "6.5", "Minimum order": "60" });
  await pressButton("Save");
  await phone.expectStoredRecords("roasteries", [
    { deliveryCharge: { minimumTotal: "60.00" } },
  ]);
});
