import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { deserializeError } from "./errorTransfer.js";

const WORKER_URL = new URL("./worker.js", import.meta.url);

// With its default limits, V8 lets garbage grow to four times the live data.
const RESOURCE_LIMITS = {
  maxOldGenerationSizeMb: 1024,
  maxYoungGenerationSizeMb: 24,
};

// A thread keeps the memory of its largest task, so after a large one it is replaced.
const MAX_IDLE_HEAP_BYTES = 100 * 1024 * 1024;

const SPARE_WORKER_TIMEOUT_MS = 2000;

const idleWorkers = new Set();
let spareWorkerTimer;
let reservationCount = 0;

function startWorker() {
  const worker = new Worker(WORKER_URL, { resourceLimits: RESOURCE_LIMITS });
  // An error ends the thread, so the next request starts another.
  return worker.on("error", () => idleWorkers.delete(worker));
}

/** By default one thread stays, so that a lone request does not wait for one to start. */
function stopSpareWorkers(keptCount = 1) {
  for (const worker of [...idleWorkers].slice(keptCount)) {
    idleWorkers.delete(worker);
    worker.terminate();
  }
}

function keepWorker(worker) {
  idleWorkers.add(worker);
  clearTimeout(spareWorkerTimer);
  spareWorkerTimer = setTimeout(
    stopSpareWorkers,
    SPARE_WORKER_TIMEOUT_MS,
  ).unref();
}

/** Runs a `task` that needs the memory of the idle threads, about 45 MB each. */
export function runWithReservedMemory(task) {
  reservationCount++;
  stopSpareWorkers(0);
  return task().finally(() => reservationCount--);
}

/** While this holds, work that no request waits for must not start a thread. */
export const isMemoryReserved = () => reservationCount > 0;

/** Runs a `request` of worker.js on a thread of its own. The caller bounds how many run. */
export async function runInWorker(request) {
  const [worker = startWorker()] = idleWorkers;
  idleWorkers.delete(worker);
  worker.ref();
  worker.postMessage(request);
  const [{ result, error, heapBytes }] = await once(worker, "message");
  worker.unref();
  if (heapBytes > MAX_IDLE_HEAP_BYTES) await worker.terminate();
  else keepWorker(worker);
  if (error) throw deserializeError(error);
  return { ...result, content: Buffer.from(result.content.buffer) };
}
