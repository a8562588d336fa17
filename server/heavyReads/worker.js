import { getHeapStatistics } from "node:v8";
import { parentPort } from "node:worker_threads";
import { openWorkerPool } from "../database/openDatabase.js";
import { serializeError } from "./errorTransfer.js";
import { gzipJson } from "./gzipJson.js";
import { FILE_TASKS, JSON_TASKS } from "./tasks.js";

const poolsByUrl = new Map();

function getDatabase({ url, tables, timeoutMs }) {
  if (!poolsByUrl.has(url)) poolsByUrl.set(url, openWorkerPool(url, timeoutMs));
  return { ...poolsByUrl.get(url), tables };
}

async function runTask({ name, database, roasteryId, input, acceptsGzip }) {
  const importModule = JSON_TASKS[name] ?? FILE_TASKS[name];
  const { [name]: task } = await importModule();
  const result = await task(getDatabase(database), roasteryId, input);
  if (name in FILE_TASKS) return result;
  return {
    content: acceptsGzip ? await gzipJson(result) : JSON.stringify(result),
  };
}

// A Buffer can share its memory with others, so it is copied before the transfer.
const toOwnBytes = (content) =>
  typeof content === "string"
    ? new TextEncoder().encode(content)
    : new Uint8Array(content);

parentPort.on("message", async (request) => {
  try {
    const result = await runTask(request);
    const content = toOwnBytes(result.content);
    parentPort.postMessage(
      {
        result: { ...result, content },
        heapBytes: getHeapStatistics().total_physical_size,
      },
      [content.buffer],
    );
  } catch (error) {
    parentPort.postMessage({ error: serializeError(error) });
  }
});
