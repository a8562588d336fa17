import { exportWebBuild } from "../../../scripts/exportWebBuild.js";
import { TEST_BUILD_DIRECTORY } from "./webRoot.js";

// The production entry point. Minifying would take 40% of a first export, and
// each further worker repeats Babel's warm-up.
await exportWebBuild(
  "web",
  ["--no-minify", "--max-workers=1"],
  TEST_BUILD_DIRECTORY,
);
