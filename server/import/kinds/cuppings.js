import { createCupping } from "@drumside/domain/quality/cupping.js";
import { ATTRIBUTE_LABELS } from "@drumside/domain/quality/cuppingForms.js";
import { sumDecimals } from "@drumside/domain/values/decimal.js";
import { getCellText } from "../cells/cellText.js";

/** Only cup counts enter a computed score, so it would come out too high. */
function checkDefects(cell, column, values) {
  if (!/[1-9]/.test(getCellText(cell))) return;
  const { score, taintedCups, faultyCups, defectiveCups } = values;
  if (!(score ?? taintedCups ?? faultyCups ?? defectiveCups)) {
    const problem = "needs the final score, or the tainted and faulty cups";
    column.refuseCell(cell, problem);
  }
  // The SCA form's "Total Score" is this sum, and its "Final Score" is less the defects.
  const scores = Object.keys(ATTRIBUTE_LABELS).map((name) => values[name] ?? 0);
  if (!score || !sumDecimals(scores).eq(score)) return;
  if (column.sources.hasWord("score", /^final$/)) return;
  const problem = `is not taken off the score, ${score}. Give the final score, or leave “${column.header}” out`;
  column.refuseCell(cell, problem);
}

export const cuppingRules = {
  create: createCupping,
  fieldRules: { defects: { parse: checkDefects, usesRow: true } },
};
