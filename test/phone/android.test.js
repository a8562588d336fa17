import { readdirSync, readFileSync } from "node:fs";

const SUITES_DIRECTORY = `${__dirname}/suites`;

const readsPlatform = (fileName) =>
  /\bPlatform\./.test(readFileSync(`${SUITES_DIRECTORY}/${fileName}`, "utf8"));

// The iOS preset runs every suite, from app.test.js.
const fileNames = readdirSync(SUITES_DIRECTORY).filter(
  (fileName) => fileName === "acceptance.js" || readsPlatform(fileName),
);

describe.each(fileNames)("%s", (fileName) => {
  require(`./suites/${fileName}`);
});
