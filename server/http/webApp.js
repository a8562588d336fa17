import path from "node:path";
import fastifyStatic from "@fastify/static";

const CONTENT_HASH = /[0-9a-f]{32}/;

function setCacheHeaders(response, filePath) {
  const isImmutable = CONTENT_HASH.test(path.basename(filePath));
  response.setHeader("vary", "accept-encoding");
  response.setHeader(
    "cache-control",
    isImmutable ? "max-age=31536000, immutable" : "no-cache",
  );
}

/** Serves the browser build. Its screens are under /app, clear of the API. */
export async function registerWebApp(app, { root }) {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: setCacheHeaders,
  });
  for (const url of ["/app", "/app/*"]) {
    app.get(url, (request, reply) => reply.sendFile("index.html"));
  }
}
