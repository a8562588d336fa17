import {
  getInput,
  getRow,
  getSheet,
  getVisibleText,
  openFromMore,
  openTab,
  pressButton,
  setOffline,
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

test("a German browser reads 1,250 as 1,25 kg", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addLot({ code: LOT_CODE });
  const page = await openDevice(roastery.admin, { locale: "de-DE" });
  await enterAdjustment(page, "1,250");
  await expect(getSheet(page)).toContainText("Read as 1,25 kg");
});

test("at 320 wide, a lot's weight goes under its long code", async ({
  roastery,
  openLink,
}) => {
  const code = "ETH-YIRGACHEFFE-0142";
  await roastery.addLot({ code, onHandKg: "12345.5" });
  const viewport = { width: 320, height: 640 };
  const card = getRow(await openLink("/app/lots", { viewport }), code);
  const codeBox = await card.getByText(code).boundingBox();
  const weightBox = await card.getByText("12,345.5 kg").boundingBox();
  expect(weightBox.y).toBeGreaterThanOrEqual(codeBox.y + codeBox.height);
});
