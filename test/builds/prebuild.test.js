import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { cp, readFile, symlink, writeFile } from "node:fs/promises";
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
  "react-native.config.js",
  "theme",
];

// Expo caches the resized icons in .expo, which the copies share.
const expoCacheDirectory = await createTemporaryDirectory();

/**
 * Generates the native projects in a copy, because prebuild edits package.json.
 * `settings` go into its `.env` file.
 */
async function prebuildCopy(settings) {
  const directory = await createTemporaryDirectory();
  const lines = Object.entries(settings).map((entry) => entry.join("="));
  await writeFile(path.join(directory, ".env"), lines.join("\n"));
  const getPaths = (name) => [
    path.join(PROJECT_DIRECTORY, name),
    path.join(directory, name),
  ];
  for (const name of CONFIG_PATHS) {
    await cp(...getPaths(name), { recursive: true });
  }
  await symlink(...getPaths("node_modules"));
  await symlink(expoCacheDirectory, path.join(directory, ".expo"));
  await runExpo(directory, ["prebuild", "--no-install"]);

  const readOutput = (file) => readFile(path.join(directory, file), "utf8");
  return {
    directory,
    manifest: await readOutput("android/app/src/main/AndroidManifest.xml"),
    gradleProperties: await readOutput("android/gradle.properties"),
    buildScript: await readOutput("android/app/build.gradle"),
    infoPlist: await readOutput("ios/Drumside/Info.plist"),
    appDelegate: await readOutput("ios/Drumside/AppDelegate.swift"),
  };
}

/** Runs a script as Xcode or Gradle does: with none of the settings exported. */
const runBuildScript = ({ directory }, scriptArguments) =>
  promisify(execFile)(process.execPath, scriptArguments, { cwd: directory });

async function listLinkedFirebaseModules(platform, project) {
  const { stdout } = await runBuildScript(project, [
    "node_modules/expo/bin/autolinking",
    "react-native-config",
    "--json",
    `--platform=${platform}`,
  ]);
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
const withFirebase = await prebuildCopy({
  ...releaseEnvironment,
  BUILD_NUMBER: 42,
});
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

test("iOS explains the camera, reduced-accuracy location and linked Core Motion", () => {
  // The dev client adds LocalNetwork, and removes it from release builds.
  assert.deepEqual(listMatches(infoPlist, /<key>NS(\w+)UsageDescription/g), [
    "Camera",
    "LocalNetwork",
    "LocationWhenInUse",
    "Motion",
  ]);
  assert.match(infoPlist, /NSLocationDefaultAccuracyReduced<\/key>\s*<true/);
});

test("BUILD_NUMBER numbers the build for both stores", () => {
  assert.match(infoPlist, /CFBundleVersion<\/key>\s*<string>42</);
  assert.match(withFirebase.buildScript, /versionCode 42$/m);
});

test("the app has the version of package.json", async () => {
  const packagePath = path.join(PROJECT_DIRECTORY, "package.json");
  const { version } = JSON.parse(await readFile(packagePath));
  assert.ok(withFirebase.buildScript.includes(`versionName "${version}"`));
});

test("a BUILD_NUMBER that a store would refuse stops the build", () =>
  assert.rejects(
    runExpo(withFirebase.directory, ["config"], { BUILD_NUMBER: "1.2" }),
    /BUILD_NUMBER must be a whole number/,
  ));

test("Xcode's build phase reads API_URL from .env", async () => {
  await runBuildScript(withFirebase, [
    "node_modules/expo-constants/scripts/getAppConfig.js",
  ]);
  const configPath = path.join(withFirebase.directory, "app.config");
  const { extra } = JSON.parse(await readFile(configPath));
  assert.equal(extra.apiUrl, releaseEnvironment.API_URL);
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
    assert.deepEqual(await listLinkedFirebaseModules(platform, withFirebase), [
      "@react-native-firebase/app",
      "@react-native-firebase/crashlytics",
    ]);
    assert.deepEqual(
      await listLinkedFirebaseModules(platform, withoutFirebase),
      [],
    );
  });
}
