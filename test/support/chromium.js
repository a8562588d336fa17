import { existsSync } from "node:fs";
import { SetupError } from "../../server/SetupError.js";
import { findOnPath } from "./findOnPath.js";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH || EXECUTABLE_NAMES.map(findOnPath).find(Boolean);
  if (!executablePath || !existsSync(executablePath)) {
    throw new SetupError(
      "No Chromium was found. Put it on PATH, or set CHROMIUM_PATH.",
    );
  }
  return executablePath;
}

/** Playwright's launch options for the installed Chromium, limited to loopback. */
export function getLaunchOptions(extraArguments = []) {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
      ...extraArguments,
    ],
  };
}
