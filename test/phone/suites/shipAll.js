import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { act, screen } from "@testing-library/react-native";
import { expectText, findButton, pressButton } from "../support/actions.js";
import { expectFulfillments } from "../support/orderActions.js";
import { getPastDate } from "../support/roastingRecords.js";
import { testScreen } from "../support/screenTests.js";

async function addOrders(roastery, fulfillments) {
  const orders = [];
  for (const fulfillment of fulfillments) {
    orders.push(await roastery.addConfirmedOrder({ fulfillment }));
  }
  return orders;
}

testScreen(
  "RoastDay",
  "ships all packed orders, also offline",
  async (phone) => {
    await addOrders(phone.roastery, ["picking", "packed", "packed"]);
    await phone.openScreen({ section: "pack" });
    await pressButton("Ship 2 packed orders");
    await phone.setOnline(false);
    await pressButton("Mark them as shipped");
    await expectText(/Shipped 2 orders/);
    await phone.setOnline(true);
    await expectFulfillments(phone, ["picking", "shipped", "shipped"]);
  },
);

testScreen(
  "RoastDay",
  "ships no order that changed while it asked",
  async (phone) => {
    const [{ id }] = await addOrders(phone.roastery, ["packed", "packed"]);
    await phone.openScreen({ section: "pack" });
    await pressButton("Ship 2 packed orders");
    await act(async () => {
      await phone.roastery.runCommand(cancelOrder, { id });
      await addOrders(phone.roastery, ["packed", "packed"]);
    });
    await screen.findByText("Ship 3 packed orders", {
      includeHiddenElements: true,
    });
    await pressButton("Mark them as shipped");
    await expectFulfillments(phone, ["packed", "shipped", "packed", "packed"]);
  },
);

testScreen(
  "Orders",
  "does not offer to ship a cancelled order",
  async (phone) => {
    const [{ id }] = await addOrders(phone.roastery, [
      "packed",
      "packed",
      "packed",
    ]);
    await phone.roastery.runCommand(cancelOrder, { id });
    await phone.openScreen({ only: "packed" });
    expect(await findButton("Ship 2 packed orders")).toBeVisible();
  },
);

testScreen(
  "RoastDay",
  "ships no order early while a later day is shown",
  async (phone) => {
    const dueDate = getPastDate(-1);
    await addOrders(phone.roastery, ["packed", "packed"]);
    await phone.roastery.addConfirmedOrder({ fulfillment: "packed", dueDate });
    await phone.openScreen({ section: "pack", dueBy: dueDate });
    await pressButton(/^Ship \d packed orders/);
    await pressButton("Mark them as shipped");
    await expectFulfillments(phone, ["shipped", "shipped", "packed"]);
  },
);
