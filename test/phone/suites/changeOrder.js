import { updateOrder } from "@drumside/domain/orders/draftCommands.js";
import { reviseConfirmedOrder } from "@drumside/domain/orders/reviseCommand.js";
import { screen, act } from "@testing-library/react-native";
import {
  expectText,
  fillField,
  findButton,
  findHeading,
  pressButton,
  pressRadio,
  queryButton,
  swipeRow,
} from "../support/actions.js";
import { scanCode, setCameraPermission } from "../support/camera.js";
import { getPastTime } from "../support/orderActions.js";
import { createTestPhone } from "../support/phone.js";
import { testScreen } from "../support/screenTests.js";

async function setQuantity(phone, { id, lines }, qty, { role, at } = {}) {
  const { orders } = await phone.roastery.runCommand(
    reviseConfirmedOrder,
    { id, lines: [{ ...lines[0], qty }], at },
    { ...phone.roastery.admin, role: role ?? "admin" },
  );
  return orders[0];
}

async function addTwoBags() {
  await pressButton("Change order");
  await pressButton("One more");
  await pressButton("One more");
  await pressButton("Save");
}

/** A phone on the list, with a packed order that the warehouse wants changed. */
async function openWaitingChange() {
  const phone = createTestPhone();
  const order = await phone.roastery.addConfirmedOrder({
    fulfillment: "packed",
  });
  await setQuantity(phone, order, 4, { role: "warehouse" });
  await phone.openWorkspace();
  return { phone, order };
}

testScreen(
  "OrderDetail",
  "adds two bags in four taps, offline",
  async (phone) => {
    const { id } = await phone.roastery.addConfirmedOrder();
    await phone.openScreen({ orderId: id });
    await phone.setOnline(false);
    await addTwoBags();
    await findHeading("SO-1001-2");
    await phone.setOnline(true);
    await phone.expectStoredRecords("orders", [
      { id, status: "cancelled" },
      { number: "SO-1001-2", status: "confirmed", total: "50.00" },
    ]);
  },
);

testScreen(
  "OrderDetail",
  "says that a packed order is back at picking",
  async (phone) => {
    const { id } = await phone.roastery.addConfirmedOrder({
      fulfillment: "packed",
    });
    await phone.openScreen({ orderId: id });
    await addTwoBags();
    await expectText("Changed. It is now SO-1001-2, and back at picking");
  },
);

testScreen(
  "OrderDetail",
  "opens Change from a confirmed line",
  async (phone) => {
    const { id } = await phone.roastery.addConfirmedOrder();
    await phone.openScreen({ orderId: id });
    await pressButton(/Guji Natural/);
    expect(await findHeading("Change SO-1001")).toBeVisible();
  },
);

testScreen(
  "OrderDetail",
  "opens nothing from a shipped line",
  async (phone) => {
    const { id } = await phone.roastery.addConfirmedOrder({
      fulfillment: "shipped",
    });
    await phone.openScreen({ orderId: id });
    await expectText(/Guji Natural/);
    expect(queryButton(/Guji Natural/)).toBeNull();
  },
);

testScreen(
  "OrderDetail",
  "keeps a note that a teammate writes during a change",
  async (phone) => {
    const { id, version: baseVersion } =
      await phone.roastery.addConfirmedOrder();
    await phone.openScreen({ orderId: id });
    await pressButton("Change order");
    await fillField("Quantity", "4");
    await act(() =>
      phone.roastery.runCommand(updateOrder, { id, baseVersion, note: "Ring" }),
    );
    await pressButton("Save");
    await phone.expectStoredRecords("orders", [{ id }, { note: "Ring" }]);
  },
);

testScreen("OrderConflict", "asks which quantity stays", async (phone) => {
  const order = await phone.roastery.addConfirmedOrder();
  await phone.openWorkspace();
  await pressButton(/SO-1001/);
  await phone.setOnline(false);
  await addTwoBags();
  await act(() => setQuantity(phone, order, 9));
  await phone.setOnline(true);
  await pressButton("Reload and reapply");
  await pressRadio("Keep mine");
  await pressButton("Reapply my version");
  await phone.expectStoredRecords("orders", [
    { status: "cancelled" },
    { status: "cancelled" },
    { number: "SO-1001-3", lines: [{ qty: 4 }] },
  ]);
  expect(await findHeading("SO-1001-3")).toBeVisible();
});

test("the warehouse's change waits, and offers them no Confirm", async () => {
  const phone = createTestPhone();
  await phone.roastery.addConfirmedOrder();
  await phone.openWorkspace(phone.addUser("warehouse"));
  await pressButton(/SO-1001/);
  await addTwoBags();
  await pressButton(/Change waiting: SO-1001-2/);
  await expectText(/waits for admin or sales to confirm/);
  expect(queryButton("Confirm")).toBeNull();
});

test("a waiting change shows what it changes", async () => {
  await openWaitingChange();
  await pressButton(/SO-1001-2/);
  await expectText("Was 2 × €12.50");
});

test("the list marks an order and its waiting change", async () => {
  await openWaitingChange();
  expect(await screen.findAllByText("Change waiting")).toHaveLength(2);
});

test("shipping an order with a waiting change asks first", async () => {
  const { phone, order } = await openWaitingChange();
  await swipeRow(120, 1);
  await findHeading("A change to SO-1001 is waiting");
  await pressButton("Ship it as it is");
  await phone.expectStoredRecord("orders", order.id, {
    fulfillment: "shipped",
  });
});

test("a confirmed change takes the earlier version off the list", async () => {
  await openWaitingChange();
  await pressButton(/SO-1001-2/);
  await pressButton("Confirm");
  await pressButton("Confirm the change");
  await pressButton("Back");
  await findButton(/SO-1001-2/);
  expect(queryButton(/SO-1001(?!-)/)).toBeNull();
});

testScreen(
  "Scan",
  "opens the current version from an old slip",
  async (phone) => {
    const at = getPastTime(200);
    const first = await phone.roastery.addConfirmedOrder({ at });
    await setQuantity(phone, await setQuantity(phone, first, 3, { at }), 4, {
      at,
    });
    setCameraPermission("granted");
    await phone.openScreen();
    await scanCode(`rc:order:${first.code}`);
    expect(await findHeading("SO-1001-3")).toBeVisible();
  },
);
