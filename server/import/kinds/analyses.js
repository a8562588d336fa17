import { createAnalysis } from "@drumside/domain/quality/analysis.js";
import {
  createCountParser,
  createDensityParser,
  createMoistureParser,
  createWaterActivityParser,
} from "../cells/numberTypes.js";
import { createTextParser } from "../cells/textTypes.js";
import { definePlanByContent } from "../plan/planByContent.js";
import { ARCHIVED_FIELD, DATE_FIELD, LOT_FIELD } from "./commonFields.js";

export const analysisImport = {
  fields: {
    lotId: LOT_FIELD,
    date: {
      ...DATE_FIELD,
      headers: "analysis date, measured on, grading date",
    },
    moisturePct: {
      label: "Moisture",
      headers: "moisture content, humidity",
      createParser: createMoistureParser,
      formatter: "formatPercent",
    },
    waterActivity: {
      label: "Water activity",
      headers: "aw, water activity aw",
      createParser: createWaterActivityParser,
    },
    densityGL: {
      label: "Density",
      headers: "bulk density",
      createParser: createDensityParser,
      formatter: "formatDensity",
    },
    screenSize: {
      label: "Screen size",
      headers: "screen",
      createParser: createTextParser,
    },
    defects: {
      label: "Defects",
      headers: "total defects, defect count",
      createParser: createCountParser,
    },
    isArchived: ARCHIVED_FIELD,
  },
  planRows: definePlanByContent({
    create: createAnalysis,
    similarityFields: ["lotId", "date"],
    similarNotice: "Added beside another analysis of the same lot and day",
  }),
};
