import { spawn } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { connect } from "node:net";
import { fileURLToPath } from "node:url";
import getPort, { portNumbers } from "get-port";
import { waitUntil } from "./waitUntil.js";

const MAIN_PATH = fileURLToPath(
  new URL("../../server/main.js", import.meta.url),
);
const START_TIMEOUT_MS = 60_000;

/** Below the ephemeral range, so no other test's `listen(0)` takes it first. */
export function findFreePort() {
  const candidates = portNumbers(randomInt(20_000, 32_000), 32_767);
  return getPort({ host: "127.0.0.1", port: candidates });
}

// Polling with fetch would compete with the starting server for the CPU.
function isListening(port) {
  const socket = connect(port, "127.0.0.1");
  return once(socket, "connect")
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/**
 * Spawns the production server and waits until it answers. Without `smtpUrl`
 * it has no mail server. `stop` (SIGTERM) and `kill` resolve to the exit code.
 */
export async function startServerProcess(options) {
  const { databaseUrl, environment } = options;
  const port = await findFreePort();
  const smtpUrl = options.smtpUrl ?? `smtp://127.0.0.1:${await findFreePort()}`;
  const child = spawn(process.execPath, [MAIN_PATH], {
    stdio: ["ignore", "pipe", "pipe"],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      MAIL_FROM: "drumside@roastery.test",
      HOST: "127.0.0.1",
      PORT: String(port),
      LOG_LEVEL: "warn",
      ...environment,
    },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => (output += text));
  }

  // A test that crashes must not leave its server running.
  const killChild = () => child.kill("SIGKILL");
  process.once("exit", killChild);
  const exitCode = once(child, "close").then(([code]) => {
    process.off("exit", killChild);
    return code;
  });

  function sendSignal(signal) {
    child.kill(signal);
    return exitCode;
  }

  const url = `http://127.0.0.1:${port}`;
  await waitUntil(async () => {
    if (child.exitCode === null) return isListening(port);
    throw new Error(`Server exited with code ${await exitCode}: ${output}`);
  }, START_TIMEOUT_MS);

  return {
    url,
    port,
    pid: child.pid,
    getOutput: () => output,
    stop: () => sendSignal("SIGTERM"),
    kill: () => sendSignal("SIGKILL"),
  };
}
