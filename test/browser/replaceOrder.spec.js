import { buildReplacementFields } from "@drumside/domain/orders/replacement.js";
import { confirmOrder } from "@drumside/domain/orders/statusCommands.js";
import {
  getButton,
  getInput,
  getRow,
  getSheet,
  getVisibleText,
  openTab,
  pressButton,
  setOffline,
} from "./support/actions.js";
import { expectStoredRecord } from "./support/backOfficeActions.js";
import { CAMERA_ALLOWED, renderBarcode } from "./support/camera.js";
import { expect, test } from "./support/fixtures.js";
import { getPastTime } from "./support/orderActions.js";

test("a replacement confirmed offline cancels the original after Cancel's dialog", async ({
  roastery,
  openDevice,
}) => {
  const original = await roastery.addConfirmedOrder();
  const page = await openDevice();
  await setOffline(page, true);
  await getRow(page, "SO-1001").click();

  await pressButton(page, "Replace order");
  await getInput(page, "Quantity").fill("4");
  await pressButton(page, "Save draft");
  await pressButton(page, "Confirm");
  await expect(getSheet(page)).toContainText("Cancel SO-1001?");
  await pressButton(page, "Cancel and replace it");
  await pressButton(page, "Back");
  await setOffline(page, false);

  await expect(getRow(page, /Replaced by SO-1002/)).toBeVisible();
  await expectStoredRecord(roastery, "orders", {
    id: original.id,
    status: "cancelled",
  });
  await expectStoredRecord(roastery, "orders", {
    replacesOrderId: original.id,
    status: "confirmed",
    total: "50.00",
  });
});

test("the warehouse role is not offered Confirm on a replacement", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addDraft(
    buildReplacementFields(await roastery.addConfirmedOrder()),
  );
  const page = await openDevice(await roastery.addUser("warehouse"));

  await getRow(page, "SO-1002").click();

  await expect(getVisibleText(page, "Only admin or sales")).toBeVisible();
  await expect(getButton(page, "Confirm")).toBeHidden();
});

test("scanning a slip from past the cache leads through its replacements", async ({
  roastery,
  openDevice,
  showToCamera,
}) => {
  const at = getPastTime(200);
  const first = await roastery.addConfirmedOrder({ at });
  const second = await roastery.addConfirmedOrder({
    ...buildReplacementFields(first),
    at,
  });
  await roastery.addConfirmedOrder({
    ...buildReplacementFields(second),
    at,
    fulfillment: "delivered",
  });
  await showToCamera(await renderBarcode("qrcode", `rc:order:${first.code}`));
  const page = await openDevice(roastery.admin, CAMERA_ALLOWED);

  await openTab(page, "Scan");
  await expect(getRow(page, "Replaced by SO-1002")).toBeVisible();
  await getRow(page, "Then by SO-1003").click();

  await expect(page.getByRole("heading", { name: "SO-1003" })).toBeVisible();
});

test("an edit of a draft that was confirmed meanwhile can become its replacement", async ({
  roastery,
  openLink,
}) => {
  const { id } = await roastery.addDraft();
  const page = await openLink(`/app/orders/${id}`);
  await getRow(page, "Guji Natural").click();
  await getInput(page, "Quantity").fill("4");
  await roastery.runCommand(confirmOrder, { id });
  await expect(page.getByText("Mark as picking")).toBeAttached();
  await pressButton(page, "Save draft");

  await pressButton(page, "Replace with my version");

  await expectStoredRecord(roastery, "orders", {
    replacesOrderId: id,
    total: "50.00",
  });
});
