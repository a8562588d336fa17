import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after } from "node:test";

/** A directory that is removed after the tests of the calling file. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), "drumside-build-"));
  after(() => rm(directory, { recursive: true }));
  return directory;
}

/** The environment of a release build, with placeholder Firebase files. */
export async function createReleaseEnvironment() {
  const directory = await createTemporaryDirectory();
  await writeFile(path.join(directory, "google-services.json"), "{}");
  await writeFile(
    path.join(directory, "GoogleService-Info.plist"),
    '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict/></plist>',
  );
  return { API_URL: "https://127.0.0.1", FIREBASE_DIRECTORY: directory };
}
