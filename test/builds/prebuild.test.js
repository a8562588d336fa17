import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { cp, readFile, symlink } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { PROJECT_DIRECTORY, runExpo } from "../../scripts/runExpo.js";
import {
  createReleaseEnvironment,
  createTemporaryDirectory,
} from "./support/buildSettings.js";

const CONFIG_PATHS = [
  "app.config.js",
  "assets",
  "package.json",
  "plugins",
  "theme",
];

// Expo caches the resized icons in .expo, which the copies share.
const expoCacheDirectory = await createTemporaryDirectory();

/** Generates the native projects in a copy, because prebuild edits package.json. */
async function prebuildCopy(environment) {
  const directory = await createTemporaryDirectory();
  const getPaths = (name) => [
    path.join(PROJECT_DIRECTORY, name),
    path.join(directory, name),
  ];
  for (const name of CONFIG_PATHS) {
    await cp(...getPaths(name), { recursive: true });
  }
  await symlink(...getPaths("node_modules"));
  await symlink(expoCacheDirectory, path.join(directory, ".expo"));
  await runExpo(directory, ["prebuild", "--no-install"], environment);

  const readOutput = (file) => readFile(path.join(directory, file), "utf8");
  return {
    manifest: await readOutput("android/app/src/main/AndroidManifest.xml"),
    gradleProperties: await readOutput("android/gradle.properties"),
    buildScript: await readOutput("android/app/build.gradle"),
    infoPlist: await readOutput("ios/Drumside/Info.plist"),
    appDelegate: await readOutput("ios/Drumside/AppDelegate.swift"),
  };
}

async function listLinkedFirebaseModules(platform, environment) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [
      "node_modules/expo/bin/autolinking",
      "react-native-config",
      "--json",
      `--platform=${platform}`,
    ],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, ...environment } },
  );
  return Object.keys(JSON.parse(stdout).dependencies)
    .filter((name) => name.includes("firebase"))
    .sort();
}

const listMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, group]) => group).sort();

const releaseEnvironment = await createReleaseEnvironment(
  await createTemporaryDirectory(),
);
const developmentEnvironment = {
  FIREBASE_DIRECTORY: await createTemporaryDirectory(),
};
const withFirebase = await prebuildCopy(releaseEnvironment);
const withoutFirebase = await prebuildCopy(developmentEnvironment);
const { manifest, gradleProperties, infoPlist } = withFirebase;

test("Android prompts only for the camera and coarse location", () => {
  const requested =
    /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g;
  assert.deepEqual(listMatches(manifest, requested), [
    "ACCESS_COARSE_LOCATION",
    "CAMERA",
    "INTERNET",
    "VIBRATE",
  ]);
});

test("iOS prompts only for the camera and reduced-accuracy location", () => {
  // The dev client adds LocalNetwork, and removes it from release builds.
  assert.deepEqual(listMatches(infoPlist, /<key>NS(\w+)UsageDescription/g), [
    "Camera",
    "LocalNetwork",
    "LocationWhenInUse",
  ]);
  assert.match(infoPlist, /NSLocationDefaultAccuracyReduced<\/key>\s*<true/);
});

test("AsyncStorage can hold 256 MB on Android", () => {
  assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=256$/m);
});

test("drumside: links open the app", () => {
  assert.match(manifest, /android:scheme="drumside"/);
  assert.match(infoPlist, /<string>drumside<\/string>/);
});

test("iOS keeps the light interface style", () => {
  assert.match(infoPlist, /UIUserInterfaceStyle<\/key>\s*<string>Light/);
});

test("Firebase is set up when its files are present", () => {
  assert.match(withFirebase.buildScript, /firebase\.crashlytics/);
  assert.match(withFirebase.appDelegate, /FirebaseApp\.configure/);
});

test("Firebase is left out when its files are missing", () => {
  assert.doesNotMatch(withoutFirebase.buildScript, /firebase|google-services/);
  assert.doesNotMatch(withoutFirebase.appDelegate, /Firebase/);
});

for (const platform of ["ios", "android"]) {
  test(`${platform} links Firebase only when its files are present`, async () => {
    assert.deepEqual(
      await listLinkedFirebaseModules(platform, releaseEnvironment),
      ["@react-native-firebase/app", "@react-native-firebase/crashlytics"],
    );
    assert.deepEqual(
      await listLinkedFirebaseModules(platform, developmentEnvironment),
      [],
    );
  });
}
