import {
  CUP_COUNT_SCALE,
  CUPPING_FORMS,
  listProfileFields,
  SCORING_LABELS,
} from "@drumside/domain/quality/cuppingForms.js";
import Column from "../../../components/Column.js";
import NumberField from "../../../components/form/NumberField.js";
import TextField from "../../../components/form/TextField.js";
import { spacing } from "../../../theme/index.js";
import LotField from "../editors/LotField.js";
import ScoreField from "./ScoreField.js";

/** The lot, scores and notes of one sample. `prefix` starts each field's name. */
export default function SampleFields({ cuppingForm, prefix = "" }) {
  const { scales, penalties } = CUPPING_FORMS[cuppingForm];
  const profileFields = listProfileFields(cuppingForm);
  const renderScore = (field, scale, toStored) => (
    <ScoreField
      key={field}
      name={prefix + field}
      label={SCORING_LABELS[field]}
      scale={scale}
      hasScoreScale={profileFields.includes(field)}
      toStored={toStored}
    />
  );
  return (
    <>
      <LotField name={`${prefix}lotId`} />
      {cuppingForm === "plain" ? (
        <NumberField name={`${prefix}score`} label="Score" suffix="of 100" />
      ) : (
        <Column gap={spacing.small}>
          {Object.entries(scales).map(([field, scale]) =>
            renderScore(field, scale, String),
          )}
          {Object.keys(penalties).map((field) =>
            renderScore(field, CUP_COUNT_SCALE, Number),
          )}
        </Column>
      )}
      <TextField
        name={`${prefix}notes`}
        label="Notes"
        placeholder="What you taste"
        multiline
      />
    </>
  );
}
