import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";

export default defineConfig({
  testDir: "test/browser",
  // Plain JavaScript needs no transform.
  build: { external: ["**/*.js"] },
  fullyParallel: true,
  forbidOnly: true,
  workers: availableParallelism(),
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
