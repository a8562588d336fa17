import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { promisify } from "node:util";

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, "..");

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

// Babel allocates heavily, and a larger young generation shortens a first build.
const NODE_ARGUMENTS = ["--max-semi-space-size=128"];

/** Expo has no entry flag: the working directory selects the entry point. */
export function runExpo(rootDirectory, cliArguments, environment) {
  return promisify(execFile)(
    process.execPath,
    [...NODE_ARGUMENTS, EXPO_CLI_PATH, ...cliArguments],
    {
      cwd: path.resolve(PROJECT_DIRECTORY, rootDirectory),
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        ...environment,
      },
    },
  );
}
