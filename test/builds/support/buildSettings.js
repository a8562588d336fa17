import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after } from "node:test";

// Hermes ships no compiler for Linux on Arm.
export const HAS_HERMES_COMPILER =
  process.platform !== "linux" || process.arch === "x64";

export const BYTECODE_ARGUMENTS = HAS_HERMES_COMPILER ? [] : ["--no-bytecode"];

/** A directory that is removed after the tests of the calling file. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), "drumside-build-"));
  after(() => rm(directory, { recursive: true }));
  return directory;
}

/** A release build's environment, with placeholder Firebase files in `directory`. */
export async function createReleaseEnvironment(directory) {
  await writeFile(path.join(directory, "google-services.json"), "{}");
  await writeFile(
    path.join(directory, "GoogleService-Info.plist"),
    '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict/></plist>',
  );
  return { API_URL: "https://127.0.0.1", FIREBASE_DIRECTORY: directory };
}
