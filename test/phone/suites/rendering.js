import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { act, screen } from "@testing-library/react-native";
import {
  expectRows,
  expectText,
  findButton,
  openTab,
  swipeRow,
} from "../support/actions.js";
import { testScreen } from "../support/screenTests.js";

/** React replaces an element's props at each render. */
const listRowProps = () =>
  screen
    .getAllByText(/^SO-\d+$/, { includeHiddenElements: true })
    .map(({ props }) => props);

/** Resolves to the middle one of three orders, and a count of the rows rendered since. */
async function openOrders(phone) {
  await phone.roastery.addConfirmedOrder();
  const order = await phone.roastery.addConfirmedOrder();
  await phone.roastery.addConfirmedOrder();
  await phone.openScreen();
  const initialProps = listRowProps();
  const countRenders = () =>
    listRowProps().filter((props) => !initialProps.includes(props)).length;
  return { order, countRenders };
}

async function advanceWhileHidden({ roastery }, { id }) {
  await openTab(/Customers/);
  await act(async () => {
    await roastery.runCommand(advanceOrder, { id });
    await roastery.addCustomer({ name: "Corner Bakery" });
  });
  await expectText("Corner Bakery");
}

testScreen(
  "Orders",
  "renders only the row that a teammate changed",
  async (phone) => {
    const { order, countRenders } = await openOrders(phone);
    await act(() => phone.roastery.runCommand(advanceOrder, { id: order.id }));
    await expectRows(order.number, [/Picking/]);
    expect(countRenders()).toBe(1);
  },
);

testScreen("Orders", "renders only the row that was swiped", async (phone) => {
  const { order, countRenders } = await openOrders(phone);
  await swipeRow(120, 1);
  await expectRows(order.number, [/Picking/]);
  await findButton("Sync status: Live");
  expect(countRenders()).toBe(1);
});

testScreen("Orders", "renders no change while it is hidden", async (phone) => {
  const { order, countRenders } = await openOrders(phone);
  await advanceWhileHidden(phone, order);
  expect(countRenders()).toBe(0);
});

testScreen(
  "Orders",
  "shows what changed while it was hidden",
  async (phone) => {
    const { order } = await openOrders(phone);
    await advanceWhileHidden(phone, order);
    await openTab(/Orders/);
    await expectRows(order.number, [/Picking/]);
  },
);
