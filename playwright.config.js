import { defineConfig } from "@playwright/test";

export default defineConfig({
  testDir: "test/browser",
  // Plain JavaScript needs no transform.
  build: { external: ["**/*.js"] },
  fullyParallel: true,
  forbidOnly: true,
  // Each worker starts a server and a Chromium, and other suites run beside it.
  workers: 1,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    serviceWorkers: "block",
    locale: "en-GB",
  },
});
