import { Big, sumDecimals } from "../values/decimal.js";

export const CUPS_PER_SAMPLE = 5;

export const ATTRIBUTE_LABELS = {
  fragrance: "Fragrance",
  aroma: "Aroma",
  flavor: "Flavour",
  aftertaste: "Aftertaste",
  acidity: "Acidity",
  body: "Body",
  mouthfeel: "Mouthfeel",
  balance: "Balance",
  uniformity: "Uniformity",
  cleanCup: "Clean cup",
  sweetness: "Sweetness",
  overall: "Overall",
};

const CUP_COUNT_LABELS = {
  taintedCups: "Tainted cups",
  faultyCups: "Faulty cups",
  nonUniformCups: "Non-uniform cups",
  defectiveCups: "Defective cups",
};

export const SCORING_LABELS = { ...ATTRIBUTE_LABELS, ...CUP_COUNT_LABELS };

export const SCORING_FIELDS = Object.keys(SCORING_LABELS);

// A scale is what one cupper can enter. Imported panel averages fall between
// its steps, and on the SCA form also under its minimum.
const QUALITY_SCALE = { min: 6, max: 10, step: 0.25, initial: "7.5" };
const PER_CUP_SCALE = { min: 0, max: 10, step: 2, initial: "10" };
const AFFECTIVE_SCALE = { min: 1, max: 9, step: 1, initial: "5" };

export const CUP_COUNT_SCALE = { min: 0, max: CUPS_PER_SAMPLE, step: 1 };

const roundToQuarter = (value) => value.times(4).round().div(4);

/**
 * - `scales`: the form's attributes, in the order of entry
 * - `storedRange`: the bounds of a stored attribute
 * - `penalties`: the points deducted for each counted cup
 */
export const CUPPING_FORMS = {
  sca: {
    label: "SCA 2004",
    scales: {
      aroma: QUALITY_SCALE,
      flavor: QUALITY_SCALE,
      aftertaste: QUALITY_SCALE,
      acidity: QUALITY_SCALE,
      body: QUALITY_SCALE,
      balance: QUALITY_SCALE,
      overall: QUALITY_SCALE,
      uniformity: PER_CUP_SCALE,
      cleanCup: PER_CUP_SCALE,
      sweetness: PER_CUP_SCALE,
    },
    storedRange: { min: 0, max: 10 },
    penalties: { taintedCups: 2, faultyCups: 4 },
    computeTotal: (sum, penalty) => sum.minus(penalty),
  },
  cva: {
    label: "CVA",
    scales: {
      fragrance: AFFECTIVE_SCALE,
      aroma: AFFECTIVE_SCALE,
      flavor: AFFECTIVE_SCALE,
      aftertaste: AFFECTIVE_SCALE,
      acidity: AFFECTIVE_SCALE,
      sweetness: AFFECTIVE_SCALE,
      mouthfeel: AFFECTIVE_SCALE,
      overall: AFFECTIVE_SCALE,
    },
    storedRange: { min: 1, max: 9 },
    penalties: { nonUniformCups: 2, defectiveCups: 4 },
    // The formula has not been checked against the text of the SCA's standard.
    computeTotal: (sum, penalty) =>
      roundToQuarter(sum.times("0.65625").plus("52.75").minus(penalty)),
  },
  plain: { label: "Plain score", scales: {}, penalties: {} },
};

export function listFormFields(form) {
  const { scales, penalties } = CUPPING_FORMS[form];
  return Object.keys({ ...scales, ...penalties });
}

/** The attributes that rate the coffee's quality, without the per-cup checks. */
export function listProfileFields(form) {
  const { scales } = CUPPING_FORMS[form];
  return Object.keys(scales).filter((field) => scales[field] !== PER_CUP_SCALE);
}

export function hasChangedScores(previous, cupping) {
  return SCORING_FIELDS.some((field) => cupping[field] !== previous[field]);
}

export function findMissingAttribute(cupping) {
  const { scales } = CUPPING_FORMS[cupping.form];
  return Object.keys(scales).find((field) => cupping[field] === null);
}

/** The total on the "sca" or "cva" form, or null if an attribute is missing. */
export function computeScore(cupping) {
  if (findMissingAttribute(cupping)) return null;
  const { scales, penalties, computeTotal } = CUPPING_FORMS[cupping.form];
  const sum = sumDecimals(Object.keys(scales).map((field) => cupping[field]));
  const penalty = sumDecimals(
    Object.entries(penalties).map(([field, points]) =>
      Big(cupping[field] ?? 0).times(points),
    ),
  );
  return computeTotal(sum, penalty).toFixed(2);
}

/** Every scoring field of an untouched sample; those of other forms are null. */
export function createInitialScores(form) {
  const { scales, penalties } = CUPPING_FORMS[form];
  return Object.fromEntries(
    SCORING_FIELDS.map((field) => [
      field,
      field in penalties ? 0 : (scales[field]?.initial ?? null),
    ]),
  );
}
