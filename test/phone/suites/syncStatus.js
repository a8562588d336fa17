import { COMMANDS } from "@drumside/domain/changes/commands.js";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { CHANGE_EDITORS } from "../../../screens/sync/editors/changeEditors.js";
import {
  fillField,
  findButton,
  openTab,
  pressButton,
} from "../support/actions.js";
import { scanCode, setCameraPermission } from "../support/camera.js";
import { queueAdjustment } from "../support/inventoryActions.js";
import { createTestPhone } from "../support/phone.js";
import { testScreen } from "../support/screenTests.js";

test("every command says whether a failed change of it has an editor", () => {
  expect(Object.keys(CHANGE_EDITORS).sort()).toEqual(
    COMMANDS.map(({ name }) => name).sort(),
  );
});

test("the queue survives a relaunch", async () => {
  const phone = createTestPhone();
  await queueAdjustment(phone);
  phone.relaunchApp();
  expect(await findButton("Sync status: 1 waiting")).toBeVisible();
});

test("a damaged cache is explained while offline", async () => {
  const phone = createTestPhone();
  await queueAdjustment(phone);
  const keys = await AsyncStorage.getAllKeys();
  const bucketKeys = keys.filter((key) => key.includes("records:"));
  await AsyncStorage.multiSet(bucketKeys.map((key) => [key, "{"]));
  phone.relaunchApp();
  expect(
    await screen.findByText(/unsent changes are safe.*keeps trying/),
  ).toBeVisible();
});

testScreen("SyncStatus", "explains and retries a failure", async (phone) => {
  const lot = await queueAdjustment(phone);
  const adjustAsTeammate = (deltaKg) =>
    act(() =>
      phone.roastery.runCommand(adjustStock, {
        lotId: lot.id,
        deltaKg,
        reason: "correction",
      }),
    );
  await adjustAsTeammate(-58);
  await phone.setOnline(true);
  await pressButton("Sync status: 1 failed");
  expect(
    await screen.findByText("Adjustment would make stock negative"),
  ).toBeVisible();

  await adjustAsTeammate(10);
  await pressButton("Retry");
  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "7.000" });
});

testScreen("SyncStatus", "weighs a refused count again", async (phone) => {
  setCameraPermission("granted");
  const lot = await phone.roastery.addLot({ onHandKg: "60" });
  await phone.openWorkspace();
  await phone.setOnline(false);
  await openTab(/Inventory/);
  await pressButton("Stock count");
  await scanCode(`rc:lot:${lot.code}`);
  await fillField("Weight", "5.8");
  await pressButton("Next");
  await pressButton("Review 1 lot");
  await pressButton("Save count");
  await act(async () => jest.advanceTimersByTime(1000));
  await phone.roastery.runCommand(adjustStock, {
    lotId: lot.id,
    deltaKg: -10,
    reason: "loss",
  });
  await phone.setOnline(true);

  await pressButton("Sync status: 1 failed");
  await pressButton("Edit");
  await fillField("Weight", "48");
  await pressButton("Save count");

  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "48.000" });
});
