import { test as baseTest, expect } from "@playwright/test";
import { createTestRoastery } from "../../support/testRoastery.js";
import { startTestServer } from "../../support/testServer.js";
import { signIn, waitUntilLive } from "./actions.js";

// Chromium logs these itself while a test is offline or expects a refusal.
const NETWORK_LOG =
  /Failed to load resource|WebSocket connection to|Service Worker registration blocked/;

function collectConsoleProblems(page, problems) {
  page.on("pageerror", (error) => problems.push(error.message));
  page.on("console", (message) => {
    const isProblem = ["error", "warning"].includes(message.type());
    if (isProblem && !NETWORK_LOG.test(message.text())) {
      problems.push(message.text());
    }
  });
}

export const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright parses this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: "worker" },
  ],

  roastery: async ({ server }, provide) =>
    provide(await createTestRoastery(server)),

  /** Opens the app, signed out, in a new context. Console errors fail the test. */
  async openApp({ browser, server }, provide) {
    const contexts = [];
    const problems = [];
    await provide(async ({ path = "/", ...contextOptions } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      collectConsoleProblems(page, problems);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },

  /** Opens a device, signs in by e-mail, and waits on the Orders tab until live. */
  async openDevice({ openApp, server, roastery }, provide) {
    await provide(async (user = roastery.admin, contextOptions) => {
      const page = await openApp(contextOptions);
      await signIn(page, server.inbox, user.email);
      await waitUntilLive(page);
      return page;
    });
  },
});

export { expect };
