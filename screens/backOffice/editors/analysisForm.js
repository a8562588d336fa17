import {
  createAnalysis,
  listAnalysisFlags,
  updateAnalysis,
} from "@drumside/domain/quality/analysis.js";
import { useFormState, useWatch } from "react-hook-form";
import DateField from "../../../components/form/DateField.js";
import NumberField from "../../../components/form/NumberField.js";
import TextField from "../../../components/form/TextField.js";
import Notice from "../../../components/Notice.js";
import { useFormat } from "../../../hooks/useFormat.js";
import {
  ANALYSIS_FLAGS,
  MEASUREMENT_LABELS,
} from "../../quality/analysisLabels.js";
import LotField from "./LotField.js";

function MeasurementField({ name, Field = NumberField, ...fieldProps }) {
  const [flagName] = listAnalysisFlags({ [name]: useWatch({ name }) });
  const flag = ANALYSIS_FLAGS[flagName];
  const { errors } = useFormState({ name });
  return (
    <>
      <Field
        name={name}
        label={MEASUREMENT_LABELS[name]}
        placeholder="Not measured"
        {...fieldProps}
      />
      {flag && !errors[name] && (
        <Notice tone="amber" message={`${flag.label}. ${flag.explanation}`} />
      )}
    </>
  );
}

function AnalysisFields() {
  const { today } = useFormat();
  return (
    <>
      <LotField name="lotId" />
      <DateField name="date" label="Date" maxDate={today} />
      <MeasurementField name="moisturePct" suffix="%" />
      <MeasurementField name="waterActivity" suffix="aw" />
      <MeasurementField name="densityGL" suffix="g/L" />
      <MeasurementField
        name="screenSize"
        Field={TextField}
        hint="A size or a range, such as 17/18."
      />
      <MeasurementField name="defects" inputMode="numeric" />
    </>
  );
}

export const ANALYSIS_FORM = {
  create: createAnalysis,
  update: updateAnalysis,
  emptyFields: {
    lotId: null,
    date: null,
    moisturePct: null,
    waterActivity: null,
    densityGL: null,
    screenSize: "",
    defects: null,
  },
  Fields: AnalysisFields,
};
