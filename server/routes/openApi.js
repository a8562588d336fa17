import { z } from "zod";
import { buildOpenApi } from "../openApi/buildOpenApi.js";

const config = {
  summary: "Get this description of the API",
  isPublic: true,
  response: z.looseObject({ openapi: z.string() }),
};

export async function registerOpenApiRoute(app) {
  let document;
  app.get("/openapi.json", { config }, async () => {
    document ??= buildOpenApi(app.apiRoutes);
    return document;
  });
}
