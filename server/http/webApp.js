import fastifyStatic from "@fastify/static";

const CONTENT_HASH = /[0-9a-f]{32}/;

export const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // The barcode decoder is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // react-native-web and expo-font create style elements at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", "data:"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

/** Serves the browser build. Its screens are under /app, clear of the API. */
export async function registerWebApp(app, { root }) {
  await app.register(fastifyStatic, {
    root,
    cacheControl: false,
    suppressWarning: true,
  });
  app.addHook("onSend", async (request, reply) => {
    const isImmutable =
      reply.statusCode === 200 && CONTENT_HASH.test(request.url);
    reply.header(
      "cache-control",
      isImmutable ? "max-age=31536000, immutable" : "no-cache",
    );
  });
  for (const url of ["/app", "/app/*"]) {
    app.get(url, (request, reply) => reply.sendFile("index.html"));
  }
}
