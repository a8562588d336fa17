import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { bagLabelRequestSchema } from "@drumside/domain/labels/bagLabels.js";

export async function registerBagLabelRoute(app, { heavyReader }) {
  const config = {
    summary: "Print one label for each bag",
    body: bagLabelRequestSchema,
    produces: "application/pdf",
  };
  app.post("/bag-labels", { config }, ({ body }, reply) =>
    heavyReader.sendFile(
      reply,
      "createBagLabelFile",
      parseInput(bagLabelRequestSchema, body),
    ),
  );
}
