import { z } from "zod";
import { MAX_NOTE_LENGTH } from "../limits.js";
import { Big } from "../values/decimal.js";
import {
  createDecimalSchema,
  createIntegerSchema,
  createNullableTextSchema,
  createTextSchema,
} from "../values/schemas.js";
import {
  ATTRIBUTE_LABELS,
  createInitialScores,
  CUP_COUNT_SCALE,
  CUPPING_FORMS,
  hasChangedScores,
  SCORING_FIELDS,
  SCORING_LABELS,
} from "./cuppingForms.js";
import { defineLotRecordCommands } from "./lotRecordCommands.js";
import { scoreCupping } from "./scoreCupping.js";

function createScoringSchema(field) {
  const label = SCORING_LABELS[field];
  return field in ATTRIBUTE_LABELS
    ? createDecimalSchema(label, { min: 0, max: 10, decimalPlaces: 2 })
    : createIntegerSchema(label, CUP_COUNT_SCALE);
}

function isScoreOutdated(cupping, input, previous) {
  if (!previous || "score" in input || cupping.form === "plain") return false;
  return hasChangedScores(previous, cupping);
}

export const { create: createCupping, update: updateCupping } =
  defineLotRecordCommands({
    name: "Cupping",
    kind: "cuppings",
    path: "/cuppings",
    fields: {
      cupper: createTextSchema("Cupper"),
      form: z
        .enum(Object.keys(CUPPING_FORMS), "Form must be sca, cva or plain")
        .nullable(),
      score: createDecimalSchema("Score", {
        min: 0,
        max: 100,
        decimalPlaces: 2,
      })
        .transform((score) => Big(score).toFixed(2))
        .nullable(),
      ...Object.fromEntries(
        SCORING_FIELDS.map((field) => [
          field,
          createScoringSchema(field).nullable(),
        ]),
      ),
      notes: createNullableTextSchema("Notes", MAX_NOTE_LENGTH),
    },
    defaults: {
      form: null,
      score: null,
      ...createInitialScores("plain"),
      notes: null,
    },
    finalizeRecord: (cupping, { input }, previous) =>
      scoreCupping(
        isScoreOutdated(cupping, input, previous)
          ? { ...cupping, score: null }
          : cupping,
      ),
  });
