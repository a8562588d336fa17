import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { confirmOrder } from "@drumside/domain/orders/statusCommands.js";
import { updateUser } from "@drumside/domain/team/user.js";
import { act } from "@testing-library/react-native";
import {
  expectFieldText,
  fillField,
  fillFields,
  findButton,
  findHeading,
  pressButton,
  selectOption,
  swipeRow,
} from "../support/actions.js";
import { queueAdjustment } from "../support/inventoryActions.js";
import { testScreen } from "../support/screenTests.js";

async function openLinkOffline(phone, path, user) {
  await phone.openWorkspace(user);
  await phone.setOnline(false);
  await phone.openLink(`drumside://app/${path}`);
}

async function openFailedChange(phone) {
  await findButton("Sync status: 1 waiting");
  await phone.setOnline(true);
  await pressButton("Sync status: 1 failed");
}

testScreen(
  "SyncStatus",
  "opens the record of a queued change",
  async (phone) => {
    const { number } = await phone.roastery.addConfirmedOrder();
    await phone.openWorkspace();
    await phone.setOnline(false);
    await swipeRow(120);
    await pressButton("Sync status: 1 waiting");
    await pressButton(new RegExp(number));
    expect(await findHeading(number)).toBeVisible();
  },
);

testScreen(
  "SyncStatus",
  "corrects an adjustment that lost to a teammate's",
  async (phone) => {
    const { id: lotId } = await queueAdjustment(phone);
    await phone.roastery.runCommand(adjustStock, {
      lotId,
      deltaKg: -58,
      reason: "roast",
    });
    await openFailedChange(phone);
    await pressButton("Edit");
    await fillField("Amount", "1");
    await pressButton("Save adjustment");
    await phone.expectStoredRecord("lots", lotId, { onHandKg: "1.000" });
  },
);

testScreen(
  "SyncStatus",
  "corrects a code that was taken meanwhile",
  async (phone) => {
    await openLinkOffline(phone, "customer-editor");
    await fillFields({ Name: "Café Ölmühle", Phone: "030 1111" });
    await pressButton("Save customer");
    await phone.roastery.addCustomer({ code: "CAFE-OLMUHLE" });
    await openFailedChange(phone);
    await pressButton("Edit");
    await fillField("Code", "OEL");
    await pressButton("Save customer");
    await phone.expectStoredRecords("customers", [
      { code: "CAFE-OLMUHLE" },
      { code: "OEL", name: "Café Ölmühle", phone: "030 1111" },
    ]);
  },
);

testScreen("SyncStatus", "corrects a refused team member", async (phone) => {
  const { admin, runCommand } = phone.roastery;
  const otherAdmin = phone.addUser("admin");
  await openLinkOffline(phone, `team/${admin.id}`);
  await fillField("Name", "Ada Lovelace");
  await selectOption("Role", "Sales");
  await pressButton("Save team member");
  await runCommand(updateUser, { id: otherAdmin.id, role: "sales" });
  await openFailedChange(phone);
  await pressButton("Edit");
  await selectOption("Role", "Admin");
  await pressButton("Save team member");
  await phone.expectStoredRecord("users", admin.id, {
    name: "Ada Lovelace",
    role: "admin",
  });
});

testScreen("SyncStatus", "reopens refused settings as typed", async (phone) => {
  const user = phone.addUser("admin");
  const setRole = (role) =>
    act(() => phone.roastery.runCommand(updateUser, { id: user.id, role }));
  await openLinkOffline(phone, "settings", user);
  await fillField("Currency", "CHF");
  await pressButton("Save settings");
  await setRole("sales");
  await openFailedChange(phone);
  await setRole("admin");
  await pressButton("Edit");
  await expectFieldText("Currency", "CHF");
});

testScreen(
  "OrderEditor",
  "replaces a draft that was confirmed meanwhile",
  async (phone) => {
    const { id } = await phone.roastery.addDraft();
    await phone.openWorkspace();
    await pressButton("SO-1001");
    await pressButton(/Guji Natural/);
    await fillField("Quantity", "4");
    await act(() => phone.roastery.runCommand(confirmOrder, { id }));
    await pressButton("Save draft");
    await pressButton("Replace with my version");
    await phone.expectStoredRecords("orders", [
      { id },
      { replacesOrderId: id, total: "50.00" },
    ]);
  },
);
