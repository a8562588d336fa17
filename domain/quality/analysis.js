import { Refusal } from "../changes/Refusal.js";
import { MAX_CODE_LENGTH } from "../limits.js";
import { Big, isDecimal } from "../values/decimal.js";
import {
  createDecimalSchema,
  createIntegerSchema,
  createNullableTextSchema,
} from "../values/schemas.js";
import { defineLotRecordCommands } from "./lotRecordCommands.js";

export const USUAL_MOISTURE_PCT = { min: 10, max: 12 };

export const MAX_SAFE_WATER_ACTIVITY = "0.70";

// The minimums refuse a moisture fraction (0.12) and a density in g/mL (0.68).
const MEASUREMENT_SCHEMAS = {
  moisturePct: createDecimalSchema("Moisture", {
    min: 1,
    max: 100,
    decimalPlaces: 2,
    unit: "%",
  }).nullable(),
  waterActivity: createDecimalSchema("Water activity", {
    min: 0,
    max: 1,
    decimalPlaces: 4,
  }).nullable(),
  densityGL: createDecimalSchema("Density", {
    min: 100,
    max: 2000,
    decimalPlaces: 2,
    unit: "g/L",
  }).nullable(),
  screenSize: createNullableTextSchema("Screen size", MAX_CODE_LENGTH),
  defects: createIntegerSchema("Defects", { min: 0, max: 99_999 }).nullable(),
};

const MEASUREMENT_FIELDS = Object.keys(MEASUREMENT_SCHEMAS);

export const { create: createAnalysis, update: updateAnalysis } =
  defineLotRecordCommands({
    name: "Analysis",
    kind: "analyses",
    path: "/analyses",
    fields: MEASUREMENT_SCHEMAS,
    defaults: Object.fromEntries(
      MEASUREMENT_FIELDS.map((field) => [field, null]),
    ),
    finalizeRecord(analysis) {
      if (MEASUREMENT_FIELDS.every((field) => analysis[field] === null)) {
        throw new Refusal("empty_analysis", "Enter at least one measurement");
      }
      return analysis;
    },
  });

/** Any of "lowMoisture", "highMoisture" and "mouldRisk". Accepts form values. */
export function listAnalysisFlags({ moisturePct, waterActivity }) {
  const isAbove = (value, limit) => isDecimal(value) && Big(value).gt(limit);
  const isBelow = (value, limit) => isDecimal(value) && Big(value).lt(limit);
  return [
    isBelow(moisturePct, USUAL_MOISTURE_PCT.min) && "lowMoisture",
    isAbove(moisturePct, USUAL_MOISTURE_PCT.max) && "highMoisture",
    isAbove(waterActivity, MAX_SAFE_WATER_ACTIVITY) && "mouldRisk",
  ].filter(Boolean);
}
