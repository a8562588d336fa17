import { Refusal } from "../changes/Refusal.js";
import { Big } from "../values/decimal.js";
import {
  computeScore,
  CUPPING_FORMS,
  CUPS_PER_SAMPLE,
  findMissingAttribute,
  listFormFields,
  SCORING_FIELDS,
  SCORING_LABELS,
} from "./cuppingForms.js";

const createScoreRefusal = (message, details) =>
  new Refusal("invalid_scores", message, details);

function inferForm(cupping) {
  if (cupping.mouthfeel !== null) return "cva";
  const hasScores = SCORING_FIELDS.some((field) => cupping[field] !== null);
  return hasScores ? "sca" : "plain";
}

function assertScoresFitForm(cupping) {
  const { label, scales, storedRange } = CUPPING_FORMS[cupping.form];
  const formFields = listFormFields(cupping.form);
  for (const field of SCORING_FIELDS.filter((name) => cupping[name] !== null)) {
    const fieldLabel = SCORING_LABELS[field];
    if (!formFields.includes(field)) {
      throw createScoreRefusal(`${fieldLabel} is not on the ${label} form`);
    }
    const { min, max } = storedRange;
    const value = Big(cupping[field]);
    if (field in scales && (value.lt(min) || value.gt(max))) {
      throw createScoreRefusal(
        `${fieldLabel} must be between ${min} and ${max}`,
      );
    }
  }
  if (
    (cupping.taintedCups ?? 0) + (cupping.faultyCups ?? 0) >
    CUPS_PER_SAMPLE
  ) {
    throw createScoreRefusal(
      `Tainted and faulty cups cannot add up to more than ${CUPS_PER_SAMPLE}`,
    );
  }
}

function requireComputedScore(cupping) {
  if (cupping.form === "plain") {
    const message = "Score is required";
    throw createScoreRefusal(message, { fields: { score: message } });
  }
  const missingField = findMissingAttribute(cupping);
  if (missingField) {
    throw createScoreRefusal(`${SCORING_LABELS[missingField]} is required`);
  }
  const score = computeScore(cupping);
  if (Big(score).lt(0)) throw createScoreRefusal("Score cannot be below 0");
  return score;
}

/**
 * Checks the scores, and derives `form` and `score` where they are null. A given
 * `score` is kept, because a published total need not equal its rounded parts.
 */
export function scoreCupping(cupping) {
  const withForm = { ...cupping, form: cupping.form ?? inferForm(cupping) };
  assertScoresFitForm(withForm);
  return {
    ...withForm,
    score: cupping.score ?? requireComputedScore(withForm),
  };
}
