import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "@playwright/test";
import { TEST_LOGINS } from "../../dev/demo/people.js";
import { WEB_ROOT } from "./support/webRoot.js";

const BUNDLE_DIRECTORY = path.join(WEB_ROOT, "_expo/static/js/web");

// ESLint's import zones keep the rest of dev/, test/ and server/ out of it.
test("the web bundle holds no test login", () => {
  const source = readdirSync(BUNDLE_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".js"))
    .map((fileName) =>
      readFileSync(path.join(BUNDLE_DIRECTORY, fileName), "utf8"),
    )
    .join();
  expect(source.includes("Send code")).toBe(true);
  expect(TEST_LOGINS.filter(({ email }) => source.includes(email))).toEqual([]);
});
