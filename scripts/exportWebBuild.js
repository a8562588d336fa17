import { cp } from "node:fs/promises";
import path from "node:path";
import { precompressFiles } from "./precompressFiles.js";
import { PROJECT_DIRECTORY, runExpo } from "./runExpo.js";
import { writeServiceWorker } from "./writeServiceWorker.js";

// Expo's own public directory cannot be shared between two Expo roots.
const STATIC_DIRECTORY = path.join(PROJECT_DIRECTORY, "web/static");

/** Exports the browser build of an Expo root, and returns its directory. */
export async function exportWebBuild(
  rootDirectory,
  exportArguments = [],
  outputDirectory = path.join(PROJECT_DIRECTORY, rootDirectory, "dist"),
) {
  await runExpo(rootDirectory, [
    "export",
    "--platform=web",
    `--output-dir=${outputDirectory}`,
    ...exportArguments,
  ]);
  await cp(STATIC_DIRECTORY, outputDirectory, { recursive: true });
  await writeServiceWorker(outputDirectory);
  await precompressFiles(outputDirectory);
  return outputDirectory;
}
