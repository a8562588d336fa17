import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { buildUserSessionsDelete } from "../../server/auth/sessions.js";
import {
  getButton,
  getInput,
  getRow,
  getSheet,
  getVisibleText,
  openFromMore,
  openTab,
  pressButton,
  setOffline,
  signIn,
  waitUntilLive,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const LOT_CODE = "ETH-0142";

async function enterAdjustment(page, amount) {
  await openTab(page, "Inventory");
  await getRow(page, LOT_CODE).click();
  await pressButton(page, "Adjust");
  await getInput(page, "Amount").fill(amount);
}

async function adjustOffline(page, amount) {
  await setOffline(page, true);
  await enterAdjustment(page, amount);
  await pressButton(page, "Save adjustment");
  await pressButton(page, "Back");
}

function expectStoredStock(roastery, { id }, onHandKg) {
  return expect
    .poll(() => roastery.getRecord("lots", id))
    .toMatchObject({ onHandKg });
}

test("Check 6: Negative stock", async ({ roastery, openDevice }) => {
  const lot = await roastery.addLot({ code: LOT_CODE, onHandKg: "20" });
  const page = await openDevice();
  await enterAdjustment(page, "-25");
  await pressButton(page, "Save adjustment");
  await expect(page.getByRole("alert")).toHaveText(
    "Adjustment would make stock negative",
  );
  await expectStoredStock(roastery, lot, "20.000");
});

test("Check 7: Offline adjustment", async ({ roastery, openDevice }) => {
  const lot = await roastery.addLot({ code: LOT_CODE, onHandKg: "60" });
  const page = await openDevice();
  await adjustOffline(page, "5");
  await openFromMore(page, "Sync status");
  await expect(getVisibleText(page, "1 pending change")).toBeVisible();

  const sentRequest = page.waitForRequest((request) =>
    request.postData()?.includes("deltaKg"),
  );
  await setOffline(page, false);
  await expect(getVisibleText(page, "0 pending changes")).toBeVisible();
  const client = await roastery.createClient();
  const replay = await client.post(
    `/lots/${lot.id}/adjustments`,
    (await sentRequest).postDataJSON(),
  );

  expect(replay.status).toBe(200);
  await expectStoredStock(roastery, lot, "55.000");
});

test("the sheet shows the resulting stock before saving", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addLot({ code: LOT_CODE, onHandKg: "60" });
  const page = await openDevice();
  await enterAdjustment(page, "93,5");
  await page.getByRole("radio", { name: "Add" }).click();
  await expect(getSheet(page)).toContainText("On hand 60 kg → 153.5 kg");
});

for (const [locale, reading] of [
  ["en-GB", "1250 kg"],
  ["de-DE", "1,25 kg"],
]) {
  test(`1,250 is shown to be read as ${reading} in ${locale}`, async ({
    roastery,
    openDevice,
  }) => {
    await roastery.addLot({ code: LOT_CODE });
    const page = await openDevice(roastery.admin, { locale });
    await enterAdjustment(page, "1,250");
    await expect(getSheet(page)).toContainText(`Read as ${reading}`);
  });
}

test("Save tapped twice logs one adjustment", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addLot({ code: LOT_CODE });
  const page = await openDevice();
  await enterAdjustment(page, "5");
  await getButton(page, "Save adjustment").evaluate((button) => {
    button.click();
    button.click();
  });
  await pressButton(page, "Back");
  await waitUntilLive(page);
  expect(await roastery.listRecords("adjustments")).toHaveLength(1);
});

test("a lot below the low-stock level has a badge", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addLot({ code: "AT-LEVEL", onHandKg: "30" });
  await roastery.addLot({ code: "BELOW", onHandKg: "29.999" });
  const page = await openDevice();
  await openTab(page, "Inventory");
  await expect(getRow(page, "Low stock")).toHaveText([/BELOW/]);
});

test("an offline adjustment that lost to a teammate's stays editable", async ({
  roastery,
  openDevice,
}) => {
  const lot = await roastery.addLot({ code: LOT_CODE, onHandKg: "60" });
  const page = await openDevice();
  await adjustOffline(page, "40");
  await roastery.runCommand(adjustStock, {
    lotId: lot.id,
    deltaKg: -30,
    reason: "roast",
  });
  await setOffline(page, false);

  await pressButton(page, "Sync status: 1 failed");
  await pressButton(page, "Edit");
  await getInput(page, "Amount").fill("20");
  await pressButton(page, "Save adjustment");

  await expectStoredStock(roastery, lot, "10.000");
});

test("signing out with a pending change warns first", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addLot({ code: LOT_CODE });
  const page = await openDevice();
  await adjustOffline(page, "5");
  await openFromMore(page, "Sign out");
  await expect(getSheet(page)).toContainText("1 change not synced");
});

test("an expired session leads to Sign-in and keeps the queue", async ({
  server,
  roastery,
  openDevice,
}) => {
  const lot = await roastery.addLot({ code: LOT_CODE, onHandKg: "60" });
  const page = await openDevice();
  await adjustOffline(page, "5");
  await buildUserSessionsDelete(roastery.admin).execute(server.database.db);
  await setOffline(page, false);
  await signIn(page, server.inbox, roastery.admin.email);
  await expectStoredStock(roastery, lot, "55.000");
});
