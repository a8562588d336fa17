import {
  getInput,
  getRow,
  getSheet,
  openTab,
  pressButton,
  setOffline,
} from "./support/actions.js";
import { CAMERA_ALLOWED, renderBarcode } from "./support/camera.js";
import { expect, test } from "./support/fixtures.js";

async function openStockCount(page) {
  await openTab(page, "Inventory");
  await pressButton(page, "Stock count");
}

function expectStoredStock(roastery, expectedKgByCode) {
  async function getKgByCode() {
    const lots = await roastery.listRecords("lots");
    return Object.fromEntries(lots.map((lot) => [lot.code, lot.onHandKg]));
  }
  return expect.poll(getKgByCode).toEqual(expectedKgByCode);
}

test("lots counted offline, by camera and by bags, are corrected after a reconnect", async ({
  roastery,
  openDevice,
  showToCamera,
}) => {
  await roastery.addLot({ code: "ETH-1", onHandKg: "60" });
  await roastery.addLot({ code: "GUA-1", onHandKg: "140", bagWeightKg: "69" });
  await showToCamera(await renderBarcode("qrcode", "rc:lot:ETH-1"));
  const page = await openDevice(roastery.admin, CAMERA_ALLOWED);
  await openStockCount(page);
  await getInput(page, "Weight").fill("52,5");
  await setOffline(page, true);
  await pressButton(page, "Next");

  await pressButton(page, "Choose a lot");
  await getRow(getSheet(page), "GUA-1").click();
  await page.getByRole("radio", { name: "Bags" }).click();
  await getInput(page, "Bags").fill("2");
  await getInput(page, "Open bag").fill("4");
  await pressButton(page, "Next");

  await pressButton(page, "Review 2 lots");
  await expect(getRow(page, "ETH-1")).toContainText("7.5 kg short");
  await expect(getRow(page, "GUA-1")).toContainText("2 kg over");
  await pressButton(page, "Save count");
  await expect(getRow(page, "ETH-1")).toContainText("Waiting to sync");
  await setOffline(page, false);
  await expectStoredStock(roastery, { "ETH-1": "52.500", "GUA-1": "142.000" });
});
