import { createAnalysis } from "@drumside/domain/quality/analysis.js";
import {
  countType,
  densityType,
  moistureType,
  waterActivityType,
} from "../cells/numberTypes.js";
import { textType } from "../cells/textTypes.js";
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
      type: moistureType,
      formatter: "formatPercent",
    },
    waterActivity: {
      label: "Water activity",
      headers: "aw, water activity aw",
      type: waterActivityType,
    },
    densityGL: {
      label: "Density",
      headers: "bulk density",
      type: densityType,
      formatter: "formatDensity",
    },
    screenSize: { label: "Screen size", headers: "screen", type: textType },
    defects: {
      label: "Defects",
      headers: "total defects, defect count",
      type: countType,
    },
    isArchived: ARCHIVED_FIELD,
  },
  planRows: definePlanByContent({
    create: createAnalysis,
    similarityFields: ["lotId", "date"],
    similarNotice: "Added beside another analysis of the same lot and day",
  }),
};
