import { confirmStandingOrder } from "@drumside/domain/standing/confirmStandingOrder.js";
import { skipStandingOrder } from "@drumside/domain/standing/dayCommands.js";
import { getWeekday } from "@drumside/domain/standing/schedule.js";
import {
  createStandingOrder,
  updateStandingOrder,
} from "@drumside/domain/standing/standingOrder.js";
import { getZonedDate, shiftDate } from "@drumside/domain/values/dates.js";
import { act, screen } from "@testing-library/react-native";
import {
  fillField,
  findButton,
  fireAndSettle,
  pressButton,
} from "../support/actions.js";
import { testScreen } from "../support/screenTests.js";

const getToday = ({ roastery }) =>
  getZonedDate(Date.now(), roastery.records.get("roasteries", roastery.id));

/** A standing order of 6 bags that is due on one day of the open range, today. */
async function addStandingOrder(phone, fields) {
  const { roastery } = phone;
  const today = getToday(phone);
  const standingOrder = await roastery.saveRecord(createStandingOrder, {
    customerId: (await roastery.addCustomer()).id,
    lines: [{ productId: (await roastery.addProduct()).id, qty: 6 }],
    weekdays: [getWeekday(today)],
    intervalWeeks: 2,
    startDate: today,
    ...fields,
  });
  return { standingOrderId: standingOrder.id, date: today };
}

testScreen("Orders", "confirms the week offline in 3 taps", async (phone) => {
  await addStandingOrder(phone);
  await addStandingOrder(phone);
  await phone.roastery.addDraft();
  await phone.openScreen();
  await phone.setOnline(false);
  await pressButton("To confirm");
  await pressButton(/2 standing orders to confirm/);
  await pressButton("Confirm 2 orders");
  await phone.setOnline(true);
  await phone.expectStoredRecords("orders", [
    { status: "draft" },
    { status: "confirmed" },
    { status: "confirmed" },
  ]);
});

testScreen("ThisWeek", "confirms a stepped quantity", async (phone) => {
  await addStandingOrder(phone);
  await phone.openScreen();
  await pressButton("One more");
  await screen.findByText("Usually 6");
  await pressButton("Confirm 1 order");
  await phone.expectStoredRecords("orders", [{ lines: [{ qty: 7 }] }]);
});

testScreen("ThisWeek", "takes a typed quantity", async (phone) => {
  await addStandingOrder(phone);
  await phone.openScreen();
  await pressButton("Quantity: 6");
  await fillField("Quantity", "24");
  await pressButton("Save quantity");
  expect(await findButton("Quantity: 24")).toBeOnTheScreen();
});

testScreen("ThisWeek", "leaves a skipped café out", async (phone) => {
  await addStandingOrder(phone);
  await addStandingOrder(phone);
  await phone.openScreen();
  await pressButton("Skip Harbour Deli");
  expect(await findButton("Confirm 1 order")).toBeOnTheScreen();
});

testScreen(
  "ThisWeek",
  "confirms a missed day only by itself",
  async (phone) => {
    const date = shiftDate(getToday(phone), -1);
    await addStandingOrder(phone, {
      weekdays: [getWeekday(date)],
      startDate: date,
      at: `${shiftDate(date, -2)}T12:00:00Z`,
    });
    await phone.openScreen();
    expect(
      screen.queryByRole("button", { name: "Confirm 1 order" }),
    ).toBeNull();
    await pressButton("Confirm it late");
    await phone.expectStoredRecords("orders", [{ dueDate: date }]);
  },
);

testScreen(
  "ThisWeek",
  "can be confirmed past a teammate's skip",
  async (phone) => {
    const day = await addStandingOrder(phone);
    await phone.openScreen();
    await phone.setOnline(false);
    await pressButton("Confirm 1 order");
    await phone.roastery.runCommand(skipStandingOrder, day);
    await phone.setOnline(true);
    await pressButton("Back");
    await pressButton(/^Sync status/);
    await pressButton("Confirm anyway");
    await pressButton("Make the order");
    await phone.expectStoredRecords("orders", [{ status: "confirmed" }]);
  },
);

async function askForOneMoreTooLate(phone) {
  const day = await addStandingOrder(phone);
  await phone.openScreen();
  await phone.setOnline(false);
  await pressButton("One more");
  await phone.roastery.runCommand(confirmStandingOrder, day);
  await phone.setOnline(true);
  await screen.findByText(/asked for 7 × Guji.*the order has 6/);
}

for (const answer of ["Keep it as it is", "Make it 7"]) {
  testScreen(
    "ThisWeek",
    `answers a late quantity: ${answer}`,
    async (phone) => {
      await askForOneMoreTooLate(phone);
      await pressButton(answer);
      expect(screen.queryByText(/asked for/)).toBeNull();
    },
  );
}

testScreen("OrderDetail", "makes a standing order of it", async (phone) => {
  const dueDate = getToday(phone);
  const order = await phone.roastery.addConfirmedOrder({ dueDate });
  await phone.openScreen({ orderId: order.id });
  await pressButton(/Make it a standing order/);
  await pressButton("Save standing order");
  await phone.expectStoredRecords("standingOrders", [
    { lines: [{ qty: 2 }], weekdays: [getWeekday(dueDate)] },
  ]);
});

testScreen("StandingOrderEditor", "saves a new one", async (phone) => {
  const { id: customerId } = await phone.roastery.addCustomer();
  await phone.roastery.addProduct();
  await phone.openScreen({ customerId });
  await pressButton("Add a line");
  await pressButton(/Guji Natural/);
  await pressButton("Save standing order");
  await screen.findByText("Choose at least one day");
  await fireAndSettle(screen.getByRole("checkbox", { name: "Fri" }), "press");
  await pressButton("Save standing order");
  await phone.expectStoredRecords("standingOrders", [{ weekdays: [5] }]);
});

testScreen("StandingOrders", "leads to adding a pause", async (phone) => {
  await addStandingOrder(phone);
  await phone.openScreen();
  await pressButton(/Harbour Deli/);
  await pressButton("Add a pause");
  await pressButton("Save standing order");
  expect(await screen.findByText(/Paused until/)).toBeOnTheScreen();
});

testScreen(
  "StandingOrderEditor",
  "keeps a line that a teammate added before a restored edit",
  async (phone) => {
    const { standingOrderId: id } = await addStandingOrder(phone);
    await phone.openScreen({ standingOrderId: id });
    await fillField("Usual quantity", "8");
    const { roastery } = phone;
    const addedLine = { productId: (await roastery.addProduct()).id, qty: 1 };
    await roastery.runCommand(updateStandingOrder, {
      id,
      lines: [...roastery.records.get("standingOrders", id).lines, addedLine],
    });
    await act(() => phone.backend.setOnline(true));
    phone.relaunchApp();
    await screen.findByDisplayValue("8");
    await pressButton("Save standing order");
    await phone.expectStoredRecord("standingOrders", id, {
      lines: [{ qty: 8 }, { qty: 1 }],
    });
  },
);

testScreen(
  "CustomerEditor",
  "asks which standing order goes on after a merge",
  async (phone) => {
    const kept = await phone.roastery.addCustomer({ code: "KEPT" });
    const { id: customerId } = await phone.roastery.addCustomer();
    await addStandingOrder(phone, { customerId: kept.id });
    const { standingOrderId } = await addStandingOrder(phone, { customerId });
    await phone.openScreen({ customerId });
    await pressButton("Merge with a duplicate");
    await pressButton(/KEPT/);
    await pressButton(/Only that of KEPT/);
    await pressButton("Merge customers");
    await phone.expectStoredRecord("standingOrders", standingOrderId, {
      customerId: kept.id,
      isArchived: true,
    });
  },
);

testScreen("RoastDay", "shows the unconfirmed weight", async (phone) => {
  await addStandingOrder(phone);
  await phone.openScreen({ section: "plan" });
  expect(await findButton(/1.5\skg not confirmed yet/)).toBeOnTheScreen();
});
