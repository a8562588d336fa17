import { memoize } from "@drumside/domain/values/collections.js";
import { Mutex, Semaphore } from "async-mutex";
import { createBusyRefusal } from "./databaseErrors.js";

/**
 * Returns `runTask(roasteryId, task)`. At most `concurrency` tasks run, and one
 * of each roastery, so that roasteries take turns. A task whose turn comes
 * after `maxWaitMs` is refused instead.
 */
export function createFairQueue({ concurrency, maxWaitMs }) {
  const semaphore = new Semaphore(concurrency);
  const getMutex = memoize(() => new Mutex());

  return function runTask(roasteryId, task) {
    const deadlineMs = performance.now() + maxWaitMs;
    return getMutex(roasteryId).runExclusive(() =>
      semaphore.runExclusive(() => {
        if (performance.now() > deadlineMs) throw createBusyRefusal();
        return task();
      }),
    );
  };
}
