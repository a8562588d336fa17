import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { formatSchema } from "@drumside/domain/invoicing/accountingExport.js";
import { periodSchema } from "@drumside/domain/reports/period.js";
import { idSchema } from "@drumside/domain/values/schemas.js";
import { z } from "zod";

const paramsSchema = z.object({ id: idSchema });

const planQuerySchema = periodSchema.safeExtend({
  format: formatSchema,
  includesExported: z.stringbool().optional(),
});

const PLAN_CONFIG = {
  summary: "List the files that a period would make, and the earlier exports",
  query: planQuerySchema,
  response: z.object({
    files: z.array(z.record(z.string(), z.array(idSchema))),
    exportedCount: z.int(),
    taxLabels: z.array(z.string()),
    exports: z.array(z.looseObject({ id: idSchema })),
  }),
};

const FILE_CONFIG = {
  summary: "Download an export for Xero or QuickBooks Online",
  params: paramsSchema,
  produces: "text/csv",
};

export async function registerAccountingRoutes(app, { heavyReader }) {
  app.get("/accounting-exports", { config: PLAN_CONFIG }, ({ query }, reply) =>
    heavyReader.sendJson(
      reply,
      "planAccountingExport",
      parseInput(planQuerySchema, query),
    ),
  );
  app.get(
    "/accounting-exports/:id.csv",
    { config: FILE_CONFIG },
    ({ params }, reply) =>
      heavyReader.sendFile(
        reply,
        "createAccountingFile",
        parseInput(paramsSchema, params),
      ),
  );
}
