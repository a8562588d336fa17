import { test as baseTest, expect } from "@playwright/test";
import { getLaunchOptions } from "../../support/chromium.js";
import { createTestRoastery } from "../../support/testRoastery.js";
import { startTestServer } from "../../support/testServer.js";
import { signIn, waitUntilLive } from "./actions.js";
import { storeSession } from "./browserStorage.js";
import { cameraFixtures, getCameraArguments } from "./camera.js";
import { PagePool } from "./PagePool.js";
import { resizePage } from "./viewports.js";
import { WEB_ROOT } from "./webRoot.js";

// A page lives for seconds, which is too short to repay optimizing its code.
const V8_ARGUMENT = "--js-flags=--no-maglev --no-turbofan";

// Chromium logs these itself while a test is offline or expects a refusal.
const NETWORK_LOG =
  /Failed to load resource|WebSocket connection to|Service Worker registration blocked/;

/** Returns the function that stops collecting. */
function collectConsoleProblems(page, problems) {
  const handleError = (error) => problems.push(error.message);
  function handleMessage(message) {
    const isProblem = ["error", "warning"].includes(message.type());
    if (isProblem && !NETWORK_LOG.test(message.text())) {
      problems.push(message.text());
    }
  }
  page.on("pageerror", handleError).on("console", handleMessage);
  return () => page.off("pageerror", handleError).off("console", handleMessage);
}

export const test = baseTest.extend({
  ...cameraFixtures,

  launchOptions: [
    ({ cameraVideoPath }, provide) =>
      provide(
        getLaunchOptions([V8_ARGUMENT, ...getCameraArguments(cameraVideoPath)]),
      ),
    { scope: "worker" },
  ],

  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright parses this pattern.
    async ({}, provide) => {
      const server = await startTestServer({ WEB_ROOT });
      await provide(server);
      await server.close();
    },
    { scope: "worker" },
  ],

  pagePool: [
    ({ browser, server }, provide) =>
      provide(new PagePool(browser, server.url)),
    { scope: "worker" },
  ],

  roastery: async ({ server }, provide) =>
    provide(await createTestRoastery(server)),

  /**
   * Opens the app, signed out unless there is a `user`. Console errors fail the
   * test. A test that changes its page's clock, routes or tabs passes `isIsolated`,
   * so that no other reuses the page.
   */
  async openApp({ server, pagePool, viewport: phoneViewport }, provide) {
    const cleanups = [];
    const problems = [];
    await provide(async (options = {}) => {
      const {
        path = "/",
        viewport = phoneViewport,
        user,
        permissions,
        isIsolated,
        ...contextOptions
      } = options;
      const isPooled = !isIsolated && Object.keys(contextOptions).length === 0;
      const page = await (isPooled
        ? pagePool.acquirePage()
        : pagePool.createPage(contextOptions));
      cleanups.push(collectConsoleProblems(page, problems), () =>
        isPooled ? pagePool.releasePage(page) : page.context().close(),
      );
      await resizePage(page, viewport);
      if (permissions) await page.context().grantPermissions(permissions);
      if (user) await storeSession(page, server, user);
      await page.goto(path);
      return page;
    });
    await Promise.all(cleanups.map((cleanUp) => cleanUp()));
    expect(problems).toEqual([]);
  },

  /** Opens the screen at `path` as the admin, as a pasted link does. */
  openLink: ({ openApp, roastery }, provide) =>
    provide((path, options) =>
      openApp({ ...options, path, user: roastery.admin }),
    ),

  /** Opens Orders as `user`, once live. A bare `{email}` signs in by e-mail. */
  async openDevice({ openApp, server, roastery }, provide) {
    await provide(async (user = roastery.admin, options) => {
      const page = await openApp({ ...options, user: user.id && user });
      if (!user.id) await signIn(page, server.inbox, user.email);
      await waitUntilLive(page);
      return page;
    });
  },
});

export { expect };
