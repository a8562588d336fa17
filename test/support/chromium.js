import { existsSync } from "node:fs";
import path from "node:path";
import { SetupError } from "../../server/SetupError.js";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const { CHROMIUM_PATH, PATH } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) =>
        PATH.split(path.delimiter).map((directory) =>
          path.join(directory, name),
        ),
      );
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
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
