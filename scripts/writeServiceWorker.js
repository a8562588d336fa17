import path from "node:path";
import { generateSW } from "workbox-build";

const MAX_PRECACHED_FILE_BYTES = 20 * 1024 * 1024;

// A page load asks the server first, so a reload always shows the newest release.
// Workbox copies these functions as source text: they can use no outer variable.
const PAGE_ROUTE = {
  urlPattern: ({ request, url }) =>
    request.mode === "navigate" && /^\/(app(\/.*)?)?$/.test(url.pathname),
  handler: "NetworkOnly",
  options: {
    precacheFallback: { fallbackURL: "index.html" },
    plugins: [
      {
        requestWillFetch: ({ request }) => {
          const timeoutMs = 3000;
          return new Request(request, {
            signal: AbortSignal.timeout(timeoutMs),
          });
        },
        fetchDidSucceed: ({ response }) => {
          if (response.status < 400) return response;
          throw new Error(`Page request failed with status ${response.status}`);
        },
      },
    ],
  },
};

/** Adds a service worker that precaches every file of `outputDirectory`. */
export async function writeServiceWorker(outputDirectory) {
  const { warnings } = await generateSW({
    swDest: path.join(outputDirectory, "service-worker.js"),
    globDirectory: outputDirectory,
    globPatterns: ["**/*"],
    // This replaces the default, which skips assets that came from node_modules.
    globIgnores: ["metadata.json"],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    directoryIndex: null,
    runtimeCaching: [PAGE_ROUTE],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
