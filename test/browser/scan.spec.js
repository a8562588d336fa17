import {
  getButton,
  getInput,
  getVisibleText,
  openTab,
  pressButton,
  setOffline,
} from "./support/actions.js";
import {
  CAMERA_ALLOWED,
  CAMERA_DENIED,
  renderBarcode,
} from "./support/camera.js";
import { expect, test } from "./support/fixtures.js";

function expectHeading(page, name) {
  return expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

/** Types as a handheld scanner does: into whatever has the focus, then Enter. */
async function typeWithHandheld(page, text) {
  await expect(getInput(page, "Code")).toBeFocused();
  await page.keyboard.type(`${text}\n`);
}

const CAMERA_CASES = [
  {
    title: "Check 8: Scan a lot label",
    symbology: "qrcode",
    text: "rc:lot:ETH-0142",
    code: "ETH-0142",
  },
  {
    title: "The camera reads a Code128",
    symbology: "code128",
    text: "KEN-0207",
    code: "KEN-0207",
  },
  {
    title: "The camera reads an EAN-13",
    symbology: "ean13",
    text: "4006381333931",
    code: "4006381333931",
  },
];

for (const { title, symbology, text, code } of CAMERA_CASES) {
  test(title, async ({ roastery, openDevice, showToCamera }) => {
    await roastery.addLot({ code });
    await showToCamera(await renderBarcode(symbology, text));
    const page = await openDevice(roastery.admin, CAMERA_ALLOWED);

    await openTab(page, "Scan");

    await expectHeading(page, code);
    await expect(getButton(page, "Adjust")).toBeVisible();
  });
}

test("A label held in view opens one screen, and scans again after going back", async ({
  roastery,
  openDevice,
  showToCamera,
}) => {
  await roastery.addLot({ code: "ETH-0142" });
  await showToCamera(await renderBarcode("qrcode", "rc:lot:ETH-0142"));
  const page = await openDevice(roastery.admin, CAMERA_ALLOWED);
  await openTab(page, "Scan");
  await expectHeading(page, "ETH-0142");
  await expect(page.locator("video")).toHaveCount(0);

  await pressButton(page, "Back");

  await expectHeading(page, "Point at a label");
  await expectHeading(page, "ETH-0142");
});

test("Check 9: Camera denied", async ({ roastery, openDevice }) => {
  await roastery.addLot({ code: "ETH-0142" });
  const page = await openDevice(roastery.admin, CAMERA_DENIED);
  await openTab(page, "Scan");
  await expect(
    getVisibleText(page, "needs the camera to read labels"),
  ).toBeVisible();
  await expect(getButton(page, "Open settings")).toBeVisible();

  await getInput(page, "Code").fill("eth-0142");
  await pressButton(page, "Open");

  await expectHeading(page, "ETH-0142");
});

test("A handheld scanner's next code replaces one that had no match", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addLot({ code: "KEN-0207" });
  const page = await openDevice(roastery.admin, CAMERA_ALLOWED);
  await openTab(page, "Scan");
  await typeWithHandheld(page, "NOPE-1");
  await expect(page.getByRole("alert")).toContainText(
    "No record for code NOPE-1",
  );

  await typeWithHandheld(page, "]C1KEN-0207");

  await expectHeading(page, "KEN-0207");
});

test("The camera scans offline, also on its first use", async ({
  roastery,
  openDevice,
  showToCamera,
}) => {
  await roastery.addLot({ code: "0036000291452" });
  await showToCamera(await renderBarcode("upca", "036000291452"));
  const page = await openDevice(roastery.admin, {
    ...CAMERA_ALLOWED,
    serviceWorkers: "allow",
  });
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe("activated");
  await setOffline(page, true);

  await openTab(page, "Scan");

  await expectHeading(page, "0036000291452");
});

test("A decoder that failed to load is loaded after a reconnect", async ({
  roastery,
  openDevice,
  showToCamera,
}) => {
  await roastery.addLot({ code: "ETH-0142" });
  await showToCamera(await renderBarcode("qrcode", "rc:lot:ETH-0142"));
  // A reused page may have the decoder in its HTTP cache.
  const page = await openDevice(roastery.admin, {
    ...CAMERA_ALLOWED,
    isIsolated: true,
  });
  await setOffline(page, true);
  await openTab(page, "Scan");
  await expectHeading(page, "The scanner did not load");

  await setOffline(page, false);

  await expectHeading(page, "ETH-0142");
});
