import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { deserializeError } from "./errorTransfer.js";

const WORKER_URL = new URL("./worker.js", import.meta.url);

// With its default limits, V8 lets garbage grow to four times the live data.
const RESOURCE_LIMITS = {
  maxOldGenerationSizeMb: 1024,
  maxYoungGenerationSizeMb: 24,
};

const idleWorkers = new Set();

function startWorker() {
  const worker = new Worker(WORKER_URL, { resourceLimits: RESOURCE_LIMITS });
  // An error ends the thread, so the next request starts another.
  return worker.on("error", () => idleWorkers.delete(worker));
}

/** Runs a `request` of worker.js on a thread of its own. The caller bounds how many run. */
export async function runInWorker(request) {
  const [worker = startWorker()] = idleWorkers;
  idleWorkers.delete(worker);
  worker.ref();
  worker.postMessage(request);
  const [{ result, error }] = await once(worker, "message");
  worker.unref();
  idleWorkers.add(worker);
  if (error) throw deserializeError(error);
  return { ...result, content: Buffer.from(result.content.buffer) };
}
