import { parentPort, workerData } from "node:worker_threads";
import { runSimulation } from "./runSimulation.js";

parentPort.postMessage(await runSimulation(workerData));
