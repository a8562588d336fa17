import helmet from "helmet";

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    // The barcode decoder is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // expo-font and React Navigation fill style elements at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    styleSrcAttr: ["'none'"],
    imgSrc: ["'self'", "data:"],
    fontSrc: ["'self'"],
    connectSrc: ["'self'"],
    workerSrc: ["'self'"],
    manifestSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

// @fastify/helmet would build this middleware again for every request.
const setHeaders = helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY });

export function addSecurityHeaders(app) {
  app.addHook("onRequest", (request, reply, done) =>
    setHeaders(request.raw, reply.raw, done),
  );
}
