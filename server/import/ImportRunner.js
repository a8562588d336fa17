import { fork } from "node:child_process";
import { on } from "node:events";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { assertImportSize } from "@drumside/domain/transfer/importLimits.js";
import { deserializeError } from "../heavyReads/errorTransfer.js";

const PROCESS_URL = new URL("importProcess.js", import.meta.url);
const PROCESS_OPTIONS = {
  // Keeps the server and this process under 500 MB together.
  execArgv: ["--max-old-space-size=208", "--max-semi-space-size=8"],
  serialization: "advanced",
};
const IMPORT_TIMEOUT_MS = 10 * 60 * 1000;
// Each answer about a file previews it again, and a new process takes a second.
const IDLE_TIMEOUT_MS = 60_000;

function createExitError({ exitCode, signalCode, killed }) {
  // V8 aborts when the heap is full.
  if (signalCode === "SIGABRT" || killed) {
    return new Refusal(
      "too_large",
      "This file holds too much to import at once. Split it, or remove the columns that you do not need.",
      { status: 413 },
    );
  }
  return new Error(
    `Import process ended with code ${exitCode}, signal ${signalCode}`,
  );
}

/** Resolves to `{report}` or `{error}`. */
async function waitForResult(child, onProgress) {
  const timer = setTimeout(() => child.kill(), IMPORT_TIMEOUT_MS);
  try {
    for await (const [message] of on(child, "message", { close: ["close"] })) {
      if (!message.progress) return message;
      onProgress?.(message.progress);
    }
    throw createExitError(child);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Runs one `importFile` or `undoImport` at a time in a child process, so that no file can block
 * the server's event loop or exhaust its memory. NOTIFY announces the commit.
 */
export class ImportRunner {
  #idleChild = null;
  #idleTimer;

  constructor(databaseUrl) {
    this.databaseUrl = databaseUrl;
  }

  async runImport(request, onProgress) {
    if (request.bytes) assertImportSize(request.bytes.length);
    const child = this.#takeIdleChild() ?? fork(PROCESS_URL, PROCESS_OPTIONS);
    child.send({ databaseUrl: this.databaseUrl, request });
    const { report, error } = await waitForResult(child, onProgress);

    this.#idleChild = child;
    this.#idleTimer = setTimeout(() => this.stopIdleProcess(), IDLE_TIMEOUT_MS);
    if (error) throw deserializeError(error);
    return report;
  }

  stopIdleProcess() {
    this.#takeIdleChild()?.kill();
  }

  #takeIdleChild() {
    const child = this.#idleChild;
    this.#idleChild = null;
    clearTimeout(this.#idleTimer);
    return child?.connected ? child : null;
  }
}
