import { randomUUID } from "node:crypto";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { updateOrder } from "@drumside/domain/orders/draftCommands.js";
import { createCupping } from "@drumside/domain/quality/cupping.js";
import { screen, waitFor } from "@testing-library/react-native";
import { openSyncEngine } from "../../../sync/openSyncEngine.js";
import { createMemoryStorage } from "../../support/memoryStorage.js";
import {
  expectFieldText,
  expectText,
  fillField,
  findButton,
  findHeading,
  openTab,
  pressButton,
  selectOption,
  swipeRow,
} from "../support/actions.js";
import { scanCode, setCameraPermission } from "../support/camera.js";
import {
  enterAdjustment,
  queueAdjustment,
} from "../support/inventoryActions.js";
import { addLine, chooseCustomer } from "../support/orderActions.js";
import { testScreen } from "../support/screenTests.js";

const ORDER_ROW = /SO-1001/;

/** A teammate's live sync engine. Only one App can be rendered at a time. */
async function openSecondDevice({ backend, roastery, services, addUser }) {
  const user = addUser("sales");
  const engine = await openSyncEngine({
    identity: {
      apiUrl: services.apiUrl,
      roasteryId: roastery.id,
      userId: user.id,
    },
    api: backend.createApi({ tokens: backend.createTokens(user) }),
    storage: createMemoryStorage(),
    createId: randomUUID,
  });
  await engine.synchronize();
  return engine;
}

testScreen("OrderEditor", "Check 1: Create an order", async (phone) => {
  await phone.roastery.addCustomer({ name: "Harbour Deli" });
  await phone.roastery.addProduct({ name: "Guji", unitPrice: "12.50" });
  await phone.roastery.addProduct({ name: "Espresso", unitPrice: "40.00" });
  await phone.openWorkspace();
  await pressButton("Create");
  await chooseCustomer("Harbour Deli");
  await addLine("Guji", "3");
  await addLine("Espresso", "1");
  await pressButton("Save draft");
  expect(await findButton(ORDER_ROW)).toHaveTextContent(/€77\.50.*Draft/);
});

testScreen("OrderDetail", "Check 2: Confirm an empty draft", async (phone) => {
  const { id } = await phone.roastery.addDraft({ lines: [] });
  await phone.openScreen({ orderId: id });
  await pressButton("Confirm");
  await expectText(/needs at least one line/);
  await phone.expectStoredRecord("orders", id, { status: "draft" });
});

testScreen("Orders", "Check 3: Advance fulfillment", async (phone) => {
  const { id } = await phone.roastery.addConfirmedOrder();
  const secondDevice = await openSecondDevice(phone);
  await phone.openScreen();
  await swipeRow(120);
  // The timeout is in fake time, so it only shows that no poll is needed.
  await waitFor(
    () =>
      expect(secondDevice.getRecords().get("orders", id).fulfillment).toBe(
        "picking",
      ),
    { timeout: 5000 },
  );
  expect(await findButton(ORDER_ROW)).toHaveTextContent(/Picking/);
});

testScreen("Orders", "Check 4: Swipe on a draft", async (phone) => {
  await phone.roastery.addDraft();
  await phone.openScreen();
  await swipeRow(120);
  await expectText("Confirm the order first");
  expect(await findButton(ORDER_ROW)).toHaveTextContent(/Draft.*Unfulfilled/);
});

testScreen(
  "OrderDetail",
  "Check 5: Cancel without permission",
  async (phone) => {
    const { id } = await phone.roastery.addConfirmedOrder();
    await phone.openWorkspace(phone.addUser("warehouse"));
    await swipeRow(-120);
    expect(screen.queryByRole("button", { name: /Cancel/ })).toBeNull();
    await phone.openLink(`drumside://app/orders/${id}`);
    await findButton("Mark as picking");
    expect(screen.queryByRole("button", { name: /Cancel/ })).toBeNull();
  },
);

testScreen("LotDetail", "Check 6: Negative stock", async (phone) => {
  const lot = await phone.roastery.addLot({ onHandKg: "20" });
  await phone.openWorkspace();
  await enterAdjustment(lot, "-25");
  await pressButton("Save adjustment");
  await expectText("Adjustment would make stock negative");
  await expectFieldText("Amount", "-25");
  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "20.000" });
});

testScreen("SyncStatus", "Check 7: Offline adjustment", async (phone) => {
  const lot = await queueAdjustment(phone);
  await pressButton("Sync status: 1 waiting");
  await expectText("1 pending change");
  await phone.setOnline(true);
  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "55.000" });

  const { body } = phone.backend.requests.find(({ path }) =>
    path.endsWith("/adjustments"),
  );
  await phone.roastery.runCommand(adjustStock, { ...body, lotId: lot.id });
  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "55.000" });
});

testScreen("Scan", "Check 8: Scan a lot label", async (phone) => {
  setCameraPermission("granted");
  await phone.roastery.addLot({ code: "ETH-0142" });
  await phone.openScreen();
  await scanCode("rc:lot:ETH-0142");
  expect(await findHeading("ETH-0142")).toBeVisible();
});

testScreen("Scan", "Check 9: Camera denied", async (phone) => {
  setCameraPermission("denied");
  const { code, name } = await phone.roastery.addCustomer();
  await phone.openWorkspace();
  await openTab(/Scan/);
  await findHeading("Camera access is off");
  await fillField("Code", code);
  await pressButton("Open");
  expect(await findHeading(name)).toBeVisible();
});

testScreen("CustomerDetail", "Check 10: Log an interaction", async (phone) => {
  const { id } = await phone.roastery.addCustomer();
  await phone.openScreen({ customerId: id });
  await pressButton("Log interaction");
  await selectOption("Type", "Call");
  await fillField("Note", "Wants more decaf");
  await pressButton("Save interaction");
  await phone.expectStoredRecords("interactions", [
    { customerId: id, type: "call", note: "Wants more decaf" },
  ]);
  await expectText("1 entry");
  await expectText("Wants more decaf");
});

testScreen("OrderEditor", "Check 11: Edit conflict", async (phone) => {
  const order = await phone.roastery.addDraft();
  const secondDevice = await openSecondDevice(phone);
  await phone.openScreen({ orderId: order.id });
  await fillField("Quantity", "9");
  await secondDevice.submitChange(
    updateOrder,
    { id: order.id, lines: [{ ...order.lines[0], qty: 5 }] },
    { base: order },
  );
  await phone.expectStoredRecord("orders", order.id, { total: "62.50" });
  await pressButton("Save draft");
  await expectText("Reload and reapply");
  await phone.expectStoredRecord("orders", order.id, { total: "62.50" });
});

testScreen("LotDetail", "Check 12: Quality link", async (phone) => {
  const { id: lotId } = await phone.roastery.addLot();
  await phone.roastery.saveRecord(createCupping, {
    lotId,
    date: "2026-11-03",
    cupper: "Ada",
    form: "plain",
    score: "86.5",
  });
  await phone.openScreen({ lotId });
  expect(await findButton(/Ada/)).toHaveTextContent(/86\.5/);
});
