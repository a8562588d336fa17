import { execFile } from "node:child_process";
import { PROJECT_DIRECTORY } from "../../scripts/runExpo.js";

const TIMEOUT_MS = 60_000;

/** Runs `npm run <name>` to its end. Resolves to `{exitCode, stdout, stderr}`. */
export function runScript(name, scriptArguments, environment) {
  const options = {
    cwd: PROJECT_DIRECTORY,
    timeout: TIMEOUT_MS,
    env: {
      ...process.env,
      npm_config_update_notifier: "false",
      npm_config_loglevel: "error",
      ...environment,
    },
  };
  return new Promise((resolve) => {
    execFile(
      "npm",
      ["run", name, "--", ...scriptArguments],
      options,
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
