import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { periodSchema } from "@drumside/domain/reports/period.js";
import { z } from "zod";
import { sendDownload } from "../http/sendDownload.js";
import {
  formatReportCsv,
  readReport,
  REPORT_NAMES,
} from "../reports/reports.js";

const paramsSchema = z.object({
  name: z.enum(REPORT_NAMES, `Choose a report: ${REPORT_NAMES.join(", ")}`),
});

const figuresSchema = z.record(
  z.string(),
  z.union([z.string(), z.int(), z.null()]),
);

const REPORT_CONFIG = {
  summary: "Get a report for a period in the roastery's time zone",
  params: paramsSchema,
  query: periodSchema,
  response: paramsSchema.extend({
    period: periodSchema,
    timeZone: z.string(),
    currency: z.string(),
    totals: figuresSchema,
    series: z.array(figuresSchema),
    rows: z.array(figuresSchema),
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

export async function registerReportRoutes(app, { database }) {
  const getReport = async ({ session, params, query }) =>
    readReport(
      database,
      session.roasteryId,
      parseInput(paramsSchema, params).name,
      parseInput(periodSchema, query),
    );

  app.get("/reports/:name", { config: REPORT_CONFIG }, getReport);

  app.get(
    "/reports/:name/csv",
    { config: CSV_CONFIG },
    async (request, reply) => {
      const report = await getReport(request);
      const { from, to } = report.period;
      const fileName = `${report.name}-${from}-to-${to}.csv`;
      return sendDownload(reply, fileName, formatReportCsv(report));
    },
  );
}
