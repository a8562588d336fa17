import "./support/throwingComponents.js";
import { readdirSync } from "node:fs";
import { STACK_ROUTES } from "../../navigation/routes/stack.js";
import { TAB_ROUTES } from "../../navigation/routes/tabs.js";
import { testedRouteNames } from "./support/screenTests.js";

// Jest loads the whole app again for each test file, so this one runs every suite.
describe.each(readdirSync(`${__dirname}/suites`))("%s", (fileName) => {
  require(`./suites/${fileName}`);
});

test("every route has a test that renders it", () => {
  const routeNames = Object.keys({ ...TAB_ROUTES, ...STACK_ROUTES });
  expect(routeNames.filter((name) => !testedRouteNames.has(name))).toEqual([]);
});
