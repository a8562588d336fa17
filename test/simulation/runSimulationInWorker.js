import { once } from "node:events";
import { Worker } from "node:worker_threads";

/** `runSimulation(options)` on its own thread, clear of the test runner's hooks. */
export async function runSimulationInWorker(options) {
  const worker = new Worker(new URL("./seedWorker.js", import.meta.url), {
    workerData: options,
  });
  const [result] = await once(worker, "message");
  return result;
}
