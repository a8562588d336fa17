import path from "node:path";

/** Not web/dist, which the server would go on to serve. */
export const TEST_BUILD_DIRECTORY = path.join(import.meta.dirname, "../dist");

/** The build under test. `npm run test:release` selects the minified one. */
export const WEB_ROOT = path.resolve(
  process.env.TEST_WEB_ROOT ?? TEST_BUILD_DIRECTORY,
);
