import assert from "node:assert/strict";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { TEST_LOGINS } from "../../dev/demo/people.js";
import { runExpo } from "../../scripts/runExpo.js";
import {
  BYTECODE_ARGUMENTS,
  createReleaseEnvironment,
  createTemporaryDirectory,
  HAS_HERMES_COMPILER,
} from "./support/buildSettings.js";

const DEVELOPMENT_SOURCE = /^\/(dev|test|bench|server)\//;
const HERMES_MAGIC = "c61fbc03c103191f";

const releaseEnvironment = await createReleaseEnvironment(
  await createTemporaryDirectory(),
);
const emptyDirectory = await createTemporaryDirectory();

/** Resolves to the output directory. */
async function exportBundles(environment) {
  const outputDirectory = await createTemporaryDirectory();
  await runExpo(
    ".",
    [
      "export",
      `--output-dir=${outputDirectory}`,
      "--source-maps",
      // Each further worker repeats Babel's warm-up.
      "--max-workers=1",
      ...BYTECODE_ARGUMENTS,
    ],
    { ...releaseEnvironment, ...environment },
  );
  return outputDirectory;
}

const outputDirectory = await exportBundles();

/** Resolves to the bundle's bytes, and the paths of the modules in it. */
async function readBundle(platform) {
  const bundleDirectory = path.join(
    outputDirectory,
    "_expo/static/js",
    platform,
  );
  const chunks = [];
  const sources = [];
  for (const fileName of await readdir(bundleDirectory)) {
    const content = await readFile(path.join(bundleDirectory, fileName));
    if (fileName.endsWith(".map")) sources.push(...JSON.parse(content).sources);
    else chunks.push(content);
  }
  return {
    bundle: Buffer.concat(chunks),
    sources: sources.map((source) => path.posix.join("/", source)),
  };
}

for (const platform of ["ios", "android"]) {
  test(`the ${platform} bundle holds no development code or test login`, async () => {
    const { bundle, sources } = await readBundle(platform);
    assert.ok(sources.includes("/App.js"));
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
      [],
    );
    assert.ok(!bundle.includes(TEST_LOGINS[0].email));
  });

  test(
    `the ${platform} bundle is Hermes bytecode`,
    { skip: !HAS_HERMES_COMPILER },
    async () => {
      const { bundle } = await readBundle(platform);
      assert.equal(bundle.toString("hex", 0, 8), HERMES_MAGIC);
    },
  );
}

test("a release build without Firebase's files stops and names them", () =>
  assert.rejects(
    exportBundles({ FIREBASE_DIRECTORY: emptyDirectory }),
    /A release build needs .*google-services\.json/,
  ));

test("a release build stops on a plain HTTP address", () =>
  assert.rejects(
    exportBundles({ API_URL: "http://127.0.0.1" }),
    /A release build needs API_URL/,
  ));
