// The suites that also run under the Android preset. app.test.js runs all of them.
const SUITE_FILE_NAMES = [
  "acceptance.js",
  "dateInput.js",
  "goingBack.js",
  "platformDifferences.js",
];

describe.each(SUITE_FILE_NAMES)("%s", (fileName) => {
  require(`./suites/${fileName}`);
});
