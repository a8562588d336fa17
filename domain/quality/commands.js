import { createAnalysis, updateAnalysis } from "./analysis.js";
import { createCupping, updateCupping } from "./cupping.js";
import { createCuppingSession } from "./cuppingSession.js";

export const QUALITY_COMMANDS = [
  createCupping,
  updateCupping,
  createCuppingSession,
  createAnalysis,
  updateAnalysis,
];
