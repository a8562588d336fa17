const { existsSync } = require("node:fs");
const path = require("node:path");

/** Returns the paths `{android, ios}`, or null unless both files exist. */
module.exports = function findFirebaseFiles() {
  const { FIREBASE_DIRECTORY = "." } = process.env;
  const directory = path.resolve(__dirname, "..", FIREBASE_DIRECTORY);
  const files = {
    android: path.join(directory, "google-services.json"),
    ios: path.join(directory, "GoogleService-Info.plist"),
  };
  return Object.values(files).every(existsSync) ? files : null;
};
