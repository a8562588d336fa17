import { createCupping } from "@drumside/domain/quality/cupping.js";
import {
  ATTRIBUTE_LABELS,
  CUPPING_FORMS,
  listFormFields,
  SCORING_LABELS,
} from "@drumside/domain/quality/cuppingForms.js";
import { sumDecimals } from "@drumside/domain/values/decimal.js";
import { createCellRefusal, getCellText } from "../cells/cellText.js";
import { createCountParser, createScoreParser } from "../cells/numberTypes.js";
import { defineChoiceType, createTextParser } from "../cells/textTypes.js";
import { definePlanByContent } from "../plan/planByContent.js";
import { ARCHIVED_FIELD, DATE_FIELD, LOT_FIELD } from "./commonFields.js";

const SCORING_HEADERS = { aroma: "fragrance aroma", overall: "cupper points" };

const scoringFields = Object.entries(SCORING_LABELS).map(([field, label]) => [
  field,
  {
    label,
    headers: SCORING_HEADERS[field],
    createParser:
      field in ATTRIBUTE_LABELS ? createScoreParser : createCountParser,
    isRare: !listFormFields("sca").includes(field),
  },
]);

/** The SCA form's "Total Score" is this sum, and its "Final Score" is less the defects. */
function isAttributeSum(row) {
  const scores = Object.keys(ATTRIBUTE_LABELS).map((field) => row[field] ?? 0);
  return sumDecimals(scores).eq(row.score);
}

/** Only cup counts enter a computed score, so it would come out too high. */
function createDefectsChecker(column, { columns }) {
  const isFinalScore = columns.some(
    ({ field, words }) => field === "score" && words.includes("final"),
  );
  return (cell, row) => {
    if (!/[1-9]/.test(getCellText(cell))) return;
    const isScored =
      row.score ?? row.taintedCups ?? row.faultyCups ?? row.defectiveCups;
    if (!isScored) {
      const problem = "needs the final score, or the tainted and faulty cups";
      throw createCellRefusal(column, cell, problem);
    }
    if (row.score && !isFinalScore && isAttributeSum(row)) {
      const problem = `is not taken off the score, ${row.score}. Give the final score, or leave “${column.header}” out`;
      throw createCellRefusal(column, cell, problem);
    }
  };
}

export const cuppingImport = {
  fields: {
    lotId: LOT_FIELD,
    date: { ...DATE_FIELD, headers: "cupping date, cupped on, grading date" },
    cupper: {
      label: "Cupper",
      headers: "cupper name, cupped by, grader, q grader, evaluator",
      createParser: createTextParser,
      cellPattern: /\p{L}/u,
      isRequired: true,
    },
    score: {
      label: "Score",
      headers:
        "final score, score, total score, cupping score, cup score, sca score, total cup points, total, points",
      createParser: createScoreParser,
    },
    form: {
      label: "Form",
      createParser: defineChoiceType(
        Object.entries(CUPPING_FORMS).map(([form, { label }]) => [form, label]),
      ),
      isRare: true,
    },
    ...Object.fromEntries(scoringFields),
    defects: {
      label: "Defects",
      createParser: createDefectsChecker,
      isRare: true,
    },
    notes: {
      label: "Notes",
      headers: "tasting notes, cupping notes, note, comments",
      createParser: createTextParser,
    },
    isArchived: ARCHIVED_FIELD,
  },
  planRows: definePlanByContent({
    create: createCupping,
    similarityFields: ["lotId", "date", "cupper"],
    similarNotice:
      "Added beside another cupping of the same lot, day and cupper",
  }),
};
