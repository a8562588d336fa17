import { Mutex } from "async-mutex";
import { watch } from "chokidar";
import debounce from "lodash.debounce";
import { exportWebBuild } from "../../scripts/exportWebBuild.js";
import { PROJECT_DIRECTORY } from "../../scripts/runExpo.js";

const DEBOUNCE_MS = 200;

const APP_PATHS =
  "App.js api assets components dev domain hooks navigation screens services store sync theme utils web".split(
    " ",
  );

/** Rebuilds the browser build of `rootDirectory` whenever a source file changes. */
export function watchApp(rootDirectory) {
  const mutex = new Mutex();

  async function rebuildApp() {
    try {
      await exportWebBuild(rootDirectory);
      console.log("Rebuilt. Reload the page.");
    } catch (error) {
      console.error(error.message);
    }
  }

  return watch(APP_PATHS, {
    cwd: PROJECT_DIRECTORY,
    ignored: /[/\\](dist|node_modules|\.expo|android|ios)([/\\]|$)/,
    ignoreInitial: true,
  }).on(
    "all",
    debounce(() => mutex.runExclusive(rebuildApp), DEBOUNCE_MS),
  );
}
