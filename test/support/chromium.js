import { existsSync } from "node:fs";
import { SetupError } from "../../server/SetupError.js";
import { findOnPath } from "./findOnPath.js";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

// Each would start a renderer process for every new context, even when headless.
const DISABLED_FEATURES = [
  "SpareRendererForSitePerProcess",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
];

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
      `--disable-features=${DISABLED_FEATURES}`,
      "--disable-gpu",
      "--disable-quic",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
      ...extraArguments,
    ],
  };
}
