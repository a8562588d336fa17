import { fork } from "node:child_process";
import { once } from "node:events";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { assertImportSize } from "@drumside/domain/transfer/importLimits.js";

const PROCESS_URL = new URL("importProcess.js", import.meta.url);
// Keeps the server and this process under 500 MB together.
const HEAP_FLAGS = ["--max-old-space-size=208", "--max-semi-space-size=8"];
const TIMEOUT_MS = 10 * 60 * 1000;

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
    execArgv: HEAP_FLAGS,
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
