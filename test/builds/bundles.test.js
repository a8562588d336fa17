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
const outputDirectory = await createTemporaryDirectory();

/** Resolves to the bundle's bytes, and the paths of the modules in it. */
async function exportBundle(rootDirectory, platform, environment) {
  await runExpo(
    rootDirectory,
    [
      "export",
      `--platform=${platform}`,
      `--output-dir=${outputDirectory}`,
      "--source-maps",
      ...BYTECODE_ARGUMENTS,
    ],
    { ...releaseEnvironment, ...environment },
  );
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
    sources: sources.map((source) =>
      path.posix.join("/", rootDirectory, source),
    ),
  };
}

const listDevelopmentSources = (sources) =>
  sources.filter((source) => DEVELOPMENT_SOURCE.test(source));

for (const platform of ["ios", "android", "web"]) {
  test(`the ${platform} release bundle`, async (context) => {
    const isPhone = platform !== "web";
    const { bundle, sources } = await exportBundle(
      isPhone ? "." : "web",
      platform,
    );

    await context.test("holds no development code and no test login", () => {
      assert.ok(sources.includes("/App.js"));
      assert.deepEqual(listDevelopmentSources(sources), []);
      assert.ok(!bundle.includes(TEST_LOGINS[0].email));
    });

    if (!isPhone) return;
    await context.test(
      "is Hermes bytecode",
      { skip: !HAS_HERMES_COMPILER },
      () => assert.equal(bundle.toString("hex", 0, 8), HERMES_MAGIC),
    );
  });
}

test("a release build without Firebase's files stops and names them", () =>
  assert.rejects(
    exportBundle(".", "android", { FIREBASE_DIRECTORY: outputDirectory }),
    /A release build needs .*google-services\.json/,
  ));

test("a release build stops on a plain HTTP address", () =>
  assert.rejects(
    exportBundle(".", "android", { API_URL: "http://127.0.0.1" }),
    /A release build needs API_URL/,
  ));
