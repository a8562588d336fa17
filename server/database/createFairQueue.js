import { Mutex, Semaphore } from "async-mutex";
import { createBusyRefusal } from "./databaseErrors.js";

/**
 * Returns `runTask(roasteryId, task)`. At most `concurrency` tasks run, and one
 * of each roastery, so that roasteries take turns. A task whose turn comes
 * after `maxWaitMs` is refused instead.
 */
export function createFairQueue({ concurrency, maxWaitMs }) {
  const semaphore = new Semaphore(concurrency);
  const mutexesByRoasteryId = new Map();

  return function runTask(roasteryId, task) {
    const deadlineMs = performance.now() + maxWaitMs;
    if (!mutexesByRoasteryId.has(roasteryId)) {
      mutexesByRoasteryId.set(roasteryId, new Mutex());
    }
    return mutexesByRoasteryId.get(roasteryId).runExclusive(() =>
      semaphore.runExclusive(() => {
        if (performance.now() > deadlineMs) throw createBusyRefusal();
        return task();
      }),
    );
  };
}
