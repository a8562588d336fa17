const { existsSync } = require("node:fs");
const path = require("node:path");

const directory = path.resolve(
  __dirname,
  "..",
  process.env.FIREBASE_DIRECTORY ?? ".",
);

const firebaseFiles = {
  android: path.join(directory, "google-services.json"),
  ios: path.join(directory, "GoogleService-Info.plist"),
};

const hasFirebaseFiles = Object.values(firebaseFiles).every(existsSync);

module.exports = { firebaseFiles, hasFirebaseFiles };
