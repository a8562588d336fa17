import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { act, screen } from "@testing-library/react-native";
import { findButton, pressButton } from "../support/actions.js";
import { queueAdjustment } from "../support/inventoryActions.js";
import { createTestPhone } from "../support/phone.js";
import { testScreen } from "../support/screenTests.js";

test("a pending change is counted, and sent when the network returns", async () => {
  const phone = createTestPhone();
  const lot = await queueAdjustment(phone);
  await pressButton("Sync status: 1 waiting");
  expect(await screen.findByText("1 pending change")).toBeVisible();
  await phone.setOnline(true);
  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "55.000" });
});

test("the queue survives a relaunch", async () => {
  const phone = createTestPhone();
  await queueAdjustment(phone);
  phone.relaunchApp();
  expect(await findButton("Sync status: 1 waiting")).toBeVisible();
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
