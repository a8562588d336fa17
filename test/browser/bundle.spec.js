import { readdirSync, readFileSync } from "node:fs";
import { expect, test } from "@playwright/test";
import { TEST_LOGINS } from "../../dev/demo/people.js";

const BUNDLE_DIRECTORY = new URL(
  "../../web/dist/_expo/static/js/web/",
  import.meta.url,
);

// ESLint's import zones keep the rest of dev/, test/ and server/ out of it.
test("the web bundle holds no test login", () => {
  const source = readdirSync(BUNDLE_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".js"))
    .map((fileName) =>
      readFileSync(new URL(fileName, BUNDLE_DIRECTORY), "utf8"),
    )
    .join();
  expect(source.includes("Send code")).toBe(true);
  expect(TEST_LOGINS.filter(({ email }) => source.includes(email))).toEqual([]);
});
