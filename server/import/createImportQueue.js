import { Mutex, withTimeout } from "async-mutex";
import { createBusyRefusal } from "../database/databaseErrors.js";
import { runWithReservedMemory } from "../heavyReads/runInWorker.js";
import { ImportRunner } from "./ImportRunner.js";
import { createProgressWriter } from "./progress.js";

const MAX_SMALL_FILE_BYTES = 256 * 1024;
const QUEUE_TIMEOUT_MS = 60_000;

const createLane = (databaseUrl) => ({
  mutex: withTimeout(new Mutex(), QUEUE_TIMEOUT_MS, createBusyRefusal()),
  runner: new ImportRunner(databaseUrl),
});

/**
 * One small and one large file run at a time, which bounds memory and keeps a
 * usual file from waiting behind a large one. No process idles beside a large file.
 */
export function createImportQueue(database) {
  const smallFileLane = createLane(database.url);
  const largeFileLane = createLane(database.url);

  function stopIdleProcesses() {
    smallFileLane.runner.stopIdleProcess();
    largeFileLane.runner.stopIdleProcess();
  }

  async function runRequest(runner, request) {
    if (largeFileLane.mutex.isLocked()) stopIdleProcesses();
    const progress = createProgressWriter(database.db, request.author);
    try {
      return await runner.runImport(request, progress.saveProgress);
    } finally {
      if (largeFileLane.mutex.isLocked()) stopIdleProcesses();
      await progress.clearProgress();
    }
  }

  return {
    stopIdleProcesses,

    /** Resolves to the report of an import, or of an undo if `request` has an `importId`. */
    enqueueImport(request) {
      const isSmall = (request.bytes?.length ?? 0) <= MAX_SMALL_FILE_BYTES;
      const { mutex, runner } = isSmall ? smallFileLane : largeFileLane;
      const run = () => mutex.runExclusive(() => runRequest(runner, request));
      return isSmall ? run() : runWithReservedMemory(run);
    },
  };
}
