import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 10;

export async function waitUntil(predicate, timeoutMs = 20_000) {
  const deadline = performance.now() + timeoutMs;
  while (!(await predicate())) {
    if (performance.now() > deadline) {
      throw new Error(
        `Timed out after ${timeoutMs} ms waiting for ${predicate}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
