import { cp, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { startTestServer } from "../support/testServer.js";
import {
  getButton,
  getInput,
  getRow,
  getVisibleText,
  openTab,
  pressButton,
  setOffline,
  waitUntilLive,
} from "./support/actions.js";
import { storeSession } from "./support/browserStorage.js";
import { test as baseTest, expect } from "./support/fixtures.js";
import { IDLE_PATH } from "./support/PagePool.js";

const NEXT_BUNDLE_PATH = `index-${"f".repeat(32)}.js`;

const test = baseTest.extend({
  /** A signed-in page under its service worker, on a build that the test may edit. */
  async installedApp(
    { server: sharedServer, roastery, openApp },
    provide,
    testInfo,
  ) {
    const webRoot = testInfo.outputPath("web");
    await cp(sharedServer.settings.WEB_ROOT, webRoot, { recursive: true });
    const server = await startTestServer({
      DATABASE_URL: sharedServer.database.url,
      WEB_ROOT: webRoot,
    });
    try {
      const lot = await roastery.addLot({ onHandKg: "60" });
      const page = await openApp({
        path: IDLE_PATH,
        baseURL: server.url,
        serviceWorkers: "allow",
      });
      await storeSession(page, server, roastery.admin);
      await page.goto("/");
      await waitUntilLive(page);
      await expect
        .poll(() =>
          page.evaluate(() => navigator.serviceWorker.controller?.state),
        )
        .toBe("activated");
      await provide({ page, lot, webRoot });
    } finally {
      await server.close();
    }
  },
});

async function sendDevToolsCommand(page, method) {
  const session = await page.context().newCDPSession(page);
  return session.send(method);
}

function listCachedPaths(page) {
  return page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map(({ url }) => new URL(url).pathname);
  });
}

/** Gives the bundle another content hash, as a release does. */
async function publishNextRelease(webRoot) {
  const html = await readFile(path.join(webRoot, "index.html"), "utf8");
  const [bundlePath] = html.match(/_expo\/[^"]+\/index-\w+\.js/);
  for (const suffix of ["", ".br"]) {
    await rename(
      path.join(webRoot, bundlePath + suffix),
      path.join(webRoot, NEXT_BUNDLE_PATH + suffix),
    );
  }
  for (const fileName of ["index.html", "service-worker.js"]) {
    const filePath = path.join(webRoot, fileName);
    const text = await readFile(filePath, "utf8");
    await writeFile(filePath, text.replace(bundlePath, NEXT_BUNDLE_PATH));
  }
}

test("the manifest lets the app be added to a home screen", async ({
  openApp,
}) => {
  const page = await openApp();
  await expect(getInput(page, "E-mail address")).toBeVisible();
  const { errors, data } = await sendDevToolsCommand(
    page,
    "Page.getAppManifest",
  );
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: "Drumside", display: "standalone" });
  for (const { src } of manifest.icons) {
    await expect(await page.request.get(src)).toBeOK();
  }
});

test("the app reopens with no connection, barcode decoder included", async ({
  installedApp: { page, lot, webRoot },
}) => {
  await rm(webRoot, { recursive: true });
  await sendDevToolsCommand(page, "Network.clearBrowserCache");
  await setOffline(page, true);
  await page.goto("/app/lots");
  await expect(getRow(page, lot.code)).toBeVisible();
  await expect(getVisibleText(page, "Offline. Last synced")).toBeVisible();
  expect(await listCachedPaths(page)).toContainEqual(
    expect.stringMatching(/\.wasm$/),
  );
});

test("one reload takes a new release and keeps the queue @release", async ({
  roastery,
  installedApp: { page, lot, webRoot },
}) => {
  await page.context().route("**/adjustments", (route) => route.abort());
  await openTab(page, "Inventory");
  await getRow(page, lot.code).click();
  await pressButton(page, "Adjust");
  await getInput(page, "Amount").fill("5");
  await pressButton(page, "Save adjustment");
  await pressButton(page, "Back");

  await publishNextRelease(webRoot);
  await page.goto("/");
  await expect(getButton(page, "Sync status: 1 waiting")).toBeVisible();
  await expect(page.locator("script[src]").first()).toHaveAttribute(
    "src",
    `/${NEXT_BUNDLE_PATH}`,
  );
  await expect
    .poll(() => listCachedPaths(page))
    .toContain(`/${NEXT_BUNDLE_PATH}`);

  await page.context().unrouteAll();
  await pressButton(page, "Refresh");
  await expect
    .poll(() => roastery.getRecord("lots", lot.id))
    .toMatchObject({ onHandKg: "55.000" });
});
