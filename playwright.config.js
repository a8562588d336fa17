import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";

// Each worker runs a server, and so takes PostgreSQL connections.
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  testDir: "test/browser",
  // Plain JavaScript needs no transform.
  build: { external: ["**/*.js"] },
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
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
