import { Mutex, withTimeout } from "async-mutex";
import { createBusyRefusal } from "../database/databaseErrors.js";
import { createProgressWriter } from "./progress.js";
import { runImport } from "./runImport.js";

const MAX_SMALL_FILE_BYTES = 256 * 1024;
const QUEUE_TIMEOUT_MS = 60_000;

const createLane = () =>
  withTimeout(new Mutex(), QUEUE_TIMEOUT_MS, createBusyRefusal());

/**
 * Returns `request => report`. One small and one large file run at a time, which
 * bounds memory and keeps a usual file from waiting behind a large one.
 */
export function createImportQueue(database) {
  const smallFileLane = createLane();
  const largeFileLane = createLane();
  return function enqueueImport(request) {
    const isSmall = request.bytes.length <= MAX_SMALL_FILE_BYTES;
    return (isSmall ? smallFileLane : largeFileLane).runExclusive(async () => {
      const progress = createProgressWriter(database.db, request.author);
      try {
        return await runImport(database.url, request, progress.saveProgress);
      } finally {
        await progress.clearProgress();
      }
    });
  };
}
