import { fork } from "node:child_process";
import { once } from "node:events";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { assertImportSize } from "@drumside/domain/transfer/importLimits.js";

const PROCESS_URL = new URL("importProcess.js", import.meta.url);
const MAX_HEAP_MB = 256;
const TIMEOUT_MS = 5 * 60 * 1000;

function deserializeError({ name, code, message, status, stack }) {
  if (name === "Refusal") return new Refusal(code, message, { status });
  return Object.assign(new Error(message), { name, code, stack });
}

/**
 * Runs `importFile` in a child process, so that no file can block the server's
 * event loop or exhaust its memory. NOTIFY tells the server about the commit.
 */
export async function runImport(databaseUrl, request, onProgress = () => {}) {
  assertImportSize(request.bytes.length);
  const child = fork(PROCESS_URL, {
    execArgv: [`--max-old-space-size=${MAX_HEAP_MB}`, "--optimize-for-size"],
    serialization: "advanced",
    timeout: TIMEOUT_MS,
  });
  let result;
  child.on("message", (message) => {
    if (message.progress) onProgress(message.progress);
    else result = message.result;
  });
  child.send({ databaseUrl, request });

  const [exitCode, signal] = await once(child, "close");
  if (result?.report) return result.report;
  if (result) throw deserializeError(result.error);
  // V8 aborts when the heap is full.
  if (signal === "SIGABRT" || child.killed) {
    throw new Refusal(
      "too_large",
      "This file holds too much to import at once. Split it, or remove the columns that you do not need.",
      { status: 413 },
    );
  }
  throw new Error(
    `Import process ended with code ${exitCode}, signal ${signal}`,
  );
}
