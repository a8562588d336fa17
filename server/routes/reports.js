import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { periodSchema } from "@drumside/domain/reports/period.js";
import { z } from "zod";
import { SYNC_COMPRESSION } from "../http/compression.js";
import { REPORT_NAMES } from "../reports/reports.js";

const paramsSchema = z.object({
  name: z.enum(REPORT_NAMES, `Choose a report: ${REPORT_NAMES.join(", ")}`),
});

const reportQuerySchema = periodSchema.safeExtend({
  limit: z.coerce
    .number("limit must be a whole number")
    .int("limit must be a whole number")
    .min(1, "limit must be at least 1")
    .optional()
    .describe(
      "The most rows of sales-by-customer-and-product. Totals cover all",
    ),
});

const figuresSchema = z.record(
  z.string(),
  z.union([z.string(), z.int(), z.null()]),
);

const REPORT_CONFIG = {
  summary: "Get a report for a period in the roastery's time zone",
  params: paramsSchema,
  query: reportQuerySchema,
  response: paramsSchema.extend({
    period: periodSchema,
    timeZone: z.string(),
    currency: z.string(),
    totals: figuresSchema,
    series: z.array(figuresSchema),
    rows: z.array(figuresSchema),
    hasMoreRows: z
      .boolean()
      .optional()
      .describe("Whether `limit` left any out"),
    missingCosts: z
      .array(figuresSchema)
      .optional()
      .describe("In a margin report, each {type, id, name} that lacks a cost"),
  }),
};

const CSV_CONFIG = {
  summary: "Download a report's rows",
  params: paramsSchema,
  query: periodSchema,
  produces: "text/csv",
};

const parseRequest = ({ params, query }, querySchema) => ({
  ...parseInput(paramsSchema, params),
  ...parseInput(querySchema, query),
});

export async function registerReportRoutes(app, { heavyReader }) {
  app.get("/reports/:name", { config: REPORT_CONFIG }, (request, reply) =>
    heavyReader.sendJson(
      reply,
      "readReport",
      parseRequest(request, reportQuerySchema),
    ),
  );
  app.get(
    "/reports/:name/csv",
    { config: CSV_CONFIG, compress: SYNC_COMPRESSION },
    (request, reply) =>
      heavyReader.sendFile(
        reply,
        "createReportFile",
        parseRequest(request, periodSchema),
      ),
  );
}
