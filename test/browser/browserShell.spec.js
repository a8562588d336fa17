import {
  getButton,
  getInput,
  getRow,
  openTab,
  pressButton,
  signIn,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { openPath } from "./support/routes.js";

const getHeading = (page, name) =>
  page.getByRole("heading", { name, exact: true });

test("a pasted link opens its record after sign-in", async ({
  server,
  roastery,
  openApp,
}) => {
  const lot = await roastery.addLot();
  const page = await openApp({ path: `/app/lots/${lot.id}` });
  await signIn(page, server.inbox, roastery.admin.email);
  await expect(getHeading(page, lot.code)).toBeVisible();
  await pressButton(page, "Back");
  await expect(getHeading(page, "Orders")).toBeVisible();
});

test("reload, Back and Forward keep their place", async ({
  roastery,
  openDevice,
}) => {
  const lot = await roastery.addLot();
  const page = await openDevice();
  await openTab(page, "Inventory");
  await getRow(page, lot.code).click();
  await expect(page).toHaveURL(`/app/lots/${lot.id}`);
  await page.reload();
  await expect(getHeading(page, lot.code)).toBeVisible();
  await page.goBack();
  await expect(getHeading(page, "Inventory")).toBeVisible();
  await page.goForward();
  await expect(getHeading(page, lot.code)).toBeVisible();
});

/** Resolves to the page, and the types of the dialogs that it shows later. */
async function startTypingLot({ roastery, openDevice }) {
  const page = await openDevice(roastery.admin, { isIsolated: true });
  await openPath(page, "lot-editor");
  await getInput(page, "Origin").fill("Kenya");
  const dialogTypes = [];
  page.on("dialog", (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.dismiss();
  });
  return { page, dialogTypes };
}

test("a reload asks before it discards typed work", async ({
  roastery,
  openDevice,
}) => {
  const { page, dialogTypes } = await startTypingLot({ roastery, openDevice });
  await page.evaluate(() => location.reload());
  await expect.poll(() => dialogTypes).toEqual(["beforeunload"]);
});

test("a second tab takes the app over from the first, despite its typed work", async ({
  roastery,
  openDevice,
}) => {
  const { page } = await startTypingLot({ roastery, openDevice });
  const secondTab = await page.context().newPage();
  await secondTab.goto("/");
  await pressButton(secondTab, "Use Drumside here");
  await expect(secondTab).toHaveURL(/\/app\//);
  await expect(getButton(page, "Use Drumside here")).toBeVisible();
});

test("a usage event has a rounded position and no token", async ({
  roastery,
  openDevice,
}) => {
  const page = await openDevice(roastery.admin, {
    permissions: ["geolocation"],
    geolocation: { latitude: 53.551086, longitude: 9.993682 },
  });
  const sentRequest = page.waitForRequest((request) =>
    request.postData()?.includes("screen:More"),
  );
  await pressButton(page, "More");
  const request = await sentRequest;
  expect(request.postDataJSON()).toEqual({
    event: "screen:More",
    position: { latitude: 53.6, longitude: 10 },
  });
  expect(await request.allHeaders()).not.toHaveProperty("authorization");
});
