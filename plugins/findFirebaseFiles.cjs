const { existsSync } = require("node:fs");
const path = require("node:path");

const PROJECT_DIRECTORY = path.resolve(__dirname, "..");
const ENV_FILE_PATH = path.join(PROJECT_DIRECTORY, ".env");

/** Returns the paths `{android, ios}`, or null unless both files exist. */
module.exports = function findFirebaseFiles() {
  // Gradle and CocoaPods run autolinking without Expo's CLI, which loads this file.
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  const { FIREBASE_DIRECTORY = "." } = process.env;
  const directory = path.resolve(PROJECT_DIRECTORY, FIREBASE_DIRECTORY);
  const files = {
    android: path.join(directory, "google-services.json"),
    ios: path.join(directory, "GoogleService-Info.plist"),
  };
  return Object.values(files).every(existsSync) ? files : null;
};
