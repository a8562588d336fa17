/** Keeps tokens, codes, addresses and record contents out of the log. */
export function createLoggerOptions(level) {
  return {
    level,
    // @fastify/websocket logs the URL of a misdirected upgrade as `path`.
    redact: { paths: ["path"], remove: true },
    serializers: {
      // The route pattern stands in for the URL, which can hold a scanned code.
      req: (request) => ({
        method: request.method,
        route: request.routeOptions?.url,
      }),
      // PostgreSQL and SMTP errors have a code, and quote data in their message.
      err: ({ name, code, constraint, message, stack }) => ({
        type: name,
        code,
        constraint,
        message: code ? undefined : message,
        stack: stack?.split("\n").filter((line) => /^\s+at /.test(line)),
      }),
    },
  };
}
