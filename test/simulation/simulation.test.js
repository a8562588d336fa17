import assert from "node:assert/strict";
import { test } from "node:test";
import { runSimulationInWorker } from "./runSimulationInWorker.js";

const SEEDS = [1, 2, 3];
const CHANGE_COUNT = 400;

for (const seed of SEEDS) {
  test(`nothing is lost, doubled or diverged under faults with seed ${seed}`, async () => {
    const { violations } = await runSimulationInWorker({
      seed,
      changeCount: CHANGE_COUNT,
    });
    const messages = Object.entries(violations).flatMap(([name, list]) =>
      list.slice(0, 3).map((message) => `Seed ${seed}, ${name}: ${message}`),
    );
    assert.deepEqual(messages, []);
  });
}
