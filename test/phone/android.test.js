import { readdirSync, readFileSync } from "node:fs";

const SUITES_DIRECTORY = `${__dirname}/suites`;

// These expect the same on both platforms.
const SHARED_FILE_NAMES = ["acceptance.js", "inputFocus.js"];

const readsPlatform = (fileName) =>
  /\bPlatform\./.test(readFileSync(`${SUITES_DIRECTORY}/${fileName}`, "utf8"));

// The iOS preset runs every suite, from app.test.js.
const fileNames = readdirSync(SUITES_DIRECTORY).filter(
  (fileName) => SHARED_FILE_NAMES.includes(fileName) || readsPlatform(fileName),
);

describe.each(fileNames)("%s", (fileName) => {
  require(`./suites/${fileName}`);
});
