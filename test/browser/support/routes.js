import { readdirSync, readFileSync } from "node:fs";

const ROUTES_DIRECTORY = new URL(
  "../../../navigation/routes/",
  import.meta.url,
);

/** Read from the source text, because Node cannot import the screens' JSX. */
export function listRoutePaths() {
  return readdirSync(ROUTES_DIRECTORY)
    .map((name) => readFileSync(new URL(name, ROUTES_DIRECTORY), "utf8"))
    .flatMap((source) => [...source.matchAll(/\bpath: "(.+?)"/g)])
    .map(([, path]) => path);
}

/** Opens a screen as the browser's Forward button does, without a reload. */
export function openPath(page, path) {
  return page.evaluate((url) => {
    globalThis.history.pushState(null, "", url);
    globalThis.dispatchEvent(new Event("popstate"));
  }, `/app/${path}`);
}
