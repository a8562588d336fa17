/** Bodies are JSON. A missing or empty body is `{}`, whatever its content type. */
export function addBodyParsing(app) {
  const parseJson = app.getDefaultJsonParser("error", "error");

  // JSON sent as text/plain would otherwise run with all its fields ignored.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => parseJson(request, text || "{}", done),
  );
  app.addHook("onRequest", async ({ headers, routeOptions }) => {
    const hasBody =
      headers["content-length"] > 0 || "transfer-encoding" in headers;
    if (!hasBody && !routeOptions.config.consumes) {
      headers["content-type"] = "application/json";
    }
  });
}
