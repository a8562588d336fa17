import {
  MAX_SAFE_WATER_ACTIVITY,
  USUAL_MOISTURE_PCT,
} from "@drumside/domain/quality/analysis.js";

const MOISTURE_RANGE = `Green coffee usually has ${USUAL_MOISTURE_PCT.min} to ${USUAL_MOISTURE_PCT.max}%.`;

/** The Pill props and the explanation of each flag from `listAnalysisFlags`. */
export const ANALYSIS_FLAGS = {
  lowMoisture: {
    label: "Low moisture",
    tone: "amber",
    icon: "sunny-outline",
    explanation: MOISTURE_RANGE,
  },
  highMoisture: {
    label: "High moisture",
    tone: "amber",
    icon: "water-outline",
    explanation: MOISTURE_RANGE,
  },
  mouldRisk: {
    label: "Mould risk",
    tone: "red",
    icon: "warning-outline",
    explanation: `Water activity is above ${MAX_SAFE_WATER_ACTIVITY}.`,
  },
};

export const MEASUREMENT_LABELS = {
  moisturePct: "Moisture",
  waterActivity: "Water activity",
  densityGL: "Density",
  screenSize: "Screen size",
  defects: "Defects",
};

const UNIT_SUFFIXES = { moisturePct: "%", densityGL: "\u00a0g/L" };

/** Null if `field` was not measured. */
export function formatMeasurement(analysis, field, { formatNumber }) {
  const value = analysis[field];
  if (value === null || field === "screenSize") return value;
  return formatNumber(value) + (UNIT_SUFFIXES[field] ?? "");
}
