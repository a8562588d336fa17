import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { labelRequestSchema } from "@drumside/domain/labels/labelRequest.js";

export async function registerLabelRoute(app, { heavyReader }) {
  const config = {
    summary: "Print labels of lots, orders or customers",
    body: labelRequestSchema,
    produces: "application/pdf",
  };
  app.post("/labels", { config }, ({ body }, reply) =>
    heavyReader.sendFile(
      reply,
      "createLabelFile",
      parseInput(labelRequestSchema, body),
    ),
  );
}
